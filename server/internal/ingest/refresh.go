package ingest

import (
	"context"
	"fmt"
	"slices"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// refreshChunkSize bounds the number of clusters whose articles are in memory at once.
const refreshChunkSize = 500

// SetSourceEnabled starts or stops polling a source, and adds its stored articles to their
// clusters' summaries or removes them. The articles stay stored.
func SetSourceEnabled(ctx context.Context, db *gorm.DB, sourceID string, isEnabled bool) error {
	return updateClusters(ctx, db, func(tx *gorm.DB) (bool, error) {
		result := tx.Table("sources").Where("id = ?", sourceID).Update("is_enabled", isEnabled)
		if result.Error != nil {
			return false, fmt.Errorf("update source %q: %w", sourceID, result.Error)
		}
		if result.RowsAffected == 0 {
			return false, fmt.Errorf("source %q does not exist", sourceID)
		}
		var clusterIDs []int64
		if err := tx.Model(&articleRow{}).Where("source_id = ?", sourceID).Pluck("cluster_id", &clusterIDs).Error; err != nil {
			return false, fmt.Errorf("list clusters of source %q: %w", sourceID, err)
		}
		return true, refreshClusters(tx, clusterIDs)
	})
}

// refreshClusters creates or updates each of clusterIDs, which may repeat, from its stored articles.
func refreshClusters(tx *gorm.DB, clusterIDs []int64) error {
	distinctIDs := slices.Compact(slices.Sorted(slices.Values(clusterIDs)))
	for chunk := range slices.Chunk(distinctIDs, refreshChunkSize) {
		if err := refreshClusterChunk(tx, chunk); err != nil {
			return fmt.Errorf("refresh clusters %d to %d: %w", chunk[0], chunk[len(chunk)-1], err)
		}
	}
	return nil
}

func refreshClusterChunk(tx *gorm.DB, clusterIDs pq.Int64Array) error {
	articlesByClusterID, err := loadArticles(tx, clusterIDs)
	if err != nil {
		return err
	}
	activityByClusterID, err := lockClusterActivity(tx, clusterIDs)
	if err != nil {
		return err
	}
	rows := make([]clusterRow, 0, len(articlesByClusterID))
	for clusterID, articles := range articlesByClusterID {
		rows = append(rows, newClusterRow(clusterID, articles, activityByClusterID[clusterID]))
	}
	if err := setSearchVectors(tx, rows, articlesByClusterID); err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}

// lockClusterActivity locks the rows in id order, which prevents a deadlock with another multi-row writer.
func lockClusterActivity(tx *gorm.DB, clusterIDs pq.Int64Array) (map[int64]clusterActivity, error) {
	var activities []clusterActivity
	err := tx.Raw("SELECT id, comment_count, tag_count FROM clusters WHERE id = ANY(?) ORDER BY id FOR NO KEY UPDATE", clusterIDs).
		Scan(&activities).Error
	activityByClusterID := make(map[int64]clusterActivity, len(activities))
	for _, activity := range activities {
		activityByClusterID[activity.ID] = activity
	}
	return activityByClusterID, err
}
