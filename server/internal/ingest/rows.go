package ingest

import (
	"time"

	"github.com/lib/pq"

	"swoop/internal/cluster"
	"swoop/internal/headline"
)

type articleRow struct {
	ID          int64
	ClusterID   int64
	SourceID    string
	Title       string
	Description string
	URL         string
	URLHash     []byte
	ImageURL    *string
	PublishedAt time.Time
	Specificity int
	Analysis    headline.Analysis `gorm:"serializer:json"`
}

func (articleRow) TableName() string { return "articles" }

func newArticleRow(candidate *candidate, clusterID int64, analysis headline.Analysis) articleRow {
	return articleRow{
		ClusterID:   clusterID,
		SourceID:    candidate.sourceFeed.SourceID,
		Title:       candidate.Title,
		Description: candidate.Description,
		URL:         candidate.URL,
		URLHash:     candidate.urlHash[:],
		ImageURL:    convertZeroToNil(candidate.ImageURL),
		PublishedAt: candidate.PublishedAt,
		Specificity: analysis.Specificity,
		Analysis:    analysis,
	}
}

// clusterRow holds the columns that derive from a cluster's articles. It omits comment_count,
// tag_count and notified, which other packages write, so that saving it never overwrites them.
type clusterRow struct {
	ID             int64
	PersonKey      *string
	PersonName     *string
	BuyerTopicID   *string
	TopicIDs       pq.StringArray `gorm:"column:topic_ids;type:text[]"`
	SourceIDs      pq.StringArray `gorm:"column:source_ids;type:text[]"`
	ArticleCount   int
	ArticleIDs     pq.Int64Array       `gorm:"column:article_ids;type:bigint[]"`
	Fees           []cluster.SourceFee `gorm:"serializer:json"`
	FirstSeen      time.Time
	LastUpdated    time.Time
	RankScore      float64
	Stage          *headline.Stage
	StageArticleID *int64
	SearchVector   string
}

func (clusterRow) TableName() string { return "clusters" }

// clusterActivity is the part of a cluster's rank that members produce.
type clusterActivity struct {
	ID           int64
	CommentCount int
	TagCount     int
}

// newClusterRow summarizes the articles of enabled sources. It keeps only the time range when there are none.
func newClusterRow(clusterID int64, articles []*storedArticle, activity clusterActivity) clusterRow {
	var enabledArticles []cluster.Article
	for _, article := range articles {
		if article.isEnabled {
			enabledArticles = append(enabledArticles, article.Article)
		}
	}
	summary := cluster.Summary{FirstSeen: articles[0].PublishedAt, LastUpdated: articles[len(articles)-1].PublishedAt}
	if len(enabledArticles) > 0 {
		summary = cluster.Summarize(enabledArticles)
	}
	return clusterRow{
		ID:           clusterID,
		PersonKey:    convertZeroToNil(summary.PersonKey),
		PersonName:   convertZeroToNil(summary.PersonName),
		BuyerTopicID: convertZeroToNil(summary.BuyerTopicID),
		// A nil array would be stored as NULL.
		TopicIDs:       append(pq.StringArray{}, summary.TopicIDs...),
		SourceIDs:      append(pq.StringArray{}, summary.SourceIDs...),
		ArticleCount:   summary.ArticleCount,
		ArticleIDs:     cluster.RankArticles(enabledArticles, summary.Stage),
		Fees:           cluster.ListSourceFees(enabledArticles),
		FirstSeen:      summary.FirstSeen,
		LastUpdated:    summary.LastUpdated,
		Stage:          convertZeroToNil(summary.Stage),
		StageArticleID: convertZeroToNil(summary.StageArticleID),
		RankScore: cluster.ComputeRankScore(cluster.RankInput{
			ArticleCount: summary.ArticleCount,
			SourceCount:  len(summary.SourceIDs),
			TagCount:     activity.TagCount,
			CommentCount: activity.CommentCount,
			FirstSeen:    summary.FirstSeen,
		}),
	}
}

func convertZeroToNil[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
