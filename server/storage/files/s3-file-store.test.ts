import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { S3 } from '@aws-sdk/client-s3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { filesApi } from '#models/files/files.api';
import { LIMITS } from '#models/base/limits';
import { statusApi } from '#models/operations/operations.api';
import { startCampus } from '../../campus.testing';
import { readSettings } from '../../config/settings';
import { backUp } from '../../services/operations/backup';
import { emptyPlace, scratchFolder } from '../../services/operations/operations.testing';
import { restoreBackup } from '../../services/operations/restore';
import { openFileStore } from './open-file-store';

const endpoint = process.env['TEST_S3_ENDPOINT'];
const credentials = { accessKeyId: 'campus-test', secretAccessKey: 'campus-test-secret' };
const keys = { S3_ACCESS_KEY_ID: credentials.accessKeyId, S3_SECRET_ACCESS_KEY: credentials.secretAccessKey };
const upload = ({ admin }, bytes) => admin.send(filesApi.upload, {}, { file: new File([bytes], 'data.bin') });

test('a bucket without its own keys is refused, whatever the machine has', () => {
  const ambient = { AWS_ACCESS_KEY_ID: 'a', AWS_SECRET_ACCESS_KEY: 'b' };
  expect(() => readSettings({ S3_BUCKET: 'uploads', ...ambient })).toThrow('set S3_ACCESS_KEY_ID and');
  expect(() => readSettings({ S3_BUCKET: 'uploads', ...keys })).toThrow('S3_REGION');
});

test('a store that is down gets its own error, and shows on the status page', async () => {
  const down = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(down, 'listening');
  onTestFinished(() => void down.close());
  const S3_ENDPOINT = `http://127.0.0.1:${(down.address() as AddressInfo).port}`;
  const campus = await startCampus({
    environment: { S3_BUCKET: 'uploads', S3_ENDPOINT, ...keys, LOG_LEVEL: 'silent' },
  });
  expect(await upload(campus, 'notes')).toMatchObject({ status: 502, body: { code: 'files_unreachable' } });
  expect((await campus.admin.call(statusApi.read, {})).files).toMatchObject({ count: 0, problem: expect.any(String) });
});

describe.skipIf(!endpoint)('against the S3 server at TEST_S3_ENDPOINT', () => {
  async function newBucket() {
    const client = new S3({
      endpoint,
      credentials,
      region: 'us-east-1',
      forcePathStyle: true,
      defaultsMode: 'standard',
    });
    const Bucket = `test-${randomUUID()}`;
    await client.createBucket({ Bucket });
    const stored = async () => ((await client.listObjectsV2({ Bucket })).Contents ?? []).map(({ Key }) => Key);
    onTestFinished(async () => {
      for (const Key of await stored()) await client.deleteObject({ Bucket, Key });
      await client.deleteBucket({ Bucket });
    });
    return { stored, environment: { S3_BUCKET: Bucket, S3_ENDPOINT: endpoint, ...keys, LOG_LEVEL: 'silent' } };
  }

  test('the largest upload comes back whole, and a refused one leaves nothing', async () => {
    const { environment, stored } = await newBucket();
    const campus = await startCampus({ environment });
    const bytes = randomBytes(LIMITS.fileBytes);
    const { id } = (await upload(campus, bytes)).body;
    expect((await campus.admin.send(filesApi.download, { id })).bytes.equals(bytes)).toBe(true);
    expect((await upload(campus, Buffer.alloc(LIMITS.fileBytes + 1))).status).toBe(413);
    expect((await campus.admin.call(statusApi.read, {})).files.problem).toBeNull();
    expect(await stored()).toHaveLength(1);
    expect(readdirSync(join(campus.runtime.settings.dataDir, 'incoming'))).toEqual([]);

    const [store, key] = [openFileStore(campus.runtime.settings), (await stored())[0].replace('files/', '')];
    await store.remove(key);
    await store.remove(key);
    expect((await campus.admin.send(filesApi.download, { id })).status).toBe(410);
  });

  test('a wrong key or bucket is an error, and never taken for a missing file', async () => {
    const { environment } = await newBucket();
    for (const wrong of [{ S3_SECRET_ACCESS_KEY: 'wrong' }, { S3_BUCKET: 'no-such-bucket' }])
      await expect(openFileStore(readSettings({ ...environment, ...wrong })).open('a')).rejects.toThrow('file store');
  });

  test('a backup carries uploads from a folder to a bucket, and back', async () => {
    const campus = await startCampus();
    await upload(campus, 'notes');
    const { storageKey } = await campus.db.selectFrom('files').selectAll().executeTakeFirstOrThrow();
    const { s3 } = readSettings((await newBucket()).environment);
    let from = campus.runtime.settings;
    for (const to of [{ ...(await emptyPlace()), s3 }, await emptyPlace()]) {
      const file = join(scratchFolder(), 'campus.tar.gz');
      await backUp(from, file);
      await restoreBackup(to, file);
      expect(String(await buffer(await openFileStore(to).open(storageKey)))).toBe('notes');
      from = to;
    }
  });
});
