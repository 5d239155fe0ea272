// Package cluster merges articles about one story and derives the story's topics, stage and importance.
// It performs no I/O.
package cluster

import (
	"math"
	"time"
)

const (
	// FeedWindow is how long a cluster stays in the feed after its firstSeen.
	FeedWindow = 7 * 24 * time.Hour
	// MinProminentImportance is the lowest importance of a prominent cluster.
	MinProminentImportance = 8.0
	// MinProminentSourceCount is the lowest number of distinct sources of a prominent cluster.
	MinProminentSourceCount = 4

	articleWeight  = 2.0
	sourceWeight   = 1.5
	activityWeight = 0.1
	decayPerHour   = 0.15
)

// RankInput holds the terms of the importance formula.
type RankInput struct {
	ArticleCount int
	// SourceCount counts distinct sources.
	SourceCount  int
	TagCount     int
	CommentCount int
	FirstSeen    time.Time
}

// ComputeRankScore returns a score that sorts clusters as importance does but is constant over time.
func ComputeRankScore(input RankInput) float64 {
	return articleWeight*math.Log2(1+float64(input.ArticleCount)) +
		sourceWeight*float64(input.SourceCount) +
		activityWeight*float64(input.TagCount+input.CommentCount) +
		computeDecay(input.FirstSeen)
}

// ComputeImportance returns the importance at now of a cluster with rankScore.
func ComputeImportance(rankScore float64, now time.Time) float64 {
	return rankScore - computeDecay(now)
}

// ComputeMinProminentRankScore returns the rank score whose importance at now is MinProminentImportance.
func ComputeMinProminentRankScore(now time.Time) float64 {
	return MinProminentImportance + computeDecay(now)
}

// IsProminent reports whether a cluster qualifies for a push notification.
func IsProminent(importance float64, sourceCount int) bool {
	return importance >= MinProminentImportance && sourceCount >= MinProminentSourceCount
}

// computeDecay returns the decay accumulated between the Unix epoch and instant.
func computeDecay(instant time.Time) float64 {
	return decayPerHour * float64(instant.UnixMilli()) / float64(time.Hour.Milliseconds())
}
