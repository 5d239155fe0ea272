// Package feed reads clusters: the ranked feed, the newest-first list, and single clusters.
package feed

import (
	"time"

	"github.com/lib/pq"

	"swoop/internal/topic"
)

// ChangeChannel is notified by every transaction that changes clusters, topics or sources.
const ChangeChannel = "feed_changed"

// Source is a row of sources.
type Source struct {
	ID       string
	Name     string
	Domain   string
	Language string
}

// Article is a row of articles with its source.
type Article struct {
	ID          int64
	ClusterID   int64
	SourceID    string
	Source      Source `gorm:"-"`
	Title       string
	Description string
	URL         string
	ImageURL    *string
	PublishedAt time.Time
	Specificity int
	Stage       string
	FeeAmount   int64
	FeeCurrency string
}

// Cluster is a row of clusters with its topics and the articles of its enabled sources.
type Cluster struct {
	ID             int64
	PersonName     *string
	TopicIDs       pq.StringArray `gorm:"type:text[]"`
	CommentCount   int
	FirstSeen      time.Time
	LastUpdated    time.Time
	RankScore      float64
	Stage          string
	StageArticleID int64

	Topics      []topic.Topic `gorm:"-"`
	Coverage    Coverage      `gorm:"-"`
	Importance  float64       `gorm:"-"`
	IsProminent bool          `gorm:"-"`
}
