package ingest

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"gorm.io/gorm"

	"swoop/internal/feedfetch"
	"swoop/internal/feedparse"
)

const (
	// staleAge is the age of its newest item from which a source feed that answers is stale.
	staleAge       = 14 * 24 * time.Hour
	maxErrorLength = 300
)

// SourceFeedState summarizes a SourceFeedStatus.
type SourceFeedState string

// The states of a source feed. StatePending precedes the first poll.
const (
	StateDisabled SourceFeedState = "disabled"
	StateFailing  SourceFeedState = "failing"
	StatePending  SourceFeedState = "pending"
	StateStale    SourceFeedState = "stale"
	StateOK       SourceFeedState = "ok"
)

// SourceFeedStatus is the polling record of one source feed. A time is zero until its event occurs.
type SourceFeedStatus struct {
	SourceID      string
	URL           string
	IsEnabled     bool
	LastSuccessAt time.Time
	NewestItemAt  time.Time
	// FailureCount, LastError and RetryAt describe the failures since LastSuccessAt.
	FailureCount int
	LastError    string
	RetryAt      time.Time
}

// ComputeState returns the state of the source feed at now.
func (status SourceFeedStatus) ComputeState(now time.Time) SourceFeedState {
	switch {
	case !status.IsEnabled:
		return StateDisabled
	case status.FailureCount > 0:
		return StateFailing
	case status.LastSuccessAt.IsZero():
		return StatePending
	case now.Sub(status.NewestItemAt) > staleAge:
		return StateStale
	default:
		return StateOK
	}
}

// ListSourceFeedStatuses returns the status of every source feed, ordered by source id and URL.
func ListSourceFeedStatuses(ctx context.Context, db *gorm.DB) ([]SourceFeedStatus, error) {
	var statuses []SourceFeedStatus
	if err := querySourceFeeds(db.WithContext(ctx)).Scan(&statuses).Error; err != nil {
		return nil, fmt.Errorf("list source feed statuses: %w", err)
	}
	return statuses, nil
}

// sourceFeed holds what a poll needs from a source feed and its source.
type sourceFeed struct {
	ID             int64
	SourceID       string
	URL            string
	IsTransferOnly bool
	ETag           string `gorm:"column:etag"`
	LastModified   string
	FailureCount   int
	Language       string
	TimeZone       string
}

func listDueSourceFeeds(db *gorm.DB, now time.Time) ([]*sourceFeed, error) {
	var sourceFeeds []*sourceFeed
	err := querySourceFeeds(db).Where("is_enabled AND (retry_at IS NULL OR retry_at <= ?)", now).Scan(&sourceFeeds).Error
	if err != nil {
		return nil, fmt.Errorf("list due source feeds: %w", err)
	}
	return sourceFeeds, nil
}

func querySourceFeeds(db *gorm.DB) *gorm.DB {
	return db.Table("source_feeds").Select("source_feeds.*, language, time_zone, is_enabled").
		Joins("JOIN sources ON sources.id = source_id").Order("source_id, url")
}

func recordPollResult(db *gorm.DB, result pollResult, now time.Time) error {
	row := db.Table("source_feeds").Where("id = ?", result.sourceFeed.ID)
	if result.err != nil {
		failureCount := result.sourceFeed.FailureCount + 1
		return row.Updates(map[string]any{
			"failure_count": failureCount,
			"last_error":    sanitizeError(result.err),
			"retry_at":      now.Add(feedfetch.ComputeRetryDelay(failureCount, result.err)),
		}).Error
	}
	return row.Updates(map[string]any{
		"etag":            result.validators.ETag,
		"last_modified":   result.validators.LastModified,
		"last_success_at": now,
		"newest_item_at":  gorm.Expr("GREATEST(newest_item_at, ?)", findNewestItemTime(result.items)),
		"failure_count":   0,
		"last_error":      "",
		"retry_at":        nil,
	}).Error
}

// findNewestItemTime returns nil when items is empty.
func findNewestItemTime(items []feedparse.Item) *time.Time {
	var newest *time.Time
	for _, item := range items {
		if newest == nil || item.PublishedAt.After(*newest) {
			newest = &item.PublishedAt
		}
	}
	return newest
}

// sanitizeError returns one short line of valid UTF-8, since err can quote a publisher's bytes.
func sanitizeError(err error) string {
	message := strings.Join(strings.FieldsFunc(strings.ToValidUTF8(err.Error(), "?"), unicode.IsControl), " ")
	return fmt.Sprintf("%.*s", maxErrorLength, message)
}
