import { expect, test } from 'vitest';
import { idsOf } from '#models/base/ids';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { subjectsApi } from '#models/courses/subjects.api';
import { groupsApi } from '#models/people/groups.api';
import { studentsApi } from '#models/people/students.api';
import { programmesApi } from '#models/programmes/programmes.api';
import { registrationApi, registrationOfficeApi } from '#models/programmes/registration.api';
import { patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { startCampus, useCampus } from '../../../campus.testing';
import { publishedExam } from '../../results/results.testing';
import { systemContext } from '../../engine/context';
import { importFile } from '../../imports/imports.testing';
import { termOnOffer } from '../programmes.testing';
import { tendWaitingLists } from './waiting-lists';

const campus = useCampus();
const register = (student, { id }) => student.call(registrationApi.register, { id });
const refusal = async (student, { id }) => (await student.send(registrationApi.register, { id })).body;
const roster = async ({ id }, { admin } = campus) =>
  (await admin.call(enrolmentsApi.list, { id })).items.map(({ studentId }) => studentId);

test('a rush fills the seats exactly, and the rest wait in order', async () => {
  const course = await (await termOnOffer(campus)).offer({ seats: 3 });
  const replies = await Promise.all((await campus.people('student', 12)).map((student) => register(student, course)));
  expect(await roster(course)).toHaveLength(3);
  expect(replies.flatMap(({ position }) => position ?? []).sort((a, b) => a - b)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('an import and a rush together fill no more than the seats', async () => {
  const { term, offer } = await termOnOffer(campus);
  const course = await offer({ seats: 8 });
  const [listed, rushing] = [await campus.people('student', 8), await campus.people('student', 8)];
  const rows = listed.map(({ user }) => `${user.email},${course.code},${term.name}`);
  const importing = importFile(campus, 'enrolments', ['student,course,term', ...rows].join('\n'));
  for (const student of rushing) await register(student, course);
  await importing;
  expect(await roster(course)).toHaveLength(8);
});

test('two requests at once cannot pass the credit limit together', async () => {
  const { offer } = await termOnOffer(campus, { creditLimit: 5 });
  const [student, courses] = [await campus.person('student'), [await offer(), await offer()]];
  const replies = await Promise.all(courses.map((course) => refusal(student, course)));
  expect(replies.map(({ status, code }) => status ?? code).sort()).toEqual(['credit_limit', 'enrolled']);
});

test('a freed seat goes at once to the first who still qualifies, however it came free', async () => {
  const { admin } = campus;
  const { offer, term } = await termOnOffer(campus, { creditLimit: 3 });
  const [course, other] = [await offer({ seats: 1 }), await offer()];
  const students = await campus.people('student', 6);
  const [holder, overLimit, second, third, fourth, fifth] = students;
  for (const student of students) await register(student, course);
  await register(overLimit, other);

  await holder.call(registrationApi.drop, course);
  expect(await roster(course)).toEqual([second.id]);
  expect(await campus.noticesOf(second)).toEqual([`A seat came free, and you are now in ${course.code}`]);
  await admin.call(enrolmentsApi.withdraw, { id: course.id, studentIds: [second.id] });
  expect(await roster(course)).toEqual([third.id]);
  await admin.call(studentsApi.setStatus, {
    studentIds: [third.id],
    status: 'left',
    from: campus.clock.now().slice(0, 10),
  });
  expect(await roster(course)).toEqual([fourth.id]);
  await admin.call(coursesApi.update, { id: course.id, seats: 2 });
  expect(await roster(course)).toEqual([fourth.id, fifth.id]);
  const { offers } = (await overLimit.call(registrationApi.offers, {})).items.find(({ id }) => id === term.id);
  expect(offers.find(({ id }) => id === course.id)).toMatchObject({ position: 1, taken: 2 });
});

test('the office fills more than the seats only with a reason', async () => {
  const course = await (await termOnOffer(campus)).offer({ seats: 0 });
  const student = await campus.person('student');
  await register(student, course);
  const admit = (reason) => campus.admin.send(enrolmentsApi.add, { id: course.id, studentIds: [student.id], reason });
  expect(await campus.admin.call(registrationOfficeApi.check, { id: course.id, studentId: student.id })).toEqual({
    reasons: ['Every seat is taken.'],
  });
  expect((await admit(undefined)).body.code).toBe('full');
  expect((await admit('Final-year student')).status).toBe(201);
  expect((await campus.admin.call(registrationOfficeApi.waitingList, course)).total).toBe(0);
});

test('weekly and single classes both clash', async () => {
  const { offer, term } = await termOnOffer(campus);
  const [weekly, single, student] = [await offer(), await offer(), await campus.person('student')];
  const weekday = new Date(term.start).getUTCDay() || 7;
  await campus.admin.call(patternsApi.create, {
    id: weekly.id,
    weekday,
    startTime: '09:00',
    endTime: '10:00',
    from: term.start,
    to: term.end,
  });
  await campus.admin.call(timetableApi.createSession, {
    id: single.id,
    start: `${term.start}T09:30:00Z`,
    end: `${term.start}T10:30:00Z`,
  });
  await register(student, weekly);
  expect(await refusal(student, single)).toMatchObject({
    code: 'clash',
    message: expect.stringContaining(weekly.code),
  });
});

test('a prerequisite under way admits, and its failure is told to the student and the office', async () => {
  const [failing, passing, stranger] = await campus.people('student', 3);
  const first = await campus.course({ students: [failing, passing] });
  const { offer, term } = await termOnOffer(campus);
  const [second, spare] = [await offer(), await offer()];
  for (const { subjectId } of [second, spare])
    await campus.admin.call(subjectsApi.update, { id: subjectId, prerequisiteIds: [first.subjectId] });
  expect(await refusal(stranger, second)).toMatchObject({
    code: 'prerequisite',
    message: `${first.code} must be passed first.`,
  });
  for (const student of [failing, passing])
    expect(await register(student, second)).toMatchObject({ status: 'enrolled', provisionalOn: [first.code] });

  const clerk = await campus.clerk('records');
  await publishedExam(campus, [failing, passing], [{ courseId: first.id, maxMarks: 100, marks: [20, 70] }]);
  expect(await campus.noticesOf(failing)).toContain(`Your place in ${second.code} needs attention`);
  expect((await campus.noticesOf(passing)).join()).not.toContain('attention');
  expect(await campus.noticesOf(clerk)).toEqual(['A prerequisite was failed for 1 enrolment']);
  expect((await clerk.call(registrationOfficeApi.unmet, term)).items).toMatchObject([
    { studentId: failing.id, state: 'failed' },
  ]);
  expect([(await refusal(failing, spare)).code, (await register(passing, spare)).provisionalOn]).toEqual([
    'prerequisite',
    [],
  ]);
});

test('only the window and courses with seats are open, and a list ends once the term has begun', async () => {
  const own = await startCampus();
  const student = await own.person('student');
  const { offer } = await termOnOffer(own);
  const [full, held, unlisted] = [await offer({ seats: 0 }), await offer(), await offer({ seats: null })];
  expect((await refusal(student, unlisted)).code).toBe('not_offered');
  for (const course of [full, held]) await register(student, course);
  own.later(8 * 86_400);
  expect((await student.send(registrationApi.drop, held)).body.code).toBe('registration_closed');
  own.later(54 * 86_400);
  await own.admin.call(coursesApi.update, { id: full.id, seats: 1 });
  await tendWaitingLists.run(await systemContext(own.runtime));
  expect(await roster(full, own)).toEqual([]);
  expect(await own.noticesOf(student)).toContain(`The waiting list of ${full.code} has closed without a seat for you`);
});

test("a cohort joins its required subjects in one step, and each sees their programme's courses", async () => {
  const { admin } = campus;
  const { offer, term } = await termOnOffer(campus);
  const [required, advanced, elective] = [await offer(), await offer(), await offer()];
  await offer();
  await admin.call(subjectsApi.update, { id: advanced.subjectId, prerequisiteIds: [required.subjectId] });
  const cohort = await admin.call(groupsApi.create, { kind: 'cohorts', name: 'Year 1' });
  const [member, onLeave] = [
    await campus.person('student', { cohortId: cohort.id }),
    await campus.person('student', { cohortId: cohort.id }),
  ];
  const baskets = [{ name: 'Options', credits: 3, subjectIds: [elective.subjectId] }];
  const { id } = await admin.call(programmesApi.create, {
    name: 'BA',
    credits: 9,
    subjectIds: [required.subjectId, advanced.subjectId],
    baskets,
  });
  await admin.call(programmesApi.addStudents, { id, studentIds: idsOf([member, onLeave]) });
  await admin.call(studentsApi.setStatus, { studentIds: [onLeave.id], status: 'on-leave', from: term.start });

  const input = { id: cohort.id, termId: term.id };
  const { items } = await admin.call(registrationOfficeApi.previewRequired, input);
  expect(items.map(({ id, joining, unready }) => [id, joining, unready])).toEqual([
    [required.id, 1, 0],
    [advanced.id, 0, 1],
  ]);
  for (const enrolled of [1, 0])
    expect(await admin.call(registrationOfficeApi.enrolRequired, { ...input, courseIds: idsOf(items) })).toEqual({
      enrolled,
    });
  expect((await member.call(registrationApi.offers, {})).items.find((each) => each.id === term.id)).toMatchObject({
    offers: [{ need: 'Required' }, { need: 'Required' }, { need: 'Options' }],
    others: 1,
  });
  expect((await refusal(onLeave, elective)).code).toBe('not_studying');
});
