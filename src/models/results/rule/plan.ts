import * as z from 'zod/mini';
import { fold } from '../../base/search';
import { sumOf } from '../../base/sum';
import { hundredths } from '../mark';
import type { Scale } from '../scale';
import { component, type Component, type Piece, type Scheme } from './scheme';

export const components = z.array(component).check(
  z.minLength(1, 'Add at least one component.'),
  z.maxLength(20),
  z.refine((all) => sumOf(all, ({ weight }) => hundredths(weight)) === 10_000, 'The weights must add up to 100.'),
  z.refine(
    (all) => new Set(all.map(({ name }) => fold(name))).size === all.length,
    'Give each component its own name.',
  ),
);

export interface Plan {
  components: Component[];
  /** Where two components share a source: the name of each piece's, by its key. */
  placements: Record<string, string>;
}

export type UnplacedPiece = Omit<Piece, 'component'>;

/** Without a plan, the ordinary papers combine by their weights, and coursework does not count. */
const PAPERS_ALONE: Component = { name: 'Papers', weight: 100, source: 'final', dropLowest: 0, minimum: null };

function componentOf({ components: all, placements }: Plan, { key, source }: UnplacedPiece): number | null {
  const drawing = all.filter((each) => each.source === source);
  const own = drawing.length === 1 ? drawing[0] : drawing.find(({ name }) => name === placements[key]);
  return own ? all.indexOf(own) : null;
}

export function schemeOf(
  plan: Plan | undefined,
  pieces: readonly UnplacedPiece[],
  scale: Scale,
  liftWithin = 0,
): Scheme {
  const place = (piece: UnplacedPiece): Piece =>
    plan
      ? { ...piece, weight: piece.maxMarks, component: componentOf(plan, piece) }
      : { ...piece, component: piece.source === 'coursework' ? null : 0 };
  return { components: plan?.components ?? [PAPERS_ALONE], pieces: pieces.map(place), scale, liftWithin };
}

/** It could be in more than one component, and has named none. */
export function needsPlacing({ components: all }: Pick<Scheme, 'components'>, piece: Piece): boolean {
  return piece.component === null && !piece.resit && all.some(({ source }) => source === piece.source);
}

/** The weights in use, as percentages of the result: the components', or those of a lone component's papers. */
export function weightsOf({ components: all, pieces }: Scheme): { name: string; weight: number }[] {
  const counted = pieces.filter((piece) => piece.component !== null);
  if (all.length > 1 || all[0]?.name !== PAPERS_ALONE.name) return all.map(({ name, weight }) => ({ name, weight }));
  const total = sumOf(counted, ({ weight }) => weight);
  return counted.map(({ title, weight }) => ({ name: title, weight: Math.round((weight * 1000) / total) / 10 }));
}
