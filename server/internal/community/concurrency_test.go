package community_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

// These tests omit t.Parallel: one member's writes are serialized and must end within the request timeout.
const concurrentRequestCount = 100

func TestConcurrentVotesOfOneMemberCountOnce(t *testing.T) {
	fixture := communitytest.NewFixture(t)
	poll := fixture.Author.CreatePoll()

	countByStatus := communitytest.SendConcurrently(concurrentRequestCount, func(index int) apptest.Response {
		return fixture.Reader.SendVote(poll, index%2)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 50, http.StatusConflict: 50}, countByStatus)
	assert.ElementsMatch(t, []int{1, 0, 0}, communitytest.GetVoteCounts(fixture.Reader.GetPost(poll.ID).Options))
}

func TestConcurrentPostsStopAtDailyLimit(t *testing.T) {
	fixture := communitytest.NewFixture(t)

	countByStatus := communitytest.SendConcurrently(concurrentRequestCount, func(int) apptest.Response {
		return fixture.Author.SendPost(communitytest.BuildStory())
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusTooManyRequests: 90}, countByStatus)
	assert.Len(t, fixture.Anonymous.ListPosts("newest"), 10)
}

func TestConcurrentCommentsStopAtDailyLimit(t *testing.T) {
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()

	countByStatus := communitytest.SendConcurrently(concurrentRequestCount, func(int) apptest.Response {
		return fixture.Author.SendComment(communitytest.BuildComment(cluster, "Hello"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 60, http.StatusTooManyRequests: 40}, countByStatus)
	assert.Equal(t, 60, fixture.QueryInt("SELECT count(*) FROM comments"))
}

func TestConcurrentTagsStopAtDailyLimit(t *testing.T) {
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	for index := range 90 {
		fixture.Author.CreateTag(cluster, fmt.Sprintf("Earlier tag %d", index))
	}

	countByStatus := communitytest.SendConcurrently(concurrentRequestCount, func(index int) apptest.Response {
		return fixture.Author.SendTag(cluster, api.TagInput{Text: new(fmt.Sprintf("Tag %d", index))})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusTooManyRequests: 90}, countByStatus)
	assert.Equal(t, 100, fixture.QueryInt("SELECT tag_count FROM clusters"))
}

func TestConcurrentRetriesStoreOnePost(t *testing.T) {
	fixture := communitytest.NewFixture(t)
	input := communitytest.BuildPoll()

	countByStatus := communitytest.SendConcurrently(concurrentRequestCount, func(int) apptest.Response { return fixture.Author.SendPost(input) })

	assert.Equal(t, map[int]int{http.StatusCreated: concurrentRequestCount}, countByStatus)
	assert.Len(t, fixture.Anonymous.GetPost(input.ID).Options, len(*input.Options))
}

func TestConcurrentRetriesStoreOneComment(t *testing.T) {
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	input := communitytest.BuildComment(cluster, "Hello")

	countByStatus := communitytest.SendConcurrently(concurrentRequestCount, func(int) apptest.Response { return fixture.Author.SendComment(input) })

	assert.Equal(t, map[int]int{http.StatusCreated: concurrentRequestCount}, countByStatus)
	assert.Equal(t, 1, fixture.Anonymous.ListComments(cluster).CommentCount)
}

func TestConcurrentWritesOfManyMembersAreAllCounted(t *testing.T) {
	fixture := communitytest.NewFixture(t)
	poll := fixture.Author.CreatePoll()
	var members []*communitytest.Client
	for range concurrentRequestCount / 2 {
		members = append(members, fixture.CreateMember())
	}

	communitytest.SendConcurrently(concurrentRequestCount, func(index int) apptest.Response {
		if index < len(members) {
			return members[index].SendVote(poll, index%2)
		}
		return members[index-len(members)].SendComment(communitytest.BuildComment(communitytest.GetTarget(poll), "Voted"))
	})

	actual := fixture.Anonymous.GetPost(poll.ID)
	assert.Equal(t, []int{25, 25, 0}, communitytest.GetVoteCounts(actual.Options))
	assert.Equal(t, 50, actual.CommentCount)
}

func TestConcurrentHidingAndDeletionDecrementCountOnce(t *testing.T) {
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	fixture.Reader.CreateComment(cluster, "Hello")
	comment := fixture.Author.CreateComment(cluster, "Spam")

	countByStatus := communitytest.SendConcurrently(concurrentRequestCount, func(index int) apptest.Response {
		if index%2 == 0 {
			return fixture.Moderator.SendAction("hide", "comment", comment.ID)
		}
		return fixture.Author.SendRequest(http.MethodDelete, "/v1/comments/"+comment.ID.String(), nil)
	})

	assert.NotContains(t, countByStatus, http.StatusInternalServerError)
	assert.Equal(t, 1, fixture.Anonymous.ListComments(cluster).CommentCount)
}
