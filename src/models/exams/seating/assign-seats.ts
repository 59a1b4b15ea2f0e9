import { groupBy } from '../../base/group-by';
import { mapById } from '../../base/ids';
import { byStart, extentOf } from '../../base/intervals';
import { sumOf } from '../../base/sum';
import { companyOf, Floor, type Candidate, type Closure, type ExamRoom, type Place, type Seated } from './floor';
import { Space } from './space';

export interface SeatingProblem {
  /** In the order in which they should sit, such as by number. One with a `former` place keeps it if it is still free. */
  candidates: readonly (Candidate & { former?: Place })[];
  rooms: readonly ExamRoom[];
  /** Those who have seats already, in any exam. None is moved. */
  seated: readonly Seated[];
  closures: readonly Closure[];
  /** The room that a paper names, by the paper's id. It is used if all who ask for it fit. */
  wishes?: ReadonlyMap<string, string>;
}

export interface Seating {
  placed: Seated[];
  unplaced: Candidate[];
}

function best<Item>(items: readonly Item[], ...scores: ((item: Item) => number)[]): Item | undefined {
  return items.reduce<Item | undefined>((leader, item) => {
    if (leader === undefined) return item;
    const deciding = scores.find((score) => score(item) !== score(leader));
    return deciding && deciding(item) > deciding(leader) ? item : leader;
  }, undefined);
}

/** The fewest rooms that hold them: those in use, then the largest, and for the last few the smallest that will do. */
function roomsFor(count: number, spaces: Space[]): Space[] {
  const open = spaces.filter((space) => space.isInUse || space.promised.size > 0);
  let closed = spaces.filter((space) => !open.includes(space));
  for (let short = count - sumOf(open, ({ free }) => free); short > 0;) {
    const next = best(
      closed,
      ({ isMidSitting }) => Number(!isMidSitting),
      ({ free }) => Math.min(free, short),
      ({ free }) => -free,
    );
    if (!next) break;
    open.push(next);
    closed = closed.filter((space) => space !== next);
    short -= next.free;
  }
  return open;
}

/** Each step takes the room that holds most of the paper apart. The emptiest breaks a tie, which leaves room for the rest. */
function spread(paperId: string, count: number, open: Space[]): void {
  for (let left = count; left > 0;) {
    const space = best(
      open.filter(({ free }) => free > 0),
      (each) => Math.min(left, each.roomApartFor(paperId)),
      (each) => Number(each.countOf(paperId) > 0),
      ({ free }) => free,
    );
    if (!space) return;
    const taken = Math.min(left, space.roomApartFor(paperId) || space.free);
    space.promise(paperId, taken);
    left -= taken;
  }
}

/** Seats candidates who start together, may share a room, and have the same seats open to them. */
function seatGroup(group: [Candidate, ...Candidate[]], floor: Floor, { rooms, wishes }: SeatingProblem): Seating {
  const longest = { ...group[0], ...extentOf(group) };
  const spaces = rooms.flatMap((room) => {
    const others = floor.companyFor(room.id, longest);
    return (others ? [new Space(room, others, longest.start)] : []).filter(({ free }) => free > 0);
  });
  const waiting = new Map<string, Candidate[]>(groupBy(group, ({ paperId }) => paperId));
  const papers = Array.from(waiting, ([id, { length }]) => ({ id, size: length })).sort((a, b) => b.size - a.size);

  const byWish = groupBy(papers, ({ id }) => (longest.need === 'any' ? wishes?.get(id) : undefined));
  for (const space of spaces) {
    const asking = byWish.get(space.room.id) ?? [];
    if (sumOf(asking, ({ size }) => size) <= space.free) for (const { id, size } of asking) space.promise(id, size);
  }
  const rest = papers.filter(({ id }) => !spaces.some(({ promised }) => promised.has(id)));
  const open = roomsFor(
    sumOf(rest, ({ size }) => size),
    spaces,
  );
  for (const { id, size } of rest) spread(id, size, open);

  const placed = open.flatMap((space) =>
    [...space.number()].flatMap(([paperId, seats]) => {
      const next = waiting.get(paperId)?.splice(0, seats.length) ?? [];
      return next.map((candidate, index) => ({ ...candidate, roomId: space.room.id, seat: seats[index] ?? 0 }));
    }),
  );
  return { placed, unplaced: [...waiting.values()].flat() };
}

/** Something that starts later may take a seat from the longer papers only. They are parted there, and choose first. */
function byLength(group: Candidate[], floor: Floor, rooms: readonly ExamRoom[]): [Candidate, ...Candidate[]][] {
  const time = extentOf(group) ?? { start: '', end: '' };
  const later = rooms.flatMap(({ id }) => [...floor.closuresDuring(id, time), ...floor.seatedDuring(id, time)]);
  const starts = [...new Set(later.map(({ start }) => start))];
  const tiers = groupBy(group, ({ end }) => starts.filter((start) => start < end).length);
  return [...tiers].sort(([a], [b]) => b - a).map(([, tier]) => tier);
}

/**
 * Gives seats, in steps, so that the caller can pause between them. No seat is given twice at one time, and no room has
 * more than its exam seats. Within that, it opens few rooms, alternates papers, and keeps a paper in few rooms.
 */
export function* seatingSteps(problem: SeatingProblem): Generator<Seating> {
  const floor = new Floor(problem.seated, problem.closures);
  const rooms = mapById(problem.rooms);
  const kept: Seated[] = [];
  const waiting: Candidate[] = [];
  for (const { former, ...candidate } of problem.candidates) {
    const room = former && rooms.get(former.roomId);
    if (!room || floor.obstacleTo(candidate, room, former.seat)) waiting.push(candidate);
    else {
      kept.push({ ...candidate, ...former });
      floor.add({ ...candidate, ...former });
    }
  }
  yield { placed: kept, unplaced: [] };

  // Those who need a separate room go first, while the small rooms are empty.
  const groups = [...groupBy(waiting, (each) => `${each.start} ${companyOf(each)}`).values()].sort(
    ([a], [b]) => Number(a.need === 'any') - Number(b.need === 'any') || byStart(a, b) || b.end.localeCompare(a.end),
  );
  for (const group of groups) {
    for (const tier of byLength(group, floor, problem.rooms)) {
      const step = seatGroup(tier, floor, problem);
      for (const each of step.placed) floor.add(each);
      yield step;
    }
  }
}

export function joinSteps(steps: Iterable<Seating>): Seating {
  const all = [...steps];
  return { placed: all.flatMap(({ placed }) => placed), unplaced: all.flatMap(({ unplaced }) => unplaced) };
}
