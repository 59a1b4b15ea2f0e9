import { inject, Pipe, type PipeTransform } from '@angular/core';
import { paperLabel } from '#models/exams/exam';
import { describeGpa } from '#models/results/grades';
import type { MarkFields } from '#models/results/mark';
import type { PaperHeading } from '#models/results/result';
import { OUTCOME_LABELS, type Verdict } from '#models/results/rule/outcome';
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

/** "68.5%", or the outcome where there is no percentage to give. */
@Pipe({ name: 'outcome' })
export class OutcomePipe implements PipeTransform {
  private readonly formats = inject(Formats);

  transform({ outcome, percent, reason }: Verdict): string {
    if (outcome === 'graded') return `${this.formats.decimal(percent ?? 0)}%`;
    return OUTCOME_LABELS[reason === 'made-f' ? 'incomplete' : outcome];
  }
}
