import path from 'node:path';

import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';

import en from '../../src/locales/en.json';
import pl from '../../src/locales/pl.json';
import { API_URL } from './environment';
import { test } from './fixtures';

const ANIMATION_DURATION_MS = 700;
const IMAGE_FADE_DURATION_MS = 250;
/** A fresh server draws each sample orthophoto tile on its first request. */
const IMAGE_TIMEOUT_MS = 60_000;
const SCROLL_DISTANCE = 2000;

const i18n = createInstance();
void i18n.init({
  resources: { pl: { translation: pl }, en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The app's text for `key` in the language of the running variant. */
export function translate(key: string, values: Record<string, unknown> = {}): string {
  const lng = test.info().project.use.locale?.slice(0, 2);
  return i18n.t(key, { ...values, lng, defaultValue: key });
}

/** Writes `screenshots/<feature>/<name>.<variant>.png` once the visible images have loaded. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { file, project } = test.info();
  await page.waitForFunction(() => document.body.innerText.trim() !== '');
  // A phone has no pointer, so nothing may stay hovered.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // A lazy image beyond the right edge, such as a pager's last photo, never starts loading.
  await page.waitForFunction(
    () =>
      [...document.images].every(
        (image) => image.complete || image.getBoundingClientRect().left >= innerWidth,
      ),
    null,
    { timeout: IMAGE_TIMEOUT_MS },
  );
  await page.waitForTimeout(IMAGE_FADE_DURATION_MS);
  const feature = path.basename(file, '.shots.ts');
  await page.screenshot({ path: `screenshots/${feature}/${name}.${project.name}.png` });
}

/** Leaves API requests that match `pathGlob`, such as `/alarms/*`, unanswered. */
export function forceLoading(page: Page, pathGlob: string) {
  return page.route(`${API_URL}${pathGlob}`, () => undefined);
}

export function forceResponse(page: Page, pathGlob: string, json: unknown, status = 200) {
  return page.route(`${API_URL}${pathGlob}`, (route) => route.fulfill({ status, json }));
}

export function forceError(page: Page, pathGlob: string) {
  return forceResponse(page, pathGlob, { code: 'INTERNAL_ERROR', message: 'Forced.' }, 500);
}

export function forceOffline(page: Page) {
  return page.context().setOffline(true);
}

/** Captures a screen whose request is pending, then the same screen offline, and reconnects. */
export async function captureLoadingAndOffline(page: Page, name: string) {
  await captureScreen(page, `${name}-loading`);
  await forceOffline(page);
  await page.getByText(translate('ui.offline.message')).last().waitFor();
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

/** The last match belongs to the topmost screen or sheet. */
export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

export async function captureAfterPress(page: Page, buttonName: string, screenshotName: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, screenshotName);
}

export async function captureScrolled(page: Page, screenshotName: string) {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, SCROLL_DISTANCE);
  await captureScreen(page, screenshotName);
}
