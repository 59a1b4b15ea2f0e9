import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { filesApi } from '#models/files/files.api';
import { materialsApi, unitsApi } from '#models/coursework/materials.api';
import { threadsApi } from '#models/coursework/threads.api';
import { courseGroupsApi } from '#models/courses/groups.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'POST /files': 'student staff',
    'GET /files/:id': 'student staff',
    'GET /uploads/:sha256': 'student staff',
    'POST /uploads/:sha256/parts': 'student staff',
    'POST /uploads/:sha256': 'student staff',
    'POST /courses/:id/materials': 'faculty head records',
    'PATCH /materials/:id': 'faculty head records',
    'DELETE /materials/:id': 'faculty head records',
    'POST /courses/:id/links': 'faculty head records',
    'POST /courses/:id/pages': 'faculty head records',
    'GET /materials/:id': 'student faculty head records',
    'POST /courses/:id/units': 'faculty head records',
    'PATCH /units/:id': 'faculty head records',
    'DELETE /units/:id': 'faculty head records',
    'PUT /courses/:id/order': 'faculty head records',
    'POST /courses/:id/copied-content': 'faculty head records',
    'GET /courses/:id/groups': 'faculty head records exams',
    'POST /courses/:id/groups': 'faculty head records',
    'POST /courses/:id/groups/import': 'faculty head records',
    'PATCH /course-groups/:id': 'faculty head records',
    'DELETE /course-groups/:id': 'faculty head records',
    'GET /courses/:id/threads': 'student faculty head records',
    'POST /courses/:id/threads': 'student faculty head records',
    'GET /threads/:id': 'student faculty head records',
    'POST /threads/:id/posts': 'student faculty head records',
    'PUT /posts/:id/answer': 'faculty head records',
    'DELETE /posts/:id': 'student faculty head records',
    'PUT /assignments/:id/students/:studentId/excusal': 'faculty head records',
    'DELETE /assignments/:id/students/:studentId/excusal': 'faculty head records',
    'PUT /assignments/:id/students/:studentId/grade': 'faculty head records',
    'GET /assignments/:id/submissions.zip': 'faculty head records',
    'PUT /submissions/:id/device-time': 'faculty head records',
    'GET /assignments': 'student faculty head records',
    'GET /assignments/:id': 'student faculty head records',
    'POST /courses/:id/assignments': 'faculty head records',
    'PATCH /assignments/:id': 'faculty head records',
    'DELETE /assignments/:id': 'faculty head records',
    'GET /assignments/:id/students': 'faculty head records',
    'PUT /assignments/:id/students/:studentId/extension': 'faculty head records',
    'DELETE /assignments/:id/students/:studentId/extension': 'faculty head records',
    'GET /assignments/:id/marks': 'faculty head records',
    'POST /assignments/:id/submissions': 'student',
    'GET /assignments/:id/submissions': 'student faculty head records',
    'GET /assignments/:id/students/:studentId/submissions': 'faculty head records',
    'PUT /submissions/:id/grade': 'faculty head records',
    'DELETE /submissions/:id/grade': 'faculty head records',
  },
  unowned: ['GET /uploads/:sha256', 'POST /uploads/:sha256/parts', 'POST /uploads/:sha256'],
  async strangers(campus) {
    const [student, author, classmate] = await campus.people('student', 3);
    const [lecturer, teacher] = await campus.people('faculty', 2);
    const course = await campus.course({ faculty: [teacher], students: [author, classmate] });
    const upload = (person) => person.call(filesApi.upload, {}, { file: new File(['Notes'], 'notes.txt') });
    const [notes, essay, loose, own] = [
      await upload(teacher),
      await upload(author),
      await upload(author),
      await upload(lecturer),
    ];
    const material = await teacher.call(materialsApi.add, { id: course.id, title: 'Notes', fileId: notes.id });
    const details = { title: 'Essay', brief: '', dueAt: '2030-01-01T00:00:00Z', maxMarks: 10 };
    const { id } = await teacher.call(assignmentsApi.create, { id: course.id, ...details });
    const submission = await author.call(submissionsApi.submit, { id, fileId: essay.id });
    const ofAuthor = { id, studentId: author.id };
    const inCourse = { id: course.id, title: 'Mine' };
    const unit = await teacher.call(unitsApi.create, inCourse);
    const sections = { id: course.id, kind: 'Section', groups: [{ name: 'A', studentIds: [] }] };
    const [group] = (await teacher.call(courseGroupsApi.arrange, sections)).items;
    const question = { ...inCourse, body: 'Why?' };
    const thread = await author.call(threadsApi.ask, { ...question, onlyLecturers: true });
    const post = { id: thread.posts[0].id };
    return [
      [lecturer, materialsApi.addLink, { ...inCourse, url: 'https://college.example' }],
      [lecturer, materialsApi.addPage, question],
      [student, materialsApi.read, { id: material.id }],
      [lecturer, unitsApi.create, inCourse],
      [lecturer, unitsApi.update, { id: unit.id, title: 'Mine' }],
      [lecturer, unitsApi.remove, { id: unit.id }],
      [lecturer, unitsApi.arrange, { id: course.id, unitIds: [unit.id] }],
      [lecturer, unitsApi.copyFrom, { id: course.id, fromCourseId: course.id }],
      [lecturer, courseGroupsApi.list, { id: course.id }],
      [lecturer, courseGroupsApi.arrange, sections],
      [lecturer, courseGroupsApi.import, { id: course.id, kind: 'Section' }, new File(['student,group'], 'a.csv')],
      [lecturer, courseGroupsApi.update, { id: group.id, name: 'B' }],
      [lecturer, courseGroupsApi.remove, { id: group.id }],
      [student, threadsApi.list, { id: course.id }],
      [student, threadsApi.ask, question],
      [classmate, threadsApi.read, { id: thread.id }],
      [lecturer, threadsApi.read, { id: thread.id }],
      [classmate, threadsApi.reply, { id: thread.id, body: 'Because.' }],
      [lecturer, threadsApi.markAnswer, post],
      [classmate, threadsApi.removePost, post],
      [lecturer, assignmentsApi.excuse, ofAuthor],
      [lecturer, assignmentsApi.removeExcusal, ofAuthor],
      [lecturer, assignmentsApi.exportWork, { id }],
      [lecturer, submissionsApi.gradeStudent, { ...ofAuthor, marks: 1 }],
      [teacher, submissionsApi.gradeStudent, { id, studentId: student.id, marks: 1 }],
      [lecturer, submissionsApi.acceptDeviceTime, { id: submission.id }],
      [student, filesApi.download, { id: notes.id }],
      [lecturer, filesApi.download, { id: notes.id }],
      [classmate, filesApi.download, { id: essay.id }],
      [lecturer, filesApi.download, { id: essay.id }],
      [teacher, filesApi.download, { id: loose.id }],
      [lecturer, materialsApi.add, { id: course.id, title: 'Mine', fileId: own.id }],
      [lecturer, materialsApi.update, { id: material.id, title: 'Mine' }],
      [lecturer, materialsApi.remove, { id: material.id }],
      [student, assignmentsApi.read, { id }],
      [lecturer, assignmentsApi.read, { id }],
      [lecturer, assignmentsApi.create, { id: course.id, ...details }],
      [lecturer, assignmentsApi.update, { id, title: 'Mine' }],
      [lecturer, assignmentsApi.remove, { id }],
      [lecturer, assignmentsApi.students, { id }],
      [lecturer, assignmentsApi.extend, { ...ofAuthor, dueAt: '2030-02-01T00:00:00Z' }],
      [teacher, assignmentsApi.extend, { id, studentId: student.id, dueAt: '2030-02-01T00:00:00Z' }],
      [lecturer, assignmentsApi.removeExtension, ofAuthor],
      [lecturer, assignmentsApi.exportMarks, { id }],
      [student, submissionsApi.submit, { id, text: 'Mine' }],
      [student, submissionsApi.list, { id }],
      [lecturer, submissionsApi.list, { id }],
      [lecturer, submissionsApi.versions, ofAuthor],
      [lecturer, submissionsApi.grade, { id: submission.id, marks: 1 }],
      [lecturer, submissionsApi.removeGrade, { id: submission.id }],
    ];
  },
};
