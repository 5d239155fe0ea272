package httpapi_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/feed/feedtest"
)

func TestListOperationsApplyTheirFilters(t *testing.T) {
	server := apptest.NewServer(t)
	feedtest.CreateCluster(t, server.DB, feedtest.Cluster{Title: "Porto want Lindqvist", PublishedAt: server.Clock.Now(), TopicIDs: []string{"porto"}})
	expectedID := feedtest.CreateCluster(t, server.DB, feedtest.Cluster{
		Title: "Arsenal sign Sørby", PublishedAt: server.Clock.Now(), TopicIDs: []string{"arsenal"}, Stage: "confirmed",
	})
	for _, path := range []string{"/v1/feed?topicIds=arsenal", "/v1/clusters?topicId=arsenal", "/v1/clusters?stage=confirmed", "/v1/clusters?q=SORB"} {
		t.Run(path, func(t *testing.T) {
			clusters := apptest.DecodeBody[api.ClusterPage](t, server.SendRequest(t, apptest.Request{Path: path})).Items

			require.Len(t, clusters, 1)
			assert.Equal(t, fmt.Sprint(expectedID), clusters[0].ID)
		})
	}
}

func TestGetClusterListsEverySource(t *testing.T) {
	server := apptest.NewServer(t)
	expected := []string{"alpha", "beta", "gamma"}
	clusterID := feedtest.CreateCluster(t, server.DB, feedtest.Cluster{PublishedAt: server.Clock.Now(), SourceIDs: expected})

	response := server.SendRequest(t, apptest.Request{Path: fmt.Sprintf("/v1/clusters/%d", clusterID)})

	var actual []string
	for _, article := range apptest.DecodeBody[api.Cluster](t, response).Articles {
		actual = append(actual, article.Source.ID)
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestListSourcesOmitsDisabledSource(t *testing.T) {
	server := apptest.NewServer(t)
	feedtest.CreateCluster(t, server.DB, feedtest.Cluster{PublishedAt: server.Clock.Now(), SourceIDs: []string{"alpha", "beta"}})
	require.NoError(t, server.DB.Exec("UPDATE sources SET is_enabled = false WHERE id = 'beta'").Error)

	response := server.SendRequest(t, apptest.Request{Path: "/v1/sources"})

	assert.JSONEq(t, `{"items": [{"id": "alpha", "name": "alpha", "domain": "alpha.example", "language": "en"}]}`, string(response.Body))
}
