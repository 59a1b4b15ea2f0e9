import { computed, Injectable, signal } from '@angular/core';
import { paperLabel } from '#models/exams/exam';
import { markOf, type Mark } from '#models/results/mark';
import { marksApi } from '#models/results/marks.api';
import { paperKey } from '#models/results/rule/scheme';
import { query } from '../../../data/query';
import { MarkBook, type Column, type Place } from './mark-book';

/** One paper's marks: a single column. */
@Injectable()
export class PaperBook extends MarkBook {
  readonly paperId = signal<string | undefined>(undefined);
  readonly grid = query(marksApi.grid, () => {
    const id = this.paperId();
    return id === undefined ? undefined : { id };
  });
  readonly paper = computed(() => this.grid.data()?.paper);
  readonly rows = computed(() => this.grid.data()?.items ?? []);
  readonly isOpen = computed(() => this.paper()?.status === 'evaluating');
  readonly columns = computed<Column[]>(() => {
    const paper = this.paper();
    if (!paper) return [];
    const { paperId: id, maxMarks } = paper;
    return [{ key: paperKey(id), id, isWork: false, label: paperLabel(paper), maxMarks, isOpen: this.isOpen() }];
  });
  protected readonly link = computed(() => `/papers/${this.paperId()}/marks`);

  private readonly saved = computed(() => new Map(this.rows().map((row) => [row.studentId, markOf(row)])));
  private readonly savedBlanks = computed(() => this.rows().filter((row) => markOf(row) === null).length);
  /** Corrects the server's count by the few changes, so that a key does not go through the whole class. */
  readonly blankCount = computed(() => {
    let count = this.savedBlanks();
    for (const { studentId, mark } of this.changes().values())
      if (this.saved().has(studentId)) count += Number(mark === null) - Number(this.saved().get(studentId) === null);
    return count;
  });

  protected savedMark({ row }: Place): Mark | undefined {
    return this.saved().get(row.studentId);
  }
}
