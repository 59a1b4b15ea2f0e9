import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Distribution } from '#models/results/distribution';
import { BANDS } from '#models/results/grades';
import { Chart } from '../shared/layout/chart';

@Component({
  selector: 'app-grade-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Chart],
  template: '<app-chart heading="Grades" category="Grade" [labels]="bands" [series]="series()" />',
})
export class GradeChart {
  readonly of = input.required<Distribution>();

  protected readonly bands = BANDS;
  protected readonly series = computed(() => [
    { label: 'Results', values: BANDS.map((band) => this.of().bands[band]) },
  ]);
}
