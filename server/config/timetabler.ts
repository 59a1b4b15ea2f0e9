import { availableParallelism } from 'node:os';

export const TIMETABLER = {
  /** One core is left for requests. */
  threads: Math.min(2, Math.max(1, availableParallelism() - 1)),
  /** Students counted once for each paper that they sit. */
  mostSittings: 500_000,
  /** How many papers or students one sentence names. */
  mostNamed: 8,
} as const;
