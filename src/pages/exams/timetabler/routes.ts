import type { Routes } from '@angular/router';
import { ADMIN } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const timetablerRoutes: Routes = [
  screen('exams/:id/timetabler', 'Timetabler', ADMIN, () => import('./timetabler').then((m) => m.TimetablerPage)),
];
