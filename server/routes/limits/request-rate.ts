import { LRUCache } from 'lru-cache';
import { tooManyRequests } from '#models/base/refusal';

const WINDOW_MS = 60_000;
const MOST_CALLERS = 100_000;

/** Counts each caller's requests by a timer, which a wrong date on the machine cannot move. */
export function requestCounter(perMinute: number): (caller: string) => void {
  const windows = new LRUCache<string, { endsAt: number; count: number }>({
    maxSize: MOST_CALLERS,
    sizeCalculation: () => 1,
  });
  return (caller) => {
    const now = performance.now();
    let window = windows.get(caller);
    if (!window || window.endsAt <= now) windows.set(caller, (window = { endsAt: now + WINDOW_MS, count: 0 }));
    if (++window.count > perMinute)
      throw tooManyRequests('Too many requests. Wait a moment.', Math.ceil((window.endsAt - now) / 1000));
  };
}
