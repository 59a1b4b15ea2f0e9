import {
  albumsOutline,
  analyticsOutline,
  barChartOutline,
  bookOutline,
  briefcaseOutline,
  businessOutline,
  calculatorOutline,
  calendarNumberOutline,
  calendarOutline,
  cashOutline,
  checkboxOutline,
  checkmarkDoneOutline,
  cloudUploadOutline,
  createOutline,
  documentOutline,
  documentTextOutline,
  folderOpenOutline,
  gitNetworkOutline,
  gridOutline,
  homeOutline,
  layersOutline,
  lockClosedOutline,
  megaphoneOutline,
  notificationsOutline,
  paperPlaneOutline,
  peopleOutline,
  pulseOutline,
  qrCodeOutline,
  readerOutline,
  receiptOutline,
  repeatOutline,
  returnDownBackOutline,
  ribbonOutline,
  schoolOutline,
  serverOutline,
  settingsOutline,
  statsChartOutline,
  sunnyOutline,
  timeOutline,
  trendingUpOutline,
  walletOutline,
} from 'ionicons/icons';
import { ADMIN, ROLES, STAFF, STUDENT, type Role } from '#models/access/roles';

export interface Screen {
  label: string;
  path: string;
  icon: string;
  roles: readonly Role[];
  /** Other addresses under which this screen stays marked as the current one. */
  also?: string[];
}

/** A heading of the side menu. On a phone it is a tab if it has an icon, and otherwise is listed under More. */
export interface Section {
  heading: string;
  tabIcon?: string;
  screens: Screen[];
}

const SECTIONS: Section[] = [
  {
    heading: 'Home',
    tabIcon: homeOutline,
    screens: [{ label: 'Home', path: '/home', icon: homeOutline, roles: ROLES }],
  },
  {
    heading: 'Academics',
    tabIcon: bookOutline,
    screens: [
      { label: 'Courses', path: '/courses', icon: bookOutline, roles: ROLES, also: ['/materials'] },
      { label: 'Timetable', path: '/timetable', icon: calendarOutline, roles: ROLES },
      {
        label: 'Attendance',
        path: '/attendance',
        icon: checkmarkDoneOutline,
        roles: ROLES,
        also: ['/sessions', '/check-in'],
      },
      { label: 'Assignments', path: '/assignments', icon: createOutline, roles: ROLES, also: ['/submissions'] },
      { label: 'Early warning', path: '/early-warning', icon: pulseOutline, roles: STAFF },
      { label: 'Terms', path: '/terms', icon: calendarNumberOutline, roles: ADMIN },
    ],
  },
  {
    heading: 'Exams',
    tabIcon: schoolOutline,
    screens: [
      { label: 'Schedule', path: '/exams', icon: timeOutline, roles: ROLES },
      { label: 'Marks', path: '/marks', icon: gridOutline, roles: STAFF, also: ['/papers', '/results'] },
      { label: 'Results', path: '/results', icon: ribbonOutline, roles: STUDENT },
      { label: 'Academic record', path: '/transcript', icon: documentTextOutline, roles: STUDENT },
      { label: 'Re-evaluations', path: '/re-evaluations', icon: repeatOutline, roles: ADMIN },
      { label: 'Records', path: '/records', icon: folderOpenOutline, roles: ADMIN },
    ],
  },
  {
    heading: 'Fees',
    tabIcon: walletOutline,
    screens: [
      { label: 'Invoices', path: '/fees', icon: receiptOutline, roles: ['student', 'admin'], also: ['/invoices'] },
      { label: 'Fee runs', path: '/fee-runs', icon: layersOutline, roles: ADMIN },
      { label: 'Cash desk', path: '/cashier', icon: cashOutline, roles: ADMIN },
      { label: 'Refunds', path: '/refunds', icon: returnDownBackOutline, roles: ADMIN },
    ],
  },
  {
    heading: 'HR',
    tabIcon: briefcaseOutline,
    screens: [
      { label: 'Leave', path: '/leave', icon: sunnyOutline, roles: STAFF },
      { label: 'Approvals', path: '/leave/approvals', icon: checkboxOutline, roles: ADMIN },
      { label: 'Payslips', path: '/payslips', icon: documentOutline, roles: STAFF },
      { label: 'Payroll', path: '/payroll', icon: calculatorOutline, roles: ADMIN },
      { label: 'Openings', path: '/openings', icon: briefcaseOutline, roles: STAFF },
      { label: 'Development', path: '/development', icon: trendingUpOutline, roles: STAFF },
    ],
  },
  {
    heading: 'Updates',
    screens: [
      { label: 'Announcements', path: '/announcements', icon: megaphoneOutline, roles: ROLES },
      { label: 'Notifications', path: '/notifications', icon: notificationsOutline, roles: ROLES },
    ],
  },
  {
    heading: 'Directory',
    screens: [
      { label: 'People', path: '/people', icon: peopleOutline, roles: ADMIN },
      { label: 'Cohorts', path: '/cohorts', icon: albumsOutline, roles: ADMIN },
      { label: 'Departments', path: '/departments', icon: gitNetworkOutline, roles: ADMIN },
      { label: 'Import', path: '/import', icon: cloudUploadOutline, roles: ADMIN },
    ],
  },
  {
    heading: 'Reports',
    screens: [
      { label: 'Attendance report', path: '/reports/attendance', icon: barChartOutline, roles: ADMIN },
      { label: 'Results report', path: '/reports/results', icon: statsChartOutline, roles: ADMIN },
      { label: 'Fee collection', path: '/reports/fees', icon: analyticsOutline, roles: ADMIN },
    ],
  },
  {
    heading: 'Campus',
    screens: [
      { label: 'Institution', path: '/institution', icon: businessOutline, roles: ADMIN },
      { label: 'Audit log', path: '/audit', icon: readerOutline, roles: ADMIN },
      { label: 'Status', path: '/status', icon: serverOutline, roles: ADMIN },
    ],
  },
  {
    heading: 'Account',
    screens: [
      { label: 'Settings', path: '/settings', icon: settingsOutline, roles: ROLES },
      { label: 'Security', path: '/security', icon: lockClosedOutline, roles: ROLES },
      { label: 'Unsent work', path: '/outbox', icon: paperPlaneOutline, roles: ROLES },
    ],
  },
];

export function sectionsFor(role: Role): Section[] {
  return SECTIONS.map((section) => ({
    ...section,
    screens: section.screens.filter(({ roles }) => roles.includes(role)),
  })).filter(({ screens }) => screens.length > 0);
}

/** The listed screen that an address belongs to: the one with the longest matching path. */
export function screenAt(sections: Section[], path: string): Screen | undefined {
  return sections
    .flatMap(({ screens }) => screens)
    .filter((screen) => [screen.path, ...(screen.also ?? [])].some((start) => `${path}/`.startsWith(`${start}/`)))
    .sort((a, b) => b.path.length - a.path.length)[0];
}

/** The tab that lists this screen among others. */
export function tabAround(role: Role | null | undefined, path: string): Section | undefined {
  return (role ? sectionsFor(role) : []).find(
    ({ tabIcon, screens }) => tabIcon && screens.length > 1 && screens.some((screen) => screen.path === path),
  );
}

export function isUnderMore(role: Role | null | undefined, path: string): boolean {
  return (role ? sectionsFor(role) : []).some(
    ({ tabIcon, screens }) => !tabIcon && screens.some((screen) => screen.path === path),
  );
}

const SHORTCUTS: Record<Role, string[]> = {
  student: ['/timetable', '/check-in', '/results', '/assignments'],
  faculty: ['/timetable', '/attendance', '/marks', '/leave'],
  admin: ['/people', '/cashier', '/timetable', '/import'],
};
const CHECK_IN: Screen = { label: 'Check in', path: '/check-in', icon: qrCodeOutline, roles: STUDENT };

/** The everyday screens that Home links to. */
export function shortcutsFor(role: Role): Screen[] {
  const screens = [...sectionsFor(role).flatMap((section) => section.screens), CHECK_IN];
  return SHORTCUTS[role].flatMap((path) => screens.filter((screen) => screen.path === path));
}
