package feedfetch

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

var errConnection = errors.New("connection refused")

func TestComputeRetryDelayDoublesUpToOneHour(t *testing.T) {
	for failureCount, expected := range map[int]time.Duration{
		1: 2 * time.Minute, 2: 4 * time.Minute, 5: 32 * time.Minute, 6: time.Hour, 100_000: time.Hour,
	} {
		actual := ComputeRetryDelay(failureCount, errConnection)

		assert.LessOrEqual(t, actual, expected)
		assert.Greater(t, actual, expected*3/4)
	}
}

func TestComputeRetryDelayAddsJitter(t *testing.T) {
	assert.NotEqual(t, ComputeRetryDelay(6, errConnection), ComputeRetryDelay(6, errConnection))
}

func TestParseRetryAfter(t *testing.T) {
	now := time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC)
	for value, expected := range map[string]time.Duration{
		"600":                           10 * time.Minute,
		"Fri, 15 Jan 2027 14:00:00 GMT": 2 * time.Hour,
		"Fri, 15 Jan 2027 11:00:00 GMT": 0,
		"99999999999999":                maxRetryAfter,
		"-5":                            0,
		"soon":                          0,
	} {
		assert.Equal(t, expected, parseRetryAfter(value, now), value)
	}
}
