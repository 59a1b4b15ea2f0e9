import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Distribution } from '#models/results/distribution';
import { GRADES } from '#models/results/grades';

/** A paper's grades as a histogram that fits in a row, from A+ to F. */
@Component({
  selector: 'app-grade-bar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'img', '[attr.aria-label]': 'words()', '[title]': 'words()' },
  template: `
    @for (grade of grades; track grade) {
      <i [class.failed]="grade === 'F'" [style.block-size.%]="(100 * of().bands[grade]) / tallest()"></i>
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

  protected readonly grades = GRADES;
  protected readonly tallest = computed(() => Math.max(1, ...GRADES.map((grade) => this.of().bands[grade])));
  protected readonly words = computed(() => GRADES.map((grade) => `${grade}: ${this.of().bands[grade]}`).join(', '));
}
