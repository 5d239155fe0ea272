package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/clocktest"
	"swoop/internal/database/databasetest"
	"swoop/internal/ratelimit"
)

var (
	rule  = ratelimit.Rule{Name: "test", Limit: 2, Window: 24 * time.Hour, Message: "Slow down."}
	start = clocktest.New().Now()
)

// newExhaustedDatabase records the events of subject "a" at start and an hour later.
func newExhaustedDatabase(t *testing.T) *gorm.DB {
	db := databasetest.New(t)
	require.NoError(t, ratelimit.Consume(db, rule, "a", start))
	require.NoError(t, ratelimit.Consume(db, rule, "a", start.Add(time.Hour)))
	return db
}

func TestConsumeStatesWhenToRetry(t *testing.T) {
	db := newExhaustedDatabase(t)
	for remaining, expected := range map[time.Duration]string{
		30 * time.Second:  "Slow down. Try again in a minute.",
		45 * time.Minute:  "Slow down. Try again in 45 minutes.",
		150 * time.Minute: "Slow down. Try again in 3 hours.",
	} {
		assert.ErrorContains(t, ratelimit.Consume(db, rule, "a", start.Add(rule.Window-remaining)), expected)
	}
}

func TestConsumeFreesOneEventWhenOldestExpires(t *testing.T) {
	db := newExhaustedDatabase(t)

	assert.NoError(t, ratelimit.Consume(db, rule, "a", start.Add(rule.Window)))
	assert.Error(t, ratelimit.Consume(db, rule, "a", start.Add(rule.Window)))
}

func TestConsumeCountsSubjectsSeparately(t *testing.T) {
	assert.NoError(t, ratelimit.Consume(newExhaustedDatabase(t), rule, "b", start))
}

func TestConsumeHoldsLimitUnderConcurrency(t *testing.T) {
	db := databasetest.New(t)
	var acceptedCount atomic.Int32
	var calls sync.WaitGroup

	for range 50 {
		calls.Go(func() {
			if ratelimit.Consume(db, rule, "a", start) == nil {
				acceptedCount.Add(1)
			}
		})
	}
	calls.Wait()

	assert.EqualValues(t, rule.Limit, acceptedCount.Load())
}

func TestDeleteExpiredEventsKeepsEventsInWindow(t *testing.T) {
	db := newExhaustedDatabase(t)

	require.NoError(t, ratelimit.DeleteExpiredEvents(db, start.Add(rule.Window)))

	var eventCount int64
	require.NoError(t, db.Table("rate_limit_events").Count(&eventCount).Error)
	assert.EqualValues(t, 1, eventCount)
}
