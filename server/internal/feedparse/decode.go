package feedparse

import (
	"bytes"
	"errors"
	"fmt"
	"regexp"
	"slices"

	"github.com/mmcdole/gofeed"
)

// maxStartTagCount bounds memory and nesting: gofeed recurses once per nested element, and a stack
// overflow terminates the process.
const maxStartTagCount = 150_000

// Limits of decodeItemsSeparately, which parses the markup around the items once per item.
const (
	maxSeparateItemCount = 1000
	maxEnvelopeBytes     = 32 << 10
)

var (
	itemElementPattern = regexp.MustCompile(`(?s)<item[\s>].*?</item>|<entry[\s>].*?</entry>`)
	// controlReferencePattern matches a reference to a control character other than tab, LF and CR.
	// XML forbids them, and gofeed removes only their literal form.
	controlReferencePattern = regexp.MustCompile(`&#(?i:0*(?:[0-8]|1[124-9]|2\d|3[01])|x0*(?:[0-8bcef]|1[\da-f]));`)
)

// decodeFeed parses body. The warnings name the items that were skipped as malformed XML.
func decodeFeed(body []byte) (feed *gofeed.Feed, warnings []error, err error) {
	if len(bytes.TrimSpace(body)) == 0 {
		return nil, nil, errors.New("document is empty")
	}
	body = controlReferencePattern.ReplaceAll(body, nil)
	if bytes.Count(body, []byte("<"))-bytes.Count(body, []byte("</")) > maxStartTagCount {
		return nil, nil, fmt.Errorf("document has more than %d elements", maxStartTagCount)
	}
	feed, err = decodeDocument(body)
	if err == nil {
		return feed, nil, nil
	}
	if errors.Is(err, gofeed.ErrFeedTypeNotDetected) {
		return nil, nil, errors.New("document is not RSS, RDF or Atom in an ASCII-compatible encoding")
	}
	if feed, warnings = decodeItemsSeparately(body); feed == nil {
		return nil, nil, fmt.Errorf("document is malformed: %w", err)
	}
	return feed, warnings, nil
}

func decodeDocument(body []byte) (*gofeed.Feed, error) {
	parser := gofeed.NewParser()
	parser.RSSTranslator = &gofeed.DefaultRSSTranslator{DisableContentImageScan: true}
	feed, err := parser.Parse(bytes.NewReader(body))
	// gofeed reads any JSON object, such as an API's error response, as a JSON Feed without items.
	if err == nil && feed.FeedType == "json" && feed.FeedVersion == "" {
		return nil, gofeed.ErrFeedTypeNotDetected
	}
	return feed, err
}

// decodeItemsSeparately parses each item of body as its own document, because an XML syntax error
// in one item ends the parsing of all. The feed is nil when no item is well-formed.
func decodeItemsSeparately(body []byte) (feed *gofeed.Feed, warnings []error) {
	spans := itemElementPattern.FindAllIndex(body, maxSeparateItemCount+1)
	if len(spans) == 0 || len(spans) > maxSeparateItemCount {
		return nil, nil
	}
	prefix, suffix := body[:spans[0][0]], body[spans[len(spans)-1][1]:]
	if len(prefix)+len(suffix) > maxEnvelopeBytes {
		return nil, nil
	}
	for index, span := range spans {
		singleItemFeed, err := decodeDocument(slices.Concat(prefix, body[span[0]:span[1]], suffix))
		switch {
		case err != nil:
			warnings = append(warnings, fmt.Errorf("item %d skipped: %w", index+1, err))
		case feed == nil:
			feed = singleItemFeed
		default:
			feed.Items = append(feed.Items, singleItemFeed.Items...)
		}
	}
	return feed, warnings
}
