package phrase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/headline/phrase"
)

func findMatches(t *testing.T, pattern, text string) []phrase.Match {
	t.Helper()
	set := phrase.NewSet()
	require.NoError(t, set.Add("label", pattern))
	return set.FindMatches(phrase.Tokenize(text))
}

func TestTokenizeSplitsAndFoldsText(t *testing.T) {
	var actual []string
	for _, token := range phrase.Tokenize("“Done”: Köln’s £7.5m left-back – signed?") {
		actual = append(actual, token.Text)
	}

	assert.Equal(t, []string{"done", ":", "koln", "'s", "£", "7.5", "m", "left", "back", "-", "signed", "?"}, actual)
}

func TestFindMatchesFollowsPatternSyntax(t *testing.T) {
	testCases := []struct {
		pattern, text string
		expected      bool
	}{
		{"agree|agrees fee", "Club agrees fee", true},
		{"prêté", "PRETE", true},
		{"agree (a) fee", "agree fee", true},
		{"agree (a) fee", "agree a fee", true},
		{"leih*", "Leihgeschäft", true},
		{"*transfer", "Rekordtransfer", true},
		{"agree ... fee", "agree a new club record fee", true},
		{"agree ... fee", "agree terms, but no fee", false},
		{"agree ... fee", "agree one two three four five six fee", false},
		{"sign ~off", "sign off", false},
		{"sign ~off", "sign", true},
		{"^ official $", "Official: he joins", true},
		{"^ official $", "An official bid", false},
	}
	for _, testCase := range testCases {
		t.Run(testCase.pattern+" in "+testCase.text, func(t *testing.T) {
			assert.Equal(t, testCase.expected, len(findMatches(t, testCase.pattern, testCase.text)) > 0)
		})
	}
}

func TestFindMatchesReportsSpanAndTarget(t *testing.T) {
	actual := findMatches(t, "bid ... <striker> today", "New bid for a striker today")

	assert.Equal(t, []phrase.Match{{Label: "label", Start: 1, End: 6, Target: 4}}, actual)
}

func TestAddRejectsPatternThatCannotBeIndexed(t *testing.T) {
	for _, pattern := range []string{"", "(a) fee", "... fee", "^", "ab*"} {
		t.Run(pattern, func(t *testing.T) {
			assert.Error(t, phrase.NewSet().Add("label", pattern))
		})
	}
}
