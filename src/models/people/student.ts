import * as z from 'zod/mini';
import { date, email, id, instant, paragraph, text } from '../base/fields';

export const STUDY_STATUSES = ['studying', 'on-leave', 'left', 'graduated'] as const;
export type StudyStatus = (typeof STUDY_STATUSES)[number];
export const studyStatus = z.enum(STUDY_STATUSES);

export const STUDY_STATUS_LABELS: Record<StudyStatus, string> = {
  studying: 'Studying',
  'on-leave': 'On leave',
  left: 'Left',
  graduated: 'Graduated',
};

export function hasGone(status: StudyStatus): boolean {
  return status === 'left' || status === 'graduated';
}

/** `changes` lists the days on which they stopped and began again, such as `2027-03-01-,2027-04-12+`. */
export function isStudyingOn(changes: string | null | undefined, day: string): boolean {
  if (!changes) return true;
  const past = changes.split(',').filter((change) => change.slice(0, -1) <= day);
  return !past.sort().at(-1)?.endsWith('-');
}

/** Kept as it was typed, since countries and colleges write them differently. */
export const phone = text(60).check(z.regex(/(\p{Nd}\P{Nd}*){3}/u, 'Enter a phone number.'));

export const studentDetails = z.object({
  phone: z.nullable(phone),
  birthDate: z.nullable(date),
  address: z.nullable(paragraph(500)),
  guardianName: z.nullable(text()),
  guardianPhone: z.nullable(phone),
  guardianEmail: z.nullable(email),
});
export type StudentDetails = z.output<typeof studentDetails>;

export const DETAIL_LABELS: Record<keyof StudentDetails, string> = {
  phone: 'Phone',
  birthDate: 'Birth date',
  address: 'Address',
  guardianName: 'Guardian',
  guardianPhone: 'Guardian’s phone',
  guardianEmail: 'Guardian’s e-mail',
};
export const DETAILS = Object.keys(DETAIL_LABELS) as (keyof StudentDetails)[];

export const student = z.extend(studentDetails, {
  id,
  name: z.string(),
  email: z.string(),
  studentNo: z.nullable(z.string()),
  active: z.boolean(),
  status: studyStatus,
  cohortName: z.nullable(z.string()),
  departmentName: z.nullable(z.string()),
  programmeId: z.nullable(id),
  programmeName: z.nullable(z.string()),
  photoId: z.nullable(id),
  fields: z.record(z.string(), z.string()),
  erasedAt: z.nullable(instant),
});
export type Student = z.output<typeof student>;

/** What both a browser and a PDF can show. */
export const PHOTO_TYPES = ['image/jpeg', 'image/png'];
export const PHOTO_BYTES = 2 * 2 ** 20;

export const numbering = z.object({
  /** `{year}` stands for the year in which the student is added. */
  prefix: paragraph(20).check(z.regex(/^([\p{L}\p{N}/._-]|\{year\})*$/u, 'Use letters, digits, - / . _ and {year}.')),
  digits: z.int().check(z.gte(3), z.lte(10)),
});
export type Numbering = z.output<typeof numbering>;

export function numberPrefix({ prefix }: Numbering, today: string): string {
  return prefix.replaceAll('{year}', today.slice(0, 4));
}

/** The next numbers after the highest of `taken` that belongs to this year's series. */
export function nextStudentNumbers(series: Numbering, today: string, taken: Iterable<string>, count: number): string[] {
  const prefix = numberPrefix(series, today);
  let highest = 0;
  for (const number of taken) {
    const serial = number.slice(prefix.length);
    const isOwn = number.toLowerCase().startsWith(prefix.toLowerCase()) && serial.length >= series.digits;
    if (isOwn && /^\d{1,14}$/.test(serial)) highest = Math.max(highest, Number(serial));
  }
  return Array.from({ length: count }, (_, index) => prefix + String(highest + index + 1).padStart(series.digits, '0'));
}
