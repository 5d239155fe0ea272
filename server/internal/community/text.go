package community

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"swoop/internal/apperror"
	"swoop/internal/wordfilter"
)

// textRule validates one request field. Lengths count code points after trimming.
type textRule struct {
	field                           string
	minLength, maxLength            int
	tooShortMessage, tooLongMessage string
}

var (
	titleRule   = textRule{"title", 5, 140, "At least 5 characters", "At most 140 characters"}
	bodyRule    = textRule{"body", 0, 4000, "", "At most 4,000 characters"}
	linkRule    = textRule{"link", 0, 2000, "", "At most 2,000 characters"}
	optionRule  = textRule{"options", 0, 60, "", "At most 60 characters"}
	commentRule = textRule{"text", 1, 1000, "Write a comment", "At most 1,000 characters"}
	tagRule     = textRule{"text", 2, 40, "At least 2 characters", "At most 40 characters"}
)

// parseText returns text without surrounding white space, or a field error.
func (r textRule) parseText(text string) (string, error) {
	text = strings.TrimFunc(text, isBlankCharacter)
	switch length := utf8.RuneCountInString(text); {
	case length < r.minLength:
		return "", apperror.NewFieldError(r.field, r.tooShortMessage)
	case length > r.maxLength:
		return "", apperror.NewFieldError(r.field, r.tooLongMessage)
	case wordfilter.ContainsProfanity(text):
		return "", apperror.NewFieldError(r.field, "Please remove the offensive language")
	}
	return text, nil
}

// isBlankCharacter extends unicode.IsSpace with the zero-width spaces.
func isBlankCharacter(character rune) bool {
	return unicode.IsSpace(character) || character == '\u200b' || character == '\ufeff'
}
