package community_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/community/communitytest"
	"swoop/internal/realtime/realtimetest"
)

func TestNewCommentReachesSocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	socket := realtimetest.Connect(t, fixture.NewReplica(t).URL, cluster.FormatRoom())

	comment := fixture.Author.CreateComment(cluster, strings.Join(verbatimTexts, "\n"))

	expected := api.RealtimeEvent{Type: "comment:new", Room: new(cluster.FormatRoom()), Comment: &comment, CommentCount: new(1)}
	assert.Equal(t, expected, socket.ReadEvent())
}

func TestCommentWithLongestEncodingFitsInNotification(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	target := communitytest.GetTarget(fixture.Author.CreateStory())
	socket := fixture.JoinRoom(target)

	comment := fixture.Author.CreateComment(target, strings.Repeat("<", 1000))

	assert.Equal(t, &comment, socket.ReadEvent().Comment)
}

func TestVoteSendsTotalsToRoom(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	poll := fixture.Author.CreatePoll()
	socket := fixture.JoinRoom(communitytest.GetTarget(poll))

	poll = fixture.Reader.CreateVote(poll, 2)

	assert.Equal(t, api.RealtimeEvent{Type: "vote:update", Room: new("post:" + poll.ID.String()), Options: &poll.Options}, socket.ReadEvent())
}

func TestRetriedCommentIsBroadcastOnce(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	socket, input := fixture.JoinRoom(cluster), communitytest.BuildComment(cluster, "First")
	fixture.Author.SendComment(input)
	socket.ReadEvent()

	fixture.Author.SendComment(input)

	nextComment := fixture.Author.CreateComment(cluster, "Second")
	assert.Equal(t, &nextComment, socket.ReadEvent().Comment)
}

func TestDeleteCommentSendsRemovalToRoom(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	socket := fixture.JoinRoom(cluster)
	comment := fixture.Author.CreateComment(cluster, "Hello")
	socket.ReadEvent()

	fixture.Author.DeleteResource("/v1/comments/" + comment.ID.String())

	assert.Equal(t, &comment.ID, socket.ReadEvent().CommentID)
}

func TestDeletePostSendsRemovalToRoom(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story := fixture.Author.CreateStory()
	socket := fixture.JoinRoom(communitytest.GetTarget(story))

	fixture.Author.DeleteResource(communitytest.FormatPostPath(story.ID))

	assert.Equal(t, api.RealtimeEventTypePostRemoved, socket.ReadEvent().Type)
}

func TestListenerReconnectionRepeatsAcknowledgementAndResumesEvents(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	socket := fixture.JoinRoom(cluster)

	terminatedCount := fixture.QueryInt(`
		SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)

	require.Equal(t, 1, terminatedCount)
	require.Equal(t, api.RealtimeEventTypeRoomJoined, socket.ReadEvent().Type)
	comment := fixture.Author.CreateComment(cluster, "Hello")
	assert.Equal(t, &comment, socket.ReadEvent().Comment)
}
