import { expect, test } from './support/fixtures';

test('follows the clubs chosen on the first start', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Get started');
  await page.getByRole('checkbox', { name: 'Arsenal' }).click();
  await page.getByRole('searchbox').fill('spurs');
  await page.getByRole('checkbox', { name: 'Tottenham' }).click();

  await app.pressButton('Follow 2 clubs');

  await app.openTab('Topics');
  await app.openTab('Following');
  await expect(page.getByRole('button', { name: /, Premier League$/ })).toHaveText([
    /Arsenal/,
    /Tottenham/,
  ]);
});

test('opens the feed on the start after onboarding was skipped', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Skip');

  await app.launch();

  await expect(page.getByRole('tab', { name: 'My Feed' })).toBeVisible();
});
