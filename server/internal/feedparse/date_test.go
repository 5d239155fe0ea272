package feedparse

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// assertDates checks that parser reads each key as its value, a UTC time in the time.DateTime layout.
func assertDates(t *testing.T, parser dateParser, expectedByValue map[string]string) {
	t.Helper()
	for value, expected := range expectedByValue {
		actual, err := parser.parseDate(value)
		if assert.NoError(t, err) {
			assert.Equal(t, expected, actual.Format(time.DateTime), value)
		}
	}
}

func newZonedParser(t *testing.T, timeZoneName string) dateParser {
	t.Helper()
	timeZone, err := LoadTimeZone(timeZoneName)
	require.NoError(t, err)
	return dateParser{timeZone: timeZone}
}

func TestParseDateReadsZones(t *testing.T) {
	assertDates(t, dateParser{}, map[string]string{
		"Thu, 27 Aug 2026 10:00:00 BST":          "2026-08-27 09:00:00",
		"Thu, 27 Aug 2026 10:00:00 CEST":         "2026-08-27 08:00:00",
		"Thu, 27 Aug 2026 10:00:00 MESZ":         "2026-08-27 08:00:00",
		"Thu, 27 Aug 2026 10:00:00 EST":          "2026-08-27 15:00:00",
		"Thu, 27 Aug 2026 10:00:00 GMT+2":        "2026-08-27 08:00:00",
		"Thu, 27 Aug 2026 10:00:00 UTC-03:30":    "2026-08-27 13:30:00",
		"Thu, 27 Aug 2026 10:00:00 +200":         "2026-08-27 08:00:00",
		"Thu, 27 Aug 2026 10:00:00 +0200 (CEST)": "2026-08-27 08:00:00",
		"Thu, 27 Aug 2026 10:00:00":              "2026-08-27 10:00:00",
	})
}

func TestParseDateIgnoresHostTimeZone(t *testing.T) {
	hostTimeZone := time.Local
	t.Cleanup(func() { time.Local = hostTimeZone })
	time.Local = time.FixedZone("BST", 6*secondsPerHour)

	assertDates(t, dateParser{}, map[string]string{
		"27 Aug 2026 10:00 BST": "2026-08-27 09:00:00",
		"27 Aug 2026 10:00":     "2026-08-27 10:00:00",
	})
}

func TestParseDateAppliesSourceTimeZoneToAbbreviationOrMissingOffset(t *testing.T) {
	assertDates(t, newZonedParser(t, "America/New_York"), map[string]string{
		"27 Aug 2026 10:00 EST": "2026-08-27 14:00:00",
		"27 Jan 2026 10:00 EST": "2026-01-27 15:00:00",
		"27 Aug 2026 10:00 ET":  "2026-08-27 14:00:00",
		"2026-08-27T10:00:00":   "2026-08-27 14:00:00",
	})
}

func TestParseDatePrefersExplicitOffsetToSourceTimeZone(t *testing.T) {
	assertDates(t, newZonedParser(t, "America/New_York"), map[string]string{
		"27 Aug 2026 10:00 +0200": "2026-08-27 08:00:00",
		"27 Aug 2026 10:00 GMT":   "2026-08-27 10:00:00",
		"2026-08-27T10:00:00Z":    "2026-08-27 10:00:00",
	})
}

func TestParseDateReadsGMTAsLocalTimeOfBritishSource(t *testing.T) {
	assertDates(t, newZonedParser(t, "Europe/London"), map[string]string{"27 Aug 2026 10:00 GMT": "2026-08-27 09:00:00"})
}

func TestParseDateReadsCatalogLanguages(t *testing.T) {
	assertDates(t, dateParser{}, map[string]string{
		"mar, 05 ene 2027 10:00:00 +0100":            "2027-01-05 09:00:00",
		"martes, 3 de marzo de 2026 10:00 h":         "2026-03-03 10:00:00",
		"mar, 09 giu 2026 10:00:00 +0200":            "2026-06-09 08:00:00",
		"Dienstag, 3. März 2026, 10:00 Uhr MEZ":      "2026-03-03 09:00:00",
		"Di, 01 Dez 2026 10:00:00 +0100":             "2026-12-01 09:00:00",
		"mar., 14 juil. 2026 10:00:00 +0200":         "2026-07-14 08:00:00",
		"samedi 1er août 2026 à 10h30":               "2026-08-01 10:30:00",
		"terça-feira, 6 de outubro de 2026 10:00:00": "2026-10-06 10:00:00",
		"ma, 02 mrt 2026 10:00:00 +0100":             "2026-03-02 09:00:00",
	})
}

func TestParseDateReadsLayouts(t *testing.T) {
	assertDates(t, dateParser{}, map[string]string{
		"2026-08-27T10:00:05.123+02:00": "2026-08-27 08:00:05",
		"2026/08/27 10:00":              "2026-08-27 10:00:00",
		"20260827T100005Z":              "2026-08-27 10:00:05",
		"2026-08-27":                    "2026-08-27 00:00:00",
		"07.08.2026 10:00":              "2026-08-07 10:00:00",
		"07/08/2026 - 10:00":            "2026-08-07 10:00:00",
		"08/27/2026 10:00":              "2026-08-27 10:00:00",
		"August 27th, 2026 1:05 PM EDT": "2026-08-27 17:05:00",
		"Aug 27, 2026 12:05 a.m.":       "2026-08-27 00:05:00",
		"Thu Aug 27 10:00:00 CEST 2026": "2026-08-27 08:00:00",
		"Thursday, 27-Aug-26 10:00 GMT": "2026-08-27 10:00:00",
		"10:00, 27 August 2026":         "2026-08-27 10:00:00",
		"1787824800":                    "2026-08-27 10:00:00",
	})
}

func TestParseReadsMonthFirstInAmericanFeed(t *testing.T) {
	item := parseSingleItem(t, "<rss><channel><language>en-us</language><item>"+titleElement+linkElement+
		"<pubDate>07/08/2026 10:00</pubDate></item></channel></rss>")

	assert.Equal(t, time.July, item.PublishedAt.Month())
}

func TestParseDateRejectsInvalidDates(t *testing.T) {
	for _, value := range []string{
		"31 Feb 2026 10:00 GMT",
		"27 Aug 2026 25:00 GMT",
		"27 Aug 2026 10:00 XYZT",
		"27 Aug 2026 10:00 +9900",
		"27 Aug 10:00 GMT",
		"Thu, 01 Jan 1970 00:00:00 +0000",
	} {
		_, err := dateParser{}.parseDate(value)

		assert.ErrorContains(t, err, value)
	}
}
