import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const payrollRoutes: Routes = [
  screen('payslips', 'Payslips', ['staff'], () => import('./payslips').then((m) => m.PayslipsPage)),
  screen('payroll', 'Payroll', ['hr'], () => import('./payroll').then((m) => m.PayrollPage)),
  screen('payroll/import', 'Import payroll', ['hr'], () => import('./import').then((m) => m.PayrollImportPage)),
];
