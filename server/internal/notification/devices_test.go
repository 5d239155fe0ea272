package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/notification"
)

func TestAcknowledgeNotificationAffectsOnlyOwnDevice(t *testing.T) {
	f := newFixture(t)
	token, otherToken := f.createDevice(notification.Registration{}), f.createDevice(notification.Registration{})
	clusterID := f.createProminentCluster(0)
	f.runJob()

	require.NoError(t, f.AcknowledgeNotification(t.Context(), token, clusterID))

	assert.Empty(t, f.listPendingIDs(token))
	assert.Equal(t, []int64{clusterID}, f.listPendingIDs(otherToken))
}

func TestUndeliveredNotificationExpiresAfterSixHours(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})
	f.createProminentCluster(0)
	f.runJob()

	f.clock.Advance(6 * time.Hour)

	assert.Empty(t, f.listPendingIDs(token))
}

func TestUnregisterDeviceInvalidatesToken(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})

	require.NoError(t, f.UnregisterDevice(t.Context(), token))

	_, err := f.ListPendingClusterIDs(t.Context(), token)
	assert.ErrorIs(t, err, notification.ErrDeviceNotFound)
}

func TestRegisteringAgainKeepsDailyLimit(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{})
	f.exhaustDailyLimit()
	require.NoError(t, f.UnregisterDevice(t.Context(), token))
	require.NoError(t, f.RegisterDevice(t.Context(), notification.Registration{Token: token}))
	clusterID := f.createProminentCluster(0)

	f.runJob()

	assert.NotContains(t, f.listPendingIDs(token), clusterID)
}

func TestSignOutUnlinksDeviceFromAccountPreferences(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{SessionID: new(f.createMember().SessionID)})
	f.executeSQL("UPDATE users SET push_threshold = 'off'")
	f.executeSQL("DELETE FROM sessions")
	clusterID := f.createProminentCluster(0)

	f.runJob()

	assert.Equal(t, []int64{clusterID}, f.listPendingIDs(token))
}

func TestDeleteExpiredRowsKeepsNotificationsOfLastDay(t *testing.T) {
	f := newFixture(t)
	f.createDevice(notification.Registration{})
	f.exhaustDailyLimit()
	f.clock.Advance(24 * time.Hour)
	expectedID := f.createProminentCluster(0)
	f.runJob()

	require.NoError(t, f.DeleteExpiredRows(t.Context()))

	var clusterIDs []int64
	require.NoError(t, f.db.Table("notifications").Pluck("cluster_id", &clusterIDs).Error)
	assert.Equal(t, []int64{expectedID}, clusterIDs)
}
