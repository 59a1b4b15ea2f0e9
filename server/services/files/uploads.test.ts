import { createHash, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { filesApi, uploadsApi } from '#models/files/files.api';
import { useCampus } from '../../campus.testing';

const campus = useCampus();

function inParts(person, bytes: Buffer) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return {
    sha256,
    add: async (offset: number, part: Buffer) =>
      (await person.call(uploadsApi.addPart, { sha256, offset }, { file: new File([part], 'part') })).receivedBytes,
    received: async () => (await person.call(uploadsApi.progress, { sha256 })).receivedBytes,
  };
}

test('an upload goes on from where it was cut, whatever is repeated or early', async () => {
  const [student, other] = await campus.people('student', 2);
  const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(2991)]);
  const { sha256, add, received } = inParts(student, bytes);
  expect(await add(0, bytes.subarray(0, 1000))).toBe(1000);
  expect(await add(0, bytes.subarray(0, 1000))).toBe(1000);
  expect(await add(2000, bytes.subarray(2000))).toBe(1000);
  expect([await received(), await inParts(other, bytes).received()]).toEqual([1000, 0]);
  expect(await Promise.all([1, 2].map(() => add(1000, bytes.subarray(1000))))).toEqual([3000, 3000]);

  const file = await student.call(uploadsApi.finish, { sha256, name: 'essay.pdf' });
  expect(file).toMatchObject({ name: 'essay.pdf', mimeType: 'application/pdf', sizeBytes: 3000 });
  expect((await student.send(filesApi.download, { id: file.id })).bytes).toEqual(bytes);
  expect(await campus.db.selectFrom('files').select('id').where('uploadedBy', '=', student.id).execute()).toEqual([
    { id: file.id },
  ]);

  expect(await received()).toBe(3000);
  expect(await student.call(uploadsApi.finish, { sha256, name: 'essay.pdf' })).toEqual(file);
  expect(await student.call(uploadsApi.finish, { sha256, name: 'copy.pdf' })).toMatchObject({
    name: 'copy.pdf',
    sizeBytes: 3000,
  });
  expect((await other.send(uploadsApi.finish, { sha256, name: 'mine.pdf' })).status).toBe(409);
});

test('parts that do not make up the file are refused and dropped, and so is more than 25 MB', async () => {
  const student = await campus.person('student');
  const { sha256, add, received } = inParts(student, Buffer.from('The real text'));
  await add(0, Buffer.from('Other text'));
  expect((await student.send(uploadsApi.finish, { sha256, name: 'a.txt' })).body).toMatchObject({
    code: 'damaged_upload',
  });
  expect(await received()).toBe(0);

  await add(0, Buffer.alloc(26_214_400));
  const oneMore = await student.send(
    uploadsApi.addPart,
    { sha256, offset: 26_214_400 },
    { file: new File(['a'], 'part') },
  );
  expect(oneMore.status).toBe(413);
});
