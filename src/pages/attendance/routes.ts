import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const attendanceRoutes: Routes = [
  screen('attendance', 'Attendance', ['student'], () => import('./summary').then((m) => m.SummaryPage)),
  screen('attendance', 'Attendance', ['teacher', 'head', 'records'], () =>
    import('./overview').then((m) => m.OverviewPage),
  ),
  screen('attendance/:id', 'Attendance', ['student'], () => import('./own-course').then((m) => m.OwnCoursePage)),
  screen('attendance/:id', 'Attendance', ['teacher', 'head', 'records'], () =>
    import('./course-book').then((m) => m.CourseBookPage),
  ),
  screen('sessions/:id/register', 'Register', ['teacher', 'records'], () =>
    import('./register').then((m) => m.RegisterPage),
  ),
  screen('absences', 'Excused absences', ['student'], () =>
    import('./absences/own-absences').then((m) => m.OwnAbsencesPage),
  ),
  screen('absences', 'Absences', ['head', 'records'], () =>
    import('./absences/absence-office').then((m) => m.AbsenceOfficePage),
  ),
  screen('check-in', 'Check in', ['student'], () => import('./check-in').then((m) => m.CheckInPage)),
];
