import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { linkParts } from '#models/base/links';

/** Someone's plain text, with its line breaks kept and its web addresses clickable. */
@Component({
  selector: 'app-linked-text',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'prose', dir: 'auto' },
  template: `
    @for (part of parts(); track $index) {
      @if (part.href) {
        <a target="_blank" rel="noopener noreferrer" [href]="part.href">{{ part.text }}</a>
      } @else {
        <span>{{ part.text }}</span>
      }
    }
  `,
  styles: `
    :host {
      display: block;
    }
  `,
})
export class LinkedText {
  readonly text = input.required<string | null>();

  protected readonly parts = computed(() => linkParts(this.text() ?? ''));
}
