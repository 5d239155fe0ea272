package ingest

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"slices"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/feed"
	"swoop/internal/feedparse"
	"swoop/internal/headline"
)

type urlHash [sha256.Size]byte

// candidate is a fetched item that can become an article.
type candidate struct {
	feedparse.Item
	sourceFeed *sourceFeed
	urlHash    urlHash
	analysis   headline.Analysis
}

// listCandidates returns the items of batch in publication order. It omits those that are too old
// to be listed, which retention would delete and the next poll would store again.
func listCandidates(batch []pollResult, now time.Time) []*candidate {
	var candidates []*candidate
	for _, result := range batch {
		for _, item := range result.items {
			if now.Sub(item.PublishedAt) < feed.HistoryWindow {
				candidates = append(candidates, &candidate{
					Item: item, sourceFeed: result.sourceFeed, urlHash: sha256.Sum256([]byte(item.CanonicalURL)),
				})
			}
		}
	}
	slices.SortStableFunc(candidates, func(first, second *candidate) int {
		return cmp.Or(first.PublishedAt.Compare(second.PublishedAt), cmp.Compare(first.sourceFeed.ID, second.sourceFeed.ID))
	})
	return candidates
}

func removeStoredCandidates(tx *gorm.DB, candidates []*candidate) ([]*candidate, error) {
	hashes := make(pq.ByteaArray, len(candidates))
	for index, candidate := range candidates {
		hashes[index] = candidate.urlHash[:]
	}
	var storedHashes [][]byte
	if err := tx.Model(&articleRow{}).Where("url_hash = ANY(?)", hashes).Pluck("url_hash", &storedHashes).Error; err != nil {
		return nil, fmt.Errorf("find stored URLs: %w", err)
	}
	isStored := make(map[urlHash]bool, len(storedHashes))
	for _, hash := range storedHashes {
		isStored[urlHash(hash)] = true
	}
	return slices.DeleteFunc(candidates, func(candidate *candidate) bool { return isStored[candidate.urlHash] }), nil
}

// selectTransferCandidates sets each analysis and returns the possible transfer news, one candidate per URL.
// A URL that a general source feed's filter rejects can still pass in a transfer-only source feed.
func selectTransferCandidates(analyzer *headline.Analyzer, candidates []*candidate) []*candidate {
	var selected []*candidate
	isSelected := map[urlHash]bool{}
	for _, candidate := range candidates {
		candidate.analysis = analyzer.Analyze(headline.Input{
			Title:              candidate.Title,
			Description:        candidate.Description,
			URL:                candidate.URL,
			Language:           candidate.sourceFeed.Language,
			IsFromTransferFeed: candidate.sourceFeed.IsTransferOnly,
		})
		if candidate.analysis.IsCandidate() && !isSelected[candidate.urlHash] {
			isSelected[candidate.urlHash] = true
			selected = append(selected, candidate)
		}
	}
	return selected
}
