import {
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  ViewEncapsulation,
  effect,
  inject,
  input,
} from '@angular/core';
import type { TextFormat } from '#models/files/formatted-text';
import { Downloads } from '../../../services/files/downloads';

/** Someone's Markdown or imported HTML, with maths, through the one allow-list. Its libraries load on first use. */
@Component({
  selector: 'app-formatted-text',
  changeDetection: ChangeDetectionStrategy.OnPush,
  // The elements inside are not Angular's, so they carry no scoping attribute.
  encapsulation: ViewEncapsulation.None,
  host: { dir: 'auto' },
  template: '',
  styleUrl: './formatted-text.scss',
})
export class FormattedText {
  readonly text = input.required<string | null | undefined>();
  readonly format = input<TextFormat>('markdown');

  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly downloads = inject(Downloads);

  constructor() {
    effect((onCleanup) => {
      const stop = new AbortController();
      onCleanup(() => stop.abort());
      void this.show(this.text() ?? '', this.format(), stop.signal);
    });
  }

  private async show(text: string, format: TextFormat, signal: AbortSignal): Promise<void> {
    // If the libraries cannot be fetched, the text can still be read as it was typed.
    const nodes = await import('../../../providers/formatted-text/render')
      .then(({ renderText }) => renderText(text, format))
      .catch(() => text);
    if (signal.aborted) return;
    this.element.classList.toggle('prose', nodes === text);
    this.element.replaceChildren(nodes);
    for (const picture of this.element.querySelectorAll<HTMLImageElement>('img[data-file]'))
      this.load(picture, signal).catch(() => picture.replaceWith(`[This picture is not available. ${picture.alt}]`));
  }

  private async load(picture: HTMLImageElement, signal: AbortSignal): Promise<void> {
    const bytes = await this.downloads.bytesOf(picture.dataset['file'] ?? '', { signal });
    // Without a type, the address can never be opened as a page in the portal's origin.
    picture.src = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
    signal.addEventListener('abort', () => URL.revokeObjectURL(picture.src));
  }
}
