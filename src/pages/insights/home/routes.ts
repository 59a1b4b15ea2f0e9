import type { Routes } from '@angular/router';
import { EVERYONE } from '#models/access/who';
import { screen } from '../../shared/layout/screen';
import { HomePage } from './home';

/** Not lazy, since nearly every start is here. */
export const homeRoutes: Routes = [screen('home', 'Home', EVERYONE, () => HomePage)];
