package app_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/dev/fakestore"
	"swoop/internal/app"
	"swoop/internal/app/apptest"
	"swoop/internal/config"
)

func sendFakeReceipt(t *testing.T, server *apptest.Server, token, store string) apptest.Response {
	body := map[string]string{"store": store, "receipt": "fake:swoop_ad_free_monthly::1"}
	return server.SendRequest(t, apptest.Request{Method: http.MethodPost, Path: "/v1/me/purchases", Token: token, Body: body})
}

// newProductionStoreServer returns a server with the stores that `swoop serve` builds from settings.
func newProductionStoreServer(t *testing.T, settings config.Stores) *apptest.Server {
	production, err := app.BuildDependencies(config.Config{Stores: settings})
	require.NoError(t, err)
	return apptest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Stores = production.Stores })
}

func TestVerifiedReceiptMakesProfileAdFree(t *testing.T) {
	server := apptest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Stores = fakestore.NewStores(dependencies.Now)
	})
	token := server.Accounts.CreateMember(t).Token

	sendFakeReceipt(t, server, token, "app_store")

	assert.True(t, apptest.DecodeBody[api.Profile](t, server.SendRequest(t, apptest.Request{Path: "/v1/me", Token: token})).AdFree)
}

func TestProductionRefusesReceiptOfUnconfiguredStore(t *testing.T) {
	server := newProductionStoreServer(t, config.Stores{AcceptsTestPurchases: true})
	for _, store := range []string{"app_store", "google_play"} {
		t.Run(store, func(t *testing.T) {
			response := sendFakeReceipt(t, server, server.Accounts.CreateMember(t).Token, store)

			assert.Equal(t, "store_unavailable", apptest.DecodeError(t, response, http.StatusServiceUnavailable).Code)
		})
	}
}

func TestProductionRefusesFakeReceiptWhileAcceptingTestPurchases(t *testing.T) {
	// Any certificate serves as the root.
	tlsServer := httptest.NewTLSServer(nil)
	tlsServer.Close()
	server := newProductionStoreServer(t, config.Stores{AppleRootCertificate: string(tlsServer.Certificate().Raw), AcceptsTestPurchases: true})

	response := sendFakeReceipt(t, server, server.Accounts.CreateMember(t).Token, "app_store")

	assert.Equal(t, "receipt_invalid", apptest.DecodeError(t, response, http.StatusBadRequest).Code)
}

func TestBuildDependenciesNamesInvalidStoreFile(t *testing.T) {
	for variable, settings := range map[string]config.Stores{
		"APPLE_ROOT_CERTIFICATE_FILE": {AppleRootCertificate: "-----BEGIN CERTIFICATE-----"},
		"GOOGLE_SERVICE_ACCOUNT_FILE": {
			GoogleServiceAccountKey: `{"client_email": "billing@swoop.example", "private_key": "truncated", "token_uri": "/token"}`,
		},
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := app.BuildDependencies(config.Config{Stores: settings})

			assert.ErrorContains(t, err, variable)
		})
	}
}
