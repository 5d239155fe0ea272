package app_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/api"
	"swoop/internal/app"
	"swoop/internal/app/apptest"
	"swoop/internal/catalog"
	"swoop/internal/clocktest"
	"swoop/internal/config"
)

const (
	waitTimeout  = time.Minute
	waitInterval = 10 * time.Millisecond
	sourceCount  = 4
)

// newNewsServer returns a server whose sourceCount sources each report the same transfer once.
func newNewsServer(t *testing.T, options ...apptest.Option) *apptest.Server {
	publisher := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		fmt.Fprintf(writer, `<rss version="2.0"><channel><item>
			<title>Arsenal agree deal to sign Tiago Varela</title><link>https://news.example%s</link>
			<pubDate>%s</pubDate>
		</item></channel></rss>`, request.URL.Path, clocktest.New().Now().Format(time.RFC1123Z))
	}))
	t.Cleanup(publisher.Close)
	content := catalog.Catalog{Topics: []catalog.Topic{{ID: "arsenal", Name: "Arsenal", Kind: catalog.TopicKindClub, Aliases: []string{"Arsenal"}}}}
	for index := range sourceCount {
		sourceID := fmt.Sprintf("source-%d", index)
		content.Sources = append(content.Sources, catalog.Source{
			ID: sourceID, Name: sourceID, Domain: "news.example", Language: "en",
			Feeds: []catalog.SourceFeed{{URL: publisher.URL + "/" + sourceID}},
		})
	}
	setCatalog := func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Catalog = content }
	return apptest.NewServer(t, append([]apptest.Option{setCatalog}, options...)...)
}

var deviceHeader = http.Header{"X-Device-Token": {"device-token-with-at-least-32-characters"}}

func registerDevice(t *testing.T, server *apptest.Server) {
	body := api.DeviceInput{BlockedTopicIds: []string{}, BlockedSourceIds: []string{}}
	response := server.SendRequest(t, apptest.Request{Method: http.MethodPut, Path: "/v1/device", Header: deviceHeader, Body: body})
	require.Equal(t, http.StatusNoContent, response.Status)
}

func listFeedClusters(t *testing.T, server *apptest.Server) []api.Cluster {
	return apptest.DecodeBody[api.ClusterPage](t, server.SendRequest(t, apptest.Request{Path: "/v1/feed"})).Items
}

func countRows(t *testing.T, query *gorm.DB) (rowCount int64) {
	require.NoError(t, query.Count(&rowCount).Error)
	return rowCount
}
