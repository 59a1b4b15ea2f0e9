import { announcementsApi } from '#models/messages/announcements.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /announcements': 'student staff',
    'GET /announcements/:id': 'student staff',
    'GET /announcements/recipients': 'staff',
    'POST /announcements': 'staff',
    'PATCH /announcements/:id': 'staff',
    'POST /announcements/:id/withdraw': 'staff',
    'GET /notifications': 'student staff',
    'POST /notifications/read': 'student staff',
    'GET /push': 'student staff',
    'POST /devices': 'student staff',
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
