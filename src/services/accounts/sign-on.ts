import { inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { PHONE_STATE_PREFIX, SIGN_ON_RETURN_PATH, signOnApi } from '#models/accounts/sign-on.api';
import { Api } from '../../data/api';
import { AppState } from '../../providers/app-state';
import { SystemBrowser } from '../../providers/system-browser';
import { DeviceNotes, type SignOnVisit } from '../../storage/device-notes';

/** Another app could claim this scheme, so it carries only the provider's answer, which is useless without the flow. */
const PHONE_RETURN = `campusportal:/${SIGN_ON_RETURN_PATH}`;

/** Leaves for the single sign-on provider, and remembers why. */
@Injectable({ providedIn: 'root' })
export class SignOn {
  private readonly api = inject(Api);
  private readonly browser = inject(SystemBrowser);
  private readonly notes = inject(DeviceNotes);

  constructor() {
    const router = inject(Router);
    inject(AppState).whenOpenedByLink((url) => {
      if (!url.startsWith(`${PHONE_RETURN}?`)) return;
      void this.browser.close();
      void router.navigateByUrl(SIGN_ON_RETURN_PATH + url.slice(PHONE_RETURN.length));
    });
  }

  async leaveToSignIn(next: string): Promise<void> {
    const { url, flow } = await this.api.call(signOnApi.start, { phone: this.browser.isOffered });
    await this.leave(url, { purpose: 'sign-in', flow, next });
  }

  async leaveToLink(password: string | undefined): Promise<void> {
    const { url, flow } = await this.api.call(signOnApi.startLink, { password, phone: this.browser.isOffered });
    await this.leave(url, { purpose: 'link', flow, next: '/security' });
  }

  /** The link back into the phone app, if this is the browser that it opened. */
  handBack(response: string): string | undefined {
    const isForPhone = new URLSearchParams(response).get('state')?.startsWith(PHONE_STATE_PREFIX);
    return isForPhone && !this.browser.isOffered ? `${PHONE_RETURN}?${response}` : undefined;
  }

  /** The visit that this device began. It is given once. */
  takeVisit(): SignOnVisit | null {
    const visit = this.notes.get('signOnVisit');
    this.notes.set('signOnVisit', null);
    return visit;
  }

  private async leave(url: string, visit: SignOnVisit): Promise<void> {
    this.notes.set('signOnVisit', visit);
    if (this.browser.isOffered) await this.browser.open(url);
    else location.assign(url);
  }
}
