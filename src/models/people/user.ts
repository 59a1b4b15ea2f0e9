import * as z from 'zod/mini';
import { email, id, instant, text } from '../base/fields';
import { ROLES } from '../access/roles';
import { duties } from '../access/duties';

export const user = z.object({
  id,
  email,
  name: text(),
  role: z.enum(ROLES),
  departmentId: z.nullable(id),
  studentNo: z.nullable(text(40)),
  active: z.boolean(),
  createdAt: instant,
});
export type User = z.output<typeof user>;

/** The signed-in person, with what decides their access. */
export const signedInUser = z.extend(user, { duties, teaches: z.boolean(), isHead: z.boolean() });
export type SignedInUser = z.output<typeof signedInUser>;

/** In one bulk action: a whole campus, and still well within a request's size limit. */
export const MOST_PEOPLE = 50_000;

/** No composition rules. The server also refuses common passwords. */
export const newPassword = z
  .string()
  .check(z.minLength(12, 'Use at least 12 characters. A few words make a good password.'), z.maxLength(128));

/** Student numbers with the same key are one number. It is text, so `00731` is not `731`. */
export function studentNoKey(studentNo: string): string {
  return studentNo.normalize('NFC').toLowerCase();
}
