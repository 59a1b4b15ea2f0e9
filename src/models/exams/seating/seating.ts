import * as z from 'zod/mini';
import { HOUR_MS } from '../../base/days';
import { id, instant } from '../../base/fields';
import { paperEnd } from '../exam';
import { ROOM_NEEDS, type RoomNeed } from './floor';

export const ROOM_NEED_LABELS: Record<RoomNeed, string> = {
  any: 'With everyone else',
  small: 'A separate room, which may be shared',
  alone: 'A room alone',
};

export const arrangement = z.object({
  extraPercent: z._default(z.int().check(z.gte(0), z.lte(100)), 0),
  need: z._default(z.enum(ROOM_NEEDS), 'any'),
});

/** Extra time is rounded up to a whole minute. */
export function candidateEnd(paper: { date: string; durationMinutes: number }, extraPercent: number): string {
  return paperEnd({
    date: paper.date,
    durationMinutes: Math.ceil((paper.durationMinutes * (100 + extraPercent)) / 100),
  });
}

export const HALL_STATUSES = ['present', 'absent'] as const;
export type HallStatus = (typeof HALL_STATUSES)[number];

/** A room, for the papers of one exam that start together. */
export const hall = z.object({
  id,
  examId: id,
  examName: z.string(),
  roomId: id,
  room: z.string(),
  start: instant,
  end: instant,
  candidates: z.number(),
  present: z.number(),
  absent: z.number(),
});
export type Hall = z.output<typeof hall>;

/** Three hours before it starts. Any earlier, and the wrong hall has been opened. */
export function attendanceOpens({ start }: { start: string }): string {
  return new Date(Date.parse(start) - 3 * HOUR_MS).toISOString();
}

export interface HallMark {
  status: HallStatus | null;
  /** Made by "Rest absent", by someone who may not have seen a colleague's marks. */
  filled: boolean;
  markedMs: number | null;
}

/** The later mark stands, but one that was filled in never beats one that somebody chose. */
export function replacesHallMark(arriving: HallMark, standing: HallMark): boolean {
  if (arriving.status && standing.status && arriving.filled !== standing.filled) return standing.filled;
  return (arriving.markedMs ?? 0) >= (standing.markedMs ?? 0);
}

/** A hall ticket's link starts with its holder's pass, by which an invigilator's phone knows it without a connection. */
export const PASS_LENGTH = 10;

export function passIn(scanned: string): string | undefined {
  return new RegExp(`/verify/([\\w-]{${PASS_LENGTH}})[\\w-]+$`).exec(scanned.trim())?.[1];
}

export const PRINT_KINDS = ['door-lists', 'signature-sheets', 'tickets'] as const;
export type PrintKind = (typeof PRINT_KINDS)[number];
export const PRINT_LABELS: Record<PrintKind, string> = {
  'door-lists': 'Door lists',
  'signature-sheets': 'Signature sheets',
  tickets: 'Hall tickets',
};
