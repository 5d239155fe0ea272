// Package topic reads and searches the stored clubs, leagues and players.
package topic

import (
	"context"
	"fmt"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/pagination"
	"swoop/internal/textfold"
)

// ErrNotFound reports an unknown topic id.
var ErrNotFound = apperror.New(apperror.NotFound, "not_found", "We couldn't find that topic.")

// Topic is a row of topics with the name of its league.
type Topic struct {
	ID         string
	Name       string
	ShortName  *string
	Kind       string
	Code       *string
	Colors     pq.StringArray `gorm:"type:text[]"`
	LeagueName *string
	Country    *string
	Position   *string
}

// Filter narrows ListTopics. An empty field matches every topic.
type Filter struct {
	Kind       string
	SearchText string
}

type sortKey struct {
	IsPartialMatch bool
	Kind           string
	PopularityRank int32
	ID             string
}

type rankedTopic struct {
	Topic
	IsPartialMatch bool
	PopularityRank int32
}

// Service reads topics.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListTopics returns a page of topics: exact matches first, then by kind and popularity.
// General topics, which come from free-text tags, are never listed.
func (s *Service) ListTopics(ctx context.Context, filter Filter, request pagination.Request) (pagination.Page[Topic], error) {
	after, err := pagination.DecodeCursor[sortKey](request)
	if err != nil {
		return pagination.Page[Topic]{}, err
	}
	query := s.db.WithContext(ctx).Table("(?) AS matches", selectMatches(s.db, filter)).
		Order("is_partial_match, kind, popularity_rank, id").Limit(request.RowLimit())
	if after != nil {
		query = query.Where("(is_partial_match, kind, popularity_rank, id) > (?, ?, ?, ?)",
			after.IsPartialMatch, after.Kind, after.PopularityRank, after.ID)
	}
	var rows []rankedTopic
	if err := query.Find(&rows).Error; err != nil {
		return pagination.Page[Topic]{}, fmt.Errorf("list topics: %w", err)
	}
	page, err := pagination.NewPage(request, rows, func(row rankedTopic) sortKey {
		return sortKey{row.IsPartialMatch, row.Kind, row.PopularityRank, row.ID}
	})
	topics := make([]Topic, len(page.Items))
	for index, row := range page.Items {
		topics[index] = row.Topic
	}
	return pagination.Page[Topic]{Items: topics, NextCursor: page.NextCursor}, err
}

// GetTopic returns one topic, or ErrNotFound.
func (s *Service) GetTopic(ctx context.Context, topicID string) (Topic, error) {
	topicsByID, err := FindTopics(s.db.WithContext(ctx), []string{topicID})
	if err != nil {
		return Topic{}, err
	}
	topic, ok := topicsByID[topicID]
	if !ok {
		return Topic{}, ErrNotFound
	}
	return topic, nil
}

// FindTopics returns the topics of topicIDs that exist, by id.
func FindTopics(db *gorm.DB, topicIDs []string) (map[string]Topic, error) {
	var topics []Topic
	err := joinLeagues(db).Select(topicColumns).Where("topics.id = ANY(?)", pq.StringArray(topicIDs)).Find(&topics).Error
	if err != nil {
		return nil, fmt.Errorf("find %d topics: %w", len(topicIDs), err)
	}
	topicsByID := make(map[string]Topic, len(topics))
	for _, topic := range topics {
		topicsByID[topic.ID] = topic
	}
	return topicsByID, nil
}

const topicColumns = `topics.id, topics.name, topics.short_name, topics.kind, topics.code, topics.colors,
	topics.country, topics.position, leagues.name AS league_name`

func joinLeagues(db *gorm.DB) *gorm.DB {
	return db.Table("topics").Joins("LEFT JOIN topics AS leagues ON leagues.id = topics.league_id")
}

// selectMatches keeps the topics with a name or alias in which every search word starts a word.
func selectMatches(db *gorm.DB, filter Filter) *gorm.DB {
	query := joinLeagues(db).
		Select(topicColumns+", topics.popularity_rank, ? <> ALL(topics.search_phrases) AS is_partial_match",
			textfold.FoldPhrase(filter.SearchText)).
		Where("topics.kind <> 'general'")
	if filter.Kind != "" {
		query = query.Where("topics.kind = ?", filter.Kind)
	}
	if strings.TrimSpace(filter.SearchText) == "" {
		return query
	}
	var patterns pq.StringArray
	for _, word := range textfold.SplitWords(filter.SearchText) {
		patterns = append(patterns, "% "+word+"%")
	}
	// Text without a word leaves patterns NULL, which matches nothing.
	return query.Where("EXISTS (SELECT FROM unnest(topics.search_phrases) AS phrase WHERE ' ' || phrase LIKE ALL(?))", patterns)
}
