package publishers

import (
	"image/jpeg"
	"io"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/database/databasetest"
)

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
	f.startPublishers(Options{})
	f.runPoll(db)
	expected := countRows(t, f.selectFeedClusters(db))
	f.clock.Advance(30 * 24 * time.Hour)

	require.NoError(t, ShiftStoredArticles(db, f.clock.Now()))

	assert.Equal(t, expected, countRows(t, f.selectFeedClusters(db)))
}
