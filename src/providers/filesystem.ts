import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { isPhoneApp } from './platform';

/** `kept` is private and left out of cloud backups. `shared` is the cache, the only place that Android shares from.
 * `documents` is the person's own folder on Android. */
export type Place = 'kept' | 'shared' | 'documents';

const DIRECTORIES: Record<Place, Directory> = {
  kept: Directory.LibraryNoCloud,
  shared: Directory.Cache,
  documents: Directory.Documents,
};
/** Bytes cross to a phone as base64 text, so a large file goes in parts. */
const PART_BYTES = 3 * 262_144;
const NO_SUCH_FILE = 'OS-PLUG-FILE-0008';

function base64Of(part: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = (): void => resolve((reader.result as string).replace(/^.*,/, ''));
    reader.onerror = (): void => reject(reader.error ?? new Error('The file could not be read'));
    reader.readAsDataURL(part);
  });
}

/** Files on a phone's disk, or in a browser's database. */
@Injectable({ providedIn: 'root' })
export class DeviceFiles {
  /** Gives the file's address on the device. If it cannot be written whole, it throws and leaves nothing. */
  async write(place: Place, path: string, bytes: Blob): Promise<string> {
    const at = { directory: DIRECTORIES[place], path };
    try {
      const inParts = isPhoneApp();
      const { uri } = await Filesystem.writeFile({ ...at, data: inParts ? '' : bytes, recursive: true });
      for (let start = 0; inParts && start < bytes.size; start += PART_BYTES)
        await Filesystem.appendFile({ ...at, data: await base64Of(bytes.slice(start, start + PART_BYTES)) });
      // In a browser the write resolves before it commits, and a full disk shows only on reading back.
      if ((await Filesystem.stat(at)).size !== bytes.size) throw new Error(`${path} was not written whole`);
      return uri;
    } catch (error) {
      await this.remove(place, path);
      throw error;
    }
  }

  /** Undefined if it is not there: the system may clear an app's files when space runs low. */
  async read(place: Place, path: string): Promise<Blob | undefined> {
    const at = { directory: DIRECTORIES[place], path };
    try {
      if (!isPhoneApp()) return (await Filesystem.readFile(at)).data as Blob;
      const response = await fetch(Capacitor.convertFileSrc((await Filesystem.stat(at)).uri));
      return await response.blob();
    } catch {
      return undefined;
    }
  }

  /** A refusal to look, as when a permission is denied, throws. */
  async has(place: Place, path: string): Promise<boolean> {
    try {
      await Filesystem.stat({ directory: DIRECTORIES[place], path });
      return true;
    } catch (error) {
      if ((error as { code?: string }).code === NO_SUCH_FILE) return false;
      throw error;
    }
  }

  async writeText(path: string, data: string): Promise<void> {
    await Filesystem.writeFile({ directory: DIRECTORIES.kept, path, data, encoding: Encoding.UTF8, recursive: true });
  }

  async readText(path: string): Promise<string> {
    return (await Filesystem.readFile({ directory: DIRECTORIES.kept, path, encoding: Encoding.UTF8 })).data as string;
  }

  async rename(from: string, to: string): Promise<void> {
    await Filesystem.rename({ directory: DIRECTORIES.kept, toDirectory: DIRECTORIES.kept, from, to });
  }

  /** The names in a kept folder on a phone. One that cannot be read throws: it must not pass for empty. */
  async list(path: string): Promise<string[]> {
    try {
      return (await Filesystem.readdir({ directory: DIRECTORIES.kept, path })).files.map(({ name }) => name);
    } catch (error) {
      if ((error as { code?: string }).code === NO_SUCH_FILE) return [];
      throw error;
    }
  }

  /** The plugin rejects when there is nothing to remove, which is no fault here. */
  async remove(place: Place, path: string): Promise<void> {
    await Filesystem.deleteFile({ directory: DIRECTORIES[place], path }).catch(() => undefined);
  }

  async removeFolder(place: Place, path: string): Promise<void> {
    await Filesystem.rmdir({ directory: DIRECTORIES[place], path, recursive: true }).catch(() => undefined);
  }
}
