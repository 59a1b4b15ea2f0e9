import type { Routes } from '@angular/router';
import { EVERYONE } from '#models/access/who';
import { announcementsRoutes } from './messages/announcements/routes';
import { courseworkRoutes } from './coursework/routes';
import { attendanceRoutes } from './attendance/routes';
import { coursesRoutes } from './courses/routes';
import { developmentRoutes } from './hr/development/routes';
import { earlyWarningRoutes } from './insights/early-warning/routes';
import { examsRoutes } from './exams/routes';
import { feesRoutes } from './fees/routes';
import { homeRoutes } from './insights/home/routes';
import { importsRoutes } from './imports/routes';
import { leaveRoutes } from './hr/leave/routes';
import { Bell } from './messages/notifications/bell';
import { notificationsRoutes } from './messages/notifications/routes';
import { operationsRoutes } from './operations/routes';
import { outboxRoutes } from './shell/outbox/routes';
import { payrollRoutes } from './hr/payroll/routes';
import { peopleRoutes } from './people/routes';
import { recruitmentRoutes } from './hr/recruitment/routes';
import { reportsRoutes } from './attendance/report/routes';
import { resultsRoutes } from './results/routes';
import { SearchButton } from './insights/search/search-button';
import { securityRoutes } from './accounts/security/routes';
import { settingsRoutes } from './accounts/settings/routes';
import { timetableRoutes } from './timetable/routes';
import { timetablerRoutes } from './exams/timetabler/routes';
import { HEADER_TOOLS } from './shared/layout/header-tools';
import { screen } from './shared/layout/screen';
import { unsavedWorkGuard } from './shared/forms/unsaved-work';
import { MorePage } from './shell/more';
import { NotFoundPage } from './shell/not-found';
import { Shell } from './shell/shell';
import { programmesRoutes } from './programmes/routes';
import { certificateRoutes } from './documents/certificate-routes';
import { trackRoutes } from './insights/track/routes';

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
      ...programmesRoutes,
      ...certificateRoutes,
      ...trackRoutes,
      ...coursesRoutes,
      ...importsRoutes,
      ...timetableRoutes,
      ...attendanceRoutes,
      ...courseworkRoutes,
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
      screen('more', 'More', EVERYONE, () => MorePage),
      screen('**', 'Page not found', EVERYONE, () => NotFoundPage),
    ],
  },
];
