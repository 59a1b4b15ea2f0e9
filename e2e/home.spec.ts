import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { signIn } from './support/screens';

test('a new campus shows its first steps, and ticks them off', async ({ page, campus }) => {
  await signIn(page, campus.admin);
  const step = page.getByRole('link', { name: /Bring in your people/ });
  await expect(step).not.toContainText('Done');
  await campus.person('student');
  await expect(step).toContainText('Done');
});
