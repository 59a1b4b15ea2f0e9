import type { Routes } from '@angular/router';
import { ADMIN } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

export const importsRoutes: Routes = [
  screen('import', 'Import', ADMIN, () => import('./import').then((m) => m.ImportPage)),
];
