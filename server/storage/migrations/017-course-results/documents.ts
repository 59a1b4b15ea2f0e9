import { sql } from 'kysely';
import type { Db } from '../../database';

interface Statement {
  facts: { label: string; value: string }[];
  tables: { rows: string[][] }[];
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NOT_KNOWN = 'To be announced';

/** "Wed 30 Dec 2026, 09:30" as `2026-12-30T09:30`. */
function wallClockOf(text: string): string {
  const [, day, month = '', year, time] = /(\d+) (\w+) (\d+), (\S+)/.exec(text) ?? [];
  return day ? `${year}-${String(MONTHS.indexOf(month) + 1).padStart(2, '0')}-${day.padStart(2, '0')}T${time}` : '';
}

function paperOf([label = '', starts = '', length = '', room = '']: string[]): unknown[] {
  const minutes = Number(/(\d+) h/.exec(length)?.[1] ?? 0) * 60 + Number(/(\d+) min/.exec(length)?.[1] ?? 0);
  return [label.replace(/, retake$/, ''), wallClockOf(starts), minutes, room === NOT_KNOWN ? '' : room];
}

function resultOf([course, exam = '', credits, mark = '', grade, points]: string[]): unknown[] {
  const standing = { AB: 'absent', WH: 'withheld' }[mark] ?? parseFloat(mark);
  const graded = grade === '–' ? [null, null] : [grade, Number(points)];
  return [course, Number(credits), standing, ...graded, !exam.endsWith(', not counted')];
}

/** 1.0.0 compared documents by their wording. This reads the facts back out of it, in the form that is now compared. */
export async function giveDocumentsFacts(db: Db): Promise<void> {
  const { rows } = await sql<{
    id: string;
    kind: string;
    statement: string;
  }>`select id, kind, statement from documents`.execute(db);
  for (const { id, kind, statement } of rows) {
    const { facts, tables } = JSON.parse(statement) as Statement;
    const lines = tables.flatMap((table) => table.rows).map(kind === 'transcript' ? resultOf : paperOf);
    const studentNo = facts.find(({ label }) => label === 'Student number')?.value ?? null;
    const text = JSON.stringify([facts[0]?.value, studentNo, ...lines.map((line) => JSON.stringify(line)).sort()]);
    await sql`update documents set facts = ${text} where id = ${id}`.execute(db);
  }
}
