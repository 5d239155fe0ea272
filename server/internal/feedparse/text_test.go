package feedparse

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseConvertsMarkupToPlainText(t *testing.T) {
	for name, testCase := range map[string]struct{ markup, expected string }{
		"CDATA":                   {"<![CDATA[<b>Var</b>ela signs]]>", "Varela signs"},
		"escaped CDATA":           {"&lt;![CDATA[Varela signs]]&gt;", "Varela signs"},
		"escaped tags":            {"&lt;p&gt;Varela&lt;/p&gt;&lt;p&gt;signs&lt;/p&gt;", "Varela signs"},
		"doubly escaped tags":     {"&amp;lt;em&amp;gt;Varela&amp;lt;/em&amp;gt; signs", "Varela signs"},
		"doubly escaped entities": {"Brighton &amp;amp; Hove&amp;#8217;s &amp;pound;5m", "Brighton & Hove’s £5m"},
		"bare ampersand":          {"Q&A on Varela", "Q&A on Varela"},
		"comparison signs":        {"Fee &lt; £40m, wages &gt; £1m", "Fee < £40m, wages > £1m"},
		"script":                  {"<![CDATA[<script>track()</script>Varela signs]]>", "Varela signs"},
		"whitespace":              {"\n  Varela \t&nbsp;signs\r\n", "Varela signs"},
		"French punctuation":      {"Mercato\u00a0: Varela\u00a0signe", "Mercato\u00a0: Varela signe"},
		"invisible characters":    {"Va\u00adre\u200bla", "Varela"},
		"decomposed accent":       {"Kone\u0301", "Koné"},
	} {
		t.Run(name, func(t *testing.T) {
			item := parseSingleItem(t, buildRSS(linkElement+"<title>"+testCase.markup+"</title><description>"+testCase.markup+"</description>"))

			assert.Equal(t, testCase.expected, item.Title)
			assert.Equal(t, testCase.expected, item.Description)
		})
	}
}

func TestParseTruncatesOversizedDescriptionBetweenWords(t *testing.T) {
	item := parseSingleItem(t, buildRSS(titleElement+linkElement+"<description>"+strings.Repeat("négocié ", 100_000)+"</description>"))

	assert.Equal(t, strings.Repeat("négocié ", 36)+"négocié…", item.Description)
}

func TestParseTruncatesOversizedTitleWithoutSpaces(t *testing.T) {
	item := parseSingleItem(t, buildRSS(linkElement+"<title>"+strings.Repeat("é", 5000)+"</title>"))

	assert.Equal(t, strings.Repeat("é", 299)+"…", item.Title)
}
