package app_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/accountsync"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

// privateText is in everything that only its owner, moderators or operators may read.
const privateText = "Private remark"

// privacyFixture holds one member, Author, with every kind of private data.
type privacyFixture struct {
	*communitytest.Fixture
	// ownedIDs are the ids of Author's account, session, posts and comments.
	ownedIDs []uuid.UUID
	// privateValues occur only in Author's private data.
	privateValues []string
}

func newPrivacyFixture(t *testing.T) privacyFixture {
	f := communitytest.NewFixture(t)
	owner, blockedMember, cluster := f.Author, f.CreateMember(), f.CreateCluster()
	poll, comment := owner.CreatePoll(), owner.CreateComment(cluster, "Public remark")
	hiddenPost := owner.CreatePost(api.PostInput{ID: uuid.New(), Type: api.PostTypeStory, Title: privateText})
	hiddenComment := owner.CreateComment(communitytest.GetTarget(poll), privateText)
	f.Moderator.ApplyAction("hide", "post", hiddenPost.ID)
	f.Moderator.ApplyAction("hide", "comment", hiddenComment.ID)
	f.Reader.CreateReport("member", owner.UserID, "spam")
	owner.CreateVote(poll, 0)
	owner.CreateTag(cluster, "Bargain")
	owner.BlockMember(blockedMember)
	require.NoError(t, f.Services.Feedback.CreateMessage(t.Context(), privateText, &owner.UserID, "192.0.2.1"))
	_, err := f.Services.Sync.SyncAccount(t.Context(), owner.Principal, []accountsync.Operation{
		{Action: "followTopic", ItemID: "eastside"}, {Action: "savePost", ItemID: poll.ID.String()}, {Action: "enableCollapsedMode"},
	})
	require.NoError(t, err)
	return privacyFixture{
		Fixture:  f,
		ownedIDs: []uuid.UUID{owner.UserID, owner.SessionID, poll.ID, hiddenPost.ID, comment.ID, hiddenComment.ID},
		privateValues: []string{
			owner.Email, privateText, blockedMember.UserID.String(),
			`"votedOptionId"`, `"isOwn":true`, `"savedAt"`, `"followedTopics":[{`, `"collapsedMode":true`,
		},
	}
}

// buildRequests returns a request of operation for each of ownedIDs, in every parameter and property that takes an id.
func (f privacyFixture) buildRequests(operation operation) (requests []apptest.Request) {
	for _, ownedID := range f.ownedIDs {
		for targetType, queue := range map[string]string{"post": "recent", "comment": "hidden", "member": "reported"} {
			values := map[string]string{"targetType": targetType, "queue": queue, "email": f.Author.Email, "title": "Replaced", "text": "Replaced"}
			for _, name := range []string{"id", "postId", "commentId", "memberId", "targetId", "X-Device-Token"} {
				values[name] = ownedID.String()
			}
			request := operation.buildRequest(values)
			body, _ := request.Body.(map[string]any)
			for name := range body {
				if value, ok := values[name]; ok {
					body[name] = value
				}
			}
			requests = append(requests, request)
		}
	}
	return requests
}

// callEveryOperation returns each operation's concatenated response bodies. It calls createToken
// once per operation, because some operations end the session.
func (f privacyFixture) callEveryOperation(t *testing.T, createToken func() string) map[string]string {
	bodiesByOperationID := map[string]string{}
	for _, operation := range listOperations(t) {
		token := createToken()
		for _, request := range f.buildRequests(operation) {
			request.Token = token
			bodiesByOperationID[operation.id] += string(f.SendRequest(t, request).Body)
		}
	}
	require.Contains(t, bodiesByOperationID["getPost"], f.Author.DisplayName)
	return bodiesByOperationID
}

func (f privacyFixture) readOwnerData(t *testing.T) (bodies []string) {
	for _, request := range []apptest.Request{
		{Path: "/v1/me"},
		{Path: "/v1/me/activity"},
		{Path: "/v1/me/blocked-members"},
		{Method: http.MethodPost, Path: "/v1/me/sync", Body: []byte(`{"operations": []}`)},
	} {
		request.Token = f.Author.Token
		response := f.SendRequest(t, request)
		require.Equal(t, http.StatusOK, response.Status)
		bodies = append(bodies, string(response.Body))
	}
	var content []string
	require.NoError(t, f.DB.Raw(`
		SELECT title || status FROM posts WHERE author_id = ?
		UNION ALL SELECT text || status FROM comments WHERE author_id = ? ORDER BY 1`, f.Author.UserID, f.Author.UserID).Scan(&content).Error)
	return append(bodies, content...)
}

func TestNoOperationReturnsPrivateDataOfAnotherMember(t *testing.T) {
	f := newPrivacyFixture(t)
	for caller, createToken := range map[string]func() string{
		"signed out": func() string { return "" },
		"member":     func() string { return f.CreateMember().Token },
	} {
		for operationID, bodies := range f.callEveryOperation(t, createToken) {
			for _, privateValue := range f.privateValues {
				assert.NotContains(t, bodies, privateValue, "%s, %s", operationID, caller)
			}
		}
	}
}

func TestNoOperationReturnsAddressOfMemberToModerator(t *testing.T) {
	f := newPrivacyFixture(t)

	bodiesByOperationID := f.callEveryOperation(t, func() string { return f.Accounts.CreateModerator(t).Token })

	require.Contains(t, bodiesByOperationID["listModerationItems"], f.Author.DisplayName)
	for operationID, bodies := range bodiesByOperationID {
		assert.NotContains(t, bodies, f.Author.Email, operationID)
	}
}

func TestNoOperationChangesDataOfAnotherMember(t *testing.T) {
	f := newPrivacyFixture(t)
	expected := f.readOwnerData(t)

	f.callEveryOperation(t, func() string { return f.CreateMember().Token })

	assert.Equal(t, expected, f.readOwnerData(t))
}
