package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
)

func syncNewAccount(t *testing.T, server *apptest.Server, operations []api.SyncOperation) apptest.Response {
	t.Helper()
	return server.SendRequest(t, apptest.Request{
		Method: http.MethodPost, Path: "/v1/me/sync", Token: server.Accounts.CreateMember(t).Token,
		Body: api.SyncInput{Operations: operations},
	})
}

func TestSyncAccountReturnsDefaultsForNewAccount(t *testing.T) {
	response := syncNewAccount(t, apptest.NewServer(t), []api.SyncOperation{})

	assert.JSONEq(t, `{
		"followedTopics": [], "blockedTopics": [], "blockedSources": [], "savedItems": [],
		"collapsedMode": false, "pushThreshold": "prominent", "serverTime": "2027-01-15T12:00:00Z"
	}`, string(response.Body))
}

func TestSyncAccountReturnsWholeTopicsAndSources(t *testing.T) {
	server := apptest.NewServer(t)
	topic := api.Topic{ID: "synced-club", Name: "Synced Club", Kind: "club"}
	source := api.Source{ID: "synced-source", Name: "Synced Source", Domain: "synced.example", Language: "en"}
	require.NoError(t, server.DB.Exec("INSERT INTO topics (id, name, kind, search_phrases) VALUES (?, ?, 'club', '{}')", topic.ID, topic.Name).Error)
	require.NoError(t, server.DB.Create(&source).Error)

	state := apptest.DecodeBody[api.SyncState](t, syncNewAccount(t, server, []api.SyncOperation{
		{Action: "followTopic", ItemID: &topic.ID, ChangedAt: server.Clock.Now()},
		{Action: "blockSource", ItemID: &source.ID, ChangedAt: server.Clock.Now()},
	}))

	assert.Equal(t, []api.Topic{topic}, state.FollowedTopics)
	assert.Equal(t, []api.Source{source}, state.BlockedSources)
}
