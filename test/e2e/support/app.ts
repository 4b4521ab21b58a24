import { expect, type Page } from '@playwright/test';

export async function openApp(page: Page) {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Mistakes' })).toBeVisible({ timeout: 120_000 });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectChoice(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function dismissSheet(page: Page) {
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 10 } });
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Finds text on the current screen; the screens under it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Presses a button of the dev panel and waits until its action has finished. */
export async function runDevAction(page: Page, label: string) {
  const panel = page.getByRole('complementary', { name: 'Dev panel' });
  await pressButton(page, 'Toggle dev panel');
  await panel.getByRole('button', { name: label, exact: true }).click();
  await expect(panel).not.toHaveAttribute('aria-busy', 'true', { timeout: 120_000 });
  expect(await panel.getByRole('alert').allTextContents()).toEqual([]);
  await pressButton(page, 'Toggle dev panel');
}
