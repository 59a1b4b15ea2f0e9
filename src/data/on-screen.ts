import { ElementRef, inject } from '@angular/core';
import { fromEvent, merge, type Observable } from 'rxjs';

export interface Presence {
  isOnScreen: () => boolean;
  /** Emits when it may have come back. */
  returns: Observable<unknown>;
}

/** Ionic keeps the pages beneath the current one alive but hidden. A service is on screen whenever the app is. */
export function injectPresence(): Presence {
  const host = inject<ElementRef<Element>>(ElementRef, { optional: true })?.nativeElement;
  return {
    isOnScreen: () => !document.hidden && !host?.closest('.ion-page-hidden'),
    returns: merge(
      fromEvent(document, 'visibilitychange'),
      fromEvent(document, 'ionViewWillEnter', { capture: true }),
      fromEvent(document, 'ionViewDidEnter', { capture: true }),
    ),
  };
}
