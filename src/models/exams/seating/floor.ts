import { groupBy } from '../../base/group-by';
import { overlaps, type Interval } from '../../base/intervals';

/** `small` shares a room only with others who need one, and `alone` shares with nobody. */
export const ROOM_NEEDS = ['any', 'small', 'alone'] as const;
export type RoomNeed = (typeof ROOM_NEEDS)[number];

/** One student at one paper. Its end includes their extra time. */
export interface Candidate extends Interval {
  paperId: string;
  studentId: string;
  need: RoomNeed;
}

/** A room's seats are numbered from 1, and consecutive numbers are neighbours. */
export interface Place {
  roomId: string;
  seat: number;
}

export type Seated = Candidate & Place;

export interface ExamRoom {
  id: string;
  examSeats: number;
}

/** A time when something else has the whole room. */
export type Closure = Interval & { roomId: string };

/** Those with the same company may share a room. */
export function companyOf({ need, studentId }: Pick<Candidate, 'need' | 'studentId'>): string {
  return need === 'alone' ? `alone ${studentId}` : need;
}

/** Who is in each room, and when. */
export class Floor {
  /** For each room, by the time at which they start, so that a question skips all other days at once. */
  private readonly sittings = new Map<string, Map<string, Interval & { seated: Seated[] }>>();
  private readonly closures: Map<string, Closure[]>;

  constructor(seated: Iterable<Seated>, closures: readonly Closure[]) {
    this.closures = groupBy(closures, ({ roomId }) => roomId);
    for (const each of seated) this.add(each);
  }

  add(each: Seated): void {
    const { roomId, start, end } = each;
    const inRoom = this.sittings.get(roomId) ?? new Map<string, Interval & { seated: Seated[] }>();
    const sitting = inRoom.get(start) ?? { start, end, seated: [] };
    if (end > sitting.end) sitting.end = end;
    sitting.seated.push(each);
    this.sittings.set(roomId, inRoom.set(start, sitting));
  }

  seatedDuring(roomId: string, time: Interval): Seated[] {
    return [...(this.sittings.get(roomId)?.values() ?? [])]
      .filter((sitting) => overlaps(sitting, time))
      .flatMap(({ seated }) => seated.filter((each) => overlaps(each, time)));
  }

  closuresDuring(roomId: string, time: Interval): Closure[] {
    return this.closures.get(roomId)?.filter((closure) => overlaps(closure, time)) ?? [];
  }

  /** The others in the room, or undefined if the room is not open to this candidate at all. */
  companyFor(roomId: string, candidate: Omit<Candidate, 'paperId'>): Seated[] | undefined {
    if (this.closuresDuring(roomId, candidate).length > 0) return undefined;
    const [others, company] = [this.seatedDuring(roomId, candidate), companyOf(candidate)];
    return others.every((other) => companyOf(other) === company) ? others : undefined;
  }

  obstacleTo(candidate: Candidate, room: ExamRoom, seat: number): 'no-seat' | 'closed' | 'apart' | 'taken' | undefined {
    if (seat < 1 || seat > room.examSeats) return 'no-seat';
    if (this.closuresDuring(room.id, candidate).length > 0) return 'closed';
    const others = this.companyFor(room.id, candidate);
    if (!others) return 'apart';
    return others.some((other) => other.seat === seat) ? 'taken' : undefined;
  }
}
