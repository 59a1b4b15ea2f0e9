import { Worker, type WorkerOptions } from 'node:worker_threads';

// Bundles are flat, with the workers beside them. Tests run this file as source, after bundling the workers alone.
const WORKER_FOLDER = new URL(import.meta.url.endsWith('.ts') ? '../../.cache/workers/' : './', import.meta.url);

/** Starts `<name>.worker.ts`, which may be in any folder of the server. */
export function startWorker(name: string, options?: WorkerOptions): Worker {
  return new Worker(new URL(`${name}.worker.js`, WORKER_FOLDER), options);
}
