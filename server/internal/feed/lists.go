package feed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/cluster"
	"swoop/internal/pagination"
	"swoop/internal/textfold"
)

// HistoryWindow is how far ListNewestClusters reaches back.
const HistoryWindow = 90 * 24 * time.Hour

const rankOrder = "rank_score DESC, id DESC"

// Filter narrows ListNewestClusters. An empty field matches every cluster.
type Filter struct {
	TopicID    string
	Stage      string
	SearchText string
}

type rankKey struct {
	RankScore float64
	ID        int64
}

type timeKey struct {
	LastUpdated time.Time
	ID          int64
}

// ListRankedClusters returns a page of the feed. Non-empty topicIDs keeps the clusters with one of them.
func (s *Service) ListRankedClusters(ctx context.Context, topicIDs []string, request pagination.Request) (pagination.Page[Cluster], error) {
	after, err := pagination.DecodeCursor[rankKey](request)
	if err != nil {
		return pagination.Page[Cluster]{}, err
	}
	windowStart := s.now().Add(-cluster.FeedWindow)
	// No cluster in the window scores below minRankScore, so the index scan can stop there.
	minRankScore := cluster.ComputeRankScore(cluster.RankInput{FirstSeen: windowStart})
	query := s.db.WithContext(ctx).Where("first_seen >= ? AND rank_score >= ?", windowStart, minRankScore).Order(rankOrder)
	if len(topicIDs) > 0 {
		query = query.Where("topic_ids && ?", pq.StringArray(topicIDs))
	}
	if after != nil {
		query = query.Where("(rank_score, id) < (?, ?)", after.RankScore, after.ID)
	}
	return s.loadPage(ctx, query, request, func(row Cluster) any { return rankKey{row.RankScore, row.ID} })
}

// ListNewestClusters returns a page of the clusters in HistoryWindow, most recently updated first.
func (s *Service) ListNewestClusters(ctx context.Context, filter Filter, request pagination.Request) (pagination.Page[Cluster], error) {
	after, err := pagination.DecodeCursor[timeKey](request)
	if err != nil {
		return pagination.Page[Cluster]{}, err
	}
	windowStart := s.now().Add(-HistoryWindow)
	query := s.db.WithContext(ctx).Where("last_updated >= ?", windowStart).Order("last_updated DESC, id DESC")
	if filter.TopicID != "" {
		query = query.Where("topic_ids @> ?", pq.StringArray{filter.TopicID})
	}
	if filter.Stage != "" {
		query = query.Where("stage = ?", filter.Stage).Where(representsDeal, windowStart)
	}
	if strings.TrimSpace(filter.SearchText) != "" {
		query = query.Where("search_vector @@ ?::tsquery", buildPrefixQuery(filter.SearchText))
	}
	if after != nil {
		query = query.Where("(last_updated, id) < (?, ?)", after.LastUpdated, after.ID)
	}
	return s.loadPage(ctx, query, request, func(row Cluster) any { return timeKey{row.LastUpdated, row.ID} })
}

// A deal that is reported again after its cluster has closed starts a second cluster. The earliest
// one represents the deal, except that a cluster with a buying club beats one without.
const representsDeal = `NOT EXISTS (
	SELECT FROM clusters AS other
	WHERE other.person_key = clusters.person_key AND other.stage = clusters.stage
	  AND other.last_updated >= ? AND other.source_ids <> '{}'
	  AND CASE WHEN other.buyer_topic_id IS DISTINCT FROM clusters.buyer_topic_id
	           THEN clusters.buyer_topic_id IS NULL
	           ELSE (other.first_seen, other.id) < (clusters.first_seen, clusters.id) END)`

// buildPrefixQuery returns a tsquery that requires every word of searchText as a prefix.
// Words hold only letters and digits, so they cannot carry tsquery operators.
func buildPrefixQuery(searchText string) string {
	terms := textfold.SplitWords(searchText)
	for index := range terms {
		terms[index] += ":*"
	}
	return strings.Join(terms, " & ")
}

func (s *Service) loadPage(ctx context.Context, query *gorm.DB, request pagination.Request, getKey func(Cluster) any) (pagination.Page[Cluster], error) {
	var rows []Cluster
	if err := query.Where("source_ids <> '{}'").Limit(request.RowLimit()).Find(&rows).Error; err != nil {
		return pagination.Page[Cluster]{}, fmt.Errorf("list clusters: %w", err)
	}
	page, err := pagination.NewPage(request, rows, getKey)
	if err != nil {
		return pagination.Page[Cluster]{}, err
	}
	page.Items, err = s.loadDetails(ctx, page.Items, 0)
	return page, err
}
