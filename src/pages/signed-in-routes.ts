import type { Routes } from '@angular/router';
import { ROLES } from '#models/access/roles';
import { announcementsRoutes } from './announcements/routes';
import { assignmentsRoutes } from './assignments/routes';
import { attendanceRoutes } from './attendance/routes';
import { coursesRoutes } from './courses/routes';
import { developmentRoutes } from './development/routes';
import { earlyWarningRoutes } from './early-warning/routes';
import { examsRoutes } from './exams/routes';
import { feesRoutes } from './fees/routes';
import { homeRoutes } from './home/routes';
import { importsRoutes } from './imports/routes';
import { leaveRoutes } from './leave/routes';
import { Bell } from './notifications/bell';
import { notificationsRoutes } from './notifications/routes';
import { operationsRoutes } from './operations/routes';
import { outboxRoutes } from './outbox/routes';
import { payrollRoutes } from './payroll/routes';
import { peopleRoutes } from './people/routes';
import { recruitmentRoutes } from './recruitment/routes';
import { reportsRoutes } from './reports/routes';
import { resultsRoutes } from './results/routes';
import { SearchButton } from './search/search-button';
import { securityRoutes } from './security/routes';
import { settingsRoutes } from './settings/routes';
import { timetableRoutes } from './timetable/routes';
import { timetablerRoutes } from './timetabler/routes';
import { HEADER_TOOLS } from './shared/header-tools';
import { screen } from './shared/screen';
import { unsavedWorkGuard } from './shared/unsaved-work';
import { MorePage } from './shell/more';
import { NotFoundPage } from './shell/not-found';
import { Shell } from './shell/shell';

export const signedInRoutes: Routes = [
  {
    path: '',
    component: Shell,
    canActivateChild: [unsavedWorkGuard],
    providers: [{ provide: HEADER_TOOLS, useValue: [SearchButton, Bell] }],
    children: [
      { path: '', pathMatch: 'full', redirectTo: 'home' },
      ...homeRoutes,
      ...peopleRoutes,
      ...coursesRoutes,
      ...importsRoutes,
      ...timetableRoutes,
      ...attendanceRoutes,
      ...assignmentsRoutes,
      ...examsRoutes,
      ...timetablerRoutes,
      ...resultsRoutes,
      ...feesRoutes,
      ...leaveRoutes,
      ...payrollRoutes,
      ...recruitmentRoutes,
      ...developmentRoutes,
      ...announcementsRoutes,
      ...notificationsRoutes,
      ...reportsRoutes,
      ...earlyWarningRoutes,
      ...operationsRoutes,
      ...securityRoutes,
      ...settingsRoutes,
      ...outboxRoutes,
      screen('more', 'More', ROLES, () => MorePage),
      screen('**', 'Page not found', ROLES, () => NotFoundPage),
    ],
  },
];
