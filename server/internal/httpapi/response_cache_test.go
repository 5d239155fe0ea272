package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/database"
	"swoop/internal/feed"
	"swoop/internal/feed/feedtest"
)

func requestFeed(t *testing.T, server *apptest.Server, header http.Header) apptest.Response {
	return server.SendRequest(t, apptest.Request{Path: "/v1/feed", Header: header})
}

func countFeedItems(t *testing.T, server *apptest.Server) int {
	return len(apptest.DecodeBody[api.ClusterPage](t, requestFeed(t, server, nil)).Items)
}

func TestFeedIsCacheableByCDN(t *testing.T) {
	header := requestFeed(t, apptest.NewServer(t), nil).Header

	assert.Equal(t, "public, max-age=0, s-maxage=10", header.Get("Cache-Control"))
	assert.Equal(t, "Accept-Encoding", header.Get("Vary"))
}

func TestProfileIsNotCacheable(t *testing.T) {
	server := apptest.NewServer(t)

	response := server.SendRequest(t, apptest.Request{Path: "/v1/me", Token: server.Accounts.CreateMember(t).Token})

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestUnchangedFeedAnswersNotModified(t *testing.T) {
	server := apptest.NewServer(t)
	feedtest.CreateCluster(t, server.DB, feedtest.Cluster{PublishedAt: server.Clock.Now()})
	etag := requestFeed(t, server, nil).Header.Get("ETag")
	server.Clock.Advance(time.Minute)

	response := requestFeed(t, server, http.Header{"If-None-Match": {etag}})

	assert.Equal(t, http.StatusNotModified, response.Status)
}

func TestFeedFollowsAcceptEncoding(t *testing.T) {
	server := apptest.NewServer(t)
	for acceptEncoding, expected := range map[string]string{"gzip, br": "gzip", "identity": ""} {
		response := requestFeed(t, server, http.Header{"Accept-Encoding": {acceptEncoding}})

		assert.Equal(t, expected, response.Header.Get("Content-Encoding"))
	}
}

func TestCachedFeedExpiresAfterFiveSeconds(t *testing.T) {
	server := apptest.NewServer(t)
	require.Zero(t, countFeedItems(t, server))
	feedtest.CreateCluster(t, server.DB, feedtest.Cluster{PublishedAt: server.Clock.Now()})
	require.Zero(t, countFeedItems(t, server))

	server.Clock.Advance(5 * time.Second)

	assert.Equal(t, 1, countFeedItems(t, server))
}

func TestChangeNotificationInvalidatesCacheOfOtherReplica(t *testing.T) {
	server := apptest.NewServer(t)
	replica := server.NewReplica(t)
	require.Zero(t, countFeedItems(t, replica))
	feedtest.CreateCluster(t, server.DB, feedtest.Cluster{PublishedAt: server.Clock.Now()})

	require.NoError(t, database.Notify(server.DB, feed.ChangeChannel, ""))

	assert.Eventually(t, func() bool { return countFeedItems(t, replica) == 1 }, 30*time.Second, 10*time.Millisecond)
}

func TestErrorResponseIsNotCached(t *testing.T) {
	server := apptest.NewServer(t)
	request := apptest.Request{Path: "/v1/clusters/1"}
	apptest.DecodeError(t, server.SendRequest(t, request), http.StatusNotFound)

	feedtest.CreateCluster(t, server.DB, feedtest.Cluster{PublishedAt: server.Clock.Now()})

	assert.Equal(t, http.StatusOK, server.SendRequest(t, request).Status)
}
