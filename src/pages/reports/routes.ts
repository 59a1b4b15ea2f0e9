import type { Routes } from '@angular/router';
import { ADMIN } from '#models/roles';
import { screen } from '../shared/screen';

export const reportsRoutes: Routes = [
  screen('reports/attendance', 'Attendance report', ADMIN, () =>
    import('./attendance').then((m) => m.AttendanceReportPage),
  ),
];
