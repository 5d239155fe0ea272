package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"swoop/internal/notification"
)

// Comments and tags lock their cluster's row, so they would wait for the outbox of every device.
func TestJobLeavesClusterUnlockedWhileWritingOutbox(t *testing.T) {
	f := newFixture(t)
	f.createDevice(notification.Registration{})
	f.createProminentCluster(0)
	outboxLock := f.db.Begin()
	defer outboxLock.Rollback()
	require.NoError(t, outboxLock.Exec("LOCK TABLE notifications IN SHARE MODE").Error)
	var job errgroup.Group
	job.Go(func() error { return f.NotifyProminentClusters(t.Context()) })
	require.Eventually(t, func() bool {
		return f.db.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'").RowsAffected == 1
	}, time.Minute, 10*time.Millisecond)

	err := f.db.Exec("SELECT FROM clusters FOR NO KEY UPDATE NOWAIT").Error

	assert.NoError(t, err)
	outboxLock.Rollback()
	require.NoError(t, job.Wait())
}
