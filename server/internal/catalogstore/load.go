// Package catalogstore keeps sources, source feeds and topics in PostgreSQL: the embedded catalogue
// and operators' additions.
package catalogstore

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/catalog"
	"swoop/internal/database"
	"swoop/internal/feed"
	"swoop/internal/textfold"
)

const lockName = "catalog"

// Load makes the database match content. It is idempotent and safe to run from several replicas. It
// keeps what operators added or disabled, and the sources and topics that content no longer lists.
func Load(ctx context.Context, db *gorm.DB, content catalog.Catalog) error {
	return updateCatalog(ctx, db, func(tx *gorm.DB) error {
		if err := loadSources(tx, content.Sources); err != nil {
			return fmt.Errorf("load catalogue sources: %w", err)
		}
		if err := loadTopics(tx, content.Topics); err != nil {
			return fmt.Errorf("load catalogue topics: %w", err)
		}
		return nil
	})
}

// BuildID returns the id of a source or topic called name: "Emil Sørby" becomes "emil-sorby".
func BuildID(name string) string {
	return strings.Join(textfold.SplitWords(name), "-")
}

// updateCatalog calls run in a transaction that excludes every other caller, and notifies the replicas' caches.
func updateCatalog(ctx context.Context, db *gorm.DB, run func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, lockName); err != nil {
			return err
		}
		if err := run(tx); err != nil {
			return err
		}
		return database.Notify(tx, feed.ChangeChannel, "")
	})
}

// buildUpsert returns a clause that overwrites updatedColumns of the row with the same keyColumn.
func buildUpsert(keyColumn string, updatedColumns ...string) clause.OnConflict {
	return clause.OnConflict{
		Columns:   []clause.Column{{Name: keyColumn}},
		DoUpdates: clause.AssignmentColumns(updatedColumns),
	}
}
