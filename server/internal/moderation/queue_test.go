package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"swoop/api"
	"swoop/internal/community/communitytest"
)

func listTargetIDs(fixture *communitytest.Fixture, queue string) []uuid.UUID {
	items := communitytest.ListAllPages[api.ModerationItem](fixture.Moderator, "/v1/moderation/items?queue="+queue)
	return communitytest.MapItems(items, func(item api.ModerationItem) uuid.UUID { return item.TargetID })
}

func TestReportedQueueSummarizesReportsOnComment(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	comment := fixture.Author.CreateComment(cluster, "Join my channel")

	for _, reason := range []api.ReportReason{"spam", "abuse", "spam"} {
		fixture.CreateMember().CreateReport("comment", comment.ID, reason)
	}

	expected := api.ModerationItem{
		TargetType: "comment", TargetID: comment.ID, Author: comment.Author, Text: &comment.Text,
		Context: &api.ModerationContext{TargetType: "cluster", TargetID: cluster.FormatID(), Title: communitytest.ClusterTitle},
		Status:  "visible", CreatedAt: comment.CreatedAt, ReportCount: 3, TopReportReason: new(api.ReportReasonSpam),
	}
	assert.Equal(t, api.ModerationItemPage{Items: []api.ModerationItem{expected}, ReportedCount: 1}, fixture.Moderator.ListQueue("reported"))
}

func TestQueueItemShowsPollOptions(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	fixture.Author.CreatePoll()

	assert.Equal(t, new("Bargain\nAbout right\nOverpriced"), fixture.Moderator.ListQueue("recent").Items[0].Text)
}

func TestRepeatedReportCountsOnce(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Reader.CreateReport("member", fixture.Author.UserID, "abuse")

	fixture.Reader.CreateReport("member", fixture.Author.UserID, "spam")

	assert.Equal(t, 1, fixture.Moderator.ListQueue("reported").Items[0].ReportCount)
}

func TestReportRejectsHiddenTarget(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	assert.Equal(t, http.StatusNotFound, fixture.Reader.SendReport("post", createHiddenPoll(fixture).ID, "spam").Status)
}

func TestActionClosesOnlyReportsOfItsTarget(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	dismissed, pending := fixture.Author.CreateStory(), fixture.Author.CreateStory()
	fixture.Reader.CreateReport("post", dismissed.ID, "spam")
	fixture.Reader.CreateReport("post", pending.ID, "spam")

	fixture.Moderator.ApplyAction("dismiss", "post", dismissed.ID)

	assert.Equal(t, []uuid.UUID{pending.ID}, listTargetIDs(fixture, "reported"))
}

func TestReportedQueuePagesByLatestReport(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story := fixture.Author.CreateStory()
	comment := fixture.Author.CreateComment(communitytest.GetTarget(story), "Hello")
	fixture.Reader.CreateReport("comment", comment.ID, "spam")
	fixture.Reader.CreateReport("member", fixture.Author.UserID, "spam")
	fixture.Reader.CreateReport("post", story.ID, "spam")

	assert.Equal(t, []uuid.UUID{story.ID, fixture.Author.UserID, comment.ID}, listTargetIDs(fixture, "reported"))
}

func TestRecentQueuePagesVisibleContentNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story := fixture.Author.CreateStory()
	comment := fixture.Author.CreateComment(communitytest.GetTarget(story), "Hello")
	createHiddenPoll(fixture)
	poll := fixture.Author.CreatePoll()

	assert.Equal(t, []uuid.UUID{poll.ID, comment.ID, story.ID}, listTargetIDs(fixture, "recent"))
}

func TestHiddenQueuePagesHiddenContentAndSuspendedMembers(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	poll := createHiddenPoll(fixture)
	comment := createHiddenComment(fixture, communitytest.GetTarget(fixture.Author.CreateStory()))
	fixture.Moderator.ApplyAction("suspend", "member", fixture.Author.UserID)

	assert.Equal(t, []uuid.UUID{fixture.Author.UserID, comment.ID, poll.ID}, listTargetIDs(fixture, "hidden"))
}
