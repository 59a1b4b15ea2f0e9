/** One fact of an audit entry, in words. `before` is given when it changed. */
export interface DetailLine {
  label: string;
  before?: string;
  value: string;
}

export interface Words {
  nameOf(field: string, id: string): string | undefined;
  date(date: string): string;
  instant(instant: string): string;
  money(minorUnits: number): string;
}

type Fields = Record<string, unknown>;

const CHANGE_PAIRS = [
  ['from', 'to'],
  ['before', 'after'],
] as const;
const NOTHING = 'None';
const MONEY_FIELDS = ['amount', 'total', 'gross', 'deductions', 'net', 'cap', 'tolerated'];

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** `maxMarks` becomes "Max marks", and `facultyIds` "Faculty". */
function labelOf(field: string): string {
  const words = field.replace(/Ids?$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function isSideOfChange(field: string): boolean {
  return CHANGE_PAIRS.some((pair) => pair.some((side) => side === field));
}

function isChange(value: unknown): boolean {
  return isFields(value) && Object.keys(value).some(isSideOfChange);
}

/** Every piece of text in the details, with the field that it belongs to. Ids are among them. */
export function* referencesIn(value: unknown, field = ''): Generator<[field: string, id: string]> {
  if (typeof value === 'string') yield [field, value];
  else if (Array.isArray(value)) for (const item of value) yield* referencesIn(item, field);
  else if (isFields(value))
    for (const [name, inner] of Object.entries(value)) yield* referencesIn(inner, isSideOfChange(name) ? field : name);
}

function inWords(field: string, value: unknown, words: Words): string {
  if (value === null || value === undefined || value === '') return NOTHING;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number' && MONEY_FIELDS.includes(field)) return words.money(value);
  if (isFields(value) && typeof value['label'] === 'string')
    return `${value['label']} ${inWords('amount', value['amount'], words)}`;
  if (Array.isArray(value))
    return value.map((item) => inWords(field, item, words)).join(value.some(isFields) ? '; ' : ', ') || NOTHING;
  if (isFields(value))
    return Object.entries(value)
      .map(([name, inner]) => `${labelOf(name)}: ${inWords(name, inner, words)}`)
      .join(', ');
  const text = String(value);
  if (/Ids?$/.test(field)) return words.nameOf(field, text) ?? `Record ${text}`;
  if (!/^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/.test(text) || Number.isNaN(Date.parse(text))) return text;
  return text.includes('T') ? words.instant(text) : words.date(text);
}

function changeLines(field: string, from: unknown, to: unknown, words: Words): DetailLine[] {
  if (isFields(from) && isFields(to))
    return Object.keys(to).flatMap((name) => changeLines(name, from[name], to[name], words));
  // A record that was made or deleted has only one side.
  if (isFields(from ?? to) && !(from && to)) return linesOf(field, from ?? to, words);
  const [before, value] = [inWords(field, from, words), inWords(field, to, words)];
  return before === value ? [] : [{ label: labelOf(field) || 'Changed', before, value }];
}

function linesOf(field: string, value: unknown, words: Words): DetailLine[] {
  if (Array.isArray(value) && value.some(isChange)) return value.flatMap((item) => linesOf(field, item, words));
  if (!isFields(value)) return [{ label: labelOf(field), value: inWords(field, value, words) }];

  const [fromName, toName] = CHANGE_PAIRS.find((pair) => pair.some((side) => side in value)) ?? [];
  const others = Object.entries(value).filter(([name]) => name !== fromName && name !== toName);
  const otherLines = others.flatMap(([name, inner]) => linesOf(name, inner, words));
  if (!fromName || !toName) return otherLines;

  const changes = changeLines(field, value[fromName], value[toName], words);
  // In a list of changes, each is headed by whom or what it concerns.
  const [subject] = otherLines;
  const isListed = subject && field !== '' && others[0]?.[0].endsWith('Id') && changes.length === 1;
  if (!isListed) return [...changes, ...otherLines];
  const more = otherLines.filter(({ value: said }) => said !== subject.value);
  return [...changes.map((change) => ({ ...change, label: subject.value })), ...more];
}

/** Turns whatever an entry recorded into lines to read: names for ids, and a before and after as one change. */
export function describeDetails(details: unknown, words: Words): DetailLine[] {
  return linesOf('', details, words);
}
