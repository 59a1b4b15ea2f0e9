import { groupBy } from '#models/base/group-by';
import { inLanes } from '#models/timetable/grid';
import { roomKey, roomsByKey, type Room } from '#models/timetable/rooms';
import type { Entry } from './entries';

/** A line along which time runs: a day, or one room on one day. */
export interface Track {
  key: string;
  day: string;
  /** Only for a room's track, and null for that of the classes without a room. */
  room?: Pick<Room, 'name' | 'seats'> | null;
  entries: (Entry & { lane: number; lanes: number })[];
  lanes: number;
}

function trackOf(day: string, room: Track['room'], entries: readonly Entry[]): Track {
  const placed = inLanes(entries);
  return {
    key: `${day} ${room?.name ?? ''}`,
    day,
    room,
    entries: placed,
    lanes: Math.max(1, ...placed.map(({ lanes }) => lanes)),
  };
}

export function dayTracks(days: readonly string[], entries: readonly Entry[]): Track[] {
  const byDay = groupBy(entries, ({ day }) => day);
  return days.map((day) => trackOf(day, undefined, byDay.get(day) ?? []));
}

/** For each day: the given rooms, and any other place that is in use. */
export function roomTracks(days: readonly string[], entries: readonly Entry[], rooms: readonly Room[]): Track[] {
  const names = [...new Set(entries.flatMap(({ room }) => room ?? []))];
  const keys = new Map(names.map((name) => [name, roomKey(name)]));
  const places = [...roomsByKey([...names.map((name) => ({ name, seats: null })), ...rooms])].sort(([a], [b]) =>
    a.localeCompare(b, undefined, { numeric: true }),
  );
  const byPlace = groupBy(entries, ({ day, room }) => `${day} ${keys.get(room ?? '') ?? ''}`);
  return days.flatMap((day) => {
    const roomless = byPlace.get(`${day} `);
    const tracks = places.map(([key, room]) => trackOf(day, room, byPlace.get(`${day} ${key}`) ?? []));
    return roomless ? [...tracks, trackOf(day, null, roomless)] : tracks;
  });
}
