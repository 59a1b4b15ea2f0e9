import * as z from 'zod/mini';
import { invalid } from '../base/refusal';

/** Where one field comes from: the column with this heading, one value for all rows, or with neither, nowhere. */
const source = z.object({ heading: z.optional(z.string()), value: z.optional(z.string()) });
export type Source = z.output<typeof source>;

/** By the import's own name for the field. A field that is not named is found by its usual headings. */
const columnMatch = z.record(z.string(), source);
export type ColumnMatch = z.output<typeof columnMatch>;

/** What a file offers and what the import needs, for a person to match. */
export const sheetOutline = z.object({
  columns: z.array(z.object({ heading: z.string(), example: z.string() })),
  fields: z.array(
    z.extend(source, {
      key: z.string(),
      label: z.string(),
      /** The file cannot be read until this field has a source. */
      missing: z.boolean(),
      choices: z.optional(z.array(z.string())),
      /** It is itself one of the file's columns, and its value says what that column holds. */
      isColumn: z.optional(z.boolean()),
    }),
  ),
});
export type SheetOutline = z.output<typeof sheetOutline>;

/** An upload's input travels in the query, so the match is sent as JSON text. */
export function parseMatch(json: string): ColumnMatch {
  try {
    return json ? columnMatch.parse(JSON.parse(json)) : {};
  } catch {
    throw invalid({ columns: 'Give JSON such as {"name":{"heading":"Nachname"},"role":{"value":"student"}}.' });
  }
}

export function matchOf({ fields }: SheetOutline): ColumnMatch {
  return Object.fromEntries(fields.map(({ key, heading, value }) => [key, { heading, value }]));
}
