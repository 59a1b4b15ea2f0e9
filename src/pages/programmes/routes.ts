import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const programmesRoutes: Routes = [
  screen('programmes', 'Programmes', ['records'], () => import('./programmes').then((m) => m.ProgrammesPage)),
  screen('programmes/:id', 'Programme', ['records'], () => import('./programme').then((m) => m.ProgrammePage)),
  screen('degree', 'My degree', ['student'], () => import('./degree/degree').then((m) => m.DegreePage)),
  screen('people/:id/degree', 'Degree', ['records', 'exams'], () =>
    import('./degree/degree').then((m) => m.DegreePage),
  ),
  screen('graduation', 'Graduation', ['records'], () => import('./graduation').then((m) => m.GraduationPage)),
  screen('cohorts/:id/promotion', 'Promotion', ['records'], () => import('./promotion').then((m) => m.PromotionPage)),
  screen('registration', 'Registration', ['student'], () =>
    import('./registration/own-registration').then((m) => m.OwnRegistrationPage),
  ),
  screen('registration', 'Registration', ['records'], () =>
    import('./registration/registration-office').then((m) => m.RegistrationOfficePage),
  ),
];
