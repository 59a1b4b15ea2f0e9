import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const resultsRoutes: Routes = [
  screen('marks', 'Marks', ['teacher', 'exams'], () => import('./papers').then((m) => m.PapersPage)),
  screen('papers/:id/marks', 'Marks', ['teacher', 'exams'], () => import('./grid/marks').then((m) => m.MarksPage)),
  screen('exams/:id/publish', 'Publish results', ['exams'], () => import('./publish').then((m) => m.PublishPage)),
  screen('results', 'Results', ['student'], () => import('./results').then((m) => m.ResultsPage)),
  screen('results', 'Results', ['teacher', 'head', 'exams'], () =>
    import('./result-list').then((m) => m.ResultListPage),
  ),
  screen('results/courses/:id', 'Course result', ['student', 'teacher', 'head', 'exams'], () =>
    import('./course-result').then((m) => m.CourseResultPage),
  ),
  screen('courses/:id/publish', 'Publish results', ['exams'], () =>
    import('./publishing/publish-course').then((m) => m.PublishCoursePage),
  ),
  screen('exams/:id/board', 'Results sheet', ['head', 'exams'], () =>
    import('./publishing/board').then((m) => m.BoardPage),
  ),
  screen('result-reviews', 'Results to review', ['exams'], () =>
    import('./revising/reviews').then((m) => m.ResultReviewsPage),
  ),
  screen('gradebooks', 'Gradebooks', ['teacher', 'head', 'exams'], () =>
    import('./gradebook/gradebooks').then((m) => m.GradebooksPage),
  ),
  screen('courses/:id/gradebook', 'Gradebook', ['teacher', 'head', 'exams'], () =>
    import('./gradebook/gradebook').then((m) => m.GradebookPage),
  ),
  screen('courses/:id/plan', 'Assessment plan', ['teacher', 'exams'], () =>
    import('./plans/course-plan').then((m) => m.CoursePlanPage),
  ),
  screen('grading', 'Plans and grade scale', ['exams'], () => import('./plans/grading').then((m) => m.GradingPage)),
  screen('standings', 'What do I need?', ['student'], () =>
    import('./gradebook/standings').then((m) => m.StandingsPage),
  ),
  screen('letterhead', 'Letterhead', ['system', 'exams', 'records'], () =>
    import('./letterhead').then((m) => m.LetterheadPage),
  ),
  screen('transcript', 'Academic record', ['student'], () => import('./record').then((m) => m.RecordPage)),
  screen('records', 'Records', ['exams'], () => import('./records').then((m) => m.RecordsPage)),
  screen('records/:id', 'Academic record', ['exams'], () => import('./record').then((m) => m.RecordPage)),
  screen('re-evaluations', 'Re-evaluations', ['exams'], () =>
    import('./re-evaluations').then((m) => m.ReEvaluationsPage),
  ),
  screen('reports/results', 'Results report', ['head', 'exams'], () =>
    import('./report').then((m) => m.ResultsReportPage),
  ),
];
