import { effect, inject, Injectable, untracked } from '@angular/core';
import { auditTime, filter } from 'rxjs';
import { authApi } from '#models/accounts/auth.api';
import { TIMING } from '../config/timing';
import { Api } from '../data/api';
import { Changes, touches } from '../data/changes';
import { EventStream } from '../data/event-stream';
import { Identity } from '../data/identity';
import { OutboxSender } from '../data/outbox-sender';
import { AppState } from '../providers/app-state';
import { DeviceNetwork } from '../providers/network';
import { Session } from './accounts/session';

/** Sends the outbox and listens for changes: at start, sign-in, reconnect and resume. */
@Injectable({ providedIn: 'root' })
export class Sync {
  private readonly api = inject(Api);
  private readonly identity = inject(Identity);
  private readonly session = inject(Session);
  private readonly sender = inject(OutboxSender);
  private readonly events = inject(EventStream);
  private readonly network = inject(DeviceNetwork);
  private readonly app = inject(AppState);

  constructor() {
    let lastOwner: string | null = null;
    effect((onCleanup) => {
      const owner = this.session.restricted() ? null : this.identity.owner();
      const followsGap = owner === lastOwner;
      lastOwner = owner;
      // A change of network starts this again. Having none is only a hint, so the server is tried anyway.
      this.network.connected();
      if (!owner) return;
      untracked(() => void this.sender.flush());
      // A browser allows a site six connections, so tabs in the background must not each hold one.
      if (!this.app.inFront()) return;
      const stop = new AbortController();
      onCleanup(() => stop.abort());
      untracked(() => void this.events.listen(owner, stop.signal, followsGap));
    });

    const { stream } = inject(Changes);
    stream.pipe(filter(({ tags }) => tags === 'all')).subscribe(() => void this.sender.flush());
    stream
      .pipe(
        filter((change) => touches(change, authApi.me.tags)),
        auditTime(TIMING.gatherChangesMs),
      )
      .subscribe(() => void this.refreshAccount());
  }

  private async refreshAccount(): Promise<void> {
    const owner = this.identity.owner();
    // On failure the remembered account stands until the next change or renewal.
    const account = await this.api.call(authApi.me, {}).catch(() => undefined);
    if (account && owner === this.identity.owner()) this.identity.update(account);
  }
}
