import type { Routes } from '@angular/router';
import { STAFF } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const earlyWarningRoutes: Routes = [
  screen('early-warning', 'Early warning', STAFF, () => import('./early-warning').then((m) => m.EarlyWarningPage)),
];
