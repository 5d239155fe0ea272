package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/catalog"
)

func loadCatalog(t *testing.T) catalog.Catalog {
	t.Helper()
	loaded, err := catalog.Load()
	require.NoError(t, err)
	require.NotEmpty(t, loaded.Sources)
	require.NotEmpty(t, loaded.Topics)
	return loaded
}

func TestLoadReturnsUniqueTopicIDs(t *testing.T) {
	seenIDs := map[string]bool{}
	for _, topic := range loadCatalog(t).Topics {
		assert.False(t, seenIDs[topic.ID], "duplicate topic id %q", topic.ID)
		seenIDs[topic.ID] = true
	}
}

func TestLoadListsEachLeagueBeforeItsClubs(t *testing.T) {
	kindsByID := map[string]catalog.TopicKind{}
	for _, topic := range loadCatalog(t).Topics {
		kindsByID[topic.ID] = topic.Kind
		if topic.LeagueID != "" {
			assert.Equal(t, catalog.TopicKindLeague, kindsByID[topic.LeagueID], "league_id of %q", topic.ID)
		}
	}
}

func TestLoadRanksEveryTopic(t *testing.T) {
	for _, topic := range loadCatalog(t).Topics {
		assert.Positive(t, topic.PopularityRank, "popularity rank of %q", topic.ID)
	}
}

func TestLoadReturnsFeedsForEverySource(t *testing.T) {
	for _, source := range loadCatalog(t).Sources {
		assert.NotEmpty(t, source.Feeds, "feeds of %q", source.ID)
	}
}
