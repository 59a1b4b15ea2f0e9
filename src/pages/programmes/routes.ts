import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const programmesRoutes: Routes = [
  screen('programmes', 'Programmes', ['records'], () => import('./programmes').then((m) => m.ProgrammesPage)),
  screen('programmes/:id', 'Programme', ['records'], () => import('./programme').then((m) => m.ProgrammePage)),
];
