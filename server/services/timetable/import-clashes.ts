import { sharesADay, WEEKDAYS } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { counted, listed } from '#models/base/plural';
import { endingTime, type Pattern } from '#models/timetable/timetable';
import { inChunks } from '../../data/query/bulk';
import { peopleByClass } from '../../data/people/shared-people';
import type { SystemContext } from '../engine/context';
import { isSameRoom, sharedPeople } from './clashes';

/** A weekly class. One that comes from the file has a row. */
interface Slot {
  row?: number;
  pattern: Omit<Pattern, 'id'>;
}

/** Two courses that want a room, a lecturer or students at once, on however many days. */
interface Pair extends ReturnType<typeof sharedPeople> {
  courseIds: string[];
  rows: Set<number>;
  /** By the time at which both have begun. */
  weekdays: Map<string, Set<number>>;
  rooms: Set<string>;
}

const MOST_NOTES = 20;
const MOST_NAMED = 5;
/** Classes that all overlap would give millions. */
const ENOUGH_CLASHES = 10_000;

function overlap({ pattern: a }: Slot, { pattern: b }: Slot): boolean {
  return a.startTime < endingTime(b.endTime) && b.startTime < endingTime(a.endTime) && sharesADay(a, b);
}

function listOf(words: string[]): string {
  const more = words.length - MOST_NAMED;
  return listed(more > 1 ? [...words.slice(0, MOST_NAMED), `${more} more`] : words);
}

function describe({ courseIds, rows, weekdays, rooms, lecturers, students }: Pair, codes: Map<string, string>): string {
  const names = [...new Set(courseIds)].map((id) => codes.get(id) ?? '');
  const who = names.length > 1 ? `${listed(names)} clash` : `Two classes of ${names[0]} clash`;
  const times = [...weekdays].map(
    ([time, days]) => `${listed([...days].sort().map((day) => `${WEEKDAYS[day - 1]}s`))} at ${time}`,
  );
  const shared = [...rooms, ...lecturers, ...(students > 0 ? [counted(students, 'student')] : [])];
  const where = `${rows.size > 1 ? 'rows' : 'row'} ${listOf([...rows].sort((a, b) => a - b).map(String))}`;
  return `${who} on ${listOf(times)} (${where}). They share ${listed(shared)}.`;
}

/** A note for each pair of courses that would clash, once `wanted` has joined the weekly classes that are `kept`. */
export async function clashNotes(
  { db, today }: SystemContext,
  wanted: Required<Slot>[],
  kept: Pattern[],
  codes: Map<string, string>,
): Promise<string[]> {
  if (wanted.length === 0) return [];
  const all: Slot[] = [...kept.map((pattern) => ({ pattern })), ...wanted];
  const patterns = all.map(({ pattern }) => pattern);
  const peopleOf = await peopleByClass(db, patterns, today);
  const people = new Map(patterns.map((pattern) => [pattern, peopleOf(pattern)]));
  const byWeekday = groupBy(all, ({ pattern }) => pattern.weekday);
  const compared = new Set<Slot>();
  const pairs = new Map<string, Pair>();
  let found = 0;

  function compare({ row, pattern: own }: Required<Slot>, { row: otherRow = row, pattern: other }: Slot): void {
    const courseIds = [own.courseId, other.courseId];
    const shared = sharedPeople(people.get(own), people.get(other));
    const room = isSameRoom(own.room, other.room) && own.room;
    if (!room && shared.lecturers.length + shared.students === 0) return;
    const key = courseIds.toSorted().join();
    const pair: Pair = pairs.get(key) ?? {
      ...shared,
      courseIds,
      rows: new Set(),
      weekdays: new Map(),
      rooms: new Set(),
    };
    const time = own.startTime > other.startTime ? own.startTime : other.startTime;
    pair.rows.add(row).add(otherRow);
    pair.weekdays.set(time, (pair.weekdays.get(time) ?? new Set<number>()).add(own.weekday));
    if (room) pair.rooms.add(room);
    pairs.set(key, pair);
    found++;
  }

  await inChunks(wanted, async (chunk) => {
    for (const own of chunk) {
      if (found >= ENOUGH_CLASHES) return;
      compared.add(own);
      for (const other of byWeekday.get(own.pattern.weekday) ?? [])
        if (overlap(own, other) && !compared.has(other)) compare(own, other);
    }
  });

  const notes = [...pairs.values()].slice(0, MOST_NOTES).map((pair) => describe(pair, codes));
  if (pairs.size > MOST_NOTES)
    notes.push(`There are clashes in ${counted(pairs.size - MOST_NOTES, 'more pair')} of courses.`);
  if (compared.size < wanted.length) notes.push('There are so many clashes that the later rows were not checked.');
  return notes;
}
