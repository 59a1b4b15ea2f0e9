import type { Routes } from '@angular/router';
import { ROLES } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const announcementsRoutes: Routes = [
  screen('announcements', 'Announcements', ROLES, () => import('./announcements').then((m) => m.AnnouncementsPage)),
  screen('announcements/:id', 'Announcement', ROLES, () => import('./announcement').then((m) => m.AnnouncementPage)),
];
