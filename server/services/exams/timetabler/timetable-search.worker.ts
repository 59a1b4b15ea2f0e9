import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads';
import type { Replica } from '#models/exams/timetabler/population';
import { solve } from '#models/exams/timetabler/solve';
import type { SearchMessage, SearchOrder } from './messages';

if (!parentPort) throw new Error('The timetable search runs only as a worker thread.');
const port = parentPort;
const { problem, seed, startedAt, endsAt } = workerData as SearchOrder;

function send(message: SearchMessage): void {
  port.postMessage(message);
}

/** The search never yields to the event loop, so it collects its post by hand. */
function exchange(replica: Replica): Replica[] {
  send({ kind: 'offer', replica });
  const received: Replica[] = [];
  for (let post = receiveMessageOnPort(port); post; post = receiveMessageOnPort(port)) received.push(post.message);
  return received;
}

const solution = solve(problem, seed, {
  progress: () => (performance.timeOrigin + performance.now() - startedAt) / (endsAt - startedAt),
  onBetter: (timetable) => send({ kind: 'better', timetable }),
  exchange,
});
send({ kind: 'done', solution });
