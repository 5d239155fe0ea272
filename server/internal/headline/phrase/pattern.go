package phrase

import (
	"fmt"
	"slices"
	"strings"

	"swoop/internal/textfold"
)

// maxGapLength is the number of tokens that "..." may skip.
const maxGapLength = 5

type elementKind int

const (
	elementWord elementKind = iota
	elementGap
	elementStart
	elementEnd
	elementExclusion
)

// element is one space-separated part of a pattern.
type element struct {
	kind  elementKind
	words []string
	// wordIDs are the ids that Set gave to words.
	wordIDs    []int
	prefixes   []string
	suffixes   []string
	isOptional bool
	isTarget   bool
}

type pattern []element

// internedToken lets the matcher compare integers instead of strings. wordID is 0 for a word in no pattern.
type internedToken struct {
	text          string
	wordID        int
	isPunctuation bool
}

// parsePattern compiles the syntax that Set.Add documents.
func parsePattern(source string) (pattern, error) {
	var parsed pattern
	for part := range strings.FieldsSeq(textfold.Fold(source)) {
		parsed = append(parsed, parseElement(part))
	}
	first := parsed.findFirstWord()
	if first == nil || first.isOptional {
		return nil, fmt.Errorf("pattern %q must start with a required word", source)
	}
	for _, affix := range slices.Concat(first.prefixes, first.suffixes) {
		if len(affix) < affixKeyLength {
			return nil, fmt.Errorf("pattern %q: affix %q is shorter than %d letters", source, affix, affixKeyLength)
		}
	}
	return parsed, nil
}

func parseElement(part string) element {
	switch part {
	case "...":
		return element{kind: elementGap}
	case "^":
		return element{kind: elementStart}
	case "$":
		return element{kind: elementEnd}
	}
	parsed := element{isOptional: part[0] == '(', isTarget: part[0] == '<'}
	if part[0] == '~' {
		parsed.kind = elementExclusion
	}
	for word := range strings.SplitSeq(strings.Trim(part, "()<>~"), "|") {
		if prefix, isPrefix := strings.CutSuffix(word, "*"); isPrefix {
			parsed.prefixes = append(parsed.prefixes, prefix)
		} else if suffix, isSuffix := strings.CutPrefix(word, "*"); isSuffix {
			parsed.suffixes = append(parsed.suffixes, suffix)
		} else {
			parsed.words = append(parsed.words, word)
		}
	}
	return parsed
}

// findFirstWord returns the element that consumes the first token, or nil if that is not a word.
func (elements pattern) findFirstWord() *element {
	if len(elements) > 0 && elements[0].kind == elementStart {
		elements = elements[1:]
	}
	if len(elements) == 0 || elements[0].kind != elementWord {
		return nil
	}
	return &elements[0]
}

func (current *element) matchesToken(tokens []internedToken, index int) bool {
	if index >= len(tokens) {
		return false
	}
	text := tokens[index].text
	return slices.Contains(current.wordIDs, tokens[index].wordID) ||
		slices.ContainsFunc(current.prefixes, func(prefix string) bool { return strings.HasPrefix(text, prefix) }) ||
		slices.ContainsFunc(current.suffixes, func(suffix string) bool { return strings.HasSuffix(text, suffix) })
}

// matchAt reports whether the elements match tokens from index on, and then sets the End and Target of match.
func (elements pattern) matchAt(tokens []internedToken, index int, match *Match) bool {
	if len(elements) == 0 {
		match.End = index
		return true
	}
	current, rest := &elements[0], elements[1:]
	switch current.kind {
	case elementStart:
		return (index == 0 || tokens[index-1].isPunctuation) && rest.matchAt(tokens, index, match)
	case elementEnd:
		return (index == len(tokens) || tokens[index].isPunctuation) && rest.matchAt(tokens, index, match)
	case elementExclusion:
		return !current.matchesToken(tokens, index) && rest.matchAt(tokens, index, match)
	case elementGap:
		return rest.matchAfterGap(tokens, index, match)
	}
	if current.matchesToken(tokens, index) && rest.matchAt(tokens, index+1, match) {
		if current.isTarget {
			match.Target = index
		}
		return true
	}
	return current.isOptional && rest.matchAt(tokens, index, match)
}

func (elements pattern) matchAfterGap(tokens []internedToken, start int, match *Match) bool {
	for index := start; index <= start+maxGapLength; index++ {
		if elements.matchAt(tokens, index, match) {
			return true
		}
		if index == len(tokens) || tokens[index].isPunctuation {
			break
		}
	}
	return false
}
