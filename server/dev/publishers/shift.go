package publishers

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// ShiftStoredArticles moves every stored article and cluster forward so that the newest is published
// at now, if that one is over 12 hours old. A restart stores no story again, so the feed of a
// database that was unused for a week would otherwise be empty. Run it before the first poll, and
// the rescore job after it.
func ShiftStoredArticles(db *gorm.DB, now time.Time) error {
	err := db.Exec(`
		WITH shift AS (
			SELECT duration FROM (SELECT ?::timestamptz - max(published_at) AS duration FROM articles) AS newest
			WHERE duration > interval '12 hours'
		), shifted_articles AS (
			UPDATE articles SET published_at = published_at + duration FROM shift
		)
		UPDATE clusters SET first_seen = first_seen + duration, last_updated = last_updated + duration FROM shift`, now).Error
	if err != nil {
		return fmt.Errorf("shift stored articles to %s: %w", now.Format(time.RFC3339), err)
	}
	return nil
}
