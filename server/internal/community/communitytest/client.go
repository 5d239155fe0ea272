package communitytest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/account/accounttest"
	"swoop/internal/app/apptest"
	"swoop/internal/community"
)

// Client calls the API as one user. The Send methods return the response; the others require success.
type Client struct {
	accounttest.Member
	t      testing.TB
	server *apptest.Server
}

// SendRequest advances the clock by a millisecond, so that writes have distinct times, and calls path.
func (c *Client) SendRequest(method, path string, body any) apptest.Response {
	c.t.Helper()
	c.server.Clock.Advance(time.Millisecond)
	return c.server.SendRequest(c.t, apptest.Request{Method: method, Path: path, Token: c.Token, Body: body})
}

// SendGet requests path.
func (c *Client) SendGet(path string) apptest.Response {
	return c.SendRequest(http.MethodGet, path, nil)
}

// SendPost calls createPost.
func (c *Client) SendPost(input api.PostInput) apptest.Response {
	return c.SendRequest(http.MethodPost, "/v1/posts", input)
}

// SendComment calls createComment.
func (c *Client) SendComment(input api.CommentInput) apptest.Response {
	return c.SendRequest(http.MethodPost, "/v1/comments", input)
}

// SendVote calls createVote.
func (c *Client) SendVote(poll api.Post, optionIndex int) apptest.Response {
	return c.SendRequest(http.MethodPost, FormatPostPath(poll.ID)+"/votes", api.VoteInput{OptionID: poll.Options[optionIndex].ID})
}

// SendTag calls createTag.
func (c *Client) SendTag(cluster community.Target, input api.TagInput) apptest.Response {
	return c.SendRequest(http.MethodPost, "/v1/clusters/"+cluster.FormatID()+"/tags", input)
}

// SendReport calls createReport.
func (c *Client) SendReport(targetType api.ReportTargetType, targetID uuid.UUID, reason api.ReportReason) apptest.Response {
	return c.SendRequest(http.MethodPost, "/v1/reports", api.ReportInput{TargetType: targetType, TargetID: targetID, Reason: reason})
}

// SendAction calls createModerationAction.
func (c *Client) SendAction(action api.ModerationActionType, targetType api.ReportTargetType, targetID uuid.UUID) apptest.Response {
	return c.SendRequest(http.MethodPost, "/v1/moderation/actions", api.ModerationActionInput{Action: action, TargetType: targetType, TargetID: targetID})
}

// CreatePost publishes input.
func (c *Client) CreatePost(input api.PostInput) api.Post {
	return apptest.DecodeBody[api.CreatedPost](c.t, c.SendPost(input)).Post
}

// CreateStory publishes BuildStory.
func (c *Client) CreateStory() api.Post {
	return c.CreatePost(BuildStory())
}

// CreatePoll publishes BuildPoll.
func (c *Client) CreatePoll() api.Post {
	return c.CreatePost(BuildPoll())
}

// CreateComment comments on target.
func (c *Client) CreateComment(target community.Target, text string) api.Comment {
	return apptest.DecodeBody[api.CreatedComment](c.t, c.SendComment(BuildComment(target, text))).Comment
}

// CreateVote votes and returns the updated poll.
func (c *Client) CreateVote(poll api.Post, optionIndex int) api.Post {
	return apptest.DecodeBody[api.Post](c.t, c.SendVote(poll, optionIndex))
}

// CreateTag tags cluster with free text.
func (c *Client) CreateTag(cluster community.Target, text string) api.CreatedTag {
	return apptest.DecodeBody[api.CreatedTag](c.t, c.SendTag(cluster, api.TagInput{Text: &text}))
}

// CreateReport reports a target.
func (c *Client) CreateReport(targetType api.ReportTargetType, targetID uuid.UUID, reason api.ReportReason) {
	c.requireNoContent(c.SendReport(targetType, targetID, reason))
}

// ApplyAction applies a moderation action.
func (c *Client) ApplyAction(action api.ModerationActionType, targetType api.ReportTargetType, targetID uuid.UUID) {
	c.requireNoContent(c.SendAction(action, targetType, targetID))
}

// BlockMember blocks member.
func (c *Client) BlockMember(member *Client) {
	c.requireNoContent(c.SendRequest(http.MethodPut, FormatBlockPath(member.UserID), nil))
}

// DeleteResource deletes the resource at path.
func (c *Client) DeleteResource(path string) {
	c.requireNoContent(c.SendRequest(http.MethodDelete, path, nil))
}

// GetPost returns one post.
func (c *Client) GetPost(postID uuid.UUID) api.Post {
	return apptest.DecodeBody[api.Post](c.t, c.SendGet(FormatPostPath(postID)))
}

// ListPosts returns the first page in the order of sort.
func (c *Client) ListPosts(sort api.PostSort) []api.Post {
	return apptest.DecodeBody[api.PostPage](c.t, c.SendGet("/v1/posts?sort="+string(sort))).Items
}

// ListComments returns the first page of target's comments.
func (c *Client) ListComments(target community.Target) api.CommentPage {
	return apptest.DecodeBody[api.CommentPage](c.t, c.SendGet(FormatCommentsPath(target)))
}

// ListTags returns the tags of cluster.
func (c *Client) ListTags(cluster community.Target) []api.Tag {
	return apptest.DecodeBody[api.TagList](c.t, c.SendGet("/v1/clusters/"+cluster.FormatID()+"/tags")).Items
}

// ListQueue returns the first page of a moderation queue.
func (c *Client) ListQueue(queue api.ModerationQueue) api.ModerationItemPage {
	return apptest.DecodeBody[api.ModerationItemPage](c.t, c.SendGet("/v1/moderation/items?queue="+string(queue)))
}

// GetActivity returns the user's counts and badges.
func (c *Client) GetActivity() api.MemberActivity {
	return apptest.DecodeBody[api.MemberActivity](c.t, c.SendGet("/v1/me/activity"))
}

func (c *Client) requireNoContent(response apptest.Response) {
	require.Equal(c.t, http.StatusNoContent, response.Status, "body: %s", response.Body)
}

// ListAllPages follows the cursors of path, which has a query string, two items at a time.
func ListAllPages[Item any](client *Client, path string) (items []Item) {
	type page struct {
		Items      []Item
		NextCursor *string
	}
	for cursorParameter := ""; ; {
		current := apptest.DecodeBody[page](client.t, client.SendGet(path+"&limit=2"+cursorParameter))
		items = append(items, current.Items...)
		if current.NextCursor == nil {
			return items
		}
		cursorParameter = "&cursor=" + *current.NextCursor
	}
}

// FormatPostPath returns the path of a post.
func FormatPostPath(postID uuid.UUID) string {
	return "/v1/posts/" + postID.String()
}

// FormatCommentsPath returns the path of target's comment list.
func FormatCommentsPath(target community.Target) string {
	return "/v1/comments?targetType=" + string(target.Type()) + "&targetId=" + target.FormatID()
}

// FormatBlockPath returns the path of the caller's block of memberID.
func FormatBlockPath(memberID uuid.UUID) string {
	return "/v1/me/blocked-members/" + memberID.String()
}
