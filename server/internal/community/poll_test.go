package community_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

func TestCreatePollRejectsOneOption(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	input := communitytest.BuildPoll()
	input.Options = &[]string{"Yes"}

	actual := apptest.DecodeError(t, fixture.Author.SendPost(input), http.StatusBadRequest)

	assert.Equal(t, map[string]string{"options": "At least 2 options"}, *actual.Fields)
}

func TestPollOptionsAreListedAsTypedAndInOrder(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	input := communitytest.BuildPoll()
	input.Options = &verbatimTexts

	fixture.Author.CreatePost(input)

	options := fixture.Anonymous.ListPosts("newest")[0].Options
	assert.Equal(t, verbatimTexts, communitytest.MapItems(options, func(option api.PollOption) string { return option.Text }))
}

func TestCreateVoteReturnsUpdatedTotals(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	actual := fixture.Reader.CreateVote(fixture.Author.CreatePoll(), 1)

	assert.Equal(t, []int{0, 1, 0}, communitytest.GetVoteCounts(actual.Options))
}

func TestVotedOptionIsShownOnlyToVoter(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	poll := fixture.Reader.CreateVote(fixture.Author.CreatePoll(), 1)

	assert.Equal(t, &poll.Options[1].ID, fixture.Reader.ListPosts("newest")[0].VotedOptionID)
	assert.Nil(t, fixture.Author.ListPosts("newest")[0].VotedOptionID)
}

func TestCreateVoteRejectsChangedVote(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	poll := fixture.Reader.CreateVote(fixture.Author.CreatePoll(), 0)

	actual := apptest.DecodeError(t, fixture.Reader.SendVote(poll, 1), http.StatusConflict)

	assert.Equal(t, "already_voted", actual.Code)
	assert.Equal(t, poll, fixture.Reader.GetPost(poll.ID))
}

func TestRepeatedVoteChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	poll := fixture.Reader.CreateVote(fixture.Author.CreatePoll(), 0)

	assert.Equal(t, poll, fixture.Reader.CreateVote(poll, 0))
}

func TestCreateVoteRejectsOptionOfAnotherPost(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	otherPoll := fixture.Author.CreatePoll()

	for _, post := range []api.Post{fixture.Author.CreatePoll(), fixture.Author.CreateStory()} {
		post.Options = otherPoll.Options

		assert.Equal(t, http.StatusBadRequest, fixture.Reader.SendVote(post, 0).Status, post.Type)
	}
}
