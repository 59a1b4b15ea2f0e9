import { Component, input } from '@angular/core';

@Component({
  selector: 'app-count',
  host: { '[hidden]': '!value()' },
  template: `{{ value() > 99 ? '99+' : value() }}<span class="visually-hidden"> waiting</span>`,
  styles: `
    :host {
      position: relative;
      min-inline-size: 18px;
      padding-inline: 5px;
      border-radius: 9px;
      background: var(--accent);
      color: var(--on-accent);
      font: 600 12px / 18px var(--sans);
      text-align: center;
    }
  `,
})
export class Count {
  readonly value = input.required<number>();
}
