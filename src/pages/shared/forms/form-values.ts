import { FormControl, FormGroup } from '@angular/forms';
import type * as z from 'zod/mini';

export type Values = Record<string, unknown>;

function isGroup(value: unknown): value is Values {
  return typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;
}

function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** A nested object becomes a nested group. A list is one control. */
export function groupFor(fields: Values): FormGroup {
  const controls = Object.entries(fields).map(([name, value]) => [
    name,
    isGroup(value) ? groupFor(value) : new FormControl(value),
  ]);
  return new FormGroup(Object.fromEntries(controls));
}

/** The fields' own values, overlaid with those of a record that may hold more, or fewer. */
export function overlaid(fields: Values, record: Values): Values {
  const entries = Object.entries(fields).map(([name, value]) => {
    const given = record[name];
    return [name, isGroup(value) && isGroup(given) ? overlaid(value, given) : (given ?? value)];
  });
  return Object.fromEntries(entries);
}

function required(schema: z.ZodMiniType): z.ZodMiniType {
  return schema.def.type === 'optional' ? (schema as z.ZodMiniOptional<z.ZodMiniType>).def.innerType : schema;
}

/**
 * Turns each empty field into whichever of null, '' or nothing its rule takes. `before` is given for a partial
 * update, where leaving out a field that was cleared would silently keep its old value.
 */
export function withBlanksSettled(schema: z.ZodMiniType, values: Values, before?: Values): Values {
  const shape = (required(schema) as Partial<z.ZodMiniObject>).shape ?? {};
  const entries = Object.entries(values).map(([name, value]) => {
    const rule = shape[name] as z.ZodMiniType | undefined;
    if (rule && isGroup(value)) return [name, withBlanksSettled(rule, value, before?.[name] as Values | undefined)];
    if (!rule || !isBlank(value)) return [name, value];
    const blanks = before && !isBlank(before[name] ?? null) ? [null, ''] : [null, '', undefined];
    const taken = blanks.findIndex((blank) => rule.safeParse(blank).success);
    return [name, taken < 0 ? null : blanks[taken]];
  });
  return Object.fromEntries(entries);
}

/** The fields whose values differ from those that the form started with. */
export function editsTo(start: Values, values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(start[name])),
  );
}

/** For a partial update: leaves out what was not edited, so that it cannot undo what someone else has changed since. */
export function withoutUnedited(schema: z.ZodMiniType, input: Values, before: Values, after: Values): Values {
  const shape = (schema as Partial<z.ZodMiniObject>).shape ?? {};
  const edits = editsTo(before, after);
  const isUnedited = (name: string): boolean =>
    name in before && (shape[name] as z.ZodMiniType | undefined)?.def.type === 'optional' && !(name in edits);
  return Object.fromEntries(Object.entries(input).filter(([name]) => !isUnedited(name)));
}

export function openedRule(schema: z.ZodMiniType): z.ZodMiniType | undefined {
  return (schema as Partial<z.ZodMiniObject>).shape?.['opened'] as z.ZodMiniType | undefined;
}

/** For a route that asks: adds the values that the form opened with, so that the server can tell what was edited. */
export function withOpened(schema: z.ZodMiniType, input: Values, opened: () => object): Values {
  const rule = openedRule(schema);
  if (!rule || input['opened']) return input;
  return { ...input, opened: rule.safeParse(withBlanksSettled(rule, opened() as Values)).data };
}

/** The same edit, to be saved whatever a colleague has done to these fields. */
export function overruling(input: Values, fields: string[]): Values {
  const kept = Object.entries(input['opened'] ?? {}).filter(([name]) => !fields.includes(name));
  return { ...input, opened: Object.fromEntries(kept) };
}
