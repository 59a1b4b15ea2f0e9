import type { Routes } from '@angular/router';
import { STAFF } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const recruitmentRoutes: Routes = [
  screen('openings', 'Openings', STAFF, () => import('./openings').then((m) => m.OpeningsPage)),
  screen('openings/:id', 'Opening', STAFF, () => import('./opening').then((m) => m.OpeningPage)),
];
