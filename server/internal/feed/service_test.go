package feed_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/account/accounttest"
	"swoop/internal/clocktest"
	"swoop/internal/database/databasetest"
	"swoop/internal/feed"
	"swoop/internal/feed/feedtest"
)

const day = 24 * time.Hour

type fixture struct {
	*feed.Service
	t     *testing.T
	db    *gorm.DB
	clock *clocktest.Clock
}

func newFixture(t *testing.T) fixture {
	db, clock := databasetest.New(t), clocktest.New()
	return fixture{Service: feed.NewService(db, clock.Now), t: t, db: db, clock: clock}
}

func (f fixture) createCluster(age time.Duration, cluster feedtest.Cluster) int64 {
	cluster.PublishedAt = f.clock.Now().Add(-age)
	return feedtest.CreateCluster(f.t, f.db, cluster)
}

func (f fixture) executeSQL(statement string, values ...any) {
	require.NoError(f.t, f.db.Exec(statement, values...).Error)
}

func TestGetClusterComputesImportance(t *testing.T) {
	f := newFixture(t)
	clusterID := f.createCluster(10*time.Hour, feedtest.Cluster{SourceIDs: []string{"a", "b", "c"}})

	cluster, err := f.GetCluster(t.Context(), clusterID)

	require.NoError(t, err)
	assert.InDelta(t, 2*2+1.5*3-0.15*10, cluster.Importance, 0.03)
}

func TestGetClusterOmitsCachedArticlesOfDisabledSource(t *testing.T) {
	f := newFixture(t)
	clusterID := f.createCluster(0, feedtest.Cluster{SourceIDs: []string{"a", "b"}})
	_, err := f.GetCluster(t.Context(), clusterID)
	require.NoError(t, err)
	f.executeSQL("UPDATE sources SET is_enabled = false WHERE id = 'a'")

	cluster, err := f.GetCluster(t.Context(), clusterID)

	require.NoError(t, err)
	require.Len(t, cluster.Articles, 1)
	assert.Equal(t, "b", cluster.Articles[0].Source.ID)
}

func TestOnlyGetClusterIncludesSecondArticleOfSource(t *testing.T) {
	f := newFixture(t)
	clusterID := f.createCluster(0, feedtest.Cluster{SourceIDs: []string{"a", "b", "a"}})
	f.executeSQL("UPDATE clusters SET source_ids = '{a,b}'")

	detail, detailError := f.GetCluster(t.Context(), clusterID)
	listed, listError := f.FindClusters(t.Context(), []int64{clusterID})

	require.NoError(t, errors.Join(detailError, listError))
	require.Len(t, detail.Articles, 3)
	assert.Equal(t, detail.Articles[:2], listed[0].Articles)
}

func TestGetClusterRejectsClusterWithNoEnabledSource(t *testing.T) {
	f := newFixture(t)
	clusterID := f.createCluster(0, feedtest.Cluster{})
	f.executeSQL("UPDATE sources SET is_enabled = false")

	_, err := f.GetCluster(t.Context(), clusterID)

	assert.ErrorIs(t, err, feed.ErrClusterNotFound)
}

func TestDeleteExpiredClustersSparesRecentSavedAndDiscussedClusters(t *testing.T) {
	f := newFixture(t)
	member := accounttest.NewFixture(t, f.db, f.clock.Now).CreateMember(t)
	f.createCluster(91*day, feedtest.Cluster{})
	recentID := f.createCluster(89*day, feedtest.Cluster{})
	savedID := f.createCluster(91*day, feedtest.Cluster{})
	discussedID := f.createCluster(91*day, feedtest.Cluster{})
	f.executeSQL("INSERT INTO saved_clusters (user_id, cluster_id, saved_at, changed_at) VALUES (?, ?, now(), now())", member.UserID, savedID)
	f.executeSQL("INSERT INTO comments (id, cluster_id, text) VALUES (gen_random_uuid(), ?, 'Bargain')", discussedID)

	require.NoError(t, f.DeleteExpiredClusters(t.Context()))

	var remainingIDs []int64
	require.NoError(t, f.db.Table("clusters").Pluck("id", &remainingIDs).Error)
	assert.ElementsMatch(t, []int64{recentID, savedID, discussedID}, remainingIDs)
}
