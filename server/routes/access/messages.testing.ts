import { announcementsApi } from '#models/messages/announcements.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /announcements': 'student faculty admin',
    'GET /announcements/:id': 'student faculty admin',
    'GET /announcements/recipients': 'faculty admin',
    'POST /announcements': 'faculty admin',
    'PATCH /announcements/:id': 'faculty admin',
    'POST /announcements/:id/withdraw': 'faculty admin',
    'GET /notifications': 'student faculty admin',
    'POST /notifications/read': 'student faculty admin',
    'GET /push': 'student faculty admin',
    'POST /devices': 'student faculty admin',
  },
  async strangers(campus) {
    const [student, lecturer, author] = [await campus.person('student'), ...(await campus.people('faculty', 2))];
    const course = { type: 'course', value: (await campus.course({ faculty: [author] })).id } as const;
    const wording = { title: 'Title', body: 'Body' };
    const forCourse = await author.call(announcementsApi.create, { ...wording, audience: course });
    const forAll = await author.call(announcementsApi.create, { ...wording, audience: { type: 'all' } });
    return [
      [student, announcementsApi.read, { id: forCourse.id }],
      [lecturer, announcementsApi.read, { id: forCourse.id }],
      [lecturer, announcementsApi.create, { ...wording, audience: course }],
      [lecturer, announcementsApi.countRecipients, course],
      [lecturer, announcementsApi.update, { id: forAll.id, title: 'Mine' }],
      [lecturer, announcementsApi.withdraw, { id: forAll.id }],
    ];
  },
};
