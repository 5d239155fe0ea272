package notification_test

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/account/accounttest"
	"swoop/internal/clocktest"
	"swoop/internal/database/databasetest"
	"swoop/internal/feed/feedtest"
	"swoop/internal/notification"
)

var sourceIDs = []string{"a", "b", "c", "d"}

type fixture struct {
	*notification.Service
	t     *testing.T
	db    *gorm.DB
	clock *clocktest.Clock
}

func newFixture(t *testing.T) fixture {
	db, clock := databasetest.New(t), clocktest.New()
	return fixture{Service: notification.NewService(db, clock.Now), t: t, db: db, clock: clock}
}

func (f fixture) createMember() accounttest.Member {
	return accounttest.NewFixture(f.t, f.db, f.clock.Now).CreateMember(f.t)
}

func (f fixture) createDevice(registration notification.Registration) (token string) {
	registration.Token = rand.Text()
	require.NoError(f.t, f.RegisterDevice(f.t.Context(), registration))
	return registration.Token
}

func (f fixture) createProminentCluster(age time.Duration) int64 {
	return feedtest.CreateCluster(f.t, f.db, feedtest.Cluster{
		PublishedAt: f.clock.Now().Add(-age), SourceIDs: sourceIDs, TopicIDs: []string{"arsenal", "porto"},
	})
}

func (f fixture) exhaustDailyLimit() {
	for range 5 {
		f.createProminentCluster(0)
	}
	f.runJob()
}

func (f fixture) runJob() {
	require.NoError(f.t, f.NotifyProminentClusters(f.t.Context()))
}

func (f fixture) listPendingIDs(token string) []int64 {
	clusterIDs, err := f.ListPendingClusterIDs(f.t.Context(), token)
	require.NoError(f.t, err)
	return clusterIDs
}

func (f fixture) executeSQL(statement string, values ...any) {
	require.NoError(f.t, f.db.Exec(statement, values...).Error)
}
