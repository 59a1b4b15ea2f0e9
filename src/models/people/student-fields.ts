import * as z from 'zod/mini';
import { date, id, text } from '../base/fields';
import { listed } from '../base/plural';
import { fold } from '../base/search';

export const MOST_FIELDS = 30;

export const FIELD_KINDS = ['text', 'choice', 'date', 'yes-no'] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

export const FIELD_KIND_LABELS: Record<FieldKind, string> = {
  text: 'Text',
  choice: 'Choice',
  date: 'Date',
  'yes-no': 'Yes or no',
};

/** Something that this college keeps about its students, such as a hostel or a bus route. */
export const studentField = z.object({
  id,
  name: text(60),
  kind: z.enum(FIELD_KINDS),
  choices: z.array(text(80)).check(z.maxLength(200)),
});
export type StudentField = z.output<typeof studentField>;

/** By field id. A date is `YYYY-MM-DD`, and a yes-or-no field holds `Yes` or `No`. */
export type FieldValues = Record<string, string>;

export function choicesOf({ kind, choices }: StudentField): string[] {
  return kind === 'yes-no' ? ['Yes', 'No'] : choices;
}

/** The value as it is stored, or why it cannot be. */
export function readFieldValue(field: StudentField, given: string): { value: string } | { problem: string } {
  if (field.kind === 'text' || field.kind === 'date') {
    const { data, error } = (field.kind === 'date' ? date : text()).safeParse(given);
    return data === undefined ? { problem: error?.issues[0]?.message ?? 'This is not valid.' } : { value: data };
  }
  const value = choicesOf(field).find((choice) => fold(choice) === fold(given));
  return value ? { value } : { problem: `The choices are ${listed(choicesOf(field))}.` };
}
