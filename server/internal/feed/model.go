// Package feed reads clusters: the ranked feed, the newest-first list, and single clusters.
package feed

import (
	"time"

	"github.com/lib/pq"

	"swoop/internal/cluster"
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
	SourceID    string
	Source      Source `gorm:"-"`
	Title       string
	Description string
	URL         string
	ImageURL    *string
	PublishedAt time.Time
}

// Cluster is a row of clusters with its topics and the articles of its enabled sources.
type Cluster struct {
	ID         int64
	PersonName *string
	TopicIDs   pq.StringArray `gorm:"type:text[]"`
	// SourceIDs is in the order of the sources' first articles.
	SourceIDs      pq.StringArray      `gorm:"type:text[]"`
	ArticleIDs     pq.Int64Array       `gorm:"type:bigint[]"`
	Fees           []cluster.SourceFee `gorm:"serializer:json"`
	CommentCount   int
	FirstSeen      time.Time
	LastUpdated    time.Time
	RankScore      float64
	Stage          string
	StageArticleID int64

	Topics []topic.Topic `gorm:"-"`
	// Articles holds one article per source, best first. GetCluster appends the sources' others.
	Articles     []*Article `gorm:"-"`
	StageArticle *Article   `gorm:"-"`
	Importance   float64    `gorm:"-"`
	IsProminent  bool       `gorm:"-"`
}

// listArticleIDs returns the best article of each source, then at most otherArticleCount others.
func (c Cluster) listArticleIDs(otherArticleCount int) []int64 {
	return c.ArticleIDs[:min(len(c.ArticleIDs), len(c.SourceIDs)+otherArticleCount)]
}
