package ingest

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

func TestPollSendsValidatorsAfterNotModifiedResponse(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.runPoll()
	f.runPoll()
	headers := make(chan http.Header, 1)
	f.alpha.setHandler(func(_ http.ResponseWriter, request *http.Request) { headers <- request.Header })

	f.runPoll()

	header := <-headers
	assert.NotEmpty(t, header.Get("If-None-Match"))
	assert.Equal(t, "Fri, 15 Jan 2027 12:00:00 GMT", header.Get("If-Modified-Since"))
}

func TestPollRecordsNotModifiedAsSuccess(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.runPoll()
	f.clock.Advance(time.Hour)
	f.alpha.serveResponse(http.StatusNotModified, "")

	f.runPoll()

	status := f.getAlphaStatus()
	assert.Equal(t, f.clock.Now(), status.LastSuccessAt)
	assert.Equal(t, f.clock.Now().Add(-2*time.Hour), status.NewestItemAt)
}

func TestPollReadsNewETagWithSameLastModified(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.runPoll()
	f.alpha.serveItems(f.buildItem(ferranteTitle, time.Hour))

	f.runPoll()

	assert.Len(t, f.listArticles(), 2)
}

func TestPollRecordsFailureAndKeepsEveryOtherArticle(t *testing.T) {
	for expectedError, response := range map[string]struct {
		statusCode int
		body       string
	}{
		"document is not RSS": {http.StatusOK, "<html><body>Maintenance</body></html>"},
		"document is empty":   {http.StatusNoContent, ""},
		"HTTP status 500":     {http.StatusInternalServerError, ""},
		"invalid XML name":    {http.StatusOK, "<rss><channel><a\xff></channel></rss>"},
	} {
		t.Run(expectedError, func(t *testing.T) {
			f := newFixture(t)
			f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
			f.runPoll()
			f.alpha.serveResponse(response.statusCode, response.body)
			f.beta.serveItems(f.buildItem(ferranteTitle, time.Hour))

			f.runPoll()

			assert.Contains(t, f.getAlphaStatus().LastError, expectedError)
			assert.Len(t, f.listArticles(), 2)
		})
	}
}

func TestPollHonoursRetryAfter(t *testing.T) {
	for name, testCase := range map[string]struct {
		statusCode           int
		elapsed              time.Duration
		expectedRequestCount int32
	}{
		"429 before the delay": {http.StatusTooManyRequests, 119 * time.Minute, 1},
		"503 before the delay": {http.StatusServiceUnavailable, 119 * time.Minute, 1},
		"429 after the delay":  {http.StatusTooManyRequests, 120 * time.Minute, 2},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.alpha.setHandler(func(writer http.ResponseWriter, _ *http.Request) {
				writer.Header().Set("Retry-After", "7200")
				writer.WriteHeader(testCase.statusCode)
			})
			f.runPoll()
			f.clock.Advance(testCase.elapsed)

			f.runPoll()

			assert.Equal(t, testCase.expectedRequestCount, f.alpha.requestCount.Load())
		})
	}
}

func TestPollRecoversWithinOneHourAfterManyFailures(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveResponse(http.StatusNotFound, "")
	for range 10 {
		f.runPoll()
		f.clock.Advance(time.Hour)
	}
	require.Equal(t, 10, f.getAlphaStatus().FailureCount)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))

	f.runPoll()

	assert.Equal(t, StateOK, f.getAlphaStatus().ComputeState(f.clock.Now()))
}

func TestPollReportsFeedWithOnlyOldItemsAsStale(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, 21*24*time.Hour))

	f.runPoll()

	assert.Equal(t, StateStale, f.getAlphaStatus().ComputeState(f.clock.Now()))
}

func TestPollStoresArticlesWhileAnotherFeedStalls(t *testing.T) {
	f := newFixture(t)
	f.alpha.setHandler(func(writer http.ResponseWriter, _ *http.Request) {
		assert.Eventually(t, func() bool { return len(f.listArticles()) == 1 }, time.Minute, 20*time.Millisecond)
		writer.WriteHeader(http.StatusNotModified)
	})
	f.beta.serveItems(f.buildItem(ferranteTitle, time.Hour))

	f.runPoll()

	assert.Empty(t, f.getAlphaStatus().LastError)
}

func TestCancelledPollRecordsNoFailure(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	f.alpha.setHandler(func(http.ResponseWriter, *http.Request) { cancel() })

	err := f.service.Poll(ctx)

	assert.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, f.getAlphaStatus().FailureCount)
}

func TestPollAfterLostConnectionLosesAndDuplicatesNothing(t *testing.T) {
	for _, table := range []string{"articles", "clusters", "source_feeds"} {
		t.Run("while writing "+table, func(t *testing.T) {
			f := newFixture(t)
			f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour), f.buildItem(varelaAgreedTitle, 0))
			f.executeSQL(`
				CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
				AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
				CREATE TRIGGER terminate_connection AFTER INSERT OR UPDATE ON ` + table + ` EXECUTE FUNCTION terminate_connection()`)
			require.Error(t, f.service.Poll(t.Context()))
			f.executeSQL("DROP FUNCTION terminate_connection CASCADE")

			f.runPoll()

			assert.Equal(t, 2, f.getOnlyCluster().ArticleCount)
		})
	}
}

func TestConcurrentPollsOfTwoReplicasStoreEachArticleOnce(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.beta.serveItems(f.buildItem(varelaAgreedTitle, 0))

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return f.newReplica().Poll(t.Context()) })
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 2, f.getOnlyCluster().ArticleCount)
}
