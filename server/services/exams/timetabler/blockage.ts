import { paperLabel, studentLabel } from '#models/exams/exam';
import { counted } from '#models/base/plural';
import type { Blockage } from '#models/exams/timetabler.api';
import type { Obstacles } from '#models/exams/timetabler/obstacles';
import { TIMETABLER } from '../../../config/timetabler';
import { namedStudents } from '../../../data/exams/sitters';
import type { Db } from '../../../storage/database';
import type { Situation } from './situation';

function listed(names: string[], total = names.length): string {
  const shown = names.slice(0, TIMETABLER.mostNamed);
  return shown.join(', ') + (total > shown.length ? ` and ${total - shown.length} more` : '');
}

/** Puts the search's numbered papers and students into words. */
export async function describeObstacles(
  db: Db,
  { papers, studentIds, slots }: Situation,
  obstacles: Obstacles,
): Promise<Blockage> {
  const { overloadedStudents, rivalPapers, oversizedPapers, seatsShort, unplacedPapers, isImpossible, slotsNeeded } =
    obstacles;
  const labels = papers.map(paperLabel);
  const papersAt = (places: number[]): string =>
    listed(places.map((place) => labels[place] ?? 'a paper of another exam'));
  const overloaded = await namedStudents(
    db,
    overloadedStudents.slice(0, TIMETABLER.mostNamed).map((place) => studentIds[place] as string),
  );
  const causes: [count: number, sentence: string][] = [
    [
      overloadedStudents.length,
      `${counted(overloadedStudents.length, 'student has', 'students have')} more papers than the ${counted(slots.length, 'slot')}: ${listed(overloaded.map(studentLabel), overloadedStudents.length)}.`,
    ],
    [
      rivalPapers.length,
      `Every two of these ${rivalPapers.length} papers share a student, so each needs its own slot: ${papersAt(rivalPapers)}.`,
    ],
    [oversizedPapers.length, `No slot has enough seats for ${papersAt(oversizedPapers)}.`],
    [seatsShort, `All slots together are short of ${counted(seatsShort, 'seat')}.`],
    [unplacedPapers.length, `No free slot was left for ${papersAt(unplacedPapers)}.`],
  ];
  return { isImpossible, slotsNeeded, causes: causes.filter(([count]) => count > 0).map(([, sentence]) => sentence) };
}
