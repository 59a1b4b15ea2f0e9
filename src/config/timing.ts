export const TIMING = {
  /** Background work waits this long after a start, since a slow phone is still drawing its first screen. */
  firstScreenMs: 800,
  /** It also waits until no key or tap has come for this long. */
  typingPauseMs: 500,
  /** A request with no progress for this long counts as offline. */
  silenceMs: 15_000,
  /** How long a request keeps coming back to a server that is busy. */
  busyMs: 300_000,
  /** How long a form waits for the server before it says that the write is queued. */
  formWaitMs: 4_000,
  /** The same, once the server is known not to answer. */
  offlineFormWaitMs: 500,
  /** Changes made by other people are gathered for this long, so that a burst causes one refresh. */
  gatherChangesMs: 300,
  /** Background reads that follow one another this closely share a request. */
  gatherReadsMs: 40,
  /** How long a repeat of an unanswered online write counts as a retry of it. */
  retryWindowMs: 600_000,
} as const;

/** Doubles from a second up to `mostMs`, with jitter, so that a campus does not retry in step. */
export function backOffMs(failures: number, mostMs: number): number {
  return Math.min(1000 * 2 ** (failures - 1), mostMs) * (0.5 + Math.random() / 2);
}
