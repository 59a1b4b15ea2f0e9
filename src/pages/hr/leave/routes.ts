import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const leaveRoutes: Routes = [
  screen('leave', 'Leave', ['staff'], () => import('./leave').then((m) => m.LeavePage)),
  screen('leave/approvals', 'Leave approvals', ['head', 'hr'], () =>
    import('./approvals').then((m) => m.ApprovalsPage),
  ),
];
