import { DestroyRef, ElementRef, inject, signal, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { fromEvent, map } from 'rxjs';

/** As last measured. Measuring while a page is being built would restyle it, half made. */
let remPixels: number | undefined;

export function measureRem(): number {
  return (remPixels = parseFloat(getComputedStyle(document.documentElement).fontSize));
}

/** Whether the calling component is at least this many rem wide, so that larger text also gets the narrow layout. */
export function injectWiderThan(rem: number): Signal<boolean> {
  const isWide = signal(innerWidth >= rem * (remPixels ?? measureRem()));
  const observer = new ResizeObserver(([entry]) => {
    // A page beneath the current one is hidden, and measures nothing.
    if (entry?.contentRect.width) isWide.set(entry.contentRect.width >= rem * measureRem());
  });
  observer.observe(inject<ElementRef<Element>>(ElementRef).nativeElement);
  inject(DestroyRef).onDestroy(() => observer.disconnect());
  return isWide.asReadonly();
}

/** Whether the window has the side menu rather than the tabs. */
export function injectIsDesk(): Signal<boolean> {
  const desk = matchMedia('(min-width: 992px)');
  return toSignal(fromEvent(desk, 'change').pipe(map(() => desk.matches)), { initialValue: desk.matches });
}
