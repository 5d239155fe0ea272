package feed

import (
	"context"
	"fmt"
	"time"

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
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	// QueryFields selects the models' columns only, not the search vector or the stored analysis.
	return &Service{db: db.Session(&gorm.Session{QueryFields: true}), now: now}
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
		articleIDs = append(append(articleIDs, row.StageArticleID), row.listArticleIDs(otherArticleCount)...)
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

func (s *Service) findArticles(ctx context.Context, articleIDs pq.Int64Array) (map[int64]*Article, error) {
	sources, err := s.ListSources(ctx)
	if err != nil {
		return nil, err
	}
	sourcesByID := make(map[string]Source, len(sources))
	for _, source := range sources {
		sourcesByID[source.ID] = source
	}
	var articles []*Article
	if err := s.db.WithContext(ctx).Where("id = ANY(?)", articleIDs).Find(&articles).Error; err != nil {
		return nil, fmt.Errorf("find %d articles: %w", len(articleIDs), err)
	}
	articlesByID := make(map[int64]*Article, len(articles))
	for _, article := range articles {
		if source, isEnabled := sourcesByID[article.SourceID]; isEnabled {
			article.Source = source
			articlesByID[article.ID] = article
		}
	}
	return articlesByID, nil
}
