import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const coursesRoutes: Routes = [
  screen('courses', 'Courses', ['student', 'teacher', 'records'], () => import('./courses').then((m) => m.CoursesPage)),
  screen('courses/:id', 'Course', ['student', 'teacher', 'records'], () =>
    import('./course').then((m) => m.CoursePage),
  ),
  screen('materials/:id', 'Page', ['student', 'teacher', 'records'], () =>
    import('./content/reading').then((m) => m.ReadingPage),
  ),
  screen('subjects', 'Subjects', ['records'], () => import('./subjects').then((m) => m.SubjectsPage)),
  screen('terms', 'Terms', ['records'], () => import('./terms').then((m) => m.TermsPage)),
  screen('terms/:id/copy', 'Copy courses', ['records'], () => import('./copy-courses').then((m) => m.CopyCoursesPage)),
];
