import { expect, test } from 'vitest';
import { addDays } from '#models/base/days';
import { coursesApi } from '#models/courses/courses.api';
import { courseGroupsApi } from '#models/courses/groups.api';
import { subjectMergeApi } from '#models/courses/subjects.api';
import { termsApi } from '#models/courses/terms.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { unitsApi } from '#models/coursework/materials.api';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { minutesAfter } from '#models/coursework/quizzes/quiz';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { outlookApi } from '#models/results/course-results.api';
import { plansApi } from '#models/results/plans.api';
import { resultsApi } from '#models/results/results.api';
import { useCampus } from '../../../campus.testing';
import { CAPITAL, classWithQuiz, ROUND, sit } from './quizzes.testing';

const campus = useCampus();

test('a quiz stands in its unit, and follows groups and their due times', async () => {
  const { id, course, student, classmate, lecturer, details, edit } = await classWithQuiz(campus, [CAPITAL]);
  const unit = await lecturer.call(unitsApi.create, { id: course.id, title: 'Week 1' });
  const groups = [student, classmate].map((each, index) => ({ name: `Section ${index}`, studentIds: [each.id] }));
  await lecturer.call(courseGroupsApi.arrange, { id: course.id, kind: 'Section', groups });
  const [first, second] = (await lecturer.call(coursesApi.read, { id: course.id })).groups;
  await edit({ unitId: unit.id, groupId: first.id });
  expect((await student.call(coursesApi.read, { id: course.id })).assignments).toMatchObject([
    { id, isQuiz: true, unitId: unit.id },
  ]);
  expect((await student.call(assignmentsApi.list, { status: 'due' })).items).toMatchObject([{ id }]);
  expect((await classmate.send(attemptsApi.start, { id })).status).toBe(404);

  const later = minutesAfter(details.dueAt, 60);
  await edit({ groupId: null, groupDueTimes: [{ groupId: second.id, dueAt: later }] });
  const early = await sit(campus, student, id);
  await early.finish();
  campus.clock.set(minutesAfter(details.dueAt, 1));
  expect((await (await sit(campus, classmate, id)).read()).endsAt).toBe(later);
  expect((await early.read()).questions[0].review).toBeUndefined();
});

test('the key waits for a make-up group that has nobody in it yet', async () => {
  const { id, course, student, lecturer, details, edit } = await classWithQuiz(campus, [CAPITAL]);
  const groups = [{ name: 'Make-up', studentIds: [] }];
  const [group] = (await lecturer.call(courseGroupsApi.arrange, { id: course.id, kind: 'Sitting', groups })).items;
  await edit({ groupDueTimes: [{ groupId: group.id, dueAt: minutesAfter(details.dueAt, 60) }] });
  const attempt = await sit(campus, student, id);
  await attempt.finish();
  campus.clock.set(minutesAfter(details.dueAt, 1));
  expect((await attempt.read()).questions[0].review).toBeUndefined();
  campus.clock.set(minutesAfter(details.dueAt, 61));
  expect((await attempt.read()).questions[0].review).toBeDefined();
});

test('a quiz cannot be started before its unit appears', async () => {
  const { id, course, student, lecturer, edit } = await classWithQuiz(campus, [CAPITAL]);
  const appearsAt = minutesAfter(campus.clock.now(), 60);
  await edit({ unitId: (await lecturer.call(unitsApi.create, { id: course.id, title: 'Week 2', appearsAt })).id });
  for (const route of [quizzesApi.read, attemptsApi.start])
    expect((await student.send(route, { id })).status).toBe(404);
  campus.clock.set(appearsAt);
  expect((await sit(campus, student, id)).questions).toHaveLength(1);
});

test('the copy of a quiz that opened when it was set opens in the same week of its own term', async () => {
  const { course, student, lecturer } = await classWithQuiz(campus, [CAPITAL]);
  const [start, end] = [campus.term.start, campus.term.end].map((day) => addDays(day, 280));
  const term = await campus.admin.call(termsApi.create, { name: 'Next year', start, end });
  const next = await campus.course({ faculty: [lecturer], students: [student], termId: term.id });
  await lecturer.call(unitsApi.copyFrom, { id: next.id, fromCourseId: course.id });
  const [{ id }] = (await lecturer.call(coursesApi.read, { id: next.id })).assignments;
  expect((await student.send(attemptsApi.start, { id })).status).toBe(409);
  campus.later(280 * 86_400);
  expect((await sit(campus, student, id)).questions).toHaveLength(1);
});

test('its marks make the course result, without practice or what is excused', async () => {
  const { id, course, student, classmate, lecturer, details } = await classWithQuiz(campus, [CAPITAL, ROUND]);
  const other = await lecturer.call(quizzesApi.create, { ...details, id: course.id });
  const practice = await lecturer.call(quizzesApi.create, {
    ...details,
    id: course.id,
    practice: true,
    confirmed: true,
  });
  await student.call(quizzesApi.practised, { id: practice.id, marks: 2 });
  for (const person of [student, classmate]) {
    const attempt = await sit(campus, person, id);
    await attempt.answer(CAPITAL, 'Lima');
    await attempt.finish();
  }
  await (await sit(campus, student, other.id)).finish();
  await lecturer.call(assignmentsApi.excuse, { id: other.id, studentId: classmate.id });

  await lecturer.call(plansApi.set, {
    id: course.id,
    components: [{ name: 'Quizzes', weight: 100, source: 'coursework' }],
  });
  campus.later(86_400);
  await campus.admin.call(outlookApi.publishCourse, { id: course.id });
  expect((await student.call(resultsApi.transcript, {})).results).toMatchObject([{ percent: 25 }]);
  expect((await classmate.call(resultsApi.transcript, {})).results).toMatchObject([{ percent: 50 }]);
});

test('a copied course has the quiz with its window shifted, and a merged subject has the bank', async () => {
  const opensAt = `${campus.clock.now().slice(0, 16)}:00.000Z`;
  const { id, course, student, lecturer } = await classWithQuiz(campus, [CAPITAL, ROUND], {
    opensAt,
    minutes: 15,
    showAnswers: 'never',
  });
  await (await sit(campus, student, id)).finish();
  const term = await campus.admin.call(termsApi.create, {
    name: 'Next',
    start: addDays(campus.term.start, 140),
    end: addDays(campus.term.end, 140),
  });
  const next = await campus.course({ faculty: [lecturer], students: [student], termId: term.id });
  await lecturer.call(unitsApi.copyFrom, { id: next.id, fromCourseId: course.id });

  const [copy] = (await lecturer.call(coursesApi.read, { id: next.id })).assignments;
  const shifted = minutesAfter(opensAt, 140 * 1440);
  expect(await lecturer.call(quizzesApi.read, { id: copy.id })).toMatchObject({
    opensAt: shifted,
    minutes: 15,
    showAnswers: 'never',
    design: { isStarted: false },
  });
  campus.clock.set(shifted);
  expect((await sit(campus, student, copy.id)).questions.map(({ text }) => text)).toEqual([CAPITAL.text, ROUND.text]);

  await campus.admin.call(subjectMergeApi.merge, { id: course.subjectId, intoId: next.subjectId });
  expect((await lecturer.call(questionsApi.list, { id: next.id })).total).toBe(2);
});
