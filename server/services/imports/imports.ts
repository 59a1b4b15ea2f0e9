import { type Counts, type Findings, reportOf } from '#models/imports/import-report';
import type { ImportKind, importsApi, RosterReport } from '#models/imports/imports.api';
import { ROLES } from '#models/access/roles';
import { quoted } from '#models/sheets/cells';
import { can } from '#models/access/who';
import { forbidden } from '#models/base/refusal';
import { lockName } from '../../data/query/locks';
import { readSheet } from '../../providers/sheets/read-sheet';
import { writeCsv } from '../../providers/sheets/write-csv';
import { audit } from '../engine/audit';
import type { Context } from '../engine/context';
import { csvDownload, type Handlers } from '../engine/handlers';
import { importInTurn } from './in-turn';
import { commit, tell } from '../engine/transaction';
import { COURSE_COLUMNS, ENROLMENT_COLUMNS, PEOPLE_COLUMNS, templateRows } from './columns';
import { planCourses } from './courses';
import { planEnrolments } from './enrolments';
import { planOneRoster } from './oneroster/plan';
import { readOneRoster } from './oneroster/read';
import { planPeople } from './people';
import { type Group, Roster } from './roster';
import { storeRoster, unsaved } from './store';

type Plan = Counts & Pick<RosterReport, 'parts' | 'termChoices'>;

/** A file that has been read, which is slow and so happens before the transaction. */
interface Source {
  findings: Findings[];
  plan(context: Context, roster: Roster): Promise<Plan>;
}

const WHOLE_WORKBOOK = { everyWorksheet: true };

const READERS: Record<ImportKind, (bytes: Buffer, term: string | undefined) => Promise<Source>> = {
  async people(bytes) {
    const sheet = await readSheet(bytes, PEOPLE_COLUMNS, WHOLE_WORKBOOK);
    return { findings: [sheet], plan: (_, roster) => planPeople(roster, sheet) };
  },
  async courses(bytes) {
    const sheet = await readSheet(bytes, COURSE_COLUMNS, WHOLE_WORKBOOK);
    return { findings: [sheet], plan: (_, roster) => planCourses(roster, sheet) };
  },
  async enrolments(bytes) {
    const sheet = await readSheet(bytes, ENROLMENT_COLUMNS, WHOLE_WORKBOOK);
    return { findings: [sheet], plan: ({ db }, roster) => planEnrolments(db, roster, sheet) };
  },
  async oneroster(bytes, term) {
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
  const roster = await Roster.load(context.db, context.user);
  const plan = await source.plan(context, roster);
  return { roster, report: { ...plan, ...reportOf(applied, plan, sideEffects(roster), ...source.findings) } };
}

export const importHandlers: Handlers<typeof importsApi> = {
  importRoster: {
    staged: (context, { kind, apply, term }) =>
      importInTurn(context, async (bytes, name) => {
        if (kind !== 'people' && !can(context.user, ['records'])) throw forbidden();
        const source = await READERS[kind](bytes, term);
        if (!apply) return (await workOut(context, source, false)).report;

        return commit(context, async (tx) => {
          await lockName(tx.db, 'roster import');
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

  async importTemplate({ today }, { kind }) {
    const [headings = [], ...examples] = templateRows(kind, today);
    return csvDownload(kind, writeCsv(headings, examples));
  },
};
