import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const developmentRoutes: Routes = [
  screen('development', 'Professional development', ['staff'], () =>
    import('./development').then((m) => m.DevelopmentPage),
  ),
];
