import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  ElementRef,
  ViewEncapsulation,
  effect,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import type { Pdf } from '../../../providers/pdf';

/** One page. It is drawn only while it is near the screen, so that a long book fits in a cheap phone's memory. */
@Component({
  selector: 'app-pdf-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  // pdf.js makes the elements inside, so they carry no scoping attribute.
  encapsulation: ViewEncapsulation.None,
  host: { role: 'group', '[attr.aria-label]': '"Page " + number()', '[style.aspect-ratio]': 'shape()' },
  template: '',
  styleUrl: './pdf-page.scss',
})
export class PdfPageView {
  readonly pdf = input.required<Pdf>();
  readonly number = input.required<number>();
  /** Holds its place until its own shape is known. */
  readonly usualShape = input.required<number>();

  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly isNear = signal(false);
  private readonly width = signal(0);
  protected readonly shape = linkedSignal(this.usualShape);

  constructor() {
    effect((onCleanup) => {
      const root = this.element.closest('[data-scrolls]');
      const nearness = new IntersectionObserver((entries) => this.isNear.set(entries.at(-1)?.isIntersecting ?? false), {
        root,
        rootMargin: '150% 0px',
      });
      nearness.observe(this.element);
      onCleanup(() => nearness.disconnect());
    });
    const size = new ResizeObserver(() => this.width.set(this.element.clientWidth));
    size.observe(this.element);
    inject(DestroyRef).onDestroy(() => size.disconnect());

    effect((onCleanup) => {
      let isWanted = true;
      onCleanup(() => (isWanted = false));
      if (!this.isNear() || this.width() === 0) return this.element.replaceChildren();
      void this.draw(this.pdf(), this.width())
        .catch(() => ['This page cannot be shown.'])
        .then((layers) => isWanted && this.element.replaceChildren(...layers));
    });
  }

  private async draw(pdf: Pdf, width: number): Promise<HTMLElement[]> {
    const page = await pdf.page(this.number());
    this.shape.set(page.shape);
    return page.draw(width, (number) => this.element.parentElement?.children[number - 1]?.scrollIntoView());
  }
}
