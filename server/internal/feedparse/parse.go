// Package feedparse converts an RSS, RDF or Atom document into normalized items. It does no I/O.
package feedparse

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/mmcdole/gofeed"
)

// Text limits, in code points.
const (
	maxTitleLength       = 300
	maxDescriptionLength = 300
)

// Options describes the origin of a document.
type Options struct {
	// FeedURL is the base of relative links. When nil, the document's own links are the base.
	FeedURL *url.URL
	// TimeZone, when not nil, applies to dates with a zone abbreviation or without an offset.
	TimeZone *time.Location
	// FetchedAt replaces a missing, unreadable or future publication date.
	FetchedAt time.Time
}

// Item is one article of a source feed, as plain text and absolute http(s) URLs.
type Item struct {
	Title       string
	Description string
	URL         string
	// CanonicalURL is equal for every spelling of one article's URL.
	CanonicalURL string
	// ImageURL is empty when the item has no image.
	ImageURL    string
	PublishedAt time.Time
}

// Document is a parsed source feed.
type Document struct {
	// Items are in document order, without duplicates.
	Items []Item
	// Warnings describe each skipped item and each unreadable date.
	Warnings []error
}

// Parse returns the items of body. An invalid item is skipped with a warning; an error means that
// body is not a source feed.
func Parse(body []byte, options Options) (Document, error) {
	feed, warnings, err := decodeFeed(body)
	if err != nil {
		return Document{}, err
	}
	linkBase := options.FeedURL
	if linkBase == nil {
		linkBase, _ = resolveHTTPURL(nil, feed.Link) // A nil base only makes relative links invalid.
	}
	dates := dateParser{timeZone: options.TimeZone, isMonthFirst: strings.EqualFold(feed.Language, "en-US")}

	document := Document{Warnings: warnings}
	isSeen := make(map[string]bool, len(feed.Items))
	for index, entry := range feed.Items {
		item, err := convertItem(entry, linkBase, options.FeedURL)
		if err != nil {
			document.Warnings = append(document.Warnings, fmt.Errorf("item %d skipped: %w", index+1, err))
			continue
		}
		if isSeen[item.CanonicalURL] {
			continue
		}
		isSeen[item.CanonicalURL] = true

		item.PublishedAt, err = dates.parseDate(cmp.Or(entry.Published, entry.Updated))
		if err != nil {
			document.Warnings = append(document.Warnings, fmt.Errorf("item %d takes the fetch time: %w", index+1, err))
		}
		// Clamp PublishedAt to FetchedAt: some publishers post-date items.
		if err != nil || item.PublishedAt.After(options.FetchedAt) {
			item.PublishedAt = options.FetchedAt.UTC().Truncate(time.Second)
		}
		document.Items = append(document.Items, item)
	}
	return document, nil
}

func convertItem(entry *gofeed.Item, linkBase, feedURL *url.URL) (Item, error) {
	link, err := resolveItemLink(entry, linkBase)
	if err != nil {
		return Item{}, err
	}
	title := convertToPlainText(entry.Title)
	if title == "" {
		return Item{}, errors.New("title is empty")
	}
	description := convertToPlainText(entry.Description)
	if description == "" {
		description = convertToPlainText(entry.Content)
	}
	return Item{
		Title:        truncateText(title, maxTitleLength),
		Description:  truncateText(description, maxDescriptionLength),
		URL:          removeTracking(*link).String(),
		CanonicalURL: canonicalizeURL(*link),
		ImageURL:     selectImageURL(entry, cmp.Or(feedURL, link)),
	}, nil
}

// resolveItemLink returns the link of entry or, when it has none, its GUID, which RSS defines as a permalink.
func resolveItemLink(entry *gofeed.Item, base *url.URL) (*url.URL, error) {
	if strings.TrimSpace(entry.Link) != "" {
		return resolveHTTPURL(base, entry.Link)
	}
	link, err := resolveHTTPURL(nil, entry.GUID)
	if err != nil {
		return nil, errors.New("link is empty")
	}
	return link, nil
}
