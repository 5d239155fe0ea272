package feedparse

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
	"golang.org/x/text/unicode/norm"
)

const (
	// maxEscapeDepth is the number of times that a publisher may have escaped its markup.
	maxEscapeDepth = 3
	// maxExtractedBytes stops the extraction of a full article body long after the excerpt is complete.
	maxExtractedBytes = 32 << 10
	noBreakSpace      = '\u00a0'
	// invisibleCharacters are the soft hyphen, zero-width space, byte order mark and replacement character.
	invisibleCharacters = "\u00ad\u200b\ufeff\ufffd"
)

// inlineElements do not separate words.
var inlineElements = []atom.Atom{
	atom.A, atom.Abbr, atom.B, atom.Cite, atom.Code, atom.Em, atom.Font, atom.I, atom.Mark, atom.Q,
	atom.S, atom.Small, atom.Span, atom.Strong, atom.Sub, atom.Sup, atom.Time, atom.U,
}

// hiddenElements contain raw text that a browser does not display.
var hiddenElements = []atom.Atom{atom.Script, atom.Style, atom.Iframe, atom.Noscript}

// convertToPlainText removes tags, decodes entities and collapses whitespace.
func convertToPlainText(markup string) string {
	for depth := 0; depth < maxEscapeDepth && strings.ContainsAny(markup, "<&"); depth++ {
		markup = extractText(markup)
	}
	return norm.NFC.String(collapseWhitespace(markup))
}

func extractText(markup string) string {
	var text strings.Builder
	tokenizer := html.NewTokenizer(strings.NewReader(markup))
	tokenizer.AllowCDATA(true)
	isHidden := false
	for text.Len() < maxExtractedBytes {
		switch tokenType := tokenizer.Next(); tokenType {
		case html.ErrorToken:
			return text.String()
		case html.TextToken:
			if !isHidden {
				text.Write(tokenizer.Text())
			}
		case html.StartTagToken, html.EndTagToken, html.SelfClosingTagToken:
			name, _ := tokenizer.TagName()
			element := atom.Lookup(name)
			isHidden = tokenType == html.StartTagToken && slices.Contains(hiddenElements, element)
			if !slices.Contains(inlineElements, element) {
				text.WriteByte(' ')
			}
		}
	}
	return text.String()
}

// collapseWhitespace trims text, drops control and invisible characters, and replaces each run of
// whitespace with one space. A no-break space stays only beside punctuation, as French requires.
func collapseWhitespace(text string) string {
	var collapsed strings.Builder
	var previous, pendingSpace rune
	for _, character := range text {
		if unicode.IsSpace(character) {
			pendingSpace = character
			continue
		}
		if unicode.IsControl(character) || strings.ContainsRune(invisibleCharacters, character) {
			continue
		}
		if pendingSpace != 0 && previous != 0 {
			isBesidePunctuation := previous == '«' || strings.ContainsRune(":;!?»", character)
			if pendingSpace != noBreakSpace || !isBesidePunctuation {
				pendingSpace = ' '
			}
			collapsed.WriteRune(pendingSpace)
		}
		collapsed.WriteRune(character)
		previous, pendingSpace = character, 0
	}
	return collapsed.String()
}

// truncateText limits text to maxLength code points, ellipsis included, cutting between words where possible.
func truncateText(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	characters := []rune(text[:min(len(text), maxLength*utf8.UTFMax)])
	prefix := string(characters[:maxLength-1])
	if index := strings.LastIndexByte(prefix, ' '); index > len(prefix)/2 {
		prefix = prefix[:index]
	}
	return strings.TrimRight(prefix, " ,;:.") + "…"
}
