import type { Exam, Paper } from '#models/exams/exam';
import { counted } from '#models/base/plural';
import { conflict } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import type { Preview } from '#models/exams/timetabler.api';
import type { Placements, StoredRun } from '../../../data/exams/timetabler-runs';
import type { SystemContext } from '../../engine/context';
import { findPaperClashes } from '../clashes';
import { crowdingAt, type Situation } from './situation';

export type Proposal = StoredRun & { placements: Placements };

/** The papers with their proposed times. One that was added after the search has none. */
export function proposedPapers({ papers, slots }: Situation, { placements }: Proposal): Paper[] {
  return papers.map((paper) => ({ ...paper, date: slots[placements[paper.id] ?? -1]?.start ?? null }));
}

export async function planPreview(
  context: SystemContext,
  exam: Exam,
  run: Proposal,
  situation: Situation,
): Promise<Preview> {
  const proposed = proposedPapers(situation, run);
  const clashes = await findPaperClashes(context, exam, proposed, situation.sitters);
  const papers = situation.papers.map(({ id, date }, place) => ({
    id,
    slot: run.placements[id] ?? null,
    candidates: situation.sitters.get(id)?.length ?? 0,
    clashes: clashes.paperIds.has(id),
    moves: proposed[place]?.date !== date,
  }));
  const slots = situation.slots.map((slot, place) => ({
    ...slot,
    used: sumOf(papers, (paper) => (paper.slot === place ? paper.candidates : 0)),
  }));
  const dates = situation.papers.map(({ date }) => date);
  return {
    runId: run.id,
    papers,
    slots,
    clashes,
    studentCount: situation.students.length,
    proposed: crowdingAt(
      situation,
      proposed.map(({ date }) => date),
    ),
    current: dates.some(Boolean) ? crowdingAt(situation, dates) : null,
  };
}

/** Forms may have come in since the administrator looked, so what they agreed to is compared with what is true now. */
export function checkAgreed(
  { papers, slots, clashes }: Preview,
  agreed: { clashingStudents: number; overfullSlots: number },
  now: string,
): void {
  const unplaced = papers.filter(({ slot }) => slot === null).length;
  if (unplaced > 0) throw conflict('unplaced_papers', `${counted(unplaced, 'paper has', 'papers have')} no slot yet.`);
  if (papers.some(({ slot, moves }) => moves && (slots[slot ?? 0]?.start ?? now) < now)) {
    throw conflict('slots_passed', 'Some of these slots have passed. Search again with later days.');
  }
  if (clashes.studentCount > agreed.clashingStudents) {
    throw conflict(
      'clashes',
      `${counted(clashes.studentCount, 'student')} would have two papers at once. Look at the preview again.`,
    );
  }
  const overfull = slots.filter(({ used, seats }) => used > (seats ?? Infinity)).length;
  if (overfull > agreed.overfullSlots) {
    throw conflict('overfull', `${counted(overfull, 'slot')} would have too few seats. Look at the preview again.`);
  }
}
