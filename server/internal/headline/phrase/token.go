// Package phrase splits text into tokens and matches word patterns against them.
package phrase

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"swoop/internal/textfold"
)

// Possessive is the text of the token that an English "'s" produces.
const Possessive = "'s"

const (
	apostrophes     = "'’‘`´"
	quotationMarks  = apostrophes + "\"“”„«»"
	hyphens         = "-‐‑"
	symbols         = "£€$%&/+"
	sentenceEndings = ".!?:;|"
	dashes          = hyphens + "–—…•"
)

// Token is a word, a number, a symbol or a punctuation mark.
type Token struct {
	// Text is folded to lower case without diacritics. Every dash is "-".
	Text string
	// Original is the token as it was written.
	Original      string
	IsPunctuation bool
	// IsSentenceStart is true where any word may have a capital: after a full stop, colon, dash, bracket or opening quote.
	IsSentenceStart bool
	// IsJoined is true when only a hyphen or an apostrophe separates the token from the previous one.
	IsJoined bool
	// Offset is the byte offset of Original in the text.
	Offset int
}

// IsCapitalized reports whether the token starts with an upper-case letter.
func (token Token) IsCapitalized() bool {
	first, _ := utf8.DecodeRuneInString(token.Original)
	return unicode.IsUpper(first)
}

// IsWord reports whether the token starts with a letter.
func (token Token) IsWord() bool {
	first, _ := utf8.DecodeRuneInString(token.Text)
	return unicode.IsLetter(first)
}

// IsUpperCase reports whether the token is capitalized and has no lower-case letter.
func (token Token) IsUpperCase() bool {
	return token.IsCapitalized() && !strings.ContainsFunc(token.Original, unicode.IsLower)
}

// Tokenize splits text into tokens. Quotation marks, brackets and hyphens inside words produce none.
func Tokenize(text string) []Token {
	tokens := make([]Token, 0, len(text)/5+1)
	isSentenceStart, isJoined := true, false
	wordEnd := -1
	for offset := 0; offset < len(text); {
		character, size := utf8.DecodeRuneInString(text[offset:])
		next, _ := utf8.DecodeRuneInString(text[offset+size:])
		followsWord := offset == wordEnd
		switch {
		case character == ' ':
		case character == '.' && followsWord && isOrdinal(tokens[len(tokens)-1]):
			isSentenceStart = true
		case isWordCharacter(character):
			size = measureWord(text[offset:])
			word := text[offset : offset+size]
			token := Token{Text: foldWord(word), Original: word, IsSentenceStart: isSentenceStart, IsJoined: isJoined, Offset: offset}
			if isJoined && token.Text == "s" {
				token.Text = Possessive
			}
			tokens = append(tokens, token)
			isSentenceStart, isJoined, wordEnd = false, false, offset+size
		case followsWord && isWordCharacter(next) && strings.ContainsRune(hyphens+apostrophes, character):
			isJoined = true
		case strings.ContainsRune(quotationMarks, character):
			isSentenceStart = isSentenceStart || isWordCharacter(next)
		case character == '(' || character == ')':
			isSentenceStart = true
		case strings.ContainsRune(symbols, character):
			tokens = append(tokens, Token{Text: text[offset : offset+size], Offset: offset})
		case strings.ContainsRune(sentenceEndings+",", character):
			tokens = append(tokens, Token{Text: text[offset : offset+size], IsPunctuation: true, Offset: offset})
			isSentenceStart = character != ','
		case strings.ContainsRune(dashes, character):
			tokens = append(tokens, Token{Text: "-", IsPunctuation: true, Offset: offset})
			isSentenceStart = true
		}
		offset += size
	}
	return tokens
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

// isOrdinal reports whether a full stop after token marks an ordinal number, as in "2. Liga", instead of a sentence end.
func isOrdinal(token Token) bool {
	return len(token.Text) == 1 && isDigit(token.Text[0]) && !token.IsJoined
}

func isDigit(character byte) bool {
	return '0' <= character && character <= '9'
}

// measureWord returns the byte length of the word or number that starts text. A number ends before its unit: "7.5m".
func measureWord(text string) int {
	if isDigit(text[0]) {
		length := len(text) - len(strings.TrimLeft(text, "0123456789.,"))
		return len(strings.TrimRight(text[:length], ".,"))
	}
	for offset, character := range text {
		if character == ' ' || !isWordCharacter(character) && !unicode.Is(unicode.Mn, character) {
			return offset
		}
	}
	return len(text)
}

// foldWord skips Unicode normalization for ASCII words, which are the great majority.
func foldWord(word string) string {
	if utf8.RuneCountInString(word) == len(word) {
		return strings.ToLower(word)
	}
	return textfold.Fold(word)
}
