import { announcementsApi } from '#models/messages/announcements.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { announcementsHandlers } from '../../services/messages/announcements';
import { notificationsHandlers } from '../../services/messages/notifications';
import { sendPush } from '../../services/messages/push';
import { serve, type Area } from '../area';

const FIREBASE_HOSTS = ['https://firebaseinstallations.googleapis.com', 'https://fcmregistrations.googleapis.com'];

export const messages: Area = {
  endpoints: [...serve(announcementsApi, announcementsHandlers), ...serve(notificationsApi, notificationsHandlers)],
  jobs: [sendPush],
  contentSources: ({ push }) => ({ 'connect-src': push?.web ? FIREBASE_HOSTS : [] }),
};
