package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/app/apptest"
)

func TestMetricsCoverRequestsJobsSourceFeedsAndSockets(t *testing.T) {
	server := newNewsServer(t)
	server.RunJob(t, "poll")
	listFeedClusters(t, server)

	metrics := assert.HTTPBody(server.MetricsHandler.ServeHTTP, http.MethodGet, "/metrics", nil)

	for _, expected := range []string{
		`swoop_http_request_duration_seconds_count{route="GET /v1/feed",status="200"} 1`,
		`swoop_job_duration_seconds_count{name="poll",outcome="success"} 1`,
		`swoop_source_feed_success_age_seconds{source="source-0"`,
		`swoop_open_sockets 0`,
	} {
		assert.Contains(t, metrics, expected)
	}
}

func TestPublicHandlerServesNoMetrics(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, apptest.NewServer(t).SendRequest(t, apptest.Request{Path: "/metrics"}).Status)
}

func TestRequestIDOfResponseAppearsInLog(t *testing.T) {
	server := apptest.NewServer(t)

	response := server.SendRequest(t, apptest.Request{Path: "/healthz"})

	assert.Contains(t, server.ReadLogs(), `"request_id":"`+response.Header.Get("X-Request-Id")+`"`)
}

func TestLogOmitsSearchText(t *testing.T) {
	server := apptest.NewServer(t)

	server.SendRequest(t, apptest.Request{Path: "/v1/clusters?q=varela"})

	assert.NotContains(t, server.ReadLogs(), "varela")
}
