import { inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { sectionsFor } from '../../config/navigation';
import { needsCollege } from '../../config/server';
import { AppState } from '../../providers/app-state';
import { Session } from '../accounts/session';

const OPEN_DIALOGS = 'ion-modal:not(.overlay-hidden)';
const OPEN_MENU_BUTTON = '[aria-haspopup="menu"][aria-expanded="true"]';
const HEADER_BACK = 'ion-router-outlet > :not(.ion-page-hidden) ion-back-button';
const PAGE_BENEATH = 'ion-router-outlet > .ion-page-hidden';

/** Android's Back: closes what is on top, then goes up a screen, then to Home, and from there leaves the app. */
@Injectable({ providedIn: 'root' })
export class BackButton {
  private readonly app = inject(AppState);
  private readonly router = inject(Router);
  private readonly navigation = inject(NavController);
  private readonly session = inject(Session);

  constructor() {
    this.app.whenBackIsPressed(() => void this.goBack());
  }

  /** Each step is one that the person could tap, so each asks before it loses typed text. */
  private async goBack(): Promise<void> {
    const [dialog] = [...document.querySelectorAll<HTMLIonModalElement>(OPEN_DIALOGS)].sort(
      (a, b) => Number(b.style.zIndex) - Number(a.style.zIndex),
    );
    const menuButton = document.querySelector<HTMLElement>(OPEN_MENU_BUTTON);
    const headerBack = document.querySelector<HTMLElement>(HEADER_BACK);
    const path = this.router.url.replace(/[?#].*/, '');
    const start = this.session.user() ? '/home' : '/sign-in';

    if (menuButton) menuButton.click();
    else if (dialog) void dialog.dismiss(undefined, 'backdrop');
    else if (path === start || this.session.restricted() || needsCollege()) void this.app.leave();
    else if (headerBack) headerBack.click();
    else if (!this.isTab(path) && document.querySelector(PAGE_BENEATH)) await this.navigation.pop();
    else await this.navigation.navigateRoot(start);
  }

  private isTab(path: string): boolean {
    const tabs = sectionsFor(this.session.user()).filter(({ tabIcon }) => tabIcon);
    return path === '/more' || tabs.some(({ screens }) => screens.some((screen) => screen.path === path));
  }
}
