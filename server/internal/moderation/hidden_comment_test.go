package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community"
	"swoop/internal/community/communitytest"
)

// createHiddenComment returns a hidden comment of fixture.Author.
func createHiddenComment(fixture *communitytest.Fixture, target community.Target) api.Comment {
	comment := fixture.Author.CreateComment(target, "Join my channel")
	fixture.Moderator.ApplyAction("hide", "comment", comment.ID)
	comment.Status = api.ContentStatusHidden
	return comment
}

func TestHiddenCommentIsListedOnlyForAuthorAndModerators(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()

	comment := createHiddenComment(fixture, cluster)

	assert.Empty(t, fixture.Anonymous.ListComments(cluster).Items)
	assert.Empty(t, fixture.Reader.ListComments(cluster).Items)
	assert.Equal(t, []api.Comment{comment}, fixture.Author.ListComments(cluster).Items)
	assert.Equal(t, []api.Comment{comment}, fixture.Moderator.ListComments(cluster).Items)
}

func TestHiddenCommentLeavesEveryCount(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster, story := fixture.CreateCluster(), fixture.Reader.CreateStory()

	createHiddenComment(fixture, cluster)
	createHiddenComment(fixture, communitytest.GetTarget(story))

	assert.Zero(t, apptest.DecodeBody[api.Cluster](t, fixture.Anonymous.SendGet("/v1/clusters/"+cluster.FormatID())).CommentCount)
	assert.Zero(t, fixture.Anonymous.ListComments(cluster).CommentCount)
	assert.Zero(t, fixture.Anonymous.GetPost(story.ID).CommentCount)
	assert.Zero(t, fixture.Author.GetActivity().CommentCount)
}

func TestHideCommentSendsRemovalToRoom(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	socket := fixture.JoinRoom(cluster)

	comment := createHiddenComment(fixture, cluster)

	require.Equal(t, api.RealtimeEventTypeCommentNew, socket.ReadEvent().Type)
	expected := api.RealtimeEvent{Type: "comment:removed", Room: new(cluster.FormatRoom()), CommentID: &comment.ID, CommentCount: new(0)}
	assert.Equal(t, expected, socket.ReadEvent())
}

func TestRestoreCommentRepeatsItsEvent(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	socket := fixture.JoinRoom(cluster)
	comment := createHiddenComment(fixture, cluster)
	creationEvent := socket.ReadEvent()
	socket.ReadEvent()

	fixture.Moderator.ApplyAction("restore", "comment", comment.ID)

	assert.Equal(t, creationEvent, socket.ReadEvent())
}

func TestRepeatedRestoreCountsCommentOnce(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	comment := createHiddenComment(fixture, cluster)
	fixture.Moderator.ApplyAction("restore", "comment", comment.ID)

	fixture.Moderator.ApplyAction("restore", "comment", comment.ID)

	assert.Equal(t, 1, fixture.Anonymous.ListComments(cluster).CommentCount)
}
