import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Share } from '@capacitor/share';
import { Refusal } from '#models/base/refusal';
import { DeviceFiles } from './filesystem';
import { isPhoneApp } from './platform';

const FOLDER = 'shared';
const SAVED_FOLDER = 'Campus Portal';
const NO_APP_FOR_IT = 'OS-PLUG-FLVW-0010';
/** A file's name may take 255 bytes, and a letter up to four. */
const LONGEST_STEM = 55;
/** Long enough for a browser that asks where to save. */
const LINK_LIFE_MS = 60_000;

function wasDismissed(error: unknown): boolean {
  return error instanceof Error && (error.name === 'AbortError' || /cancell?ed/i.test(error.message));
}

function nameOnDisk({ name }: File, copy = 1): string {
  const [, stem = '', ending = ''] = /^(.*?)(\.\w{1,10})?$/s.exec(name.replace(/[/\\:*?"<>|#%]/g, '_')) ?? [];
  return [...stem].slice(0, LONGEST_STEM).join('') + (copy > 1 ? ` (${copy})` : '') + ending;
}

/** Hands a file to the person: through the share sheet on a phone, and as a download at a desk. */
@Injectable({ providedIn: 'root' })
export class DeviceShare {
  private readonly files = inject(DeviceFiles);

  readonly hasSheet = isPhoneApp() || ('canShare' in navigator && matchMedia('(pointer: coarse)').matches);

  /** Android's share sheet only sends a file, where that of iOS also opens and saves it. */
  readonly opensAndSaves = Capacitor.getPlatform() === 'android';

  async share(file: File): Promise<void> {
    if (isPhoneApp()) return this.shareFromPhone(file);
    // The plugin drops files on the web, so the browser is asked directly.
    if (!this.hasSheet || !navigator.canShare({ files: [file] })) return save(file);
    // A browser also refuses when the tap was too long ago, as after a slow download.
    await navigator.share({ files: [file] }).catch((error: unknown) => wasDismissed(error) || save(file));
  }

  /** In whichever app the phone has for it. */
  async open(file: File): Promise<void> {
    const path = await this.files.write('shared', `${FOLDER}/${nameOnDisk(file)}`, file);
    const { FileViewer } = await import('@capacitor/file-viewer');
    await FileViewer.openDocumentFromLocalPath({ path }).catch((error: { code?: string }) => {
      if (error.code !== NO_APP_FOR_IT) throw error;
      throw new Refusal(415, 'no_app', 'No app on this phone opens this kind of file. Save it or share it instead.');
    });
  }

  /** Gives where it is, as the phone's Files app shows it. Nothing is overwritten. */
  async saveToDocuments(file: File): Promise<string> {
    try {
      let copy = 1;
      const path = (): string => `${SAVED_FOLDER}/${nameOnDisk(file, copy)}`;
      while (await this.files.has('documents', path())) copy++;
      await this.files.write('documents', path(), file);
      return `Documents/${path()}`;
    } catch {
      throw new Refusal(
        507,
        'device_full',
        'The file was not saved. Check that the phone has room, and that this app may use its storage.',
      );
    }
  }

  /** Removes the copies that were made for other apps to read. */
  async forget(): Promise<void> {
    if (isPhoneApp()) await this.files.removeFolder('shared', FOLDER);
  }

  private async shareFromPhone(file: File): Promise<void> {
    const uri = await this.files.write('shared', `${FOLDER}/${nameOnDisk(file)}`, file);
    await Share.share({ title: file.name, files: [uri] }).catch((error: unknown) => {
      if (!wasDismissed(error)) throw error;
    });
  }
}

function save(file: File): void {
  // Without its own type, the address can never be opened as a page in the portal's origin.
  const href = URL.createObjectURL(new Blob([file], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}
