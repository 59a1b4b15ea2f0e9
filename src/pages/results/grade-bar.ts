import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Distribution } from '#models/results/distribution';

/** A paper's grades as a histogram that fits in a row, from the best to F. */
@Component({
  selector: 'app-grade-bar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'img', '[attr.aria-label]': 'words()', '[title]': 'words()' },
  template: `
    @for (grade of of().grades; track grade) {
      <i [class.failed]="grade === 'F'" [style.block-size.%]="(100 * count(grade)) / tallest()"></i>
    }
  `,
  styles: `
    :host {
      display: inline-flex;
      align-items: end;
      gap: 2px;
      block-size: 24px;
      border-block-end: 1px solid var(--edge);
      vertical-align: middle;
      print-color-adjust: exact;
    }
    i {
      inline-size: 8px;
      background: var(--accent);
    }
    .failed {
      background: var(--bad);
    }
  `,
})
export class GradeBar {
  readonly of = input.required<Distribution>();

  protected readonly tallest = computed(() => Math.max(1, ...this.of().grades.map((grade) => this.count(grade))));
  protected readonly words = computed(() =>
    this.of()
      .grades.map((grade) => `${grade}: ${this.count(grade)}`)
      .join(', '),
  );

  protected count(grade: string): number {
    return this.of().bands[grade] ?? 0;
  }
}
