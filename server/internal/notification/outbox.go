package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/cluster"
	"swoop/internal/database"
)

// maxNewsAge keeps an import of old articles from sending notifications.
const maxNewsAge = 3 * time.Hour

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
	if len(candidates) == 0 {
		return nil
	}
	recipients, err := listRecipients(db, s.now())
	if err != nil {
		return err
	}
	for _, candidate := range candidates {
		if err := db.Transaction(func(tx *gorm.DB) error { return notifyCluster(tx, candidate, recipients, s.now()) }); err != nil {
			return fmt.Errorf("notify cluster %d: %w", candidate.ID, err)
		}
	}
	return nil
}

// notifyCluster sets notified and writes the outbox in one transaction, so a crash does both or neither.
func notifyCluster(tx *gorm.DB, candidate prominentCluster, recipients []*recipient, now time.Time) error {
	if err := database.AcquireLock(tx, "notification:outbox"); err != nil {
		return err
	}
	var pendingCount int64
	if err := tx.Table("clusters").Where("id = ? AND NOT notified", candidate.ID).Count(&pendingCount).Error; err != nil || pendingCount == 0 {
		return err
	}
	if now.Sub(candidate.LastUpdated) <= maxNewsAge {
		if err := insertNotifications(tx, candidate.ID, reserveRecipients(recipients, candidate), now); err != nil {
			return err
		}
	}
	// The row is updated last, because its lock blocks the cluster's comments and tags until the commit.
	return tx.Table("clusters").Where("id = ?", candidate.ID).Update("notified", true).Error
}

func insertNotifications(tx *gorm.DB, clusterID int64, recipients []*recipient, now time.Time) error {
	var deviceIDs pq.Int64Array
	var userIDs []uuid.NullUUID
	for _, recipient := range recipients {
		deviceIDs, userIDs = append(deviceIDs, recipient.DeviceID), append(userIDs, recipient.UserID)
	}
	// The join drops the id of an account that was deleted after listRecipients.
	return tx.Exec(`
		INSERT INTO notifications (device_id, cluster_id, user_id, created_at)
		SELECT device_id, ?, users.id, ?
		FROM unnest(?::bigint[], ?::uuid[]) AS recipients (device_id, user_id)
		LEFT JOIN users ON users.id = user_id
		ORDER BY device_id`, clusterID, now, deviceIDs, pq.Array(userIDs)).Error
}
