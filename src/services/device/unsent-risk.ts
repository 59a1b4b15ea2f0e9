import { computed, inject, Injectable } from '@angular/core';
import { Outbox } from '../../data/outbox';
import { Installer } from '../../providers/installer';
import { Session } from '../accounts/session';

/** Says when unsent work is not safe on this device, and asks before a shared computer's tab closes on it. */
@Injectable({ providedIn: 'root' })
export class UnsentRisk {
  private readonly outbox = inject(Outbox);
  private readonly session = inject(Session);
  private readonly isClearedWhenIdle = inject(Installer).isClearedWhenIdle;
  private readonly hasWork = computed(() => this.outbox.unsent().length + this.outbox.needsAttention().length > 0);

  readonly warning = computed(() => {
    if (!this.hasWork()) return undefined;
    if (this.session.isShared()) return 'Keep this tab open: unsent work is lost when it closes.';
    if (this.isClearedWhenIdle)
      return 'Safari deletes unsent work after 7 days without a visit. Come back online before then.';
    return undefined;
  });

  constructor() {
    addEventListener('beforeunload', (event) => {
      if (this.session.isShared() && this.hasWork()) event.preventDefault();
    });
  }
}
