package topic_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/catalog"
	"swoop/internal/catalogstore"
	"swoop/internal/database/databasetest"
	"swoop/internal/pagination"
	"swoop/internal/topic"
)

func newService(t *testing.T) *topic.Service {
	db := databasetest.New(t)
	content, err := catalog.Load()
	require.NoError(t, err)
	require.NoError(t, catalogstore.Load(t.Context(), db, content))
	require.NoError(t, db.Exec("INSERT INTO topics (id, name, kind, search_phrases) VALUES ('bargain', 'Bargain', 'general', '{bargain}')").Error)
	return topic.NewService(db)
}

func listTopics(t *testing.T, service *topic.Service, filter topic.Filter, request pagination.Request) pagination.Page[topic.Topic] {
	page, err := service.ListTopics(t.Context(), filter, request)
	require.NoError(t, err)
	return page
}

func TestListTopicsRanksIntendedTopicFirst(t *testing.T) {
	service := newService(t)
	for searchText, expectedID := range map[string]string{
		"mbappe":      "kylian-mbappe",
		"MBAPPÉ":      "kylian-mbappe",
		"spurs":       "tottenham",
		" Man.  Utd ": "manchester-united",
		"odeg":        "martin-odegaard",
		"real":        "real-madrid",
		"la liga":     "laliga",
	} {
		t.Run(searchText, func(t *testing.T) {
			page := listTopics(t, service, topic.Filter{SearchText: searchText}, pagination.Request{Limit: 1})

			require.NotEmpty(t, page.Items)
			assert.Equal(t, expectedID, page.Items[0].ID)
		})
	}
}

func TestListTopicsTreatsWildcardsAsText(t *testing.T) {
	assert.Empty(t, listTopics(t, newService(t), topic.Filter{SearchText: "%_"}, pagination.Request{Limit: 1}).Items)
}

func TestListTopicsOmitsGeneralTopics(t *testing.T) {
	assert.Empty(t, listTopics(t, newService(t), topic.Filter{SearchText: "bargain"}, pagination.Request{Limit: 1}).Items)
}

func TestListTopicsContinuesFromCursor(t *testing.T) {
	service, filter := newService(t), topic.Filter{Kind: "league"}
	expected := listTopics(t, service, filter, pagination.Request{Limit: 10}).Items[5:]
	cursor := listTopics(t, service, filter, pagination.Request{Limit: 5}).NextCursor

	assert.Equal(t, expected, listTopics(t, service, filter, pagination.Request{Limit: 5, Cursor: *cursor}).Items)
}

func TestGetTopicIncludesLeagueName(t *testing.T) {
	club, err := newService(t).GetTopic(t.Context(), "arsenal")

	require.NoError(t, err)
	assert.Equal(t, new("Premier League"), club.LeagueName)
}

func TestGetTopicRejectsUnknownID(t *testing.T) {
	_, err := topic.NewService(databasetest.New(t)).GetTopic(t.Context(), "unknown")

	assert.ErrorIs(t, err, topic.ErrNotFound)
}
