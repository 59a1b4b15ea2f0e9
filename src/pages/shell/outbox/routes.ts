import type { Routes } from '@angular/router';
import { EVERYONE } from '#models/access/who';
import { screen } from '../../shared/layout/screen';

export const outboxRoutes: Routes = [
  screen('outbox', 'Unsent work', EVERYONE, () => import('./outbox').then((m) => m.OutboxPage)),
];
