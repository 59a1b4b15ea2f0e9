import { sql } from 'kysely';
import type { Db } from '../../database';

/** The only scale that 1.0.0 had. */
const SCALE = (
  [
    ['A+', 90, 10],
    ['A', 80, 9],
    ['B+', 70, 8],
    ['B', 60, 7],
    ['C', 50, 6],
    ['D', 40, 5],
    ['F', 0, 0],
  ] as const
).map(([grade, from, point]) => ({ grade, from, point }));
const COMPONENTS = [{ name: 'Papers', weight: 100, source: 'final', dropLowest: 0, minimum: null }];
const ROWS_AT_A_TIME = 500;

/** Marks, maxima and weights are in hundredths. */
interface Paper {
  id: string;
  examId: string;
  examName: string;
  termId: string;
  publishedAt: string;
  courseId: string;
  subjectId: string;
  code: string;
  title: string;
  credits: number;
  name: string;
  date: string;
  maxMarks: number;
  weight: number | null;
  retake: boolean;
}

interface Mark {
  paperId: string;
  studentId: string;
  hundredths: number | null;
  code: string | null;
}

/** 1.0.0's rule: an absence is 0, and the result is an absence only if every paper was missed. */
function resultOf(papers: Paper[], marks: Map<string, Mark>): unknown[] {
  const own = [...marks.values()];
  const isAbsent = own.every(({ code }) => code === 'AB');
  let [earned, denominator, weights] = [0n, 1n, 0n];
  const entries = papers.map(({ id, maxMarks, weight }) => {
    const mark = marks.get(id);
    if (!mark) return null;
    const [most, share] = [BigInt(maxMarks), BigInt(weight ?? maxMarks)];
    earned = earned * most + BigInt(mark.hundredths ?? 0) * share * denominator;
    denominator *= most;
    weights += share;
    return mark.code === 'AB' && !isAbsent ? 'missing' : (mark.code ?? (mark.hundredths ?? 0) / 100);
  });
  if (own.some(({ code }) => code === 'WH')) return ['withheld', null, null, null, JSON.stringify(entries)];
  const percent = Number((earned * 10_000n) / (denominator * weights));
  const { grade = 'F', point = 0 } = SCALE.find(({ from }) => percent >= from * 100) ?? {};
  return [isAbsent ? 'absent' : 'graded', percent, grade, point * 100, JSON.stringify(entries)];
}

/** These are the papers of one course that were sat together, the earliest first. */
async function carrySitting(db: Db, papers: Paper[]): Promise<void> {
  const last = papers.at(-1);
  const { rows: marks } = await sql<Mark>`select "paperId", "studentId", hundredths, code from marks
    where "paperId" in (${sql.join(papers.map(({ id }) => id))})`.execute(db);
  if (!last || marks.length === 0) return;
  const pieces = papers.map(({ id, examName, name, maxMarks, weight }) => ({
    key: `p${id}`,
    title: name ? `${examName} (${name})` : examName,
    source: 'final',
    component: 0,
    maxMarks: maxMarks / 100,
    weight: (weight ?? maxMarks) / 100,
  }));
  const scheme = JSON.stringify({ components: COMPONENTS, pieces, scale: SCALE, liftWithin: 0 });
  const {
    rows: [sheet],
  } = await sql<{ id: string }>`
    insert into "resultSheets" ("subjectId", "courseId", "termId", "examId", date, credits, resit, "carriedOver",
      "examName", "subjectCode", "courseCode", "courseTitle", "paperCount", "publishedAt", scheme)
    values (${last.subjectId}, ${last.courseId}, ${last.termId}, ${last.examId}, ${last.date}, ${last.credits},
      ${sql.lit(Boolean(last.retake))}, true, ${last.examName}, ${last.code}, ${last.code}, ${last.title}, ${papers.length},
      ${last.publishedAt}, ${scheme})
    returning id`.execute(db);

  const byStudent = new Map<string, Map<string, Mark>>();
  for (const mark of marks)
    byStudent.set(mark.studentId, (byStudent.get(mark.studentId) ?? new Map<string, Mark>()).set(mark.paperId, mark));
  const rows = Array.from(
    byStudent,
    ([studentId, own]) => sql`(${sql.join([studentId, sheet?.id, ...resultOf(papers, own)])}, false)`,
  );
  for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME)
    await sql`insert into "courseResults" ("studentId", "sheetId", outcome, percent, grade, "gradePoint", entries, "hadLeft")
      values ${sql.join(rows.slice(start, start + ROWS_AT_A_TIME))}`.execute(db);
}

/** Today's rules differ where a course had two exams, a paper was missed beside another, or a student got nothing. */
async function listForReview(db: Db): Promise<void> {
  await sql`
    insert into "resultReviews" ("courseId")
    select distinct sheet."courseId" from "resultSheets" as sheet
    where (select count(distinct "examId") from papers join exams on exams.id = papers."examId"
        where papers."courseId" = sheet."courseId" and not retake and exams.status <> 'draft') > 1
      or exists (select 1 from "courseResults" where "sheetId" = sheet.id and entries like '%missing%')
      or (not sheet.resit and exists (select 1 from enrolments
        where enrolments."courseId" = sheet."courseId" and not exists (select 1 from "courseResults"
          where "studentId" = enrolments."studentId" and "sheetId" = sheet.id)
        and (enrolments."to" is null or enrolments."to" >= (select "end" from terms where terms.id = sheet."termId")
          or exists (select 1 from submissions join assignments on assignments.id = "assignmentId"
            where "studentId" = enrolments."studentId" and assignments."courseId" = sheet."courseId" and marks is not null))))`.execute(
    db,
  );
}

/** The day of each paper that is being marked, so that whoever left after sitting it stays its candidate. */
async function dateOpenPapers(db: Db): Promise<void> {
  const { rows } = await sql<{ id: string; date: string; timeZone: string }>`select papers.id, date, "timeZone"
    from papers join exams on exams.id = "examId" cross join institution where exams.status = 'evaluating'`.execute(db);
  for (const { id, date, timeZone } of rows)
    await sql`update papers set "satOn" = ${new Date(date).toLocaleDateString('sv-SE', { timeZone })} where id = ${id}`.execute(
      db,
    );
}

/** Stores what 1.0.0 derived at each reading, exactly as it stood: one result for each exam of a course. */
export async function carryResultsOver(db: Db): Promise<void> {
  const ofCourse = (column: string): unknown => sql`(select ${sql.id(column)} from papers
    join courses on courses.id = papers."courseId" where papers.id = "publishedPapers"."paperId")`;
  await sql`update "publishedPapers" set "courseCode" = ${ofCourse('code')}, "courseKey" = ${ofCourse('codeKey')},
    "courseTitle" = ${ofCourse('title')}, scale = ${JSON.stringify(SCALE)}`.execute(db);

  const { rows: papers } = await sql<Paper>`
    select papers.id, "examId", exams.name as "examName", exams."termId", "publishedAt", "courseId", "subjectId", code,
      title, published.credits, papers.name, date, "maxMarks", weight, retake
    from papers join exams on exams.id = "examId" join courses on courses.id = "courseId"
    join "publishedPapers" as published on published."paperId" = papers.id
    order by date, "examId", "codeKey", papers.id`.execute(db);
  const sittings = new Map<string, Paper[]>();
  for (const paper of papers) {
    const key = `${paper.examId} ${paper.courseId} ${paper.retake}`;
    sittings.set(key, [...(sittings.get(key) ?? []), paper]);
  }
  for (const sitting of sittings.values()) await carrySitting(db, sitting);
  await listForReview(db);
  await dateOpenPapers(db);

  // A mark that was kept and later revised still said "kept".
  const lastAudited = (action: string): unknown => sql`(select max(id) from "auditLog" where action = ${action}
    and "personId" = "reEvaluations"."studentId" and "recordId" = "reEvaluations"."paperId")`;
  await sql`update "reEvaluations" set status = 'revised', answer = (select "revisionReason" from marks
      where marks."paperId" = "reEvaluations"."paperId" and marks."studentId" = "reEvaluations"."studentId")
    where status = 'upheld' and ${lastAudited('marks.revise')} > ${lastAudited('marks.uphold')}`.execute(db);
}
