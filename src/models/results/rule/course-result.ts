import { FAILED, gradedAt, UNGRADED, type Graded } from '../grades';
import { hundredths } from '../mark';
import { passMarkOf } from '../scale';
import type { Outcome, Reason, Verdict } from './outcome';
import { isAwaited, type Entry, type Piece, type Scheme } from './scheme';
import { bestOf, meanOf, percentIn, type Share, type Weighted } from './weighing';

interface Sitting {
  piece: Piece;
  entry: Entry;
}

/** A piece that counts, with what fills its place: its own entry, or those of the latest resit of it. */
interface Part {
  piece: Piece;
  sittings: Sitting[];
}

export interface ComponentWorking {
  /** Null while it has nothing that is marked. The other components then scale up. */
  percent: number | null;
  isBelowMinimum: boolean;
  droppedKeys: string[];
}

export interface Working {
  components: ComponentWorking[];
  /** Of what is marked so far, and before any lift. */
  percent: number | null;
}

const exact = (value: number): bigint => BigInt(hundredths(value));

function partsOf({ pieces }: Scheme, entries: readonly Entry[]): Part[] {
  const all = pieces.map((piece, index) => ({ piece, entry: entries[index] ?? null }));
  const resits = all.filter(({ piece, entry }) => piece.resit && entry !== null && entry !== 'EX');
  const parts: Part[] = [];
  for (const own of all) {
    if (own.piece.component === null) continue;
    const standIns = resits.filter(({ piece }) => piece.resit?.replaces.includes(own.piece.key));
    const round = standIns.at(-1)?.piece.resit?.round;
    if (round) parts.push({ piece: own.piece, sittings: standIns.filter(({ piece }) => piece.resit?.round === round) });
    else if (own.entry !== null) parts.push({ piece: own.piece, sittings: [own] });
  }
  return parts;
}

function shareOf({ sittings }: Part): Share | undefined {
  const marked: Weighted[] = [];
  for (const { piece, entry } of sittings) {
    const marks = entry === 'AB' || entry === 'missing' ? 0 : entry;
    if (typeof marks === 'number')
      marked.push({ share: { earned: exact(marks), outOf: exact(piece.maxMarks) }, weight: exact(piece.weight) });
  }
  return marked.length === 1 ? marked[0]?.share : meanOf(marked);
}

function weigh({ components }: Scheme, parts: readonly Part[]): Working {
  const shares: Weighted[] = [];
  const workings = components.map(({ weight, dropLowest, minimum }, index): ComponentWorking => {
    const marked: (Weighted & { key: string })[] = [];
    for (const part of parts) {
      const share = part.piece.component === index ? shareOf(part) : undefined;
      if (share) marked.push({ share, weight: exact(part.piece.weight), key: part.piece.key });
    }
    const kept = bestOf(marked, Math.max(1, marked.length - dropLowest));
    const share = meanOf(kept);
    if (!share) return { percent: null, isBelowMinimum: false, droppedKeys: [] };
    shares.push({ share, weight: exact(weight) });
    const percent = percentIn(share);
    const droppedKeys = dropLowest > 0 ? marked.filter((each) => !kept.includes(each)).map(({ key }) => key) : [];
    return { percent, isBelowMinimum: percent < (minimum ?? 0), droppedKeys };
  });
  const total = meanOf(shares);
  return { components: workings, percent: total ? percentIn(total) : null };
}

/** Each component and the total. Marks that are awaited are left out, so it is also a running total. */
export function workingOf(scheme: Scheme, entries: readonly Entry[]): Working {
  return weigh(scheme, partsOf(scheme, entries));
}

function ungraded(outcome: Outcome, reason: Reason | null = null, graded: Graded = UNGRADED): Verdict {
  return { outcome, reason, percent: null, ...graded };
}

function isExcusedFromResit({ pieces }: Scheme, entries: readonly Entry[]): boolean {
  const round = pieces.at(-1)?.resit?.round;
  return !!round && pieces.every(({ resit }, index) => resit?.round !== round || (entries[index] ?? 'EX') === 'EX');
}

function graded({ scale, liftWithin }: Scheme, { components, percent }: Working): Verdict {
  if (percent === null) return ungraded('incomplete', 'nothing-set');
  if (components.some(({ isBelowMinimum }) => isBelowMinimum))
    return { outcome: 'graded', reason: 'below-minimum', percent, ...FAILED };
  const passMark = passMarkOf(scale);
  const isLifted = percent < passMark && hundredths(percent) + hundredths(liftWithin) >= hundredths(passMark);
  const final = isLifted ? passMark : percent;
  const { grade, gradePoint } = gradedAt(scale, final);
  return { outcome: 'graded', reason: isLifted ? 'lifted' : null, percent: final, grade, gradePoint };
}

/**
 * The one rule that gives a student's result in a course, for publication, the gradebook and the forecast alike.
 * The first outcome that fits applies. Undefined while a mark that would decide the grade is awaited.
 */
export function resultOf(scheme: Scheme, entries: readonly Entry[], hasLeft = false): Verdict | undefined {
  if (isExcusedFromResit(scheme, entries)) return ungraded('incomplete', 'excused');
  const parts = partsOf(scheme, entries);
  const sittings: Sitting[] = [];
  for (const part of parts) sittings.push(...part.sittings);
  if (sittings.some(({ entry }) => entry === 'WH')) return ungraded('withheld');

  const finals = sittings.filter(({ piece }) => piece.source === 'final').map(({ entry }) => entry);
  if (finals.includes('AB')) return ungraded('absent', null, FAILED);
  const wasEntered = !finals.includes('unentered');
  const sawItThrough = finals.length > 0 ? wasEntered && finals.some((entry) => entry !== 'EX') : !hasLeft;
  if (!sawItThrough)
    return hasLeft ? ungraded('withdrawn') : ungraded('incomplete', wasEntered ? 'excused' : 'no-form');

  return sittings.some(({ entry }) => isAwaited(entry)) ? undefined : graded(scheme, weigh(scheme, parts));
}
