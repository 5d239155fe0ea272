package billing_test

import (
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/billing"
)

func (f *fixture) getAppleTime(offset time.Duration) int64 {
	return f.clock.Now().Add(offset).UnixMilli()
}

func (f *fixture) buildTransaction(overrides fields) fields {
	transaction := fields{
		"transactionId": "1", "originalTransactionId": "1", "bundleId": appID, "productId": productID,
		"environment": "Production", "appAccountToken": f.userID,
		"signedDate": f.getAppleTime(0), "expiresDate": f.getAppleTime(month),
	}
	maps.Copy(transaction, overrides)
	return transaction
}

func (f *fixture) signTransaction(overrides fields) string {
	return f.apple.signPayload(f.t, f.buildTransaction(overrides))
}

func (f *fixture) buyFromApple(overrides fields) (receipt string) {
	receipt = f.signTransaction(overrides)
	require.NoError(f.t, f.verifyReceipt(billing.StoreApple, receipt))
	return receipt
}

func (f *fixture) sendNotification(transaction, renewalInfo fields) {
	f.clock.Advance(time.Second)
	renewalInfo["signedDate"] = f.getAppleTime(0)
	require.NoError(f.t, f.ApplyAppStoreNotification(f.t.Context(), f.apple.signPayload(f.t, fields{
		"signedDate": f.getAppleTime(0),
		"data": fields{
			"signedTransactionInfo": f.signTransaction(transaction),
			"signedRenewalInfo":     f.apple.signPayload(f.t, renewalInfo),
		},
	})))
}

func TestAppleReceiptRemovesAds(t *testing.T) {
	f := newFixture(t)

	f.buyFromApple(nil)

	assert.True(t, f.isAdFree())
}

func TestExpiryRestoresAds(t *testing.T) {
	f := newFixture(t)
	f.buyFromApple(nil)

	f.clock.Advance(month)

	assert.False(t, f.isAdFree())
}

func TestVerifyPurchaseRejectsInvalidAppleReceipt(t *testing.T) {
	f := newFixture(t)
	otherChain := generateChain(t)
	wrongKeyChain, unmarkedChain := f.apple, f.apple
	wrongKeyChain.leaf.key = otherChain.leaf.key
	unmarkedChain.leaf = generateCertificate(t, "leaf", unrelatedExtensionID, &f.apple.intermediate)

	for name, receipt := range map[string]string{
		"dev receipt":            "fake:" + productID + ":" + f.userID.String() + ":1",
		"untrusted root":         otherChain.signPayload(t, f.buildTransaction(nil)),
		"wrong signing key":      wrongKeyChain.signPayload(t, f.buildTransaction(nil)),
		"leaf without extension": unmarkedChain.signPayload(t, f.buildTransaction(nil)),
		"expired certificates":   f.signTransaction(fields{"signedDate": f.getAppleTime(13 * month)}),
		"other app":              f.signTransaction(fields{"bundleId": "com.example.other"}),
		"other product":          f.signTransaction(fields{"productId": "coins"}),
		"sandbox":                f.signTransaction(fields{"environment": "Sandbox"}),
		"local testing":          f.signTransaction(fields{"environment": "LocalTesting"}),
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, f.verifyReceipt(billing.StoreApple, receipt), billing.ErrReceiptInvalid)
		})
	}
}

func TestVerifyPurchaseRejectsInactiveAppleReceipt(t *testing.T) {
	f := newFixture(t)
	for name, overrides := range map[string]fields{
		"expired":  {"expiresDate": f.getAppleTime(-time.Hour)},
		"refunded": {"revocationDate": f.getAppleTime(0)},
		"upgraded": {"isUpgraded": true},
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, f.verifyReceipt(billing.StoreApple, f.signTransaction(overrides)), billing.ErrSubscriptionInactive)
		})
	}
}

func TestVerifyPurchaseRejectsReceiptThatNamesAnotherAccount(t *testing.T) {
	f := newFixture(t)
	receipt := f.signTransaction(nil)
	f.switchToNewUser()

	assert.ErrorIs(t, f.verifyReceipt(billing.StoreApple, receipt), billing.ErrOtherAccount)
	assert.False(t, f.isAdFree())
}

func TestVerifyPurchaseRejectsSubscriptionThatAnotherAccountClaimed(t *testing.T) {
	f := newFixture(t)
	receipt := f.buyFromApple(fields{"appAccountToken": ""})
	f.switchToNewUser()

	assert.ErrorIs(t, f.verifyReceipt(billing.StoreApple, receipt), billing.ErrOtherAccount)
}

func TestVerifyPurchaseRestoresSubscriptionOfDeletedAccount(t *testing.T) {
	f := newFixture(t)
	receipt := f.buyFromApple(nil)
	require.NoError(t, f.accounts.DeleteUser(t.Context(), f.userID))
	f.switchToNewUser()

	require.NoError(t, f.verifyReceipt(billing.StoreApple, receipt))

	assert.True(t, f.isAdFree())
}

func TestRenewalNotificationExtendsAccess(t *testing.T) {
	f := newFixture(t)
	f.buyFromApple(nil)
	f.clock.Advance(month)

	f.sendNotification(fields{"transactionId": "2"}, fields{})

	assert.True(t, f.isAdFree())
}

func TestGracePeriodNotificationKeepsAccess(t *testing.T) {
	f := newFixture(t)
	f.buyFromApple(nil)
	f.clock.Advance(month)

	f.sendNotification(fields{"expiresDate": f.getAppleTime(0)}, fields{"gracePeriodExpiresDate": f.getAppleTime(time.Hour)})

	assert.True(t, f.isAdFree())
}

func TestRefundNotificationRestoresAds(t *testing.T) {
	f := newFixture(t)
	f.buyFromApple(nil)

	f.sendNotification(fields{"revocationDate": f.getAppleTime(0)}, fields{})

	assert.False(t, f.isAdFree())
}

func TestVerifyPurchaseRejectsReceiptSignedBeforeRefund(t *testing.T) {
	f := newFixture(t)
	receipt := f.buyFromApple(nil)
	f.sendNotification(fields{"revocationDate": f.getAppleTime(0)}, fields{})

	assert.ErrorIs(t, f.verifyReceipt(billing.StoreApple, receipt), billing.ErrSubscriptionInactive)
}

func TestApplyAppStoreNotificationRejectsUntrustedSignature(t *testing.T) {
	f := newFixture(t)
	payload := fields{"signedDate": f.getAppleTime(0), "data": fields{"signedTransactionInfo": f.signTransaction(nil)}}

	err := f.ApplyAppStoreNotification(t.Context(), generateChain(t).signPayload(t, payload))

	assert.ErrorIs(t, err, billing.ErrReceiptInvalid)
}

func TestApplyAppStoreNotificationAcceptsNotificationWithoutTransaction(t *testing.T) {
	f := newFixture(t)
	payload := fields{"signedDate": f.getAppleTime(0), "notificationType": "TEST"}

	assert.NoError(t, f.ApplyAppStoreNotification(t.Context(), f.apple.signPayload(t, payload)))
}
