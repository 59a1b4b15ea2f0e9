import { inject, Injectable } from '@angular/core';
import type { Input, Route } from '#models/base/contract';
import { filesApi, type StoredFile } from '#models/files/files.api';
import { Api } from '../../data/api';
import type { Transfer } from '../../data/transport';
import { DeviceShare } from '../../providers/share';
import { OfflineMaterials } from '../coursework/offline-materials';

export type DownloadRoute = Route & { download: string };

/** Gets files from the server to the person. Each method throws a `Refusal` or `Offline`. */
@Injectable({ providedIn: 'root' })
export class Downloads {
  private readonly api = inject(Api);
  private readonly device = inject(DeviceShare);
  private readonly offline = inject(OfflineMaterials);

  /** Fetches an export or a document, then opens the share sheet or saves it. */
  async share<R extends DownloadRoute>(route: R, input: Input<R>, transfer?: Transfer): Promise<void> {
    await this.device.share(await this.api.download(route, input, transfer));
  }

  /** An upload's bytes: the copy that is kept for offline use if there is one, or else the server's. */
  async bytesOf(id: string, transfer?: Transfer): Promise<Blob> {
    return (await this.offline.read(id)) ?? this.api.download(filesApi.download, { id }, transfer);
  }

  async open({ id, name, mimeType }: StoredFile, transfer?: Transfer): Promise<File> {
    return new File([await this.bytesOf(id, transfer)], name, { type: mimeType });
  }
}
