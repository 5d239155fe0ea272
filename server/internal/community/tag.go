package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/badge"
	"swoop/internal/ratelimit"
	"swoop/internal/topic"
)

const maxListedTags = 50

var tagLimit = ratelimit.Rule{Name: "tags", Limit: 100, Window: day, Message: "You can add 100 tags a day."}

// TagSummary aggregates the tags of one topic on a cluster.
type TagSummary struct {
	TopicID     string
	Topic       topic.Topic `gorm:"-"`
	MemberCount int
	// IsOwn is true when the viewer is one of the members.
	IsOwn bool
}

// CreatedTag is the result of CreateTag.
type CreatedTag struct {
	Tags          []TagSummary
	AwardedBadges []badge.Badge
}

type tag struct {
	ClusterID int64
	TopicID   string
	UserID    uuid.UUID
}

type removedTag struct {
	ClusterID int64
	TopicID   string
}

// ListTags lists a cluster's tags: those of viewer first, then by descending member count.
func (s *Service) ListTags(ctx context.Context, viewer Viewer, clusterID int64) ([]TagSummary, error) {
	db := s.db.WithContext(ctx)
	if _, err := getTargetState(db, viewer, Target{ClusterID: &clusterID}); err != nil {
		return nil, err
	}
	return listTags(db, viewer.UserID, clusterID)
}

// CreateTag tags a cluster for userID. It changes the cluster's tag_count but never its topics.
func (s *Service) CreateTag(ctx context.Context, userID uuid.UUID, clusterID int64, input TagInput) (created CreatedTag, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockAuthor(tx, userID); err != nil {
			return err
		}
		if err := ratelimit.Consume(tx, tagLimit, userID.String(), s.now()); err != nil {
			return err
		}
		if _, err := lockVisibleTarget(tx, userID, Target{ClusterID: &clusterID}); err != nil {
			return err
		}
		topicID, err := resolveTagTopic(tx, clusterID, input)
		if err != nil {
			return err
		}
		if err := insertTag(tx, tag{ClusterID: clusterID, TopicID: topicID, UserID: userID}); err != nil {
			return err
		}
		if created.AwardedBadges, err = badge.AwardEarned(tx, userID, s.now()); err != nil {
			return err
		}
		created.Tags, err = listTags(tx, userID, clusterID)
		return err
	})
	return created, err
}

// RemoveTag deletes every member's tag of topicID from a cluster and bars it there. The caller checks the role.
func RemoveTag(tx *gorm.DB, clusterID int64, topicID string) error {
	if _, err := lockTarget(tx, unrestrictedViewer, Target{ClusterID: &clusterID}); err != nil {
		return err
	}
	var deletedCount int64
	err := tx.Raw(`
		WITH deleted_tags AS (
			DELETE FROM tags WHERE cluster_id = ? AND topic_id = ? RETURNING user_id
		), updated_counts AS (
			UPDATE user_tag_counts SET tag_count = tag_count - 1 WHERE user_id IN (SELECT user_id FROM deleted_tags)
		)
		SELECT count(*) FROM deleted_tags`, clusterID, topicID).Scan(&deletedCount).Error
	if err != nil {
		return fmt.Errorf("delete tags %s of cluster %d: %w", topicID, clusterID, err)
	}
	if deletedCount == 0 {
		return errTagNotFound
	}
	if _, err := insertIfAbsent(tx, &removedTag{ClusterID: clusterID, TopicID: topicID}); err != nil {
		return err
	}
	return adjustClusterTagCount(tx, clusterID, -deletedCount)
}

func insertTag(tx *gorm.DB, newTag tag) error {
	var removalCount int64
	err := tx.Model(&removedTag{}).Where("cluster_id = ? AND topic_id = ?", newTag.ClusterID, newTag.TopicID).Count(&removalCount).Error
	if err != nil {
		return fmt.Errorf("count removed tags of cluster %d: %w", newTag.ClusterID, err)
	}
	if removalCount > 0 {
		return errTagRemoved
	}
	isInserted, err := insertIfAbsent(tx, &newTag)
	if err != nil {
		return err
	}
	if !isInserted {
		return errAlreadyTagged
	}
	err = tx.Exec(`
		INSERT INTO user_tag_counts (user_id, tag_count) VALUES (?, 1)
		ON CONFLICT (user_id) DO UPDATE SET tag_count = user_tag_counts.tag_count + 1`, newTag.UserID).Error
	if err != nil {
		return fmt.Errorf("increment tag count of user %s: %w", newTag.UserID, err)
	}
	return adjustClusterTagCount(tx, newTag.ClusterID, 1)
}

func adjustClusterTagCount(tx *gorm.DB, clusterID, delta int64) error {
	if err := tx.Exec("UPDATE clusters SET tag_count = tag_count + ? WHERE id = ?", delta, clusterID).Error; err != nil {
		return fmt.Errorf("update tag count of cluster %d: %w", clusterID, err)
	}
	return nil
}

func listTags(db *gorm.DB, userID uuid.UUID, clusterID int64) ([]TagSummary, error) {
	var summaries []TagSummary
	err := db.Raw(`
		SELECT topic_id, count(*) AS member_count, bool_or(user_id IS NOT DISTINCT FROM ?) AS is_own
		FROM tags WHERE cluster_id = ?
		GROUP BY topic_id ORDER BY is_own DESC, member_count DESC, min(id) LIMIT ?`,
		userID, clusterID, maxListedTags).Scan(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("list tags of cluster %d: %w", clusterID, err)
	}
	topicIDs := make([]string, len(summaries))
	for index, summary := range summaries {
		topicIDs[index] = summary.TopicID
	}
	topicsByID, err := topic.FindTopics(db, topicIDs)
	if err != nil {
		return nil, err
	}
	for index, summary := range summaries {
		summaries[index].Topic = topicsByID[summary.TopicID]
	}
	return summaries, nil
}
