import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { filesApi } from '#models/files/files.api';
import { storageApi } from '#models/operations/storage.api';
import { startCampus } from '../../campus.testing';
import { backUp } from '../operations/backup';
import { emptyPlace, scratchFolder } from '../operations/operations.testing';
import { restoreBackup } from '../operations/restore';

const SIZE = 400_000;

async function classWithOneMegabyteEach() {
  const campus = await startCampus({ environment: { STUDENT_STORAGE_MB: '1' } });
  const [student, teacher] = [await campus.person('student'), await campus.person('faculty')];
  const course = await campus.course({ students: [student], faculty: [teacher] });
  const dueAt = new Date(Date.now() + 86_400_000).toISOString();
  const { id } = await teacher.call(assignmentsApi.create, {
    id: course.id,
    title: 'Essay',
    brief: 'Write.',
    dueAt,
    maxMarks: 10,
  });
  const upload = (who = student) =>
    who.send(filesApi.upload, {}, { file: new File([Buffer.alloc(SIZE, 'a')], 'essay.txt') });
  const submit = async (fileId?: string) => {
    fileId ??= (await upload()).body.id;
    await student.call(submissionsApi.submit, { id, fileId });
    return fileId;
  };
  const statusOf = async (fileId: string) => (await student.send(filesApi.download, { id: fileId })).status;
  const onDisk = () => readdirSync(join(campus.runtime.settings.dataDir, 'files')).length;
  return { campus, student, teacher, upload, submit, statusOf, onDisk };
}

test('a student cannot pass their allowance, even all at once, until the office raises it; staff have none', async () => {
  const { campus, student, teacher, upload, onDisk } = await classWithOneMegabyteEach();
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => upload()));
  expect(answers.map(({ body }) => body.code ?? 'stored').sort()).toEqual([
    ...Array(3).fill('allowance_used'),
    'stored',
    'stored',
  ]);
  expect(onDisk()).toBe(2);
  for (let count = 0; count < 4; count++) expect((await upload(teacher)).status).toBe(201);

  await campus.admin.call(storageApi.setAllowance, { id: student.id, megabytes: 2 });
  expect((await upload()).status).toBe(201);
  expect(await campus.noticesOf(student)).toContain('You can now keep 2 MB of uploads');
  expect(await campus.admin.call(storageApi.list, {})).toMatchObject({
    usedBytes: 7 * SIZE,
    usualBytes: 2 ** 20,
    items: [
      { id: teacher.id, files: 4, allowedBytes: null },
      { id: student.id, usedBytes: 3 * SIZE, allowedBytes: 2 * 2 ** 20 },
    ],
  });
});

test('freeing takes replaced versions and never the newest, and a backup misses nothing afterwards', async () => {
  const { campus, submit, upload, statusOf, onDisk } = await classWithOneMegabyteEach();
  const [replaced, kept] = [await submit(), await submit()];
  await submit(kept);
  const free = (apply?: boolean) => campus.admin.call(storageApi.free, { apply });
  expect([await free(), await statusOf(replaced)]).toEqual([{ files: 1, bytes: SIZE }, 200]);
  await free(true);
  expect([await statusOf(replaced), await statusOf(kept), (await free()).files]).toEqual([410, 200, 0]);
  await expect(submit(replaced)).rejects.toMatchObject({ status: 422 });
  campus.later(7 * 3600);
  await campus.runJobs();
  expect(onDisk()).toBe(1);

  const file = join(scratchFolder(), 'campus.tar.gz');
  expect(await backUp(campus.runtime.settings, file)).toMatchObject({ files: 1, missingFiles: 0 });
  expect(await restoreBackup(await emptyPlace(), file)).toMatchObject({ files: 1, missingFiles: 0 });
  expect((await upload()).status).toBe(201);
});

test("loose uploads go only for one student, and a term's work only once it has ended", async () => {
  const { campus, student, submit, upload, statusOf } = await classWithOneMegabyteEach();
  const [handedIn, loose] = [await submit(), (await upload()).body.id];
  const free = (scope: object) => campus.admin.send(storageApi.free, { ...scope, apply: true });
  expect((await free({})).body.files).toBe(0);
  await free({ studentId: student.id });
  expect([await statusOf(handedIn), await statusOf(loose)]).toEqual([200, 410]);

  expect((await free({ termId: campus.term.id })).status).toBe(422);
  campus.later(90 * 86_400);
  expect((await free({ termId: campus.term.id })).body.files).toBe(1);
  expect(await statusOf(handedIn)).toBe(410);
});
