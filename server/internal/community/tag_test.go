package community_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/community/communitytest"
)

func TestTagTextResolvesToExistingTopic(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	for text, expectedTopicID := range map[string]string{
		"  ATLETICO   eastside ": "eastside",
		"#The Herons":            "eastside",
		"varela":                 "test-player",
	} {
		assert.Equal(t, expectedTopicID, fixture.Author.CreateTag(fixture.CreateCluster(), text).Items[0].Topic.ID, text)
	}
}

func TestAmbiguousTagTextPrefersTopicOfCluster(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	assert.Equal(t, "northside", fixture.Author.CreateTag(fixture.CreateCluster(), "Rovers").Items[0].Topic.ID)
}

func TestUnmatchedTagTextBecomesGeneralTopicAsTyped(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	for _, text := range verbatimTexts {
		actual := fixture.Author.CreateTag(fixture.CreateCluster(), text).Items[0].Topic

		assert.Equal(t, api.Topic{ID: actual.ID, Name: text, Kind: "general"}, actual)
	}
}

func TestGeneralTopicIsNotListedInTopics(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	fixture.Author.CreateTag(fixture.CreateCluster(), "Panic buy")

	assert.Empty(t, apptest.DecodeBody[api.TopicPage](t, fixture.Anonymous.SendGet("/v1/topics?q=panic+buy")).Items)
}

func TestSpellingsOfOneTagAreCountedTogether(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	topic := fixture.Author.CreateTag(cluster, "Panic buy").Items[0].Topic

	fixture.Reader.CreateTag(cluster, "panic-BUY!")

	assert.Equal(t, []api.Tag{{Topic: topic, MemberCount: 2}}, fixture.Anonymous.ListTags(cluster))
}

func TestListTagsPutsOwnTagsFirst(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	fixture.Author.CreateTag(cluster, "Bargain")

	tags := fixture.Reader.CreateTag(cluster, "Overpriced").Items

	assert.Equal(t, []bool{true, false}, communitytest.MapItems(tags, func(tag api.Tag) bool { return tag.IsOwn }))
}

func TestCreateTagRejectsSameTopicTwice(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()
	fixture.Author.CreateTag(cluster, "The Herons")

	response := fixture.Author.SendTag(cluster, api.TagInput{TopicID: new("eastside")})

	assert.Equal(t, "already_tagged", apptest.DecodeError(t, response, http.StatusConflict).Code)
}

func TestCreateTagRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	cluster := fixture.CreateCluster()

	for expectedMessage, input := range map[string]api.TagInput{
		"At least 2 characters":                  {},
		"At most 40 characters":                  {Text: new(strings.Repeat("x", 41))},
		"Use at least one letter or number":      {Text: new("🔥🔥")},
		"Please remove the offensive language":   {Text: new("Bullshit")},
		"This topic doesn't exist":               {TopicID: new("unknown")},
		"Choose a topic or type a tag, not both": {TopicID: new("eastside"), Text: new("Bargain")},
	} {
		assert.Equal(t, expectedMessage, apptest.DecodeError(t, fixture.Author.SendTag(cluster, input), http.StatusBadRequest).Message)
	}
}

func TestCreateTagLeavesClusterTopicsUnchanged(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)

	fixture.Author.CreateTag(fixture.CreateCluster(), "The Herons")

	assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM clusters WHERE 'eastside' = ANY(topic_ids)"))
}

func TestClusterDeletionCascadesToTags(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Author.CreateTag(fixture.CreateCluster(), "Bargain")

	require.NoError(t, fixture.DB.Exec("DELETE FROM clusters").Error)

	assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM tags"))
}

func TestClusterDeletionKeepsMemberTagCount(t *testing.T) {
	t.Parallel()
	fixture := communitytest.NewFixture(t)
	fixture.Author.CreateTag(fixture.CreateCluster(), "Bargain")

	require.NoError(t, fixture.DB.Exec("DELETE FROM clusters").Error)

	assert.Equal(t, 1, fixture.Author.GetActivity().TagCount)
}
