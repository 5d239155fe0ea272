package community_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

func TestListPostsPagesNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	expected := createDailyPosts(fixture.Author)
	slices.Reverse(expected)

	assert.Equal(t, expected, communitytest.ListAllPages[api.Post](fixture.Anonymous, "/v1/posts?sort=newest"))
}

func TestListPostsPagesThroughEqualTimestamps(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	expected := communitytest.GetPostIDs(createDailyPosts(fixture.Author)...)
	require.NoError(t, fixture.DB.Exec("UPDATE posts SET created_at = now()").Error)

	for _, path := range []string{"/v1/posts?sort=newest", "/v1/posts?sort=active"} {
		assert.ElementsMatch(t, expected, communitytest.GetPostIDs(communitytest.ListAllPages[api.Post](fixture.Anonymous, path)...), path)
	}
}

func TestActiveSortCountsCommentsAndVotes(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	poll, commentedStory, idleStory := fixture.Author.CreatePoll(), fixture.Author.CreateStory(), fixture.Author.CreateStory()
	fixture.Reader.CreateVote(poll, 0)
	fixture.Reader.CreateComment(communitytest.GetTarget(poll), "Voted")
	fixture.Reader.CreateComment(communitytest.GetTarget(commentedStory), "Agreed")

	actual := communitytest.ListAllPages[api.Post](fixture.Anonymous, "/v1/posts?sort=active")

	assert.Equal(t, communitytest.GetPostIDs(poll, commentedStory, idleStory), communitytest.GetPostIDs(actual...))
}

func TestActiveSortIgnoresActivityOlderThan24Hours(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	recentlyActive, formerlyActive := fixture.Author.CreatePoll(), fixture.Author.CreatePoll()
	fixture.Reader.CreateVote(formerlyActive, 0)
	fixture.Reader.CreateComment(communitytest.GetTarget(formerlyActive), "Voted")
	fixture.Clock.Advance(23 * time.Hour)
	fixture.Reader.CreateVote(recentlyActive, 0)
	fixture.Clock.Advance(time.Hour)

	fixture.RunJob(t, "post-activity")

	assert.Equal(t, communitytest.GetPostIDs(recentlyActive, formerlyActive), communitytest.GetPostIDs(fixture.Anonymous.ListPosts("active")...))
}

func TestActiveSortIgnoresHiddenComments(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	discussedStory, spammedStory := fixture.Author.CreateStory(), fixture.Author.CreateStory()
	fixture.Reader.CreateComment(communitytest.GetTarget(discussedStory), "Agreed")
	fixture.Moderator.ApplyAction("hide", "comment", fixture.Reader.CreateComment(communitytest.GetTarget(spammedStory), "Spam").ID)

	fixture.RunJob(t, "post-activity")

	assert.Equal(t, discussedStory.ID, fixture.Anonymous.ListPosts("active")[0].ID)
}

func TestListOwnPostsOmitsOtherAuthors(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	ownStory := fixture.Author.CreateStory()
	fixture.Reader.CreateStory()

	actual := apptest.DecodeBody[api.PostPage](t, fixture.Author.SendGet("/v1/me/posts"))

	assert.Equal(t, []api.Post{ownStory}, actual.Items)
}
