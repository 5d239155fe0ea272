package feedfetch

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"strconv"
	"time"
)

const (
	initialBackoff = 2 * time.Minute
	maxBackoff     = time.Hour
	// maxRetryAfter keeps a mistaken header from stopping a source feed permanently.
	maxRetryAfter = 24 * time.Hour
)

// StatusError is a response with a status other than 2xx or 304.
type StatusError struct {
	StatusCode int
	// RetryAfter is the delay that the publisher requested, or 0.
	RetryAfter time.Duration
}

func (err *StatusError) Error() string {
	return fmt.Sprintf("HTTP status %d %s", err.StatusCode, http.StatusText(err.StatusCode))
}

// ComputeRetryDelay returns the delay after failureCount consecutive failures, of which err is the
// last: an exponential backoff with up to 25% jitter, or the publisher's Retry-After when longer.
func ComputeRetryDelay(failureCount int, err error) time.Duration {
	backoff := initialBackoff
	for count := 1; count < failureCount && backoff < maxBackoff; count++ {
		backoff = min(2*backoff, maxBackoff)
	}
	backoff -= rand.N(backoff / 4)
	if statusError, ok := errors.AsType[*StatusError](err); ok {
		return max(backoff, statusError.RetryAfter)
	}
	return backoff
}

// parseRetryAfter reads a number of seconds or an HTTP date. It returns 0 for any other value.
func parseRetryAfter(value string, now time.Time) time.Duration {
	if seconds, err := strconv.ParseUint(value, 10, 64); err == nil {
		return time.Duration(min(seconds, uint64(maxRetryAfter/time.Second))) * time.Second
	}
	if retryAt, err := http.ParseTime(value); err == nil {
		return min(max(retryAt.Sub(now), 0), maxRetryAfter)
	}
	return 0
}
