import { counted } from '#models/base/plural';
import { sumOf } from '#models/base/sum';
import { needsPlacing } from '#models/results/rule/plan';
import { workKey, type Entry, type Scheme } from '#models/results/rule/scheme';
import type { CourseMarks } from '../../../data/results/course-marks';

export const NO_CREDITS = 'Its credits have not been entered.';

/** What would make this course's results wrong. `rows` are the entries of those who stayed. */
export function obstaclesIn(course: CourseMarks, scheme: Scheme, rows: readonly Entry[][]): string[] {
  const obstacles = course.credits === null ? [NO_CREDITS] : [];
  const unplaced = scheme.pieces.filter((piece) => needsPlacing(scheme, piece));
  for (const { title } of unplaced) obstacles.push(`“${title}” has not been put in a component of the plan.`);
  for (const [index, { name, source }] of scheme.components.entries()) {
    if (scheme.pieces.some((piece) => piece.component === index) || unplaced.some((piece) => piece.source === source))
      continue;
    obstacles.push(
      course.plan
        ? `The component “${name}” has nothing in it.`
        : 'It has no papers, and no plan that counts its coursework.',
    );
  }

  for (const [index, { key, title, component }] of scheme.pieces.entries()) {
    const work = course.work.find(({ id }) => workKey(id) === key);
    if (!work || component === null) continue;
    const having = (entry: Entry): number => sumOf(rows, (row) => Number(row[index] === entry));
    if (having('open') > 0) obstacles.push(`“${title}” has ${counted(having('open'), 'submission')} still to grade.`);
    else if (!work.isGraded && having('due') > 0)
      obstacles.push(`Nobody has a grade in “${title}”. Grade it, or make it practice.`);
    else if (work.isGraded && work.gradesHeld) obstacles.push(`The grades of “${title}” are held. Release them first.`);
  }
  return obstacles;
}
