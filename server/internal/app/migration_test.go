package app_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/dev/fakestore"
	"swoop/dev/sampleaccounts"
	"swoop/dev/samplecommunity"
	"swoop/internal/app"
	"swoop/internal/billing"
	"swoop/internal/catalog"
	"swoop/internal/config"
	"swoop/internal/database"
	"swoop/internal/database/databasetest"
)

type table struct {
	Name string
	// Columns is a comma-separated list without the generated columns.
	Columns string
}

// newPopulatedDatabase fills a database of the newest version through the server's own services.
func newPopulatedDatabase(t *testing.T) *gorm.DB {
	content, err := catalog.Load()
	require.NoError(t, err)
	server := newNewsServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Catalog.Topics = content.Topics
		dependencies.Stores = fakestore.NewStores(dependencies.Now)
	})
	userID := server.Accounts.CreateMember(t).UserID
	registerDevice(t, server)
	require.NoError(t, server.Scheduler.RunJobIfDue(t.Context(), "poll"))
	server.RunJob(t, "notify")
	require.NoError(t, sampleaccounts.CreateAccounts(server.DB, server.Clock.Now()))
	require.NoError(t, samplecommunity.CreateContent(t.Context(), server.DB, server.Clock.Now()))
	require.NoError(t, server.Services.Feedback.CreateMessage(t.Context(), "Hello", &userID, "127.0.0.1"))
	_, err = server.Services.Billing.VerifyPurchase(t.Context(), userID, billing.StoreApple, "fake:swoop_ad_free_yearly::1")
	require.NoError(t, err)
	return server.DB
}

// listTables returns db's tables in order of creation, so a table follows those that it references.
func listTables(t *testing.T, db *gorm.DB) (tables []table) {
	require.NoError(t, db.Raw(`
		SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
		FROM information_schema.columns
		WHERE table_schema = 'public' AND is_generated = 'NEVER' AND table_name <> 'goose_db_version'
		GROUP BY table_name ORDER BY to_regclass(table_name)::oid`).Scan(&tables).Error)
	return tables
}

func (table table) exportRows(t *testing.T, db *gorm.DB) (rows []string) {
	query := fmt.Sprintf("SELECT to_jsonb(row)::text FROM (SELECT %s FROM %s) AS row ORDER BY 1", table.Columns, table.Name)
	require.NoError(t, db.Raw(query).Scan(&rows).Error)
	return rows
}

func (table table) importRows(t *testing.T, db *gorm.DB, rows []string) {
	statement := fmt.Sprintf(
		"INSERT INTO %[1]s (%[2]s) OVERRIDING SYSTEM VALUE SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?) ON CONFLICT DO NOTHING",
		table.Name, table.Columns)
	require.NoError(t, db.Exec(statement, "["+strings.Join(rows, ",")+"]").Error)
}

func exportTables(t *testing.T, db *gorm.DB, tables []table) map[string][]string {
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		rowsByTable[table.Name] = table.exportRows(t, db)
	}
	return rowsByTable
}

func TestMigrateKeepsRowsOfEveryEarlierVersion(t *testing.T) {
	populated := newPopulatedDatabase(t)
	newestProvider, err := database.NewMigrationProvider(populated)
	require.NoError(t, err)
	for _, migration := range newestProvider.ListSources() {
		t.Run(migration.Path, func(t *testing.T) {
			db := databasetest.Open(t, databasetest.CreateDatabase(t))
			provider, err := database.NewMigrationProvider(db)
			require.NoError(t, err)
			_, err = provider.UpTo(t.Context(), migration.Version)
			require.NoError(t, err)
			tables := listTables(t, db)
			require.NotEmpty(t, tables)
			for _, table := range tables {
				table.importRows(t, db, table.exportRows(t, populated))
			}

			expected := exportTables(t, db, tables)

			require.NoError(t, database.Migrate(t.Context(), db))

			assert.Equal(t, expected, exportTables(t, db, tables))
		})
	}
}
