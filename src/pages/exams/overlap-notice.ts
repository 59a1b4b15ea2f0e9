import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { overlappingPairs, paperLabel, type Paper } from '#models/exams/exam';
import { Notice } from '../shared/feedback/notice';

/** Warns a student who has two of these papers at once. */
@Component({
  selector: 'app-overlap-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  host: { style: 'display: contents' },
  template: `
    @for (pair of pairs(); track pair) {
      <app-notice tone="warn" heading="Two papers at once"
        >{{ pair }} overlap. Ask the exam office what to do.</app-notice
      >
    }
  `,
})
export class OverlapNotice {
  readonly papers = input.required<readonly Paper[]>();

  protected readonly pairs = computed(() =>
    overlappingPairs(this.papers()).map((pair) => pair.map(paperLabel).join(' and ')),
  );
}
