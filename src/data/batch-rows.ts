import type { Entry } from '../storage/outbox-store';

type Row = Record<string, unknown>;

const UNEXPLAINED: Record<string, string> = {
  superseded: 'A later change by someone else was kept.',
  conflict: 'Someone else changed this first.',
};

/** What is left of a batch once its saved rows are taken out, or undefined if all were saved. */
export function unsavedPart({ input, rows }: Entry, reply: unknown): Pick<Entry, 'input' | 'reasons'> | undefined {
  const results = (reply as { results?: unknown } | null)?.results;
  const unsaved = Array.isArray(results)
    ? (results as Row[]).filter((row) => row['outcome'] && row['outcome'] !== 'saved')
    : [];
  if (unsaved.length === 0) return undefined;

  const reasons = unsaved.map((row) => {
    const reason = String(row['message'] ?? UNEXPLAINED[String(row['outcome'])] ?? 'This was refused.');
    const name = rows?.names[String(row[rows.key])];
    return name ? `${name}: ${reason}` : reason;
  });
  if (!rows) return { input, reasons };
  const keys = new Set(unsaved.map((row) => row[rows.key]));
  return {
    input: { ...input, [rows.field]: (input[rows.field] as Row[]).filter((row) => keys.has(row[rows.key])) },
    reasons,
  };
}
