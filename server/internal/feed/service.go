package feed

import (
	"context"
	"fmt"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/cluster"
	"swoop/internal/topic"
)

// RescoreInterval is the period at which importance is recomputed.
const RescoreInterval = 10 * time.Minute

// maxOtherArticles bounds the size of GetCluster's result.
const maxOtherArticles = 100

// ErrClusterNotFound reports a cluster that does not exist or has no enabled source.
var ErrClusterNotFound = apperror.New(apperror.NotFound, "not_found", "This story is no longer available.")

// Service reads clusters and sources.
type Service struct {
	db  *gorm.DB
	now func() time.Time
	// articleCache serves My Feed, whose pages differ per reader but share their clusters.
	articleCache *lru.Cache[int64, Article]
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	articleCache, _ := lru.New[int64, Article](maxCachedArticles) // Only a size below 1 is an error.
	// QueryFields selects the models' columns only, not the search vector or the stored analysis.
	return &Service{db: db.Session(&gorm.Session{QueryFields: true}), now: now, articleCache: articleCache}
}

// ListSources returns the enabled sources by name.
func (s *Service) ListSources(ctx context.Context) ([]Source, error) {
	var sources []Source
	if err := s.db.WithContext(ctx).Where("is_enabled").Order("lower(name)").Find(&sources).Error; err != nil {
		return nil, fmt.Errorf("list sources: %w", err)
	}
	return sources, nil
}

// GetCluster returns one cluster of any age, or ErrClusterNotFound.
func (s *Service) GetCluster(ctx context.Context, clusterID int64) (Cluster, error) {
	clusters, err := s.findClusters(ctx, []int64{clusterID}, maxOtherArticles)
	if err != nil {
		return Cluster{}, err
	}
	if len(clusters) == 0 {
		return Cluster{}, ErrClusterNotFound
	}
	return clusters[0], nil
}

// FindClusters returns the clusters of clusterIDs that exist, most important first.
func (s *Service) FindClusters(ctx context.Context, clusterIDs []int64) ([]Cluster, error) {
	return s.findClusters(ctx, clusterIDs, 0)
}

func (s *Service) findClusters(ctx context.Context, clusterIDs []int64, otherArticleCount int) ([]Cluster, error) {
	if len(clusterIDs) == 0 {
		return nil, nil
	}
	var rows []Cluster
	err := s.db.WithContext(ctx).Where("id = ANY(?)", pq.Int64Array(clusterIDs)).Order(rankOrder).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find clusters %v: %w", clusterIDs, err)
	}
	return s.loadDetails(ctx, rows, otherArticleCount)
}

// loadDetails sets the derived fields of rows, and omits the clusters with no enabled source.
func (s *Service) loadDetails(ctx context.Context, rows []Cluster, otherArticleCount int) ([]Cluster, error) {
	var articleIDs []int64
	var topicIDs []string
	for _, row := range rows {
		articleIDs = append(articleIDs, row.listArticleIDs(otherArticleCount)...)
		if row.StageArticleID != 0 {
			articleIDs = append(articleIDs, row.StageArticleID)
		}
		topicIDs = append(topicIDs, row.TopicIDs...)
	}
	articlesByID, err := s.findArticles(ctx, articleIDs)
	if err != nil {
		return nil, err
	}
	topicsByID, err := topic.FindTopics(s.db.WithContext(ctx), topicIDs)
	if err != nil {
		return nil, err
	}
	// Importance holds still within a rescore interval, so that an unchanged page keeps its ETag.
	scoredAt := s.now().Truncate(RescoreInterval).Add(RescoreInterval)

	clusters := make([]Cluster, 0, len(rows))
	for _, row := range rows {
		for _, articleID := range row.listArticleIDs(otherArticleCount) {
			if article := articlesByID[articleID]; article != nil {
				row.Articles = append(row.Articles, article)
			}
		}
		if len(row.Articles) == 0 {
			continue
		}
		for _, topicID := range row.TopicIDs {
			row.Topics = append(row.Topics, topicsByID[topicID])
		}
		row.StageArticle = articlesByID[row.StageArticleID]
		row.Importance = cluster.ComputeImportance(row.RankScore, scoredAt)
		row.IsProminent = cluster.IsProminent(row.Importance, len(row.SourceIDs))
		clusters = append(clusters, row)
	}
	return clusters, nil
}
