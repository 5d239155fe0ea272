package publishers

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/catalogstore"
	"swoop/internal/clocktest"
	"swoop/internal/cluster"
	"swoop/internal/ingest"
)

// fixture serves successive Publishers under one base URL, as restarts of the dev server do.
type fixture struct {
	t       *testing.T
	clock   *clocktest.Clock
	server  *httptest.Server
	current atomic.Pointer[Publishers]
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{t: t, clock: clocktest.New()}
	f.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		f.current.Load().Handler().ServeHTTP(writer, request)
	}))
	t.Cleanup(f.server.Close)
	return f
}

func (f *fixture) startPublishers(options Options) *Publishers {
	f.t.Helper()
	options.BaseURL, options.Now = f.server.URL, f.clock.Now
	publishers, err := New(options)
	require.NoError(f.t, err)
	f.current.Store(publishers)
	return publishers
}

func (f *fixture) runPoll(db *gorm.DB) {
	f.t.Helper()
	require.NoError(f.t, catalogstore.Load(f.t.Context(), db, f.current.Load().Catalog()))
	require.NoError(f.t, ingest.NewService(db, f.clock.Now, f.server.Client(), slog.Default()).Poll(f.t.Context()))
}

func (f *fixture) fetchBody(url string) io.Reader {
	f.t.Helper()
	recorder := httptest.NewRecorder()
	f.current.Load().Handler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, url, nil))
	require.Equal(f.t, http.StatusOK, recorder.Code)
	return recorder.Body
}

func countRows(t *testing.T, query *gorm.DB) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, query.Count(&rowCount).Error)
	return int(rowCount)
}

func (f *fixture) selectFeedClusters(db *gorm.DB) *gorm.DB {
	return db.Table("clusters").Where("first_seen >= ?", f.clock.Now().Add(-cluster.FeedWindow))
}
