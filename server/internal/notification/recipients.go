package notification

import (
	_ "embed"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

const (
	dailyLimit  = 5
	limitWindow = 24 * time.Hour
)

//go:embed recipients.sql
var recipientsQuery string

// recipient is a device with the blocks and the counts within limitWindow of itself and its user.
type recipient struct {
	DeviceID         int64
	UserID           uuid.NullUUID
	DeviceSentCount  int
	UserSentCount    int
	BlockedTopicIDs  pq.StringArray `gorm:"type:text[]"`
	BlockedSourceIDs pq.StringArray `gorm:"type:text[]"`
}

func listRecipients(db *gorm.DB, now time.Time) ([]*recipient, error) {
	var recipients []*recipient
	parameters := map[string]any{"now": now, "window_start": now.Add(-limitWindow), "daily_limit": dailyLimit}
	if err := db.Raw(recipientsQuery, parameters).Scan(&recipients).Error; err != nil {
		return nil, fmt.Errorf("list recipients: %w", err)
	}
	return recipients, nil
}

func (r *recipient) acceptsCluster(candidate prominentCluster) bool {
	isBlockedTopic := func(topicID string) bool { return slices.Contains(r.BlockedTopicIDs, topicID) }
	isUnblockedSource := func(sourceID string) bool { return !slices.Contains(r.BlockedSourceIDs, sourceID) }
	return r.DeviceSentCount < dailyLimit && r.UserSentCount < dailyLimit &&
		!slices.ContainsFunc(candidate.TopicIDs, isBlockedTopic) && slices.ContainsFunc(candidate.SourceIDs, isUnblockedSource)
}

// reserveRecipients returns the recipients that accept candidate, and counts it toward their limits.
func reserveRecipients(recipients []*recipient, candidate prominentCluster) []*recipient {
	var reserved []*recipient
	isNotifiedUser := map[uuid.NullUUID]bool{}
	for _, recipient := range recipients {
		if recipient.acceptsCluster(candidate) {
			reserved = append(reserved, recipient)
			recipient.DeviceSentCount++
			isNotifiedUser[recipient.UserID] = true
		}
	}
	for _, recipient := range recipients {
		if recipient.UserID.Valid && isNotifiedUser[recipient.UserID] {
			recipient.UserSentCount++
		}
	}
	return reserved
}
