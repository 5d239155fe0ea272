package ingest

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/cluster"
)

// Rescore recomputes the rank score of each cluster in the feed from its counts, so that comments
// and tags take effect. It writes only the scores that changed.
func (service *Service) Rescore(ctx context.Context) error {
	return updateClusters(ctx, service.db, func(tx *gorm.DB) (bool, error) {
		var rows []struct {
			cluster.RankInput
			ID        int64
			RankScore float64
		}
		// The condition on last_updated is implied, and lets the query use its index.
		err := tx.Raw(`
			SELECT id, rank_score, article_count, cardinality(source_ids) AS source_count, tag_count, comment_count, first_seen
			FROM clusters WHERE first_seen >= @start AND last_updated >= @start`,
			sql.Named("start", service.now().Add(-cluster.FeedWindow))).Scan(&rows).Error
		if err != nil {
			return false, fmt.Errorf("list cluster counts: %w", err)
		}

		var clusterIDs pq.Int64Array
		var rankScores pq.Float64Array
		for _, row := range rows {
			if rankScore := cluster.ComputeRankScore(row.RankInput); rankScore != row.RankScore {
				clusterIDs, rankScores = append(clusterIDs, row.ID), append(rankScores, rankScore)
			}
		}
		if err := saveRankScores(tx, clusterIDs, rankScores); err != nil {
			return false, fmt.Errorf("save %d rank scores: %w", len(rankScores), err)
		}
		return len(clusterIDs) > 0, nil
	})
}

func saveRankScores(tx *gorm.DB, clusterIDs pq.Int64Array, rankScores pq.Float64Array) error {
	if _, err := lockClusterActivity(tx, clusterIDs); err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE clusters SET rank_score = scores.rank_score
		FROM unnest(?::bigint[], ?::double precision[]) AS scores (id, rank_score)
		WHERE clusters.id = scores.id`, clusterIDs, rankScores).Error
}
