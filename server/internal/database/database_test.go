package database_test

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"swoop/internal/database"
	"swoop/internal/database/databasetest"
)

// startClosingServer returns the address of a server that closes each connection at once.
func startClosingServer(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			connection.Close()
		}
	}()
	return listener.Addr().String()
}

func TestOpenReportsFailureInOneLineWithoutPassword(t *testing.T) {
	for name, databaseURL := range map[string]string{
		"unreachable": "postgres://swoop:hunter2@" + startClosingServer(t) + "/swoop",
		"malformed":   "postgres://swoop:hunter2@127.0.0.1:port/swoop",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := database.Open(t.Context(), databaseURL, 1)

			require.ErrorContains(t, err, "DATABASE_URL")
			assert.NotRegexp(t, `\n|hunter2`, err.Error())
		})
	}
}

func TestMigrateToleratesConcurrentReplicas(t *testing.T) {
	databaseURL := databasetest.CreateDatabase(t)
	var replicas errgroup.Group

	for range 3 {
		db := databasetest.Open(t, databaseURL)
		replicas.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	assert.NoError(t, replicas.Wait())
}
