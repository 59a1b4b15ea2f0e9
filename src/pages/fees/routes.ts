import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const feesRoutes: Routes = [
  screen('fees', 'Fees', ['student'], () => import('./account/own-account').then((m) => m.OwnAccountPage)),
  screen('accounts/:id', 'Account', ['desk'], () => import('./account/account').then((m) => m.AccountPage)),
  screen('bank', 'Bank statements', ['fees'], () => import('./bank/bank').then((m) => m.BankPage)),
  screen('books', 'Books', ['fees'], () => import('./books/books').then((m) => m.BooksPage)),
  screen('fee-setup', 'Fee set-up', ['fees'], () => import('./setup/fee-setup').then((m) => m.FeeSetupPage)),
  screen('holds', 'Holds', ['fees', 'records', 'exams'], () => import('./setup/holds').then((m) => m.HoldsPage)),
  screen('fees', 'Fees', ['fees'], () => import('./fees').then((m) => m.FeesPage)),
  screen('invoices/:id', 'Invoice', ['student', 'desk'], () => import('./invoice').then((m) => m.InvoicePage)),
  screen('fee-runs', 'Fee runs', ['fees'], () => import('./runs/fee-runs').then((m) => m.FeeRunsPage)),
  screen('fee-runs/new', 'New fee run', ['fees'], () => import('./runs/new-fee-run').then((m) => m.NewFeeRunPage)),
  screen('cashier', 'Cash desk', ['desk'], () => import('./desk/cashier').then((m) => m.CashierPage)),
  screen('refunds', 'Refunds', ['fees'], () => import('./refunds').then((m) => m.RefundsPage)),
  screen('reports/fees', 'Fee collection', ['fees'], () => import('./collection').then((m) => m.CollectionPage)),
];
