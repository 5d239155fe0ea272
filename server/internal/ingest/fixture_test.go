package ingest

import (
	"crypto/sha256"
	"fmt"
	"html"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/catalog"
	"swoop/internal/catalogstore"
	"swoop/internal/clocktest"
	"swoop/internal/database/databasetest"
)

const (
	varelaTalksTitle     = "Arsenal open talks to sign Tiago Varela"
	varelaAgreedTitle    = "Arsenal agree £58m deal for Tiago Varela"
	varelaConfirmedTitle = "Official: Arsenal complete signing of Tiago Varela"
	ferranteTitle        = "Chelsea submit bid for Matteo Ferrante"
)

var testTopics = []catalog.Topic{
	{ID: "premier-league", Name: "Premier League", Kind: catalog.TopicKindLeague, Aliases: []string{"Premier League"}},
	{ID: "arsenal", Name: "Arsenal", Kind: catalog.TopicKindClub, Aliases: []string{"Arsenal", "Gunners"}, LeagueID: "premier-league"},
	{ID: "chelsea", Name: "Chelsea", Kind: catalog.TopicKindClub, Aliases: []string{"Chelsea"}, LeagueID: "premier-league"},
	{ID: "tiago-varela", Name: "Tiago Varela", Kind: catalog.TopicKindPlayer},
}

// testPublisher is the loopback server of one source.
type testPublisher struct {
	source       catalog.Source
	handler      atomic.Pointer[http.HandlerFunc]
	requestCount atomic.Int32
}

func newTestPublisher(t *testing.T, sourceID string) *testPublisher {
	publisher := &testPublisher{}
	publisher.serveItems()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		publisher.requestCount.Add(1)
		publisher.handler.Load().ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	publisher.source = catalog.Source{ID: sourceID, Name: sourceID, Language: "en", Feeds: []catalog.SourceFeed{{URL: server.URL}}}
	return publisher
}

func (publisher *testPublisher) setHandler(handler http.HandlerFunc) {
	publisher.handler.Store(&handler)
}

// serveItems answers conditional requests. The ETag depends on the items, and Last-Modified is constant.
func (publisher *testPublisher) serveItems(items ...string) {
	body := "<rss><channel>" + strings.Join(items, "") + "</channel></rss>"
	publisher.setHandler(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256([]byte(body))))
		http.ServeContent(writer, request, "rss.xml", clocktest.New().Now(), strings.NewReader(body))
	})
}

func (publisher *testPublisher) serveResponse(statusCode int, body string) {
	publisher.setHandler(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, body)
	})
}

// fixture is a Service with the sources "alpha", "beta" and "gamma".
type fixture struct {
	t                  *testing.T
	db                 *gorm.DB
	clock              *clocktest.Clock
	service            *Service
	alpha, beta, gamma *testPublisher
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{
		t: t, db: databasetest.New(t), clock: clocktest.New(),
		alpha: newTestPublisher(t, "alpha"), beta: newTestPublisher(t, "beta"), gamma: newTestPublisher(t, "gamma"),
	}
	f.service = f.newReplica()
	f.loadCatalog(testTopics)
	return f
}

func (f *fixture) newReplica() *Service {
	return NewService(f.db, f.clock.Now, &http.Client{}, slog.New(slog.DiscardHandler))
}

func (f *fixture) loadCatalog(topics []catalog.Topic) {
	sources := []catalog.Source{f.alpha.source, f.beta.source, f.gamma.source}
	require.NoError(f.t, catalogstore.Load(f.t.Context(), f.db, catalog.Catalog{Sources: sources, Topics: topics}))
}

// buildItem returns an item published age ago, with a link derived from its title.
func (f *fixture) buildItem(title string, age time.Duration) string {
	return formatItem(title, "https://news.example/"+catalogstore.BuildID(title), f.clock.Now().Add(-age).Format(time.RFC1123Z))
}

func formatItem(title, link, date string) string {
	return fmt.Sprintf("<item><title>%s</title><link>%s</link><pubDate>%s</pubDate></item>", html.EscapeString(title), html.EscapeString(link), date)
}

func (f *fixture) runPoll() {
	f.t.Helper()
	require.NoError(f.t, f.service.Poll(f.t.Context()))
}

func (f *fixture) executeSQL(statement string) {
	f.t.Helper()
	require.NoError(f.t, f.db.Exec(statement).Error)
}

func (f *fixture) setSourceEnabled(sourceID string, isEnabled bool) {
	f.t.Helper()
	require.NoError(f.t, SetSourceEnabled(f.t.Context(), f.db, sourceID, isEnabled))
}

func (f *fixture) listArticles() []articleRow {
	f.t.Helper()
	var articles []articleRow
	require.NoError(f.t, f.db.Order("id").Find(&articles).Error)
	return articles
}

func (f *fixture) listClusters() []clusterRow {
	f.t.Helper()
	var clusters []clusterRow
	require.NoError(f.t, f.db.Order("id").Find(&clusters).Error)
	return clusters
}

func (f *fixture) getOnlyCluster() clusterRow {
	f.t.Helper()
	clusters := f.listClusters()
	require.Len(f.t, clusters, 1)
	return clusters[0]
}

func (f *fixture) getAlphaStatus() SourceFeedStatus {
	f.t.Helper()
	statuses, err := ListSourceFeedStatuses(f.t.Context(), f.db)
	require.NoError(f.t, err)
	return statuses[0]
}
