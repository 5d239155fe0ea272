package headline_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/headline"
	"swoop/internal/headline/headlinetest"
)

func TestAnalyzeFindsPersonInTitle(t *testing.T) {
	testCases := map[string]struct{ language, title, expected string }{
		"surname alone":              {"en", "Chelsea bid for Brankovic", "Teo Branković"},
		"surname with particles":     {"en", "Van der Hoolt joins Chelsea", "Pieter van der Hoolt"},
		"namesake chosen by club":    {"en", "Chelsea bid for Porto winger Okonjo", "Victor Okonjo"},
		"namesakes without a club":   {"en", "Chelsea bid for Okonjo", "Okonjo"},
		"surname that is a word":     {"en", "Marsh wants to leave Everton", "Jack Marsh"},
		"surname that is a club":     {"en", "Chelsea bid for Torino's Zaragoza", "Sebastiano Zaragoza"},
		"shortened given name":       {"en", "Chelsea bid for Samu Okonjo", "Samuel Okonjo"},
		"unlisted person":            {"en", "Chelsea bid for Ansel Quillfeather", "Ansel Quillfeather"},
		"unlisted first word":        {"en", "Quillfeather set for Chelsea medical", "Quillfeather"},
		"unlisted with word surname": {"en", "Chelsea sign Ansel Stone", "Ansel Stone"},
		"unlisted compound surname":  {"en", "Chelsea sign O'Hara-Quill on loan", "O'Hara-Quill"},
		"unlisted in title case":     {"en", "Chelsea Plot Shock Ansel Quillfeather Transfer", "Ansel Quillfeather"},
		"unlisted among nouns":       {"de", "Mainz verpflichtet Abwehrtalent Quellbach", "Quellbach"},
		"unlisted club is no person": {"en", "Dunmorey sign Quillfeather", "Quillfeather"},
		"quoted reporter":            {"en", "Hallorann reveals Chelsea bid for Quillfeather", "Quillfeather"},
		"quoted player":              {"en", "Jack Marsh urges Everton to sign Quillfeather", "Quillfeather"},
		"quoted manager":             {"en", "Roy Hodgson wants two more signings", ""},
		"appointed manager":          {"en", "Fulham appoint Hodgson", "Roy Hodgson"},
		"unlisted manager":           {"en", "Fulham appoint Ansel Quillfeather as head coach", "Ansel Quillfeather"},
		"replaced player":            {"en", "Napoli find Brankovic replacement in £30m Quillfeather deal", "Quillfeather"},
		"only a replaced player":     {"en", "Napoli want to sign Brankovic replacement", ""},
		"first of two deals":         {"en", "Chelsea sign Quillfeather as Brankovic joins Arsenal", "Quillfeather"},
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
