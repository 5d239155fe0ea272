package publishers

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"swoop/internal/database/databasetest"
)

// ingestStories returns a query for the clusters that the invented stories add to the feed.
func ingestStories(t *testing.T) *gorm.DB {
	f, db := newFixture(t), databasetest.New(t)
	f.startPublishers(Options{})
	f.runPoll(db)
	return f.selectFeedClusters(db)
}

func TestStoriesProduceAtLeastSixtyClusters(t *testing.T) {
	assert.GreaterOrEqual(t, countRows(t, ingestStories(t)), 60)
}

func TestStoriesCoverEveryStage(t *testing.T) {
	assert.Equal(t, 5, countRows(t, ingestStories(t).Select("count(DISTINCT stage)")))
}

func TestStoriesCoverEverySourceCount(t *testing.T) {
	assert.Equal(t, len(sourceNames), countRows(t, ingestStories(t).Select("count(DISTINCT cardinality(source_ids))")))
}
