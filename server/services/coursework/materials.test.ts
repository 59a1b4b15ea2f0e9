import { expect, test } from 'vitest';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { filesApi } from '#models/files/files.api';
import { materialsApi } from '#models/coursework/materials.api';
import { useCampus } from '../../campus.testing';

const campus = useCampus();

async function courseWithNotes() {
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const course = await campus.course({ faculty: [lecturer], students: [student] });
  const file = await lecturer.call(filesApi.upload, {}, { file: new File(['%PDF-1.7'], 'week-1.pdf') });
  const material = await lecturer.call(materialsApi.add, { id: course.id, title: 'Week 1', fileId: file.id });
  const statusFor = async (person) => (await person.send(filesApi.download, { id: file.id })).status;
  return { lecturer, student, course, file, material, statusFor };
}

test('a student reads a material until it is removed', async () => {
  const { lecturer, student, course, file, material, statusFor } = await courseWithNotes();
  await lecturer.call(materialsApi.update, { id: material.id, title: 'Introduction' });
  expect((await student.call(coursesApi.read, { id: course.id })).materials).toMatchObject([
    {
      title: 'Introduction',
      fileUrl: `/api/files/${file.id}`,
      mimeType: 'application/pdf',
      sizeBytes: 8,
      uploadedBy: lecturer.id,
    },
  ]);
  expect(await statusFor(student)).toBe(200);
  await lecturer.call(materialsApi.remove, { id: material.id });
  expect(await statusFor(student)).toBe(404);
});

test('a file in two courses is read through either, and not by a student who has left', async () => {
  const { lecturer, student, course, file, statusFor } = await courseWithNotes();
  const next = await campus.person('student');
  const later = await campus.course({ faculty: [lecturer], students: [next] });
  await lecturer.call(materialsApi.add, { id: later.id, title: 'Week 1', fileId: file.id });
  await campus.admin.call(enrolmentsApi.withdraw, { id: course.id, studentIds: [student.id] });
  expect([await statusFor(student), await statusFor(next)]).toEqual([404, 200]);
});

test('only its uploader can attach a file', async () => {
  const { course, file } = await courseWithNotes();
  const answer = await campus.admin.send(materialsApi.add, { id: course.id, title: 'Taken', fileId: file.id });
  expect(answer).toMatchObject({ status: 422, body: { fields: { fileId: expect.any(String) } } });
});
