package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

func TestBlockRemovesMemberFromListsOfBlocker(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	fixture.Author.CreateStory()
	fixture.Author.CreateComment(cluster, "Hello")

	fixture.Reader.BlockMember(fixture.Author)

	assert.Empty(t, fixture.Reader.ListPosts("newest"))
	assert.Empty(t, fixture.Reader.ListPosts("active"))
	assert.Empty(t, fixture.Reader.ListComments(cluster).Items)
}

func TestBlockDoesNotAffectOtherMembers(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story := fixture.Author.CreateStory()

	fixture.Reader.BlockMember(fixture.Author)

	assert.Equal(t, []api.Post{story}, fixture.CreateMember().ListPosts("newest"))
}

func TestRepeatedBlockIsListedOnce(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Reader.BlockMember(fixture.Author)

	fixture.Reader.BlockMember(fixture.Author)

	actual := apptest.DecodeBody[api.MemberList](t, fixture.Reader.SendGet("/v1/me/blocked-members"))
	assert.Equal(t, []api.Member{{ID: fixture.Author.UserID, DisplayName: fixture.Author.DisplayName}}, actual.Items)
}

func TestUnblockRestoresPosts(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story := fixture.Author.CreateStory()
	fixture.Reader.BlockMember(fixture.Author)

	fixture.Reader.DeleteResource(communitytest.FormatBlockPath(fixture.Author.UserID))

	assert.Equal(t, []api.Post{story}, fixture.Reader.ListPosts("newest"))
}

func TestBlockRejectsInvalidMember(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	for memberID, expectedStatus := range map[uuid.UUID]int{fixture.Reader.UserID: http.StatusBadRequest, uuid.New(): http.StatusNotFound} {
		assert.Equal(t, expectedStatus, fixture.Reader.SendRequest(http.MethodPut, communitytest.FormatBlockPath(memberID), nil).Status)
	}
}

func TestBlockIsRefusedAboveLimit(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	require.NoError(t, fixture.DB.Exec(`
		WITH members AS (INSERT INTO users (email) SELECT generate_series(1, 1000) RETURNING id)
		INSERT INTO member_blocks SELECT ?, id, now() FROM members`, fixture.Reader.UserID).Error)

	response := fixture.Reader.SendRequest(http.MethodPut, communitytest.FormatBlockPath(fixture.Author.UserID), nil)

	assert.Equal(t, "too_many_blocks", apptest.DecodeError(t, response, http.StatusConflict).Code)
}
