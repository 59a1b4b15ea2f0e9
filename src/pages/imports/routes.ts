import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const importsRoutes: Routes = [
  screen('import', 'Import', ['records', 'hr'], () => import('./import').then((m) => m.ImportPage)),
];
