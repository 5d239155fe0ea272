import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { DevServer } from './DevServer';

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
    expect(await page.pageErrors()).toEqual([]);
  },
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await AppDriver.create(await context.newPage()));
    await context.close();
  },
  server: ({ request }, provide) => provide(new DevServer(request)),
});

export { expect };
