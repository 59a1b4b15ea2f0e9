import { computed, inject, Injectable, signal, type Signal } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { filter } from 'rxjs';
import { groupBy } from '#models/base/group-by';
import { gradebookApi } from '#models/results/gradebook.api';
import { readMark, type Mark } from '#models/results/mark';
import { marksApi, type GridRow } from '#models/results/marks.api';
import { paperKey, workKey } from '#models/results/rule/scheme';
import { Outbox } from '../../../data/outbox';
import { Formats } from '../../../services/formats';
import { problemText } from '../../shared/feedback/problem-text';
import { UnsavedWork } from '../../shared/forms/unsaved-work';

export type Student = Pick<GridRow, 'studentId' | 'studentName' | 'studentNo'>;

/** A paper or a piece of work. */
export interface Column {
  key: string;
  id: string;
  isWork: boolean;
  label: string;
  maxMarks: number;
  isOpen: boolean;
}

export interface Place {
  row: Student;
  column: Column;
}

/** Text in a cell that is not yet a saved mark. */
interface Draft extends Place {
  text: string;
  /** What the cell showed when typing began, so that a change made elsewhere meanwhile is not overwritten. */
  was: Mark;
  problem?: string;
}

interface Change extends Place {
  marks: Mark;
  was: Mark;
}

/** A mark that the server did not take, beside the one that stands. */
export interface Dispute extends Place {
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

/** Every key asks every row for its cells again, and only those that differ should be drawn. */
export function isSameCell(a: Cell, b: Cell): boolean {
  return a.text === b.text && a.mark === b.mark && a.state === b.state && a.problem === b.problem && a.mine === b.mine;
}

const cellKey = (columnKey: string, studentId: string): string => `${columnKey} ${studentId}`;
export const keyOfPlace = ({ row, column }: Place): string => cellKey(column.key, row.studentId);

const WRITES = [
  { route: marksApi.save, keyOf: paperKey },
  { route: gradebookApi.saveWork, keyOf: workKey },
];

/** A paper's marks or a whole gradebook's, as this person sees them: the server's, under their unsent changes, under what they are typing. */
@Injectable()
export abstract class MarkBook {
  abstract readonly rows: Signal<readonly Student[]>;
  abstract readonly columns: Signal<readonly Column[]>;
  /** The screen on which a refused mark is put right. */
  protected abstract readonly link: Signal<string>;
  /** Null for a blank, and undefined where no mark can be given. */
  protected abstract savedMark(place: Place): Mark | undefined;

  private readonly outbox = inject(Outbox);
  private readonly formats = inject(Formats);
  private readonly departures = inject(Router).events.pipe(filter((event) => event instanceof NavigationEnd));
  private readonly drafts = signal<ReadonlyMap<string, Draft>>(new Map());
  /** Changes in the moment between leaving a cell and reaching the outbox. */
  private readonly leaving = signal<readonly Change[]>([]);
  private readonly pending = WRITES.map(({ route, keyOf }) => ({ entries: this.outbox.pending(route), keyOf }));
  private readonly rowsById = computed(() => new Map(this.rows().map((row) => [row.studentId, row])));
  private readonly columnsByKey = computed(() => new Map(this.columns().map((column) => [column.key, column])));

  private readonly refused = computed(() =>
    this.outbox.needsAttention().flatMap(({ id }) =>
      WRITES.flatMap(({ route, keyOf }) => {
        const entry = this.outbox.refused(route, id);
        const column = entry && this.columnsByKey().get(keyOf(entry.input.id));
        return entry && column ? { ...entry, column } : [];
      }),
    ),
  );

  protected readonly changes = computed(() => {
    const changes = new Map<string, { studentId: string; mark: Mark; unsent: boolean }>();
    for (const { entries, keyOf } of this.pending) {
      for (const { input, state, order } of entries().filter((entry) =>
        this.columnsByKey().has(keyOf(entry.input.id)),
      )) {
        const lost = this.refused().flatMap((entry) => (entry.order === order ? entry.input.marks : []));
        const lostIds = new Set(lost.map(({ studentId }) => studentId));
        for (const { studentId, marks } of input.marks)
          if (!lostIds.has(studentId))
            changes.set(cellKey(keyOf(input.id), studentId), { studentId, mark: marks, unsent: state === 'queued' });
      }
    }
    for (const change of this.leaving())
      changes.set(keyOfPlace(change), { studentId: change.row.studentId, mark: change.marks, unsent: true });
    return changes;
  });

  readonly disputes = computed(() => {
    const disputes = new Map<string, Dispute>();
    for (const { input, column } of this.refused()) {
      for (const { studentId, marks: mine } of input.marks) {
        const [row, key] = [this.rowsById().get(studentId), cellKey(column.key, studentId)];
        if (row && mine !== this.markOf({ row, column }))
          disputes.set(key, { row, column, mine, saved: this.markOf({ row, column }) });
        else disputes.delete(key);
      }
    }
    return disputes;
  });

  readonly unsentCount = computed(() => [...this.changes().values()].filter(({ unsent }) => unsent).length);
  readonly firstInvalid = computed(() => [...this.drafts().values()].find(({ problem }) => problem));

  constructor() {
    inject(UnsavedWork).watch({
      dirty: () => this.drafts().size > 0,
      discard: () => this.drafts.set(new Map()),
      // Back takes no focus from the cell, so nothing has saved it yet.
      settle: () => this.commit(),
    });
  }

  markOf(place: Place): Mark {
    const change = this.changes().get(keyOfPlace(place));
    return change ? change.mark : (this.savedMark(place) ?? null);
  }

  isOpenAt(place: Place): boolean {
    const saved = this.savedMark(place);
    return place.column.isOpen && saved !== undefined && saved !== 'EX';
  }

  cell(place: Place): Cell {
    const [key, mark] = [keyOfPlace(place), this.markOf(place)];
    const draft = this.drafts().get(key);
    if (draft) return { mark, text: draft.text, problem: draft.problem, state: draft.problem ? 'invalid' : 'typing' };
    const text = String(mark ?? '').replace('.', this.formats.decimalMark);
    if (this.changes().get(key)?.unsent) return { mark, text, state: 'unsent' };
    const dispute = this.disputes().get(key);
    return dispute ? { mark, text, state: 'disputed', mine: dispute.mine } : { mark, text, state: 'settled' };
  }

  type(typed: readonly (readonly [Place, string])[]): void {
    const drafts = new Map(this.drafts());
    for (const [{ row, column }, text] of typed) {
      const earlier = drafts.get(keyOfPlace({ row, column }));
      drafts.set(keyOfPlace({ row, column }), {
        row,
        column,
        text,
        was: earlier ? earlier.was : this.markOf({ row, column }),
      });
    }
    this.drafts.set(drafts);
  }

  undo(place: Place): void {
    this.drafts.update((drafts) => new Map([...drafts].filter(([key]) => key !== keyOfPlace(place))));
  }

  /** Saves whatever has been typed and is a mark. The rest stays in its cell, with the reason. */
  commit(): void {
    const changes: Change[] = [];
    const kept = new Map<string, Draft>();
    for (const [key, draft] of this.drafts()) {
      const typed = draft.problem
        ? { problem: draft.problem }
        : readMark(draft.text, draft.column.maxMarks, !draft.column.isWork);
      if (typed.problem !== undefined) kept.set(key, { ...draft, problem: typed.problem });
      else if (typed.mark !== draft.was) changes.push({ ...draft, marks: typed.mark });
    }
    if (this.drafts().size > 0) this.drafts.set(kept);
    for (const own of groupBy(changes, ({ column }) => column.key).values()) void this.send(own[0].column, own);
  }

  async settleDisputes(winner: 'mine' | 'saved'): Promise<void> {
    const disputes = [...this.disputes().values()];
    const entries = this.refused();
    if (winner === 'mine') {
      this.type(disputes.map((dispute) => [dispute, String(dispute.mine ?? '')]));
      this.commit();
    }
    await this.dismiss(entries, this.rowsById());
  }

  /** An entry stays under "Needs attention" while any of its rows has not been dealt with here. */
  private async dismiss(
    entries: ReturnType<MarkBook['refused']>,
    dealtWith: { has(studentId: string): boolean },
  ): Promise<void> {
    const done = entries.filter(({ input }) => input.marks.every(({ studentId }) => dealtWith.has(studentId)));
    await Promise.all(done.map(({ id }) => this.outbox.discard(id)));
  }

  private async send(column: Column, changes: Change[]): Promise<void> {
    const names = Object.fromEntries(changes.map(({ row }) => [row.studentId, row.studentName]));
    const superseded = this.refused().filter((entry) => entry.column.key === column.key);
    this.leaving.update((others) => [...others, ...changes]);
    try {
      await this.outbox.send(
        column.isWork ? gradebookApi.saveWork : marksApi.save,
        { id: column.id, marks: changes.map(({ row, marks, was }) => ({ studentId: row.studentId, marks, was })) },
        {
          label: `Marks for ${column.label}`,
          editLink: this.link(),
          rows: { field: 'marks', key: 'studentId', names },
          waitUntil: this.departures,
        },
      );
      await this.dismiss(superseded, new Set(Object.keys(names)));
    } catch (error) {
      const problem = problemText(error);
      const back = changes.map(
        (change) => [keyOfPlace(change), { ...change, text: String(change.marks ?? ''), problem }] as const,
      );
      this.drafts.update((drafts) => new Map<string, Draft>([...back, ...drafts]));
    } finally {
      this.leaving.update((all) => all.filter((change) => !changes.includes(change)));
    }
  }
}
