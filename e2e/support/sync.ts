import type { Page } from '@playwright/test';

import { PHONE } from './browser';

export async function secondPhone(page: Page): Promise<Page> {
  return (await page.context().browser()!.newContext(PHONE)).newPage();
}

export function comeToFront(page: Page): Promise<boolean> {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Every record in the browser's storage, whichever account it is of. */
export function storedRecords(page: Page): Promise<{ id: string; name?: string }[]> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('swim-meet-timing');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('records').objectStore('records').getAll();
          reading.onsuccess = () =>
            resolve(
              reading.result
                .filter((text) => text.startsWith('{'))
                .map((text) => JSON.parse(text).data.record),
            );
        };
      }),
  );
}
