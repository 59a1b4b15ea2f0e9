import {
  formWindow,
  isBeingPlanned,
  takesForms,
  type Exam,
  type ExamStatus,
  type FormStatus,
} from '#models/exams/exam';
import type { Tone } from '../shared/feedback/tone';

export interface StampText {
  label: string;
  tone: Tone;
}

export const EXAM_STAMPS: Record<ExamStatus, StampText> = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  evaluating: { label: 'Being marked', tone: 'warn' },
  published: { label: 'Published', tone: 'good' },
};

export const FORM_STAMPS: Record<FormStatus, StampText> = {
  submitted: { label: 'Submitted', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
};

/** What matters to a student: their form until the exam has been sat, and then their results. */
export function studentStamp(exam: Exam, form: FormStatus | null, now: string): StampText {
  if (exam.status === 'published' && (form === 'accepted' || exam.kind === 'final'))
    return { label: 'Results out', tone: 'good' };
  if (!isBeingPlanned(exam) && form !== 'accepted') return { label: 'Not registered', tone: 'neutral' };
  if (exam.status === 'evaluating') return { label: 'Being marked', tone: 'neutral' };
  if (!takesForms(exam)) return EXAM_STAMPS.scheduled;
  if (form) return { ...FORM_STAMPS[form], label: `Form ${form}` };
  const window = formWindow(exam, now);
  if (window === 'not-yet') return EXAM_STAMPS.scheduled;
  return window === 'open' ? { label: 'Form to send', tone: 'warn' } : { label: 'No form sent', tone: 'bad' };
}
