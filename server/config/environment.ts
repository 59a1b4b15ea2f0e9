import * as z from 'zod/mini';
import { OperatorError } from './operator-error';

export type Environment = Record<string, string | undefined>;

/** Reads the variables that `shape` names. An empty one counts as unset. Values are never echoed: some are secret. */
export function readVariables<Shape extends z.core.$ZodShape>(
  environment: Environment,
  shape: Shape,
): z.output<z.ZodMiniObject<Shape>> {
  const given = Object.keys(shape).map((name) => [name, environment[name]?.trim() || undefined]);
  const result = z.object(shape).safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new OperatorError(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join(' '));
}

export function wholeNumber(least: number, most: number): z.ZodMiniType<number, string> {
  const message = `must be a whole number from ${least} to ${most}.`;
  return z.pipe(
    z.string().check(z.refine((value) => /^\d+$/.test(value) && +value >= least && +value <= most, message)),
    z.transform(Number),
  );
}

export function address(...schemes: [string, ...string[]]): z.ZodMiniString<string> {
  const isUsable = (value: string): boolean =>
    URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1));
  return z.string().check(z.refine(isUsable, `must be an address that starts with ${schemes.join(':// or ')}://.`));
}

/** For settings that only work as a set. Gives the set, or undefined when none of it is given. */
export function allOrNone<Values extends Record<string, unknown>>(
  values: Values,
): { [Name in keyof Values]: NonNullable<Values[Name]> } | undefined {
  const names = Object.keys(values);
  const missing = names.filter((name) => values[name] === undefined);
  if (missing.length === names.length) return undefined;
  if (missing.length > 0) throw new OperatorError(`${names.join(', ')} go together; set ${missing.join(' and ')} too.`);
  return values as { [Name in keyof Values]: NonNullable<Values[Name]> };
}

/** Takes a URL's `hostname`. */
export function isLoopback(hostname: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(hostname);
}
