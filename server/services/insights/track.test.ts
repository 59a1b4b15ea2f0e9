import { expect, test } from 'vitest';
import { addDays } from '#models/base/days';
import { payLinkApi } from '#models/fees/cards.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { guardianApi, trackApi } from '#models/insights/track.api';
import { startCampus } from '../../campus.testing';
import { publishedExam } from '../results/results.testing';

async function studentWithEverything() {
  const campus = await startCampus();
  const student = await campus.person('student');
  const course = await campus.course({ students: [student] });
  await publishedExam(campus, [student], [{ courseId: course.id, maxMarks: 100, marks: [65] }]);
  const dueDate = addDays(campus.clock.now().slice(0, 10), 5);
  const { id } = await campus.admin.call(invoicesApi.create, {
    studentId: student.id,
    items: [{ label: 'Tuition', amount: 5000 }],
    dueDate,
  });
  await campus.admin.call(invoicesApi.issue, { id });
  return { campus, student };
}

const partsIn = (track) =>
  Object.entries({ ...track, ...track.courses[0] })
    .flatMap(([part, value]) => (value && ['attendance', 'results', 'marks', 'fees'].includes(part) ? part : []))
    .sort();

test('each reader gets only the parts that their duty covers', async () => {
  const { campus, student } = await studentWithEverything();
  const own = await student.call(trackApi.read, student);
  expect(own).toMatchObject({
    results: { gpa: 7 },
    fees: { toPay: 5000, overdue: 0, next: { amount: 5000 } },
    courses: [{ marks: { grade: 'B' } }],
  });
  const seenBy = async (duty) => partsIn(await (await campus.clerk(duty)).call(trackApi.read, student));
  expect([await seenBy('records'), await seenBy('exams'), await seenBy('desk')]).toEqual([
    ['attendance'],
    ['marks', 'results'],
    ['fees'],
  ]);
});

test("a guardian's link shows what the student chose, until it is ended or runs out", async () => {
  const { campus, student } = await studentWithEverything();
  const make = async (parts) => {
    const { id, link } = await student.call(guardianApi.create, { label: 'Mum', parts });
    return { id, token: link.split('=')[1] };
  };
  const [attendance, fees] = [await make(['attendance']), await make(['fees'])];
  const { visitor } = campus;
  expect([
    partsIn(await visitor.call(guardianApi.view, attendance)),
    partsIn(await visitor.call(guardianApi.view, fees)),
  ]).toEqual([['attendance'], ['fees']]);
  expect((await visitor.send(guardianApi.view, fees)).body).not.toHaveProperty('status');
  expect((await student.call(guardianApi.list, {})).items[0].openedAt).not.toBeNull();
  expect((await visitor.send(guardianApi.pay, attendance)).status).toBe(409);
  const { url } = await visitor.call(guardianApi.pay, fees);
  expect(await visitor.call(payLinkApi.read, { token: url.split('=')[1] })).toMatchObject({ toPay: 5000 });

  await student.call(guardianApi.revoke, attendance);
  expect((await visitor.send(guardianApi.view, attendance)).status).toBe(404);
  expect(
    (await student.send(guardianApi.create, { label: 'Dad', parts: ['fees'], lastDay: '2199-01-01' })).status,
  ).toBe(422);
  campus.later(366 * 86_400);
  expect((await visitor.send(guardianApi.view, fees)).status).toBe(404);
});
