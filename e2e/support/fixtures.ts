import { test as baseTest, expect, type Page } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { DevServer } from './DevServer';
import { recordPageProblems } from './pageProblems';

interface Fixtures {
  /** A fresh installation on `page`. */
  app: AppDriver;
  /** A fresh installation on another device. */
  secondApp: AppDriver;
  server: DevServer;
}

/** A console warning, console error or uncaught exception in the app fails the test. */
async function provideApp(page: Page, provide: (app: AppDriver) => Promise<void>) {
  const problems = recordPageProblems(page);
  await provide(await AppDriver.create(page));
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  expect(problems, 'console warnings, console errors and uncaught exceptions').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, provide) => provideApp(page, provide),
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), provide);
    await context.close();
  },
  server: ({ request }, provide) => provide(new DevServer(request)),
});

export { expect };
