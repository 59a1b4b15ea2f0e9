import { TestBed } from '@angular/core/testing';
import { beforeEach, expect, test, vi } from 'vitest';
import { DeviceFilePicker } from './file-picker';
import { DeviceFiles } from './filesystem';
import { DeviceShare } from './share';

// A stand-in for a phone's plugins, made from their published types. It proves this side of each call only.
const phone = vi.hoisted(() => ({
  disk: new Map<string, string>(),
  room: Infinity,
  share: vi.fn(),
  pickFiles: vi.fn(),
}));
vi.mock('@capacitor/core', () => ({ Capacitor: { isNativePlatform: () => true } }));
vi.mock('@capacitor/share', () => ({ Share: { share: phone.share } }));
vi.mock('@capawesome/capacitor-file-picker', () => ({ FilePicker: { pickFiles: phone.pickFiles } }));
vi.mock('@capacitor/filesystem', () => {
  const uriOf = ({ directory, path }) => `file:///${directory}/${path}`;
  const put = (uri: string, bytes: string) => {
    if (bytes.length > phone.room) throw new Error('No space left on device');
    phone.disk.set(uri, bytes);
    return { uri };
  };
  return {
    Directory: { Cache: 'CACHE', LibraryNoCloud: 'LIBRARY_NO_CLOUD' },
    Filesystem: {
      writeFile: async (at) => put(uriOf(at), atob(at.data)),
      appendFile: async (at) => put(uriOf(at), phone.disk.get(uriOf(at)) + atob(at.data)),
      stat: async (at) => ({ size: phone.disk.get(uriOf(at))?.length }),
      deleteFile: async (at) => phone.disk.delete(uriOf(at)),
    },
  };
});

const LONG_TEXT = 'Seven b'.repeat(150_000);

beforeEach(() => {
  phone.disk.clear();
  phone.room = Infinity;
});

test('a file that crosses to the phone in parts arrives whole, and is shared from the cache', async () => {
  phone.share.mockRejectedValueOnce(new Error('Share canceled'));
  await TestBed.inject(DeviceShare).share(new File([LONG_TEXT], 'CS101/A marks.csv', { type: 'text/csv' }));
  const uri = 'file:///CACHE/shared/CS101_A marks.csv';
  expect(phone.share).toHaveBeenCalledWith(expect.objectContaining({ files: [uri] }));
  expect(phone.disk.get(uri) === LONG_TEXT).toBe(true);
});

test('a phone that fills up part of the way keeps no half file', async () => {
  phone.room = 1_000_000;
  await expect(TestBed.inject(DeviceFiles).write('kept', 'notes', new Blob([LONG_TEXT]))).rejects.toThrow('No space');
  expect(phone.disk.size).toBe(0);
});

test('backing out of the picker is no error, and a large file is refused before it is read', async () => {
  const picker = TestBed.inject(DeviceFilePicker);
  phone.pickFiles.mockRejectedValueOnce(new Error('pickFiles canceled.'));
  expect(await picker.pick()).toBeUndefined();
  phone.pickFiles.mockResolvedValueOnce({ files: [{ name: 'film.mp4', size: 30_000_000 }] });
  await expect(picker.pick()).rejects.toMatchObject({ status: 413 });
});
