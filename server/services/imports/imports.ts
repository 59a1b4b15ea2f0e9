import { type Counts, type Findings, reportOf } from '#models/imports/import-report';
import type { ImportKind, importsApi, RosterReport } from '#models/imports/imports.api';
import { ROLES } from '#models/access/roles';
import { quoted } from '#models/sheets/cells';
import { can } from '#models/access/who';
import { forbidden } from '#models/base/refusal';
import { lockCoursesWithSeats } from '../../data/programmes/seats';
import { lockEveryRow, lockName } from '../../data/query/locks';
import { readSheet } from '../../providers/sheets/read-sheet';
import { writeCsv } from '../../providers/sheets/write-csv';
import { audit } from '../engine/audit';
import type { Context } from '../engine/context';
import { csvDownload, type Handlers } from '../engine/handlers';
import { importInTurn } from './in-turn';
import { commit, tell } from '../engine/transaction';
import { COURSE_COLUMNS, ENROLMENT_COLUMNS, templateRows } from './columns';
import { planCourses } from './courses';
import { planEnrolments } from './enrolments';
import { planOneRoster } from './oneroster/plan';
import { readOneRoster } from './oneroster/read';
import { planPeople } from './people';
import { type Group, Roster } from './roster';
import { storeRoster, unsaved } from './store';
import type { Parsed } from '#models/base/contract';
import { listFields } from '../../data/people/student-fields';
import { peopleColumns, RecordPlanner } from './student-records';

type Plan = Counts & Pick<RosterReport, 'parts' | 'termChoices'>;

/** A file that has been read, which is slow and so happens before the transaction. */
interface Source {
  findings: Findings[];
  plan(context: Context, roster: Roster): Promise<Plan>;
}

type Reader = (bytes: Buffer, input: Parsed<typeof importsApi.importRoster>, context: Context) => Promise<Source>;

const READERS: Record<ImportKind, Reader> = {
  async people(bytes, { columns: matching }, { db, user }) {
    const fields = can(user, ['records']) ? await listFields(db) : [];
    const sheet = await readSheet(bytes, peopleColumns(fields), { everyWorksheet: true, matching });
    return {
      findings: [sheet],
      plan: async ({ db }, roster) =>
        planPeople(roster, sheet, await new RecordPlanner(roster, sheet, fields).load(db)),
    };
  },
  async courses(bytes, { columns: matching }) {
    const sheet = await readSheet(bytes, COURSE_COLUMNS, { everyWorksheet: true, matching });
    return { findings: [sheet], plan: (_, roster) => planCourses(roster, sheet) };
  },
  async enrolments(bytes, { columns: matching }) {
    const sheet = await readSheet(bytes, ENROLMENT_COLUMNS, { everyWorksheet: true, matching });
    return { findings: [sheet], plan: ({ db }, roster) => planEnrolments(db, roster, sheet) };
  },
  async oneroster(bytes, { term }) {
    const set = await readOneRoster(bytes);
    return {
      findings: Object.values(set.sheets),
      plan: (context, roster) => planOneRoster(context, roster, set, term),
    };
  },
};

/** Names what comes into being on the side, so that a misspelt department is noticed in the preview. */
function sideEffects(roster: Roster): Findings {
  const note = (kind: string, groups: Group[]): string[] => {
    const more = groups.length > 10 ? ` and ${groups.length - 10} more` : '';
    const names = groups.slice(0, 10).map(({ name }) => quoted(name));
    return groups.length > 0 ? [`New ${kind}${groups.length > 1 ? 's' : ''}: ${names.join(', ')}${more}.`] : [];
  };
  const notes = [
    ...unsaved(roster.terms.values())
      .slice(0, 20)
      .map(({ name, start, end }) => `New term: ${quoted(name)}, ${start} to ${end}.`),
    ...note('department', unsaved(roster.departments.values())),
    ...note('cohort', unsaved(roster.cohorts.values())),
  ];
  return { problems: [], notes };
}

async function workOut(
  context: Context,
  source: Source,
  applied: boolean,
): Promise<{ roster: Roster; report: RosterReport }> {
  const roster = await Roster.load(context.db, context.user, context.today);
  const plan = await source.plan(context, roster);
  return { roster, report: { ...plan, ...reportOf(applied, plan, sideEffects(roster), ...source.findings) } };
}

const OVERWRITTEN = {
  people: ['users'],
  courses: ['courses'],
  enrolments: [],
  oneroster: ['courses', 'users'],
} as const satisfies Record<ImportKind, string[]>;

export const importHandlers: Handlers<typeof importsApi> = {
  importRoster: {
    staged: (context, input) =>
      importInTurn(context, async (bytes, name) => {
        const { kind, apply } = input;
        if (kind !== 'people' && !can(context.user, ['records'])) throw forbidden();
        const source = await READERS[kind](bytes, input, context);
        if (!apply) return (await workOut(context, source, false)).report;

        return commit(context, async (tx) => {
          await lockName(tx.db, 'roster import');
          // What it writes back is what it read, so an edit made in between would be lost.
          for (const table of OVERWRITTEN[kind]) await lockEveryRow(tx.db, table);
          // The free seats that it counts must not go to someone who registers meanwhile.
          if (kind === 'enrolments') await lockCoursesWithSeats(tx.db);
          const { roster, report } = await workOut(tx, source, true);
          await storeRoster(tx, roster);
          const { created, updated, unchanged, problemCount } = report;
          if (created + updated === 0) return report;
          await audit(tx, {
            action: `import.${kind}`,
            summary: `Imported ${quoted(name)}: ${created} created, ${updated} updated`,
            details: { created, updated, unchanged, problems: problemCount },
          });
          if (kind !== 'people') tell(tx, { roles: ROLES }, ['courses', 'timetable', 'attendance']);
          return report;
        });
      }),
  },

  async importTemplate({ db, user, today }, { kind }) {
    const [usual = [], ...examples] = templateRows(kind, today);
    const fields = kind === 'people' && can(user, ['records']) ? await listFields(db) : [];
    const headings = [...usual, ...fields.map(({ name }) => name)];
    return csvDownload(
      kind,
      writeCsv(
        headings,
        examples.map((cells) => headings.map((_, index) => cells[index])),
      ),
    );
  },
};
