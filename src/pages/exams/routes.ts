import type { Routes } from '@angular/router';
import { ADMIN, ROLES, STUDENT } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

export const examsRoutes: Routes = [
  screen('exams', 'Exams', ROLES, () => import('./exams').then((m) => m.ExamsPage)),
  screen('exams/:id', 'Exam', ADMIN, () => import('./exam-office').then((m) => m.ExamOfficePage)),
  screen('exams/:id', 'Exam', ['student', 'faculty'], () => import('./own-exam').then((m) => m.OwnExamPage)),
  screen('exams/:id/form', 'Exam form', STUDENT, () => import('./exam-form').then((m) => m.ExamFormPage)),
  screen('exams/:id/ticket', 'Hall ticket', ['student', 'admin'], () =>
    import('./hall-ticket').then((m) => m.HallTicketPage),
  ),
];
