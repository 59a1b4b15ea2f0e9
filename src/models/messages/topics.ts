import { ROLES, STAFF, STUDENT, type Role } from '../access/roles';

export const TOPICS = ['announcements', 'classes', 'assignments', 'exams', 'results', 'fees', 'hr'] as const;
/** What a notification is about. People choose the topics that reach them by push; the in-app list has them all. */
export type Topic = (typeof TOPICS)[number];

export const TOPIC_DETAILS: Record<Topic, { label: string; roles: readonly Role[] }> = {
  announcements: { label: 'Announcements', roles: ROLES },
  classes: { label: 'Class changes and messages from staff', roles: ROLES },
  assignments: { label: 'Assignments and deadlines', roles: STUDENT },
  exams: { label: 'Exams and forms', roles: ROLES },
  results: { label: 'Results', roles: STUDENT },
  fees: { label: 'Invoices and payments', roles: ['student', 'admin'] },
  hr: { label: 'Leave, pay and recruitment', roles: STAFF },
};
