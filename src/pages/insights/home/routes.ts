import type { Routes } from '@angular/router';
import { ROLES } from '#models/access/roles';
import { screen } from '../../shared/layout/screen';
import { HomePage } from './home';

/** Not lazy, since nearly every start is here. */
export const homeRoutes: Routes = [screen('home', 'Home', ROLES, () => HomePage)];
