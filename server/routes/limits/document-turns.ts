import { setImmediate as letOthersIn, setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { busy } from '#models/base/refusal';
import { REQUESTS } from '../../config/requests';

const WORTH_A_REST_MS = 5;
const LONGEST_REST_MS = 250;
const OTHERS_ABOUT_MS = 1000;

/**
 * A PDF, an export or a calendar takes the processor for far longer than a screen does. So each caller's are made one
 * at a time, everyone else is served in between, and while others are about the caller gets half of the time at most.
 */
export class DocumentTurns {
  private readonly lines = new Map<string, { last: Promise<unknown>; length: number }>();
  private readonly starts = pLimit(1);
  private othersSeenAt = -Infinity;

  noteOtherRequest(): void {
    this.othersSeenAt = performance.now();
  }

  take<Result>(caller: string, work: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(caller) ?? { last: Promise.resolve(), length: 0 };
    if (line.length >= REQUESTS.waitingDocuments)
      throw busy('Your earlier downloads are still being made. Try again in a few seconds.', 2);
    this.lines.set(caller, line);
    line.length++;
    let startedAt = 0;
    const result = line.last
      .then(() => this.starts(() => letOthersIn()))
      .then(() => {
        startedAt = performance.now();
        return work();
      });
    line.last = Promise.allSettled([result]).then(async () => {
      const now = performance.now();
      if (now - startedAt > WORTH_A_REST_MS && startedAt - this.othersSeenAt < OTHERS_ABOUT_MS)
        await sleep(Math.min(now - startedAt, LONGEST_REST_MS));
      if (--line.length === 0) this.lines.delete(caller);
    });
    return result;
  }
}
