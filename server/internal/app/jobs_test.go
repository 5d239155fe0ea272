package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/account"
	"swoop/internal/app/apptest"
)

func listNotifications(t *testing.T, server *apptest.Server) []api.Cluster {
	response := server.SendRequest(t, apptest.Request{Path: "/v1/device/notifications", Header: deviceHeader})
	return apptest.DecodeBody[api.NotificationList](t, response).Items
}

// newNotifiedServer returns a server whose one device has one pending notification.
func newNotifiedServer(t *testing.T) *apptest.Server {
	server := newNewsServer(t)
	registerDevice(t, server)
	server.RunJob(t, "poll")
	server.RunJob(t, "notify")
	require.Len(t, listNotifications(t, server), 1)
	return server
}

func TestSecondNotifyRunSendsNothing(t *testing.T) {
	server := newNotifiedServer(t)

	server.RunJob(t, "notify")

	assert.Len(t, listNotifications(t, server), 1)
}

func TestNotificationsRequireTokenOfDevice(t *testing.T) {
	otherHeader := http.Header{"X-Device-Token": {"another-token-with-at-least-32-characters"}}

	response := newNotifiedServer(t).SendRequest(t, apptest.Request{Path: "/v1/device/notifications", Header: otherHeader})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestRetentionJobDeletesEveryKindOfExpiredRow(t *testing.T) {
	server := newNotifiedServer(t)
	require.NoError(t, server.Accounts.RequestCode(t.Context(), server.Accounts.CreateMember(t).Email, "192.0.2.1"))
	server.Clock.Advance(2 * account.SessionLifetime)

	server.RunJob(t, "retention")

	for _, table := range []string{"articles", "clusters", "notifications", "devices", "sessions", "sign_in_codes", "rate_limit_events"} {
		assert.Zero(t, countRows(t, server.DB.Table(table)), table)
	}
}
