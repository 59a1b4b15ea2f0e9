import { quoted } from '#models/sheets/cells';

/** Empty when nothing changes. */
export function describeChange(
  field: string,
  before: string | null | undefined,
  after: string | null | undefined,
): string {
  if (!after || before === after) return '';
  return before ? `${field} from ${quoted(before)} to ${quoted(after)}` : `${field} set to ${quoted(after)}`;
}
