import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const timetableRoutes: Routes = [
  screen('rooms', 'Rooms', ['records', 'exams'], () => import('./rooms/rooms').then((m) => m.RoomsPage)),
  screen('rooms/free', 'Find a free room', ['teacher', 'records', 'exams'], () =>
    import('./rooms/free-rooms').then((m) => m.FreeRoomsPage),
  ),
  screen('rooms/import', 'Import rooms', ['records'], () => import('./rooms/import').then((m) => m.RoomsImportPage)),
  screen('timetable', 'Timetable', ['student', 'teacher', 'records'], () =>
    import('./timetable').then((m) => m.TimetablePage),
  ),
  screen('timetable/holidays', 'Holidays', ['records'], () => import('./holidays').then((m) => m.HolidaysPage)),
  screen('timetable/import', 'Import the timetable', ['records'], () =>
    import('./import').then((m) => m.TimetableImportPage),
  ),
];
