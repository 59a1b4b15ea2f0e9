import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { extract } from 'tar';
import { onTestFinished } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { readSettings } from '../../../config/settings';
import { findUser } from '../../../data/people/users';
import { openServer } from '../../../serve';
import { scratchStorage } from '../../../storage/scratch.testing';
import { Actor } from '../../stage/actor';
import { Stage, StageClock } from '../../stage/stage';
import { backUp } from '../backup';
import { scratchFolder } from '../operations.testing';
import { restoreBackup } from '../restore';

const fixture = (name: string) => fileURLToPath(new URL(`../../../storage/released/1.0.0/${name}`, import.meta.url));

/** `classmate` has a bounced cheque and a part refund, `leaver` a withdrawal, `otherStudent` a full refund. */
type Name = 'admin' | 'lecturer' | 'otherLecturer' | 'student' | 'classmate' | 'leaver' | 'otherStudent';

/** The secrets of the campus that 1.0.0 stored, and what 1.0.0 answered about it at `now`. */
export const RECORDED = JSON.parse(gunzipSync(readFileSync(fixture('answers.json.gz'))).toString()) as {
  now: string;
  password: string;
  people: Record<Name, { id: string; email: string; refreshToken: string }>;
  twoStep: { email: string; key: string; recoveryCodes: string[] };
  temporary: { email: string; password: string };
  links: { feed: { url: string }; invitation: { links: { link: string }[] }; payLink: { url: string } };
  lostReply: { key: string; reply: object };
  answers: { by: Name | 'visitor'; url: string; status: number; content: unknown }[];
};

export const SOURCES = ['data folder', 'backup'] as const;

/** The data folder as 1.0.0 left it. */
export function releasedFolder() {
  const cwd = scratchFolder();
  extract({ file: fixture('data.tar.gz'), cwd, sync: true });
  return cwd;
}

/** A restore ends every sign-in, and the short-lived links that the old key signed. */
export const isRestored = (source: (typeof SOURCES)[number]) =>
  source === 'backup' || !!process.env['TEST_DATABASE_URL'];

/** A data folder reaches PostgreSQL as a college would move it: by a backup that today's program takes. */
export async function upgradedSettings(
  source: (typeof SOURCES)[number],
  more: Record<string, string> = {},
  folder?: string,
) {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  const given = { LOG_LEVEL: 'error', RATE_LIMIT: '1000000', ...environment, ...more };
  if (!isRestored(source)) return readSettings({ ...given, DATA_DIR: folder ?? releasedFolder() });

  const file = source === 'backup' ? fixture('backup.tar.gz') : join(scratchFolder(), 'moving.tar.gz');
  if (source === 'data folder') await backUp(readSettings({ DATA_DIR: folder ?? releasedFolder() }), file);
  await restoreBackup(readSettings(given), file);
  return readSettings(given);
}

/**
 * The sample college that 1.0.0 stored, opened by today's code on the engine under test, for one test. The clock is
 * held at `RECORDED.now`, and its people are signed in by the refresh tokens that 1.0.0 gave them, unless it was restored.
 * `folder` is a `releasedFolder` to which the test has added rows.
 */
export async function upgradedCampus(
  source: (typeof SOURCES)[number] = 'data folder',
  environment = {},
  folder?: string,
) {
  const clock = new StageClock();
  clock.set(RECORDED.now);
  const server = await openServer(await upgradedSettings(source, environment, folder), { clock: clock.now });
  onTestFinished(server.close);
  const stage = new Stage(server, clock);
  const people = {} as Record<Name, Actor & { id: string }>;
  for (const [name, { id, refreshToken }] of Object.entries(RECORDED.people)) {
    if (isRestored(source)) people[name] = await stage.actAs(await findUser(server.runtime.database, 'id', id));
    else {
      const { accessToken } = await stage.visitor.call(authApi.refresh, { refreshToken });
      people[name] = Object.assign(new Actor(server.app, () => accessToken), { id });
    }
  }
  return { ...server, ...people, stage, clock, visitor: stage.visitor, db: server.runtime.database };
}
