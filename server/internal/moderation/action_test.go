package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community"
	"swoop/internal/community/communitytest"
)

func formatTagPath(cluster community.Target, topicID string) string {
	return "/v1/moderation/clusters/" + cluster.FormatID() + "/tags/" + topicID
}

// createTaggedCluster returns a cluster that fixture.Author has tagged with "eastside".
func createTaggedCluster(fixture *communitytest.Fixture) community.Target {
	cluster := fixture.CreateCluster()
	fixture.Author.CreateTag(cluster, "Atlético Eastside")
	return cluster
}

func TestModerationRequiresModeratorRole(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story, cluster := fixture.Author.CreateStory(), createTaggedCluster(fixture)

	for client, expectedStatus := range map[*communitytest.Client]int{fixture.Author: http.StatusForbidden, fixture.Anonymous: http.StatusUnauthorized} {
		assert.Equal(t, expectedStatus, client.SendGet("/v1/moderation/items?queue=recent").Status)
		assert.Equal(t, expectedStatus, client.SendAction("hide", "post", story.ID).Status)
		assert.Equal(t, expectedStatus, client.SendRequest(http.MethodDelete, formatTagPath(cluster, "eastside"), nil).Status)
	}
}

func TestEveryActionIsRecorded(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	postID, memberID, cluster := fixture.Author.CreateStory().ID, fixture.Author.UserID, createTaggedCluster(fixture)

	fixture.Moderator.ApplyAction("hide", "post", postID)
	fixture.Moderator.ApplyAction("restore", "post", postID)
	fixture.Moderator.ApplyAction("dismiss", "post", postID)
	fixture.Moderator.ApplyAction("suspend", "member", memberID)
	fixture.Moderator.ApplyAction("unsuspend", "member", memberID)
	fixture.Moderator.DeleteResource(formatTagPath(cluster, "eastside"))

	var actual []string
	require.NoError(t, fixture.DB.Raw(
		"SELECT concat_ws(' ', action, target_type, target_id) FROM moderation_actions WHERE moderator_id = ? ORDER BY id",
		fixture.Moderator.UserID).Scan(&actual).Error)
	assert.Equal(t, []string{
		"hide post " + postID.String(), "restore post " + postID.String(), "dismiss post " + postID.String(),
		"suspend member " + memberID.String(), "unsuspend member " + memberID.String(),
		"remove tag " + cluster.FormatID() + "/eastside",
	}, actual)
}

func TestActionRejectsMismatchedTargetType(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	assert.Equal(t, http.StatusBadRequest, fixture.Moderator.SendAction("suspend", "post", fixture.Author.CreateStory().ID).Status)
	assert.Equal(t, http.StatusBadRequest, fixture.Moderator.SendAction("hide", "member", fixture.Author.UserID).Status)
}

func TestActionRejectsUnknownTarget(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	for _, targetType := range []api.ReportTargetType{"post", "comment", "member"} {
		assert.Equal(t, http.StatusNotFound, fixture.Moderator.SendAction("dismiss", targetType, uuid.New()).Status, targetType)
	}
}

func TestSuspendedMemberCannotContribute(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	member, poll, cluster := fixture.Reader, fixture.Author.CreatePoll(), fixture.CreateCluster()

	fixture.Moderator.ApplyAction("suspend", "member", member.UserID)

	for _, response := range []apptest.Response{
		member.SendPost(communitytest.BuildStory()),
		member.SendComment(communitytest.BuildComment(cluster, "Hello")),
		member.SendVote(poll, 0),
		member.SendTag(cluster, api.TagInput{Text: new("Bargain")}),
		member.SendReport("post", poll.ID, "spam"),
	} {
		assert.Equal(t, "suspended", apptest.DecodeError(t, response, http.StatusForbidden).Code)
	}
}

func TestUnsuspendAllowsPostingAgain(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Moderator.ApplyAction("suspend", "member", fixture.Author.UserID)

	fixture.Moderator.ApplyAction("unsuspend", "member", fixture.Author.UserID)

	assert.Equal(t, http.StatusCreated, fixture.Author.SendPost(communitytest.BuildStory()).Status)
}

func TestSuspendRejectsModerator(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	assert.Equal(t, http.StatusConflict, fixture.Moderator.SendAction("suspend", "member", fixture.Moderator.UserID).Status)
}

func TestRemovedTagLeavesListAndCounts(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := createTaggedCluster(fixture)
	fixture.Reader.CreateTag(cluster, "The Herons")

	fixture.Moderator.DeleteResource(formatTagPath(cluster, "eastside"))

	assert.Empty(t, fixture.Author.ListTags(cluster))
	assert.Zero(t, fixture.Author.GetActivity().TagCount)
	assert.Zero(t, fixture.QueryInt("SELECT tag_count FROM clusters"))
}

func TestRemovedTagCannotBeAddedAgain(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := createTaggedCluster(fixture)
	fixture.Moderator.DeleteResource(formatTagPath(cluster, "eastside"))

	response := fixture.Reader.SendTag(cluster, api.TagInput{TopicID: new("eastside")})

	assert.Equal(t, "tag_removed", apptest.DecodeError(t, response, http.StatusConflict).Code)
}
