package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/notification"
)

func TestDeviceStaysRegisteredAfterAccountDeletion(t *testing.T) {
	f := newFixture(t)
	token := f.createDevice(notification.Registration{SessionID: new(f.createMember().SessionID)})
	f.executeSQL("DELETE FROM users")
	clusterID := f.createProminentCluster(0)

	f.runJob()

	assert.Equal(t, []int64{clusterID}, f.listPendingIDs(token))
}
