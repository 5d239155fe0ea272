// Package ingest polls source feeds, stores their transfer articles in clusters, and keeps the
// clusters' derived columns current.
package ingest

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"gorm.io/gorm"

	"swoop/internal/database"
	"swoop/internal/feed"
	"swoop/internal/feedfetch"
)

const clusterLockName = "ingest:clusters"

// Service runs the poll and rescore jobs. It keeps no article or cluster between runs, so any
// replica can run the next one.
type Service struct {
	db      *gorm.DB
	now     func() time.Time
	fetcher *feedfetch.Fetcher
	logger  *slog.Logger
}

// NewService returns a Service that requests source feeds through client.
func NewService(db *gorm.DB, now func() time.Time, client *http.Client, logger *slog.Logger) *Service {
	return &Service{db: db, now: now, fetcher: feedfetch.NewFetcher(client, now), logger: logger}
}

// updateClusters runs update in a transaction that excludes every other caller, and notifies the
// replicas' caches when update reports a change.
func updateClusters(ctx context.Context, db *gorm.DB, update func(tx *gorm.DB) (isChanged bool, err error)) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, clusterLockName); err != nil {
			return err
		}
		isChanged, err := update(tx)
		if err != nil || !isChanged {
			return err
		}
		return database.Notify(tx, feed.ChangeChannel, "")
	})
}
