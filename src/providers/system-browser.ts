import { Injectable } from '@angular/core';
import { isPhoneApp } from './platform';

/** The phone's own browser, for pages that may not work inside the app's web view. */
@Injectable({ providedIn: 'root' })
export class SystemBrowser {
  /** On the web, the app is in it already. */
  readonly isOffered = isPhoneApp();

  async open(url: string): Promise<void> {
    const { Browser } = await import('@capacitor/browser');
    await Browser.open({ url });
  }

  /** Only iOS lets an app close it. */
  async close(): Promise<void> {
    const { Browser } = await import('@capacitor/browser');
    await Browser.close().catch(() => undefined);
  }
}
