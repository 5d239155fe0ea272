package feedparse

import (
	"cmp"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/mmcdole/gofeed"
	ext "github.com/mmcdole/gofeed/extensions"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// Sizes in pixels. An image without a declared width ranks with the width that is usual for its element.
const (
	assumedAttachmentWidth = 600
	assumedInlineWidth     = 300
	assumedThumbnailWidth  = 150
	// minImageSize excludes tracking pixels and icons.
	minImageSize = 50
)

var (
	decorationURLPattern = regexp.MustCompile(`(?i)/(?:tw)?emojis?/|/smilies/|gravatar\.com/|feedburner\.com/~|` +
		`doubleclick\.net/|//(?:pixel|stats)\.|/(?:pixel|1x1|spacer|blank|beacon|track(?:ing|er)?)(?:\.\w+)?(?:\?|$)`)
	decorationClassPattern = regexp.MustCompile(`(?i)emoji|smiley`)
	// unsupportedPathPattern matches the files that React Native's Image cannot display.
	unsupportedPathPattern = regexp.MustCompile(`(?i)\.(?:mp[34]|m4[av]|m3u8|mov|webm|ogg|wav|pdf|svg|html?)$`)
)

// imageCandidate is an image that an item references. Its sizes are 0 when undeclared.
type imageCandidate struct {
	reference                              string
	width, height, assumedWidth, byteCount int
}

// selectImageURL returns the widest displayable image of entry, or "" when it has none.
func selectImageURL(entry *gofeed.Item, base *url.URL) string {
	candidates := slices.Concat(
		listMediaImages(entry.Extensions["media"]),
		listEnclosureImages(entry.Enclosures),
		listInlineImages(entry.Description),
		listInlineImages(entry.Content),
	)
	slices.SortStableFunc(candidates, func(first, second imageCandidate) int {
		return cmp.Or(
			cmp.Compare(cmp.Or(second.width, second.assumedWidth), cmp.Or(first.width, first.assumedWidth)),
			cmp.Compare(second.byteCount, first.byteCount),
		)
	})
	for _, candidate := range candidates {
		if strings.TrimSpace(candidate.reference) == "" || isTooSmall(candidate.width) || isTooSmall(candidate.height) {
			continue
		}
		imageURL, err := resolveHTTPURL(base, candidate.reference)
		if err == nil && !unsupportedPathPattern.MatchString(imageURL.Path) && !decorationURLPattern.MatchString(imageURL.String()) {
			return imageURL.String()
		}
	}
	return ""
}

func isTooSmall(size int) bool {
	return size != 0 && size < minImageSize
}

func listMediaImages(elements map[string][]ext.Extension) []imageCandidate {
	var candidates []imageCandidate
	for _, content := range elements["content"] {
		if allowsImage(content.Attrs["type"]) && allowsImage(content.Attrs["medium"]) {
			candidates = append(candidates, newImageCandidate(content.Attrs["url"], content.Attrs, assumedAttachmentWidth))
		}
	}
	for _, thumbnail := range elements["thumbnail"] {
		candidates = append(candidates, newImageCandidate(thumbnail.Attrs["url"], thumbnail.Attrs, assumedThumbnailWidth))
	}
	for _, parent := range slices.Concat(elements["group"], elements["content"]) {
		candidates = append(candidates, listMediaImages(parent.Children)...)
	}
	return candidates
}

func listEnclosureImages(enclosures []*gofeed.Enclosure) []imageCandidate {
	var candidates []imageCandidate
	for _, enclosure := range enclosures {
		if allowsImage(enclosure.Type) {
			candidates = append(candidates, imageCandidate{
				reference:    enclosure.URL,
				assumedWidth: assumedAttachmentWidth,
				byteCount:    parseSize(enclosure.Length),
			})
		}
	}
	return candidates
}

func listInlineImages(markup string) []imageCandidate {
	var candidates []imageCandidate
	tokenizer := html.NewTokenizer(strings.NewReader(markup))
	for tokenizer.Next() != html.ErrorToken {
		token := tokenizer.Token()
		if token.DataAtom != atom.Img {
			continue
		}
		attributes := make(map[string]string, len(token.Attr))
		for _, attribute := range token.Attr {
			attributes[attribute.Key] = attribute.Val
		}
		if !decorationClassPattern.MatchString(attributes["class"]) {
			// A lazily loaded image has a placeholder in src.
			reference := cmp.Or(attributes["data-src"], attributes["src"])
			candidates = append(candidates, newImageCandidate(reference, attributes, assumedInlineWidth))
		}
	}
	return candidates
}

func newImageCandidate(reference string, attributes map[string]string, assumedWidth int) imageCandidate {
	return imageCandidate{
		reference:    reference,
		width:        parseSize(attributes["width"]),
		height:       parseSize(attributes["height"]),
		assumedWidth: assumedWidth,
	}
}

// allowsImage reports whether a MIME type or Media RSS medium is an image's or is undeclared.
func allowsImage(mediaType string) bool {
	return mediaType == "" || strings.HasPrefix(strings.ToLower(mediaType), "image")
}

// parseSize returns 0 for an absent or relative size, and at least 1 for a declared one.
func parseSize(attribute string) int {
	size, err := strconv.Atoi(strings.TrimSuffix(strings.TrimSpace(attribute), "px"))
	if err != nil {
		return 0
	}
	return max(size, 1)
}
