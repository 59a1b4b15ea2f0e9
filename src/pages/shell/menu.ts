import { afterRenderEffect, computed, ElementRef, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { filter, map } from 'rxjs';
import { screenAt, sectionsFor, type Screen } from '../../config/navigation';
import { Outbox } from '../../data/outbox';
import { Session } from '../../services/accounts/session';

/** The signed-in role's screens, and which of them is open. */
@Injectable({ providedIn: 'root' })
export class Menu {
  private readonly session = inject(Session);
  private readonly router = inject(Router);
  private readonly outbox = inject(Outbox);
  private readonly url = toSignal(
    this.router.events.pipe(
      filter((event) => event instanceof NavigationEnd),
      map((event) => event.urlAfterRedirects),
    ),
    { initialValue: this.router.url },
  );

  readonly path = computed(() => this.url().replace(/[?#].*/, ''));
  readonly sections = computed(() => sectionsFor(this.session.user()));
  readonly tabs = computed(() => this.sections().filter(({ tabIcon }) => tabIcon));
  readonly underMore = computed(() => this.sections().filter(({ tabIcon }) => !tabIcon));
  readonly screen = computed(() => screenAt(this.sections(), this.path()));
  /** Undefined under More. */
  readonly tab = computed(() => this.tabs().find(({ screens }) => screens.some((each) => each === this.screen())));

  /** Refused work, which only its owner can put right. Unread notifications are counted on the bell. */
  countOn(screens: Screen[]): number {
    return screens.some(({ path }) => path === '/outbox') ? this.outbox.needsAttention().length : 0;
  }
}

/** For a menu that scrolls. */
export function keepCurrentLinkInView(): void {
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const menu = inject(Menu);
  afterRenderEffect(() => {
    menu.path();
    host.querySelector('[aria-current="page"]')?.scrollIntoView({ block: 'nearest' });
  });
}
