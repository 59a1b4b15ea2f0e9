import { Component, computed, inject, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonRouterLinkWithHref } from '@ionic/angular/ion-router-link';
import { chevronDown } from 'ionicons/icons';
import { ROLE_LABELS } from '#models/access/roles';
import type { Section } from '../../config/navigation';
import { Session } from '../../services/accounts/session';
import { Count } from './count';
import { keepCurrentLinkInView, Menu } from './menu';
import { Logo } from '../shared/layout/logo';

/** More links than this do not fit a laptop's screen. */
const MOST_UNFOLDED = 20;

@Component({
  selector: 'app-side-menu',
  imports: [Count, IonIcon, IonRouterLinkWithHref, Logo, RouterLink],
  styleUrl: './side-menu.scss',
  template: `
    <nav aria-label="Main">
      <p class="institution serif"><app-logo />{{ session.institution()?.name }}</p>
      <div class="sections">
        @for (section of menu.sections(); track section.heading) {
          <div role="group" [attr.aria-label]="section.heading">
            @if (!$first && folds()) {
              <button type="button" class="fold" [attr.aria-expanded]="isOpen(section)" (click)="toggle(section)">
                <span class="grow">{{ section.heading }}</span>
                <app-count [value]="isOpen(section) ? 0 : menu.countOn(section.screens)" />
                <ion-icon [icon]="chevron" aria-hidden="true" />
              </button>
            } @else if (!$first) {
              <p class="eyebrow" aria-hidden="true">{{ section.heading }}</p>
            }
            @for (screen of $first || isOpen(section) ? section.screens : []; track screen.path) {
              <a
                [routerLink]="screen.path"
                routerDirection="root"
                [attr.aria-current]="screen === menu.screen() ? 'page' : null"
              >
                <ion-icon [icon]="screen.icon" aria-hidden="true" />
                <span class="grow">{{ screen.label }}</span>
                <app-count [value]="menu.countOn([screen])" />
              </a>
            }
          </div>
        }
      </div>
      @if (session.user(); as user) {
        <a class="person" routerLink="/settings" routerDirection="root">
          <span class="strong">{{ user.name }}</span>
          <span class="soft small">{{ roleLabels[user.role] }}</span>
        </a>
      }
    </nav>
  `,
})
export class SideMenu {
  protected readonly session = inject(Session);
  protected readonly menu = inject(Menu);
  protected readonly roleLabels = ROLE_LABELS;
  protected readonly chevron = chevronDown;
  protected readonly folds = computed(
    () => this.menu.sections().flatMap(({ screens }) => screens).length > MOST_UNFOLDED,
  );

  /** One section at a time: that of the open screen, until another is chosen. */
  private readonly unfolded = linkedSignal(() => {
    const screen = this.menu.screen();
    return this.menu.sections().find(({ screens }) => screens.some((each) => each === screen));
  });

  constructor() {
    keepCurrentLinkInView();
  }

  protected isOpen(section: Section): boolean {
    return !this.folds() || this.unfolded() === section;
  }

  protected toggle(section: Section): void {
    this.unfolded.update((open) => (open === section ? undefined : section));
  }
}
