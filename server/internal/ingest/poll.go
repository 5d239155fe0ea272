package ingest

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"swoop/internal/feedfetch"
	"swoop/internal/feedparse"
)

// batchTimeout is the longest that a fetched source feed waits for others. Articles of one batch
// are clustered in publication order, whichever source feed answered first.
const batchTimeout = time.Second

// pollResult is the outcome of one request. items is empty after an error or a 304.
type pollResult struct {
	sourceFeed *sourceFeed
	items      []feedparse.Item
	validators feedfetch.Validators
	err        error
}

// Poll fetches every due source feed concurrently and stores its new transfer articles. A source
// feed's failure is recorded in its status; only a database failure or cancellation is returned.
func (service *Service) Poll(ctx context.Context) error {
	sourceFeeds, err := listDueSourceFeeds(service.db.WithContext(ctx), service.now())
	if err != nil {
		return err
	}
	results := make(chan pollResult, len(sourceFeeds))
	for _, sourceFeed := range sourceFeeds {
		go func() { results <- service.fetchSourceFeed(ctx, sourceFeed) }()
	}
	for pendingCount := len(sourceFeeds); pendingCount > 0; {
		batch := receiveBatch(results, pendingCount)
		pendingCount -= len(batch)
		err = errors.Join(err, service.storeBatch(ctx, batch))
	}
	// The runtime would keep the cluster indexes' memory until the next poll.
	debug.FreeOSMemory()
	return err
}

func (service *Service) fetchSourceFeed(ctx context.Context, sourceFeed *sourceFeed) (result pollResult) {
	// The scheduler does not recover this goroutine, which parses a publisher's bytes.
	defer func() {
		if panicValue := recover(); panicValue != nil {
			result = pollResult{sourceFeed: sourceFeed, err: fmt.Errorf("panic: %v", panicValue)}
		}
	}()
	validators := feedfetch.Validators{ETag: sourceFeed.ETag, LastModified: sourceFeed.LastModified}
	response, err := service.fetcher.Fetch(ctx, sourceFeed.URL, validators)
	if err != nil || response.IsNotModified {
		return pollResult{sourceFeed: sourceFeed, validators: validators, err: err}
	}
	timeZone, err := feedparse.LoadTimeZone(sourceFeed.TimeZone)
	if err != nil {
		return pollResult{sourceFeed: sourceFeed, err: err}
	}
	document, err := feedparse.Parse(response.Body, feedparse.Options{FeedURL: response.URL, TimeZone: timeZone, FetchedAt: service.now()})
	if len(document.Warnings) > 0 {
		service.logger.WarnContext(ctx, "source feed has invalid items",
			"url", sourceFeed.URL, "warning_count", len(document.Warnings), "first_warning", document.Warnings[0])
	}
	return pollResult{sourceFeed: sourceFeed, items: document.Items, validators: response.Validators, err: err}
}

// receiveBatch blocks for one result, then adds those that arrive within batchTimeout, up to maxCount.
func receiveBatch(results <-chan pollResult, maxCount int) []pollResult {
	batch := []pollResult{<-results}
	timeout := time.After(batchTimeout)
	for len(batch) < maxCount {
		select {
		case result := <-results:
			batch = append(batch, result)
		case <-timeout:
			return batch
		}
	}
	return batch
}

// storeBatch saves the validators after the articles commit. After a crash in between, the next
// poll downloads the same items and skips them as stored.
func (service *Service) storeBatch(ctx context.Context, batch []pollResult) error {
	if err := storeArticles(ctx, service.db, listCandidates(batch, service.now())); err != nil {
		return fmt.Errorf("store articles of %d source feeds: %w", len(batch), err)
	}
	for _, result := range batch {
		if result.err != nil {
			service.logger.WarnContext(ctx, "source feed failed", "url", result.sourceFeed.URL, "error", result.err)
		}
		if err := recordPollResult(service.db.WithContext(ctx), result, service.now()); err != nil {
			return fmt.Errorf("record status of source feed %d: %w", result.sourceFeed.ID, err)
		}
	}
	return nil
}
