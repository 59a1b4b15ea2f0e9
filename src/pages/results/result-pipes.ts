import { inject, Pipe, type PipeTransform } from '@angular/core';
import { paperLabel } from '#models/exams/exam';
import { describeGpa } from '#models/results/grades';
import type { MarkFields } from '#models/results/mark';
import type { PaperHeading } from '#models/results/result';
import { Formats } from '../../services/formats';

@Pipe({ name: 'paperLabel' })
export class PaperLabelPipe implements PipeTransform {
  transform(paper: Pick<PaperHeading, 'courseCode' | 'courseTitle' | 'name'>): string {
    return paperLabel(paper);
  }
}

/** "39.6 / 100", "AB" or "Blank". */
@Pipe({ name: 'mark' })
export class MarkPipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform({ marks, code, maxMarks }: MarkFields & { maxMarks: number }): string {
    if (marks === null) return code ?? 'Blank';
    return `${this.formats.decimal(marks)}\u00a0/\u00a0${this.formats.decimal(maxMarks)}`;
  }
}

@Pipe({ name: 'gpa' })
export class GpaPipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform(gpa: number | null): string {
    return describeGpa(gpa).replace('.', this.formats.decimalMark);
  }
}
