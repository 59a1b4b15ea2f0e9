import type { Routes } from '@angular/router';
import { STAFF, STUDENT } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

export const attendanceRoutes: Routes = [
  screen('attendance', 'Attendance', STUDENT, () => import('./summary').then((m) => m.SummaryPage)),
  screen('attendance', 'Attendance', STAFF, () => import('./overview').then((m) => m.OverviewPage)),
  screen('attendance/:id', 'Attendance', STUDENT, () => import('./own-course').then((m) => m.OwnCoursePage)),
  screen('attendance/:id', 'Attendance', STAFF, () => import('./course-book').then((m) => m.CourseBookPage)),
  screen('sessions/:id/register', 'Register', STAFF, () => import('./register').then((m) => m.RegisterPage)),
  screen('check-in', 'Check in', STUDENT, () => import('./check-in').then((m) => m.CheckInPage)),
];
