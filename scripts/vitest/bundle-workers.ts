import { bundle, workerEntries } from '../bundle.mjs';

/** A worker thread cannot load TypeScript, so `startWorker` finds the workers here during tests. */
export async function setup(): Promise<void> {
  await bundle(workerEntries(), '.cache/workers');
}
