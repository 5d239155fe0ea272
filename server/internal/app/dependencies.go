package app

import (
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"time"

	"swoop/internal/account"
	"swoop/internal/billing"
	"swoop/internal/billing/appstore"
	"swoop/internal/billing/googleplay"
	"swoop/internal/catalog"
	"swoop/internal/config"
	"swoop/internal/feedfetch"
)

// Dependencies holds what the dev entry and the tests replace with stand-ins.
type Dependencies struct {
	Now     func() time.Time
	Logger  *slog.Logger
	Catalog catalog.Catalog
	// SourceFeedClient requests the source feeds.
	SourceFeedClient *http.Client
	Stores           billing.Stores
	BcryptCost       int
	SignInLimits     account.Limits
}

// BuildDependencies returns the production Dependencies.
func BuildDependencies(settings config.Config) (Dependencies, error) {
	stores, err := buildStores(settings.Stores)
	if err != nil {
		return Dependencies{}, err
	}
	content, err := catalog.Load()
	if err != nil {
		return Dependencies{}, err
	}
	return Dependencies{
		Now:              time.Now,
		Logger:           slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		Catalog:          content,
		SourceFeedClient: feedfetch.NewPublicClient(),
		Stores:           stores,
		BcryptCost:       account.DefaultBcryptCost,
		SignInLimits:     account.DefaultLimits,
	}, nil
}

func buildStores(settings config.Stores) (stores billing.Stores, err error) {
	if settings.AppleRootCertificate != "" {
		stores.Apple, err = appstore.NewVerifier(appstore.Options{
			RootCertificate: []byte(settings.AppleRootCertificate),
			BundleID:        settings.AppID,
			AcceptsSandbox:  settings.AcceptsTestPurchases,
		})
		if err != nil {
			return billing.Stores{}, fmt.Errorf("APPLE_ROOT_CERTIFICATE_FILE: %w", err)
		}
	}
	if settings.GoogleServiceAccountKey != "" {
		stores.Google, err = googleplay.NewClient(googleplay.Options{
			BaseURL:              googleplay.BaseURL,
			ServiceAccountKey:    []byte(settings.GoogleServiceAccountKey),
			PackageName:          settings.AppID,
			AcceptsTestPurchases: settings.AcceptsTestPurchases,
			Now:                  time.Now,
		})
		if err != nil {
			return billing.Stores{}, fmt.Errorf("GOOGLE_SERVICE_ACCOUNT_FILE: %w", err)
		}
	}
	return stores, nil
}
