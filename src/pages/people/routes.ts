import type { Routes } from '@angular/router';
import { ADMIN } from '#models/access/roles';
import { screen } from '../shared/layout/screen';

function ofKind(kind: string, routes: Routes): Routes {
  return routes.map((route) => ({ ...route, data: { kind } }));
}

export const peopleRoutes: Routes = [
  screen('people', 'People', ADMIN, () => import('./people').then((m) => m.PeoplePage)),
  screen('people/invitations', 'Invitations', ADMIN, () => import('./slips').then((m) => m.SlipsPage)),
  screen('people/:id', 'Person', ADMIN, () => import('./person').then((m) => m.PersonPage)),
  ...ofKind('cohorts', [
    screen('cohorts', 'Cohorts', ADMIN, () => import('./groups').then((m) => m.GroupsPage)),
    screen('cohorts/:id', 'Cohort', ADMIN, () => import('./group').then((m) => m.GroupPage)),
  ]),
  ...ofKind('departments', [
    screen('departments', 'Departments', ADMIN, () => import('./groups').then((m) => m.GroupsPage)),
    screen('departments/:id', 'Department', ADMIN, () => import('./group').then((m) => m.GroupPage)),
  ]),
  screen('institution', 'Institution', ADMIN, () => import('./institution').then((m) => m.InstitutionPage)),
];
