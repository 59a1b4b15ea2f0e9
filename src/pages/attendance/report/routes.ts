import type { Routes } from '@angular/router';
import { ADMIN } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const reportsRoutes: Routes = [
  screen('reports/attendance', 'Attendance report', ADMIN, () =>
    import('./attendance').then((m) => m.AttendanceReportPage),
  ),
];
