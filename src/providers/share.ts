import { inject, Injectable } from '@angular/core';
import { Share } from '@capacitor/share';
import { DeviceFiles } from './filesystem';
import { isPhoneApp } from './platform';

const FOLDER = 'shared';
/** Long enough for a browser that asks where to save. */
const LINK_LIFE_MS = 60_000;

function wasDismissed(error: unknown): boolean {
  return error instanceof Error && (error.name === 'AbortError' || /cancell?ed/i.test(error.message));
}

/** Hands a file to the person: through the share sheet on a phone, and as a download at a desk. */
@Injectable({ providedIn: 'root' })
export class DeviceShare {
  private readonly files = inject(DeviceFiles);

  readonly hasSheet = isPhoneApp() || ('canShare' in navigator && matchMedia('(pointer: coarse)').matches);

  async share(file: File): Promise<void> {
    if (isPhoneApp()) return this.shareFromPhone(file);
    // The plugin drops files on the web, so the browser is asked directly.
    if (!this.hasSheet || !navigator.canShare({ files: [file] })) return save(file);
    // A browser also refuses when the tap was too long ago, as after a slow download.
    await navigator.share({ files: [file] }).catch((error: unknown) => wasDismissed(error) || save(file));
  }

  /** Removes the copies that were made for other apps to read. */
  async forget(): Promise<void> {
    if (isPhoneApp()) await this.files.removeFolder('shared', FOLDER);
  }

  private async shareFromPhone(file: File): Promise<void> {
    const uri = await this.files.write('shared', `${FOLDER}/${file.name.replace(/[/\\:*?"<>|#%]/g, '_')}`, file);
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
