import { Injectable } from '@angular/core';
import { FilePicker, type PickedFile, type PickFilesResult } from '@capawesome/capacitor-file-picker';
import { checkFileSize } from '#models/files/file-rules';
import { readyToSend } from './photos';
import { isPhoneApp } from './platform';

/** A browser's own File only points at the disk, and fails if the original changes while it is queued. */
export async function copyOf(file: Blob, name: string, type = file.type): Promise<File> {
  checkFileSize({ name, size: file.size });
  return new File([await file.arrayBuffer()], name, { type });
}

async function read(picked: PickedFile): Promise<File> {
  try {
    checkFileSize(picked);
    return await copyOf(
      picked.blob ?? (await (await fetch(picked.webPath ?? '')).blob()),
      picked.name,
      picked.mimeType,
    );
  } finally {
    if (picked.blob && picked.webPath) URL.revokeObjectURL(picked.webPath);
  }
}

/** One at a time, since a cheap phone has room for few decoded photographs. */
async function chosen(choice: Promise<PickFilesResult>, prepare?: (file: File) => Promise<File>): Promise<File[]> {
  const result = await choice.catch((error: unknown) => {
    if (error instanceof Error && /cancell?ed/i.test(error.message)) return undefined;
    throw error;
  });
  const files: File[] = [];
  for (const picked of result?.files ?? []) files.push(await read(picked).then((file) => prepare?.(file) ?? file));
  return files;
}

/** The device's own choosers. Each gives nothing if the person backs out, and refuses a file that is empty or too large. */
@Injectable({ providedIn: 'root' })
export class DeviceFilePicker {
  readonly hasCamera = isPhoneApp() || 'capture' in document.createElement('input');

  /** `extensions`, such as `.csv`, narrow a browser's list. Phones disagree on media types, so they list every file. */
  async pick(extensions?: string[]): Promise<File | undefined> {
    return (await chosen(FilePicker.pickFiles({ limit: 1, types: isPhoneApp() ? undefined : extensions })))[0];
  }

  pickMany(): Promise<File[]> {
    return chosen(FilePicker.pickFiles({ limit: 0 }));
  }

  /** From the photo library, made small. A `limit` of 0 means any number. */
  pickPhotos(limit: 0 | 1 = 0): Promise<File[]> {
    const choice = isPhoneApp()
      ? FilePicker.pickImages({ limit, ordered: true, skipTranscoding: false })
      : FilePicker.pickFiles({ limit, types: ['image/*', '.heic', '.heif'] });
    return chosen(choice, readyToSend);
  }

  /** Browsers and both phones' web views open the camera for such an input. */
  async takePhoto(): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
    input.setAttribute('capture', 'environment');
    // Safari forgets an input that is not in the page while the camera is open.
    document.body.append(input);
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    input.remove();
    const photo = input.files?.[0];
    return photo ? [await readyToSend(await copyOf(photo, photo.name))] : [];
  }
}
