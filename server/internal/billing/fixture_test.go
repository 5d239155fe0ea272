package billing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"swoop/internal/account/accounttest"
	"swoop/internal/billing"
	"swoop/internal/billing/appstore"
	"swoop/internal/billing/googleplay"
	"swoop/internal/clocktest"
	"swoop/internal/database/databasetest"
)

const (
	appID     = "com.swoop.app"
	productID = "swoop_ad_free_monthly"
	month     = 30 * 24 * time.Hour
)

// fields overrides members of a store's JSON payload.
type fields = map[string]any

// fixture is a Service with the production verifiers, a generated Apple chain and a loopback Google.
type fixture struct {
	*billing.Service
	t        *testing.T
	clock    *clocktest.Clock
	accounts *accounttest.Fixture
	userID   uuid.UUID
	apple    certificateChain
	google   *fakeGoogle
}

func newFixture(t *testing.T) *fixture {
	db, clock := databasetest.New(t), clocktest.New()
	f := &fixture{
		t: t, clock: clock, accounts: accounttest.NewFixture(t, db, clock.Now),
		apple: generateChain(t), google: startFakeGoogle(t),
	}
	apple, err := appstore.NewVerifier(appstore.Options{RootCertificate: f.apple.root.Raw, BundleID: appID})
	require.NoError(t, err)
	google, err := googleplay.NewClient(googleplay.Options{
		BaseURL: f.google.URL, ServiceAccountKey: f.google.generateServiceAccountKey(t), PackageName: appID, Now: clock.Now,
	})
	require.NoError(t, err)
	f.Service = billing.NewService(db, clock.Now, billing.Stores{Apple: apple, Google: google})
	f.switchToNewUser()
	return f
}

func (f *fixture) switchToNewUser() {
	f.userID = f.accounts.CreateMember(f.t).UserID
}

func (f *fixture) verifyReceipt(store billing.Store, receipt string) error {
	_, err := f.VerifyPurchase(f.t.Context(), f.userID, store, receipt)
	return err
}

func (f *fixture) isAdFree() bool {
	user, err := f.accounts.GetUser(f.t.Context(), f.userID)
	require.NoError(f.t, err)
	return f.accounts.IsAdFree(user)
}
