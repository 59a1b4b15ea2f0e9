import { describeDuration, paperLabel, type Paper } from '#models/exams/exam';
import type { ExamPlan } from '#models/exams/exam-plan';
import { mapById } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { conflict, invalid } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { TIMETABLER } from '../../../config/timetabler';
import { secondsBetween } from '../../engine/time';
import type { Situation } from './situation';

/** The search takes papers in different slots never to clash, which holds only if each ends before the next slot. */
function checkPapersFit({ papers, slots }: Situation): void {
  const longest = papers.reduce((a, b) => (b.durationMinutes > a.durationMinutes ? b : a));
  for (const [place, next] of slots.slice(1).entries()) {
    const slot = slots[place] ?? next;
    if (secondsBetween(slot.start, next.start) >= longest.durationMinutes * 60) continue;
    const lasts = `${paperLabel(longest)} lasts ${describeDuration(longest.durationMinutes)}`;
    throw invalid({
      sittings: `${lasts}, so the ${slot.time} slot would run into the ${next.time} slot. Set them further apart.`,
    });
  }
}

function checkPins(papers: Paper[], { pins, days, sittings }: ExamPlan): void {
  const unpinned = mapById(papers);
  for (const { paperId, day, time } of pins) {
    const paper = unpinned.get(paperId);
    if (!paper) throw invalid({ pins: 'Pin only papers of this exam, and each once.' });
    unpinned.delete(paperId);
    if (!days.includes(day) || !sittings.some((sitting) => sitting.time === time)) {
      throw invalid({ pins: `${paperLabel(paper)} is pinned to a time that is not one of the slots.` });
    }
  }
}

export function checkPlan(situation: Situation, plan: ExamPlan, now: string): void {
  const { papers, slots, students } = situation;
  if (papers.length === 0) throw conflict('no_papers', 'Add papers to this exam first.');
  if (slots.some(({ start }) => start < now)) throw invalid({ days: 'Choose days that are still to come.' });
  if (sumOf(students, (own) => own.length) > TIMETABLER.mostSittings) {
    throw conflict(
      'too_many_sittings',
      `The timetabler takes up to ${counted(TIMETABLER.mostSittings, 'sitting')}. Split this exam in two.`,
    );
  }
  checkPapersFit(situation);
  checkPins(papers, plan);
}
