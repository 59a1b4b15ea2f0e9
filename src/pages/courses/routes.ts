import type { Routes } from '@angular/router';
import { ADMIN, ROLES } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

export const coursesRoutes: Routes = [
  screen('courses', 'Courses', ROLES, () => import('./courses').then((m) => m.CoursesPage)),
  screen('courses/:id', 'Course', ROLES, () => import('./course').then((m) => m.CoursePage)),
  screen('terms', 'Terms', ADMIN, () => import('./terms').then((m) => m.TermsPage)),
  screen('terms/:id/copy', 'Copy courses', ADMIN, () => import('./copy-courses').then((m) => m.CopyCoursesPage)),
];
