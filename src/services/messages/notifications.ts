import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { leadsTo, notificationsApi, type Notification } from '#models/messages/notifications.api';
import { Clock } from '../../data/clock';
import { Outbox } from '../../data/outbox';
import { query } from '../../data/query';
import { Session } from '../accounts/session';

/** The signed-in person's unread notifications, with what they have read on this device and not yet sent. */
@Injectable({ providedIn: 'root' })
export class Notifications {
  private readonly session = inject(Session);
  private readonly outbox = inject(Outbox);
  private readonly latest = query(notificationsApi.list, () => (this.session.restricted() ? undefined : {}), {
    background: true,
  });
  private readonly clock = inject(Clock);
  private readonly opened = signal({ url: '', at: '' });
  private readonly readHere = this.outbox.pending(notificationsApi.markRead);

  readonly unread = computed(() => {
    const { items = [], unread = 0 } = this.latest.data() ?? {};
    const stillUnread = items.filter((item) => this.isUnread(item)).length;
    const readAll = this.readHere().some(({ input }) => input.andEarlier);
    return readAll ? stillUnread : unread - (items.filter(({ readAt }) => !readAt).length - stillUnread);
  });

  constructor() {
    const router = inject(Router);
    this.readThoseAbout(router.url);
    router.events.pipe(takeUntilDestroyed()).subscribe((event) => {
      if (event instanceof NavigationEnd) this.readThoseAbout(event.urlAfterRedirects);
    });
    const marked = new Set<string>();
    // The list may come after the screen, as when a link in a mail starts the app.
    effect(() => {
      const { url, at } = this.opened();
      const about = this.latest.data()?.items.filter((item) => item.createdAt <= at && leadsTo(item, url)) ?? [];
      untracked(() => {
        for (const { id } of about.filter((item) => this.isUnread(item) && !marked.has(item.id))) {
          marked.add(id);
          this.markRead(id).catch(() => marked.delete(id));
        }
      });
    });
  }

  /** Opening a notification's subject, by any way, reads it. Each screen counts by itself; call this for a part of one. */
  readThoseAbout(url: string): void {
    this.opened.set({ url, at: untracked(() => this.clock.now()) });
  }

  isUnread({ id, readAt }: Notification): boolean {
    return !readAt && !this.readHere().some(({ input }) => input.id === id || (input.andEarlier && +input.id > +id));
  }

  async markRead(id: string, andEarlier = false): Promise<void> {
    await this.outbox.send(notificationsApi.markRead, { id, andEarlier }, { label: 'Mark as read' });
  }

  async markAllRead(): Promise<void> {
    const newest = this.latest.data()?.items[0];
    if (newest) await this.markRead(newest.id, true);
  }
}
