package headline_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/catalog"
	"swoop/internal/headline"
	"swoop/internal/headline/headlinetest"
)

func TestAnalyzeFindsPersonInTitle(t *testing.T) {
	testCases := map[string]struct{ language, title, expected string }{
		"surname alone":                   {"en", "Chelsea bid for Brankovic", "Teo Branković"},
		"surname with particles":          {"en", "Van der Hoolt joins Chelsea", "Pieter van der Hoolt"},
		"namesake chosen by club":         {"en", "Chelsea bid for Porto winger Okonjo", "Victor Okonjo"},
		"namesakes without a club":        {"en", "Chelsea bid for Okonjo", "Okonjo"},
		"surname that is a word":          {"en", "Marsh wants to leave Everton", "Jack Marsh"},
		"surname that is a club":          {"en", "Chelsea bid for Torino's Zaragoza", "Sebastiano Zaragoza"},
		"shortened given name":            {"en", "Chelsea bid for Samu Okonjo", "Samuel Okonjo"},
		"unlisted person":                 {"en", "Chelsea bid for Ansel Quillfeather", "Ansel Quillfeather"},
		"unlisted first word":             {"en", "Quillfeather set for Chelsea medical", "Quillfeather"},
		"unlisted with word surname":      {"en", "Chelsea sign Ansel Stone", "Ansel Stone"},
		"unlisted compound surname":       {"en", "Chelsea sign O'Hara-Quill on loan", "O'Hara-Quill"},
		"unlisted in title case":          {"en", "Chelsea Plot Shock Ansel Quillfeather Transfer", "Ansel Quillfeather"},
		"unlisted among nouns":            {"de", "Mainz verpflichtet Abwehrtalent Quellbach", "Quellbach"},
		"unlisted club is no person":      {"en", "Dunmorey sign Quillfeather", "Quillfeather"},
		"quoted reporter":                 {"en", "Hallorann reveals Chelsea bid for Quillfeather", "Quillfeather"},
		"quoted player":                   {"en", "Jack Marsh urges Everton to sign Quillfeather", "Quillfeather"},
		"quoted manager":                  {"en", "Roy Hodgson wants two more signings", ""},
		"appointed manager":               {"en", "Fulham appoint Hodgson", "Roy Hodgson"},
		"unlisted manager":                {"en", "Fulham appoint Ansel Quillfeather as head coach", "Ansel Quillfeather"},
		"replaced player":                 {"en", "Napoli find Brankovic replacement in £30m Quillfeather deal", "Quillfeather"},
		"only a replaced player":          {"en", "Napoli want to sign Brankovic replacement", ""},
		"namesake at the buying club":     {"en", "Lille bid for Porto's Okonjo", "Victor Okonjo"},
		"namesake in women's football":    {"en", "WSL: Chelsea bid for Brankovic", "Brankovic"},
		"only a compared player":          {"en", "Chelsea agree to sign their answer to Brankovic", ""},
		"name after an ordinal":           {"de", "Neustart in der 3. Liga: Quellbach wechselt nach Essen", "Quellbach"},
		"manager with a player's surname": {"en", "Van der Hoolt appointed Fulham head coach", "Van der Hoolt"},
		"first of two deals":              {"en", "Chelsea sign Quillfeather as Brankovic joins Arsenal", "Quillfeather"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, analyzeTitle(t, testCase.language, testCase.title).Person.Name)
		})
	}
}

func TestAnalyzeFindsPersonOfTeaser(t *testing.T) {
	const title = "Arsenal make contact to sign £40m star"
	for name, input := range map[string]headline.Input{
		"in the description": {Title: title, Description: "Teo Branković has a new admirer."},
		"in the slug":        {Title: title, URL: "https://example.com/2026/07/arsenal-brankovic-transfer-123.html?from=rss"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "teo-brankovic", headlinetest.GetAnalyzer(t).Analyze(input).Person.TopicID)
		})
	}
}

func TestAnalyzeIgnoresPlayerInDescriptionOfManagerStory(t *testing.T) {
	input := headline.Input{Title: "Napoli sack head coach", Description: "Teo Branković was dropped for the last game."}

	assert.Zero(t, headlinetest.GetAnalyzer(t).Analyze(input).Person)
}

func TestAnalyzeIgnoresSlugWordWithDigit(t *testing.T) {
	input := headline.Input{Title: "Arsenal make contact to sign £40m star", URL: "https://example.com/arsenal-jack-m252ller-transfer"}

	assert.Zero(t, headlinetest.GetAnalyzer(t).Analyze(input).Person)
}

func TestAnalyzeDoesNotIdentifyPlayerBySurnameThatIsGivenName(t *testing.T) {
	analyzer, err := headline.NewAnalyzer([]catalog.Topic{{ID: "teo-archie", Kind: catalog.TopicKindPlayer, Name: "Teo Archie"}})
	require.NoError(t, err)

	actual := analyzer.Analyze(headline.Input{Title: "Transfer talks open for Archie", IsFromTransferFeed: true})

	assert.Equal(t, headline.Person{Name: "Archie", Surname: "archie"}, actual.Person)
}
