import { fold } from '#models/base/search';
import { DETAIL_LABELS, DETAILS, studentDetails } from '#models/people/student';
import { readFieldValue, type FieldValues, type StudentField } from '#models/people/student-fields';
import { foldWord, quoted } from '#models/sheets/cells';
import type { Column, Columns } from '#models/sheets/columns';
import type { Sheet, SheetRow } from '#models/sheets/sheet';
import { readValues, storedValues } from '../../data/people/student-fields';
import { allRecords, type RecordRow } from '../../data/people/students';
import { allProgrammes, allVersions } from '../../data/programmes/programmes';
import type { Db } from '../../storage/database';
import { PEOPLE_COLUMNS, RECORD_COLUMNS } from './columns';
import { describeChange } from './describe-change';
import type { Person, RecordDraft, Roster } from './roster';

const YES_OR_NO = { Yes: ['y', 'true', '1', 'x', 'ja', 'oui', 'si'], No: ['n', 'false', '0', 'nein', 'non'] };
const NOTHING = /^(n\/?a|nil|none|null|unknown|[-–—.?]+)$/i;

const keyOf = ({ id }: StudentField): string => `field${id}`;

function columnOf({ name, kind }: StudentField): Column {
  const reading = {
    text: {},
    choice: {},
    date: { type: 'date' },
    'yes-no': { type: 'choice', words: YES_OR_NO },
  } as const;
  return { label: name, synonyms: [name], ...reading[kind] };
}

/** A heading that names one of the college's own fields is that field, whatever else it usually means. */
export function peopleColumns(fields: StudentField[]): Columns<keyof typeof PEOPLE_COLUMNS> {
  const own = new Set(fields.map(({ name }) => foldWord(name)));
  const usual = Object.entries<Column>({ ...PEOPLE_COLUMNS, ...RECORD_COLUMNS }).map(([key, column]) => [
    key,
    { ...column, synonyms: column.synonyms?.filter((heading) => !own.has(foldWord(heading))) },
  ]);
  return Object.fromEntries([
    ...usual,
    ...fields.map((field) => [keyOf(field), columnOf(field)]),
  ]) as typeof PEOPLE_COLUMNS;
}

/** What one row says of a student. Whatever is missing stays as it is stored. */
interface Given {
  details: Partial<RecordDraft>;
  values: FieldValues;
}

const EMPTY: RecordDraft = {
  ...{ phone: null, birthDate: null, address: null, guardianName: null, guardianPhone: null, guardianEmail: null },
  ...{ versionId: null, fields: null, search: null },
};

/** Takes the details, programmes and own fields of a file of people into the roster. */
export class RecordPlanner {
  private stored = new Map<string | undefined, RecordRow>();
  private programmes = new Map<string, { id: string; name: string; versionId: string }>();
  private versions = new Map<string | null, { programmeId: string; name: string }>();

  constructor(
    private readonly roster: Roster,
    private readonly sheet: Sheet<string>,
    private readonly fields: StudentField[],
  ) {}

  async load(db: Db): Promise<this> {
    this.stored = new Map((await allRecords(db)).map((record) => [record.studentId, record]));
    this.programmes = new Map((await allProgrammes(db)).map((programme) => [fold(programme.name), programme]));
    this.versions = new Map((await allVersions(db)).map((version) => [version.id, version]));
    return this;
  }

  /** Undefined if the row has a problem. */
  read(row: SheetRow<string>): Given | undefined {
    const given: Given = { details: {}, values: {} };
    const reject = (key: string, problem = ''): undefined =>
      void this.sheet.reject(row, key, `${quoted(row.cells[key] ?? '')}: ${problem}`);
    for (const detail of DETAILS) {
      const text = row.cells[detail];
      if (!text || NOTHING.test(text)) continue;
      const { data, error } = studentDetails.shape[detail].safeParse(text);
      if (!data) return reject(detail, error?.issues[0]?.message);
      if (detail === 'birthDate' && data > this.roster.today)
        return reject(detail, 'A birth date cannot be in the future. Write the year in full.');
      given.details[detail] = data;
    }
    for (const field of this.fields) {
      const text = row.cells[keyOf(field)];
      if (!text) continue;
      const read = readFieldValue(field, text);
      if ('value' in read) given.values[field.id] = read.value;
      else if (!NOTHING.test(text)) return reject(keyOf(field), read.problem);
    }
    return given;
  }

  /** Whether anything changes. */
  place(row: SheetRow<string>, student: Person, { details, values }: Given): boolean {
    const before = this.stored.get(student.id) ?? EMPTY;
    const [valuesBefore, followed] = [readValues(before.fields), this.versions.get(before.versionId)];
    const named = row.cells['programme'];
    const programme = named ? this.programmes.get(fold(named)) : undefined;
    if (named && !programme)
      this.sheet.remark(row, `There is no programme ${quoted(named)}. Add it under Programmes, then import again`);
    const changes = [
      ...DETAILS.map((detail) =>
        describeChange(DETAIL_LABELS[detail].toLowerCase(), before[detail]?.replace(/\s+/g, ' '), details[detail]),
      ),
      ...this.fields.map(({ id, name }) => describeChange(name, valuesBefore[id], values[id])),
      describeChange('programme', followed?.name, programme?.name),
    ].filter(Boolean);
    if (changes.length === 0) return false;

    const versionId = programme && programme.id !== followed?.programmeId ? programme.versionId : before.versionId;
    this.roster.records.set(student, {
      ...before,
      ...details,
      versionId,
      ...storedValues({ ...valuesBefore, ...values }),
    });
    if (!student.id) return true;
    this.sheet.change(row, `${student.email}: ${changes.join('; ')}`);
    return true;
  }
}
