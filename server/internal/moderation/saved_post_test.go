package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

func syncSavedItems(t *testing.T, client *communitytest.Client, operations []api.SyncOperation) []api.SavedItemReference {
	response := client.SendRequest(http.MethodPost, "/v1/me/sync", api.SyncInput{Operations: operations})
	return apptest.DecodeBody[api.SyncState](t, response).SavedItems
}

func TestHiddenPostSyncsOnlyToAuthorAndModerators(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story := fixture.Author.CreateStory()
	expectedCounts := map[*communitytest.Client]int{fixture.Reader: 0, fixture.Author: 1, fixture.Moderator: 1}
	for client := range expectedCounts {
		operation := api.SyncOperation{Action: "savePost", ItemID: new(story.ID.String()), ChangedAt: fixture.Clock.Now()}
		require.Len(t, syncSavedItems(t, client, []api.SyncOperation{operation}), 1)
	}

	fixture.Moderator.ApplyAction("hide", "post", story.ID)

	for client, expectedCount := range expectedCounts {
		assert.Len(t, syncSavedItems(t, client, []api.SyncOperation{}), expectedCount)
	}
}
