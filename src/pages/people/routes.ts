import type { Routes } from '@angular/router';
import { ACCOUNT_KEEPERS } from '#models/access/who';
import { screen } from '../shared/layout/screen';

function ofKind(kind: string, routes: Routes): Routes {
  return routes.map((route) => ({ ...route, data: { kind } }));
}

export const peopleRoutes: Routes = [
  screen('people', 'People', ['office'], () => import('./people').then((m) => m.PeoplePage)),
  screen('people/invitations', 'Invitations', ACCOUNT_KEEPERS, () => import('./slips').then((m) => m.SlipsPage)),
  screen('people/:id', 'Person', ['office'], () => import('./person').then((m) => m.PersonPage)),
  screen('students', 'Students', ['records'], () => import('./students/students').then((m) => m.StudentsPage)),
  screen('students/settings', 'Fields and numbers', ['records'], () =>
    import('./students/settings').then((m) => m.StudentSettingsPage),
  ),
  screen('students/photos', 'Import photos', ['records'], () =>
    import('./students/photo-import').then((m) => m.PhotoImportPage),
  ),
  screen('my-record', 'My record', ['student'], () => import('./students/my-record').then((m) => m.MyRecordPage)),
  ...ofKind('cohorts', [
    screen('cohorts', 'Cohorts', ['records'], () => import('./groups').then((m) => m.GroupsPage)),
    screen('cohorts/:id', 'Cohort', ['records'], () => import('./group').then((m) => m.GroupPage)),
  ]),
  ...ofKind('departments', [
    screen('departments', 'Departments', ACCOUNT_KEEPERS, () => import('./groups').then((m) => m.GroupsPage)),
    screen('departments/:id', 'Department', ACCOUNT_KEEPERS, () => import('./group').then((m) => m.GroupPage)),
  ]),
  screen('institution', 'Institution', ['system'], () => import('./institution').then((m) => m.InstitutionPage)),
];
