import { createReadStream } from 'node:fs';
import { mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { S3 } from '@aws-sdk/client-s3';
import { Refusal } from '#models/base/refusal';
import type { S3Settings } from '../../config/s3';
import type { FileStore } from './file-store';
import { FolderFileStore } from './folder-file-store';

const ignore = (): void => undefined;

async function connect({ region, endpoint, accessKeyId, secretAccessKey }: S3Settings): Promise<S3> {
  const sdk = await import('@aws-sdk/client-s3');
  return new sdk.S3({
    // All given here. Left to itself, the SDK takes them from the machine, or asks a cloud's metadata service.
    credentials: { accessKeyId, secretAccessKey },
    region,
    endpoint,
    defaultsMode: 'standard',
    ignoreConfiguredEndpointUrls: true,
    // Other makers' stores seldom have a host for each bucket, or take Amazon's trailing checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    // Failures are thrown and logged as JSON. The SDK would also print some as plain text.
    logger: { debug: ignore, info: ignore, warn: ignore, error: ignore },
    // A download holds its socket for as long as the slowest phone takes.
    requestHandler: {
      connectionTimeout: 3000,
      socketTimeout: 120_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

function unreachable(error: unknown): never {
  const { code, name } = error as NodeJS.ErrnoException;
  const message = `The file store cannot be used just now (${code ?? name}). Try again, or tell an administrator.`;
  throw new Refusal(502, 'files_unreachable', message);
}

/** Keeps each file as `files/<key>` in a bucket. The SDK is loaded on first use. */
export class S3FileStore implements FileStore {
  private connecting: Promise<S3> | undefined;

  constructor(
    private readonly settings: S3Settings,
    private readonly dataDir: string,
  ) {}

  /** S3 wants the length first, so the bytes wait on disk and not in memory. */
  async put(key: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
    const incoming = join(this.dataDir, 'incoming');
    await mkdir(incoming, { recursive: true, mode: 0o700 });
    const waiting = join(incoming, key);
    try {
      await writeFile(waiting, bytes, { mode: 0o600 });
      const [client, { size }] = await Promise.all([this.client(), stat(waiting)]);
      const body = createReadStream(waiting);
      await client
        .putObject({ ...this.object(key), Body: body, ContentLength: size })
        .catch(unreachable)
        .finally(() => body.destroy());
    } finally {
      await rm(waiting, { force: true });
    }
  }

  async open(key: string): Promise<Readable | undefined> {
    try {
      return (await (await this.client()).getObject(this.object(key))).Body as Readable;
    } catch (error) {
      return (error as Error).name === 'NoSuchKey' ? undefined : unreachable(error);
    }
  }

  async remove(key: string): Promise<void> {
    await (await this.client()).deleteObject(this.object(key)).catch(unreachable);
  }

  removeUnfinished(idleSeconds: number): Promise<void> {
    return new FolderFileStore(this.dataDir).removeUnfinished(idleSeconds);
  }

  private client(): Promise<S3> {
    return (this.connecting ??= connect(this.settings));
  }

  private object(key: string): { Bucket: string; Key: string } {
    return { Bucket: this.settings.bucket, Key: `files/${key}` };
  }
}
