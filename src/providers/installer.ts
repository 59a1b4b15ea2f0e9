import { computed, Injectable, signal } from '@angular/core';
import { isPhoneApp } from './platform';

type InstallOffer = Event & { prompt(): Promise<unknown> };

/** The browser's offer to install the web app. It comes once, early, so this listens from the start. */
@Injectable({ providedIn: 'root' })
export class Installer {
  private readonly offer = signal<InstallOffer | undefined>(undefined);

  readonly isOffered = computed(() => this.offer() !== undefined);
  /** An iPhone or iPad makes no offer. `standalone` exists only in Apple's browsers, and is true once installed. */
  readonly isByHand =
    !isPhoneApp() && (navigator as { standalone?: boolean }).standalone === false && navigator.maxTouchPoints > 0;
  /** Apple's browsers delete all that a site has stored after a week without a visit, unless it is installed. */
  readonly isClearedWhenIdle =
    !isPhoneApp() && navigator.vendor.startsWith('Apple') && !matchMedia('(display-mode: standalone)').matches;

  constructor() {
    addEventListener('beforeinstallprompt', (event) => this.offer.set(event as InstallOffer));
    addEventListener('appinstalled', () => this.offer.set(undefined));
  }

  async install(): Promise<void> {
    const offer = this.offer();
    this.offer.set(undefined);
    await offer?.prompt();
  }
}
