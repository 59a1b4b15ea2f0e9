import { conflict, forbidden, found, invalid } from '#models/base/refusal';
import type { Post, Thread, threadsApi } from '#models/coursework/threads.api';
import type { Recipients } from '#models/messages/recipients';
import { findOwnCourse } from '../../data/courses/courses';
import { groupsOf } from '../../data/courses/groups';
import { findAssignment } from '../../data/coursework/assignments';
import { isAwaited } from '../../data/coursework/awaited-work';
import {
  deletePost,
  deleteThread,
  findThread,
  insertPost,
  insertThread,
  listThreads,
  postsOf,
  setAnswer,
  threadIdOfPost,
  type ThreadRow,
} from '../../data/coursework/threads';
import { recipientIds } from '../../data/messages/recipients';
import { lockRow } from '../../data/query/locks';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify, withdrawNotices } from '../engine/notify';
import { tell } from '../engine/transaction';

const MOST_POSTS = 500;

const linkTo = ({ id }: ThreadRow): string => `/threads/${id}`;

async function readThread(context: Context, id: string | undefined, noun = 'question'): Promise<Thread & ThreadRow> {
  const thread = found(id ? await findThread(context, id) : undefined, noun);
  return { ...thread, posts: await postsOf(context.db, thread.id), mayModerate: context.user.role !== 'student' };
}

async function lockThread(tx: Tx, id: string | undefined, noun?: string): Promise<Thread & ThreadRow> {
  if (id) await lockRow(tx.db, 'threads', id);
  return readThread(tx, id, noun);
}

async function lockPost(tx: Tx, id: string): Promise<[Thread & ThreadRow, Post]> {
  const thread = await lockThread(tx, await threadIdOfPost(tx.db, id), 'post');
  return [
    thread,
    found(
      thread.posts.find((post) => post.id === id),
      'post',
    ),
  ];
}

/** Refreshes the screens of all who may be reading it. */
function refresh(tx: Tx, { courseId, audience, authorId, studentId }: ThreadRow): void {
  if (studentId) tell(tx, { userIds: [authorId, studentId] });
  if (audience !== 'student') tell(tx, { courseId, only: studentId ? 'faculty' : undefined });
}

/** The teachers of the student's groups, or where those have none, all of the course's lecturers. */
async function lecturersOf({ db }: Tx, courseId: string, studentId: string): Promise<Recipients> {
  const userIds = (await groupsOf(db, courseId, studentId)).flatMap(({ teacherId }) => teacherId ?? []);
  return userIds.length > 0 ? { userIds } : { courseId, only: 'faculty' };
}

/** Those who have written in it or were written to, while they are still in the course. */
async function participants({ db, today }: Tx, thread: Thread & ThreadRow): Promise<string[]> {
  const members = new Set(await recipientIds(db, { courseId: thread.courseId }, today));
  const involved = [...thread.posts.map(({ authorId }) => authorId), thread.studentId ?? ''].filter((id) =>
    members.has(id),
  );
  return [...new Set(thread.audience === 'student' ? [thread.authorId, ...involved] : involved)];
}

/** Opens a thread between the caller and one student, who can reply in it. */
export async function writeToStudent(
  tx: Tx,
  course: { id: string; code: string },
  studentId: string,
  body: string,
): Promise<void> {
  const title = `A message from ${tx.user.name} about ${course.code}`;
  const id = await insertThread(tx.db, {
    courseId: course.id,
    authorId: tx.user.id,
    studentId,
    title,
    body,
    createdAt: tx.now,
  });
  await notify(tx, { to: { userIds: [studentId] }, topic: 'classes', title, body, link: `/threads/${id}` });
}

export const threadsHandlers: Handlers<typeof threadsApi> = {
  async list(context, filter) {
    found(await findOwnCourse(context, filter.id), 'course');
    return listThreads(context, filter);
  },

  read: (context, { id }) => readThread(context, id),

  async ask(tx, { id: courseId, title, body, assignmentId, onlyLecturers }) {
    const { user } = tx;
    const isStudent = user.role === 'student';
    const { code } = found(await findOwnCourse(tx, courseId), 'course');
    const assignment = assignmentId ? await findAssignment(tx, assignmentId) : undefined;
    if (assignmentId && assignment?.courseId !== courseId)
      throw invalid({ assignmentId: 'That assignment is no longer in this course.' });
    if (onlyLecturers && !isStudent) throw invalid({ onlyLecturers: 'Only a student can ask the lecturers alone.' });
    const studentId = onlyLecturers ? user.id : null;
    const thread = await readThread(
      tx,
      await insertThread(tx.db, {
        courseId,
        assignmentId,
        authorId: user.id,
        studentId,
        title,
        body,
        createdAt: tx.now,
      }),
    );

    // Classmates find a student's question in the course. A notice of each would drown a class of 300.
    const to = isStudent
      ? await lecturersOf(tx, courseId, user.id)
      : ({ courseId, only: 'student', groupId: assignment?.groupId } as const);
    const news = isStudent ? `${user.name} asked a question in ${code}` : `${user.name} started a thread in ${code}`;
    if (!assignment || !(await isAwaited(tx.db, tx.now, assignment.id)))
      await notify(tx, { to, topic: 'classes', title: news, body: title, link: linkTo(thread) });
    refresh(tx, thread);
    return thread;
  },

  async reply(tx, { id, body }) {
    const thread = await lockThread(tx, id);
    if (thread.posts.length >= MOST_POSTS)
      throw conflict('thread_full', `A thread takes at most ${MOST_POSTS} posts. Ask a new question.`);
    const post = { authorId: tx.user.id, createdAt: tx.now, body };
    const postId = await insertPost(tx.db, { ...post, threadId: id });
    const title = `${tx.user.name} replied in ${thread.courseCode}`;
    await notify(tx, {
      to: { userIds: await participants(tx, thread) },
      topic: 'classes',
      title,
      body: thread.title,
      link: linkTo(thread),
    });
    refresh(tx, thread);
    return { ...post, id: postId, authorName: tx.user.name, byStaff: tx.user.role !== 'student', isAnswer: false };
  },

  async markAnswer(tx, { id, isAnswer }) {
    const [thread, post] = await lockPost(tx, id);
    if (post === thread.posts[0]) throw conflict('is_question', 'Only a reply can be the answer.');
    if (post.isAnswer === isAnswer) return {};
    await setAnswer(tx.db, thread.id, isAnswer ? id : undefined);
    // A lecturer's own reply has just been announced.
    if (isAnswer && !post.byStaff) {
      const title = `Your question in ${thread.courseCode} has an answer`;
      await notify(tx, {
        to: { userIds: [thread.authorId] },
        topic: 'classes',
        title,
        body: thread.title,
        link: linkTo(thread),
      });
    }
    refresh(tx, thread);
    return {};
  },

  async removePost(tx, { id }) {
    const [thread, post] = await lockPost(tx, id);
    const isOwn = post.authorId === tx.user.id;
    if (!isOwn && !thread.mayModerate) throw forbidden();
    if (post !== thread.posts[0]) await deletePost(tx.db, id);
    else if (!thread.mayModerate && thread.posts.some(({ authorId }) => authorId !== tx.user.id))
      throw conflict('has_replies', 'Others have replied to this question, so only a lecturer can remove it.');
    else {
      await deleteThread(tx.db, thread.id);
      await withdrawNotices(tx, linkTo(thread), { courseId: thread.courseId });
    }
    if (!isOwn)
      await audit(tx, {
        action: 'course.post',
        recordId: thread.courseId,
        personId: post.authorId,
        summary: `Removed a post by ${post.authorName} in ${thread.courseCode}`,
      });
    refresh(tx, thread);
    return {};
  },
};
