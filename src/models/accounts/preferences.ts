import * as z from 'zod/mini';
import { text } from '../base/fields';
import { tilesFor, type Tile } from '../insights/tiles';
import { TOPICS } from '../messages/topics';
import type { Role } from '../access/roles';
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
  /** The tiles shown, in order. One of the person's that a save leaves out is hidden. */
  tiles: names,
  /** The topics that are pushed. */
  topics: names,
});
export type Preferences = z.output<typeof preferences>;

export function defaultPreferences(person: Standing | null): Preferences {
  return { theme: 'system', textScale: 1, tiles: tilesFor(person), topics: [...TOPICS] };
}

/** Only what the person has chosen, so that a changed default reaches everyone else. This shape is stored. */
export type ChosenPreferences = Partial<Preferences> & { hiddenTiles?: string[] };

/** 1.0.0 stored no `hiddenTiles`: it hid those of these that a choice left out. */
const FIRST_TILES: Record<Role, string[]> = {
  student: ['classes', 'assignments', 'attendance', 'balance', 'nextExam', 'announcements'],
  faculty: ['classes', 'grading', 'leave', 'nextExam', 'announcements'],
  admin: ['collection', 'approvals', 'lowAttendance', 'nextExam', 'announcements'],
};

function hiddenTilesOf({ role }: Standing, { tiles, hiddenTiles }: ChosenPreferences): string[] {
  return tiles ? (hiddenTiles ?? FIRST_TILES[role].filter((tile) => !tiles.includes(tile))) : [];
}

/** Tiles that have come since the choice, with a release or a duty, follow the chosen ones. */
export function preferencesOf(person: Standing, chosen: ChosenPreferences): Preferences {
  const [defaults, hidden] = [defaultPreferences(person), hiddenTilesOf(person, chosen)];
  const { theme, textScale, topics } = { ...defaults, ...chosen };
  const tiles = new Set([...(chosen.tiles ?? []), ...defaults.tiles.filter((tile) => !hidden.includes(tile))]);
  return { theme, textScale, tiles: [...tiles], topics };
}

export function withChanges(
  person: Standing,
  chosen: ChosenPreferences,
  changes: Partial<Preferences>,
): ChosenPreferences {
  const { tiles } = changes;
  if (!tiles) return { ...chosen, ...changes };
  const known = new Set([...hiddenTilesOf(person, chosen), ...tilesFor(person)]);
  return { ...chosen, ...changes, hiddenTiles: [...known].filter((tile) => !tiles.includes(tile)) };
}

export function shownTiles(person: Standing | null, chosen: readonly string[]): Tile[] {
  const allowed: readonly string[] = tilesFor(person);
  return chosen.filter((name): name is Tile => allowed.includes(name));
}
