import { expect, type Locator, type Page } from '@playwright/test';
import type { Person } from '../support/campus';
import { demoTest } from '../support/fixtures';

const MOST_TABS = 120;

/** Presses Tab, or Shift+Tab, towards the target until it has the focus. */
async function tabTo(target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < MOST_TABS; presses++) {
    const key = await target.evaluate((element) => {
      const focused = document.activeElement;
      if (!focused || focused === element) return undefined;
      const isBehind = focused.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_PRECEDING;
      return isBehind ? 'Shift+Tab' : 'Tab';
    });
    if (!key) return;
    await target.page().keyboard.press(key);
  }
  throw new Error(`The keyboard cannot reach ${target}`);
}

async function activate(target: Locator): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
}

async function typeInto(target: Locator, text: string): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name });
const menuLink = (page: Page, name: string) =>
  page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name, exact: true });

async function signInByKeyboard(page: Page, { email, password }: Person): Promise<void> {
  await page.goto('/sign-in');
  await typeInto(field(page, 'E-mail'), email);
  await typeInto(field(page, 'Password'), `${password}\n`);
  await expect(page.getByRole('navigation', { name: 'Shortcuts' })).toBeVisible();
}

demoTest('a student submits work and opens results by keyboard alone', async ({ page, demo }) => {
  await signInByKeyboard(page, demo.student);
  await activate(page.getByRole('region', { name: 'Assignments due' }).getByRole('link').nth(1));
  await typeInto(field(page, 'Your answer'), 'A heap keeps the least item on top.');
  await activate(button(page, 'Submit'));
  await expect(page.getByText('Version 1')).toBeVisible();

  await activate(menuLink(page, 'Results'));
  await expect(page.getByText('Courses passed')).toBeVisible();
});

demoTest('a lecturer takes a register and enters marks by keyboard alone', async ({ page, demo }) => {
  await signInByKeyboard(page, demo.faculty);
  await activate(page.getByRole('region', { name: "Today's classes" }).getByRole('link').nth(1));
  const choice = (name: string) => page.locator('app-register-row').getByRole('button', { name, exact: true });
  await typeInto(choice('Present').first(), 'pl');
  await expect(choice('Late').nth(1)).toHaveAttribute('aria-pressed', 'true');
  await activate(button(page, 'Save'));
  await expect(page.getByText('Saved.')).toBeVisible();

  await activate(menuLink(page, 'Marks'));
  await activate(page.getByRole('row', { name: /to mark/ }).getByRole('link'));
  const marked = page.getByText(/^\d+ of \d+ marked/);
  const before = parseInt(await marked.innerText());
  await activate(button(page, 'Next blank'));
  await expect(page.locator('app-mark-row input:focus')).toHaveValue('');
  await page.keyboard.type('41\n');
  await expect(marked).toContainText(`${before + 1} of`);
});

demoTest('an administrator adds a person and records a payment by keyboard alone', async ({ page, demo }) => {
  await signInByKeyboard(page, demo.admin);
  await activate(button(page, 'Directory'));
  await activate(menuLink(page, 'People'));
  await activate(button(page, 'Add a person'));
  await expect(field(page, 'Full name')).toBeFocused();
  await page.keyboard.type('Yara Haddad');
  await typeInto(field(page, 'E-mail'), 'yara@alderbrook.example\n');
  await expect(page.getByRole('group', { name: 'Temporary password' })).toBeVisible();
  await activate(button(page, 'Done'));
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await activate(button(page, 'Fees'));
  await activate(menuLink(page, 'Cash desk'));
  await typeInto(page.getByRole('combobox', { name: 'Student' }), demo.student.name);
  await expect(page.getByRole('option')).toHaveText([new RegExp(demo.student.name)]);
  await page.keyboard.press('Enter');
  await activate(button(page, /^Record /));
  await expect(page.getByRole('article', { name: 'Receipt' })).toContainText(demo.student.name);
});
