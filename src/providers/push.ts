import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { FirebaseMessaging, Importance } from '@capacitor-firebase/messaging';
import { Subject } from 'rxjs';
import { PUSH_CHANNEL, type Platform, type WebPush } from '#models/messages/notifications.api';

export type PushPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';

/** The device's side of Firebase Cloud Messaging. */
@Injectable({ providedIn: 'root' })
export class DevicePush {
  readonly platform = Capacitor.getPlatform() as Platform;
  readonly tokenChanges = new Subject<void>();
  private started: Promise<void> | undefined;

  /** A browser is asked directly: the plugin would load Firebase, and calls an unsupported browser "denied". */
  async permission(): Promise<PushPermission> {
    if (this.platform === 'web' && !('Notification' in window && 'PushManager' in window)) return 'unsupported';
    const state =
      this.platform === 'web' ? Notification.permission : (await FirebaseMessaging.checkPermissions()).receive;
    return state === 'granted' || state === 'denied' ? state : 'unasked';
  }

  /**
   * The plugin holds the tap that started the app until something listens, and listening needs neither Firebase nor a
   * connection. In a browser, the service worker opens the link instead.
   */
  whenTapped(listener: (notification: { id: string; link: string }) => void): void {
    if (this.platform === 'web') return;
    void FirebaseMessaging.addListener('notificationActionPerformed', ({ notification }) => {
      const { id, link } = (notification.data ?? {}) as { id?: string; link?: string };
      if (id && link) listener({ id, link });
    });
  }

  async ask(): Promise<void> {
    await (this.platform === 'web' ? Notification.requestPermission() : FirebaseMessaging.requestPermissions());
  }

  /** Rejects when the app was built without its Firebase files, or Firebase cannot be reached. */
  async token(web: WebPush | null): Promise<string> {
    await (this.started ??= this.start(web).catch((error: unknown) => {
      this.started = undefined;
      throw error;
    }));
    return (await FirebaseMessaging.getToken({ vapidKey: web?.vapidKey })).token;
  }

  /** Makes the token useless, and clears what is on the lock screen, for the next person on this device. */
  async forget(): Promise<void> {
    if (this.platform !== 'web') await FirebaseMessaging.removeAllDeliveredNotifications();
    if (!this.started) return;
    if (this.platform === 'web') {
      for (const worker of await navigator.serviceWorker.getRegistrations()) {
        for (const shown of await worker.getNotifications()) shown.close();
      }
    }
    await FirebaseMessaging.deleteToken();
  }

  private async start(web: WebPush | null): Promise<void> {
    if (this.platform === 'web') {
      if (web) (await import('firebase/app')).initializeApp(web);
      return;
    }
    if (this.platform === 'android') {
      // The plugin's defaults give no pop-up and no vibration. Android 7 has no channels, and needs none.
      const channel = { id: PUSH_CHANNEL, name: 'College updates', importance: Importance.High, vibration: true };
      await FirebaseMessaging.createChannel(channel).catch((error: { code?: string }) => {
        if (error.code !== 'UNAVAILABLE') throw error;
      });
    }
    await FirebaseMessaging.addListener('tokenReceived', () => this.tokenChanges.next());
  }
}
