import type { Routes } from '@angular/router';
import { ADMIN, STAFF } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const payrollRoutes: Routes = [
  screen('payslips', 'Payslips', STAFF, () => import('./payslips').then((m) => m.PayslipsPage)),
  screen('payroll', 'Payroll', ADMIN, () => import('./payroll').then((m) => m.PayrollPage)),
  screen('payroll/import', 'Import payroll', ADMIN, () => import('./import').then((m) => m.PayrollImportPage)),
];
