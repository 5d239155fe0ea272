package main

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"time"

	"golang.org/x/crypto/bcrypt"

	"swoop/dev/fakestore"
	"swoop/dev/publishers"
	"swoop/dev/smtpserver"
	"swoop/internal/app"
	"swoop/internal/config"
)

const (
	publishersPath     = "/publishers"
	newArticleInterval = 3 * time.Minute
	// End-to-end tests share one IP address and one moderator.
	sharedSignInLimit = 10_000
)

type standIns struct {
	publishers *publishers.Publishers
	mail       *smtpserver.Server
}

func startStandIns(flags flags, baseURL string) (standIns, error) {
	options := publishers.Options{BaseURL: baseURL + publishersPath, Now: time.Now, ReplayPath: flags.replayPath}
	if !flags.usesTemporaryDatabase {
		options.LiveInterval = newArticleInterval
	}
	standInPublishers, err := publishers.New(options)
	if err != nil {
		return standIns{}, err
	}
	mail, err := smtpserver.Start(os.Stdout)
	return standIns{publishers: standInPublishers, mail: mail}, err
}

// buildApp builds the production server and hands it the stand-ins.
func (s standIns) buildApp(ctx context.Context, flags flags, baseURL, databaseURL string) (*app.App, error) {
	settings := config.Config{
		Database:          config.Database{URL: databaseURL, MaxConnections: config.MinDatabaseConnections},
		Mail:              s.mail.GetMailOptions(),
		PublicURL:         baseURL,
		SessionSigningKey: "development-signing-key-not-for-production",
		ContactEmail:      "team@swoop.example",
		LogLevel:          slog.LevelWarn,
	}
	dependencies, err := app.BuildDependencies(settings)
	if err != nil {
		return nil, err
	}
	if !flags.pollsRealPublishers {
		dependencies.Catalog = s.publishers.Catalog()
		// The production client refuses loopback and private addresses.
		dependencies.SourceFeedClient = &http.Client{Transport: &http.Transport{}}
	}
	dependencies.Stores = fakestore.NewStores(time.Now)
	dependencies.BcryptCost = bcrypt.MinCost
	dependencies.SignInLimits.CodesPerIP = sharedSignInLimit
	dependencies.SignInLimits.AttemptsPerIP = sharedSignInLimit
	dependencies.SignInLimits.PasswordAttemptsPerAddress = sharedSignInLimit
	return app.New(ctx, settings, dependencies)
}
