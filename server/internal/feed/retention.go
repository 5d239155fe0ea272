package feed

import "context"

// DeleteExpiredClusters deletes the clusters outside HistoryWindow, with their articles and tags,
// unless a member has saved or commented on them.
func (s *Service) DeleteExpiredClusters(ctx context.Context) error {
	return s.db.WithContext(ctx).
		Where("last_updated < ?", s.now().Add(-HistoryWindow)).
		Where("NOT EXISTS (SELECT FROM comments WHERE cluster_id = clusters.id)").
		Where("NOT EXISTS (SELECT FROM saved_clusters WHERE cluster_id = clusters.id AND saved_at IS NOT NULL)").
		Delete(&Cluster{}).Error
}
