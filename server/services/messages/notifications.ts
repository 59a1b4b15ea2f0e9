import type { notificationsApi } from '#models/messages/notifications.api';
import { bindDevice } from '../../data/messages/devices';
import { listInbox, markRead } from '../../data/messages/inbox';
import type { Handlers } from '../engine/handlers';

export const notificationsHandlers: Handlers<typeof notificationsApi> = {
  list: ({ db, user }, filter) => listInbox(db, user.id, filter),

  async markRead({ db, user, now }, { id, andEarlier = false }) {
    await markRead(db, user.id, id, andEarlier, now);
    return {};
  },

  async pushSettings({ runtime }) {
    const { push } = runtime.settings;
    return { enabled: push !== undefined, web: push?.web ?? null };
  },

  async registerDevice({ db, user, signInId }, device) {
    await bindDevice(db, { ...device, signInId, userId: user.id });
    return {};
  },
};
