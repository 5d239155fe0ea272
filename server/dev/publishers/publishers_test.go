package publishers

import (
	"image/jpeg"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/catalogstore"
	"swoop/internal/clocktest"
	"swoop/internal/cluster"
	"swoop/internal/database/databasetest"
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

func TestStoriesFillTheFeedWithEveryStageAndSourceCount(t *testing.T) {
	f, db := newFixture(t), databasetest.New(t)
	f.startPublishers(Options{})

	f.runPoll(db)

	var actual struct{ ClusterCount, StageCount, DistinctSourceCounts int }
	require.NoError(t, db.Raw(`
		SELECT count(*) AS cluster_count, count(DISTINCT stage) AS stage_count, count(DISTINCT cardinality(source_ids)) AS distinct_source_counts
		FROM clusters WHERE first_seen >= ?`, f.clock.Now().Add(-cluster.FeedWindow)).Scan(&actual).Error)
	assert.GreaterOrEqual(t, actual.ClusterCount, 60)
	assert.Equal(t, 5, actual.StageCount)
	assert.Equal(t, 10, actual.DistinctSourceCounts)
}

func TestRestartDuplicatesNoArticle(t *testing.T) {
	f, db := newFixture(t), databasetest.New(t)
	f.startPublishers(Options{LiveInterval: time.Minute})
	f.clock.Advance(10 * time.Minute)
	f.runPoll(db)
	expected := countRows(t, db.Table("articles"))
	f.clock.Advance(time.Hour)

	f.startPublishers(Options{LiveInterval: time.Minute})
	f.runPoll(db)

	assert.Equal(t, expected, countRows(t, db.Table("articles")))
}

func TestLiveIntervalControlsNewArticles(t *testing.T) {
	for interval, expectedCount := range map[time.Duration]int{0: 0, 2 * time.Minute: 5} {
		f := newFixture(t)
		publishers := f.startPublishers(Options{LiveInterval: interval})

		f.clock.Advance(10 * time.Minute)

		assert.Len(t, publishers.listLiveArticles(), expectedCount)
	}
}

func TestNextPollStoresPublishedArticle(t *testing.T) {
	f, db := newFixture(t), databasetest.New(t)
	publishers := f.startPublishers(Options{})
	f.runPoll(db)
	for format, sourceID := range map[string]string{"RSS": "the-touchline", "Atom": "calcio-wire"} {
		article, err := publishers.Publish(Article{
			SourceID: sourceID, Title: "Brighton & Hove sign Zoltán Pálfi", Description: "A fee of < £5m.",
			PublishedAt: f.clock.Now().Add(-time.Hour), ImageURL: "https://images.example/a?width=1&height=2",
		})
		require.NoError(t, err)

		f.runPoll(db)

		var actual Article
		require.NoError(t, db.Where("url = ?", article.URL).Take(&actual).Error, format)
		assert.Equal(t, article, actual, format)
	}
}

func TestPublishRejectsUnknownSource(t *testing.T) {
	_, err := newFixture(t).startPublishers(Options{}).Publish(Article{SourceID: "bbc-sport", Title: "Varela signs"})

	assert.ErrorContains(t, err, `sourceId "bbc-sport" is not a stand-in source`)
}

func TestArticlePageShowsEscapedTitle(t *testing.T) {
	f := newFixture(t)
	article, err := f.startPublishers(Options{}).Publish(Article{SourceID: "le-mercato", Title: "<b>Varela</b> signs"})
	require.NoError(t, err)

	page, err := io.ReadAll(f.fetchBody(article.URL))

	require.NoError(t, err)
	assert.Contains(t, string(page), "<h1>&lt;b&gt;Varela&lt;/b&gt; signs</h1>")
}

func TestClubImageIsAJPEG(t *testing.T) {
	f := newFixture(t)
	f.startPublishers(Options{})

	config, err := jpeg.DecodeConfig(f.fetchBody("/le-mercato/images/arsenal.jpg"))

	require.NoError(t, err)
	assert.Equal(t, imageWidth, config.Width)
}

func TestReplayShiftsCorpusToEndNow(t *testing.T) {
	f, path := newFixture(t), filepath.Join(t.TempDir(), "corpus.jsonl")
	require.NoError(t, os.WriteFile(path, []byte(`
		{"source": "Sport Écho", "language": "fr", "title": "A", "url": "https://echo.example/a", "published_at": "2026-08-25T10:00:00Z"}
		{"source": "Sport Écho", "language": "fr", "title": "B", "url": "https://echo.example/b", "published_at": "2026-08-25T13:00:00Z"}
	`), 0o600))

	publishers := f.startPublishers(Options{ReplayPath: path})

	assert.Equal(t, []Article{
		{SourceID: "sport-echo", Title: "B", URL: "https://echo.example/b", PublishedAt: f.clock.Now()},
		{SourceID: "sport-echo", Title: "A", URL: "https://echo.example/a", PublishedAt: f.clock.Now().Add(-3 * time.Hour)},
	}, publishers.listArticles("sport-echo"))
}

func TestShiftStoredArticlesReturnsOldStoriesToTheFeed(t *testing.T) {
	f, db := newFixture(t), databasetest.New(t)
	countFeedClusters := func() int {
		return countRows(t, db.Table("clusters").Where("first_seen >= ?", f.clock.Now().Add(-cluster.FeedWindow)))
	}
	f.startPublishers(Options{})
	f.runPoll(db)
	expected := countFeedClusters()
	f.clock.Advance(30 * 24 * time.Hour)

	require.NoError(t, ShiftStoredArticles(db, f.clock.Now()))

	assert.Equal(t, expected, countFeedClusters())
}
