import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronForward } from 'ionicons/icons';
import { Page } from '../shared/layout/page';
import { Count } from './count';
import { Menu } from './menu';

@Component({
  selector: 'app-more',
  imports: [Count, IonIcon, Page, RouterLink],
  template: `
    <app-page heading="More" narrow>
      @for (section of menu.underMore(); track section.heading) {
        <section class="stack tight">
          <h2 class="eyebrow">{{ section.heading }}</h2>
          <div class="sheet rows">
            @for (screen of section.screens; track screen.path) {
              <a class="row" [routerLink]="screen.path">
                <ion-icon class="soft lead" [icon]="screen.icon" aria-hidden="true" />
                <span class="grow">{{ screen.label }}</span>
                <app-count [value]="menu.countOn([screen])" />
                <ion-icon class="soft" [icon]="chevron" aria-hidden="true" />
              </a>
            }
          </div>
        </section>
      }
    </app-page>
  `,
  styles: `
    .row {
      flex-wrap: nowrap;
    }
    .lead {
      font-size: 1.25rem;
    }
  `,
})
export class MorePage {
  protected readonly menu = inject(Menu);
  protected readonly chevron = chevronForward;
}
