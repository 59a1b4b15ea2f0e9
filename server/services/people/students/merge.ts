import type { Parsed } from '#models/base/contract';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { DETAIL_LABELS, DETAILS, STUDY_STATUS_LABELS, type Student } from '#models/people/student';
import type { StudentMergePreview, studentRemovalApi } from '#models/people/student-removal.api';
import { recountAttendance } from '../../../data/attendance/attendance-tallies';
import { lockAllAccounts } from '../../../data/fees/accounts';
import { moveEverything, surveyMerge } from '../../../data/people/merge';
import { listFields, storedValues } from '../../../data/people/student-fields';
import { courseIdsOf, findStudent, groupIdsOf, saveRecords } from '../../../data/people/students';
import { deleteUser, updateUser } from '../../../data/people/users';
import { degreesOf } from '../../../data/programmes/degrees';
import { followersAmong } from '../../../data/programmes/programmes';
import { clearSeatedFromLists } from '../../../data/programmes/seats';
import { lockCourses, lockRow } from '../../../data/query/locks';
import { audit } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import { notify } from '../../engine/notify';
import { tell } from '../../engine/transaction';
import { followSeatingOf } from '../../exams/seating/follow';
import { settleAccounts } from '../../fees/ledger';
import { fillSeats } from '../../programmes/registration/waiting-lists';
import { lockResults } from '../../results/course/changes';

type Merge = Parsed<typeof studentRemovalApi.merge>;
type Preview = StudentMergePreview & { kept: Student; other: Student; billedTwice: number; sharesResults: boolean };

const inWords = (section: string): string =>
  section.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).replace(/^./, (letter) => letter.toUpperCase());

/** What the other entry says and the kept one contradicts is the one thing that a merge does not carry over. */
async function differences({ db }: Context, kept: Student, other: Student): Promise<string[]> {
  const pairs = [
    ['Status', STUDY_STATUS_LABELS[kept.status], STUDY_STATUS_LABELS[other.status]],
    ['Programme', kept.programmeName, other.programmeName],
    ['Cohort', kept.cohortName, other.cohortName],
    ['Department', kept.departmentName, other.departmentName],
    ...DETAILS.map((detail) => [DETAIL_LABELS[detail], kept[detail], other[detail]]),
    ...(await listFields(db)).map(({ id, name }) => [name, kept.fields[id], other.fields[id]]),
  ];
  return pairs
    .filter(([, own, theirs]) => own && theirs && own !== theirs)
    .map(([label, own, theirs]) => `${label}: “${own}” stays, and “${theirs}” goes.`);
}

export async function previewMerge(context: Context, { id, otherId }: Merge): Promise<Preview> {
  if (id === otherId) throw invalid({ otherId: 'Choose the other entry.' });
  const [kept, other] = [
    found(await findStudent(context, id), 'student'),
    found(await findStudent(context, otherId), 'student'),
  ];
  const { moving, twins, billedTwice } = await surveyMerge(context.db, { keptId: id, otherId });
  const obstacles = twins
    .filter(({ irreconcilable }) => irreconcilable > 0)
    .map(
      ({ noun, irreconcilable }) =>
        `The two entries disagree on ${counted(irreconcilable, noun)}. The exam office must make them agree first.`,
    );
  if (kept.erasedAt ?? other.erasedAt) obstacles.push('An entry that has been erased cannot be merged.');
  if ((await degreesOf(context.db, [otherId])).length > 0 && kept.status !== 'graduated')
    obstacles.push('The other entry holds a degree. Keep that one instead.');
  const notes = [
    ...twins.map(
      ({ noun, count }) =>
        `Both have ${counted(count, noun)} for the same thing. The one that shows more of them stands.`,
    ),
    ...(billedTwice > 0 ? [`Both were billed by the same run. Every invoice stays, and the fees office is told.`] : []),
    ...(await differences(context, kept, other)),
  ];
  const sharesResults =
    twins.some(({ noun }) => noun === 'course') &&
    moving.some(({ section }) => ['marks', 'submissions'].includes(section));
  return {
    kept,
    other,
    moving: moving.map(({ section, count }) => ({ what: inWords(section), count })),
    notes,
    obstacles,
    billedTwice,
    sharesResults,
  };
}

async function fillGaps({ db }: Tx, kept: Student, other: Student): Promise<void> {
  const versions = await followersAmong(db, [kept.id, other.id]);
  const versionOf = (student: Student): string | null =>
    versions.find(({ id }) => id === student.id)?.versionId ?? null;
  await saveRecords(db, [
    {
      ...Object.fromEntries(DETAILS.map((detail) => [detail, kept[detail] ?? other[detail]])),
      ...storedValues({ ...other.fields, ...kept.fields }),
      studentId: kept.id,
      photoFileId: kept.photoId ?? other.photoId,
      versionId: versionOf(kept) ?? versionOf(other),
    },
  ]);
}

export async function merge(tx: Tx, input: Merge): Promise<Record<string, never>> {
  const { db } = tx;
  const { id, otherId } = input;
  await lockAllAccounts(db);
  await lockResults(tx);
  const courseIds = await courseIdsOf(db, [id, otherId]);
  await lockCourses(db, courseIds);
  for (const each of [id, otherId]) await lockRow(db, 'users', each);
  const { kept, other, obstacles, moving, billedTwice, sharesResults } = await previewMerge(tx, input);
  if (obstacles.length > 0) throw conflict('irreconcilable', obstacles.join(' '));

  await fillGaps(tx, kept, other);
  const [own, theirs] = [await groupIdsOf(db, id), await groupIdsOf(db, otherId)];
  const setAside = await moveEverything(db, { keptId: id, otherId }, tx.now);
  await deleteUser(db, otherId);
  await updateUser(db, kept, {
    studentNo: kept.studentNo ?? other.studentNo,
    cohortId: own.cohortId ?? theirs.cohortId,
    departmentId: own.departmentId ?? theirs.departmentId,
  });

  for (const courseId of courseIds) {
    await recountAttendance(db, courseId, [id]);
    tell(tx, { courseId, only: 'faculty' });
  }
  await settleAccounts(tx, [id]);
  await followSeatingOf(tx, id);
  await clearSeatedFromLists(db, courseIds, tx.today);
  await fillSeats(tx, courseIds);

  const summary = `Merged ${other.name} (${other.studentNo ?? 'no number'}) into ${kept.name}`;
  const { 'marks.studentId': marks, 'courseResults.studentId': results, ...others } = setAside;
  await audit(tx, [
    { action: 'student.merge', recordId: otherId, personId: id, summary, details: { moving, setAside: others } },
    // Under the exam office's heading, since only it may read marks.
    ...((marks ?? results)
      ? [
          {
            action: 'result.merge' as const,
            recordId: otherId,
            personId: id,
            summary,
            details: { setAside: { marks, results } },
          },
        ]
      : []),
  ]);
  const body = `Sign in as ${kept.email} from now on.`;
  await notify(tx, {
    to: { userIds: [id] },
    topic: 'classes',
    title: 'Your two entries in the college’s records are now one',
    body,
    link: '/my-record',
  });
  if (billedTwice > 0)
    await notify(tx, {
      to: { duty: 'fees' },
      topic: 'fees',
      title: `${kept.name} was billed twice under two entries, now merged`,
      link: `/accounts/${id}`,
    });
  if (sharesResults)
    await notify(tx, {
      to: { duty: 'exams' },
      topic: 'results',
      title: `Check the results of ${kept.name}, whose work under two entries is now together`,
      link: `/records/${id}`,
    });
  return {};
}
