import { parentPort, workerData } from 'node:worker_threads';
import type { Answer, Question } from './report-connection';
import { SqliteConnection } from './sqlite-connection';

const connection = new SqliteConnection(workerData as string, true);

function answer(question: Question): Answer {
  try {
    return { json: JSON.stringify(connection.run(question).rows) };
  } catch (error) {
    const { message, code } = error as Error & { code?: string };
    return { failure: { message, code } };
  }
}

parentPort?.on('message', (question: Question) => parentPort?.postMessage(answer(question)));
