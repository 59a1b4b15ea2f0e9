import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { bandsOf, type Distribution } from '#models/results/distribution';
import { Chart } from '../shared/layout/chart';

@Component({
  selector: 'app-grade-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Chart],
  template: '<app-chart heading="Grades" category="Grade" [labels]="bands()" [series]="series()" />',
})
export class GradeChart {
  readonly of = input.required<Distribution>();

  protected readonly bands = computed(() => bandsOf(this.of()));
  protected readonly series = computed(() => [
    { label: 'Results', values: this.bands().map((band) => this.of().bands[band] ?? 0) },
  ]);
}
