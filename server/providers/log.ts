import { pino, type Logger } from 'pino';
import type { Settings } from '../config/settings';

const ADDRESS = /[^\s<>"']+@[^\s<>"']+\.\w+/g;

/** A driver's error can carry the row that it failed on, so only these parts are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: typeof error };
  const { code } = error as { code?: unknown };
  return { type: error.name, code, stack: (error.stack ?? error.message).replace(ADDRESS, '[address]') };
}

/** One JSON object a line, on standard error. Standard output is for the person who started the server. */
export function createLog({ logLevel }: Pick<Settings, 'logLevel'>): Logger {
  return pino(
    { level: logLevel, serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime },
    process.stderr,
  );
}
