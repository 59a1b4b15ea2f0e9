import type { Routes } from '@angular/router';
import { ADMIN, ROLES } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

export const timetableRoutes: Routes = [
  screen('timetable', 'Timetable', ROLES, () => import('./timetable').then((m) => m.TimetablePage)),
  screen('timetable/holidays', 'Holidays', ADMIN, () => import('./holidays').then((m) => m.HolidaysPage)),
  screen('timetable/import', 'Import the timetable', ADMIN, () =>
    import('./import').then((m) => m.TimetableImportPage),
  ),
];
