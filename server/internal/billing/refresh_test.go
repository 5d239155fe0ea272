package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/billing"
)

func TestRefreshExtendsRenewedSubscription(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle(purchaseToken, nil)
	f.clock.Advance(month)
	f.google.responses.Store(purchaseToken, f.buildSubscription(nil))

	require.NoError(t, f.RefreshGooglePurchases(t.Context()))

	assert.True(t, f.isAdFree())
}

func TestRefreshEndsRefundedSubscription(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle(purchaseToken, nil)
	f.clock.Advance(24 * time.Hour)
	f.google.responses.Store(purchaseToken, f.buildSubscription(fields{"subscriptionState": "SUBSCRIPTION_STATE_EXPIRED"}))

	require.NoError(t, f.RefreshGooglePurchases(t.Context()))

	assert.False(t, f.isAdFree())
}

func TestRefreshKeepsAccessDuringOutage(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle(purchaseToken, nil)
	f.clock.Advance(24 * time.Hour)
	f.google.responses.Store(purchaseToken, http.StatusServiceUnavailable)

	require.ErrorIs(t, f.RefreshGooglePurchases(t.Context()), billing.ErrStoreUnavailable)

	assert.True(t, f.isAdFree())
}

func TestRefreshEndsPurchaseThatGoogleReportsAsGone(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle(purchaseToken, nil)
	f.clock.Advance(24 * time.Hour)
	f.google.responses.Store(purchaseToken, http.StatusGone)

	require.NoError(t, f.RefreshGooglePurchases(t.Context()))

	assert.False(t, f.isAdFree())
}

func TestRefreshContinuesAfterFailedPurchase(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle("failing-token", nil)
	f.clock.Advance(time.Minute)
	f.buyFromGoogle(purchaseToken, nil)
	f.clock.Advance(month)
	f.google.responses.Store("failing-token", http.StatusInternalServerError)
	f.google.responses.Store(purchaseToken, f.buildSubscription(nil))

	require.ErrorContains(t, f.RefreshGooglePurchases(t.Context()), "1 of 2")

	assert.True(t, f.isAdFree())
}

func TestRefreshErrorOmitsPurchaseToken(t *testing.T) {
	f := newFixture(t)
	f.buyFromGoogle("secret-token", nil)
	f.clock.Advance(24 * time.Hour)
	f.google.responses.Store("secret-token", droppedConnection{})

	err := f.RefreshGooglePurchases(t.Context())

	require.ErrorIs(t, err, billing.ErrStoreUnavailable)
	assert.NotContains(t, err.Error(), "secret-token")
}
