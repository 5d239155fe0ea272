import { screen, userEvent } from '@testing-library/react-native';
import type { Profile } from '../../src/api';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';
import { createDeviceEnvironment, rejectReceipts, YEARLY_PRODUCT_ID } from './deviceEnvironment';

const route = { name: 'Subscription' } as const;
const SUBSCRIBE_LABEL = 'Subscribe for £14.99 a year';
const ACTIVE_TITLE = "You're ad-free";
const AD_FREE_PROFILE = { adFree: true, adFreeUntil: new Date(2099, 2, 14).toISOString() };

async function renderSignedIn(profileOverrides?: Partial<Profile>) {
  const { api, services } = createDeviceEnvironment();
  const { profile } = signIn(api, profileOverrides);
  const environment = await renderApp({ api, services, route });
  return { ...environment, billing: services.billing, profile };
}

it('compares the yearly plan with the monthly plan', async () => {
  await renderApp({ route });

  const yearlyPlan = await screen.findByRole('radio', { name: /Yearly/, checked: true });

  expect(yearlyPlan).toHaveTextContent(/Save 37%.*1[.,]25.* a month/);
});

it('asks a signed-out user to sign in before buying', async () => {
  await renderApp({ route });

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(/Sign in to go ad-free/)).toBeOnTheScreen();
});

it('buys the selected plan for the signed-in user', async () => {
  const { billing, profile } = await renderSignedIn();
  const buyPlan = jest.spyOn(billing, 'buyPlan');
  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  await pressButton('Subscribe for £1.99 a month');

  await screen.findByText(ACTIVE_TITLE);
  expect(buyPlan).toHaveBeenCalledWith('swoop_ad_free_monthly', profile.id);
});

it.each([
  ['pending', /waiting for approval/],
  ['cancelled', /Purchase cancelled/],
] as const)('explains a %s purchase', async (purchaseStatus, expected) => {
  const { billing } = await renderSignedIn();
  billing.purchaseStatus = purchaseStatus;

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('disables buying while a payment is pending', async () => {
  const { billing } = await renderSignedIn();
  billing.purchaseStatus = 'pending';

  await pressButton(SUBSCRIBE_LABEL);

  await screen.findByText(/waiting for approval/);
  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeDisabled();
});

it('explains a store failure', async () => {
  const { billing } = await renderSignedIn();
  jest.spyOn(billing, 'buyPlan').mockRejectedValue(new Error('responseCode 6'));

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(/The store couldn't complete that/)).toBeOnTheScreen();
});

it("shows the server's reason for refusing a receipt", async () => {
  const { api } = await renderSignedIn();
  rejectReceipts(api, 409, 'receipt_other_account', 'This belongs to another account.');

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText('This belongs to another account.')).toBeOnTheScreen();
});

it('retries a failed verification without a second purchase', async () => {
  const { api, billing } = await renderSignedIn();
  api.isReachable = false;
  await pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(/ads are still on/);
  api.isReachable = true;

  await pressButton('Try again');

  await screen.findByText(ACTIVE_TITLE);
  expect(billing.purchases).toHaveLength(1);
});

it('restores an earlier purchase', async () => {
  const { billing, profile } = await renderSignedIn();
  await billing.finishPurchase(billing.addPurchase(YEARLY_PRODUCT_ID, profile.id));

  await pressButton('Restore purchase');

  expect(await screen.findByText(ACTIVE_TITLE)).toBeOnTheScreen();
});

it('reports that there is nothing to restore', async () => {
  await renderSignedIn();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/No subscription found/)).toBeOnTheScreen();
});

it('loads the plans on a retry after the store was unavailable', async () => {
  const { services } = createDeviceEnvironment();
  services.billing.isAvailable = false;
  await renderApp({ services, route });
  await screen.findByText("Plans aren't available right now");
  services.billing.isAvailable = true;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

it('disables buying while offline', async () => {
  const { setOnline } = await renderSignedIn();

  await setOnline(false);

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeDisabled();
});

it('shows the end date of an active subscription', async () => {
  await renderSignedIn(AD_FREE_PROFILE);

  expect(await screen.findByText('14 March 2099')).toBeOnTheScreen();
});

it("reports that the store's subscription page failed to open", async () => {
  const { services } = await renderSignedIn(AD_FREE_PROFILE);
  jest.mocked(services.openExternalUrl).mockRejectedValue(new Error('no handler for the URL'));

  await pressButton('Manage subscription');

  expect(await screen.findByText("Couldn't open your browser")).toBeOnTheScreen();
});

it('offers the plans after a subscription expires', async () => {
  await renderSignedIn({ adFreeUntil: '2020-01-01T00:00:00Z' });

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});
