import { computed, inject, Injectable } from '@angular/core';
import { notificationsApi, type Notification } from '#models/messages/notifications.api';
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
  private readonly readHere = this.outbox.pending(notificationsApi.markRead);

  readonly unread = computed(() => {
    const { items = [], unread = 0 } = this.latest.data() ?? {};
    const stillUnread = items.filter((item) => this.isUnread(item)).length;
    const readAll = this.readHere().some(({ input }) => input.andEarlier);
    return readAll ? stillUnread : unread - (items.filter(({ readAt }) => !readAt).length - stillUnread);
  });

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
