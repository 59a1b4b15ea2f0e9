import { Component, computed, inject } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { alertCircleOutline, cloudOfflineOutline, paperPlaneOutline } from 'ionicons/icons';
import { map, of, switchMap, timer } from 'rxjs';
import { Connection } from '../../data/connection';
import { Outbox } from '../../data/outbox';
import { UnsentRisk } from '../../services/device/unsent-risk';
import { Updates } from '../../services/device/updates';
import { UnsavedWork } from '../shared/forms/unsaved-work';

/** Every write passes through the outbox, and one that is sent at once should not make the page jump. */
const WORTH_MENTIONING_AFTER_MS = 2_000;

@Component({
  selector: 'app-sync-banner',
  imports: [IonIcon, RouterLink],
  host: { role: 'status', '[class.shown]': 'offline() || refused() || showUnsent() || updates.isReady()' },
  template: `
    @if (offline()) {
      <p><ion-icon [icon]="icons.offline" aria-hidden="true" />Offline – showing saved data</p>
    }
    @if (refused(); as count) {
      <a class="bad" routerLink="/outbox">
        <ion-icon [icon]="icons.refused" aria-hidden="true" />{{ count }} {{ count === 1 ? 'needs' : 'need' }} attention
      </a>
    } @else if (showUnsent()) {
      <a routerLink="/outbox"><ion-icon [icon]="icons.unsent" aria-hidden="true" />{{ unsent() }} unsent</a>
    }
    @if ((showUnsent() || refused()) && risk.warning(); as warning) {
      <p class="risk">{{ warning }}</p>
    }
    @if (updates.isReady()) {
      <p class="info">
        A new version is ready<button type="button" class="button plain" (click)="update()">Update now</button>
      </p>
    }
  `,
  styles: `
    :host(.shown) {
      display: flex;
      flex-wrap: wrap;
      justify-content: center;
      column-gap: 16px;
      padding: var(--ion-safe-area-top, 0) 8px 0;
      border-block-end: var(--hairline);
      background: color-mix(in srgb, var(--warn) 12%, var(--sheet));
      color: var(--warn);
      font-size: min(var(--text-small), 4.6vw);
      font-weight: 600;
    }
    p,
    a {
      display: flex;
      align-items: center;
      gap: 6px;
      min-block-size: 32px;
    }
    a {
      min-block-size: var(--target);
    }
    .risk {
      justify-content: center;
      inline-size: 100%;
      padding-block-end: 4px;
      font-weight: 400;
      text-align: center;
    }
    a:not(.bad) {
      color: inherit;
    }
    ion-icon {
      font-size: 1.25em;
    }
  `,
})
export class SyncBanner {
  private readonly connection = inject(Connection);
  private readonly outbox = inject(Outbox);
  private readonly unsavedWork = inject(UnsavedWork);

  protected readonly risk = inject(UnsentRisk);
  protected readonly updates = inject(Updates);
  protected readonly icons = { offline: cloudOfflineOutline, refused: alertCircleOutline, unsent: paperPlaneOutline };
  protected readonly offline = computed(() => !this.connection.online());
  protected readonly refused = computed(() => this.outbox.needsAttention().length);
  protected readonly unsent = computed(() => this.outbox.unsent().length);
  private readonly isSlow = toSignal(
    toObservable(computed(() => this.unsent() > 0)).pipe(
      switchMap((any) => (any ? timer(WORTH_MENTIONING_AFTER_MS).pipe(map(() => true)) : of(false))),
    ),
  );
  protected readonly showUnsent = computed(() => this.unsent() > 0 && (this.offline() || this.isSlow()));

  /** Queued work is on the device, and outlives the reload. */
  protected async update(): Promise<void> {
    if (await this.unsavedWork.mayDiscard()) location.reload();
  }
}
