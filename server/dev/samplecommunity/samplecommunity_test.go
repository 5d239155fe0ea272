package samplecommunity_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/dev/sampleaccounts"
	"swoop/dev/samplecommunity"
	"swoop/internal/catalog"
	"swoop/internal/catalogstore"
	"swoop/internal/community/communitytest"
)

func createSampleFixture(t *testing.T) *communitytest.Fixture {
	fixture := communitytest.NewFixture(t)
	loadedCatalog, err := catalog.Load()
	require.NoError(t, err)
	require.NoError(t, catalogstore.Load(t.Context(), fixture.DB, loadedCatalog))
	require.NoError(t, sampleaccounts.CreateAccounts(fixture.DB, fixture.Clock.Now()))
	for range 5 {
		fixture.CreateCluster()
	}
	require.NoError(t, fixture.DB.Exec("UPDATE clusters SET person_name = CASE id WHEN 1 THEN 'Tiago Varela' ELSE 'Other Player' END").Error)
	require.NoError(t, samplecommunity.CreateContent(t.Context(), fixture.DB, fixture.Clock.Now()))
	return fixture
}

func countRowsByTable(fixture *communitytest.Fixture) map[string]int {
	rowCounts := map[string]int{}
	for _, table := range []string{"posts", "poll_votes", "comments", "tags", "reports", "user_badges"} {
		rowCounts[table] = fixture.QueryInt("SELECT count(*) FROM " + table)
	}
	return rowCounts
}

func TestCreateContentFillsEveryCommunityTable(t *testing.T) {
	for table, rowCount := range countRowsByTable(createSampleFixture(t)) {
		assert.Positive(t, rowCount, table)
	}
}

func TestCreateContentIsIdempotent(t *testing.T) {
	fixture := createSampleFixture(t)
	expected := countRowsByTable(fixture)

	require.NoError(t, samplecommunity.CreateContent(t.Context(), fixture.DB, fixture.Clock.Now()))

	assert.Equal(t, expected, countRowsByTable(fixture))
}
