import type { Routes } from '@angular/router';
import { ADMIN } from '#models/roles';
import { screen } from '../shared/screen';

function groupScreens(kind: string, title: string): Routes {
  return [
    screen(kind, title, ADMIN, () => import('./groups').then((m) => m.GroupsPage)),
    screen(`${kind}/:id`, title, ADMIN, () => import('./group').then((m) => m.GroupPage)),
  ].map((route) => ({ ...route, data: { kind } }));
}

export const peopleRoutes: Routes = [
  screen('people', 'People', ADMIN, () => import('./people').then((m) => m.PeoplePage)),
  screen('people/invitations', 'Invitations', ADMIN, () => import('./slips').then((m) => m.SlipsPage)),
  screen('people/:id', 'Person', ADMIN, () => import('./person').then((m) => m.PersonPage)),
  ...groupScreens('cohorts', 'Cohorts'),
  ...groupScreens('departments', 'Departments'),
  screen('institution', 'Institution', ADMIN, () => import('./institution').then((m) => m.InstitutionPage)),
];
