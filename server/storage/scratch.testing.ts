import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function onTestServer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A throwaway data folder and, when `TEST_DATABASE_URL` is set, a throwaway schema on that PostgreSQL server. */
export async function scratchStorage() {
  const serverUrl = process.env['TEST_DATABASE_URL'];
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const environment: Record<string, string> = { DATA_DIR: mkdtempSync(join(tmpdir(), 'campus-test-')) };
  if (serverUrl) {
    await onTestServer(serverUrl, `create schema ${schema}`);
    const url = new URL(serverUrl);
    url.searchParams.set('options', `-c search_path=${schema}`);
    environment['DATABASE_URL'] = url.href;
  }
  return {
    environment,
    async remove() {
      rmSync(environment['DATA_DIR'], { recursive: true, force: true });
      if (serverUrl) await onTestServer(serverUrl, `drop schema ${schema} cascade`);
    },
  };
}
