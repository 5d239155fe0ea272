// Package badge counts a member's visible contributions and awards the badges that they earn.
package badge

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Rule names the contributions that a badge counts.
type Rule string

// The values of badges.rule. RulePosts includes polls.
const (
	RulePosts    Rule = "posts"
	RulePolls    Rule = "polls"
	RuleComments Rule = "comments"
	RuleTags     Rule = "tags"
)

// Badge is a badge with one member's progress. AwardedAt is nil until it is earned.
type Badge struct {
	ID          string
	Name        string
	Description string
	Rule        Rule
	Threshold   int
	Progress    int
	AwardedAt   *time.Time
}

// Activity is a member's contribution counts and every badge.
type Activity struct {
	Counts map[Rule]int
	Badges []Badge
}

type userBadge struct {
	UserID    uuid.UUID
	BadgeID   string
	AwardedAt time.Time
}

// GetActivity returns the activity of userID. An earned badge stays complete when its count falls.
func GetActivity(db *gorm.DB, userID uuid.UUID) (Activity, error) {
	counts, err := countContributions(db, userID)
	if err != nil {
		return Activity{}, err
	}
	var badges []Badge
	err = db.Select("badges.*, user_badges.awarded_at").
		Joins("LEFT JOIN user_badges ON user_badges.badge_id = badges.id AND user_badges.user_id = ?", userID).
		Order("badges.position").
		Find(&badges).Error
	if err != nil {
		return Activity{}, fmt.Errorf("list badges of user %s: %w", userID, err)
	}
	for index := range badges {
		badge := &badges[index]
		badge.Progress = badge.Threshold
		if badge.AwardedAt == nil {
			badge.Progress = min(counts[badge.Rule], badge.Threshold)
		}
	}
	return Activity{Counts: counts, Badges: badges}, nil
}

// AwardEarned stores and returns the badges whose threshold userID has newly reached.
// tx must hold the lock on the user's row.
func AwardEarned(tx *gorm.DB, userID uuid.UUID, now time.Time) ([]Badge, error) {
	activity, err := GetActivity(tx, userID)
	if err != nil {
		return nil, err
	}
	var awardedBadges []Badge
	for _, badge := range activity.Badges {
		if badge.AwardedAt != nil || badge.Progress < badge.Threshold {
			continue
		}
		if err := tx.Create(&userBadge{UserID: userID, BadgeID: badge.ID, AwardedAt: now}).Error; err != nil {
			return nil, fmt.Errorf("award badge %s to user %s: %w", badge.ID, userID, err)
		}
		badge.AwardedAt = &now
		awardedBadges = append(awardedBadges, badge)
	}
	return awardedBadges, nil
}

func countContributions(db *gorm.DB, userID uuid.UUID) (map[Rule]int, error) {
	var row struct{ PostCount, PollCount, CommentCount, TagCount int }
	err := db.Raw(`
		SELECT count(*) AS post_count,
		       count(*) FILTER (WHERE type = 'poll') AS poll_count,
		       (SELECT count(*) FROM comments WHERE author_id = @user AND status = 'visible') AS comment_count,
		       coalesce((SELECT tag_count FROM user_tag_counts WHERE user_id = @user), 0) AS tag_count
		FROM posts WHERE author_id = @user AND status = 'visible'`, sql.Named("user", userID)).Scan(&row).Error
	if err != nil {
		return nil, fmt.Errorf("count contributions of user %s: %w", userID, err)
	}
	return map[Rule]int{RulePosts: row.PostCount, RulePolls: row.PollCount, RuleComments: row.CommentCount, RuleTags: row.TagCount}, nil
}
