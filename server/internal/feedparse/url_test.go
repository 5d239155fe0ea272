package feedparse

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var linkGenerator = rapid.StringMatching(`https?://(www\.){0,2}[a-zA-Z]{1,5}\.example(:80|:443|:8080)?` +
	`(/([a-zA-Zé.]|%2F|%2E|%25|%C3%A9){0,4}){0,3}\?((id|page|utm_source|rss)(=[a-z0-9+]{0,3})?&){0,4}`)

func canonicalizeLink(t require.TestingT, link string) string {
	parsed, err := resolveHTTPURL(nil, link)
	require.NoError(t, err)
	return canonicalizeURL(*parsed)
}

func TestParseNormalizesLink(t *testing.T) {
	for link, expected := range map[string]string{
		"https://news.example/a?utm_source=rss&amp;id=7&amp;at_medium=RSS": "https://news.example/a?id=7",
		"https://news.example/a?z=1&amp;amp;b=2":                           "https://news.example/a?z=1&b=2",
		"http://news.example/a?rss":                                        "http://news.example/a",
		"https://news.example/a#xtor=RSS-3":                                "https://news.example/a",
		"\n HTTPS://News.Example/Varela signs ":                            "https://news.example/Varela%20signs",
		"https://news.example/100%-done":                                   "https://news.example/100%25-done",
		"https://editor:secret@news.example/a":                             "https://news.example/a",
		"/news/a":                                                          "https://feeds.example/news/a",
		"a.html":                                                           "https://feeds.example/football/a.html",
		"//news.example/a":                                                 "https://news.example/a",
	} {
		t.Run(link, func(t *testing.T) {
			assert.Equal(t, expected, parseSingleItem(t, buildRSS(titleElement+"<link>"+link+"</link>")).URL)
		})
	}
}

func TestCanonicalizeURLMergesSpellingsOfOneLink(t *testing.T) {
	for _, link := range []string{
		"http://news.example/koné?a=1&b=2",
		"https://www.news.example:443/koné/?a=1&b=2",
		"https://news.example/kon%c3%a9?b=2&a=1",
		"https://news.example/koné?a=1&UTM_Campaign=x&b=2&fbclid=y#comments",
	} {
		assert.Equal(t, "https://news.example/kon%C3%A9?a=1&b=2", canonicalizeLink(t, link), link)
	}
}

func TestCanonicalizeURLDistinguishesContentParameters(t *testing.T) {
	assert.NotEqual(t, canonicalizeLink(t, "https://news.example/story?id=1"), canonicalizeLink(t, "https://news.example/story?id=2"))
}

func TestCanonicalizeURLIsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		canonical := canonicalizeLink(t, linkGenerator.Draw(t, "link"))

		assert.Equal(t, canonical, canonicalizeLink(t, canonical))
	})
}

func TestCanonicalizeURLIgnoresAppendedTracking(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		link := linkGenerator.Draw(t, "link")

		assert.Equal(t, canonicalizeLink(t, link), canonicalizeLink(t, link+"utm_medium=feed#top"))
	})
}
