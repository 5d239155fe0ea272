package main

import (
	"context"
	"time"

	"swoop/dev/sampleaccounts"
	"swoop/internal/app"
)

// createSampleData is idempotent, so a restart duplicates nothing.
func createSampleData(ctx context.Context, server *app.App) error {
	if err := server.Scheduler.RunJob(ctx, "poll"); err != nil {
		return err
	}
	return sampleaccounts.CreateAccounts(server.DB.WithContext(ctx), time.Now())
}
