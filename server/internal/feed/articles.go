package feed

import (
	"context"
	"fmt"

	"github.com/lib/pq"
)

// maxCachedArticles holds the articles of a few hundred large clusters, in about 12 MB.
const maxCachedArticles = 15_000

// findArticles returns the articles of articleIDs whose source is enabled, by id.
func (s *Service) findArticles(ctx context.Context, articleIDs []int64) (map[int64]*Article, error) {
	sources, err := s.ListSources(ctx)
	if err != nil {
		return nil, err
	}
	sourcesByID := make(map[string]Source, len(sources))
	for _, source := range sources {
		sourcesByID[source.ID] = source
	}
	articles, err := s.loadArticleRows(ctx, articleIDs)
	if err != nil {
		return nil, err
	}
	articlesByID := make(map[int64]*Article, len(articles))
	for index := range articles {
		article := &articles[index]
		if source, isEnabled := sourcesByID[article.SourceID]; isEnabled {
			article.Source = source
			articlesByID[article.ID] = article
		}
	}
	return articlesByID, nil
}

// loadArticleRows reads through articleCache, which needs no invalidation: a stored article never changes.
func (s *Service) loadArticleRows(ctx context.Context, articleIDs []int64) ([]Article, error) {
	articles := make([]Article, 0, len(articleIDs))
	var missingIDs pq.Int64Array
	for _, articleID := range articleIDs {
		if article, isCached := s.articleCache.Get(articleID); isCached {
			articles = append(articles, article)
		} else {
			missingIDs = append(missingIDs, articleID)
		}
	}
	if len(missingIDs) == 0 {
		return articles, nil
	}
	var rows []Article
	if err := s.db.WithContext(ctx).Where("id = ANY(?)", missingIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find %d articles: %w", len(missingIDs), err)
	}
	for _, row := range rows {
		s.articleCache.Add(row.ID, row)
	}
	return append(articles, rows...), nil
}
