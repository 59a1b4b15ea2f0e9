import { inject, Injectable } from '@angular/core';
import { DeviceFiles } from '../providers/filesystem';
import { onSharedComputer } from './device-notes';
import { Stores } from './stores';

/** What is known of a material without its bytes. */
export interface SavedMaterial {
  id: string;
  fileId: string;
  title: string;
  sizeBytes: number;
  courseId: string;
  courseCode: string;
  /** For a page's picture or a brief's file: the key of the read that names it. */
  heldBy?: string;
}

const FOLDER = 'downloads';
const MATERIAL = 'material.';
/** On a shared computer, the bytes stay in the tab's own store. */
const BYTES = 'bytes.';
const COURSE = 'course.';

function pathOf(owner: string, materialId: string): string {
  return `${FOLDER}/${owner}.${materialId}`;
}

/** Materials kept for offline use. One is listed only once its bytes are whole on the device. */
@Injectable({ providedIn: 'root' })
export class SavedFiles {
  private readonly stores = inject(Stores);
  private readonly files = inject(DeviceFiles);

  /** `courseIds` are the courses whose new materials are downloaded as they appear. */
  async list(owner: string): Promise<{ materials: SavedMaterial[]; courseIds: string[] }> {
    const store = await this.stores.open(owner, 'downloads');
    const keys = await store.keys();
    const read = async <T>(prefix: string): Promise<T[]> =>
      (await Promise.all(keys.filter((key) => key.startsWith(prefix)).map((key) => store.get<T>(key)))).filter(
        (value) => value !== null,
      );
    return { materials: await read<SavedMaterial>(MATERIAL), courseIds: await read<string>(COURSE) };
  }

  async read(owner: string, materialId: string): Promise<Blob | undefined> {
    if (onSharedComputer())
      return (await (await this.stores.open(owner, 'downloads')).get<Blob>(BYTES + materialId)) ?? undefined;
    return this.files.read('kept', pathOf(owner, materialId));
  }

  /** Without bytes, it only updates what is listed. */
  async put(owner: string, material: SavedMaterial, bytes?: Blob): Promise<void> {
    const store = await this.stores.open(owner, 'downloads');
    if (bytes) {
      await store.remove(MATERIAL + material.id);
      if (onSharedComputer()) await store.set(BYTES + material.id, bytes);
      else await this.files.write('kept', pathOf(owner, material.id), bytes);
    }
    await store.set(MATERIAL + material.id, material);
  }

  async remove(owner: string, materialId: string): Promise<void> {
    const store = await this.stores.open(owner, 'downloads');
    for (const prefix of [MATERIAL, BYTES]) await store.remove(prefix + materialId);
    await this.files.remove('kept', pathOf(owner, materialId));
  }

  async follow(owner: string, courseId: string, on: boolean): Promise<void> {
    const store = await this.stores.open(owner, 'downloads');
    await (on ? store.set(COURSE + courseId, courseId) : store.remove(COURSE + courseId));
  }

  /** Only one person is signed in at a time, so this also takes whatever an earlier one left. */
  async clear(owner: string): Promise<void> {
    await (await this.stores.open(owner, 'downloads')).clear();
    await this.files.removeFolder('kept', FOLDER);
  }
}
