import type { Routes } from '@angular/router';
import { ROLES } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const outboxRoutes: Routes = [
  screen('outbox', 'Unsent work', ROLES, () => import('./outbox').then((m) => m.OutboxPage)),
];
