import { Readable } from 'node:stream';
import type { personExportApi } from '#models/operations/operations.api';
import { filesToExport, readHoldings, type HeldRow } from '../../data/operations/person-holdings';
import { namesFor, type NameOf } from '../../data/operations/record-names';
import { writeZip, type ZipEntry } from '../../providers/files/write-zip';
import { audit } from '../engine/audit';
import { fileStoreOf } from '../files/files';
import { Download, type Handlers } from '../engine/handlers';
import { reporting } from '../engine/reporting';
import { keptPerson } from '../people/keepers';
import type { FieldValues } from '#models/people/student-fields';
import { listFields } from '../../data/people/student-fields';

const NOTES = [
  'Times are in UTC. Money is in the smallest unit of its currency. Marks and hours are in hundredths.',
  'Left out: passwords and other credentials, and anything about other people, such as the text of notifications.',
  'Records that belong to a duty are left out unless whoever made this export holds that duty.',
  "Also left out, as not released to this person: unpublished marks, draft invoices, unreleased payslips and recruiters' notes.",
];

/** Columns that the database holds as JSON text. */
const JSON_COLUMNS = ['json', 'fields', 'items', 'earningLines', 'deductionLines'];

function readable(row: HeldRow, nameOf: NameOf, section: string): HeldRow {
  const fields = Object.entries(row).flatMap(([field, value]): [string, unknown][] => {
    if (field.endsWith('Ms') && typeof value === 'number') return [[`${field.slice(0, -2)}At`, new Date(value)]];
    if (typeof value !== 'string') return [[field, value]];
    const isJson = JSON_COLUMNS.includes(field) || (section === 'issuedDocuments' && field === 'statement');
    if (isJson) return [[field, JSON.parse(value)]];
    const name = nameOf(field, value);
    const own: [string, unknown] = [field, value];
    return name === undefined ? [own] : [own, [field.slice(0, -2), name]];
  });
  return Object.fromEntries(fields);
}

export const personExportHandlers: Handlers<typeof personExportApi> = {
  async download(context, { id }) {
    const { runtime, institution, now } = context;
    const person = await keptPerson(context, id);
    const { db } = await reporting(context);
    const sections = Object.entries(await readHoldings(db, id, context.user));
    const references = sections
      .flatMap(([, rows]) => rows.flatMap((row) => Object.entries(row)))
      .filter((field): field is [string, string] => field[0].endsWith('Id') && typeof field[1] === 'string');
    const nameOf = await namesFor(db, references);
    const files = await filesToExport(
      db,
      references.filter(([field]) => /^(file|photoFile|feedbackFile)Id$/.test(field)).map(([, fileId]) => fileId),
    );
    const records = sections.map(([section, rows]) => [section, rows.map((row) => readable(row, nameOf, section))]);
    const fields = await listFields(db);
    for (const record of records.flatMap(([section, rows]) =>
      section === 'studentRecord' ? (rows as HeldRow[]) : [],
    )) {
      const values = (record['fields'] ?? {}) as FieldValues;
      record['fields'] = Object.fromEntries(fields.map((field) => [field.name, values[field.id] ?? null]));
    }
    const data = { institution: institution.name, exportedAt: now, notes: NOTES, ...Object.fromEntries(records) };
    await audit(context, { action: 'user.export', personId: id, summary: `Exported the data of ${person.name}` });

    async function* entries(): AsyncGenerator<ZipEntry> {
      yield { name: 'data.json', bytes: [Buffer.from(JSON.stringify(data, null, 2))], compress: true };
      for (const file of files) {
        const bytes = await fileStoreOf(runtime).open(file.storageKey);
        const name = `files/${file.id} ${file.name}`;
        yield bytes ? { name, bytes } : { name: `${name} (missing from the server)`, bytes: [] };
      }
    }
    const zip = Readable.from(writeZip(entries()), { objectMode: false });
    return new Download(`Personal data ${person.studentNo ?? person.name}.zip`, 'application/zip', zip);
  },
};
