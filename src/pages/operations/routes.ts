import type { Routes } from '@angular/router';
import { ADMIN } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

export const operationsRoutes: Routes = [
  screen('audit', 'Audit log', ADMIN, () => import('./audit').then((m) => m.AuditPage)),
  screen('status', 'Status', ADMIN, () => import('./status').then((m) => m.StatusPage)),
];
