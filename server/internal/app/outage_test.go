package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/dev/localdatabase"
	"swoop/internal/app/apptest"
	"swoop/internal/database/databasetest"
)

// startOutage drops every connection to the server's own database and refuses new ones until endOutage.
func startOutage(t *testing.T, server *apptest.Server) (endOutage func()) {
	var name string
	require.NoError(t, server.DB.Raw("SELECT current_database()").Scan(&name).Error)
	postgres, err := localdatabase.FindServer()
	require.NoError(t, err)
	maintenance := databasetest.Open(t, postgres.BuildURL("postgres"))

	require.NoError(t, maintenance.Exec("ALTER DATABASE "+name+" ALLOW_CONNECTIONS false").Error)
	require.NoError(t, maintenance.Exec(
		"SELECT pg_terminate_backend(pid, ?) FROM pg_stat_activity WHERE datname = ? AND usename = current_user",
		waitTimeout.Milliseconds(), name).Error)
	return func() {
		require.NoError(t, maintenance.Exec("ALTER DATABASE "+name+" ALLOW_CONNECTIONS true").Error)
		require.Eventually(t, func() bool {
			isReady := server.SendRequest(t, apptest.Request{Path: "/readyz"}).Status == http.StatusOK
			return isReady && strings.Contains(server.ReadLogs(), "LISTEN connection restored")
		}, waitTimeout, waitInterval)
	}
}

func TestDatabaseOutageAnswersServiceUnavailable(t *testing.T) {
	server := apptest.NewServer(t)
	token := server.Accounts.CreateMember(t).Token

	startOutage(t, server)

	for _, path := range []string{"/v1/feed", "/v1/posts", "/v1/me", "/readyz"} {
		response := server.SendRequest(t, apptest.Request{Path: path, Token: token})
		assert.Equal(t, "unavailable", apptest.DecodeError(t, response, http.StatusServiceUnavailable).Code)
	}
}

func TestLivenessIgnoresDatabaseOutage(t *testing.T) {
	server := apptest.NewServer(t)

	startOutage(t, server)

	assert.Equal(t, http.StatusOK, server.SendRequest(t, apptest.Request{Path: "/healthz"}).Status)
}

func TestCacheInvalidationResumesAfterDatabaseOutage(t *testing.T) {
	server := newNewsServer(t)
	endOutage := startOutage(t, server)
	endOutage()
	require.Empty(t, listFeedClusters(t, server))

	server.RunJob(t, "poll")

	// The clock does not advance, so only a notification can discard the cached page.
	assert.Eventually(t, func() bool { return len(listFeedClusters(t, server)) == 1 }, waitTimeout, waitInterval)
}
