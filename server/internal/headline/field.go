package headline

import (
	"net/url"
	"path"
	"slices"
	"strings"
	"unicode"

	"swoop/internal/headline/phrase"
)

// maxFieldBytes bounds the work per article. Stored titles and excerpts are far shorter.
const maxFieldBytes = 1000

// minSlugHyphenCount tells a slug from a section such as "rugby-league".
const minSlugHyphenCount = 2

type fieldKind int

const (
	fieldTitle fieldKind = iota
	fieldDescription
	fieldSlug
	fieldCount
)

// field is an article's title, description or URL slug.
type field struct {
	kind fieldKind
	text string
	// tokens hold one placeholder, such as "{club}", for each of the mentions.
	tokens   []phrase.Token
	mentions []*mention
	matches  []phrase.Match
	// isCaseless is true when the text is entirely in lower or in upper case.
	isCaseless bool
	// capitalizesOnlyNames is false in Title Case, in German and in caseless text.
	capitalizesOnlyNames bool
}

func newField(kind fieldKind, text string, vocabulary *vocabulary) *field {
	text = strings.ToValidUTF8(text[:min(len(text), maxFieldBytes)], " ")
	tokens := phrase.Tokenize(text)
	var lowerCaseCount, upperCaseCount, capitalizedCount, lowerCaseContentCount int
	for _, token := range tokens {
		switch {
		case !token.IsWord():
		case token.IsUpperCase():
			upperCaseCount++
		case token.IsCapitalized():
			capitalizedCount++
		default:
			lowerCaseCount++
			// Title Case leaves short words, stopwords and the second half of a compound in lower case.
			if len(token.Text) > 2 && !token.IsJoined && !vocabulary.stopwords[token.Text] {
				lowerCaseContentCount++
			}
		}
	}
	isCaseless := kind == fieldSlug || capitalizedCount == 0 && min(lowerCaseCount, upperCaseCount) == 0
	return &field{
		kind:                 kind,
		text:                 text,
		tokens:               tokens,
		isCaseless:           isCaseless,
		capitalizesOnlyNames: !isCaseless && lowerCaseContentCount > 0 && vocabulary.language != german,
	}
}

// splitURLPath returns the words of the path segment that has the most hyphens, and those of the other segments.
func splitURLPath(rawURL string) (slug, sections string) {
	parsed, err := url.Parse(rawURL)
	if err != nil {
		return "", ""
	}
	segments := strings.Split(strings.TrimSuffix(parsed.Path, path.Ext(parsed.Path)), "/")
	slug = slices.MaxFunc(segments, func(left, right string) int {
		return strings.Count(left, "-") - strings.Count(right, "-")
	})
	if strings.Count(slug, "-") < minSlugHyphenCount {
		slug = ""
	}
	segments = slices.DeleteFunc(segments, func(segment string) bool { return segment == slug })
	// A word with a digit is an id or a mangled character reference, never a name.
	words := slices.DeleteFunc(strings.Split(slug, "-"), func(word string) bool { return strings.ContainsFunc(word, unicode.IsDigit) })
	return strings.Join(words, " "), strings.Join(segments, " | ")
}

func (field *field) hasLabel(label phrase.Label) bool {
	return slices.ContainsFunc(field.matches, func(match phrase.Match) bool { return match.Label == label })
}

// hasLabelAt reports whether a pattern with label has the token at index as its target.
func (field *field) hasLabelAt(label phrase.Label, index int) bool {
	return slices.ContainsFunc(field.matches, func(match phrase.Match) bool {
		return match.Target == index && match.Label == label
	})
}

// span is the token range [start, end).
type span struct{ start, end int }

func (tokens span) contains(index int) bool {
	return tokens.start <= index && index < tokens.end
}

// splitClauses cuts the field before each clause break, such as "as" or "after".
func (field *field) splitClauses() []span {
	var clauses []span
	start := 0
	for _, match := range field.matches {
		if match.Label == labelClauseBreak && match.Target > start {
			clauses = append(clauses, span{start, match.Target})
			start = match.Target
		}
	}
	return append(clauses, span{start, len(field.tokens)})
}
