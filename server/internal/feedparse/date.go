package feedparse

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"swoop/internal/textfold"
)

// minYear rejects the zero dates (0001, 1970) that publishing systems write for "unknown".
const minYear = 1995

const maxDateBytes = 200

// monthNames holds, per month, the folded names in English, Spanish, Italian, German, French,
// Portuguese and Dutch, and the abbreviations that are not a prefix of a name.
var monthNames = [12][]string{
	{"january", "enero", "gennaio", "januar", "janner", "janvier", "janeiro", "januari"},
	{"february", "febrero", "febbraio", "februar", "fevrier", "fevereiro", "februari"},
	{"march", "marzo", "marz", "maerz", "mrz", "mars", "marco", "maart", "mrt"},
	{"april", "abril", "aprile", "avril"},
	{"may", "mayo", "maggio", "mai", "maio", "mei"},
	{"june", "junio", "giugno", "juni", "juin", "junho"},
	{"july", "julio", "luglio", "juli", "juillet", "julho"},
	{"august", "agosto", "aout", "augustus"},
	{"september", "septiembre", "settembre", "septembre", "setembro"},
	{"october", "octubre", "ottobre", "oktober", "octobre", "outubro"},
	{"november", "noviembre", "novembre", "novembro"},
	{"december", "diciembre", "dicembre", "dezember", "decembre", "dezembro"},
}

// The patterns match folded text.
var (
	clockPattern      = regexp.MustCompile(`(\d{1,2})[:h](\d{2})(?::(\d{2})(?:[.,]\d+)?)?(?:\s*([ap])\.?\s?m\b)?`)
	compactISOPattern = regexp.MustCompile(`^(\d{4})(\d{2})(\d{2})t(\d{2})(\d{2})(\d{2})`)
	unixTimePattern   = regexp.MustCompile(`^(1\d{9})(?:\d{3})?$`)
	yearFirstPattern  = regexp.MustCompile(`\b(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})`)
	yearLastPattern   = regexp.MustCompile(`\b(\d{1,2})([-/.])(\d{1,2})[-/.](\d{4}|\d{2})`)
	numberPattern     = regexp.MustCompile(`\d+`)
	alphabeticPattern = regexp.MustCompile(`[a-z]+`)
)

// dateParser reads publishers' dates. gofeed's own result is not used: it reads only English,
// takes an unknown zone abbreviation as UTC, and cannot apply a source's time zone.
type dateParser struct {
	// timeZone is the source's zone, or nil.
	timeZone *time.Location
	// isMonthFirst reads 01/02/2027 as 2 January instead of 1 February.
	isMonthFirst bool
}

// parseDate returns the instant that value denotes, in UTC and in whole seconds.
func (parser dateParser) parseDate(value string) (time.Time, error) {
	if len(value) > maxDateBytes {
		return time.Time{}, fmt.Errorf("date exceeds %d bytes", maxDateBytes)
	}
	text := strings.ReplaceAll(textfold.Fold(strings.TrimSpace(value)), "−", "-")
	if text == "" {
		return time.Time{}, errors.New("date is missing")
	}
	if match := unixTimePattern.FindStringSubmatch(text); match != nil {
		return time.Unix(int64(parseDigits(match[1])), 0).UTC(), nil
	}
	text = compactISOPattern.ReplaceAllString(text, "$1-$2-$3 $4:$5:$6")

	dateText, clock, zoneText := cutClock(text)
	location, remainder, ok := parser.cutTimeZone(zoneText)
	if !ok {
		return time.Time{}, fmt.Errorf("date %q has an unknown time zone; set the source's time zone", value)
	}
	year, month, day := parser.findCalendarDate(dateText + " " + remainder)
	instant, err := time.ParseInLocation(time.DateTime, fmt.Sprintf("%04d-%02d-%02d %s", year, month, day, clock), location)
	if err != nil || year < minYear {
		return time.Time{}, fmt.Errorf("date %q is unreadable", value)
	}
	return instant.UTC(), nil
}

// cutClock splits text around its time of day, which it returns as "15:04:05". The default is midnight.
func cutClock(text string) (before, clock, after string) {
	match := clockPattern.FindStringSubmatch(text)
	if match == nil {
		return text, "00:00:00", ""
	}
	hour := parseDigits(match[1])
	if match[4] == "p" && hour < 12 {
		hour += 12
	} else if match[4] == "a" && hour == 12 {
		hour = 0
	}
	before, after, _ = strings.Cut(text, match[0])
	return before, fmt.Sprintf("%02d:%s:%02d", hour, match[2], parseDigits(match[3])), after
}

// findCalendarDate returns zeros when text holds no date.
func (parser dateParser) findCalendarDate(text string) (year, month, day int) {
	if match := yearFirstPattern.FindStringSubmatch(text); match != nil {
		return parseDigits(match[1]), parseDigits(match[2]), parseDigits(match[3])
	}
	if match := yearLastPattern.FindStringSubmatch(text); match != nil {
		day, month = parseDigits(match[1]), parseDigits(match[3])
		if month > 12 || (parser.isMonthFirst && match[2] != "." && day <= 12) {
			day, month = month, day
		}
		return parseYear(match[4]), month, day
	}
	numbers := numberPattern.FindAllString(text, 3)
	if len(numbers) != 2 {
		return 0, 0, 0
	}
	if len(numbers[0]) == 4 {
		slices.Reverse(numbers)
	}
	return parseYear(numbers[1]), findMonth(text), parseDigits(numbers[0])
}

// findMonth returns the number of the last month that text names, or 0. An earlier match can be a
// weekday: "mar" is Tuesday in Spanish, Italian and French.
func findMonth(text string) int {
	for _, word := range slices.Backward(alphabeticPattern.FindAllString(text, -1)) {
		isAbbreviated := func(name string) bool { return len(word) >= 3 && strings.HasPrefix(name, word) }
		for index, names := range monthNames {
			if slices.ContainsFunc(names, isAbbreviated) {
				return index + 1
			}
		}
	}
	return 0
}

func parseYear(digits string) int {
	if len(digits) == 2 {
		return 2000 + parseDigits(digits)
	}
	return parseDigits(digits)
}

// parseDigits returns 0 for an empty or overflowing digit sequence.
func parseDigits(digits string) int {
	number, err := strconv.Atoi(digits)
	if err != nil {
		return 0
	}
	return number
}
