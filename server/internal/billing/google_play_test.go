package billing_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/billing"
)

const purchaseToken = "purchase/token"

func (f *fixture) buildSubscription(overrides fields) fields {
	subscription := fields{
		"subscriptionState":          "SUBSCRIPTION_STATE_ACTIVE",
		"acknowledgementState":       "ACKNOWLEDGEMENT_STATE_PENDING",
		"externalAccountIdentifiers": fields{"obfuscatedExternalAccountId": f.userID},
		"lineItems":                  []fields{{"productId": productID, "expiryTime": f.clock.Now().Add(month)}},
	}
	maps.Copy(subscription, overrides)
	return subscription
}

func (f *fixture) buyFromGoogle(token string, overrides fields) {
	f.google.responses.Store(token, f.buildSubscription(overrides))
	require.NoError(f.t, f.verifyReceipt(billing.StoreGoogle, token))
}

func TestGoogleStatesWithAccessRemoveAds(t *testing.T) {
	for _, state := range []string{"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"} {
		t.Run(state, func(t *testing.T) {
			f := newFixture(t)

			f.buyFromGoogle(purchaseToken, fields{"subscriptionState": "SUBSCRIPTION_STATE_" + state})

			assert.True(t, f.isAdFree())
		})
	}
}

func TestVerifyPurchaseAcknowledgesGooglePurchase(t *testing.T) {
	f := newFixture(t)

	f.buyFromGoogle(purchaseToken, nil)

	assert.True(t, f.google.isAcknowledged(purchaseToken))
}

func TestVerifyPurchaseRejectsGoogleResponseWithoutAccess(t *testing.T) {
	f := newFixture(t)
	otherAccountSubscription := f.buildSubscription(nil)
	f.switchToNewUser()
	for name, testCase := range map[string]struct {
		response any
		expected error
	}{
		"forged or other-app token": {http.StatusBadRequest, billing.ErrReceiptInvalid},
		"token not known yet":       {http.StatusNotFound, billing.ErrPurchasePending},
		"long-expired token":        {http.StatusGone, billing.ErrSubscriptionInactive},
		"missing permission":        {http.StatusUnauthorized, billing.ErrStoreUnavailable},
		"other product":             {f.buildSubscription(fields{"lineItems": []fields{{"productId": "coins"}}}), billing.ErrReceiptInvalid},
		"test purchase":             {f.buildSubscription(fields{"testPurchase": fields{}}), billing.ErrReceiptInvalid},
		"pending":                   {f.buildSubscription(fields{"subscriptionState": "SUBSCRIPTION_STATE_PENDING"}), billing.ErrPurchasePending},
		"on hold":                   {f.buildSubscription(fields{"subscriptionState": "SUBSCRIPTION_STATE_ON_HOLD"}), billing.ErrSubscriptionInactive},
		"other account":             {otherAccountSubscription, billing.ErrOtherAccount},
	} {
		t.Run(name, func(t *testing.T) {
			f.google.responses.Store(name, testCase.response)

			assert.ErrorIs(t, f.verifyReceipt(billing.StoreGoogle, name), testCase.expected)
			assert.False(t, f.isAdFree())
		})
	}
}

func TestPlanChangeEndsReplacedPurchase(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle(purchaseToken, fields{"lineItems": []fields{{"productId": productID, "expiryTime": f.clock.Now().Add(12 * month)}}})

	f.buyFromGoogle("new-token", fields{"linkedPurchaseToken": purchaseToken})

	f.clock.Advance(month)
	assert.False(t, f.isAdFree())
}

func TestVerifyPurchaseRejectsReplacedTokenThatGoogleReportsAsActive(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle(purchaseToken, nil)
	f.buyFromGoogle("new-token", fields{"linkedPurchaseToken": purchaseToken})
	f.clock.Advance(time.Hour)

	assert.ErrorIs(t, f.verifyReceipt(billing.StoreGoogle, purchaseToken), billing.ErrSubscriptionInactive)
}

func TestVerifyPurchaseRejectsReplacedTokenThatWasNeverVerified(t *testing.T) {
	f := newFixture(t)
	f.google.responses.Store(purchaseToken, f.buildSubscription(nil))
	f.buyFromGoogle("new-token", fields{"linkedPurchaseToken": purchaseToken})

	assert.ErrorIs(t, f.verifyReceipt(billing.StoreGoogle, purchaseToken), billing.ErrSubscriptionInactive)
}

func TestCancelledPlanChangeKeepsLinkedPurchase(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle(purchaseToken, nil)
	f.google.responses.Store("new-token", f.buildSubscription(fields{
		"subscriptionState": "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED", "linkedPurchaseToken": purchaseToken,
	}))

	require.ErrorIs(t, f.verifyReceipt(billing.StoreGoogle, "new-token"), billing.ErrSubscriptionInactive)

	assert.True(t, f.isAdFree())
}
