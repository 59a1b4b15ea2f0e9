import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonRouterLinkWithHref } from '@ionic/angular/ion-router-link';
import { ROLE_LABELS } from '#models/roles';
import { Session } from '../../services/session';
import { Count } from './count';
import { keepCurrentLinkInView, Menu } from './menu';

@Component({
  selector: 'app-side-menu',
  imports: [Count, IonIcon, IonRouterLinkWithHref, RouterLink],
  styleUrl: './side-menu.scss',
  template: `
    <nav aria-label="Main">
      <p class="institution serif">{{ session.institution()?.name }}</p>
      <div class="sections">
        @for (section of menu.sections(); track section.heading) {
          <div role="group" [attr.aria-label]="section.heading">
            @if (!$first) {
              <p class="eyebrow" aria-hidden="true">{{ section.heading }}</p>
            }
            @for (screen of section.screens; track screen.path) {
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

  constructor() {
    keepCurrentLinkInView();
  }
}
