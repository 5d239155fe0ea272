package app

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"swoop/internal/account"
	"swoop/internal/feed"
	"swoop/internal/httpapi"
	"swoop/internal/ingest"
	"swoop/internal/ratelimit"
	"swoop/internal/scheduler"
)

func buildJobs(db *gorm.DB, services httpapi.Services, dependencies Dependencies) []scheduler.Job {
	deleteExpiredData := func(ctx context.Context) error {
		return errors.Join(
			services.Feed.DeleteExpiredClusters(ctx),
			services.Notifications.DeleteExpiredRows(ctx),
			account.DeleteExpiredCredentials(db.WithContext(ctx), dependencies.Now()),
			ratelimit.DeleteExpiredEvents(db.WithContext(ctx), dependencies.Now()),
		)
	}
	ingestion := ingest.NewService(db, dependencies.Now, dependencies.SourceFeedClient, dependencies.Logger)
	return []scheduler.Job{
		{Name: "poll", Interval: 2 * time.Minute, RunsAtStartup: true, Run: ingestion.Poll},
		{Name: "rescore", Interval: feed.RescoreInterval, Run: ingestion.Rescore},
		{Name: "notify", Interval: time.Minute, Run: services.Notifications.NotifyProminentClusters},
		{Name: "post-activity", Interval: time.Minute, Run: services.Community.RefreshPostActivity},
		{Name: "subscriptions", Interval: 10 * time.Minute, Run: services.Billing.RefreshGooglePurchases},
		{Name: "retention", Interval: time.Hour, Run: deleteExpiredData},
	}
}
