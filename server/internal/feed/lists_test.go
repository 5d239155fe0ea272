package feed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/feed"
	"swoop/internal/feed/feedtest"
	"swoop/internal/pagination"
)

// collectClusterIDs reads every page of two, and advances the clock between pages.
func (f fixture) collectClusterIDs(listPage func(pagination.Request) (pagination.Page[feed.Cluster], error)) (clusterIDs []int64) {
	for request := (pagination.Request{Limit: 2}); ; f.clock.Advance(15 * time.Minute) {
		page, err := listPage(request)
		require.NoError(f.t, err)
		for _, cluster := range page.Items {
			clusterIDs = append(clusterIDs, cluster.ID)
		}
		if page.NextCursor == nil {
			return clusterIDs
		}
		request.Cursor = *page.NextCursor
	}
}

func (f fixture) listRankedIDs(topicIDs ...string) []int64 {
	return f.collectClusterIDs(func(request pagination.Request) (pagination.Page[feed.Cluster], error) {
		return f.ListRankedClusters(f.t.Context(), topicIDs, request)
	})
}

func (f fixture) listNewestIDs(filter feed.Filter) []int64 {
	return f.collectClusterIDs(func(request pagination.Request) (pagination.Page[feed.Cluster], error) {
		return f.ListNewestClusters(f.t.Context(), filter, request)
	})
}

func TestListRankedClustersOrdersByImportance(t *testing.T) {
	f := newFixture(t)
	oldID := f.createCluster(5*day, feedtest.Cluster{SourceIDs: []string{"a", "b", "c", "d"}})
	widelyCoveredID := f.createCluster(3*time.Hour, feedtest.Cluster{SourceIDs: []string{"a", "b", "c"}})
	newID := f.createCluster(0, feedtest.Cluster{})

	assert.Equal(t, []int64{widelyCoveredID, newID, oldID}, f.listRankedIDs())
}

func TestListRankedClustersPagesThroughEqualScores(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.createCluster(time.Hour, feedtest.Cluster{})
	}

	assert.Equal(t, []int64{5, 4, 3, 2, 1}, f.listRankedIDs())
}

func TestListRankedClustersCoversSevenDays(t *testing.T) {
	f := newFixture(t)
	expectedID := f.createCluster(7*day-time.Minute, feedtest.Cluster{})
	f.createCluster(7*day+time.Minute, feedtest.Cluster{SourceIDs: []string{"a", "b", "c"}})

	assert.Equal(t, []int64{expectedID}, f.listRankedIDs())
}

func TestListRankedClustersMatchesAnyTopic(t *testing.T) {
	f := newFixture(t)
	arsenalID := f.createCluster(0, feedtest.Cluster{TopicIDs: []string{"arsenal", "porto"}})
	interID := f.createCluster(time.Hour, feedtest.Cluster{TopicIDs: []string{"inter"}})
	f.createCluster(0, feedtest.Cluster{TopicIDs: []string{"porto"}})

	assert.Equal(t, []int64{arsenalID, interID}, f.listRankedIDs("arsenal", "inter"))
}

func TestListNewestClustersCoversNinetyDaysNewestFirst(t *testing.T) {
	f := newFixture(t)
	for _, age := range []time.Duration{30 * day, 91 * day, 0, 89 * day} {
		f.createCluster(age, feedtest.Cluster{})
	}

	assert.Equal(t, []int64{3, 1, 4}, f.listNewestIDs(feed.Filter{}))
}

func TestListNewestClustersFiltersByTopic(t *testing.T) {
	f := newFixture(t)
	expectedID := f.createCluster(0, feedtest.Cluster{TopicIDs: []string{"arsenal", "porto"}})
	f.createCluster(0, feedtest.Cluster{TopicIDs: []string{"porto"}})

	assert.Equal(t, []int64{expectedID}, f.listNewestIDs(feed.Filter{TopicID: "arsenal"}))
}

func TestListNewestClustersListsEachConfirmedDealOnce(t *testing.T) {
	f := newFixture(t)
	createDeal := func(age time.Duration, stage, buyer string) int64 {
		return f.createCluster(age, feedtest.Cluster{Stage: stage, PersonKey: "varela", BuyerTopicID: buyer, TopicIDs: []string{"arsenal", "porto"}})
	}
	createDeal(30*day, "rumour", "arsenal")
	signingID := createDeal(20*day, "confirmed", "arsenal")
	createDeal(12*day, "confirmed", "arsenal")
	createDeal(8*day, "confirmed", "")
	loanID := createDeal(day, "confirmed", "porto")

	assert.Equal(t, []int64{loanID, signingID}, f.listNewestIDs(feed.Filter{Stage: "confirmed"}))
}

func TestListNewestClustersMatchesSearchText(t *testing.T) {
	f := newFixture(t)
	matchingIDs := []int64{f.createCluster(0, feedtest.Cluster{Title: "Atlético eye Emil Sørby and N'Golo Traoré"})}
	f.createCluster(0, feedtest.Cluster{Title: "Porto sign a goalkeeper"})

	for searchText, expectedIDs := range map[string][]int64{
		"sorby":          matchingIDs,
		"  SØRBY  atle ": matchingIDs,
		"n’golo":         matchingIDs,
		"emil & !(':*":   matchingIDs,
		"sorby porto":    nil,
		"?!":             nil,
	} {
		t.Run(searchText, func(t *testing.T) {
			assert.Equal(t, expectedIDs, f.listNewestIDs(feed.Filter{SearchText: searchText}))
		})
	}
}
