import { schemeOf, type UnplacedPiece } from './plan';
import type { Entry, Scheme } from './scheme';

export interface ResitPaper extends UnplacedPiece {
  /** The keys of the papers that it names. None means all the final ones. */
  replaces: string[];
}

export interface Resit {
  scheme: Scheme;
  entriesAfter(earlier: readonly Entry[], resat: readonly Entry[]): Entry[];
}

/** An earlier attempt with these papers in the place, and at the weight, of those that they name. The rest is kept. */
export function resitOf(earlier: Scheme, papers: readonly ResitPaper[], liftWithin: number): Resit {
  const counted = earlier.pieces.filter(({ component }) => component !== null);
  const finals = counted.filter(({ source }) => source === 'final');
  const round = (earlier.pieces.at(-1)?.resit?.round ?? 0) + 1;
  const standIns = papers.map(({ replaces, ...paper }) => {
    const named = counted.filter(({ key }) => replaces.includes(key));
    const replaced = named.length > 0 ? named : finals;
    return { ...paper, component: null, resit: { replaces: replaced.map(({ key }) => key), round } };
  });

  // With no paper to stand in for, the resit is the whole of the attempt.
  if (standIns.some(({ resit }) => resit.replaces.length === 0)) {
    const alone = standIns.map((paper) => ({ ...paper, resit: undefined }));
    return { scheme: schemeOf(undefined, alone, earlier.scale, liftWithin), entriesAfter: (_, resat) => [...resat] };
  }
  return {
    scheme: { ...earlier, pieces: [...earlier.pieces, ...standIns], liftWithin },
    entriesAfter: (before, resat) => [...before, ...resat],
  };
}
