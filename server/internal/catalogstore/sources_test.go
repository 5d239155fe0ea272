package catalogstore

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAddSourceFeedNormalizesNewSource(t *testing.T) {
	db := newLoadedDatabase(t)

	err := AddSourceFeed(t.Context(), db, SourceFeedInput{SourceID: "beta", URL: " HTTPS://www.Beta.example/rss ", Name: " Beta  Sport", Language: "IT"})

	require.NoError(t, err)
	actual := sourceRow{ID: "beta"}
	require.NoError(t, db.Take(&actual).Error)
	assert.Equal(t, sourceRow{ID: "beta", Name: "Beta Sport", Domain: "beta.example", Language: "it"}, actual)
}

func TestAddSourceFeedRejectsInvalidInput(t *testing.T) {
	const feedURL = "https://beta.example/rss"
	db := newLoadedDatabase(t)
	for expectedError, input := range map[string]SourceFeedInput{
		"not an absolute http(s) URL":  {SourceID: "alpha", URL: "beta.example/rss"},
		"user name or password":        {SourceID: "alpha", URL: "https://editor:secret@beta.example/rss"},
		"already has the feed":         {SourceID: "beta", URL: "https://alpha.example/rss.xml", Name: "Beta", Language: "en"},
		`source "alpha" exists`:        {SourceID: "alpha", URL: feedURL, Name: "Renamed"},
		`name "" must contain`:         {SourceID: "beta", URL: feedURL, Language: "en"},
		`language "tr" must be one of`: {SourceID: "beta", URL: feedURL, Name: "Beta", Language: "tr"},
		"not an IANA name":             {SourceID: "beta", URL: feedURL, Name: "Beta", Language: "en", TimeZone: "London"},
	} {
		t.Run(expectedError, func(t *testing.T) {
			assert.ErrorContains(t, AddSourceFeed(t.Context(), db, input), expectedError)
		})
	}
}
