import { ChangeDetectionStrategy, Component, input, linkedSignal } from '@angular/core';

/** A secret or a link, with a button that copies it. */
@Component({
  selector: 'app-copyable',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'field', role: 'group', '[attr.aria-label]': 'label()' },
  template: `
    <span class="field-label">{{ label() }}</span>
    <div class="box">
      <code>{{ value() }}</code>
      <button type="button" class="button plain" aria-live="polite" (click)="copy()">{{ action() }}</button>
    </div>
  `,
  styles: `
    .box {
      display: flex;
      align-items: center;
      gap: 8px;
      padding-inline-start: 12px;
      border: var(--hairline);
      border-radius: var(--radius);
      background: var(--wash);
    }
    code {
      flex: 1;
      min-inline-size: 0;
      padding-block: 8px;
      overflow-wrap: anywhere;
      user-select: all;
    }
  `,
})
export class Copyable {
  readonly label = input.required<string>();
  readonly value = input.required<string>();

  protected readonly action = linkedSignal({ source: this.value, computation: () => 'Copy' });

  protected async copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(this.value());
      this.action.set('Copied');
    } catch {
      this.action.set('Select it to copy');
    }
  }
}
