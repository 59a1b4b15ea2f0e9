import { counted } from '../base/plural';
import { sumOf } from '../base/sum';

export const STATUSES = ['present', 'late', 'absent'] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_LABELS: Record<Status, string> = { present: 'Present', late: 'Late', absent: 'Absent' };

export const DEFAULT_THRESHOLD = 75;

/** The percentage below which a student is flagged. */
export function thresholdOf(institution: { attendanceThreshold?: number | null } | null | undefined): number {
  return institution?.attendanceThreshold ?? DEFAULT_THRESHOLD;
}

/** A student's marks in classes that were not cancelled, less the absences that were excused. */
export type Tally = Record<Status, number>;

export interface Standing {
  held: number;
  attended: number;
  /** Null until a class has been held. */
  percent: number | null;
  flagged: boolean;
}

export function tallyOf(statuses: Iterable<Status | null>): Tally {
  const tally = { present: 0, late: 0, absent: 0 };
  for (const status of statuses) if (status) tally[status]++;
  return tally;
}

/** To one decimal, half up. Worked in integers, since 28.75 in floating point may round either way. */
export function attendancePercent(attended: number, held: number): number | null {
  return held === 0 ? null : Math.floor((attended * 2000 + held) / (held * 2)) / 10;
}

/** Judged on the figure shown, so that nobody is flagged at "75.0%". */
export function isFlagged(attended: number, held: number, threshold: number): boolean {
  return (attendancePercent(attended, held) ?? threshold) < threshold;
}

export function standingOf({ present, late, absent }: Tally, threshold: number): Standing {
  const attended = present + late;
  const held = attended + absent;
  return { held, attended, percent: attendancePercent(attended, held), flagged: isFlagged(attended, held, threshold) };
}

/** The figure as it would be if no absence had been excused. */
export function rawPercent({
  attended,
  held,
  excused,
}: {
  attended: number;
  held: number;
  excused: number;
}): number | null {
  return attendancePercent(attended, held + excused);
}

/** A standing with both figures, for reports. */
export function figuresOf(
  tally: Tally & { excused: number },
  threshold: number,
): Standing & { excused: number; rawPercent: number | null } {
  const standing = { ...standingOf(tally, threshold), excused: tally.excused };
  return { ...standing, rawPercent: rawPercent(standing) };
}

/** All classes taken together. One flagged course flags the whole, however good the rest are. */
export function pooledStanding(courses: readonly Standing[]): Standing {
  const attended = sumOf(courses, (course) => course.attended);
  const held = sumOf(courses, (course) => course.held);
  return {
    held,
    attended,
    percent: attendancePercent(attended, held),
    flagged: courses.some(({ flagged }) => flagged),
  };
}

/** A term is current if it ends on or after this day: today, or the last term's end once all are over. */
export function currentFrom(today: string, termEnds: readonly string[]): string {
  const lastEnd = termEnds.reduce((latest, end) => (end > latest ? end : latest), '');
  return lastEnd < today ? lastEnd : today;
}

export type Forecast =
  /** The fewest of the coming classes that lift the flag. */
  | { kind: 'attend'; classes: number }
  /** The most that can be missed while still ending the term unflagged. */
  | { kind: 'spare'; classes: number }
  | { kind: 'out-of-reach'; bestPercent: number };

/** Undefined when no class is left to change anything. */
export function forecastOf(attended: number, held: number, remaining: number, threshold: number): Forecast | undefined {
  if (remaining === 0) return undefined;
  const [best, all] = [attended + remaining, held + remaining];
  if (isFlagged(best, all, threshold)) return { kind: 'out-of-reach', bestPercent: attendancePercent(best, all) ?? 0 };

  let classes = 0;
  if (isFlagged(attended, held, threshold)) {
    while (isFlagged(attended + classes, held + classes, threshold)) classes++;
    return { kind: 'attend', classes };
  }
  while (classes < remaining && !isFlagged(best - classes - 1, all, threshold)) classes++;
  return { kind: 'spare', classes };
}

export function describeForecast(forecast: Forecast, remaining: number, threshold: number): string {
  const goal = `${threshold}%`;
  const left = `the ${remaining === 1 ? 'one class' : counted(remaining, 'class')} left`;
  if (forecast.kind === 'out-of-reach')
    return `${goal} is out of reach: attending ${left} would give ${forecast.bestPercent.toFixed(1)}%`;
  if (forecast.kind === 'attend')
    return `Attend the next ${forecast.classes === 1 ? 'class' : forecast.classes} to reach ${goal}`;
  if (forecast.classes === 0) return `Attend ${left} to stay at ${goal}`;
  return `You can miss ${forecast.classes === remaining ? left : `${forecast.classes} of ${left}`} and finish at ${goal} or more`;
}
