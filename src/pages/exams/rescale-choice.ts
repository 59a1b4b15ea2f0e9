import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Reply } from '#models/base/contract';
import type { papersApi } from '#models/exams/exams.api';
import type { PaperDistribution } from '#models/results/distribution';
import { Formats } from '../../services/formats';
import { Notice } from '../shared/feedback/notice';
import { Field } from '../shared/forms/field';
import { optionsOf } from '../shared/forms/field-types';
import { CountedPipe } from '../shared/layout/format-pipes';

/** The paper form's question when a marked paper is given a new maximum. */
@Component({
  selector: 'app-rescale-choice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, Field, Notice],
  host: { class: 'stack' },
  template: `
    <app-notice tone="warn" [heading]="(of().now.sat | counted: 'mark is' : 'marks are') + ' already entered'">
      <p>Now: {{ describe(of().now, from()) }}</p>
      <p>Rescaled: {{ describe(of().rescaled, to()) }}</p>
      @if (of().kept; as kept) {
        <p>Kept: {{ describe(kept, to()) }}</p>
      }
    </app-notice>
    <app-field name="existingMarks" label="Marks already entered" type="select" [options]="options()" />
  `,
})
export class RescaleChoice {
  readonly of = input.required<Reply<typeof papersApi.rescaling>>();
  readonly from = input.required<number>();
  readonly to = input.required<number>();

  private readonly formats = inject(Formats);
  protected readonly options = computed(() =>
    optionsOf({
      rescale: 'Rescale them, so that percentages stay',
      keep: 'Keep them, so that percentages change',
    }).slice(0, this.of().kept ? 2 : 1),
  );

  protected describe({ average, passRate }: PaperDistribution, maxMarks: number): string {
    return `an average of ${this.formats.decimal(average ?? 0)} of ${this.formats.decimal(maxMarks)}, and ${this.formats.decimal(passRate ?? 0)}% pass.`;
  }
}
