import type { Routes } from '@angular/router';
import { ADMIN } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

export const feesRoutes: Routes = [
  screen('fees', 'Fees', ['student', 'admin'], () => import('./fees').then((m) => m.FeesPage)),
  screen('invoices/:id', 'Invoice', ['student', 'admin'], () => import('./invoice').then((m) => m.InvoicePage)),
  screen('fee-runs', 'Fee runs', ADMIN, () => import('./runs/fee-runs').then((m) => m.FeeRunsPage)),
  screen('fee-runs/new', 'New fee run', ADMIN, () => import('./runs/new-fee-run').then((m) => m.NewFeeRunPage)),
  screen('cashier', 'Cash desk', ADMIN, () => import('./desk/cashier').then((m) => m.CashierPage)),
  screen('refunds', 'Refunds', ADMIN, () => import('./refunds').then((m) => m.RefundsPage)),
  screen('reports/fees', 'Fee collection', ADMIN, () => import('./collection').then((m) => m.CollectionPage)),
];
