import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const recruitmentRoutes: Routes = [
  screen('openings', 'Openings', ['staff'], () => import('./openings').then((m) => m.OpeningsPage)),
  screen('openings/:id', 'Opening', ['staff'], () => import('./opening').then((m) => m.OpeningPage)),
];
