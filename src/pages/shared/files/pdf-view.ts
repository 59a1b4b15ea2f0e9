import { ChangeDetectionStrategy, Component, DestroyRef, inject, input, output, resource } from '@angular/core';
import { openPdf } from '../../../providers/pdf';
import { Meter } from '../layout/meter';
import { PdfPageView } from './pdf-page';

/** A PDF's pages, one below another. Android's web view has no viewer of its own. */
@Component({
  selector: 'app-pdf-view',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Meter, PdfPageView],
  template: `
    @if (book.value(); as book) {
      @for (number of book.numbers; track number) {
        <app-pdf-page [pdf]="book.pdf" [number]="number" [usualShape]="book.shape" />
      }
    } @else {
      <app-meter label="Opening" [value]="null" />
    }
  `,
  styles: ':host { display: block; }',
})
export class PdfView {
  readonly file = input.required<Blob>();
  /** It is damaged, or needs a password. */
  readonly failed = output();

  protected readonly book = resource({
    params: this.file,
    loader: async ({ params: file, abortSignal }) => {
      try {
        const pdf = await openPdf(file);
        if (abortSignal.aborted) return void pdf.close();
        this.close();
        this.close = (): void => void pdf.close();
        const numbers = Array.from({ length: pdf.pageCount }, (_, index) => index + 1);
        return { pdf, numbers, shape: (await pdf.page(1)).shape };
      } catch {
        if (!abortSignal.aborted) this.failed.emit();
        return undefined;
      }
    },
  });

  /** Each open document has a worker, which must be ended. */
  private close = (): void => undefined;

  constructor() {
    inject(DestroyRef).onDestroy(() => this.close());
  }
}
