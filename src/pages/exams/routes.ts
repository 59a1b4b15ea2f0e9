import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';
import { seatingRoutes } from './seating/routes';

export const examsRoutes: Routes = [
  ...seatingRoutes,
  screen('exams', 'Exams', ['student', 'teacher', 'exams'], () => import('./exams').then((m) => m.ExamsPage)),
  screen('exams/:id', 'Exam', ['exams'], () => import('./exam-office').then((m) => m.ExamOfficePage)),
  screen('exams/:id', 'Exam', ['student', 'teacher'], () => import('./own-exam').then((m) => m.OwnExamPage)),
  screen('exams/:id/form', 'Exam form', ['student'], () => import('./exam-form').then((m) => m.ExamFormPage)),
  screen('exams/:id/ticket', 'Hall ticket', ['student', 'exams'], () =>
    import('./hall-ticket').then((m) => m.HallTicketPage),
  ),
];
