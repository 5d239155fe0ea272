package main

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"swoop/dev/sampleaccounts"
	"swoop/internal/database"
)

var errProductionDatabase = errors.New(
	"DATABASE_URL names a database with articles or accounts that the dev server did not create: name a new database, or unset it")

// checkDevDatabase refuses a database of `swoop serve`, which must never receive the invented
// articles or the sample moderator, whose password is public.
func checkDevDatabase(ctx context.Context, databaseURL string) error {
	db, err := database.Open(ctx, databaseURL, 1)
	if err != nil {
		return err
	}
	return errors.Join(checkDevRows(db.WithContext(ctx)), database.Close(db))
}

func checkDevRows(db *gorm.DB) error {
	var isMigrated, hasRows bool
	if err := db.Raw("SELECT to_regclass('users') IS NOT NULL").Scan(&isMigrated).Error; err != nil || !isMigrated {
		return err
	}
	if err := db.Raw("SELECT EXISTS (SELECT FROM users) OR EXISTS (SELECT FROM articles)").Scan(&hasRows).Error; err != nil || !hasRows {
		return err
	}
	if sampleCount, err := sampleaccounts.CountAccounts(db); err != nil || sampleCount > 0 {
		return err
	}
	return errProductionDatabase
}
