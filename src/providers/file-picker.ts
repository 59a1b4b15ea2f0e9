import { Injectable } from '@angular/core';
import { FilePicker } from '@capawesome/capacitor-file-picker';
import { checkFileSize } from '#models/files/file-rules';
import { isPhoneApp } from './platform';

/** The device's own chooser of files. */
@Injectable({ providedIn: 'root' })
export class DeviceFilePicker {
  /**
   * Undefined if the person backs out; a `Refusal` if the file is empty or too large. `extensions`, such as `.csv`,
   * narrow a browser's list. Phones filter only by media type, and disagree on those, so they list every file.
   */
  async pick(extensions?: string[]): Promise<File | undefined> {
    const types = isPhoneApp() ? undefined : extensions;
    const result = await FilePicker.pickFiles({ limit: 1, types }).catch((error: unknown) => {
      if (error instanceof Error && /cancell?ed/i.test(error.message)) return undefined;
      throw error;
    });
    const picked = result?.files[0];
    if (!picked) return undefined;
    try {
      checkFileSize(picked);
      const bytes = picked.blob ?? (await (await fetch(picked.webPath ?? '')).blob());
      // A copy: a browser's own File only points at the disk, and fails if the original changes while it is queued.
      return new File([await bytes.arrayBuffer()], picked.name, { type: picked.mimeType });
    } finally {
      if (picked.blob && picked.webPath) URL.revokeObjectURL(picked.webPath);
    }
  }
}
