import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { Router } from '@angular/router';
import { notificationsApi } from '#models/messages/notifications.api';
import { Api } from '../../data/api';
import { Connection } from '../../data/connection';
import { query } from '../../data/query';
import { DevicePush, type PushPermission } from '../../providers/push';
import { Notifications } from './notifications';
import { Session } from '../accounts/session';

export type PushState = Exclude<PushPermission, 'granted'> | 'notSetUp' | 'on' | 'failed';

/** Keeps this device's push token bound to the current sign-in. Whatever fails here, the in-app list still works. */
@Injectable({ providedIn: 'root' })
export class Push {
  private readonly api = inject(Api);
  private readonly device = inject(DevicePush);
  private readonly session = inject(Session);
  private readonly settings = query(notificationsApi.pushSettings, () => (this.session.restricted() ? undefined : {}), {
    background: true,
  });
  private readonly permission = signal<PushPermission>('unasked');
  private readonly failed = signal(false);

  private readonly isSetUp = computed(() => {
    const settings = this.settings.data();
    return settings !== undefined && settings.enabled && (this.device.platform !== 'web' || settings.web !== null);
  });

  readonly state = computed<PushState>(() => {
    const permission = this.permission();
    if (this.session.isShared()) return 'unsupported';
    if (permission !== 'denied' && !this.isSetUp()) return 'notSetUp';
    if (permission !== 'granted') return permission;
    return this.failed() ? 'failed' : 'on';
  });

  constructor() {
    const { online } = inject(Connection);
    const router = inject(Router);
    const notifications = inject(Notifications);
    effect(() => {
      // A change of password starts a new sign-in, which the token must be bound to again.
      this.session.signInCount();
      if (this.settings.data() && online()) untracked(() => void this.register());
    });
    this.device.tokenChanges.subscribe(() => void this.register());
    this.device.whenTapped(({ id, link }) => {
      void router.navigateByUrl(link);
      void notifications.markRead(id);
    });
    // The server unbinds the token with the sign-in, so signing out does not wait for Firebase.
    this.session.whenEnded(async () => void this.device.forget().catch(() => undefined));
  }

  /** Call it from a tap: browsers ignore a request that no gesture led to. */
  async turnOn(): Promise<void> {
    await this.device.ask();
    await this.register();
  }

  async register(): Promise<void> {
    try {
      // A phone's plugin is left alone where push is not set up, as the build may have no Firebase files.
      if (this.isSetUp() || this.device.platform === 'web') this.permission.set(await this.device.permission());
      if (!this.isSetUp() || this.session.isShared() || this.permission() !== 'granted') return;
      const token = await this.device.token(this.settings.data()?.web ?? null);
      await this.api.call(notificationsApi.registerDevice, { token, platform: this.device.platform });
      this.failed.set(false);
    } catch {
      this.failed.set(true);
    }
  }
}
