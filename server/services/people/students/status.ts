import type { Parsed } from '#models/base/contract';
import { addDays } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { invalid } from '#models/base/refusal';
import { hasGone, STUDY_STATUS_LABELS, type StudyStatus } from '#models/people/student';
import type { StatusEffects, studentsApi } from '#models/people/students.api';
import { endPlaces, placesRunningOn, recordStatus, studentsOn, type Place } from '../../../data/people/statuses';
import { degreesFrom, deleteDegrees } from '../../../data/programmes/degrees';
import { audit } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import { notify } from '../../engine/notify';
import { describeDate } from '../../engine/time';
import { tell } from '../../engine/transaction';
import { leaveLists } from '../../../data/programmes/registration';
import { lockCourses } from '../../../data/query/locks';
import { fillSeats } from '../../programmes/registration/waiting-lists';
import { keepTodaysSitters } from '../../exams/entering';

type StatusChange = Omit<Parsed<typeof studentsApi.setStatus>, 'status'> & { status: StudyStatus };

interface Plan {
  students: { id: string; name: string }[];
  places: Map<string, [Place, ...Place[]]>;
  degreeIds: string[];
}

const NOTICES: Record<StudyStatus, (day: string) => string> = {
  studying: (day) => `You are recorded as studying from ${day}`,
  'on-leave': (day) => `You are recorded as on leave from ${day}`,
  left: (day) => `You are recorded as leaving on ${day}`,
  graduated: (day) => `Congratulations: your degree is dated ${day}`,
};

async function planOf({ db }: Context, { studentIds, status, from }: StatusChange): Promise<Plan> {
  const all = await studentsOn(db, studentIds, from);
  if (all.length < studentIds.length) throw invalid({ studentIds: 'Only a student has a status.' });
  const students = all.filter((student) => student.status !== status || (student.lastFrom ?? '') > from);
  const places = hasGone(status) ? await placesRunningOn(db, idsOf(students), from) : [];
  return {
    students,
    places: groupBy(places, ({ courseId }) => courseId),
    degreeIds: await degreesFrom(db, idsOf(students), from),
  };
}

function effectsOf({ students, places, degreeIds }: Plan): StatusEffects {
  const courses = Array.from(places, ([id, own]) => ({
    id,
    code: own[0].code,
    title: own[0].title,
    students: own.length,
  }));
  return { changed: students.length, courses, degrees: degreeIds.length };
}

export async function previewStatus(context: Context, change: StatusChange): Promise<StatusEffects> {
  return effectsOf(await planOf(context, change));
}

export async function setStatus(tx: Tx, change: StatusChange): Promise<StatusEffects> {
  const { status, from, reason = null } = change;
  const plan = await planOf(tx, change);
  const studentIds = idsOf(plan.students);
  await lockCourses(tx.db, [...plan.places.keys()]);
  await recordStatus(tx.db, studentIds, { status, from, reason });
  await deleteDegrees(tx.db, plan.degreeIds);
  for (const [courseId, places] of plan.places) {
    const leavers = places.map(({ studentId }) => studentId);
    await endPlaces(tx.db, courseId, leavers, addDays(from, -1));
    await keepTodaysSitters(tx, courseId, leavers);
    tell(tx, { courseId, only: 'faculty' });
  }
  if (hasGone(status)) await leaveLists(tx.db, { studentIds });
  await fillSeats(tx, [...plan.places.keys()]);
  // The log can never be erased, so the reason, which may be personal, stays out of it.
  const entry = { action: 'student.status', details: { status, from } } as const;
  await audit(
    tx,
    plan.students.map(({ id, name }) => ({
      ...entry,
      recordId: id,
      personId: id,
      summary: `${name}: ${STUDY_STATUS_LABELS[status]} from ${describeDate(from)}`,
    })),
  );
  await notify(tx, {
    to: { userIds: studentIds },
    topic: 'classes',
    title: NOTICES[status](describeDate(from)),
    link: '/my-record',
  });
  return effectsOf(plan);
}
