package feedparse

import (
	"strings"
	"testing"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func assertStorableText(t *testing.T, text string) {
	t.Helper()
	assert.True(t, utf8.ValidString(text), "%q is not valid UTF-8", text)
	assert.NotContains(t, text, "\x00")
}

func FuzzParse(f *testing.F) {
	f.Add(buildRSS(titleElement + linkElement + buildDescription(`<img src="/a.jpg">Text`) + "<pubDate>14 Jan 2027 09:30 CET</pubDate>"))
	f.Add(buildRSS("<title>a < b</title>", otherItem))
	f.Add(`<feed><entry><title type="html">a</title><link href="/a?b=c"/></entry></feed>`)
	f.Fuzz(func(t *testing.T, body string) {
		document, err := Parse([]byte(body), testOptions)
		if err != nil {
			assert.Empty(t, document.Items)
		}
		for _, item := range document.Items {
			assertStorableText(t, item.Title+item.Description+item.URL+item.ImageURL)
			assert.NotEmpty(t, item.Title)
			assert.LessOrEqual(t, utf8.RuneCountInString(item.Description), maxDescriptionLength)
			assert.Regexp(t, `^https?://`, item.URL)
			assert.False(t, item.PublishedAt.After(testOptions.FetchedAt))
		}
	})
}

func FuzzConvertToPlainText(f *testing.F) {
	f.Add("<p>Kon&eacute;&nbsp;: &amp;lt;b&amp;gt;signs\x00</p>")
	f.Fuzz(func(t *testing.T, markup string) {
		text := convertToPlainText(markup)

		assertStorableText(t, text)
		assert.Equal(t, strings.TrimSpace(text), text)
		assert.NotContains(t, text, "  ")
		assert.False(t, strings.ContainsFunc(text, unicode.IsControl))
	})
}

func FuzzParseDate(f *testing.F) {
	f.Add("mar., 14 juil. 2026 10:00:00 GMT+2")
	f.Add("2026-08-27T10:00:05.123Z")
	f.Fuzz(func(t *testing.T, value string) {
		instant, err := dateParser{}.parseDate(value)
		if err != nil || instant.Year() <= minYear || instant.Year() > 9999 {
			return
		}
		reparsed, err := dateParser{}.parseDate(instant.Format(time.RFC1123Z))

		require.NoError(t, err)
		assert.Equal(t, instant, reparsed)
	})
}

func FuzzCanonicalizeURL(f *testing.F) {
	f.Add("http://www.News.example:80/koné/?b=2&utm_source=x&a=1#top")
	f.Fuzz(func(t *testing.T, link string) {
		parsed, err := resolveHTTPURL(nil, link)
		if err != nil {
			return
		}
		canonical := canonicalizeURL(*parsed)

		assert.Equal(t, canonical, canonicalizeURL(*removeTracking(*parsed)))
	})
}
