const LEAP_MS = 3_600_000;
const DOUBT_MS = 60_000;

/**
 * Says whether the date has leapt ahead of a steady timer within the last minute. A time service that gives one bad
 * answer soon takes it back, and meanwhile nothing should expire, fall overdue or be charged for.
 */
export function watchForLeaps(dateMs: () => number, timerMs = (): number => performance.now()): () => boolean {
  let offset = dateMs() - timerMs();
  let leaptAt: number | undefined;
  return () => {
    const timer = timerMs();
    const present = dateMs() - timer;
    if (present - offset > LEAP_MS && timer - (leaptAt ??= timer) < DOUBT_MS) return true;
    [offset, leaptAt] = [present, undefined];
    return false;
  };
}
