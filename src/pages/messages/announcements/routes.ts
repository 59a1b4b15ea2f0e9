import type { Routes } from '@angular/router';
import { EVERYONE } from '#models/access/who';
import { screen } from '../../shared/layout/screen';

export const announcementsRoutes: Routes = [
  screen('announcements', 'Announcements', EVERYONE, () => import('./announcements').then((m) => m.AnnouncementsPage)),
  screen('announcements/:id', 'Announcement', EVERYONE, () => import('./announcement').then((m) => m.AnnouncementPage)),
];
