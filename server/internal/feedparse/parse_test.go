package feedparse

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	titleElement = "<title>Varela signs</title>"
	linkElement  = "<link>https://news.example/varela</link>"
	otherItem    = "<title>Ferrante stays</title><link>https://news.example/ferrante</link>"
)

var testOptions = Options{
	FeedURL:   &url.URL{Scheme: "https", Host: "feeds.example", Path: "/football/rss.xml"},
	FetchedAt: time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC),
}

// buildRSS returns a document with one item per element of itemContents.
func buildRSS(itemContents ...string) string {
	return `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/" xmlns:content="http://purl.org/rss/1.0/modules/content/">` +
		"<channel><link>https://home.example/</link><item>" + strings.Join(itemContents, "</item><item>") + "</item></channel></rss>"
}

func parseSingleItem(t *testing.T, body string) Item {
	t.Helper()
	document, err := Parse([]byte(body), testOptions)
	require.NoError(t, err)
	require.Len(t, document.Items, 1)
	return document.Items[0]
}

func TestParseReadsEachFormat(t *testing.T) {
	expected := Item{
		Title: "Varela signs", Description: "Five years.", URL: "https://news.example/varela",
		CanonicalURL: "https://news.example/varela", PublishedAt: time.Date(2027, time.January, 14, 9, 30, 0, 0, time.UTC),
	}
	for format, body := range map[string]string{
		"RSS": buildRSS(titleElement + linkElement + "<description>Five years.</description><pubDate>Thu, 14 Jan 2027 09:30:00 GMT</pubDate>"),
		"Atom": `<feed xmlns="http://www.w3.org/2005/Atom"><entry>` + titleElement + `<link href="https://news.example/varela"/>` +
			"<summary>Five years.</summary><updated>2027-01-14T09:30:00Z</updated></entry></feed>",
		"RDF": `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" ` +
			`xmlns:dc="http://purl.org/dc/elements/1.1/"><channel/><item>` + titleElement + linkElement +
			"<description>Five years.</description><dc:date>2027-01-14T10:30:00+01:00</dc:date></item></rdf:RDF>",
	} {
		t.Run(format, func(t *testing.T) { assert.Equal(t, expected, parseSingleItem(t, body)) })
	}
}

func TestParseDecodesBytes(t *testing.T) {
	for name, testCase := range map[string]struct{ prolog, title, expected string }{
		"byte order mark":   {"\xef\xbb\xbf" + `<?xml version="1.0"?>`, "Koné signs", "Koné signs"},
		"ISO-8859-1":        {`<?xml version="1.0" encoding="ISO-8859-1"?>`, "Kon\xe9 signs", "Koné signs"},
		"Windows-1252":      {`<?xml version="1.0" encoding="windows-1252"?>`, "\x93\x8040m\x94", "“€40m”"},
		"control character": {"", "Koné\x08 signs", "Koné signs"},
		"NUL":               {"", "Koné\x00 signs", "Koné signs"},
		"control reference": {"", "Koné&#8;&#x1F;&#0; signs", "Koné signs"},
	} {
		t.Run(name, func(t *testing.T) {
			item := parseSingleItem(t, testCase.prolog+buildRSS("<title>"+testCase.title+"</title>"+linkElement))

			assert.Equal(t, testCase.expected, item.Title)
		})
	}
}

func TestParseSkipsOnlyTheInvalidItem(t *testing.T) {
	for name, invalidItem := range map[string]string{
		"javascript link": titleElement + "<link>javascript:alert(1)</link>",
		"ftp link":        titleElement + "<link>ftp://news.example/varela</link>",
		"no link":         titleElement + "<guid>1234</guid>",
		"oversized link":  titleElement + "<link>https://news.example/" + strings.Repeat("a", maxURLBytes) + "</link>",
		"no title":        "<title> <b></b> </title>" + linkElement,
		"malformed XML":   "<title>Fee < 40m</title>" + linkElement,
		"invalid UTF-8":   "<title>Kon\xc3</title>" + linkElement,
	} {
		t.Run(name, func(t *testing.T) {
			document, err := Parse([]byte(buildRSS(invalidItem, otherItem)), testOptions)

			require.NoError(t, err)
			require.Len(t, document.Items, 1)
			assert.Equal(t, "Ferrante stays", document.Items[0].Title)
			assert.ErrorContains(t, document.Warnings[0], "item 1 skipped")
		})
	}
}

func TestParseRejectsDocumentThatIsNotAFeed(t *testing.T) {
	completeFeed := buildRSS(otherItem, titleElement+linkElement)
	for name, testCase := range map[string]struct{ body, expected string }{
		"empty":         {" \n", "document is empty"},
		"HTML":          {"<!doctype html><html><body>Maintenance</body></html>", "not RSS"},
		"JSON error":    {`{"error": "quota"}`, "not RSS"},
		"deeply nested": {buildRSS(strings.Repeat("<media:group>", maxStartTagCount)), "more than 150000 elements"},
		"truncated":     {completeFeed[:len(completeFeed)-40], "malformed"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := Parse([]byte(testCase.body), testOptions)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestParseUsesFetchTimeForUnusableDate(t *testing.T) {
	for name, dateElement := range map[string]string{
		"missing":    "",
		"unreadable": "<pubDate>yesterday</pubDate>",
		"oversized":  "<pubDate>2027-01-14" + strings.Repeat(" a", maxDateBytes) + "</pubDate>",
		"future":     "<pubDate>Sat, 16 Jan 2027 09:30:00 GMT</pubDate>",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testOptions.FetchedAt, parseSingleItem(t, buildRSS(titleElement+linkElement+dateElement)).PublishedAt)
		})
	}
}

func TestParseKeepsFirstItemOfOneLinkUnderTwoGUIDs(t *testing.T) {
	item := parseSingleItem(t, buildRSS(titleElement+linkElement+"<guid>1</guid>", "<title>Updated</title>"+linkElement+"<guid>2</guid>"))

	assert.Equal(t, "Varela signs", item.Title)
}

func TestParseUsesPermalinkGUIDWithoutLink(t *testing.T) {
	item := parseSingleItem(t, buildRSS(titleElement+"<guid>https://news.example/42</guid>"))

	assert.Equal(t, "https://news.example/42", item.URL)
}

func TestParseResolvesRelativeLinkAgainstChannelLinkWithoutFeedURL(t *testing.T) {
	document, err := Parse([]byte(buildRSS(titleElement+"<link>/varela</link>")), Options{})

	require.NoError(t, err)
	assert.Equal(t, "https://home.example/varela", document.Items[0].URL)
}

func TestParseUsesContentWithoutDescription(t *testing.T) {
	item := parseSingleItem(t, buildRSS(titleElement+linkElement+"<content:encoded><![CDATA[<p>Five years.</p>]]></content:encoded>"))

	assert.Equal(t, "Five years.", item.Description)
}
