import type { Routes } from '@angular/router';
import { ROLES } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const notificationsRoutes: Routes = [
  screen('notifications', 'Notifications', ROLES, () => import('./notifications').then((m) => m.NotificationsPage)),
];
