package community_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community"
	"swoop/internal/community/communitytest"
)

func TestCommentsAreListedAsTypedNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	for _, target := range []community.Target{fixture.CreateCluster(), fixture.CreateCluster(), communitytest.GetTarget(fixture.Author.CreateStory())} {
		for _, text := range slices.Backward(verbatimTexts) {
			fixture.Author.CreateComment(target, text)
		}

		comments := communitytest.ListAllPages[api.Comment](fixture.Anonymous, communitytest.FormatCommentsPath(target))

		assert.Equal(t, verbatimTexts, communitytest.MapItems(comments, func(comment api.Comment) string { return comment.Text }))
	}
}

func TestPostWithNilUUIDListsOnlyItsOwnComments(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Author.CreateComment(fixture.CreateCluster(), "On another target")
	story := fixture.Author.CreatePost(api.PostInput{ID: uuid.Nil, Type: "story", Title: "A zero id"})

	assert.Empty(t, fixture.Author.ListComments(communitytest.GetTarget(story)).Items)
}

func TestCreateCommentRejectsInvalidText(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()

	for text, expectedMessage := range map[string]string{
		" \n ":                    "Write a comment",
		strings.Repeat("🔥", 1001): "At most 1,000 characters",
		"What a wanker":           "Please remove the offensive language",
	} {
		actual := apptest.DecodeError(t, fixture.Author.SendComment(communitytest.BuildComment(cluster, text)), http.StatusBadRequest)

		assert.Equal(t, map[string]string{"text": expectedMessage}, *actual.Fields)
	}
}

func TestCreateCommentRejectsUnknownTarget(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	for _, target := range []community.Target{{ClusterID: new(int64(404))}, {PostID: new(uuid.New())}} {
		assert.Equal(t, http.StatusNotFound, fixture.Author.SendComment(communitytest.BuildComment(target, "Hello")).Status)
	}
}

func TestListCommentsRejectsMalformedTargetID(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	for _, query := range []string{"targetType=post&targetId=1", "targetType=cluster&targetId=" + uuid.NewString()} {
		assert.Equal(t, http.StatusBadRequest, fixture.Anonymous.SendGet("/v1/comments?"+query).Status, query)
	}
}

func TestCreateCommentRejectsIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	input := communitytest.BuildComment(fixture.CreateCluster(), "Hello")
	require.Equal(t, http.StatusCreated, fixture.Author.SendComment(input).Status)

	assert.Equal(t, "id_conflict", apptest.DecodeError(t, fixture.Reader.SendComment(input), http.StatusConflict).Code)
}

func TestDeleteCommentRemovesItFromListAndCount(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	kept, deleted := fixture.Author.CreateComment(cluster, "First"), fixture.Author.CreateComment(cluster, "Second")

	fixture.Author.DeleteResource("/v1/comments/" + deleted.ID.String())

	assert.Equal(t, api.CommentPage{Items: []api.Comment{kept}, CommentCount: 1}, fixture.Author.ListComments(cluster))
}

func TestDeleteCommentRejectsOtherMember(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	comment := fixture.Author.CreateComment(fixture.CreateCluster(), "Hello")

	response := fixture.Reader.SendRequest(http.MethodDelete, "/v1/comments/"+comment.ID.String(), nil)

	assert.Equal(t, http.StatusForbidden, response.Status)
}
