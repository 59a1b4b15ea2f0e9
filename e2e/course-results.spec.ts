import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { coursesApi } from '#models/courses/courses.api';
import { termsApi } from '#models/courses/terms.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { pdfText } from '../server/providers/pdf/read-pdf.testing';
import { dayFromToday } from './support/campus';
import { test } from './support/fixtures';
import { PHONE, press, signIn } from './support/screens';
import { answer, follow, pick, sees } from './whole-term/gestures';

const at = (days: number) => `${dayFromToday(days)}T09:00:00Z`;

async function enter(lecturer: Page, marks: Record<string, string>) {
  for (const [piece, mark] of Object.entries(marks)) {
    const cell = lecturer.getByRole('textbox', { name: `Asha Rao, ${piece}` });
    await cell.fill(mark);
    await cell.press('Enter');
    await expect(cell).toHaveAttribute('data-state', 'settled');
  }
}

async function publish(office: Page, examId: string) {
  await office.goto(`/exams/${examId}/publish`);
  await sees(office, 'Ready to publish');
  await press(office, 'Publish');
  await answer(office, 'Publish');
}

test('a term with coursework, a mid-term, a final, a resit and a repeat gives the transcript that is worked out here', async ({
  page: office,
  newPage,
  campus,
}) => {
  test.slow();
  const { api } = campus.admin;
  const [asha, teacher] = [await campus.person('student', { name: 'Asha Rao' }), await campus.person('faculty')];
  const courses = [];
  for (const [code, title, credits] of [
    ['PH1', 'Optics', 4],
    ['MA1', 'Logic', 3],
    ['ST1', 'Statistics', 2],
  ] as const) {
    courses.push(await campus.course({ code, title, credits, students: [asha], faculty: [teacher] }));
    await api.call(assignmentsApi.create, {
      id: courses.at(-1).id,
      title: 'Essay',
      brief: '',
      dueAt: at(-20),
      maxMarks: 20,
    });
  }
  const { termId } = courses[0];
  const startMarking = async (id: string) => {
    await api.call(examsApi.setStatus, { id, status: 'scheduled' });
    await api.call(examFormsApi.registerEnrolled, { id });
    await api.call(examsApi.setStatus, { id, status: 'evaluating' });
  };
  const examOf = async (details, papers, maxMarks: number, day: number) => {
    const { id } = await api.call(examsApi.create, { termId, formOpen: at(-40), formClose: at(-30), ...details });
    for (const [index, course] of papers.entries())
      await api.call(papersApi.create, { id, courseId: course.id, date: at(day + index), maxMarks });
    return id;
  };

  await signIn(office, campus.admin, '/grading');
  await press(office, 'Add the first plan');
  await answer(office, 'Add plan', { 'Name of the plan': 'Standard' });
  await office.goto('/gradebooks');
  await office.getByRole('checkbox').first().check();
  await press(office, 'Give a plan');
  await answer(office, 'Give plan');
  await sees(office, 'Plan given to 3 courses');

  const [midTerm, final] = [
    await examOf({ name: 'Mid-term', kind: 'interim' }, courses, 40, -15),
    await examOf({ name: 'Finals' }, courses, 100, -8),
  ];
  await startMarking(midTerm);
  const lecturer = await newPage();
  await signIn(lecturer, teacher);
  for (const [index, [essay, paper]] of [
    ['18', '24'],
    ['10', '16'],
    ['5', '10'],
  ].entries()) {
    await lecturer.goto(`/courses/${courses[index].id}/gradebook`);
    await enter(lecturer, { Essay: essay, 'Mid-term': paper });
  }
  await publish(office, midTerm);

  await startMarking(final);
  const student = await newPage();
  await student.setViewportSize(PHONE);
  await signIn(student, asha, '/standings');
  // Optics so far: 20 × 18/20 + 30 × 24/40 = 36. A B+ takes 70, so 34 of the final's 50.
  await expect(student.getByRole('region', { name: 'Optics' })).toContainText(/B\+\s*68 of 100 in Finals/);

  for (const [index, mark] of ['68', 'AB', '30'].entries()) {
    await lecturer.goto(`/courses/${courses[index].id}/gradebook`);
    await enter(lecturer, { Finals: mark });
    await press(lecturer, 'Sign off');
    await answer(lecturer, 'Sign off');
  }
  await publish(office, final);
  await student.goto('/results');
  await follow(student, /Optics/);
  await sees(student, '20% of the result');

  const spring = await api.call(termsApi.create, { name: 'Spring', start: dayFromToday(70), end: dayFromToday(160) });
  const people = { facultyIds: [teacher.id], studentIds: [asha.id] };
  const repeat = await api.call(coursesApi.create, {
    code: 'ST1-B',
    subjectCode: 'ST1',
    title: 'Statistics',
    credits: 2,
    termId: spring.id,
    ...people,
  });
  const springExam = await examOf({ name: 'Spring finals', termId: spring.id }, [repeat], 100, 150);
  await office.goto(`/exams/${springExam}`);
  await press(office, 'Add a paper');
  await pick(office, 'Course', 'Logic');
  await office.getByLabel('This paper is').selectOption({ label: 'A resit, for students who have not passed' });
  await answer(office, 'Add paper', { Starts: `${dayFromToday(152)}T09:00`, 'Maximum marks': '60' });
  await startMarking(springExam);
  for (const [paper, mark] of [
    [/MA1 Logic/, '41'],
    [/ST1-B/, '85'],
  ] as const) {
    await lecturer.goto('/marks?status=evaluating');
    await follow(lecturer, paper);
    await lecturer.getByRole('textbox', { name: 'Asha Rao' }).fill(mark);
    await lecturer.keyboard.press('Enter');
    await sees(lecturer, 'Saved');
  }
  await publish(office, springExam);

  await student.goto('/transcript');
  await expect(student.locator('app-figure', { hasText: 'Cumulative GPA' })).toContainText('7.56');
  const download = student.waitForEvent('download');
  await press(student, 'Download transcript');
  const transcript = await pdfText(await readFile(await (await download).path()));
  for (const figures of [
    // 20 × 18/20 + 30 × 24/40 + 50 × 68/100 = 18 + 18 + 34 = 70
    'PH1 Optics 4 70% B+ 8',
    'MA1 Logic not counted 3 AB F 0',
    // 20 × 5/20 + 30 × 10/40 + 50 × 30/100 = 5 + 7.5 + 15 = 27.5
    'ST1 Statistics not counted 2 27.5% F 0',
    // Only Optics still counts in the first term.
    'Credits earned: 4 · Term GPA: 8.0',
    // The resit takes the final's place: 20 × 10/20 + 30 × 16/40 + 50 × 41/60 = 10 + 12 + 34.166…
    'MA1 Logic resit 3 56.16% C 6',
    // The repeat has no plan, so it is its one paper.
    'ST1 Statistics repeat 2 85% A 9',
    // (3 × 6 + 2 × 9) / 5 = 7.2
    'Credits earned: 5 · Term GPA: 7.2',
    // (4 × 8 + 3 × 6 + 2 × 9) / 9 = 68/9 = 7.555…
    'Credits earned 9 of 9 Cumulative GPA 7.56',
  ])
    expect(transcript).toContain(figures);
});
