import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { pressButton } from './app';
import { mailDirectory } from './servers';

/** The server limits codes per address and keeps its accounts between runs. */
export function createUniqueEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the codes that the development server has mailed to `email`, oldest first. */
export function listMailedCodes(email: string) {
  const fileNames = existsSync(mailDirectory) ? readdirSync(mailDirectory).sort() : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.eml'))
    .map((fileName) => readFileSync(path.join(mailDirectory, fileName), 'utf8'))
    .filter((mail) => mail.includes(`To: ${email}`))
    .map((mail) => mail.match(/^Subject: (\d{6})/m)![1]);
}

/** Submits the email screen, which must be open, and returns the mailed code. */
export async function requestCode(page: Page, email: string) {
  const previousCodeCount = listMailedCodes(email).length;
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send code');

  await expect.poll(() => listMailedCodes(email)).toHaveLength(previousCodeCount + 1);
  return listMailedCodes(email).at(-1)!;
}

/** Completes the sign-in screens, which must be open, with the mailed code. */
export async function completeSignIn(page: Page, email: string) {
  const codeField = page.getByLabel('Six-digit code');
  await codeField.fill(await requestCode(page, email));
  await expect(codeField).toBeHidden();
}
