import { DestroyRef, ElementRef, inject, signal, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { fromEvent, map } from 'rxjs';

/** Whether the calling component is at least this many rem wide, so that larger text also gets the narrow layout. */
export function injectWiderThan(rem: number): Signal<boolean> {
  const fits = (pixels: number): boolean =>
    pixels >= rem * parseFloat(getComputedStyle(document.documentElement).fontSize);
  const isWide = signal(fits(innerWidth));
  const observer = new ResizeObserver(([entry]) => {
    // A page beneath the current one is hidden, and measures nothing.
    if (entry?.contentRect.width) isWide.set(fits(entry.contentRect.width));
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
