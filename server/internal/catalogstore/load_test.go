package catalogstore

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"swoop/internal/catalog"
	"swoop/internal/database/databasetest"
)

func buildCatalog() catalog.Catalog {
	return catalog.Catalog{
		Sources: []catalog.Source{{
			ID: "alpha", Name: "Alpha", Domain: "alpha.example", Language: "en",
			Feeds: []catalog.SourceFeed{{URL: "https://alpha.example/rss.xml"}},
		}},
		Topics: []catalog.Topic{
			{ID: "la-liga", Name: "LaLiga", Kind: catalog.TopicKindLeague},
			{
				ID: "atletico-madrid", Name: "Atlético", Kind: catalog.TopicKindClub, LeagueID: "la-liga", PopularityRank: 1,
				Aliases: []string{"Atlético Madrid"}, AmbiguousAliases: []string{"Madrid"}, Code: "ATM", Colors: []string{"#CB3524", "#FFFFFF"},
			},
			{ID: "real-madrid", Name: "Real Madrid", Kind: catalog.TopicKindClub, PopularityRank: 2, AmbiguousAliases: []string{"Madrid"}},
		},
	}
}

func newLoadedDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	db := databasetest.New(t)
	require.NoError(t, Load(t.Context(), db, buildCatalog()))
	return db
}

func queryStrings(t *testing.T, db *gorm.DB, query string) []string {
	t.Helper()
	var values []string
	require.NoError(t, db.Raw(query).Scan(&values).Error)
	return values
}

func TestLoadStoresEmbeddedCatalogFromTwoReplicas(t *testing.T) {
	db := databasetest.New(t)
	content, err := catalog.Load()
	require.NoError(t, err)

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return Load(t.Context(), db, content) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, queryStrings(t, db, "SELECT id FROM topics"), len(content.Topics))
	assert.Len(t, queryStrings(t, db, "SELECT id FROM sources"), len(content.Sources))
}

func TestListTopicsReturnsLoadedFields(t *testing.T) {
	topics, err := ListTopics(t.Context(), newLoadedDatabase(t))

	require.NoError(t, err)
	assert.Equal(t, buildCatalog().Topics[1], topics[1])
}

func TestLoadStoresFoldedSearchPhrases(t *testing.T) {
	actual := queryStrings(t, newLoadedDatabase(t), "SELECT unnest(search_phrases) FROM topics WHERE id = 'atletico-madrid'")

	assert.Equal(t, []string{"atletico", "atletico madrid", "madrid"}, actual)
}

func TestLoadAppliesChangedTopic(t *testing.T) {
	db := newLoadedDatabase(t)
	content := buildCatalog()
	content.Topics[1].Aliases, content.Topics[1].Code, content.Topics[1].LeagueID = []string{"Atleti"}, "ATL", ""

	require.NoError(t, Load(t.Context(), db, content))

	topics, err := ListTopics(t.Context(), db)
	require.NoError(t, err)
	assert.Equal(t, content.Topics[1], topics[1])
}

func TestLoadReplacesMovedFeedAndKeepsOperatorsFeed(t *testing.T) {
	db := newLoadedDatabase(t)
	require.NoError(t, AddSourceFeed(t.Context(), db, SourceFeedInput{SourceID: "alpha", URL: "https://alpha.example/custom.xml"}))
	content := buildCatalog()
	content.Sources[0].Feeds[0].URL = "https://alpha.example/moved.xml"

	require.NoError(t, Load(t.Context(), db, content))

	expected := []string{"https://alpha.example/custom.xml", "https://alpha.example/moved.xml"}
	assert.Equal(t, expected, queryStrings(t, db, "SELECT url FROM source_feeds ORDER BY url"))
}

func TestLoadKeepsSourceDisabled(t *testing.T) {
	db := newLoadedDatabase(t)
	require.NoError(t, db.Exec("UPDATE sources SET is_enabled = false").Error)

	require.NoError(t, Load(t.Context(), db, buildCatalog()))

	assert.Empty(t, queryStrings(t, db, "SELECT id FROM sources WHERE is_enabled"))
}

func TestLoadKeepsValidators(t *testing.T) {
	db := newLoadedDatabase(t)
	require.NoError(t, db.Exec("UPDATE source_feeds SET etag = 'v1'").Error)

	require.NoError(t, Load(t.Context(), db, buildCatalog()))

	assert.Equal(t, []string{"v1"}, queryStrings(t, db, "SELECT etag FROM source_feeds"))
}

func TestLoadKeepsOperatorsAliases(t *testing.T) {
	db := newLoadedDatabase(t)
	_, _, err := AddTopic(t.Context(), db, TopicInput{Name: "Atlético", Aliases: []string{"Colchoneros"}})
	require.NoError(t, err)

	require.NoError(t, Load(t.Context(), db, buildCatalog()))

	assert.Equal(t, []string{"Atlético Madrid", "Colchoneros"}, queryStrings(t, db, "SELECT unnest(aliases) FROM topics"))
}
