import type { Route } from '#models/base/contract';
import { fieldErrors, type FieldErrors } from '#models/base/refusal';
import type { FormOptions } from './form-options';
import { withBlanksSettled, withOpened, withoutUnedited, type Values } from './form-values';

export interface Checked {
  /** Undefined if the route's rules refuse it. */
  input: Values | undefined;
  errors: FieldErrors;
}

/** Makes a route's input from a form's values, and checks it by the route's own rules. */
export function checkForm<Fields>(
  route: Route,
  options: Pick<FormOptions<Route, Fields>, 'input' | 'check'>,
  { start, values, fixed }: { start: Values; values: Values; fixed: object },
): Checked {
  const inputFrom = (fields: Values): object => options.input?.(fields as Fields) ?? fields;
  const isPartial = route.method === 'PATCH';
  const given = withBlanksSettled(route.input, { ...fixed, ...inputFrom(values) }, isPartial ? start : undefined);
  const { data, error } = route.input.safeParse(given);
  const errors = { ...(error && fieldErrors(error)), ...options.check?.(values as Fields) };
  if (!data) return { input: undefined, errors };
  const sent = isPartial ? withoutUnedited(route.input, data as Values, start, values) : (data as Values);
  return { input: withOpened(route.input, sent, () => inputFrom(start)), errors };
}

/** Whether an error at this path belongs to that field. */
export function concerns(field: string, path: string): boolean {
  return path === field || path.startsWith(`${field}.`);
}
