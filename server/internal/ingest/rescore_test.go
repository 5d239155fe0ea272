package ingest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRescoreAddsCommentsAndTags(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.runPoll()
	initialScore := f.getOnlyCluster().RankScore
	f.executeSQL("UPDATE clusters SET comment_count = 17, tag_count = 3")

	require.NoError(t, f.service.Rescore(t.Context()))

	assert.InDelta(t, initialScore+2, f.getOnlyCluster().RankScore, 1e-6)
}

func TestRescoreKeepsScoreWhileCountsAreUnchanged(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.runPoll()
	expected := f.getOnlyCluster()
	f.clock.Advance(24 * time.Hour)

	require.NoError(t, f.service.Rescore(t.Context()))

	assert.Equal(t, expected, f.getOnlyCluster())
}
