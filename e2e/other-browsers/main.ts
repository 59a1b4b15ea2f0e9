// Run by .ci/other-browsers. Each role does its commonest task, in each browser, on a campus of its own.
import { mkdirSync, writeFileSync } from 'node:fs';
import { materialsApi } from '#models/coursework/materials.api';
import { filesApi } from '#models/files/files.api';
import { buildAll } from '../../scripts/build-steps';
import { ServerProcess } from '../../scripts/server-process';
import { Campus, type Person } from '../support/campus';
import { pdfWith } from '../support/files';
import { Browser, BROWSERS, eventually, type BrowserName } from './webdriver';

const PHONE = 500;
const DESK = 1280;

type Journey = (browser: Browser, campus: Campus, course: { id: string }, student: Person) => Promise<void>;

/** As a link would, without loading the app again, so that its errors are still being gathered. */
async function open(browser: Browser, path: string): Promise<void> {
  await browser.run((address: string) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function signIn(browser: Browser, { server }: Campus, { email, password }: Person): Promise<void> {
  await browser.visit(`${server.url}/sign-in`);
  await browser.run(() => {
    const errors: string[] = [];
    Object.assign(window, { errors });
    console.error = (...parts: unknown[]) => void errors.push(parts.map(String).join(' '));
  });
  await browser.type('input[type=email]', email);
  await browser.type('input[type=password]', password);
  await browser.click('form button.primary', 'Sign in');
  await browser.find('app-tile-view');
  await browser.find('app-shell[data-offline-ready=true]');
}

async function signOut(browser: Browser): Promise<void> {
  await open(browser, '/settings');
  await browser.find('button', 'Sign out');
  const errors = await browser.run(() => (window as unknown as { errors: string[] }).errors);
  if (errors.length > 0) throw new Error(errors.join('\n'));
  // Only the cookie and the device's storage carry the sign-in across this.
  await browser.visit(await browser.run(() => `${location.origin}/settings?again`));
  await browser.click('button', 'Sign out');
  await browser.find('h1', 'Sign in');
}

const readAMaterial: Journey = async (browser, { admin }, { id }) => {
  const file = await admin.api.call(filesApi.upload, {}, { name: 'lenses.pdf', content: await pdfWith('Light bends') });
  await admin.api.call(materialsApi.add, { id, title: 'Lenses', fileId: file.id });
  await open(browser, `/courses/${id}`);
  await browser.click('button', 'Lenses');
  await browser.find('.pdf-text', 'Light bends');
  await browser.click('ion-modal button[aria-label=Close]');
};

const takeTheRegister: Journey = async (browser, { admin }, course, student) => {
  const [start, end] = [-1, 59].map((minutes) => new Date(Date.now() + minutes * 60_000).toISOString());
  const { id } = await admin.api.send('POST', `/courses/${course.id}/sessions`, { start, end });
  await open(browser, `/sessions/${id}/register`);
  await browser.find('app-register', student.name);
  await browser.click('app-register button', 'All present');
  await browser.click('app-register button', 'Save');
  await eventually('the mark', async () => {
    const { items } = await admin.api.send<{ items: { status: string }[] }>('GET', `/sessions/${id}/attendance`);
    return items[0]?.status === 'present';
  });
};

const addAPerson: Journey = async (browser) => {
  await open(browser, '/people');
  await browser.click('button', 'Add a person');
  await browser.type('ion-modal form > app-field:first-of-type input', 'Zoe Mensah');
  await browser.type('ion-modal input[type=email]', 'zoe@college.test');
  await browser.click('ion-modal button.primary');
  await browser.find('ion-modal', 'emporary password');
  await browser.click('ion-modal button[aria-label=Close]');
  await browser.find('app-list', 'Zoe Mensah');
};

async function passesIn(name: BrowserName): Promise<boolean> {
  const server = await ServerProcess.launch();
  process.once('exit', () => server.abandon());
  let browser: Browser | undefined;
  try {
    const campus = await Campus.setUp(server);
    const [student, lecturer] = [await campus.person('student'), await campus.person('faculty')];
    const course = await campus.course({ students: [student], faculty: [lecturer] });
    browser = await Browser.launch(name);
    const journeys = [
      [student, PHONE, readAMaterial],
      [lecturer, PHONE, takeTheRegister],
      [campus.admin, DESK, addAPerson],
    ] as const;
    for (const [person, width, journey] of journeys) {
      await browser.resize(width);
      await signIn(browser, campus, person);
      await journey(browser, campus, course, student);
      await signOut(browser);
      console.log(`${name}: ${person.role} passed`);
    }
    return true;
  } catch (error) {
    console.error(`${name}:`, error);
    mkdirSync('test-results', { recursive: true });
    await browser?.picture().then((png) => writeFileSync(`test-results/${name}.png`, png), console.error);
    return false;
  } finally {
    browser?.quit();
    await server.dispose();
  }
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));
await buildAll('production');
const asked = process.argv.slice(2);
let failed = false;
for (const name of BROWSERS.filter((each) => asked.length === 0 || asked.includes(each))) {
  // As in the other browser tests, CI tries once more.
  if (!(await passesIn(name)) && !(process.env['CI'] && (await passesIn(name)))) failed = true;
}
process.exit(failed ? 1 : 0);
