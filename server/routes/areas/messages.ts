import { announcementsApi } from '#models/messages/announcements.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { announcementsHandlers } from '../../services/messages/announcements';
import { notificationsHandlers } from '../../services/messages/notifications';
import { sendPush } from '../../services/messages/push';
import { serve, type Area } from '../area';

export const messages: Area = {
  endpoints: [...serve(announcementsApi, announcementsHandlers), ...serve(notificationsApi, notificationsHandlers)],
  jobs: [sendPush],
};
