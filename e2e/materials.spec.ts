import { expect, type Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { coursesApi } from '#models/courses/courses.api';
import { filesApi } from '#models/files/files.api';
import { LIMITS } from '#models/base/limits';
import { materialsApi } from '#models/coursework/materials.api';
import { peopleApi } from '#models/people/people.api';
import type { Campus } from './support/campus';
import { chooseFile, inkOn, limitStorage, pdfWith } from './support/files';
import { test } from './support/fixtures';
import { signIn, waitForPrecache } from './support/screens';

async function addMaterial({ admin }: Campus, id: string, title: string, name: string, content: string | Buffer) {
  const file = await admin.api.call(filesApi.upload, {}, { name, content });
  return admin.api.call(materialsApi.add, { id, title, fileId: file.id });
}

const material = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });

const keptFiles = (page: Page) =>
  page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((done) => (request.onsuccess = () => done(request.result)));
    const disc = await result(indexedDB.open('Disc'));
    const entries = await result(disc.transaction('FileStorage').objectStore('FileStorage').getAll());
    return entries.filter(({ type }) => type === 'file').length;
  });

test('acceptance 10: after a restart with no server, a kept PDF opens and another is not available', async ({
  device,
  campus,
  server,
}) => {
  const student = await campus.person('student');
  const { id } = await campus.course({ students: [student] });
  await addMaterial(campus, id, 'Lenses', 'lenses.pdf', await pdfWith('Light bends', 'Second page'));
  await addMaterial(campus, id, 'Mirrors', 'mirrors.pdf', await pdfWith('Light bounces'));

  let page = await device.open();
  await signIn(page, student, `/courses/${id}`);
  await page.getByRole('switch', { name: 'Keep Lenses offline' }).click();
  await expect(material(page, 'Lenses')).toContainText('Available offline');
  await waitForPrecache(page);
  await server.stop();

  page = await device.open();
  await page.goto(`${server.url}/courses/${id}`);
  await material(page, 'Lenses').click();
  const firstPage = page.getByRole('group', { name: 'Page 1' });
  await expect(firstPage).toContainText('Light bends');
  expect(await inkOn(firstPage.locator('canvas'))).toBeGreaterThan(500);
  await page.getByRole('button', { name: 'Close' }).click();
  await material(page, 'Mirrors').click();
  await expect(page.getByText('Not available offline.')).toBeVisible();
});

test('a kept course follows its materials, and Settings and signing out clear them', async ({ page, campus }) => {
  const student = await campus.person('student');
  const { id } = await campus.course({ students: [student] });
  const first = await addMaterial(campus, id, 'Week 1', 'page.html', '<script>document.title = "ran"</script>');

  await signIn(page, student, `/courses/${id}`);
  await page.getByRole('switch', { name: 'Keep all offline' }).check();
  await material(page, 'Week 1').click();
  await expect(page.getByText('<script>document.title')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('<script>document.title')).toBeHidden();
  await expect(page).toHaveURL(`/courses/${id}`);
  await addMaterial(campus, id, 'Week 2', 'notes.txt', 'n'.repeat(2048));
  await campus.admin.api.call(materialsApi.remove, { id: first.id });
  await expect(material(page, 'Week 2')).toContainText('Available offline');
  await expect.poll(() => keptFiles(page)).toBe(1);
  await page.getByRole('switch', { name: 'Keep all offline' }).click();
  await expect(page.getByText('Remove 1 file from this device?')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await expect(page.getByRole('switch', { name: 'Keep all offline' })).toBeChecked();

  await page.goto('/settings');
  await expect(page.getByText('1 file, 2 kB')).toBeVisible();
  await page.getByRole('button', { name: 'Clear downloads' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(page.getByText('Nothing is downloaded.')).toBeVisible();
  await expect.poll(() => keptFiles(page)).toBe(0);

  await page.goto(`/courses/${id}`);
  await page.getByRole('switch', { name: 'Keep Week 2 offline' }).click();
  await expect(material(page, 'Week 2')).toContainText('Available offline');
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => keptFiles(page)).toBe(0);
});

test('downloads go with the duty that opened them', async ({ page, campus }) => {
  const clerk = await campus.person('admin');
  await campus.admin.api.call(peopleApi.update, { id: clerk.id, duties: ['records'] });
  const { id } = await campus.course({});
  await addMaterial(campus, id, 'Week 1', 'notes.txt', 'Notes');
  await signIn(page, clerk, `/courses/${id}`);
  await page.getByRole('switch', { name: 'Keep Week 1 offline' }).click();
  await expect(material(page, 'Week 1')).toContainText('Available offline');
  const reloaded = page.waitForEvent('load');
  await campus.admin.api.call(peopleApi.update, { id: clerk.id, duties: [] });
  await reloaded;
  await expect.poll(() => keptFiles(page)).toBe(0);
});

test('a full device or a broken download says so, and keeps what was saved', async ({ page, campus }) => {
  const student = await campus.person('student');
  const { id } = await campus.course({ students: [student] });
  await addMaterial(campus, id, 'Notes', 'notes.txt', 'Short notes');
  const { fileId } = await addMaterial(campus, id, 'Recording', 'talk.bin', randomBytes(4_000_000));
  const keepRecording = () => page.getByRole('switch', { name: 'Keep Recording offline' }).click();

  await page.goto('/sign-in');
  const freeSpace = await limitStorage(page, 2_000_000);
  await signIn(page, student, `/courses/${id}`);
  await page.getByRole('switch', { name: 'Keep Notes offline' }).click();
  await keepRecording();
  await expect(page.getByText('There is no room on this device for Recording.')).toBeVisible();
  await freeSpace();

  await page.route(`**/api/files/${fileId}`, (route) => route.abort('connectionreset'), { times: 1 });
  await keepRecording();
  await expect(page.getByText('Recording was not downloaded.')).toBeVisible();
  await expect(material(page, 'Recording')).not.toContainText('Available offline');
  await expect(material(page, 'Notes')).toContainText('Available offline');

  await keepRecording();
  await expect(material(page, 'Recording')).toContainText('Available offline');
  await material(page, 'Recording').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download' }).click();
  expect((await download).suggestedFilename()).toBe('talk.bin');
});

test('a lecturer adds, renames and removes a material, and can cancel a slow upload', async ({ page, campus }) => {
  const lecturer = await campus.person('faculty');
  const { id } = await campus.course({ faculty: [lecturer] });
  const titles = async () =>
    (await lecturer.api.call(coursesApi.read, { id })).materials.map(({ title, name }) => `${title} ${name}`);
  const network = await page.context().newCDPSession(page);
  const uploadAt = (uploadThroughput: number) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });

  await signIn(page, lecturer, `/courses/${id}`);
  await page.getByRole('button', { name: 'Add files' }).click();
  await chooseFile(page, 'film.mp4', Buffer.alloc(LIMITS.fileBytes + 1));
  await expect(page.getByText('film.mp4 is larger than 25 MB.')).toBeVisible();

  await network.send('Network.enable');
  await uploadAt(200_000);
  await chooseFile(page, 'Week_1.pdf', randomBytes(5_000_000));
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toHaveAttribute('aria-valuenow', /^0\.\d/);
  await page.getByRole('button', { name: 'Remove Week_1.pdf' }).click();
  await uploadAt(-1);

  await chooseFile(page, 'Week_1.pdf', await pdfWith('Slides'));
  await expect(page.getByText('· Uploaded')).toBeVisible();
  await page.getByRole('button', { name: 'Add to course' }).click();
  await expect.poll(titles).toEqual(['Week 1 Week_1.pdf']);

  await page.getByRole('button', { name: 'Actions for Week 1' }).click();
  await page.getByRole('menuitem', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Introduction');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Actions for Introduction' }).click();
  await page.getByRole('menuitem', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No materials yet')).toBeVisible();
  await expect.poll(titles).toEqual([]);
});
