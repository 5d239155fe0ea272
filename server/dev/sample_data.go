package main

import (
	"context"
	"time"

	"swoop/dev/publishers"
	"swoop/dev/sampleaccounts"
	"swoop/dev/samplecommunity"
	"swoop/internal/app"
)

// createSampleData is idempotent, so a restart duplicates nothing.
func createSampleData(ctx context.Context, server *app.App, flags flags) error {
	db := server.DB.WithContext(ctx)
	// The accounts come first, because checkDevDatabase recognizes the database by them.
	if err := sampleaccounts.CreateAccounts(db, time.Now()); err != nil {
		return err
	}
	if !flags.pollsRealPublishers {
		if err := publishers.ShiftStoredArticles(db, time.Now()); err != nil {
			return err
		}
	}
	if err := server.Scheduler.RunJob(ctx, "poll"); err != nil {
		return err
	}
	if err := samplecommunity.CreateContent(ctx, db, time.Now()); err != nil {
		return err
	}
	return server.Scheduler.RunJob(ctx, "rescore")
}
