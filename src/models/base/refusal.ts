import type * as z from 'zod/mini';

export type FieldErrors = Record<string, string>;

/** A request that was understood and turned down. The server throws it, and the app receives it as it was thrown. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Bad input, a duplicate or a broken rule. Nested fields are named by their path, such as `items.0.amount`. */
export function invalid(fields: FieldErrors, code = 'invalid'): Refusal {
  return new Refusal(422, code, Object.values(fields)[0] ?? 'Check what you entered.', fields);
}

/** The record is in the wrong state for this action. */
export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

/** Also the answer for somebody else's record, so that its existence is not given away. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `That ${what} was not found.`);
}

export function found<T>(record: T | undefined | null, what: string): T {
  if (record === undefined || record === null) throw notFound(what);
  return record;
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, 'too_large', message);
}

export function tooManyRequests(message: string, retryAfterSeconds: number): Refusal {
  return new Refusal(429, 'too_many_requests', message, undefined, retryAfterSeconds);
}

/** Nothing was done, through no fault of the caller's. The app waits for that long, and sends the request again. */
export function busy(message: string, retryAfterSeconds: number): Refusal {
  return new Refusal(429, 'busy', message, undefined, retryAfterSeconds);
}

const MOST_FIELD_ERRORS = 50;

/** The first message for each field. */
export function fieldErrors(error: z.core.$ZodError): FieldErrors {
  const fields = new Map<string, string>();
  for (const issue of error.issues.slice(0, MOST_FIELD_ERRORS)) {
    const field = issue.path.join('.') || 'input';
    if (!fields.has(field)) fields.set(field, issue.message);
  }
  return Object.fromEntries(fields);
}

/** For a rule that gives its refusal, so that a screen can ask it too. */
export function throwIf(refusal: Refusal | undefined): void {
  if (refusal) throw refusal;
}

export function forbidden(message = 'This is outside your role and duties.'): Refusal {
  return new Refusal(403, 'forbidden', message);
}

/** The code of a 409 whose message is a warning. The same input goes through once it has `confirmed: true`. */
export const NEEDS_CONFIRMING = 'needs_confirming';
