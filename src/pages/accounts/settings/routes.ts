import type { Routes } from '@angular/router';
import { EVERYONE } from '#models/access/who';
import { screen } from '../../shared/layout/screen';

export const settingsRoutes: Routes = [
  screen('settings', 'Settings', EVERYONE, () => import('./settings').then((m) => m.SettingsPage)),
];
