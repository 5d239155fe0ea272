// Package wordfilter detects English profanity in text that members publish.
package wordfilter

import (
	"slices"
	"strings"
	"unicode"

	goaway "github.com/TwiN/go-away"

	"swoop/internal/textfold"
)

// allowedWords are entries of the library's dictionary that occur in names and ordinary football
// talk, such as "through balls", "knee-jerk", Nicky Butt and Dick Advocaat.
var allowedWords = []string{
	"arse", "balls", "butt", "cock", "crap", "cum", "dick", "dyke", "flange", "hoe", "jerk", "muff", "naked", "nips", "sex",
}

// derivedWords are the forms that the library finds only by substring matching, which is disabled.
var derivedWords = []string{
	"bitches", "bullshit", "cocksucker", "dickhead", "faggot", "masturbate", "masturbating", "paedophile", "paki",
	"porno", "prostitute", "raped", "raping", "retarded", "shite", "shithead", "shithole", "shitting", "shitty",
	"wanker", "wanking",
}

// profaneSubstrings also match inside a longer word.
var profaneSubstrings = []string{"fuck", "asshole", "arsehole"}

var detector = goaway.NewProfanityDetector().
	WithExactWord(true).
	WithCustomDictionary(listProfaneWords(), nil, profaneSubstrings)

// ContainsProfanity reports whether a whole word of text is profane, ignoring case, diacritics,
// punctuation and digits that replace letters.
func ContainsProfanity(text string) bool {
	// The detector replaces digits with letters, which turns numbers such as 455 into profanities.
	words := slices.DeleteFunc(textfold.SplitWords(text), startsWithDigit)
	return detector.IsProfane(strings.Join(words, " "))
}

func startsWithDigit(word string) bool {
	return strings.IndexFunc(word, unicode.IsDigit) == 0
}

func listProfaneWords() []string {
	var words []string
	for _, word := range slices.Concat(goaway.DefaultProfanities, goaway.DefaultFalseNegatives, derivedWords) {
		if !slices.Contains(allowedWords, word) {
			words = append(words, word, word+"s")
		}
	}
	return words
}
