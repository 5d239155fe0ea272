package ingest

import (
	"log/slog"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPollRecordsPanicAsFailureOfSourceFeed(t *testing.T) {
	f := newFixture(t)
	// Proxy runs on the goroutine that fetches and parses the source feed.
	transport := &http.Transport{Proxy: func(*http.Request) (*url.URL, error) { panic("index out of range") }}
	f.service = NewService(f.db, f.clock.Now, &http.Client{Transport: transport}, slog.New(slog.DiscardHandler))

	f.runPoll()

	assert.Contains(t, f.getAlphaStatus().LastError, "panic: index out of range")
}
