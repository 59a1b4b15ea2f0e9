import {
  addCircleOutline,
  albumsOutline,
  analyticsOutline,
  archiveOutline,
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
  compassOutline,
  createOutline,
  documentOutline,
  documentTextOutline,
  easelOutline,
  folderOpenOutline,
  gitNetworkOutline,
  gridOutline,
  homeOutline,
  idCardOutline,
  layersOutline,
  lockClosedOutline,
  mapOutline,
  medkitOutline,
  medalOutline,
  megaphoneOutline,
  notificationsOutline,
  paperPlaneOutline,
  peopleOutline,
  pulseOutline,
  qrCodeOutline,
  readerOutline,
  pricetagsOutline,
  swapVerticalOutline,
  handLeftOutline,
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
import { ACCOUNT_KEEPERS, EVERYONE, can, type Standing, type Who } from '#models/access/who';

export interface Screen {
  label: string;
  path: string;
  icon: string;
  who: Who;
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
    screens: [{ label: 'Home', path: '/home', icon: homeOutline, who: EVERYONE }],
  },
  {
    heading: 'Academics',
    tabIcon: bookOutline,
    screens: [
      {
        label: 'Courses',
        path: '/courses',
        icon: bookOutline,
        who: ['student', 'teacher', 'records'],
        also: ['/materials', '/threads'],
      },
      {
        label: 'Timetable',
        path: '/timetable',
        icon: calendarOutline,
        who: ['student', 'teacher', 'records'],
      },
      {
        label: 'Attendance',
        path: '/attendance',
        icon: checkmarkDoneOutline,
        who: ['teacher', 'head', 'records'],
        also: ['/sessions', '/check-in'],
      },
      {
        label: 'Assignments',
        path: '/assignments',
        icon: createOutline,
        who: ['student', 'teacher', 'records'],
        also: ['/submissions', '/quizzes', '/quiz-attempts'],
      },
      { label: 'Absences', path: '/absences', icon: medkitOutline, who: ['head', 'records'] },
      { label: 'Early warning', path: '/early-warning', icon: pulseOutline, who: ['teacher', 'head', 'records'] },
      { label: 'Subjects', path: '/subjects', icon: albumsOutline, who: ['records'] },
      { label: 'Rooms', path: '/rooms', icon: easelOutline, who: ['records', 'exams'] },
      { label: 'Terms', path: '/terms', icon: calendarNumberOutline, who: ['records'] },
    ],
  },
  {
    heading: 'Exams',
    tabIcon: schoolOutline,
    screens: [
      {
        label: 'Schedule',
        path: '/exams',
        icon: timeOutline,
        who: ['student', 'teacher', 'exams'],
        also: ['/halls', '/invigilation', '/exam-arrangements'],
      },
      { label: 'Marks', path: '/marks', icon: gridOutline, who: ['teacher', 'exams'], also: ['/papers', '/results'] },
      {
        label: 'Gradebooks',
        path: '/gradebooks',
        icon: readerOutline,
        who: ['teacher', 'head', 'exams'],
        also: ['/grading'],
      },
      { label: 'Results', path: '/results', icon: ribbonOutline, who: ['student'] },
      { label: 'What do I need?', path: '/standings', icon: calculatorOutline, who: ['student'] },
      { label: 'Academic record', path: '/transcript', icon: documentTextOutline, who: ['student'] },
      { label: 'Re-evaluations', path: '/re-evaluations', icon: repeatOutline, who: ['exams'] },
      { label: 'Records', path: '/records', icon: folderOpenOutline, who: ['exams'], also: ['/result-reviews'] },
    ],
  },
  {
    heading: 'Fees',
    tabIcon: walletOutline,
    screens: [
      { label: 'Invoices', path: '/fees', icon: receiptOutline, who: ['student', 'fees'], also: ['/invoices'] },
      { label: 'Fee runs', path: '/fee-runs', icon: layersOutline, who: ['fees'] },
      { label: 'Cash desk', path: '/cashier', icon: cashOutline, who: ['desk'], also: ['/accounts'] },
      { label: 'Refunds', path: '/refunds', icon: returnDownBackOutline, who: ['fees'] },
      { label: 'Bank statements', path: '/bank', icon: swapVerticalOutline, who: ['fees'] },
      { label: 'Books', path: '/books', icon: calculatorOutline, who: ['fees'] },
      { label: 'Fee set-up', path: '/fee-setup', icon: pricetagsOutline, who: ['fees'] },
    ],
  },
  {
    heading: 'HR',
    tabIcon: briefcaseOutline,
    screens: [
      { label: 'Leave', path: '/leave', icon: sunnyOutline, who: ['staff'] },
      { label: 'Approvals', path: '/leave/approvals', icon: checkboxOutline, who: ['head', 'hr'] },
      { label: 'Payslips', path: '/payslips', icon: documentOutline, who: ['staff'] },
      { label: 'Payroll', path: '/payroll', icon: calculatorOutline, who: ['hr'] },
      { label: 'Openings', path: '/openings', icon: briefcaseOutline, who: ['staff'] },
      { label: 'Development', path: '/development', icon: trendingUpOutline, who: ['staff'] },
    ],
  },
  {
    heading: 'Updates',
    screens: [
      { label: 'Announcements', path: '/announcements', icon: megaphoneOutline, who: EVERYONE },
      { label: 'Notifications', path: '/notifications', icon: notificationsOutline, who: EVERYONE },
    ],
  },
  {
    heading: 'Studies',
    screens: [
      { label: 'Students', path: '/students', icon: idCardOutline, who: ['records'] },
      { label: 'Programmes', path: '/programmes', icon: mapOutline, who: ['records'] },
      { label: 'Am I on track?', path: '/on-track', icon: compassOutline, who: ['student'] },
      { label: 'My degree', path: '/degree', icon: mapOutline, who: ['student'] },
      { label: 'Registration', path: '/registration', icon: addCircleOutline, who: ['student', 'records'] },
      { label: 'Graduation', path: '/graduation', icon: schoolOutline, who: ['records'] },
      { label: 'Certificates', path: '/certificates', icon: medalOutline, who: ['student', 'records'] },
      { label: 'My record', path: '/my-record', icon: idCardOutline, who: ['student'] },
    ],
  },
  {
    heading: 'Directory',
    screens: [
      { label: 'People', path: '/people', icon: peopleOutline, who: ['office'] },
      { label: 'Cohorts', path: '/cohorts', icon: albumsOutline, who: ['records'] },
      { label: 'Departments', path: '/departments', icon: gitNetworkOutline, who: ACCOUNT_KEEPERS },
      { label: 'Import', path: '/import', icon: cloudUploadOutline, who: ['records', 'hr'] },
      { label: 'Holds', path: '/holds', icon: handLeftOutline, who: ['fees', 'records', 'exams'] },
    ],
  },
  {
    heading: 'Reports',
    screens: [
      { label: 'Attendance report', path: '/reports/attendance', icon: barChartOutline, who: ['head', 'records'] },
      { label: 'Results report', path: '/reports/results', icon: statsChartOutline, who: ['head', 'exams'] },
      { label: 'Fee collection', path: '/reports/fees', icon: analyticsOutline, who: ['fees'] },
    ],
  },
  {
    heading: 'Campus',
    screens: [
      { label: 'Institution', path: '/institution', icon: businessOutline, who: ['system'] },
      { label: 'Letterhead', path: '/letterhead', icon: documentTextOutline, who: ['system', 'exams', 'records'] },
      { label: 'Audit log', path: '/audit', icon: readerOutline, who: ['records', 'exams', 'fees', 'hr', 'system'] },
      { label: 'Storage', path: '/storage', icon: archiveOutline, who: ['records', 'system'] },
      { label: 'Status', path: '/status', icon: serverOutline, who: ['system'] },
    ],
  },
  {
    heading: 'Account',
    screens: [
      { label: 'Settings', path: '/settings', icon: settingsOutline, who: EVERYONE },
      { label: 'Security', path: '/security', icon: lockClosedOutline, who: EVERYONE },
      { label: 'Unsent work', path: '/outbox', icon: paperPlaneOutline, who: EVERYONE },
    ],
  },
];

export function sectionsFor(person: Standing | null): Section[] {
  return SECTIONS.map((section) => ({
    ...section,
    screens: section.screens.filter(({ who }) => can(person, who)),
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
export function tabAround(person: Standing | null, path: string): Section | undefined {
  return sectionsFor(person).find(
    ({ tabIcon, screens }) => tabIcon && screens.length > 1 && screens.some((screen) => screen.path === path),
  );
}

export function isUnderMore(person: Standing | null, path: string): boolean {
  return sectionsFor(person).some(({ tabIcon, screens }) => !tabIcon && screens.some((screen) => screen.path === path));
}

/** The first that fits a person gives their shortcuts, and the later ones make up the number. */
const SHORTCUTS: [Who, string[]][] = [
  [['student'], ['/timetable', '/check-in', '/on-track', '/assignments']],
  [['records'], ['/people', '/cashier', '/timetable', '/import', '/courses']],
  [['exams'], ['/exams', '/marks', '/records', '/re-evaluations']],
  [['desk'], ['/cashier', '/fees', '/fee-runs', '/reports/fees']],
  [['hr'], ['/leave/approvals', '/payroll', '/openings', '/people']],
  [['system'], ['/people', '/audit', '/status', '/institution']],
  [['teacher'], ['/timetable', '/attendance', '/marks', '/leave']],
  [['staff'], ['/people', '/leave', '/payslips', '/announcements']],
];
const MOST_SHORTCUTS = 4;
const CHECK_IN: Screen = { label: 'Check in', path: '/check-in', icon: qrCodeOutline, who: ['student'] };

/** The everyday screens that Home links to. */
export function shortcutsFor(person: Standing | null): Screen[] {
  const screens = [...sectionsFor(person).flatMap((section) => section.screens), CHECK_IN];
  const paths = new Set(SHORTCUTS.flatMap(([who, paths]) => (can(person, who) ? paths : [])));
  return [...paths].flatMap((path) => screens.filter((screen) => screen.path === path)).slice(0, MOST_SHORTCUTS);
}
