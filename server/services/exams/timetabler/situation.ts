import { daysBetween, MINUTE_MS } from '#models/base/days';
import { overlappingPairs, type Exam, type Paper } from '#models/exams/exam';
import {
  crowdingOf,
  proximityOf,
  slotsOf,
  type Crowding,
  type ExamPlan,
  type Period,
  type Slot,
} from '#models/exams/exam-plan';
import type { TimetableProblem } from '#models/exams/timetabler/problem';
import { papersOf } from '../../../data/exams/papers';
import type { Sitters } from '../../../data/exams/sitters';
import type { SystemContext } from '../../engine/context';
import { neighbours } from '../clashes';
import { expectedSitters, papersByStudent } from '../sitters';
import { addSeconds, dateIn, instantAt } from '../../engine/time';
import { freeSeatsAt } from './room-seats';

export type TimedSlot = Slot & { start: string };

/** Who sits what, and when they could. Papers and students are numbered by their place in these lists. */
export interface Situation {
  timeZone: string;
  papers: Paper[];
  sitters: Sitters;
  slots: TimedSlot[];
  studentIds: string[];
  /** The papers of each student. */
  students: number[][];
}

function longestOf(papers: Paper[]): number {
  return Math.max(0, ...papers.map(({ durationMinutes }) => durationMinutes));
}

async function timedSlots(
  context: SystemContext,
  examId: string,
  plan: ExamPlan,
  papers: Paper[],
): Promise<TimedSlot[]> {
  const slots = slotsOf(plan).map((slot) => ({
    ...slot,
    start: instantAt(context.institution.timeZone, slot.day, slot.time),
  }));
  if (!plan.roomIds?.length) return slots;
  const times = slots.map(({ start }) => ({ start, end: addSeconds(start, longestOf(papers) * 60) }));
  const free = await freeSeatsAt(context, examId, plan.roomIds, times);
  return slots.map((slot, place) => ({ ...slot, seats: Math.min(slot.seats ?? Infinity, free[place] ?? 0) }));
}

export async function readSituation(context: SystemContext, exam: Exam, plan: ExamPlan): Promise<Situation> {
  const { timeZone } = context.institution;
  const papers = await papersOf(context.db, exam.id);
  const sitters = await expectedSitters(context, exam, papers);
  const byStudent = papersByStudent(
    papers.map(({ id }, place) => ({ id, place })),
    sitters,
  );
  const students = Array.from(byStudent.values(), (own) => own.map(({ place }) => place));
  return {
    timeZone,
    papers,
    sitters,
    slots: await timedSlots(context, exam.id, plan, papers),
    studentIds: [...byStudent.keys()],
    students,
  };
}

/** For each slot, the students who would be in a paper of another exam if they sat one of this length then. */
export async function busyElsewhere(
  context: SystemContext,
  examId: string,
  slots: TimedSlot[],
  durationMinutes: number,
): Promise<Set<string>[]> {
  const [first = '', last = ''] = [slots[0]?.start, slots.at(-1)?.start];
  const { papers, sitters } = await neighbours(context, examId, first, addSeconds(last, durationMinutes * 60));
  return slots.map(({ start }) => {
    const held = papers.filter((paper) => overlappingPairs([paper, { date: start, durationMinutes }]).length > 0);
    return new Set(held.flatMap(({ id }) => sitters.get(id) ?? []));
  });
}

/** Other exams stand in the problem as extra papers, one pinned to each slot that they touch, after the real ones. */
export async function problemOf(
  context: SystemContext,
  examId: string,
  situation: Situation,
  plan: ExamPlan,
): Promise<TimetableProblem> {
  const { papers, slots, studentIds } = situation;
  const students = situation.students.map((own) => [...own]);
  const seats = slots.map((slot) => slot.seats);
  const pins = plan.pins
    .map(({ paperId, day, time }) => ({
      paper: papers.findIndex(({ id }) => id === paperId),
      slot: slots.findIndex((slot) => slot.day === day && slot.time === time),
    }))
    .filter(({ paper }) => paper >= 0);

  let paperCount = papers.length;
  for (const [slot, busy] of (await busyElsewhere(context, examId, slots, longestOf(papers))).entries()) {
    const away = busy.size > 0 ? students.filter((_, student) => busy.has(studentIds[student] as string)) : [];
    if (away.length === 0) continue;
    for (const own of away) own.push(paperCount);
    pins.push({ paper: paperCount++, slot });
    // They sit elsewhere, so they must not use up this exam's seats.
    if (typeof seats[slot] === 'number') seats[slot] += away.length;
  }
  return { paperCount, students, proximity: proximityOf(slots), seats, pins };
}

/** With each paper starting at the instant given for it. */
export function crowdingAt({ timeZone, papers, students }: Situation, starts: (string | null | undefined)[]): Crowding {
  const periods = papers.map(({ durationMinutes }, place): Period | undefined => {
    const date = starts[place];
    if (!date) return undefined;
    const start = Date.parse(date) / MINUTE_MS;
    return { start, end: start + durationMinutes, day: daysBetween('1970-01-01', dateIn(timeZone, date)) };
  });
  return crowdingOf(students, periods);
}
