import { groupBy } from '#models/base/group-by';
import { extentOf } from '#models/base/intervals';
import { counted, listed } from '#models/base/plural';
import { paperEnd, paperLabel, type Paper } from '#models/exams/exam';
import { roomKey, roomProblems, roomsByKey, type Booking, type RoomProblem } from '#models/timetable/rooms';
import type { Clash, ScheduledClass } from '#models/timetable/timetable';
import type { Sitters } from '../../../data/exams/sitters';
import { classBookings, classSize, examBookings, type ExamBooking } from '../../../data/timetable/bookings';
import { allRooms, findRoomNamed } from '../../../data/timetable/rooms';
import type { SystemContext } from '../../engine/context';
import { describeInstant } from '../../engine/time';

const inRoom =
  (name: string) =>
  (booking: Booking): boolean =>
    roomKey(booking.room) === roomKey(name);

/** What is wrong with the room of a class that would meet at these times, beside those other classes. */
export async function classRoomClashes(
  { db, today, institution }: SystemContext,
  plan: { courseId: string; groupId?: string | null; meetings: Pick<ScheduledClass, 'start' | 'end' | 'room'>[] },
  classes: ScheduledClass[],
): Promise<Clash[]> {
  const [name, time] = [plan.meetings[0]?.room, extentOf(plan.meetings)];
  if (!name || !time) return [];
  const room = await findRoomNamed(db, name);
  const people = typeof room?.seats === 'number' ? await classSize(db, today, plan) : 0;
  const others = [
    ...classes.map((each): Booking => ({ ...each, kind: 'class', room: each.room ?? '', label: each.code, people: 0 })),
    ...(await examBookings(db, time)),
  ].filter(inRoom(name));
  const problems = plan.meetings.flatMap((meeting) =>
    roomProblems(room, { ...meeting, kind: 'class', room: name, label: '', people }, others),
  );

  const taken = groupBy(
    new Set(problems.flatMap((each) => (each.kind === 'taken' ? each.by : []))),
    ({ label }) => label,
  );
  const clashes = Array.from(taken.values(), ([first, ...more]): Clash => {
    const when = `${describeInstant(institution.timeZone, first.start)}${more.length > 0 ? ` and ${more.length} more` : ''}`;
    return { kind: 'room', message: `${name} is taken by ${first.label} on ${when}.` };
  });
  if (problems.some(({ kind }) => kind === 'small'))
    clashes.push({
      kind: 'size',
      message: `${name} has ${counted(room?.seats ?? 0, 'seat')} for ${counted(people, 'student')}.`,
    });
  return clashes;
}

function describeProblem(timeZone: string, wanted: Booking, problem: RoomProblem): string {
  const when = describeInstant(timeZone, wanted.start);
  if (problem.kind === 'taken')
    return `${wanted.room} is wanted for ${wanted.label} on ${when}, and ${problem.by.label} has a class there.`;
  const candidates = counted(problem.people, 'candidate');
  const labels = [...new Set([wanted, ...problem.sharedWith].map(({ label }) => label))].sort();
  const papers = labels.length > 4 ? counted(labels.length, 'paper') : listed(labels);
  return problem.seats === null
    ? `${wanted.room} has ${candidates} of ${papers} on ${when}, and its number of seats is not known.`
    : `${wanted.room} has ${counted(problem.seats, 'exam seat')} for ${candidates} of ${papers} on ${when}.`;
}

/** A sentence for each room that is too small or taken, if the exam's papers had the dates given. */
export async function paperRoomClashes(
  { db, institution }: SystemContext,
  examId: string,
  papers: (Paper & { date: string })[],
  sitters: Sitters,
): Promise<string[]> {
  const named = papers.map((paper): ExamBooking => {
    const { id: paperId, room, date: start } = paper;
    return { kind: 'paper', examId, paperId, room, start, end: paperEnd(paper), label: paperLabel(paper), people: 0 };
  });
  const time = extentOf(named);
  if (!time) return [];
  const stored = await examBookings(db, time);
  // Once an exam has been seated, its halls say where it is, and the rooms that its papers name are only wishes.
  const halls = stored.filter((booking) => booking.examId === examId && booking.hallId);
  const isSeated = halls.length > 0;
  const sized = (booking: ExamBooking): ExamBooking =>
    booking.paperId ? { ...booking, people: sitters.get(booking.paperId)?.length ?? 0 } : booking;
  const own = isSeated ? halls : named.filter(({ room }) => room).map(sized);
  const others = [
    ...stored.filter((booking) => booking.examId !== examId).map(sized),
    ...(await classBookings(db, time)),
  ];

  const rooms = roomsByKey(await allRooms(db));
  const byRoom = groupBy<Booking, string>([...own, ...others], ({ room }) => roomKey(room));
  const sentences = new Map<string, string>();
  // Papers with the same room and times have the same problems.
  for (const [wanted] of groupBy(own, ({ room, start, end }) => `${roomKey(room)} ${start} ${end}`).values()) {
    const key = roomKey(wanted.room);
    for (const problem of roomProblems(
      rooms.get(key),
      wanted,
      byRoom.get(key)?.filter((other) => other !== wanted) ?? [],
    )) {
      const about = `${key} ${wanted.start} ${problem.kind === 'taken' ? problem.by.label : ''}`;
      if (!sentences.has(about)) sentences.set(about, describeProblem(institution.timeZone, wanted, problem));
    }
  }
  return [...sentences.values()];
}
