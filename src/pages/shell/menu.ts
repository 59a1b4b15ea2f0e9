import { afterRenderEffect, computed, ElementRef, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { filter, map } from 'rxjs';
import { screenAt, sectionsFor, type Screen } from '../../config/navigation';
import { Outbox } from '../../data/outbox';
import { Badges } from '../../services/badges';
import { Session } from '../../services/session';

/** The signed-in role's screens, and which of them is open. */
@Injectable({ providedIn: 'root' })
export class Menu {
  private readonly session = inject(Session);
  private readonly router = inject(Router);
  private readonly badges = inject(Badges);
  private readonly outbox = inject(Outbox);
  private readonly url = toSignal(
    this.router.events.pipe(
      filter((event) => event instanceof NavigationEnd),
      map((event) => event.urlAfterRedirects),
    ),
    { initialValue: this.router.url },
  );

  readonly path = computed(() => this.url().replace(/[?#].*/, ''));
  readonly sections = computed(() => {
    const role = this.session.role();
    return role ? sectionsFor(role) : [];
  });
  readonly tabs = computed(() => this.sections().filter(({ tabIcon }) => tabIcon));
  readonly underMore = computed(() => this.sections().filter(({ tabIcon }) => !tabIcon));
  readonly screen = computed(() => screenAt(this.sections(), this.path()));
  /** Undefined under More. */
  readonly tab = computed(() => this.tabs().find(({ screens }) => screens.some((each) => each === this.screen())));

  countOn(screens: Screen[]): number {
    // The bell on every page already shows how many notifications are unread.
    const counts = screens.filter(({ path }) => path !== '/notifications').map(({ path }) =>
      path === '/outbox' ? this.outbox.needsAttention().length : this.badges.of(path),
    );
    return counts.reduce((sum, count) => sum + count, 0);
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
