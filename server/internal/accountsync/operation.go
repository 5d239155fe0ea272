package accountsync

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/apperror"
)

// Operation is one change that a user made on a device.
type Operation struct {
	// Action is a value of SyncAction in the OpenAPI file.
	Action string
	// ItemID is empty for a setting.
	ItemID    string
	ChangedAt time.Time
	// SavedAt defaults to ChangedAt.
	SavedAt *time.Time
}

// change assigns a value to one item. A nil Value deletes the item.
type change struct {
	ItemID    string    `json:"item_id"`
	Value     any       `json:"value"`
	ChangedAt time.Time `json:"changed_at"`
}

// target stores the changes of one kind of item.
type target interface {
	acceptsItemID(itemID string) bool
	// writeChanges takes at most one change per item and skips those that are superseded.
	writeChanges(tx *gorm.DB, userID uuid.UUID, changes []change) error
}

// targets is in write order: merged follows must see the blocks of the same request.
var targets = []target{topicPreferences, mergedFollows, sourceBlocks, savedClusters, savedPosts, collapsedMode, pushThreshold}

func applyOperations(tx *gorm.DB, userID uuid.UUID, operations []Operation, now time.Time) error {
	changesByTarget := map[target][]change{}
	for index, operation := range operations {
		changedAt := clampTime(operation.ChangedAt, now)
		addedAt := changedAt
		if operation.SavedAt != nil {
			addedAt = clampTime(*operation.SavedAt, now)
		}
		target, value := resolveAction(operation.Action, addedAt)
		if target == nil || !target.acceptsItemID(operation.ItemID) {
			return apperror.NewFieldError(fmt.Sprintf("operations.%d.itemId", index), "The itemId doesn't fit the action")
		}
		changesByTarget[target] = keepLatestChange(changesByTarget[target], change{operation.ItemID, value, changedAt})
	}
	for _, target := range targets {
		if changes, ok := changesByTarget[target]; ok {
			if err := target.writeChanges(tx, userID, changes); err != nil {
				return err
			}
		}
	}
	return nil
}

// resolveAction returns where action writes and the value that it writes.
func resolveAction(action string, addedAt time.Time) (target, any) {
	switch action {
	case "followTopic":
		return topicPreferences, "follow"
	case "mergeFollowTopic":
		return mergedFollows, "follow"
	case "blockTopic":
		return topicPreferences, "block"
	case "clearTopic":
		return topicPreferences, nil
	case "blockSource":
		return sourceBlocks, addedAt
	case "unblockSource":
		return sourceBlocks, nil
	case "saveCluster":
		return savedClusters, addedAt
	case "unsaveCluster":
		return savedClusters, nil
	case "savePost":
		return savedPosts, addedAt
	case "unsavePost":
		return savedPosts, nil
	case "enableCollapsedMode":
		return collapsedMode, true
	case "disableCollapsedMode":
		return collapsedMode, false
	case "enablePush":
		return pushThreshold, "prominent"
	case "disablePush":
		return pushThreshold, "off"
	default:
		return nil, nil
	}
}

// keepLatestChange adds next to changes, unless they hold a later change of the same item.
func keepLatestChange(changes []change, next change) []change {
	index := slices.IndexFunc(changes, func(other change) bool { return other.ItemID == next.ItemID })
	if index < 0 {
		return append(changes, next)
	}
	if !next.ChangedAt.Before(changes[index].ChangedAt) {
		changes[index] = next
	}
	return changes
}

// clampTime stops a device with a fast clock from overriding every later change, and keeps the
// time within PostgreSQL's range.
func clampTime(deviceTime, now time.Time) time.Time {
	return time.UnixMicro(min(max(deviceTime.UnixMicro(), 0), now.UnixMicro())).UTC()
}
