package badge_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

func getBadge(t *testing.T, member *communitytest.Client, badgeID string) api.Badge {
	badges := member.GetActivity().Badges
	index := slices.Index(communitytest.GetBadgeIDs(badges), badgeID)
	require.GreaterOrEqual(t, index, 0)
	return badges[index]
}

func TestFirstPostAwardsBadgeOnProfile(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	story := fixture.Author.CreateStory()

	expected := api.Badge{
		ID: "first-post", Name: "First post", Description: "Publish your first post",
		Rule: "posts", Threshold: 1, Progress: 1, AwardedAt: &story.CreatedAt,
	}
	assert.Equal(t, expected, getBadge(t, fixture.Author, "first-post"))
}

func TestConcurrentPollsAwardEachBadgeOnce(t *testing.T) {
	fixture := communitytest.NewFixture(t)
	responses := make([]apptest.Response, 100)

	communitytest.SendConcurrently(len(responses), func(index int) apptest.Response {
		responses[index] = fixture.Author.SendPost(communitytest.BuildPoll())
		return responses[index]
	})

	assert.ElementsMatch(t, []string{"first-post", "columnist", "first-poll", "poll-maker"}, collectAwardedBadgeIDs(t, responses...))
}

func TestBadgeIsAwardedByWriteThatReachesThreshold(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	writeCountByBadgeID := map[string]int{}

	for writeCount := 1; writeCount <= 100; writeCount++ {
		cluster := fixture.CreateCluster()
		commentResponse := fixture.Author.SendComment(communitytest.BuildComment(cluster, "Hello"))
		tagResponse := fixture.Author.SendTag(cluster, api.TagInput{TopicID: new("eastside")})
		for _, badgeID := range collectAwardedBadgeIDs(t, commentResponse, tagResponse) {
			writeCountByBadgeID[badgeID] = writeCount
		}
	}

	expected := map[string]int{"first-comment": 1, "regular": 10, "commenter": 50, "first-tag": 1, "scout": 25, "tagger": 100}
	assert.Equal(t, expected, writeCountByBadgeID)
}

func collectAwardedBadgeIDs(t *testing.T, responses ...apptest.Response) (badgeIDs []string) {
	for _, response := range responses {
		if response.Status == http.StatusCreated {
			body := apptest.DecodeBody[struct{ AwardedBadges []api.Badge }](t, response)
			badgeIDs = append(badgeIDs, communitytest.GetBadgeIDs(body.AwardedBadges)...)
		}
	}
	return badgeIDs
}

func TestProgressCountsOnlyMatchingContributions(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Author.CreateStory()
	fixture.Author.CreatePoll()
	fixture.Reader.CreatePoll()

	assert.Equal(t, 1, getBadge(t, fixture.Author, "poll-maker").Progress)
}

func TestActivityCountsEachKindOfContribution(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	fixture.Author.CreateComment(cluster, "First")
	fixture.Author.CreateComment(cluster, "Second")
	fixture.Author.CreateTag(cluster, "Bargain")

	actual := fixture.Author.GetActivity()

	assert.Equal(t, api.MemberActivity{CommentCount: 2, TagCount: 1, Badges: actual.Badges}, actual)
}

func TestEarnedBadgeSurvivesDeletionOfItsPost(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story := fixture.Author.CreateStory()
	expected := getBadge(t, fixture.Author, "first-post")

	fixture.Author.DeleteResource(communitytest.FormatPostPath(story.ID))

	assert.Equal(t, expected, getBadge(t, fixture.Author, "first-post"))
}
