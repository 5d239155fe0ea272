package catalogstore

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/catalog"
)

type sourceRow struct {
	ID       string
	Name     string
	Domain   string
	Language string
	TimeZone string
}

func (sourceRow) TableName() string { return "sources" }

type sourceFeedRow struct {
	SourceID       string
	URL            string
	IsTransferOnly bool
	IsCustom       bool
}

func (sourceFeedRow) TableName() string { return "source_feeds" }

func loadSources(tx *gorm.DB, sources []catalog.Source) error {
	var sourceRows []sourceRow
	var feedRows []sourceFeedRow
	feedURLs := pq.StringArray{}
	for _, source := range sources {
		sourceRows = append(sourceRows, sourceRow{
			ID: source.ID, Name: source.Name, Domain: source.Domain, Language: source.Language, TimeZone: source.TimeZone,
		})
		for _, sourceFeed := range source.Feeds {
			feedRows = append(feedRows, sourceFeedRow{SourceID: source.ID, URL: sourceFeed.URL, IsTransferOnly: sourceFeed.IsTransferOnly})
			feedURLs = append(feedURLs, sourceFeed.URL)
		}
	}
	if err := tx.Clauses(buildUpsert("id", "name", "domain", "language", "time_zone")).Create(&sourceRows).Error; err != nil {
		return err
	}
	feedUpsert := buildUpsert("url", "source_id", "is_transfer_only")
	feedUpsert.Where.Exprs = []clause.Expression{gorm.Expr("NOT source_feeds.is_custom")}
	if err := tx.Clauses(feedUpsert).Create(&feedRows).Error; err != nil {
		return err
	}
	return tx.Where("NOT is_custom AND url <> ALL(?)", feedURLs).Delete(&sourceFeedRow{}).Error
}

// SourceFeedInput is an operator's source feed. Name, Language, Domain and TimeZone describe a new
// source, and must be empty when SourceID exists.
type SourceFeedInput struct {
	SourceID       string
	URL            string
	IsTransferOnly bool
	Name           string
	Language       string
	// Domain defaults to the host of URL.
	Domain   string
	TimeZone string
}

// AddSourceFeed adds a source feed, and its source when that is new.
func AddSourceFeed(ctx context.Context, db *gorm.DB, input SourceFeedInput) error {
	feedURL, err := ParseFeedURL(input.URL)
	if err != nil {
		return err
	}
	return updateCatalog(ctx, db, func(tx *gorm.DB) error {
		var existingFeeds []sourceFeedRow
		if err := tx.Where("url = ?", feedURL.String()).Find(&existingFeeds).Error; err != nil {
			return err
		}
		if len(existingFeeds) > 0 {
			return fmt.Errorf("source %q already has the feed %s", existingFeeds[0].SourceID, feedURL)
		}
		if err := ensureSource(tx, input, feedURL); err != nil {
			return err
		}
		return tx.Create(&sourceFeedRow{
			SourceID: input.SourceID, URL: feedURL.String(), IsTransferOnly: input.IsTransferOnly, IsCustom: true,
		}).Error
	})
}

func ensureSource(tx *gorm.DB, input SourceFeedInput, feedURL *url.URL) error {
	source := sourceRow{
		ID:       input.SourceID,
		Name:     collapseSpaces(input.Name),
		Domain:   strings.ToLower(collapseSpaces(input.Domain)),
		Language: strings.ToLower(collapseSpaces(input.Language)),
		TimeZone: collapseSpaces(input.TimeZone),
	}
	var existingCount int64
	if err := tx.Model(&sourceRow{}).Where("id = ?", source.ID).Count(&existingCount).Error; err != nil {
		return err
	}
	if existingCount > 0 {
		if source != (sourceRow{ID: source.ID}) {
			return fmt.Errorf("source %q exists: omit its name, language, domain and time zone to add a feed to it", source.ID)
		}
		return nil
	}
	source.Domain = cmp.Or(source.Domain, strings.TrimPrefix(feedURL.Hostname(), "www."))
	if err := validateSource(source); err != nil {
		return err
	}
	return tx.Create(&source).Error
}
