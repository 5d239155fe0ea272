package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
	"swoop/internal/realtime/realtimetest"
)

// createHiddenPoll returns a hidden poll of fixture.Author.
func createHiddenPoll(fixture *communitytest.Fixture) api.Post {
	poll := fixture.Author.CreatePoll()
	fixture.Moderator.ApplyAction("hide", "post", poll.ID)
	poll.Status = api.ContentStatusHidden
	return poll
}

func TestHiddenPostIsInvisibleToOthers(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	poll := createHiddenPoll(fixture)

	for _, client := range []*communitytest.Client{fixture.Reader, fixture.Anonymous} {
		assert.Empty(t, client.ListPosts("newest"))
		assert.Empty(t, client.ListPosts("active"))
		assert.Equal(t, http.StatusNotFound, client.SendGet(communitytest.FormatPostPath(poll.ID)).Status)
		assert.Equal(t, http.StatusNotFound, client.SendGet(communitytest.FormatCommentsPath(communitytest.GetTarget(poll))).Status)
	}
}

func TestHiddenPostIsMarkedForAuthorAndModerators(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	poll := createHiddenPoll(fixture)

	for _, client := range []*communitytest.Client{fixture.Author, fixture.Moderator} {
		assert.Equal(t, []api.Post{poll}, client.ListPosts("newest"))
		assert.Equal(t, []api.Post{poll}, client.ListPosts("active"))
		assert.Equal(t, poll, client.GetPost(poll.ID))
	}
}

func TestProfileListsHiddenPostWithoutCountingIt(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	poll := createHiddenPoll(fixture)

	assert.Equal(t, []api.Post{poll}, apptest.DecodeBody[api.PostPage](t, fixture.Author.SendGet("/v1/me/posts")).Items)
	assert.Zero(t, fixture.Author.GetActivity().PostCount)
}

func TestHiddenPostRefusesCommentsAndVotes(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	poll := createHiddenPoll(fixture)

	for client, expectedStatus := range map[*communitytest.Client]int{fixture.Reader: http.StatusNotFound, fixture.Author: http.StatusConflict} {
		assert.Equal(t, expectedStatus, client.SendVote(poll, 0).Status)
		assert.Equal(t, expectedStatus, client.SendComment(communitytest.BuildComment(communitytest.GetTarget(poll), "Hello")).Status)
	}
}

func TestRoomOfHiddenPostReceivesOnlyItsRemoval(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story, cluster := fixture.Author.CreateStory(), fixture.CreateCluster()
	socket := realtimetest.Connect(t, fixture.URL, communitytest.GetTarget(story).FormatRoom(), cluster.FormatRoom())
	comment := createHiddenComment(fixture, communitytest.GetTarget(story))
	socket.ReadEvent()
	socket.ReadEvent()

	fixture.Moderator.ApplyAction("hide", "post", story.ID)
	fixture.Moderator.ApplyAction("restore", "comment", comment.ID)

	laterComment := fixture.Reader.CreateComment(cluster, "In another room")
	assert.Equal(t, api.RealtimeEventTypePostRemoved, socket.ReadEvent().Type)
	assert.Equal(t, &laterComment, socket.ReadEvent().Comment)
}

func TestRestoreMakesPostPublic(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	poll := createHiddenPoll(fixture)

	fixture.Moderator.ApplyAction("restore", "post", poll.ID)

	assert.Equal(t, api.ContentStatusVisible, fixture.Anonymous.GetPost(poll.ID).Status)
}
