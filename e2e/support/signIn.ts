import { expect, type Page } from '@playwright/test';
import type { Login } from '../../dev/seed/account';

export async function submitSignInForm(page: Page, { email, password }: Login): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page: Page, login: Login): Promise<void> {
  await submitSignInForm(page, login);
  await expect(page.getByRole('heading', { name: 'Inbox', exact: true })).toBeVisible();
}
