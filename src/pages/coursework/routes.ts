import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';
import { quizRoutes } from './quizzes/routes';

export const courseworkRoutes: Routes = [
  screen('assignments', 'Assignments', ['student', 'teacher', 'records'], () =>
    import('./assignments/assignments').then((m) => m.AssignmentsPage),
  ),
  screen('assignments/:id', 'Assignment', ['student'], () =>
    import('./assignments/own-assignment').then((m) => m.OwnAssignmentPage),
  ),
  screen('assignments/:id', 'Assignment', ['teacher', 'records'], () =>
    import('./assignments/class-assignment').then((m) => m.ClassAssignmentPage),
  ),
  screen('assignments/:id/grade', 'Grading', ['teacher', 'records'], () =>
    import('./assignments/grading').then((m) => m.GradingPage),
  ),
  ...quizRoutes,
  screen('threads/:id', 'Question', ['student', 'teacher', 'records'], () =>
    import('./threads/thread').then((m) => m.ThreadPage),
  ),
];
