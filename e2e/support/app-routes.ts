import { ACCOUNT_KEEPERS, EVERYONE, type Party, type Who } from '#models/access/who';
import { readdirSync, readFileSync } from 'node:fs';

export interface AppRoute {
  /** As the router has it, with a leading slash: `/exams/:id/form`. */
  path: string;
  /** None for a screen outside the shell. */
  who: Who;
}

const NAMED: Record<string, Who> = { ACCOUNT_KEEPERS, EVERYONE };

function sourceOf(file: string): string {
  return readFileSync(`src/pages/${file}`, 'utf8');
}

function screensIn(file: string): AppRoute[] {
  const calls = sourceOf(file).split(/\bscreen\(\s*/);
  return calls.slice(1).map((call) => {
    const [, path, written = ''] = /^'([^']+)',\s*'[^']+',\s*(\w+|\[[^\]]+\])/.exec(call) ?? [];
    const who = NAMED[written] ?? Array.from(written.matchAll(/'(\w+)'/g), ([, party]) => party as Party);
    if (who.length === 0) throw new Error(`Write out the path and who of screen(${call.slice(0, 60)} in ${file}`);
    return { path: `/${path}`, who };
  });
}

function publicScreensIn(file: string): AppRoute[] {
  return [...sourceOf(file).matchAll(/\bpath: '([^']+)'/g)].map(([, path]) => ({ path: `/${path}`, who: [] }));
}

/** Every route of the app, read from its source, so that a new screen cannot be left out of the walk. */
export function appRoutes(): AppRoute[] {
  return readdirSync('src/pages', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => [...screensIn(file), ...publicScreensIn(file)]);
}
