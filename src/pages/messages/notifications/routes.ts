import type { Routes } from '@angular/router';
import { EVERYONE } from '#models/access/who';
import { screen } from '../../shared/layout/screen';

export const notificationsRoutes: Routes = [
  screen('notifications', 'Notifications', EVERYONE, () => import('./notifications').then((m) => m.NotificationsPage)),
];
