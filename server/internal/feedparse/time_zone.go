package feedparse

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"
	"time"
	_ "time/tzdata" // Sources' time zones must load on a host without a zone database.
)

const (
	secondsPerHour = 3600
	maxOffsetHours = 14
)

// offsetHoursByAbbreviation holds the zone abbreviations of the catalogue's countries and languages.
var offsetHoursByAbbreviation = map[string]int{
	"gmt": 0, "wet": 0, "wez": 0,
	"bst": 1, "west": 1, "wesz": 1, "cet": 1, "mez": 1, "met": 1,
	"cest": 2, "mesz": 2, "mest": 2, "eet": 2,
	"eest": 3, "msk": 3, "trt": 3,
	"brt": -3, "edt": -4, "est": -5, "cdt": -5, "cst": -6, "mdt": -6, "mst": -7, "pdt": -7, "pst": -8,
}

var (
	offsetPattern = regexp.MustCompile(`^[a-z\s(.,]*([+-])(\d{1,2}):?(\d{2})?\b`)
	// clockSuffixPattern matches the words for "o'clock".
	clockSuffixPattern = regexp.MustCompile(`^\s*(?:uhr|uur|horas|hrs|hs|h)\b`)
)

// LoadTimeZone returns the value of Options.TimeZone for an IANA zone name: nil when name is empty.
func LoadTimeZone(name string) (*time.Location, error) {
	if name == "" {
		return nil, nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || location == time.Local {
		return nil, fmt.Errorf("time zone %q is not an IANA name such as Europe/London", name)
	}
	return location, nil
}

// cutTimeZone reads the zone from the text that follows a time of day. The remainder can hold the
// year or the whole date. ok is false when the zone is unknown.
func (parser dateParser) cutTimeZone(text string) (location *time.Location, remainder string, ok bool) {
	text = clockSuffixPattern.ReplaceAllString(text, "")
	if match := offsetPattern.FindStringSubmatch(text); match != nil {
		hours, minutes := parseDigits(match[2]), parseDigits(match[3])
		offsetSeconds := hours*secondsPerHour + minutes*60
		if match[1] == "-" {
			offsetSeconds = -offsetSeconds
		}
		return time.FixedZone("", offsetSeconds), text[len(match[0]):], hours <= maxOffsetHours && minutes < 60
	}

	abbreviation := alphabeticPattern.FindString(text)
	offsetHours, isKnown := offsetHoursByAbbreviation[abbreviation]
	switch {
	case parser.isUTC(abbreviation):
		return time.UTC, text, true
	case isKnown:
		return cmp.Or(parser.timeZone, time.FixedZone("", offsetHours*secondsPerHour)), text, true
	default:
		hasNoZone := abbreviation == "" || findMonth(text) != 0
		return cmp.Or(parser.timeZone, time.UTC), text, hasNoZone || parser.timeZone != nil
	}
}

// isUTC reports whether abbreviation denotes UTC whatever the source's zone. "GMT" does not when it
// is that zone's own winter abbreviation, which a publisher may write all year.
func (parser dateParser) isUTC(abbreviation string) bool {
	if abbreviation == "gmt" && parser.timeZone != nil {
		winterAbbreviation, _ := time.Date(2020, time.January, 1, 0, 0, 0, 0, parser.timeZone).Zone()
		return !strings.EqualFold(winterAbbreviation, abbreviation)
	}
	return abbreviation == "z" || abbreviation == "ut" || abbreviation == "utc"
}
