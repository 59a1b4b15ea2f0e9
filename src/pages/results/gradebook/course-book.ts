import { computed, Injectable, signal } from '@angular/core';
import { markInCell } from '#models/results/gradebook';
import { gradebookApi } from '#models/results/gradebook.api';
import type { Mark } from '#models/results/mark';
import { idOfPiece } from '#models/results/rule/scheme';
import { query } from '../../../data/query';
import { MarkBook, type Column, type Place } from '../grid/mark-book';

/** A course's marks: a column for each piece of work and each paper. */
@Injectable()
export class CourseBook extends MarkBook {
  readonly courseId = signal<string | undefined>(undefined);
  readonly gradebook = query(gradebookApi.read, () => {
    const id = this.courseId();
    return id === undefined ? undefined : { id };
  });
  readonly rows = computed(() => this.gradebook.data()?.items ?? []);
  readonly columns = computed<Column[]>(() => {
    const { scheme, columns = [], courseCode } = this.gradebook.data() ?? {};
    return (scheme?.pieces ?? []).map((piece, index) => ({
      key: piece.key,
      id: idOfPiece(piece),
      isWork: piece.source === 'coursework',
      label: `${piece.title} (${courseCode})`,
      maxMarks: piece.maxMarks,
      isOpen: columns[index]?.isOpen ?? false,
    }));
  });
  protected readonly link = computed(() => `/courses/${this.courseId()}/gradebook`);

  private readonly entries = computed(() => new Map(this.rows().map(({ studentId, entries }) => [studentId, entries])));
  private readonly pieces = computed(
    () => new Map(this.gradebook.data()?.scheme.pieces.map((piece, index) => [piece.key, { piece, index }])),
  );

  protected savedMark({ row, column }: Place): Mark | undefined {
    const place = this.pieces().get(column.key);
    return place && markInCell(place.piece, this.entries().get(row.studentId)?.[place.index]);
  }
}
