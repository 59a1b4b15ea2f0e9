import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { FORMAT_PIPES } from '../layout/format-pipes';

/** A degree's credits: those earned, those hoped for, and the rest. */
@Component({
  selector: 'app-credit-bar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES],
  host: { class: 'stack snug' },
  template: `
    <div class="bar" aria-hidden="true">
      <i class="earned" [style.flex-grow]="earned()"></i>
      <i class="hoped" [style.flex-grow]="hoped()"></i>
      <i [style.flex-grow]="rest()"></i>
    </div>
    <p class="cluster small soft">
      <span><i class="key earned"></i>{{ earned() | decimal }} earned</span>
      @if (hoped() > 0) {
        <span><i class="key hoped"></i>{{ hoped() | decimal }} {{ hopedLabel() }}</span>
      }
      @if (rest() > 0) {
        <span><i class="key"></i>{{ rest() | decimal }} to come</span>
      }
    </p>
  `,
  styles: `
    .bar {
      display: flex;
      block-size: 12px;
      border-radius: 3px;
      overflow: clip;
    }
    i {
      background: var(--rule);
      print-color-adjust: exact;
    }
    .earned {
      background: var(--accent);
    }
    .hoped {
      background: color-mix(in srgb, var(--accent) 42%, var(--sheet));
    }
    .key {
      display: inline-block;
      inline-size: 10px;
      block-size: 10px;
      margin-inline-end: 6px;
      border-radius: 2px;
    }
    p {
      gap: 0 16px;
    }
  `,
})
export class CreditBar {
  readonly earned = input.required<number>();
  readonly hoped = input(0);
  readonly hopedLabel = input('under way');
  /** Still to be earned once the hoped-for ones are. */
  readonly remaining = input.required<number>();

  protected readonly rest = computed(() => Math.max(0, this.remaining()));
}
