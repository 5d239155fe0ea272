import type { Page } from '@playwright/test';
import { SUBSCRIBE_LABEL } from './support/device';
import { expect, test } from './support/fixtures';
import { createMember, createSession, openSignedIn, PASSWORD } from './support/members';

const SCROLLED_CARD_COUNT = 25;

function getActiveTitle(page: Page) {
  return page.getByRole('heading', { name: "You're ad-free" });
}

/** Scrolls through the first cards of the feed, and reports whether an ad card was mounted. */
async function scanFeedForAds(page: Page): Promise<boolean> {
  const cards = page.getByTestId('cluster-card');
  const cardTexts = new Set<string>();
  let hasAd = false;
  await cards.first().hover();
  await expect(async () => {
    hasAd ||= (await page.getByTestId('ad-card').count()) > 0;
    (await cards.allTextContents()).forEach(text => cardTexts.add(text));
    await page.mouse.wheel(0, 400);
    expect(cardTexts.size).toBeGreaterThanOrEqual(SCROLLED_CARD_COUNT);
  }).toPass({ intervals: [100] });
  return hasAd;
}

test('shows ads to a member without a subscription', async ({ app, page, server }) => {
  await openSignedIn(app, await createMember(server));

  expect(await scanFeedForAds(page)).toBe(true);
});

test('shows no ads to a subscriber', { tag: '@acceptance-12' }, async ({ app, page, server }) => {
  await openSignedIn(app, await createMember(server), '/subscription');

  await app.pressButton(SUBSCRIBE_LABEL);
  await app.pressButton('Done');

  expect(await scanFeedForAds(page)).toBe(false);
});

test("applies a subscription to the member's other devices", async ({ app, secondApp, server }) => {
  const member = await createMember(server);
  const secondSession = await createSession(server, member.profile.email);
  await openSignedIn(app, member, '/subscription');
  await app.pressButton(SUBSCRIBE_LABEL);
  await getActiveTitle(app.page).waitFor();

  await openSignedIn(secondApp, secondSession, '/subscription');

  await expect(getActiveTitle(secondApp.page)).toBeVisible();
});

test('completes a purchase from an ad card after sign-in', async ({ app, page, server }) => {
  const { profile } = await createMember(server);
  await app.open();
  await (await app.scrollTo(page.getByRole('button', { name: 'Remove ads' }).first())).click();
  await app.pressButton(SUBSCRIBE_LABEL);

  await app.openTab('Password');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(profile.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await app.pressButton('Sign in');

  await expect(getActiveTitle(page)).toBeVisible();
});

test("refuses to restore another account's purchase", async ({ app, page, server }) => {
  const owner = await createMember(server);
  await openSignedIn(app, await createMember(server), '/subscription');
  await page.evaluate(
    userId => fakeDevice.billing.addPurchase('swoop_ad_free_yearly', userId),
    owner.profile.id,
  );

  await app.pressButton('Restore purchase');

  await expect(page.getByText(/another Swoop account/)).toBeVisible();
});
