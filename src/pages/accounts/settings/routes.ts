import type { Routes } from '@angular/router';
import { ROLES } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const settingsRoutes: Routes = [
  screen('settings', 'Settings', ROLES, () => import('./settings').then((m) => m.SettingsPage)),
];
