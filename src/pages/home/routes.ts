import type { Routes } from '@angular/router';
import { ROLES } from '#models/roles';
import { screen } from '../shared/screen';

export const homeRoutes: Routes = [screen('home', 'Home', ROLES, () => import('./home').then((m) => m.HomePage))];
