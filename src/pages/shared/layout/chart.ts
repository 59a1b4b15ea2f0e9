import type { ElementRef } from '@angular/core';
import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  afterRenderEffect,
  booleanAttribute,
  computed,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import type { ChartSpec, Series } from '../../../providers/charts';
import { Formats } from '../../../services/formats';

/** A bar or line chart, with the same figures as a table behind a button. */
@Component({
  selector: 'app-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'sheet flush' },
  template: `
    <div class="sheet-head">
      <h2 class="grow">{{ heading() }}</h2>
      <button type="button" class="button plain" (click)="asTable.set(!asTable())">
        {{ asTable() ? 'Show chart' : 'Show table' }}
      </button>
    </div>
    @if (asTable()) {
      <div class="scroll-x" tabindex="0" role="group" [attr.aria-label]="heading()">
        <table class="table">
          <thead>
            <tr>
              <th scope="col">{{ category() }}</th>
              @for (one of series(); track $index) {
                <th scope="col" class="number">{{ one.label }}</th>
              }
            </tr>
          </thead>
          <tbody>
            @for (label of labels(); track $index; let row = $index) {
              <tr>
                <th scope="row">{{ label }}</th>
                @for (one of series(); track $index) {
                  <td class="number">{{ text(one.values[row]) }}</td>
                }
              </tr>
            }
          </tbody>
        </table>
      </div>
    } @else {
      <div class="plot small" [style.block-size.rem]="horizontal() ? 4 + 1.75 * labels().length : 15">
        <canvas #canvas role="img" [attr.aria-label]="heading() + '. Show table gives the figures.'"></canvas>
      </div>
    }
  `,
  styles: `
    :host {
      display: block;
    }
    .plot {
      position: relative;
      margin: 16px;
    }
  `,
})
export class Chart {
  readonly heading = input.required<string>();
  /** What the labels are: "Month". */
  readonly category = input.required<string>();
  readonly labels = input.required<readonly string[]>();
  readonly series = input.required<readonly Series[]>();
  readonly kind = input<ChartSpec['kind']>('bar');
  /** `money` takes minor units. */
  readonly unit = input<'number' | 'percent' | 'money'>('number');
  readonly min = input<number>();
  readonly max = input<number>();
  readonly horizontal = input(false, { transform: booleanAttribute });
  readonly stacked = input(false, { transform: booleanAttribute });

  private readonly formats = inject(Formats);
  private readonly canvas = viewChild<ElementRef<HTMLCanvasElement>>('canvas');
  protected readonly asTable = signal(false);

  private readonly spec = computed<ChartSpec>(() => ({
    kind: this.kind(),
    labels: this.labels(),
    series: this.series(),
    horizontal: this.horizontal(),
    stacked: this.stacked(),
    min: this.min(),
    max: this.max(),
    format: (value) => this.text(value).replace(/[.,]00(?!\d)/, ''),
  }));

  constructor() {
    const draw = signal<typeof import('../../../providers/charts').drawChart | undefined>(undefined);
    import('../../../providers/charts').then(
      ({ drawChart }) => draw.set(drawChart),
      () => this.asTable.set(true),
    );

    // The theme, the accent and the text size are all attributes of the root.
    const themeChanges = signal(0);
    const observer = new MutationObserver(() => themeChanges.update((count) => count + 1));
    observer.observe(document.documentElement, { attributes: true });
    inject(DestroyRef).onDestroy(() => observer.disconnect());

    afterRenderEffect((onCleanup) => {
      themeChanges();
      const canvas = this.canvas()?.nativeElement;
      const clear = canvas && draw()?.(canvas, this.spec());
      if (clear) onCleanup(clear);
    });
  }

  protected text(value: number | null | undefined): string {
    if (value === null || value === undefined) return '–';
    if (this.unit() === 'money') return this.formats.money(Math.round(value));
    return `${this.formats.decimal(value)}${this.unit() === 'percent' ? '%' : ''}`;
  }
}
