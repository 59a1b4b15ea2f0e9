import type { Gradebook, GradebookRow } from './gradebook.api';
import { MARK_CODES, moderated, type Mark } from './mark';
import type { Entry, Piece } from './rule/scheme';

/** What the cell holds, with null for a blank. Undefined where no mark can be given. */
export function markInCell({ source }: Piece, entry: Entry | undefined): Mark | undefined {
  if (typeof entry === 'number') return entry;
  const isBlank = entry === 'open' || (source === 'coursework' && (entry === 'due' || entry === 'missing'));
  return isBlank ? null : MARK_CODES.find((code) => code === entry);
}

/** A row as the result rule takes it: with any moderation that publication will add. */
export function entriesToWeigh(
  { scheme, columns }: Pick<Gradebook, 'scheme' | 'columns'>,
  entries: GradebookRow['entries'],
): Entry[] {
  return entries.map((entry, index) =>
    typeof entry === 'number'
      ? moderated(entry, columns[index]?.addedMarks ?? 0, scheme.pieces[index]?.maxMarks ?? entry)
      : entry,
  );
}
