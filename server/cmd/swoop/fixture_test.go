package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/database"
	"swoop/internal/database/databasetest"
)

// executeRootCommand returns the standard output and standard error of `swoop` with arguments.
func executeRootCommand(t *testing.T, arguments ...string) (output, errorOutput string, err error) {
	var outputBuilder, errorBuilder strings.Builder
	command := newRootCommand()
	command.SetOut(&outputBuilder)
	command.SetErr(&errorBuilder)
	command.SetArgs(arguments)
	err = command.ExecuteContext(t.Context())
	return outputBuilder.String(), errorBuilder.String(), err
}

// executeOnNewDatabase runs commands in order on a new, migrated database and returns the last one's output.
func executeOnNewDatabase(t *testing.T, commands ...[]string) (output string) {
	t.Helper()
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	for _, arguments := range append([][]string{{"migrate"}}, commands...) {
		var err error
		output, _, err = executeRootCommand(t, arguments...)
		require.NoError(t, err)
	}
	return output
}

// createCommandDatabase returns a pool on a new, migrated database, which DATABASE_URL then names.
func createCommandDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	databaseURL := databasetest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	db := databasetest.Open(t, databaseURL)
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}
