import { expect, type Locator, type Page } from '@playwright/test';
import { arrived, press } from '../support/screens';

type Name = string | RegExp;

export async function follow(within: Page | Locator, name: Name): Promise<void> {
  await arrived(within);
  await within.getByRole('link', { name }).first().click();
}

export async function fill(within: Page | Locator, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await within.getByRole('textbox', { name }).fill(text);
}

export async function pick(page: Page, label: Name, typed: string): Promise<void> {
  await page.getByRole('combobox', { name: label }).fill(typed);
  await page.getByRole('option', { name: typed }).click();
}

/** Fills in the dialog that is open, presses its button and waits for it to close. */
export async function answer(page: Page, button: Name, fields: Record<string, string> = {}): Promise<void> {
  const dialog = page.locator('ion-modal.show-modal');
  await fill(dialog, fields);
  await press(dialog, button);
  await expect(dialog).toBeHidden();
}

export async function chooseFromMenu(page: Page, row: string, item: string): Promise<void> {
  await press(page, `Actions for ${row}`);
  await page.getByRole('menuitem', { name: item }).click();
}

/** On a phone: a tab, then one of its screens. */
export async function openTab(page: Page, tab: string, screen?: string): Promise<void> {
  await follow(page.getByRole('navigation', { name: 'Main' }), tab);
  if (screen) await follow(page.getByRole('navigation', { name: tab }), screen);
}

/** Screens that were left stay in the page, hidden, so only visible text counts. */
export function sees(page: Page, text: Name): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export function tile(page: Page, name: string): Locator {
  return page.getByRole('region', { name });
}
