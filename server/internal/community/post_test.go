package community_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

// verbatimTexts must come back unchanged from every field that stores a member's text.
var verbatimTexts = []string{
	"Done deal 🔥👨‍👩‍👧 🇵🇹", "\u200fصفقة رائعة، ברוך הבא", `<b onclick="x()">&amp;</b>`, `'); DROP TABLE posts; -- ? @user $1 \n %`,
}

func TestCreatePostStoresStory(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	input := communitytest.BuildStory()
	input.Body, input.Link, input.TopicIds = new("First line\nSecond line"), new("https://club.example/news"), &[]string{"northside", "eastside", "northside"}

	fixture.Author.CreatePost(input)

	expected := api.Post{
		ID: input.ID, Type: "story", Title: input.Title, Body: input.Body, Link: input.Link,
		Author:  &api.Member{ID: fixture.Author.UserID, DisplayName: fixture.Author.DisplayName},
		Topics:  []api.Topic{{ID: "northside", Name: "Northside Rovers", Kind: "club"}, {ID: "eastside", Name: "Atlético Eastside", Kind: "club"}},
		Options: []api.PollOption{}, Status: "visible", CreatedAt: fixture.Clock.Now(),
	}
	assert.Equal(t, expected, fixture.Anonymous.GetPost(input.ID))
}

func TestStoryTextIsReturnedAsTyped(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	for _, text := range verbatimTexts {
		story := fixture.Author.CreatePost(api.PostInput{ID: uuid.New(), Type: "story", Title: text, Body: &text})

		assert.Equal(t, []string{text, text}, []string{story.Title, *story.Body})
	}
}

func TestCreatePostRejectsUnknownTopic(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	input := communitytest.BuildStory()
	input.TopicIds = &[]string{"northside", "unknown"}

	actual := apptest.DecodeError(t, fixture.Author.SendPost(input), http.StatusBadRequest)

	assert.Contains(t, *actual.Fields, "topicIds")
	assert.Empty(t, fixture.Author.ListPosts("newest"))
}

func TestCreatePostRequiresSignIn(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	assert.Equal(t, http.StatusUnauthorized, fixture.Anonymous.SendPost(communitytest.BuildStory()).Status)
}

func TestCreatePostRequiresDisplayName(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	require.NoError(t, fixture.DB.Exec("UPDATE users SET display_name = NULL").Error)

	actual := apptest.DecodeError(t, fixture.Author.SendPost(communitytest.BuildStory()), http.StatusForbidden)

	assert.Equal(t, "display_name_required", actual.Code)
}

func TestCreatePostRejectsIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	input := communitytest.BuildStory()
	fixture.Author.CreatePost(input)

	assert.Equal(t, "id_conflict", apptest.DecodeError(t, fixture.Reader.SendPost(input), http.StatusConflict).Code)
}

func createDailyPosts(author *communitytest.Client) (posts []api.Post) {
	for range 10 {
		posts = append(posts, author.CreateStory())
	}
	return posts
}

func TestPostLimitStatesWhenToRetry(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	createDailyPosts(fixture.Author)
	fixture.Clock.Advance(21 * time.Hour)

	actual := apptest.DecodeError(t, fixture.Author.SendPost(communitytest.BuildStory()), http.StatusTooManyRequests)

	expected := api.Error{Code: "rate_limited", Message: "You can publish 10 posts a day. Try again in 3 hours.", RetryAfterSeconds: new(3 * 3600)}
	assert.Equal(t, expected, actual)
}

func TestPostLimitEndsAfter24Hours(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	createDailyPosts(fixture.Author)

	fixture.Clock.Advance(24 * time.Hour)

	assert.Equal(t, http.StatusCreated, fixture.Author.SendPost(communitytest.BuildStory()).Status)
}

func TestPostLimitCountsDeletedPosts(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	posts := createDailyPosts(fixture.Author)

	fixture.Author.DeleteResource(communitytest.FormatPostPath(posts[0].ID))

	assert.Equal(t, http.StatusTooManyRequests, fixture.Author.SendPost(communitytest.BuildStory()).Status)
}

func TestPostLimitAllowsRetryOfStoredPost(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	retry := communitytest.BuildStory()
	retry.ID = createDailyPosts(fixture.Author)[9].ID

	assert.Equal(t, http.StatusCreated, fixture.Author.SendPost(retry).Status)
}

func TestDeletePostRemovesDependentRows(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	poll := fixture.Author.CreatePoll()
	fixture.Reader.CreateVote(poll, 0)
	comment := fixture.Reader.CreateComment(communitytest.GetTarget(poll), "Bargain")
	fixture.Author.CreateReport("comment", comment.ID, "spam")

	fixture.Author.DeleteResource(communitytest.FormatPostPath(poll.ID))

	for _, table := range []string{"posts", "poll_options", "poll_votes", "comments", "reports"} {
		assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM "+table), table)
	}
}

func TestDeletePostRejectsOtherMember(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	story := fixture.Author.CreateStory()

	response := fixture.Reader.SendRequest(http.MethodDelete, communitytest.FormatPostPath(story.ID), nil)

	assert.Equal(t, http.StatusForbidden, response.Status)
}
