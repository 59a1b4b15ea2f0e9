import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonRouterLinkWithHref } from '@ionic/angular/ion-router-link';
import { ellipsisHorizontal } from 'ionicons/icons';
import { Count } from './count';
import { Menu } from './menu';

/** A phone's tabs. They are links, since each has an address of its own. */
@Component({
  selector: 'app-tab-bar',
  imports: [Count, IonIcon, IonRouterLinkWithHref, RouterLink],
  styleUrl: './tab-bar.scss',
  template: `
    <nav class="tabs" aria-label="Main">
      @for (tab of tabs(); track tab.label) {
        <a [routerLink]="tab.path" routerDirection="root" [attr.aria-current]="tab.isOpen || null">
          <ion-icon [icon]="tab.icon" aria-hidden="true" />
          {{ tab.label }}
          <app-count [value]="tab.count" />
        </a>
      }
    </nav>
  `,
})
export class TabBar {
  protected readonly menu = inject(Menu);

  protected readonly tabs = computed(() => [
    ...this.menu.tabs().map((tab) => ({
      label: tab.heading,
      icon: tab.tabIcon,
      path: tab.screens[0]?.path,
      isOpen: tab === this.menu.tab(),
      count: this.menu.countOn(tab.screens),
    })),
    {
      label: 'More',
      icon: ellipsisHorizontal,
      path: '/more',
      isOpen: !this.menu.tab(),
      count: this.menu.countOn(this.menu.underMore().flatMap(({ screens }) => screens)),
    },
  ]);
}
