import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const quizRoutes: Routes = [
  screen('quizzes/:id', 'Quiz', ['student'], () => import('./taking/own-quiz').then((m) => m.OwnQuizPage)),
  screen('quiz-attempts/:id', 'Attempt', ['student'], () =>
    import('./taking/own-attempt').then((m) => m.OwnAttemptPage),
  ),
  screen('quizzes/:id/practice', 'Practice', ['student', 'teacher', 'records'], () =>
    import('./taking/practice').then((m) => m.PracticePage),
  ),
  screen('quizzes/:id', 'Quiz', ['teacher', 'records'], () =>
    import('./marking/class-quiz').then((m) => m.ClassQuizPage),
  ),
  screen('quiz-attempts/:id', 'Attempt', ['teacher', 'records'], () =>
    import('./marking/class-attempt').then((m) => m.ClassAttemptPage),
  ),
  screen('quizzes/:id/questions', 'How each question did', ['teacher', 'records'], () =>
    import('./marking/analysis').then((m) => m.AnalysisPage),
  ),
  screen('quizzes/:id/edit', 'Edit quiz', ['teacher', 'records'], () =>
    import('./writing/quiz-editor').then((m) => m.QuizEditorPage),
  ),
  screen('courses/:courseId/new-quiz', 'Set a quiz', ['teacher', 'records'], () =>
    import('./writing/quiz-editor').then((m) => m.QuizEditorPage),
  ),
  screen('courses/:id/bank', 'Question bank', ['teacher', 'records'], () =>
    import('./writing/bank').then((m) => m.BankPage),
  ),
];
