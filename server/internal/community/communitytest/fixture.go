// Package communitytest drives the community's HTTP API in tests.
package communitytest

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community"
	"swoop/internal/feed/feedtest"
	"swoop/internal/realtime/realtimetest"
)

// ClusterTitle is the title of the article in every cluster of CreateCluster.
const ClusterTitle = "Northside agree a fee for Tiago Varela"

const insertCatalogSQL = `
	INSERT INTO topics (id, name, kind, search_phrases, popularity_rank) VALUES
		('eastside', 'Atlético Eastside', 'club', '{atletico eastside,the herons,rovers}', 1),
		('northside', 'Northside Rovers', 'club', '{northside rovers,rovers}', 2),
		('test-player', 'Tiago Varela', 'player', '{tiago varela}', 1)`

// Fixture is a server with the clubs "eastside" and "northside", and one client per role.
type Fixture struct {
	*apptest.Server
	Author, Reader, Moderator, Anonymous *Client

	t testing.TB
}

// NewFixture starts a server on a new database.
func NewFixture(t testing.TB) *Fixture {
	t.Helper()
	server := apptest.NewServer(t)
	require.NoError(t, server.DB.Exec(insertCatalogSQL).Error)
	fixture := &Fixture{Server: server, t: t}
	fixture.Author, fixture.Reader = fixture.CreateMember(), fixture.CreateMember()
	fixture.Moderator = &Client{Member: server.Accounts.CreateModerator(t), t: t, server: server}
	fixture.Anonymous = &Client{t: t, server: server}
	return fixture
}

// CreateMember returns a client that is signed in as a new member.
func (f *Fixture) CreateMember() *Client {
	return &Client{Member: f.Accounts.CreateMember(f.t), t: f.t, server: f.Server}
}

// CreateCluster inserts a cluster about "test-player" and "northside".
func (f *Fixture) CreateCluster() community.Target {
	f.t.Helper()
	input := feedtest.Cluster{Title: ClusterTitle, PublishedAt: f.Clock.Now(), TopicIDs: []string{"test-player", "northside"}}
	return community.Target{ClusterID: new(feedtest.CreateCluster(f.t, f.DB, input))}
}

// JoinRoom opens a WebSocket in the room of target.
func (f *Fixture) JoinRoom(target community.Target) *realtimetest.Client {
	return realtimetest.Connect(f.t, f.URL, target.FormatRoom())
}

// QueryInt returns the single integer that query selects.
func (f *Fixture) QueryInt(query string) int {
	f.t.Helper()
	var value int
	require.NoError(f.t, f.DB.Raw(query).Row().Scan(&value))
	return value
}

// BuildStory returns a valid story with a new id.
func BuildStory() api.PostInput {
	return api.PostInput{ID: uuid.New(), Type: api.PostTypeStory, Title: "We need a left back"}
}

// BuildPoll returns a valid poll with three options and a new id.
func BuildPoll() api.PostInput {
	return api.PostInput{ID: uuid.New(), Type: api.PostTypePoll, Title: "Is the fee fair?", Options: &[]string{"Bargain", "About right", "Overpriced"}}
}

// BuildComment returns a comment on target with a new id.
func BuildComment(target community.Target, text string) api.CommentInput {
	return api.CommentInput{ID: uuid.New(), TargetType: api.CommentTargetType(target.Type()), TargetID: target.FormatID(), Text: text}
}

// GetTarget returns post as the target of comments.
func GetTarget(post api.Post) community.Target {
	return community.Target{PostID: &post.ID}
}

// GetVoteCounts returns the vote count of each option.
func GetVoteCounts(options []api.PollOption) []int {
	return MapItems(options, func(option api.PollOption) int { return option.VoteCount })
}

// GetBadgeIDs returns the id of each badge.
func GetBadgeIDs(badges []api.Badge) []string {
	return MapItems(badges, func(badge api.Badge) string { return badge.ID })
}

// GetPostIDs returns the id of each post.
func GetPostIDs(posts ...api.Post) []uuid.UUID {
	return MapItems(posts, func(post api.Post) uuid.UUID { return post.ID })
}

// MapItems returns getValue of each item.
func MapItems[Item, Value any](items []Item, getValue func(Item) Value) (values []Value) {
	for _, item := range items {
		values = append(values, getValue(item))
	}
	return values
}

// SendConcurrently calls sendRequest from requestCount goroutines at once, and counts the responses by status.
func SendConcurrently(requestCount int, sendRequest func(index int) apptest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = sendRequest(index).Status })
	}
	requests.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
