import { EVERYONE, type Who } from '../access/who';

export const TOPICS = ['announcements', 'classes', 'assignments', 'exams', 'results', 'fees', 'hr'] as const;
/** What a notification is about. People choose the topics that reach them by push; the in-app list has them all. */
export type Topic = (typeof TOPICS)[number];

export const TOPIC_DETAILS: Record<Topic, { label: string; who: Who }> = {
  announcements: { label: 'Announcements', who: EVERYONE },
  classes: { label: 'Class changes and messages from staff', who: EVERYONE },
  assignments: { label: 'Assignments and deadlines', who: ['student'] },
  exams: { label: 'Exams and forms', who: EVERYONE },
  results: { label: 'Results', who: ['student', 'teacher', 'exams'] },
  fees: { label: 'Invoices and payments', who: ['student', 'fees'] },
  hr: { label: 'Leave, pay and recruitment', who: ['staff'] },
};
