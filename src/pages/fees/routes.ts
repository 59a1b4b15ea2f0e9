import type { Routes } from '@angular/router';
import { ADMIN } from '#models/roles';
import { screen } from '../shared/screen';

const PAYERS_AND_ADMINS = ['student', 'admin'] as const;

export const feesRoutes: Routes = [
  screen('fees', 'Fees', PAYERS_AND_ADMINS, () => import('./fees').then((m) => m.FeesPage)),
  screen('invoices/:id', 'Invoice', PAYERS_AND_ADMINS, () => import('./invoice').then((m) => m.InvoicePage)),
  screen('fee-runs', 'Fee runs', ADMIN, () => import('./fee-runs').then((m) => m.FeeRunsPage)),
  screen('fee-runs/new', 'Bill a cohort', ADMIN, () => import('./new-fee-run').then((m) => m.NewFeeRunPage)),
  screen('cashier', 'Cash desk', ADMIN, () => import('./cashier').then((m) => m.CashierPage)),
  screen('refunds', 'Refunds', ADMIN, () => import('./refunds').then((m) => m.RefundsPage)),
  screen('reports/fees', 'Fee collection', ADMIN, () => import('./collection').then((m) => m.CollectionPage)),
];
