// Package ratelimit enforces rolling-window limits in PostgreSQL, so that they hold across replicas.
package ratelimit

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/database"
)

// Rule allows each subject Limit events in any period of length Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	// Message is one sentence for the user. Consume appends when to try again.
	Message string
}

type rateLimitEvent struct {
	KeyHash   []byte
	ExpiresAt time.Time
}

// Consume records one event for subject, or returns an apperror.RateLimited error.
// When db is a transaction, a rollback also removes the event.
func Consume(db *gorm.DB, rule Rule, subject string, now time.Time) error {
	keyHash := sha256.Sum256([]byte(rule.Name + ":" + subject))
	return db.Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, hex.EncodeToString(keyHash[:])); err != nil {
			return err
		}
		var window struct {
			EventCount     int
			EarliestExpiry time.Time
		}
		err := tx.Model(&rateLimitEvent{}).
			Select("count(*) AS event_count, min(expires_at) AS earliest_expiry").
			Where("key_hash = ? AND expires_at > ?", keyHash[:], now).
			Scan(&window).Error
		if err != nil {
			return fmt.Errorf("count events of rate limit %s: %w", rule.Name, err)
		}
		if window.EventCount >= rule.Limit {
			return newLimitError(rule, window.EarliestExpiry.Sub(now))
		}
		return tx.Create(&rateLimitEvent{KeyHash: keyHash[:], ExpiresAt: now.Add(rule.Window)}).Error
	})
}

// DeleteExpiredEvents removes the events that no longer count toward a limit.
func DeleteExpiredEvents(db *gorm.DB, now time.Time) error {
	return db.Where("expires_at <= ?", now).Delete(&rateLimitEvent{}).Error
}

func newLimitError(rule Rule, retryAfter time.Duration) error {
	return &apperror.Error{
		Kind:       apperror.RateLimited,
		Code:       "rate_limited",
		Message:    fmt.Sprintf("%s Try again in %s.", rule.Message, formatDelay(retryAfter)),
		RetryAfter: retryAfter,
	}
}

// formatDelay rounds up, so that a retry at the stated time succeeds.
func formatDelay(delay time.Duration) string {
	switch {
	case delay <= time.Minute:
		return "a minute"
	case delay <= 90*time.Minute:
		return fmt.Sprintf("%.0f minutes", math.Ceil(delay.Minutes()))
	default:
		return fmt.Sprintf("%.0f hours", math.Ceil(delay.Hours()))
	}
}
