import type { Logger } from 'pino';
import type { Recipients } from '#models/messages/recipients';
import type { Caller } from '#models/access/roles';
import type { Tag } from '#models/base/tags';
import type { Settings } from '../../config/settings';
import { inChunks } from '../../data/query/bulk';
import { recipientIds } from '../../data/messages/recipients';
import type { Signer } from '../../providers/accounts/tokens';
import { openPostgresBroadcast } from '../../storage/engines/broadcast';
import type { Db } from '../../storage/database';

/** Says only which kinds of data changed. Screens then ask again, through the usual access checks. */
export interface Change {
  /** `overseers` are those whose duty or department covers a tag. */
  to: Recipients | 'overseers';
  tags: readonly Tag[];
}

export interface Listener {
  user: Caller;
  oversees: ReadonlySet<Tag>;
  send(tags: readonly Tag[]): void;
  /** The app reconnects and refreshes everything. */
  end(): void;
}

export interface LiveEvents {
  /** Gives the function that stops listening. */
  listen(listener: Listener): () => void;
  publish(changes: Change[], today: string): void;
  endStreams(): void;
  close(): void;
}

interface Message {
  changes: Change[];
  today: string;
}

const MOST_STREAMS_EACH = 10;

export async function openLiveEvents(deps: {
  database: Db;
  settings: Settings;
  log: Logger;
  signer: Signer;
}): Promise<LiveEvents> {
  const { database, settings, log, signer } = deps;
  const byUser = new Map<string, Set<Listener>>();
  const byRole = { student: new Set<Listener>(), faculty: new Set<Listener>(), admin: new Set<Listener>() };
  const overseers = new Set<Listener>();
  const report = (err: unknown): void => log.warn({ err }, 'A live update was not delivered');
  const endStreams = (): void => Object.values(byRole).forEach((all) => all.forEach((listener) => listener.end()));

  async function listenersAmong(to: Change['to'], today: string): Promise<Listener[]> {
    if (to === 'overseers') return [...overseers];
    if ('roles' in to) return to.roles.flatMap((role) => [...byRole[role]]);
    const userIds = 'userIds' in to ? to.userIds : await recipientIds(database, to, today);
    return userIds.flatMap((id) => [...(byUser.get(id) ?? [])]);
  }

  async function deliver({ changes, today }: Message): Promise<void> {
    if (byUser.size === 0) return;
    const news = new Map<Listener, Tag[]>();
    for (const { to, tags } of changes) {
      for (const listener of await listenersAmong(to, today)) {
        const own = to === 'overseers' ? tags.filter((tag) => listener.oversees.has(tag)) : tags;
        if (own.length > 0) news.set(listener, [...(news.get(listener) ?? []), ...own]);
      }
    }
    await inChunks([...news], async (chunk) => chunk.forEach(([listener, tags]) => listener.send([...new Set(tags)])));
  }

  const channel = `campus_${signer.mac('channel', '').slice(0, 12)}`;
  const broadcast = settings.databaseUrl
    ? await openPostgresBroadcast(database, settings.databaseUrl, channel, {
        onMessage: (message) => void deliver(message as Message).catch(report),
        onGap: endStreams,
      })
    : undefined;

  async function tellOtherProcesses({ changes, today }: Message): Promise<void> {
    if (!broadcast) return;
    if (JSON.stringify(changes).length < 7000) return broadcast.send({ changes, today });
    for (const { to, tags } of changes) {
      const send = (part: Change['to']): Promise<void> => broadcast.send({ changes: [{ to: part, tags }], today });
      await (to !== 'overseers' && 'userIds' in to ? inChunks(to.userIds, (userIds) => send({ userIds })) : send(to));
    }
  }

  return {
    listen(listener) {
      const { id, role } = listener.user;
      const own = byUser.get(id) ?? new Set();
      byUser.set(id, own.add(listener));
      byRole[role].add(listener);
      if (listener.oversees.size > 0) overseers.add(listener);
      if (own.size > MOST_STREAMS_EACH) [...own][0]?.end();
      return () => {
        byRole[role].delete(listener);
        overseers.delete(listener);
        if (own.delete(listener) && own.size === 0) byUser.delete(id);
      };
    },
    publish(changes, today) {
      if (changes.length === 0) return;
      deliver({ changes, today }).catch(report);
      tellOtherProcesses({ changes, today }).catch(report);
    },
    endStreams,
    close: () => broadcast?.close(),
  };
}
