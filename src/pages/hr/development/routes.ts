import type { Routes } from '@angular/router';
import { STAFF } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const developmentRoutes: Routes = [
  screen('development', 'Professional development', STAFF, () =>
    import('./development').then((m) => m.DevelopmentPage),
  ),
];
