import { expect } from 'vitest';
import { announcementsApi } from '#models/messages/announcements.api';
import { notificationsApi } from '#models/messages/notifications.api';
import type { Person } from '../../stage/stage';
import type { Part, SimulatedCourse } from '../college.testing';

interface Post {
  id: string;
  title: string;
  author: Person;
  course: SimulatedCourse;
  told: Person[];
}

export const part: Part = async (college) => {
  const posts = new Set<Post>();
  let count = 0;
  const mayChange = ({ author, course }: Post) => course.lecturers.has(author);

  return {
    commands: {
      async announce() {
        const [course, title] = [college.pick(college.courses), `Post ${++count}`];
        const author = college.pick(course.lecturers);
        const audience = { type: 'course', value: course.id } as const;
        college.queue(author, announcementsApi.create, { title, body: 'News', audience }, (reply) => {
          expect(reply !== undefined, 'only its lecturers address a course').toBe(course.lecturers.has(author));
          const told = [...course.lecturers, ...course.students].filter((person) => person !== author);
          if (reply) posts.add({ id: reply.id, title, author, course, told });
        });
      },
      async changeAnnouncement() {
        const post = college.pick(posts);
        if (!post) return;
        const [{ id, author }, title] = [post, `Post ${++count}`];
        if (college.chance(0.3)) {
          if (await college.attempt(author, announcementsApi.withdraw, { id })) posts.delete(post);
          return;
        }
        const reply = await college.attempt(author, announcementsApi.update, { id, title });
        expect(reply !== undefined, 'only its lecturers address a course').toBe(mayChange(post));
        if (reply) post.title = title;
      },
    },
    invariants: {
      async 'each post is told once to its audience, and not to its author'() {
        for (const person of college.sample([...college.students, ...college.lecturers])) {
          const { items } = await person.call(notificationsApi.list, { topic: 'announcements', q: 'Post', limit: 500 });
          const expected = [...posts].filter(({ told }) => told.includes(person)).map(({ title }) => title);
          expect(items.map(({ title }) => title).reverse(), person.user.name).toEqual(expected);
        }
      },
    },
  };
};
