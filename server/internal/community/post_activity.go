package community

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The statement adds a correction instead of assigning the count, so that it keeps the increments
// that commit while it runs. It leaves locked posts to the next run, so that it cannot deadlock.
const refreshActivitySQL = `
	WITH corrections AS (
		SELECT post_id, sum(amount) AS amount
		FROM (
			SELECT post_id, 1 AS amount FROM comments WHERE created_at > @since AND hidden_at IS NULL AND post_id IS NOT NULL
			UNION ALL
			SELECT post_id, 1 FROM poll_votes WHERE created_at > @since
			UNION ALL
			SELECT id, -activity_count FROM posts WHERE activity_count > 0
		) AS amounts
		GROUP BY post_id
		HAVING sum(amount) <> 0
	), locked_corrections AS (
		SELECT corrections.* FROM corrections JOIN posts ON posts.id = post_id
		FOR NO KEY UPDATE OF posts SKIP LOCKED
	)
	UPDATE posts SET activity_count = activity_count + amount FROM locked_corrections WHERE id = post_id`

// RefreshPostActivity recounts each post's visible comments and votes of the last 24 hours.
func (s *Service) RefreshPostActivity(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Exec(refreshActivitySQL, sql.Named("since", s.now().Add(-day))).Error; err != nil {
		return fmt.Errorf("refresh activity counts of posts: %w", err)
	}
	return nil
}

func incrementPostActivity(tx *gorm.DB, postID uuid.UUID) error {
	if err := tx.Exec("UPDATE posts SET activity_count = activity_count + 1 WHERE id = ?", postID).Error; err != nil {
		return fmt.Errorf("increment activity count of post %s: %w", postID, err)
	}
	return nil
}
