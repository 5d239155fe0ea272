import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { DevServer } from './DevServer';

// react-native-web captures an onLayout handler and calls it on a timer. If the list has shrunk by
// then, FlashList's handler holds a stale row index and throws this, without affecting the list.
const STALE_LAYOUT_ERROR = 'index out of bounds, not enough layouts';

interface Fixtures {
  /** A fresh installation on `page`. An uncaught exception in the app fails the test. */
  app: AppDriver;
  /** A fresh installation on another device. */
  secondApp: AppDriver;
  server: DevServer;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provide) => {
    await provide(await AppDriver.create(page));
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    const errors = await page.pageErrors();
    expect(errors.filter(error => error.message !== STALE_LAYOUT_ERROR)).toEqual([]);
  },
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await AppDriver.create(await context.newPage()));
    await context.close();
  },
  server: ({ request }, provide) => provide(new DevServer(request)),
});

export { expect };
