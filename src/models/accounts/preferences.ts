import * as z from 'zod/mini';
import { text } from '../base/fields';
import { tilesFor, type Tile } from '../insights/tiles';
import { TOPICS } from '../messages/topics';
import type { Standing } from '../access/who';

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

export function defaultPreferences(person: Standing | null): Preferences {
  return { theme: 'system', textScale: 1, tiles: tilesFor(person), topics: [...TOPICS] };
}

export function shownTiles(person: Standing | null, chosen: readonly string[]): Tile[] {
  const allowed: readonly string[] = tilesFor(person);
  return chosen.filter((name): name is Tile => allowed.includes(name));
}
