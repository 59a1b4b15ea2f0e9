import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const operationsRoutes: Routes = [
  screen('audit', 'Audit log', ['records', 'exams', 'fees', 'hr', 'system'], () =>
    import('./audit').then((m) => m.AuditPage),
  ),
  screen('status', 'Status', ['system'], () => import('./status').then((m) => m.StatusPage)),
];
