import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const timetablerRoutes: Routes = [
  screen('exams/:id/timetabler', 'Timetabler', ['exams'], () => import('./timetabler').then((m) => m.TimetablerPage)),
];
