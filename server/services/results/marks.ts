import { paperLabel } from '#models/exams/exam';
import { describeMark, fieldsOf, markOf, markProblem, type Mark } from '#models/results/mark';
import type { GridRow, MarkChange, MarkOutcome, marksApi } from '#models/results/marks.api';
import { found, invalid } from '#models/base/refusal';
import { withDistributions } from '../../data/results/distributions';
import { findTaughtPaper, listMarkedPapers } from '../../data/results/marked-papers';
import { candidatesAmong, sheetRows } from '../../data/results/marks';
import { wholeList } from '../../data/query/paging';
import type { Handlers } from '../engine/handlers';
import { downloadSheet, importSheet } from './marks-sheet';
import { excusalObjection, lockForMarking, storeMarks, type NewMark } from './marking';

export function checkRange(changes: MarkChange[], maxMarks: number): void {
  const problems = changes.flatMap(({ marks }, index) => {
    const problem = markProblem(marks, maxMarks);
    return problem ? [[`marks.${index}.marks`, problem] as const] : [];
  });
  if (problems.length > 0) throw invalid(Object.fromEntries(problems));
}

export function conflictOver({ studentId, marks, was }: MarkChange, current: Mark): MarkOutcome | undefined {
  if (current === was || current === marks) return undefined;
  const message = `Someone saved ${describeMark(current)} first, so your ${describeMark(marks)} was not saved.`;
  return { studentId, outcome: 'conflict', message, current: fieldsOf(current) };
}

export const marksHandlers: Handlers<typeof marksApi> = {
  async papers(context, filter) {
    const { items, total } = await listMarkedPapers(context, filter);
    return { items: await withDistributions(context, items), total };
  },

  async grid(context, { id }) {
    const paper = found(await findTaughtPaper(context, id), 'paper');
    const items = await sheetRows(context.db, context.today, paper);
    return { paper, ...wholeList(items) };
  },

  async save(tx, { id, marks: changes }) {
    const paper = await lockForMarking(tx, id);
    checkRange(changes, paper.maxMarks);
    const rows = await candidatesAmong(
      tx.db,
      tx.today,
      id,
      changes.map(({ studentId }) => studentId),
    );
    const candidates = new Map<string, GridRow>(rows.map((row) => [row.studentId, row]));
    const accepted = new Map<string, NewMark>();

    const results = changes.map(({ studentId, marks, was }): MarkOutcome => {
      const candidate = candidates.get(studentId);
      if (!candidate) return { studentId, outcome: 'refused', message: `Not a candidate in ${paperLabel(paper)}.` };
      const earlier = accepted.get(studentId);
      const current: Mark = earlier ? earlier.to : markOf(candidate);
      const objection = excusalObjection(current, marks);
      if (objection) return { studentId, outcome: 'refused', message: objection };
      const lost = conflictOver({ studentId, marks, was }, current);
      if (lost) return lost;
      accepted.set(studentId, { candidate, to: marks });
      return { studentId, outcome: 'saved' };
    });
    await storeMarks(tx, paper, [...accepted.values()], 'save');
    return { results };
  },

  sheet: downloadSheet,
  import: importSheet,
};
