package catalogstore

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const playerQuery = "SELECT concat_ws('|', id, name, club_id, position) FROM topics WHERE kind = 'player'"

func TestAddTopicCreatesPlayer(t *testing.T) {
	db := newLoadedDatabase(t)

	_, isCreated, err := AddTopic(t.Context(), db, TopicInput{Name: " Emil  Sørby ", ClubID: "Real Madrid", Position: "fw"})

	require.NoError(t, err)
	assert.True(t, isCreated)
	assert.Equal(t, []string{"emil-sorby|Emil Sørby|real-madrid|FW"}, queryStrings(t, db, playerQuery))
}

func TestAddTopicConvertsGeneralTopicWithSameID(t *testing.T) {
	db := newLoadedDatabase(t)
	require.NoError(t, db.Exec("INSERT INTO topics (id, name, kind, search_phrases) VALUES ('emil-sorby', 'emil sorby', 'general', '{}')").Error)

	_, _, err := AddTopic(t.Context(), db, TopicInput{Name: "Emil Sørby", Position: "FW"})

	require.NoError(t, err)
	assert.Equal(t, []string{"emil-sorby|Emil Sørby|FW"}, queryStrings(t, db, playerQuery))
}

func TestAddTopicFindsStoredTopicIgnoringCaseAndAccents(t *testing.T) {
	topicID, isCreated, err := AddTopic(t.Context(), newLoadedDatabase(t), TopicInput{Name: "ATLETICO", Aliases: []string{"Atleti"}})

	require.NoError(t, err)
	assert.False(t, isCreated)
	assert.Equal(t, "atletico-madrid", topicID)
}

func TestAddTopicRejectsInvalidInput(t *testing.T) {
	db := newLoadedDatabase(t)
	for expectedError, input := range map[string]TopicInput{
		"one of the ids atletico-madrid, real-madrid": {Name: "Madrid", Aliases: []string{"Capital"}},
		`topic "real-madrid" exists`:                  {Name: "Real Madrid"},
		`club "la-liga" is not a club's id`:           {Name: "Emil Sørby", ClubID: "la-liga"},
		`position "STRIKER" must be one of`:           {Name: "Emil Sørby", Position: "striker"},
		`alias "" must contain a letter`:              {Name: "Emil Sørby", Aliases: []string{" "}},
		`name "?" must contain a letter`:              {Name: "?"},
		`id "Emil" must be`:                           {Name: "Emil Sørby", ID: "Emil"},
	} {
		t.Run(expectedError, func(t *testing.T) {
			_, _, err := AddTopic(t.Context(), db, input)

			assert.ErrorContains(t, err, expectedError)
		})
	}
}
