import * as z from 'zod/mini';
import { text } from '../base/fields';
import type { Role } from '../access/roles';
import { TILES_BY_ROLE, type Tile } from '../insights/tiles';
import { TOPICS } from '../messages/topics';

export const THEMES = ['system', 'light', 'dark'] as const;
export const TEXT_SCALE = { least: 0.85, most: 1.5 } as const;

// Names are not checked against today's lists: an installed app may know more tiles and topics than the server.
const names = z.array(text(40)).check(
  z.maxLength(40),
  z.overwrite((list) => [...new Set(list)]),
);

export const preferences = z.object({
  theme: z.enum(THEMES),
  textScale: z.number().check(z.gte(TEXT_SCALE.least), z.lte(TEXT_SCALE.most)),
  /** The tiles shown, in order. One that is left out is hidden. */
  tiles: names,
  /** The topics that are pushed. */
  topics: names,
});
export type Preferences = z.output<typeof preferences>;

export function defaultPreferences(role: Role): Preferences {
  return { theme: 'system', textScale: 1, tiles: [...TILES_BY_ROLE[role]], topics: [...TOPICS] };
}

export function shownTiles(role: Role, chosen: readonly string[]): Tile[] {
  const allowed: readonly string[] = TILES_BY_ROLE[role];
  return chosen.filter((name): name is Tile => allowed.includes(name));
}
