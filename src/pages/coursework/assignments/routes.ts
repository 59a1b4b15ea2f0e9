import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const assignmentsRoutes: Routes = [
  screen('assignments', 'Assignments', ['student', 'teacher', 'records'], () =>
    import('./assignments').then((m) => m.AssignmentsPage),
  ),
  screen('assignments/:id', 'Assignment', ['student'], () =>
    import('./own-assignment').then((m) => m.OwnAssignmentPage),
  ),
  screen('assignments/:id', 'Assignment', ['teacher', 'records'], () =>
    import('./class-assignment').then((m) => m.ClassAssignmentPage),
  ),
  screen('assignments/:id/grade', 'Grading', ['teacher', 'records'], () =>
    import('./grading').then((m) => m.GradingPage),
  ),
];
