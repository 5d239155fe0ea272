import './mockDeviceModules';
import { storeBillingService } from '../../src/services/billing/storeBillingService';
import NativeBilling from '../../src/specs/NativeBilling';

const nativeBilling = jest.mocked(NativeBilling);
const monthly = {
  productId: 'swoop_ad_free_monthly',
  price: 2,
  currencyCode: 'EUR',
  formattedPrice: '2 €',
};
const yearly = { ...monthly, productId: 'swoop_ad_free_yearly', price: 15, formattedPrice: '15 €' };
const purchase = { transactionId: '1001', receipt: 'signed-transaction' };

beforeEach(() => jest.clearAllMocks());

it("lists the store's plans with the yearly plan first", async () => {
  nativeBilling.getProducts.mockResolvedValueOnce([monthly, yearly]);

  expect(await storeBillingService.listPlans()).toEqual([
    { ...yearly, period: 'year' },
    { ...monthly, period: 'month' },
  ]);
});

it('omits a plan that the store does not sell', async () => {
  nativeBilling.getProducts.mockResolvedValueOnce([monthly]);

  expect(await storeBillingService.listPlans()).toEqual([{ ...monthly, period: 'month' }]);
});

it('passes the user id to the store as the account id', async () => {
  nativeBilling.purchaseProduct.mockResolvedValueOnce({ status: 'cancelled' });

  await storeBillingService.buyPlan(yearly.productId, 'user-id');

  expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(yearly.productId, 'user-id');
});

it('returns the receipt of a completed purchase', async () => {
  nativeBilling.purchaseProduct.mockResolvedValueOnce({ status: 'purchased', purchase });

  const result = await storeBillingService.buyPlan(yearly.productId, 'user-id');

  expect(result).toEqual({ status: 'purchased', purchases: [purchase] });
});

it.each(['pending', 'cancelled'] as const)('returns no receipt for a %s purchase', async status => {
  nativeBilling.purchaseProduct.mockResolvedValueOnce({ status });

  expect(await storeBillingService.buyPlan(yearly.productId, 'user-id')).toEqual({ status });
});

it('returns the existing subscription instead of buying a second one', async () => {
  nativeBilling.getActivePurchases.mockResolvedValueOnce([purchase]);

  const result = await storeBillingService.buyPlan(yearly.productId, 'user-id');

  expect(result).toEqual({ status: 'purchased', purchases: [purchase] });
  expect(nativeBilling.purchaseProduct).not.toHaveBeenCalled();
});

it('restores a purchase that only a store sync reveals', async () => {
  nativeBilling.syncPurchases.mockImplementationOnce(async () => {
    nativeBilling.getActivePurchases.mockResolvedValueOnce([purchase]);
  });

  expect(await storeBillingService.restorePurchases()).toEqual([purchase]);
});

it('finishes a purchase by its transaction id', async () => {
  await storeBillingService.finishPurchase(purchase);

  expect(nativeBilling.finishPurchase).toHaveBeenCalledWith('1001');
});
