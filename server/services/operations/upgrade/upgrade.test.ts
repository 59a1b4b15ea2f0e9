import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { TOTP } from 'otpauth';
import Papa from 'papaparse';
import { describe, expect, onTestFinished, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import type { Route } from '#models/base/contract';
import { filesApi } from '#models/files/files.api';
import { openServer } from '../../../serve';
import { SIGN_IN_TABLES } from '../../../storage/backup/format';
import { tablesMadeBy } from '../../../storage/blueprint';
import { openDatabase, type Db } from '../../../storage/database';
import { peekMigrations } from '../../../storage/migrate';
import type { Actor } from '../../stage/actor';
import { ANSWERED_DIFFERENTLY, RESHAPED } from './on-purpose.testing';
import { isRestored, RECORDED, releasedFolder, SOURCES, upgradedCampus, upgradedSettings } from './upgrade.testing';

const PHONE = new URL('../../../../src/storage/released/1.0.0-phone.json', import.meta.url);

const isObject = (value: unknown) => typeof value === 'object' && value !== null;
const get = (who: Actor, url: string) => who.send({ method: 'GET', path: url } as Route);

/** Each field that was lost or changed. New fields are allowed. */
function* differences(path: string, before, after, field = ''): Generator<string> {
  if (`${path} ${field}` in ANSWERED_DIFFERENTLY) return;
  if (Array.isArray(before) && Array.isArray(after)) {
    if (before.length !== after.length) yield `${path} ${field}: ${before.length} items became ${after.length}`;
    else for (const [index, item] of before.entries()) yield* differences(path, item, after[index], `${field}[]`);
  } else if (isObject(before) && isObject(after)) {
    for (const name in before) yield* differences(path, before[name], after[name], field ? `${field}.${name}` : name);
  } else if (before !== after) yield `${path} ${field}: ${JSON.stringify(before)} became ${JSON.stringify(after)}`;
}

/** An export by its column names, so that it too may gain some. */
function byColumn(content: unknown) {
  const isCsv = typeof content === 'string' && content.includes('\n');
  return isCsv ? Papa.parse(content, { header: true, skipEmptyLines: true }).data : content;
}

function contentOf(url: string, { body, bytes, headers }: Awaited<ReturnType<typeof get>>) {
  if (url.startsWith('/files/')) return { sha256: createHash('sha256').update(bytes).digest('hex') };
  const type = String(headers['content-type']).split(';')[0];
  return body ?? (type === 'text/csv' ? bytes.toString() : type);
}

async function rowsOf(db: Db, table: string, columns: string[]) {
  const { rows } = await sql`select ${sql.join(columns.map((name) => sql.id(name)))} from ${sql.id(table)}`.execute(db);
  return rows.map((row) => JSON.stringify(row));
}

describe.each(SOURCES)('the %s of 1.0.0', (source) => {
  test('keeps every row of every table', async () => {
    const before = await openDatabase({ dataDir: releasedFolder(), databaseUrl: undefined });
    onTestFinished(() => before.destroy());
    const server = await openServer(await upgradedSettings(source));
    onTestFinished(server.close);

    for (const { name, columns } of await tablesMadeBy(await peekMigrations(before))) {
      if (name in RESHAPED || (isRestored(source) && [...SIGN_IN_TABLES, 'feeCounters'].includes(name))) continue;
      const kept = columns.map((column) => column.name).filter((column) => !(`${name}.${column}` in RESHAPED));
      const stored = await rowsOf(before, name, kept);
      const now = new Set(await rowsOf(server.runtime.database, name, kept));
      // A backup cannot hold the record of its own making.
      const lost = stored.filter((row) => !now.has(row) && !row.includes('"backup.create"'));
      expect(stored, name).not.toEqual([]);
      expect(lost.slice(0, 3), `rows of ${name} that are lost or changed`).toEqual([]);
    }
  });

  test('gives the answers that it gave, and its documents stand as they stood', async () => {
    const campus = await upgradedCampus(source);
    const found = new Map<string, string>();
    for (const { by, url, status, content } of RECORDED.answers) {
      const answer = await get(campus[by], url);
      const path = url.replace(/\?.*/, '').replace(/\/\d+|(?<=verify)\/.+/, '/:id');
      const changes =
        answer.status === status
          ? differences(path, byColumn(content), byColumn(contentOf(url, answer)))
          : [`${path}: status ${answer.status}`];
      // One example of each, or a single fault would fill pages.
      for (const change of changes) found.set(change.split(': ')[0], `${change} (${by}, ${url})`);
    }
    expect([...found.values()]).toEqual([]);
  }, 120_000);

  test('honours its passwords, two-step keys and links', async () => {
    const { visitor } = await upgradedCampus(source);
    const { password, people, twoStep, temporary, links, now } = RECORDED;
    const logIn = (email: string, more = {}) => visitor.send(authApi.login, { email, password, ...more });
    expect((await logIn(people.student.email)).status).toBe(200);
    expect((await logIn(temporary.email, temporary)).body).toMatchObject({ mustChangePassword: true });

    expect((await logIn(twoStep.email)).status).toBe(401);
    const code = new TOTP({ secret: twoStep.key }).generate({ timestamp: Date.parse(now) });
    expect((await logIn(twoStep.email, { code })).status).toBe(200);
    expect((await logIn(twoStep.email, { code: twoStep.recoveryCodes[0] })).status).toBe(200);

    const tokenOf = (link: string) => link.split('#token=')[1];
    const invitation = { token: tokenOf(links.invitation.links[0].link), newPassword: 'a brand new passphrase' };
    expect((await visitor.send(authApi.setPassword, invitation)).status).toBe(200);
    expect((await get(visitor, `/pay?token=${tokenOf(links.payLink.url)}`)).status).toBe(
      isRestored(source) ? 404 : 200,
    );
    expect((await get(visitor, links.feed.url.split('/api')[1])).bytes.toString()).toContain('BEGIN:VEVENT');
  });

  test('takes every write that waited on a phone', async () => {
    const campus = await upgradedCampus(source);
    const { accounts, disk } = JSON.parse(readFileSync(PHONE, 'utf8'));
    const entries = Object.keys(disk)
      .filter((uri) => uri.includes('.outbox/entry.'))
      .map((uri) => ({ uri, ...JSON.parse(disk[uri]) }))
      .sort((a, b) => a.order - b.order);
    expect(entries).toHaveLength(73);

    const refused = [];
    for (const { uri, id, route, input, file } of entries) {
      const sender = campus[Object.keys(accounts).find((name) => uri.includes(`.${accounts[name].user.id}.outbox`))];
      if (file) {
        const bytes = disk[uri.replace('/entry.', '/file.').replace('.json', '.bytes')];
        input[file.field] = (await sender.call(filesApi.upload, {}, { file: new File([bytes], file.name) })).id;
      }
      const { status, body } = await sender.send(route, input, { headers: { 'idempotency-key': id } });
      if (status >= 300 || body.results?.some(({ outcome }) => outcome !== 'saved')) refused.push({ route, body });
      if (id === RECORDED.lostReply.key) expect(body).toEqual(RECORDED.lostReply.reply);
    }
    expect(refused).toEqual([]);
  });
});
