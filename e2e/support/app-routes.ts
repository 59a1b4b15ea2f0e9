import { ADMIN, type Role, ROLES, STAFF, STUDENT } from '#models/access/roles';
import { readdirSync, readFileSync } from 'node:fs';

export interface AppRoute {
  /** As the router has it, with a leading slash: `/exams/:id/form`. */
  path: string;
  /** None for a screen outside the shell. */
  roles: readonly Role[];
}

const ROLE_SETS: Record<string, readonly Role[]> = { ADMIN, ROLES, STAFF, STUDENT };

function sourceOf(file: string): string {
  return readFileSync(`src/pages/${file}`, 'utf8');
}

function screensIn(file: string): AppRoute[] {
  const calls = sourceOf(file).split(/\bscreen\(\s*/);
  return calls.slice(1).map((call) => {
    const [, path, written = ''] = /^'([^']+)',\s*'[^']+',\s*(\w+|\[[^\]]+\])/.exec(call) ?? [];
    const roles = ROLE_SETS[written] ?? ROLES.filter((role) => written.includes(`'${role}'`));
    if (roles.length === 0) throw new Error(`Write out the path and roles of screen(${call.slice(0, 60)} in ${file}`);
    return { path: `/${path}`, roles };
  });
}

function publicScreensIn(file: string): AppRoute[] {
  return [...sourceOf(file).matchAll(/\bpath: '([^']+)'/g)].map(([, path]) => ({ path: `/${path}`, roles: [] }));
}

/** Every route of the app, read from its source, so that a new screen cannot be left out of the walk. */
export function appRoutes(): AppRoute[] {
  return readdirSync('src/pages', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => [...screensIn(file), ...publicScreensIn(file)]);
}
