package phrase

import "slices"

// affixKeyLength is the number of bytes by which patterns that start with a wildcard word are indexed.
const affixKeyLength = 4

// Label names the meaning of a pattern.
type Label string

// Match is an occurrence of a pattern in tokens[Start:End].
type Match struct {
	Label      Label
	Start, End int
	// Target is the index of the token that the pattern's <target> matched, or Start if it has none.
	Target int
}

type entry struct {
	label   Label
	pattern pattern
}

// Set holds labelled patterns, indexed by their first word so that one pass finds them all.
type Set struct {
	entriesByWord   map[string][]entry
	entriesByPrefix map[string][]entry
	entriesBySuffix map[string][]entry
	wordIDs         map[string]int
}

// NewSet returns an empty Set.
func NewSet() *Set {
	return &Set{
		entriesByWord:   map[string][]entry{},
		entriesByPrefix: map[string][]entry{},
		entriesBySuffix: map[string][]entry{},
		wordIDs:         map[string]int{},
	}
}

// Add compiles source, a space-separated sequence of:
//
//	a|b     one of the words; "stem*" and "*stem" match a prefix and a suffix
//	(a|b)   an optional word
//	<a|b>   a word that becomes Match.Target
//	~a|b    the next token is none of the words; consumes nothing
//	...     up to five tokens, none of them punctuation
//	^ and $ the start and the end of the text, or a punctuation mark before and after
func (set *Set) Add(label Label, source string) error {
	parsed, err := parsePattern(source)
	if err != nil {
		return err
	}
	added, first := entry{label: label, pattern: parsed}, parsed.findFirstWord()
	for _, word := range first.words {
		set.entriesByWord[word] = append(set.entriesByWord[word], added)
	}
	for _, prefix := range first.prefixes {
		key := prefix[:affixKeyLength]
		set.entriesByPrefix[key] = append(set.entriesByPrefix[key], added)
	}
	for _, suffix := range first.suffixes {
		key := suffix[len(suffix)-affixKeyLength:]
		set.entriesBySuffix[key] = append(set.entriesBySuffix[key], added)
	}
	for index := range parsed {
		for _, word := range parsed[index].words {
			if set.wordIDs[word] == 0 {
				set.wordIDs[word] = len(set.wordIDs) + 1
			}
			parsed[index].wordIDs = append(parsed[index].wordIDs, set.wordIDs[word])
		}
	}
	return nil
}

// FindMatches returns every match in tokens, ordered by Start. Matches may overlap or repeat.
func (set *Set) FindMatches(tokens []Token) []Match {
	interned := make([]internedToken, len(tokens))
	for index, token := range tokens {
		interned[index] = internedToken{text: token.Text, wordID: set.wordIDs[token.Text], isPunctuation: token.IsPunctuation}
	}
	var matches []Match
	for index := range tokens {
		for _, entries := range set.findEntries(tokens[index].Text) {
			for _, candidate := range entries {
				match := Match{Label: candidate.label, Start: index, Target: index}
				if candidate.pattern.matchAt(interned, index, &match) {
					matches = append(matches, match)
				}
			}
		}
	}
	return matches
}

// HasWord reports whether a pattern contains word, or starts with a wildcard that matches it.
func (set *Set) HasWord(word string) bool {
	if set.wordIDs[word] != 0 {
		return true
	}
	tokens := []internedToken{{text: word}}
	startsWithWord := func(candidate entry) bool { return candidate.pattern.findFirstWord().matchesToken(tokens, 0) }
	for _, entries := range set.findEntries(word) {
		if slices.ContainsFunc(entries, startsWithWord) {
			return true
		}
	}
	return false
}

func (set *Set) findEntries(word string) [3][]entry {
	if len(word) < affixKeyLength {
		return [3][]entry{set.entriesByWord[word]}
	}
	return [3][]entry{
		set.entriesByWord[word],
		set.entriesByPrefix[word[:affixKeyLength]],
		set.entriesBySuffix[word[len(word)-affixKeyLength:]],
	}
}
