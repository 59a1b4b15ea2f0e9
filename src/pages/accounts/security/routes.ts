import type { Routes } from '@angular/router';
import { ROLES } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const securityRoutes: Routes = [
  screen('security', 'Security', ROLES, () => import('./security').then((m) => m.SecurityPage)),
];
