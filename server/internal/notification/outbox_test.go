package notification_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"swoop/internal/feed/feedtest"
	"swoop/internal/notification"
)

func TestConcurrentJobsNotifyClusterOnce(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})
	clusterID := f.createProminentCluster(0)

	var jobs sync.WaitGroup
	for range 4 {
		jobs.Go(func() { assert.NoError(t, f.NotifyProminentClusters(t.Context())) })
	}
	jobs.Wait()

	assert.Equal(t, []int64{clusterID}, f.listPendingIDs(token))
}

func TestJobSkipsClusterWithThreeSources(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})
	feedtest.CreateCluster(t, f.db, feedtest.Cluster{PublishedAt: f.clock.Now(), SourceIDs: sourceIDs[:3]})

	f.runJob()

	assert.Empty(t, f.listPendingIDs(token))
}

func TestJobSkipsClusterWithImportanceBelowEight(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})
	f.createProminentCluster(18 * time.Hour)
	expectedID := f.createProminentCluster(17 * time.Hour)
	f.executeSQL("UPDATE clusters SET last_updated = ?", f.clock.Now())

	f.runJob()

	assert.Equal(t, []int64{expectedID}, f.listPendingIDs(token))
}

func TestJobSkipsImportOfOldArticles(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})
	f.createProminentCluster(4 * time.Hour)

	f.runJob()

	assert.Empty(t, f.listPendingIDs(token))
}

func TestJobSendsFiveMostImportantClusters(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})
	for _, ageMinutes := range []time.Duration{70, 10, 20, 60, 30, 40, 50} {
		f.createProminentCluster(ageMinutes * time.Minute)
	}

	f.runJob()

	assert.ElementsMatch(t, []int64{2, 3, 5, 6, 7}, f.listPendingIDs(token))
}

func TestDailyLimitEndsAfterTwentyFourHours(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})
	f.exhaustDailyLimit()
	f.clock.Advance(24 * time.Hour)
	clusterID := f.createProminentCluster(0)

	f.runJob()

	assert.Equal(t, []int64{clusterID}, f.listPendingIDs(token))
}

func TestDailyLimitCoversAllDevicesOfUser(t *testing.T) {
	f := newFixture(t)
	registration := notification.Registration{SessionID: new(f.createMember().SessionID)}
	f.createDevice(registration)
	f.exhaustDailyLimit()
	secondToken := f.createDevice(registration)
	f.createProminentCluster(0)

	f.runJob()

	assert.Empty(t, f.listPendingIDs(secondToken))
}

func TestDailyLimitOfUserCountsClustersThatOnlyAnotherDeviceReceivesInTheSameRun(t *testing.T) {
	f := newFixture(t)
	sessionID := new(f.createMember().SessionID)
	f.createDevice(notification.Registration{SessionID: sessionID})
	token := f.createDevice(notification.Registration{SessionID: sessionID, BlockedTopicIDs: []string{"porto"}})
	feedtest.CreateCluster(t, f.db, feedtest.Cluster{PublishedAt: f.clock.Now().Add(-time.Hour), SourceIDs: sourceIDs})

	f.exhaustDailyLimit()

	assert.Empty(t, f.listPendingIDs(token))
}

func TestSignedOutDevicesDoNotShareDailyLimit(t *testing.T) {
	f := newFixture(t)
	f.createDevice(notification.Registration{})
	token := f.createDevice(notification.Registration{BlockedTopicIDs: []string{"porto"}})
	clusterID := feedtest.CreateCluster(t, f.db, feedtest.Cluster{PublishedAt: f.clock.Now().Add(-time.Hour), SourceIDs: sourceIDs})

	f.exhaustDailyLimit()

	assert.Equal(t, []int64{clusterID}, f.listPendingIDs(token))
}

func TestJobAppliesDeviceBlocks(t *testing.T) {
	for name, testCase := range map[string]struct {
		registration  notification.Registration
		expectedCount int
	}{
		"one of the topics":   {notification.Registration{BlockedTopicIDs: []string{"porto"}}, 0},
		"another topic":       {notification.Registration{BlockedTopicIDs: []string{"inter"}}, 1},
		"all of the sources":  {notification.Registration{BlockedSourceIDs: sourceIDs}, 0},
		"some of the sources": {notification.Registration{BlockedSourceIDs: sourceIDs[:3]}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			token := f.createDevice(testCase.registration)
			f.createProminentCluster(0)

			f.runJob()

			assert.Len(t, f.listPendingIDs(token), testCase.expectedCount)
		})
	}
}

func TestJobAppliesAccountPreferences(t *testing.T) {
	for name, statement := range map[string]string{
		"threshold off":       "UPDATE users SET push_threshold = 'off' WHERE id = ?",
		"blocked topic":       "INSERT INTO topic_preferences (user_id, topic_id, state, changed_at) VALUES (?, 'porto', 'block', now())",
		"last source blocked": "INSERT INTO source_blocks (user_id, source_id, blocked_at, changed_at) VALUES (?, 'd', now(), now())",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			member := f.createMember()
			token := f.createDevice(notification.Registration{SessionID: &member.SessionID, BlockedSourceIDs: sourceIDs[:3]})
			f.createProminentCluster(0)
			f.executeSQL(statement, member.UserID)

			f.runJob()

			assert.Empty(t, f.listPendingIDs(token))
		})
	}
}
