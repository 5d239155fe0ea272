import { HttpError } from '../../dev/inMemoryApi/router';
import type { Entitlement, PurchaseInput } from '../../src/api';
import { buySubscription, restoreSubscription } from '../../src/services/billing/purchaseFlow';
import { selectIsAdFree, useSessionStore } from '../../src/store/sessionStore';
import { signIn } from '../support/signIn';
import { createDeviceEnvironment, rejectReceipts, YEARLY_PRODUCT_ID } from './deviceEnvironment';

const ENTITLEMENT = { adFreeUntil: '2099-01-01T00:00:00Z' };

function createSignedInBuyer() {
  const {
    api,
    services: { billing },
  } = createDeviceEnvironment();
  const userId = signIn(api).profile.id;
  return {
    api,
    billing,
    userId,
    buyPlan: () => buySubscription(billing, YEARLY_PRODUCT_ID, userId),
  };
}

it('finishes a purchase that the server accepts', async () => {
  const { billing, buyPlan } = createSignedInBuyer();

  await buyPlan();

  expect(await billing.listUnfinishedPurchases()).toEqual([]);
});

it('reports an accepted purchase as active when finishing it fails', async () => {
  const { billing, buyPlan } = createSignedInBuyer();
  jest.spyOn(billing, 'finishPurchase').mockRejectedValue(new Error('finish failed'));

  expect(await buyPlan()).toEqual({ status: 'active' });
});

describe.each([
  { code: 'receipt_invalid', httpStatus: 400, status: 'refused', unfinishedCount: 0 },
  { code: 'subscription_inactive', httpStatus: 409, status: 'refused', unfinishedCount: 0 },
  { code: 'receipt_other_account', httpStatus: 409, status: 'refused', unfinishedCount: 1 },
  { code: 'purchase_pending', httpStatus: 409, status: 'pending', unfinishedCount: 1 },
  { code: 'store_unavailable', httpStatus: 503, status: 'unverified', unfinishedCount: 1 },
  { code: 'unauthenticated', httpStatus: 401, status: 'unverified', unfinishedCount: 1 },
])('when the server answers $code', ({ code, httpStatus, status, unfinishedCount }) => {
  async function buyRejectedPlan() {
    const { api, billing, buyPlan } = createSignedInBuyer();
    rejectReceipts(api, httpStatus, code);
    return { billing, outcome: await buyPlan() };
  }

  it(`reports the status ${status}`, async () => {
    const { outcome } = await buyRejectedPlan();

    expect(outcome.status).toBe(status);
  });

  it('keeps ads on', async () => {
    await buyRejectedPlan();

    expect(selectIsAdFree(useSessionStore.getState())).toBe(false);
  });

  it(`leaves ${unfinishedCount} purchases unfinished`, async () => {
    const { billing } = await buyRejectedPlan();

    expect(await billing.listUnfinishedPurchases()).toHaveLength(unfinishedCount);
  });
});

it('does not give the entitlement to a user who signs in during verification', async () => {
  const { api, buyPlan } = createSignedInBuyer();
  api.post<Entitlement>('/v1/me/purchases', () => {
    signIn(api, { email: 'other@example.com' });
    return ENTITLEMENT;
  });

  await buyPlan();

  expect(selectIsAdFree(useSessionStore.getState())).toBe(false);
});

it('restores an active purchase that follows a refused one', async () => {
  const { api, billing, userId } = createSignedInBuyer();
  const expiredPurchase = billing.addPurchase(YEARLY_PRODUCT_ID, userId);
  billing.addPurchase(YEARLY_PRODUCT_ID, userId);
  api.post<Entitlement, PurchaseInput>('/v1/me/purchases', ({ body }) => {
    if (body.receipt === expiredPurchase.receipt) {
      throw new HttpError(409, { code: 'subscription_inactive', message: 'Expired' });
    }
    return ENTITLEMENT;
  });

  expect(await restoreSubscription(billing)).toEqual({ status: 'active' });
});
