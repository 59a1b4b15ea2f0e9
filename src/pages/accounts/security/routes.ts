import type { Routes } from '@angular/router';
import { EVERYONE } from '#models/access/who';
import { screen } from '../../shared/layout/screen';

export const securityRoutes: Routes = [
  screen('security', 'Security', EVERYONE, () => import('./security').then((m) => m.SecurityPage)),
];
