// Package databasetest gives each test its own PostgreSQL database, dropped when the test ends.
package databasetest

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/dev/localdatabase"
	"swoop/internal/database"
)

const maxConnections = 8

// New returns a pool on a new, migrated database.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	db := Open(t, CreateDatabase(t))
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

// CreateDatabase creates a database with no tables and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := localdatabase.FindServer()
	require.NoError(t, err)
	name := localdatabase.GenerateName("swoop_test")
	require.NoError(t, server.CreateDatabase(t.Context(), name))
	t.Cleanup(func() { require.NoError(t, server.DropDatabase(context.Background(), name)) })
	return server.BuildURL(name)
}

// Open returns a pool on the database at databaseURL.
func Open(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}
