import { posix } from 'node:path';
import { course, term } from '#models/courses/course';
import { text } from '#models/base/fields';
import { Refusal } from '#models/base/refusal';
import type { Columns } from '#models/sheets/columns';
import { Sheet, tooManyRows, unusable } from '#models/sheets/sheet';
import { sheetLimits } from '../../../config/sheet-limits';
import { countRows } from '../../../providers/sheets/csv';
import { readSheet } from '../../../providers/sheets/read-sheet';
import { isZip, unzip } from '../../../providers/sheets/zip';

const RECORD = {
  sourcedId: { required: true, rule: text(255) },
  // "inactive" is how version 1.0 said it.
  status: { type: 'choice', words: { active: [], tobedeleted: ['inactive'] } },
} as const;

const FILES = {
  manifest: { propertyName: { required: true }, value: { required: 'heading' } },
  academicSessions: {
    ...RECORD,
    title: { required: true, rule: term.shape.name },
    startDate: { type: 'date', required: true },
    endDate: { type: 'date', required: true },
  },
  users: {
    ...RECORD,
    enabledUser: { type: 'choice', words: { true: ['yes', '1'], false: ['no', '0'] } },
    role: {},
    username: {},
    givenName: { required: 'heading' },
    familyName: { required: 'heading' },
    email: {},
    studentNo: { type: 'code', synonyms: ['identifier'], rule: text(40) },
  },
  roles: { status: RECORD.status, userSourcedId: { required: true }, roleType: {}, role: { required: true } },
  courses: { ...RECORD, courseCode: {}, title: {} },
  classes: {
    ...RECORD,
    title: { required: 'heading', rule: course.shape.title },
    classCode: {},
    courseSourcedId: {},
    termSourcedIds: { required: 'heading', synonyms: ['termSourcedId'] },
  },
  enrollments: {
    status: RECORD.status,
    classSourcedId: { required: true },
    userSourcedId: { required: true },
    role: { required: 'heading' },
    beginDate: { type: 'date' },
    endDate: { type: 'date' },
  },
} as const satisfies Record<string, Columns>;

type FileName = keyof typeof FILES;
export type OneRosterSheets = { [Name in FileName]: Sheet<keyof (typeof FILES)[Name] & string> };

export interface OneRosterSet {
  /** A file that the set lacks is an empty sheet. */
  sheets: OneRosterSheets;
  /** classes.csv lists only what has changed since the last set. */
  classesAreDelta: boolean;
}

const FILE_NAMES = Object.keys(FILES) as FileName[];

function fileNameOf(path: string): FileName | undefined {
  const name = posix.basename(path).toLowerCase().replace('enrolments', 'enrollments');
  return FILE_NAMES.find((known) => name === `${known.toLowerCase()}.csv`);
}

async function filesIn(bytes: Buffer): Promise<Map<FileName | undefined, Buffer>> {
  if (!isZip(bytes)) throw unusable('A OneRoster set is one ZIP file that holds users.csv, classes.csv and the rest.');
  const entries = [...(await unzip(bytes, (path) => fileNameOf(path) !== undefined))];
  const files = new Map(entries.map(([path, content]) => [fileNameOf(path), content]));
  if (files.size < entries.length)
    throw unusable('This ZIP holds more than one OneRoster set. Zip each set on its own.');
  return files;
}

async function readFile(name: FileName, content: Buffer | undefined): Promise<Sheet<string>> {
  const file = `${name}.csv`;
  if (!content?.length) return new Sheet();
  try {
    return await readSheet<string>(content, FILES[name], { file, standardFormat: true });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const message = `${file}: ${error.message}`;
    throw new Refusal(error.status, error.code, message, error.fields && { file: message });
  }
}

/** Reads the CSV binding of OneRoster 1.1 or 1.2. */
export async function readOneRoster(bytes: Buffer): Promise<OneRosterSet> {
  const files = await filesIn(bytes);
  const manifest = await readFile('manifest', files.get('manifest'));
  const properties = new Map(manifest.rows.map(({ cells }) => [cells['propertyName'], cells['value']?.toLowerCase()]));

  const names = FILE_NAMES.filter((name) => name !== 'manifest');
  const contents = names.flatMap((name) =>
    properties.get(`file.${name}`) === 'absent' ? [] : (files.get(name) ?? []),
  );
  if (contents.reduce((rows, content) => rows + countRows(content) - 1, 0) > sheetLimits().rows)
    throw tooManyRows(sheetLimits().rows);

  const sheets: Record<string, Sheet<string>> = { manifest };
  let rows = 0;
  for (const name of names) {
    const mode = properties.get(`file.${name}`);
    if (!files.has(name) && (mode === 'bulk' || mode === 'delta')) {
      throw unusable(`manifest.csv lists ${name}.csv, but the ZIP does not hold it. Export the set again.`);
    }
    const sheet = await readFile(name, mode === 'absent' ? undefined : files.get(name));
    sheets[name] = sheet;
    rows += sheet.rows.length + sheet.problems.length;
    if (rows > sheetLimits().rows) throw tooManyRows(sheetLimits().rows);
  }
  if (!(['users', 'classes', 'enrollments'] as const).some((name) => files.has(name))) {
    throw unusable('This ZIP is not a OneRoster set: it has no users.csv, classes.csv or enrollments.csv.');
  }
  return { sheets: sheets as OneRosterSheets, classesAreDelta: properties.get('file.classes') === 'delta' };
}
