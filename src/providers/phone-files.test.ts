import { phone } from './on-a-phone.testing';
import { TestBed } from '@angular/core/testing';
import { expect, test } from 'vitest';
import { DeviceFilePicker } from './file-picker';
import { DeviceFiles } from './filesystem';
import { DeviceShare } from './share';

const LONG_TEXT = 'Seven b'.repeat(150_000);

test('a file that crosses to the phone in parts arrives whole, and is shared from the cache', async () => {
  const share = TestBed.inject(DeviceShare);
  await share.share(new File([LONG_TEXT], 'CS101/A marks.csv', { type: 'text/csv' }));
  const uri = 'file:///CACHE/shared/CS101_A marks.csv';
  expect(phone.callsTo('Share.share')).toMatchObject([{ files: [uri] }]);
  expect(String(phone.disk.get(uri)) === LONG_TEXT).toBe(true);
  await share.forget();
  expect(phone.disk.size).toBe(0);
});

test('closing the share sheet is no error', async () => {
  phone.before = (name) => {
    if (name === 'Share.share') throw new Error('Share canceled');
  };
  await expect(TestBed.inject(DeviceShare).share(new File(['a'], 'a.txt'))).resolves.toBeUndefined();
});

test('a phone that fills up part of the way keeps no half file', async () => {
  phone.before = (name) => {
    if (name === 'Filesystem.appendFile' && phone.callsTo(name).length > 0) throw new Error('No space left on device');
  };
  await expect(TestBed.inject(DeviceFiles).write('kept', 'notes', new Blob([LONG_TEXT]))).rejects.toThrow('No space');
  expect(phone.disk.size).toBe(0);
});

test('backing out of the picker is no error, and a large file is refused', async () => {
  const picker = TestBed.inject(DeviceFilePicker);
  expect(await picker.pick()).toBeUndefined();
  phone.picks = { name: 'film.mp4', text: 'x'.repeat(30_000_000) };
  await expect(picker.pick()).rejects.toMatchObject({ status: 413 });
});

test('Android opens a Word file in another app, and says so when it has none', async () => {
  const share = TestBed.inject(DeviceShare);
  await share.open(new File(['words'], `${'講義'.repeat(90)}.docx`));
  const [{ path }] = phone.callsTo('FileViewer.openDocumentFromLocalPath');
  expect([share.opensAndSaves, path.endsWith('.docx'), String(phone.disk.get(path))]).toEqual([true, true, 'words']);
  await expect(share.open(new File(['a'], 'model.dwg'))).rejects.toThrow('No app on this phone');
});

test('Android saves into Documents without overwriting, and says so when it may not', async () => {
  const save = (text: string) => TestBed.inject(DeviceShare).saveToDocuments(new File([text], 'Notes.docx'));
  expect([await save('first'), await save('second')]).toEqual([
    'Documents/Campus Portal/Notes.docx',
    'Documents/Campus Portal/Notes (2).docx',
  ]);
  expect([...phone.disk.values()].map(String)).toEqual(['first', 'second']);
  Object.assign(phone, { androidVersion: 9, grantsStorage: false });
  await expect(save('third')).rejects.toThrow('not saved');
});
