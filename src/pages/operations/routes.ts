import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const operationsRoutes: Routes = [
  screen('audit', 'Audit log', ['records', 'exams', 'fees', 'hr', 'system'], () =>
    import('./audit').then((m) => m.AuditPage),
  ),
  screen('storage', 'Storage', ['records', 'system'], () => import('./storage').then((m) => m.StoragePage)),
  screen('status', 'Status', ['system'], () => import('./status').then((m) => m.StatusPage)),
];
