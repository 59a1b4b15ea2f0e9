import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import type { Context } from '../engine/context';
import { perRuntime } from '../engine/runtime';

/** A class's marks are far smaller, and so never wait behind a whole college's roster. */
const SMALL_FILE_BYTES = 65_536;

const queuesOf = perRuntime(() => ({ small: pLimit(1), large: pLimit(1) }));

/** Receives an import's file, and works on it when its turn comes: one import at the limits takes most of the heap. */
export async function importInTurn<Report>(
  { http, runtime }: Pick<Context, 'http' | 'runtime'>,
  work: (bytes: Buffer, name: string) => Promise<Report>,
): Promise<Report> {
  const { name, stream } = await http.upload();
  const bytes = await buffer(stream);
  return queuesOf(runtime)[bytes.length > SMALL_FILE_BYTES ? 'large' : 'small'](work, bytes, name);
}
