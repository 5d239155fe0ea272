package notification

import (
	"context"
	_ "embed"
	"fmt"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/cluster"
)

const (
	dailyLimit  = 5
	limitWindow = 24 * time.Hour
	// maxNewsAge keeps an import of old articles from sending notifications.
	maxNewsAge = 3 * time.Hour
)

//go:embed enqueue.sql
var enqueueStatement string

type prominentCluster struct {
	ID          int64
	TopicIDs    pq.StringArray `gorm:"type:text[]"`
	SourceIDs   pq.StringArray `gorm:"type:text[]"`
	LastUpdated time.Time
}

// NotifyProminentClusters writes the outbox rows of each newly prominent cluster, most important first.
func (s *Service) NotifyProminentClusters(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var candidates []prominentCluster
	err := db.Table("clusters").Select("id, topic_ids, source_ids, last_updated").
		Where("NOT notified AND rank_score >= ? AND cardinality(source_ids) >= ?",
			cluster.ComputeMinProminentRankScore(s.now()), cluster.MinProminentSourceCount).
		Order("rank_score DESC, id DESC").Find(&candidates).Error
	if err != nil {
		return fmt.Errorf("list prominent clusters: %w", err)
	}
	for _, candidate := range candidates {
		if err := db.Transaction(func(tx *gorm.DB) error { return notifyCluster(tx, candidate, s.now()) }); err != nil {
			return fmt.Errorf("notify cluster %d: %w", candidate.ID, err)
		}
	}
	return nil
}

// notifyCluster sets notified and writes the outbox in one transaction, so a crash does both or neither.
func notifyCluster(tx *gorm.DB, candidate prominentCluster, now time.Time) error {
	claim := tx.Table("clusters").Where("id = ? AND NOT notified", candidate.ID).Update("notified", true)
	if claim.Error != nil {
		return claim.Error
	}
	if claim.RowsAffected == 0 || now.Sub(candidate.LastUpdated) > maxNewsAge {
		return nil
	}
	return tx.Exec(enqueueStatement, map[string]any{
		"cluster_id":   candidate.ID,
		"topic_ids":    candidate.TopicIDs,
		"source_ids":   candidate.SourceIDs,
		"now":          now,
		"window_start": now.Add(-limitWindow),
		"daily_limit":  dailyLimit,
	}).Error
}
