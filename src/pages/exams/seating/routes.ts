import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const seatingRoutes: Routes = [
  screen('exams/:id/seating', 'Seating', ['exams'], () => import('./seating').then((m) => m.SeatingPage)),
  screen('exam-arrangements', 'Extra time and rooms', ['exams'], () =>
    import('./arrangements').then((m) => m.ArrangementsPage),
  ),
  screen('invigilation', 'Invigilation', ['staff'], () => import('./invigilation').then((m) => m.InvigilationPage)),
  screen('halls/:id', 'Hall', ['staff'], () => import('./hall').then((m) => m.HallPage)),
];
