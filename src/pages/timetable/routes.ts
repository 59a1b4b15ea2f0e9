import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const timetableRoutes: Routes = [
  screen('timetable', 'Timetable', ['student', 'teacher', 'records'], () =>
    import('./timetable').then((m) => m.TimetablePage),
  ),
  screen('timetable/holidays', 'Holidays', ['records'], () => import('./holidays').then((m) => m.HolidaysPage)),
  screen('timetable/import', 'Import the timetable', ['records'], () =>
    import('./import').then((m) => m.TimetableImportPage),
  ),
];
