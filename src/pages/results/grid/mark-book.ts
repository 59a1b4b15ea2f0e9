import { computed, inject, Injectable, signal, type Signal } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { filter } from 'rxjs';
import { paperLabel } from '#models/exams/exam';
import { markOf, readMark, type Mark } from '#models/results/mark';
import { marksApi, type GridRow, type MarkChange } from '#models/results/marks.api';
import { Outbox, type Pending } from '../../../data/outbox';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { problemText } from '../../shared/feedback/problem-text';
import { UnsavedWork } from '../../shared/forms/unsaved-work';

type Entry = Pending<typeof marksApi.save>;

/** Text in a cell that is not yet a saved mark. */
interface Draft {
  text: string;
  /** What the cell showed when typing began, so that a change made elsewhere meanwhile is not overwritten. */
  was: Mark;
  problem?: string;
}

/** A mark that the server did not take, beside the one that stands. */
export interface Dispute {
  row: GridRow;
  mine: Mark;
  saved: Mark;
}

export interface Cell {
  text: string;
  mark: Mark;
  state: 'typing' | 'invalid' | 'unsent' | 'disputed' | 'settled';
  problem?: string;
  mine?: Mark;
}

function without<Value>(map: ReadonlyMap<string, Value>, gone: (key: string) => boolean): Map<string, Value> {
  return new Map([...map].filter(([key]) => !gone(key)));
}

/** One paper's marks as this person sees them: the server's, under their unsent changes, under what they are typing. */
@Injectable()
export class MarkBook {
  private readonly outbox = inject(Outbox);
  private readonly formats = inject(Formats);
  private readonly departures = inject(Router).events.pipe(filter((event) => event instanceof NavigationEnd));
  private readonly drafts = signal<ReadonlyMap<string, Draft>>(new Map());
  /** Changes in the moment between leaving a cell and reaching the outbox. */
  private readonly leaving = signal<readonly MarkChange[]>([]);
  private readonly isHere = ({ input }: Entry): boolean => input.id === this.paperId();
  private readonly pending = this.outbox.pending(marksApi.save);
  private readonly refused: Signal<Entry[]> = computed(() =>
    this.outbox
      .needsAttention()
      .flatMap(({ id }) => this.outbox.refused(marksApi.save, id) ?? [])
      .filter(this.isHere),
  );

  readonly paperId = signal<string | undefined>(undefined);
  readonly grid = query(marksApi.grid, () => {
    const id = this.paperId();
    return id === undefined ? undefined : { id };
  });
  readonly paper = computed(() => this.grid.data()?.paper);
  readonly rows = computed(() => this.grid.data()?.items ?? []);
  readonly isOpen = computed(() => this.paper()?.status === 'evaluating');
  private readonly rowsById = computed(() => new Map(this.rows().map((row) => [row.studentId, row])));

  private readonly changes = computed(() => {
    const changes = new Map<string, { mark: Mark; unsent: boolean }>();
    for (const { input, state, order } of this.pending().filter(this.isHere)) {
      const lost = this.refused().flatMap((entry) => (entry.order === order ? entry.input.marks : []));
      const lostIds = new Set(lost.map(({ studentId }) => studentId));
      for (const { studentId, marks } of input.marks)
        if (!lostIds.has(studentId)) changes.set(studentId, { mark: marks, unsent: state === 'queued' });
    }
    for (const { studentId, marks } of this.leaving()) changes.set(studentId, { mark: marks, unsent: true });
    return changes;
  });

  readonly disputes = computed(() => {
    const disputes = new Map<string, Dispute>();
    for (const { studentId, marks: mine } of this.refused().flatMap(({ input }) => input.marks)) {
      const row = this.rowsById().get(studentId);
      if (row && mine !== this.markOf(row)) disputes.set(studentId, { row, mine, saved: this.markOf(row) });
      else disputes.delete(studentId);
    }
    return disputes;
  });

  readonly unsentCount = computed(() => [...this.changes().values()].filter(({ unsent }) => unsent).length);
  readonly invalidCount = computed(() => [...this.drafts().values()].filter(({ problem }) => problem).length);
  private readonly savedBlanks = computed(() => this.rows().filter((row) => markOf(row) === null).length);
  /** Corrects the server's count by the few changes, so that a key does not go through the whole class. */
  readonly blankCount = computed(() => {
    let count = this.savedBlanks();
    for (const [studentId, { mark }] of this.changes()) {
      const row = this.rowsById().get(studentId);
      if (row) count += Number(mark === null) - Number(markOf(row) === null);
    }
    return count;
  });

  constructor() {
    inject(UnsavedWork).watch({
      dirty: () => this.drafts().size > 0,
      discard: () => this.drafts.set(new Map()),
      // Back takes no focus from the cell, so nothing has saved it yet.
      settle: () => this.commit(),
    });
  }

  markOf(row: GridRow): Mark {
    const change = this.changes().get(row.studentId);
    return change ? change.mark : markOf(row);
  }

  cell(row: GridRow): Cell {
    const mark = this.markOf(row);
    const draft = this.drafts().get(row.studentId);
    if (draft) return { mark, text: draft.text, problem: draft.problem, state: draft.problem ? 'invalid' : 'typing' };
    const text = String(mark ?? '').replace('.', this.formats.decimalMark);
    if (this.changes().get(row.studentId)?.unsent) return { mark, text, state: 'unsent' };
    const dispute = this.disputes().get(row.studentId);
    return dispute ? { mark, text, state: 'disputed', mine: dispute.mine } : { mark, text, state: 'settled' };
  }

  type(typed: readonly (readonly [GridRow, string])[]): void {
    const drafts = new Map(this.drafts());
    for (const [row, text] of typed) {
      const earlier = drafts.get(row.studentId);
      drafts.set(row.studentId, { text, was: earlier ? earlier.was : this.markOf(row) });
    }
    this.drafts.set(drafts);
  }

  undo({ studentId }: GridRow): void {
    this.drafts.update((drafts) => without(drafts, (id) => id === studentId));
  }

  /** Saves whatever has been typed and is a mark. The rest stays in its cell, with the reason. */
  commit(): void {
    const changes: MarkChange[] = [];
    const kept = new Map<string, Draft>();
    for (const [studentId, draft] of this.drafts()) {
      const typed = draft.problem ? { problem: draft.problem } : readMark(draft.text, this.paper()?.maxMarks ?? 0);
      if (typed.problem !== undefined) kept.set(studentId, { ...draft, problem: typed.problem });
      else if (typed.mark !== draft.was) changes.push({ studentId, marks: typed.mark, was: draft.was });
    }
    if (this.drafts().size > 0) this.drafts.set(kept);
    if (changes.length > 0) void this.send(changes);
  }

  async settleDisputes(winner: 'mine' | 'saved'): Promise<void> {
    const disputes = [...this.disputes().values()];
    const entries = this.refused();
    if (winner === 'mine') {
      this.type(disputes.map(({ row, mine }) => [row, String(mine ?? '')]));
      this.commit();
    }
    await this.dismiss(entries, this.rowsById());
  }

  /** An entry stays under "Needs attention" while any of its rows has not been dealt with here. */
  private async dismiss(entries: Entry[], dealtWith: { has(studentId: string): boolean }): Promise<void> {
    const done = entries.filter(({ input }) => input.marks.every(({ studentId }) => dealtWith.has(studentId)));
    await Promise.all(done.map(({ id }) => this.outbox.discard(id)));
  }

  private async send(marks: MarkChange[]): Promise<void> {
    const paper = this.paper();
    if (!paper) return;
    const names = Object.fromEntries(
      marks.map(({ studentId }) => [studentId, this.rowsById().get(studentId)?.studentName ?? '']),
    );
    const superseded = this.refused();
    this.leaving.update((others) => [...others, ...marks]);
    try {
      const [label, editLink] = [`Marks for ${paperLabel(paper)}`, `/papers/${paper.paperId}/marks`];
      const rows = { field: 'marks', key: 'studentId', names };
      await this.outbox.send(
        marksApi.save,
        { id: paper.paperId, marks },
        { label, editLink, rows, waitUntil: this.departures },
      );
      await this.dismiss(superseded, new Set(Object.keys(names)));
    } catch (error) {
      const problem = problemText(error);
      const back = marks.map(
        ({ studentId, marks: mark, was }) => [studentId, { text: String(mark ?? ''), was, problem }] as const,
      );
      this.drafts.update((drafts) => new Map([...back, ...drafts]));
    } finally {
      this.leaving.update((all) => all.filter((change) => !marks.includes(change)));
    }
  }
}
