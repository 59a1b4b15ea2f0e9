export type StorageFailure = 'duplicate' | 'reference' | 'contended' | 'full' | 'unavailable';

// Codes of SQLite, PostgreSQL and the operating system.
const CODES: [StorageFailure, RegExp][] = [
  ['duplicate', /^(SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)|23505)$/],
  ['reference', /^(SQLITE_CONSTRAINT_FOREIGNKEY|23503|23001)$/],
  // The database undid this transaction to let another go on.
  ['contended', /^(40P01|40001)$/],
  ['full', /^(SQLITE_FULL|53100|ENOSPC|EDQUOT|EFBIG)$/],
  [
    'unavailable',
    /^(SQLITE_(BUSY|IOERR).*|08...|57P0.|53300|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ECONNREFUSED|ECONNRESET|EPIPE)$/,
  ],
];

/** The PostgreSQL driver gives these no code. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

export function storageFailure(error: unknown): StorageFailure | undefined {
  if (!(error instanceof Error)) return undefined;
  if (LOST_CONNECTION.test(error.message)) return 'unavailable';
  const code = 'code' in error ? String(error.code) : '';
  return CODES.find(([, pattern]) => pattern.test(code))?.[0];
}
