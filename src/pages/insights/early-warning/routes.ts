import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const earlyWarningRoutes: Routes = [
  screen('early-warning', 'Early warning', ['teacher', 'head', 'records'], () =>
    import('./early-warning').then((m) => m.EarlyWarningPage),
  ),
];
