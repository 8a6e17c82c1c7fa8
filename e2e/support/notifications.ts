import type { Page } from '@playwright/test';

/** Headless Chromium has no notification centre, so this stands in for it and keeps what it gets. */
export async function standInForNotifications(page: Page, permission: string): Promise<void> {
  await page.addInitScript((state) => {
    window['shown'] = [];
    window['Notification'] = class {
      static permission = state;
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, options) {
        window['shown'].push(Object.assign(this, { title, ...options }));
      }
      close() {}
    } as never;
  }, permission);
}

export const shownNotifications = (page: Page): Promise<string[]> =>
  page.evaluate(() => window['shown'].map(({ title, body }) => `${title}: ${body}`));
