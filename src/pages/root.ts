import { Component, effect, inject, untracked } from '@angular/core';
import { NavigationError, Router, RouterOutlet } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { Identity } from '../data/identity';
import { Installer } from '../providers/installer';
import { Look } from '../services/accounts/look';
import { Session } from '../services/accounts/session';
import { wayIn } from './accounts/sign-in/guards';
import { Feedback } from './shared/feedback/feedback';

const NOT_LOADED = 'That screen could not be loaded. Check your connection, then reload the app.';
const OVERLAYS = 'ion-modal, ion-popover, ion-alert, ion-action-sheet, ion-toast';

/** A plain outlet, so that leaving the shell destroys it and every page that it kept. */
@Component({ selector: 'app-root', imports: [IonApp, RouterOutlet], template: `<ion-app><router-outlet /></ion-app>` })
export class Root {
  private readonly router = inject(Router);
  private readonly session = inject(Session);

  constructor() {
    inject(Look);
    inject(Installer);
    const feedback = inject(Feedback);
    this.router.events.subscribe((event) => {
      if (event instanceof NavigationError) void feedback.toast(NOT_LOADED, 'bad');
    });

    const identity = inject(Identity);
    let before: string | null = null;
    effect(() => {
      const owner = this.session.restricted() ? 'restricted' : identity.owner();
      const now = owner && `${owner} ${this.session.access()}`;
      const was = before;
      before = now;
      if (was && was !== now) untracked(() => this.leave(was.startsWith('restricted')));
    });
  }

  /** Takes the last person's screens away, however their sign-in ended or changed. */
  private leave(wasRestricted: boolean): void {
    for (const overlay of document.querySelectorAll<HTMLIonModalElement>(OVERLAYS)) {
      overlay.canDismiss = true;
      void overlay.dismiss();
    }
    const target = wayIn(this.session, this.router, this.router.navigated ? this.router.url : location.pathname);
    if (target !== true) void this.router.navigateByUrl(target, { replaceUrl: true });
    else if (!wasRestricted) location.reload();
  }
}
