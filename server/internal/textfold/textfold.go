// Package textfold normalizes text so that comparisons ignore case, diacritics and punctuation.
package textfold

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacements covers the Latin letters that have no Unicode decomposition.
var letterReplacements = map[rune]string{
	'ß': "ss", 'æ': "ae", 'œ': "oe", 'ø': "o", 'ł': "l", 'đ': "d", 'ð': "d", 'þ': "th", 'ı': "i",
}

// Fold returns text in lower case without diacritics: "Ødegaard" becomes "odegaard".
func Fold(text string) string {
	var folded strings.Builder
	folded.Grow(len(text))
	for _, character := range norm.NFKD.String(text) {
		character = unicode.ToLower(character)
		if character <= unicode.MaxASCII {
			folded.WriteRune(character)
		} else if replacement, ok := letterReplacements[character]; ok {
			folded.WriteString(replacement)
		} else if !unicode.Is(unicode.Mn, character) {
			folded.WriteRune(character)
		}
	}
	return folded.String()
}

// SplitWords returns the folded runs of letters and digits in text.
func SplitWords(text string) []string {
	return strings.FieldsFunc(Fold(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// FoldPhrase returns the words of SplitWords(text) joined by single spaces.
func FoldPhrase(text string) string {
	return strings.Join(SplitWords(text), " ")
}
