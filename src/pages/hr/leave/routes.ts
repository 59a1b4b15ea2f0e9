import type { Routes } from '@angular/router';
import { ADMIN, STAFF } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const leaveRoutes: Routes = [
  screen('leave', 'Leave', STAFF, () => import('./leave').then((m) => m.LeavePage)),
  screen('leave/approvals', 'Leave approvals', ADMIN, () => import('./approvals').then((m) => m.ApprovalsPage)),
];
