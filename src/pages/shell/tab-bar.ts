import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonRouterLinkWithHref } from '@ionic/angular/ion-router-link';
import { ellipsisHorizontal } from 'ionicons/icons';
import { Count } from './count';
import { keepCurrentLinkInView, Menu } from './menu';

/** A phone's tabs, and above them the open tab's screens. They are links, since each has an address of its own. */
@Component({
  selector: 'app-tab-bar',
  imports: [Count, IonIcon, IonRouterLinkWithHref, RouterLink],
  styleUrl: './tab-bar.scss',
  template: `
    @if (siblings().length > 1) {
      <nav class="siblings" [attr.aria-label]="menu.tab()?.heading">
        @for (screen of siblings(); track screen.path) {
          <a
            [routerLink]="screen.path"
            routerDirection="root"
            [attr.aria-current]="screen === menu.screen() ? 'page' : null"
          >
            {{ screen.label }} <app-count [value]="menu.countOn([screen])" />
          </a>
        }
      </nav>
    }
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

  /** Only on a tab's own screens: a record that is open gets the room. */
  protected readonly siblings = computed(
    () => (this.menu.screen()?.path === this.menu.path() && this.menu.tab()?.screens) || [],
  );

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

  constructor() {
    keepCurrentLinkInView();
  }
}
