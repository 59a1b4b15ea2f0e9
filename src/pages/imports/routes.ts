import type { Routes } from '@angular/router';
import { ADMIN } from '#models/roles';
import { screen } from '../shared/screen';

export const importsRoutes: Routes = [
  screen('import', 'Import', ADMIN, () => import('./import').then((m) => m.ImportPage)),
];
