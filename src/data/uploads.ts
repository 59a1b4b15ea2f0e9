import { inject, Injectable } from '@angular/core';
import { requestFor, type Input, type Reply, type Route } from '#models/base/contract';
import { checkFileSize, PART_BYTES } from '#models/files/file-rules';
import { filesApi, uploadsApi, type StoredFile } from '#models/files/files.api';
import { Credentials } from './credentials';
import { formWith } from './files';
import { Identity } from './identity';
import type { Request, Transfer } from './transport';

export interface UploadOptions extends Transfer {
  /** Whose upload it is, if not the signed-in person's at the time of the call. */
  owner?: string | null;
  idempotencyKey?: string;
}

async function sha256Of(file: File): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Sends a file that is to be attached to a record. Sending it again goes on from where it was cut. */
@Injectable({ providedIn: 'root' })
export class Uploads {
  private readonly credentials = inject(Credentials);
  private readonly identity = inject(Identity);

  async send(file: File, options: UploadOptions = {}): Promise<StoredFile> {
    const { owner = this.identity.owner(), idempotencyKey, onProgress, signal } = options;
    const ask = async <R extends Route>(route: R, input: Input<R>, more: Partial<Request> = {}): Promise<Reply<R>> => {
      const request = { method: route.method, ...requestFor(route, input), signal, ...more };
      return (await this.credentials.exchangeAs(owner, request)).body as Reply<R>;
    };
    checkFileSize(file);
    if (file.size <= PART_BYTES) return ask(filesApi.upload, {}, { body: formWith(file), idempotencyKey, onProgress });

    const sha256 = await sha256Of(file);
    let { receivedBytes } = await ask(uploadsApi.progress, { sha256 });
    while (receivedBytes < file.size) {
      const offset = receivedBytes;
      const part = new File([file.slice(offset, offset + PART_BYTES)], 'part');
      const report = (fraction: number): void => onProgress?.((offset + fraction * part.size) / file.size);
      report(0);
      ({ receivedBytes } = await ask(
        uploadsApi.addPart,
        { sha256, offset },
        { body: formWith(part), onProgress: report },
      ));
    }
    return ask(uploadsApi.finish, { sha256, name: file.name });
  }
}
