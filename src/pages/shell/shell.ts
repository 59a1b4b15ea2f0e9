import { Component, inject } from '@angular/core';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { BACKGROUND_SERVICES } from '../../services/background';
import { Prefetcher } from '../../services/prefetch/prefetcher';
import { SearchDialog } from '../insights/search/search-dialog';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { injectIsDesk } from '../shared/layout/width';
import { SideMenu } from './side-menu';
import { SyncBanner } from './sync-banner';
import { TabBar } from './tab-bar';

/** The frame around every signed-in screen. */
@Component({
  selector: 'app-shell',
  imports: [IonRouterOutlet, SearchDialog, SideMenu, SyncBanner, TabBar],
  host: { '[attr.data-offline-ready]': 'prefetcher.ready()' },
  template: `
    <button type="button" class="button primary skip desk-only" (click)="skipTo(pages)">Skip to content</button>
    @if (isDesk()) {
      <app-side-menu />
    }
    <div class="column">
      <app-sync-banner />
      <div #pages class="pages" tabindex="-1"><ion-router-outlet /></div>
      @if (!isDesk()) {
        <app-tab-bar />
      }
    </div>
    <app-search-dialog />
  `,
  styleUrl: './shell.scss',
})
export class Shell {
  protected readonly prefetcher = inject(Prefetcher);
  protected readonly isDesk = injectIsDesk();

  constructor() {
    for (const service of BACKGROUND_SERVICES) inject(service);
    // Not put off with other background work: without this code, a write cannot be queued.
    void inject(Feedback).preload();
    void inject(Writer).preload();
  }

  protected skipTo(pages: HTMLElement): void {
    pages.focus();
  }
}
