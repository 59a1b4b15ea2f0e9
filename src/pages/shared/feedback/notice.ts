import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { toneColour, type Tone } from './tone';

/** A sentence that needs attention. A button or link marked `noticeAction` goes at its end. */
@Component({
  selector: 'app-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[attr.role]': 'tone() === "bad" ? "alert" : "status"', '[style.--notice]': 'colour()' },
  template: `
    <div>
      @if (heading()) {
        <strong>{{ heading() }}</strong>
      }
      <ng-content />
    </div>
    <ng-content select="[noticeAction]" />
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 8px 16px;
      padding: 10px 14px;
      border: 1px solid color-mix(in srgb, var(--notice) 40%, transparent);
      border-radius: var(--radius);
      background: color-mix(in srgb, var(--notice) 7%, var(--sheet));
    }
    div {
      flex: 1 1 14rem;
      min-inline-size: 0;
    }
    strong {
      display: block;
      color: var(--notice);
    }
  `,
})
export class Notice {
  readonly tone = input<Tone>('info');
  readonly heading = input<string>();

  protected readonly colour = computed(() => toneColour(this.tone()));
}
