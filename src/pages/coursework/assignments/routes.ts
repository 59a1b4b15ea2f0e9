import type { Routes } from '@angular/router';
import { ROLES, STAFF, STUDENT } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';

export const assignmentsRoutes: Routes = [
  screen('assignments', 'Assignments', ROLES, () => import('./assignments').then((m) => m.AssignmentsPage)),
  screen('assignments/:id', 'Assignment', STUDENT, () => import('./own-assignment').then((m) => m.OwnAssignmentPage)),
  screen('assignments/:id', 'Assignment', STAFF, () => import('./class-assignment').then((m) => m.ClassAssignmentPage)),
  screen('assignments/:id/grade', 'Grading', STAFF, () => import('./grading').then((m) => m.GradingPage)),
];
