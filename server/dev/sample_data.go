package main

import (
	"context"
	"time"

	"swoop/dev/sampleaccounts"
	"swoop/internal/app"
)

// createSampleData is idempotent, so a restart duplicates nothing.
func createSampleData(ctx context.Context, server *app.App) error {
	return sampleaccounts.CreateAccounts(server.DB.WithContext(ctx), time.Now())
}
