package app_test

import (
	"context"
	"log"
	"log/slog"
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/app/apptest"
	"swoop/internal/clocktest"
	"swoop/internal/database"
	"swoop/internal/ingest"
	"swoop/internal/notification"
)

const jobVariable = "CRASH_TEST_JOB"

// TestMain lets killDuringJob start this test binary as a process that runs one job.
func TestMain(m *testing.M) {
	jobName := os.Getenv(jobVariable)
	if jobName == "" {
		os.Exit(m.Run())
	}
	db, err := database.Open(context.Background(), os.Getenv("DATABASE_URL"), 2)
	if err != nil {
		log.Fatal(err)
	}
	jobs := map[string]func(context.Context) error{
		"poll":   ingest.NewService(db, clocktest.New().Now, http.DefaultClient, slog.Default()).Poll,
		"notify": notification.NewService(db, clocktest.New().Now).NotifyProminentClusters,
	}
	log.Fatalf("job %s ended before it was killed: %v", jobName, jobs[jobName](context.Background()))
}

// killDuringJob runs the job in another process, and kills it while it waits to write to table.
func killDuringJob(t *testing.T, server *apptest.Server, jobName, table string) {
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE "+table+" IN SHARE MODE").Error)
	process := exec.CommandContext(t.Context(), os.Args[0])
	process.Env = append(os.Environ(), jobVariable+"="+jobName, "DATABASE_URL="+server.DatabaseURL)
	process.Stderr = os.Stderr
	require.NoError(t, process.Start())

	require.Eventually(t, func() bool {
		return countRows(t, server.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event = 'relation'")) == 1
	}, waitTimeout, waitInterval)
	require.NoError(t, process.Process.Kill())
	require.Error(t, process.Wait())
}

func TestPollAfterCrashStoresEachArticleOnce(t *testing.T) {
	for name, table := range map[string]string{"before commit": "clusters", "after commit": "source_feeds"} {
		t.Run(name, func(t *testing.T) {
			server := newNewsServer(t)
			killDuringJob(t, server, "poll", table)

			server.RunJob(t, "poll")

			clusters := listFeedClusters(t, server)
			require.Len(t, clusters, 1)
			assert.Equal(t, sourceCount, clusters[0].ArticleCount)
		})
	}
}

func TestNotifyAfterCrashSendsOneNotification(t *testing.T) {
	server := newNewsServer(t)
	registerDevice(t, server)
	server.RunJob(t, "poll")
	killDuringJob(t, server, "notify", "notifications")

	server.RunJob(t, "notify")

	assert.Len(t, listNotifications(t, server), 1)
}
