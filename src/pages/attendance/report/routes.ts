import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const reportsRoutes: Routes = [
  screen('reports/attendance', 'Attendance report', ['head', 'records'], () =>
    import('./attendance').then((m) => m.AttendanceReportPage),
  ),
];
