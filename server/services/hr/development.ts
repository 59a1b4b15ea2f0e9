import type { Parsed } from '#models/base/contract';
import { developmentErrors } from '#models/hr/development';
import { type DepartmentTally, developmentApi, type DevelopmentEntry } from '#models/hr/development.api';
import { groupBy } from '#models/base/group-by';
import { hundredths } from '#models/results/mark';
import { found, invalid } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { sumOf } from '#models/base/sum';
import {
  deleteEntry,
  insertEntry,
  listEntries,
  tallyByPerson,
  tallyByYear,
  updateEntry,
  type NewEntry,
  type HoursTally,
} from '../../data/hr/development';
import { wholeList } from '../../data/query/paging';
import { listStaff, type StaffMember } from '../../data/hr/staff';
import { writeCsv } from '../../providers/sheets/write-csv';
import type { Context, Tx } from '../engine/context';
import { ownUpload } from '../files/files';
import { csvDownload, type Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { lockRow } from '../../data/query/locks';

const NO_DEPARTMENT = 'No department';

async function ownEntry(tx: Tx, id: string): Promise<DevelopmentEntry> {
  return found((await listEntries(tx, { id, mine: true, limit: 2, offset: 0 })).items[0], 'entry');
}

async function checkedEntry(
  tx: Tx,
  { title, hours, date, fileId = null }: Parsed<typeof developmentApi.create>,
): Promise<NewEntry> {
  const errors = developmentErrors({ date }, tx.today);
  if (errors) throw invalid(errors);
  if (fileId) await ownUpload(tx, fileId);
  return { userId: tx.user.id, title, search: fold(title), hundredths: hundredths(hours), date, fileId };
}

/** Active staff, and any others who logged an entry in the year. */
async function staffTallies({ db }: Context, year: number): Promise<(StaffMember & HoursTally)[]> {
  const tallies = new Map((await tallyByPerson(db, year)).map((tally) => [tally.userId, tally]));
  return (await listStaff(db))
    .map((person) => ({ ...person, entries: 0, hundredths: 0, ...tallies.get(person.userId) }))
    .filter(({ active, entries }) => active || entries > 0);
}

function departmentTally(departmentId: string | null, name: string, people: HoursTally[]): DepartmentTally {
  return {
    departmentId,
    name,
    staff: people.length,
    participants: people.filter(({ entries }) => entries > 0).length,
    entries: sumOf(people, ({ entries }) => entries),
    hours: sumOf(people, ({ hundredths }) => hundredths) / 100,
  };
}

export const developmentHandlers: Handlers<typeof developmentApi> = {
  list: listEntries,

  async years({ db, user }) {
    const tallies = await tallyByYear(db, user.id);
    const items = tallies.map(({ year, entries, hundredths }) => ({
      year: Number(year),
      entries,
      hours: hundredths / 100,
    }));
    return wholeList(items);
  },

  async summary(context, { year, format, by = 'department' }) {
    const people = await staffTallies(context, year);
    const items = [...groupBy(people, ({ departmentId }) => departmentId)]
      .map(([id, members]) => departmentTally(id, members[0].departmentName ?? NO_DEPARTMENT, members))
      .sort((a, b) => Number(!a.departmentId) - Number(!b.departmentId) || a.name.localeCompare(b.name, 'en'));
    const all = departmentTally(null, 'Total', people);
    if (!format) return { ...wholeList(items), all };

    const csv =
      by === 'person'
        ? writeCsv(
            ['Name', 'E-mail', 'Department', 'Entries', 'Hours'],
            people.map((person) => [
              person.userName,
              person.email,
              person.departmentName,
              person.entries,
              person.hundredths / 100,
            ]),
          )
        : writeCsv(
            ['Department', 'Staff', 'Took part', 'Entries', 'Hours'],
            [...items, all].map(({ name, staff, participants, entries, hours }) => [
              name,
              staff,
              participants,
              entries,
              hours,
            ]),
          );
    return csvDownload(`development-${year}-by-${by}`, csv);
  },

  create: async (tx, details) => ownEntry(tx, await insertEntry(tx.db, await checkedEntry(tx, details))),

  async update(tx, edit) {
    await lockRow(tx.db, 'users', tx.user.id);
    const before = await ownEntry(tx, edit.id);
    const { id, ...details } = mergeEdit(tx, developmentApi.update, edit, {
      ...before,
      fileId: before.certificate?.id,
    });
    await updateEntry(tx.db, id, await checkedEntry(tx, details));
    return ownEntry(tx, id);
  },

  async remove(tx, { id }) {
    await ownEntry(tx, id);
    await deleteEntry(tx.db, id);
    return {};
  },
};
