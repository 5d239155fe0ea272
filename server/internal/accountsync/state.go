package accountsync

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/account"
	"swoop/internal/feed"
	"swoop/internal/topic"
)

// State is everything that an account syncs. Topics and sources are oldest first.
type State struct {
	Settings
	FollowedTopics []topic.Topic
	BlockedTopics  []topic.Topic
	BlockedSources []feed.Source
	// SavedItems is newest first.
	SavedItems []SavedItem
	ServerTime time.Time
}

// Settings holds the synced columns of users.
type Settings struct {
	CollapsedMode bool
	PushThreshold string
}

// SavedItem refers to a cluster or a post in Read Later.
type SavedItem struct {
	ItemType string
	ItemID   string
	SavedAt  time.Time
	// IsAvailable is false for a cluster that retention removed before it was synced.
	IsAvailable bool
}

func loadState(tx *gorm.DB, principal account.Principal) (state State, err error) {
	if err = tx.Table("users").Take(&state.Settings, "id = ?", principal.UserID).Error; err != nil {
		return State{}, fmt.Errorf("load settings: %w", err)
	}
	if state.FollowedTopics, err = loadTopics(tx, principal.UserID, "follow"); err != nil {
		return State{}, fmt.Errorf("load followed topics: %w", err)
	}
	if state.BlockedTopics, err = loadTopics(tx, principal.UserID, "block"); err != nil {
		return State{}, fmt.Errorf("load blocked topics: %w", err)
	}
	if state.BlockedSources, err = loadBlockedSources(tx, principal.UserID); err != nil {
		return State{}, fmt.Errorf("load blocked sources: %w", err)
	}
	if state.SavedItems, err = loadSavedItems(tx, principal); err != nil {
		return State{}, fmt.Errorf("load saved items: %w", err)
	}
	return state, nil
}

func loadTopics(tx *gorm.DB, userID uuid.UUID, preferenceState string) ([]topic.Topic, error) {
	var topicIDs []string
	err := tx.Table("topic_preferences").Where("user_id = ? AND state = ?", userID, preferenceState).
		Order("changed_at, topic_id").Pluck("topic_id", &topicIDs).Error
	if err != nil || len(topicIDs) == 0 {
		return nil, err
	}
	topicsByID, err := topic.FindTopics(tx, topicIDs)
	if err != nil {
		return nil, err
	}
	topics := make([]topic.Topic, len(topicIDs))
	for index, topicID := range topicIDs {
		topics[index] = topicsByID[topicID]
	}
	return topics, nil
}

func loadBlockedSources(tx *gorm.DB, userID uuid.UUID) (sources []feed.Source, err error) {
	err = tx.Joins("JOIN source_blocks ON source_blocks.source_id = sources.id").
		Where("user_id = ? AND blocked_at IS NOT NULL", userID).Order("blocked_at, id").Find(&sources).Error
	return sources, err
}

func loadSavedItems(tx *gorm.DB, principal account.Principal) (items []SavedItem, err error) {
	err = tx.Raw(`
		SELECT 'cluster' AS item_type, cluster_id::text AS item_id, saved_at, clusters.id IS NOT NULL AS is_available
		FROM saved_clusters LEFT JOIN clusters ON clusters.id = cluster_id
		WHERE user_id = @user_id AND saved_at IS NOT NULL
		UNION ALL
		SELECT 'post', post_id::text, saved_at, true
		FROM saved_posts JOIN posts ON posts.id = post_id
		WHERE user_id = @user_id AND saved_at IS NOT NULL
			AND (posts.status = 'visible' OR posts.author_id = @user_id OR @is_moderator)
		ORDER BY saved_at DESC, item_id`,
		sql.Named("user_id", principal.UserID), sql.Named("is_moderator", principal.IsModerator()),
	).Scan(&items).Error
	return items, err
}
