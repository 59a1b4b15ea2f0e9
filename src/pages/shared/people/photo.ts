import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { filesApi } from '#models/files/files.api';
import { Api } from '../../../data/api';

/** A student's photo beside their name, or their initials until it has come. Set `--size` for its width. */
@Component({
  selector: 'app-photo',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'serif', 'aria-hidden': 'true', '[attr.data-initials]': 'address() ? null : initials()' },
  template: `
    @if (address(); as address) {
      <img alt="" [src]="address" />
    }
  `,
  styles: `
    :host {
      display: inline-grid;
      flex: none;
      place-items: center;
      inline-size: var(--size, 32px);
      block-size: calc(var(--size, 32px) * 1.25);
      border: var(--hairline);
      border-radius: 3px;
      background: var(--wash);
      color: var(--ink-soft);
      font-size: calc(var(--size, 32px) * 0.38);
      overflow: clip;
      vertical-align: middle;
    }
    :host([data-initials])::before {
      content: attr(data-initials);
    }
    img {
      inline-size: var(--size, 32px);
      block-size: calc(var(--size, 32px) * 1.25);
      object-fit: cover;
    }
  `,
})
export class Photo {
  readonly fileId = input.required<string | null | undefined>();
  readonly name = input.required<string>();

  protected readonly address = signal('');
  protected readonly initials = computed(() => {
    const letters = this.name()
      .split(/\s+/)
      .map(([letter = '']) => letter);
    return letters.filter((_, index) => index === 0 || index === letters.length - 1).join('');
  });

  constructor() {
    const api = inject(Api);
    effect((onCleanup) => {
      const [id, stop] = [this.fileId(), new AbortController()];
      onCleanup(() => {
        stop.abort();
        URL.revokeObjectURL(untracked(this.address));
        this.address.set('');
      });
      if (!id) return;
      // Without a connection the initials stay.
      untracked(() => api.download(filesApi.download, { id }, { signal: stop.signal })).then(
        (file) => this.address.set(URL.createObjectURL(file)),
        () => undefined,
      );
    });
  }
}
