import type { Insertable } from 'kysely';
import { idsOf } from '#models/base/ids';
import type { Topic } from '#models/messages/topics';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';

export async function bindDevice(db: Db, device: Insertable<Tables['devices']>): Promise<void> {
  // The app registers at every start. An unchanged binding keeps its id, which waiting jobs refer to.
  await db
    .deleteFrom('devices')
    .where((eb) =>
      eb.or([
        eb('token', '=', device.token).and('signInId', '<>', device.signInId),
        eb('signInId', '=', device.signInId).and('token', '<>', device.token),
      ]),
    )
    .execute();
  await db
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteDevices(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom('devices').where('id', 'in', ids).execute();
}

export async function recipientDeviceIds(db: Db, noticeId: string): Promise<string[]> {
  const devices = db.selectFrom('inbox').innerJoin('devices', 'devices.userId', 'inbox.userId').select('devices.id');
  return idsOf(await devices.where('noticeId', '=', noticeId).execute());
}

export interface PushTarget {
  id: string;
  token: string;
  topic: Topic;
  title: string;
  link: string;
  /** The owner's chosen preferences, as JSON. */
  preferences: string | null;
}

/** Those of the devices that should still get the notice: it has not been withdrawn or read, and its recipient is signed in there. */
export function listPushTargets(db: Db, noticeId: string, deviceIds: string[]): Promise<PushTarget[]> {
  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .innerJoin('inbox', 'inbox.userId', 'devices.userId')
    .innerJoin('notices', 'notices.id', 'inbox.noticeId')
    .leftJoin('preferences', 'preferences.userId', 'devices.userId')
    .select(['devices.id', 'token', 'topic', 'title', 'link', 'preferences.json as preferences'])
    .where('devices.id', 'in', deviceIds)
    .where('noticeId', '=', noticeId)
    .where('readAt', 'is', null)
    .where('users.active', '=', true)
    .execute();
}
