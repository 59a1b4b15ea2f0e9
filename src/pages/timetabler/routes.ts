import type { Routes } from '@angular/router';
import { ADMIN } from '#models/roles';
import { screen } from '../shared/screen';

export const timetablerRoutes: Routes = [
  screen('exams/:id/timetabler', 'Timetabler', ADMIN, () => import('./timetabler').then((m) => m.TimetablerPage)),
];
