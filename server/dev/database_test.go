package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/dev/sampleaccounts"
	"swoop/internal/app/apptest"
	"swoop/internal/database/databasetest"
	"swoop/internal/feed/feedtest"
)

func TestCheckDevDatabaseAcceptsDatabaseWithoutTables(t *testing.T) {
	assert.NoError(t, checkDevDatabase(t.Context(), databasetest.CreateDatabase(t)))
}

func TestCheckDevDatabaseAcceptsDatabaseWithoutRows(t *testing.T) {
	assert.NoError(t, checkDevDatabase(t.Context(), apptest.NewServer(t).DatabaseURL))
}

func TestCheckDevDatabaseAcceptsDatabaseWithSampleAccounts(t *testing.T) {
	server := apptest.NewServer(t)
	require.NoError(t, sampleaccounts.CreateAccounts(server.DB, server.Clock.Now()))
	server.Accounts.CreateMember(t)

	assert.NoError(t, checkDevDatabase(t.Context(), server.DatabaseURL))
}

func TestCheckDevDatabaseRefusesProductionAccounts(t *testing.T) {
	server := apptest.NewServer(t)
	server.Accounts.CreateMember(t)

	assert.ErrorIs(t, checkDevDatabase(t.Context(), server.DatabaseURL), errProductionDatabase)
}

func TestCheckDevDatabaseRefusesProductionArticles(t *testing.T) {
	server := apptest.NewServer(t)
	feedtest.CreateCluster(t, server.DB, feedtest.Cluster{PublishedAt: server.Clock.Now()})

	assert.ErrorIs(t, checkDevDatabase(t.Context(), server.DatabaseURL), errProductionDatabase)
}
