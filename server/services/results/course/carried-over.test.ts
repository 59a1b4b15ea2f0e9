import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { courseResultsApi } from '#models/results/course-results.api';
import { resultsApi, revisionsApi } from '#models/results/results.api';
import { openDatabase } from '../../../storage/database';
import { RECORDED, releasedFolder, upgradedCampus } from '../../operations/upgrade/upgrade.testing';

const [MID_TERM, FINALS, DATABASES, ITS_MID_TERM, ITS_FINAL] = ['3', '4', '8', '16', '27'];
const reason = 'The mid-term was never an attempt.';

/** As 1.0.0 would have stored it: 47.5 of 50 in each mid-term, then 30 of 100 in the final, which one student missed. */
async function campusWithTwoExams() {
  const dataDir = releasedFolder();
  const db = await openDatabase({ dataDir, databaseUrl: undefined });
  const absentee = RECORDED.people.student.id;
  for (const statement of [
    `update exams set status = 'published', "publishedAt" = '${RECORDED.now}' where id in (${MID_TERM}, ${FINALS})`,
    `insert into "publishedPapers" select papers.id, credits, null from papers join courses on courses.id = "courseId" where "examId" in (${MID_TERM}, ${FINALS})`,
    `update marks set hundredths = 4750, code = null where "paperId" = ${ITS_MID_TERM}`,
    `insert into marks ("paperId", "studentId", hundredths) select ${ITS_FINAL}, "studentId", 3000 from marks where "paperId" = ${ITS_MID_TERM}`,
    `update marks set hundredths = null, code = 'AB' where "paperId" = ${ITS_FINAL} and "studentId" = ${absentee}`,
  ])
    await sql.raw(statement).execute(db);
  await db.destroy();
  const campus = await upgradedCampus('data folder', {}, dataDir);
  const resultsOf = async (student) =>
    (await student.call(resultsApi.transcript, {})).results.filter(({ subjectCode }) => subjectCode === 'CS202');
  return { ...campus, resultsOf };
}

test('two exams of one course open as two attempts, are listed for review, and become one result when revised', async () => {
  const { admin, student, classmate, resultsOf } = await campusWithTwoExams();
  expect(await resultsOf(student)).toMatchObject([
    { grade: 'A+', counts: true },
    { outcome: 'absent', counts: false },
  ]);
  expect(await resultsOf(classmate)).toMatchObject([
    { grade: 'A+', counts: false },
    { percent: 30, counts: true },
  ]);
  const listed = async () => (await admin.call(courseResultsApi.reviews, { q: 'CS202' })).items;
  expect(await listed()).toMatchObject([
    { courseId: DATABASES, changeCount: expect.toSatisfy((count) => count >= 16) },
  ]);

  await admin.call(revisionsApi.revise, { id: ITS_FINAL, studentId: classmate.id, marks: 42.5, was: 30, reason });
  expect(await resultsOf(classmate)).toMatchObject([{ grade: 'A+' }, { percent: 42.5, grade: 'D' }]);
  await admin.call(courseResultsApi.reviseCourse, { id: DATABASES, reason });
  expect(await resultsOf(student)).toMatchObject([{ outcome: 'absent', grade: 'F', counts: true }]);
  expect(await resultsOf(classmate)).toMatchObject([{ percent: 60, grade: 'B' }]);
  expect(await listed()).toEqual([]);
});

test('a second exam that was really a resit can be said to be one, and then alters no grade', async () => {
  const { admin, student, classmate, resultsOf } = await campusWithTwoExams();
  await admin.call(courseResultsApi.reviseCourse, { id: DATABASES, resitPaperIds: [ITS_FINAL], reason });
  expect(await resultsOf(student)).toMatchObject([
    { grade: 'A+', counts: true },
    { outcome: 'absent', counts: false },
  ]);
  expect(await resultsOf(classmate)).toMatchObject([
    { grade: 'A+', counts: false },
    { percent: 30, counts: true },
  ]);
});
