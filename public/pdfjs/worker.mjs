import './missing-features.mjs';
import { WorkerMessageHandler as handler } from './pdf.worker.min.mjs';

/** Where a worker cannot start, pdf.js runs this in the page. */
export const WorkerMessageHandler = handler;
