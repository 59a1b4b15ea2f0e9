import { isDeepStrictEqual } from 'node:util';
import type { Parsed, Route } from '#models/base/contract';
import { WEEKDAYS } from '#models/base/days';
import { date, instant } from '#models/base/fields';
import { listed } from '#models/base/plural';
import { conflict, Refusal } from '#models/base/refusal';
import { quoted } from '#models/sheets/cells';
import type { SystemContext } from './context';
import { describeDate, describeInstant } from './time';

type Values = Record<string, unknown>;

/** What people call the fields whose own names would not do. */
const NOUNS: Record<string, string> = {
  body: 'text',
  casual: 'casual leave',
  closesAt: 'closing date',
  deductionLines: 'deductions',
  dueAt: 'due time',
  durationMinutes: 'length in minutes',
  earned: 'earned leave',
  earningLines: 'earnings',
  email: 'e-mail address',
  facultyIds: 'lecturers',
  fileId: 'file',
  formClose: 'closing of forms',
  formOpen: 'opening of forms',
  from: 'first day',
  fileIds: 'files',
  groupDueTimes: "groups' due times",
  items: 'lines',
  maxMarks: 'maximum marks',
  other: 'other leave',
  sick: 'sick leave',
  studentNo: 'student number',
  to: 'last day',
};

/** A list of ids has no order. */
function comparable(field: string, value: unknown): unknown {
  if (field.endsWith('Ids') && Array.isArray(value)) return new Set(value);
  return value ?? null;
}

/** How many unchanged characters are quoted before a change. */
const LEAD_IN = 20;

/** A long text from the word at which it was changed, since only its beginning can be quoted. */
function changedPart(text: string, was: unknown): string {
  if (typeof was !== 'string' || quoted(text) !== quoted(was)) return text;
  let same = 0;
  while (same < text.length && text[same] === was[same]) same++;
  const before = text
    .slice(0, same)
    .slice(-LEAD_IN)
    .replace(/^\S*\s+|^\p{Cs}/u, '');
  return `…${before}${text.slice(same)}`;
}

/** Such as "the room to “Hall A”". A list or an id is only named. */
function fieldAndValue(field: string, value: unknown, was: unknown, timeZone: string): string {
  const noun = `the ${NOUNS[field] ?? field.replace(/Id$/, '').replace(/[A-Z]/g, ' $&').toLowerCase()}`;
  if (Array.isArray(value) || field.endsWith('Id')) return noun;
  if (typeof value === 'number') return `${noun} to ${field === 'weekday' ? WEEKDAYS[value - 1] : value}`;
  if (typeof value !== 'string' || value === '') return `${noun} to nothing`;
  if (date.safeParse(value).success) return `${noun} to ${describeDate(value)}`;
  return `${noun} to ${instant.safeParse(value).success ? describeInstant(timeZone, value) : quoted(changedPart(value, was))}`;
}

function rivalEdits(fields: string[], current: Values, opened: Values, timeZone: string): Refusal {
  const say = (some: string[]): string =>
    `Since you opened this, someone changed ${listed(some.map((field) => fieldAndValue(field, current[field], opened[field], timeZone)))}.`;
  return new Refusal(409, 'changed', say(fields), Object.fromEntries(fields.map((field) => [field, say([field])])));
}

/**
 * A form sends the values that it was `opened` with, so that saving cannot undo a colleague's change. Fields that were
 * not edited get their `current` values, and one that both edited is refused. Read `current` under the record's lock.
 */
export function mergeEdit<R extends Route>(
  { institution }: SystemContext,
  route: R,
  input: Parsed<R>,
  current: object,
): Omit<Parsed<R>, 'opened'> {
  const { opened = {}, ...merged } = input as Values & { opened?: Values };
  const contested: string[] = [];
  for (const [field, was] of Object.entries(opened)) {
    const [mine, theirs] = [merged[field], (current as Values)[field]];
    const isSame = (one: unknown, other: unknown): boolean =>
      isDeepStrictEqual(comparable(field, one), comparable(field, other));
    if (mine === undefined && route.method === 'PATCH') continue;
    if (isSame(mine, was)) merged[field] = theirs;
    else if (!isSame(theirs, was) && !isSame(theirs, mine)) contested.push(field);
  }
  if (contested.length > 0) throw rivalEdits(contested, current as Values, opened, institution.timeZone);

  // Two edits can each be sound and yet not fit together, such as a later start and an earlier end.
  const { data } = route.input.safeParse(merged);
  if (data) return data as Parsed<R>;
  throw conflict(
    'changed',
    'Someone else has changed this since you opened it. Note your changes, then open it again.',
  );
}
