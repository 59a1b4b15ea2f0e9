import type { Routes } from '@angular/router';
import { ADMIN, STAFF, STUDENT } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

export const resultsRoutes: Routes = [
  screen('marks', 'Marks', STAFF, () => import('./papers').then((m) => m.PapersPage)),
  screen('papers/:id/marks', 'Marks', STAFF, () => import('./grid/marks').then((m) => m.MarksPage)),
  screen('exams/:id/publish', 'Publish results', ADMIN, () => import('./publish').then((m) => m.PublishPage)),
  screen('results', 'Results', STUDENT, () => import('./results').then((m) => m.ResultsPage)),
  screen('results', 'Results', STAFF, () => import('./result-list').then((m) => m.ResultListPage)),
  screen('transcript', 'Academic record', STUDENT, () => import('./record').then((m) => m.RecordPage)),
  screen('records', 'Records', ADMIN, () => import('./records').then((m) => m.RecordsPage)),
  screen('records/:id', 'Academic record', ADMIN, () => import('./record').then((m) => m.RecordPage)),
  screen('re-evaluations', 'Re-evaluations', ADMIN, () => import('./re-evaluations').then((m) => m.ReEvaluationsPage)),
  screen('reports/results', 'Results report', ADMIN, () => import('./report').then((m) => m.ResultsReportPage)),
];
