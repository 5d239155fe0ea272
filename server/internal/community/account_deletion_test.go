package community_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/api"
	"swoop/internal/community/communitytest"
)

func TestAccountDeletionKeepsContentWithoutAuthor(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	story, comment := fixture.Author.CreateStory(), fixture.Author.CreateComment(cluster, "Hello")
	// A non-empty block list exercises the SQL comparison with a NULL author.
	fixture.Reader.BlockMember(fixture.Moderator)

	fixture.Author.DeleteResource("/v1/me")

	story.Author, comment.Author = nil, nil
	assert.Equal(t, []api.Post{story}, fixture.Reader.ListPosts("newest"))
	assert.Equal(t, []api.Comment{comment}, fixture.Reader.ListComments(cluster).Items)
}

func TestAccountDeletionRemovesVotesFromTotals(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	polls := []api.Post{fixture.Author.CreatePoll(), fixture.Reader.CreatePoll()}
	for _, poll := range polls {
		fixture.Author.CreateVote(poll, 0)
		fixture.Reader.CreateVote(poll, 0)
	}

	fixture.Reader.DeleteResource("/v1/me")

	for _, poll := range polls {
		assert.Equal(t, []int{1, 0, 0}, communitytest.GetVoteCounts(fixture.Anonymous.GetPost(poll.ID).Options))
	}
}

func TestAccountDeletionKeepsTagsAnonymously(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	topic := fixture.Author.CreateTag(cluster, "Bargain").Items[0].Topic

	fixture.Author.DeleteResource("/v1/me")

	assert.Equal(t, []api.Tag{{Topic: topic, MemberCount: 1}}, fixture.Anonymous.ListTags(cluster))
}

func TestAccountDeletionKeepsHiddenPostHidden(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Moderator.ApplyAction("hide", "post", fixture.Author.CreateStory().ID)

	fixture.Author.DeleteResource("/v1/me")

	assert.Empty(t, fixture.Anonymous.ListPosts("newest"))
}

func TestAccountDeletionRemovesRowsAboutMember(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Author.CreateTag(fixture.CreateCluster(), "Bargain")
	fixture.Author.BlockMember(fixture.Reader)
	fixture.Reader.BlockMember(fixture.Author)
	fixture.Reader.CreateReport("member", fixture.Author.UserID, "spam")

	fixture.Author.DeleteResource("/v1/me")

	for _, table := range []string{"user_badges", "user_tag_counts", "member_blocks", "reports"} {
		assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM "+table), table)
	}
}
