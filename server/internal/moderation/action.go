package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/community"
)

// Action is a moderator's decision on a Target.
type Action string

// The actions that ApplyAction takes.
const (
	ActionHide      Action = "hide"
	ActionRestore   Action = "restore"
	ActionDismiss   Action = "dismiss"
	ActionSuspend   Action = "suspend"
	ActionUnsuspend Action = "unsuspend"
)

var (
	errActionMismatch      = apperror.NewFieldError("action", "This action doesn't apply to this item.")
	errModeratorSuspension = apperror.New(apperror.Conflict, "moderator_not_suspendable", "A moderator can't be suspended.")
)

type moderationAction struct {
	ModeratorID uuid.UUID
	Action      Action
	TargetType  TargetType
	TargetID    string
	CreatedAt   time.Time
}

// ApplyAction applies and records action, and closes the open reports on target.
func (s *Service) ApplyAction(ctx context.Context, moderator community.Viewer, action Action, target Target) error {
	record := moderationAction{Action: action, TargetType: target.Type, TargetID: target.ID.String()}
	return s.runRecordedAction(ctx, moderator, record, func(tx *gorm.DB) error {
		if err := checkTargetAccess(tx, moderator, target); err != nil {
			return err
		}
		if err := updateTarget(tx, action, target, s.now()); err != nil {
			return err
		}
		return closeReports(tx, target)
	})
}

// RemoveTag removes the tags of topicID from a cluster and records the action.
func (s *Service) RemoveTag(ctx context.Context, moderator community.Viewer, clusterID int64, topicID string) error {
	record := moderationAction{Action: "remove", TargetType: "tag", TargetID: fmt.Sprintf("%d/%s", clusterID, topicID)}
	return s.runRecordedAction(ctx, moderator, record, func(tx *gorm.DB) error {
		return community.RemoveTag(tx, clusterID, topicID)
	})
}

// runRecordedAction checks the role, then runs applyChange and inserts record in one transaction.
func (s *Service) runRecordedAction(ctx context.Context, moderator community.Viewer, record moderationAction, applyChange func(tx *gorm.DB) error) error {
	if !moderator.IsModerator {
		return errNotModerator
	}
	record.ModeratorID, record.CreatedAt = moderator.UserID, s.now()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := applyChange(tx); err != nil {
			return err
		}
		if err := tx.Create(&record).Error; err != nil {
			return fmt.Errorf("record action %s on %s %s: %w", record.Action, record.TargetType, record.TargetID, err)
		}
		return nil
	})
}

func updateTarget(tx *gorm.DB, action Action, target Target, now time.Time) error {
	switch action {
	case ActionHide:
		return setHiddenAt(tx, target, &now)
	case ActionRestore:
		return setHiddenAt(tx, target, nil)
	case ActionSuspend:
		return setSuspendedAt(tx, target, &now)
	case ActionUnsuspend:
		return setSuspendedAt(tx, target, nil)
	default:
		return nil // ActionDismiss only closes reports.
	}
}

func setHiddenAt(tx *gorm.DB, target Target, hiddenAt *time.Time) error {
	switch target.Type {
	case TargetTypePost:
		return community.SetPostHiddenAt(tx, target.ID, hiddenAt)
	case TargetTypeComment:
		return community.SetCommentHiddenAt(tx, target.ID, hiddenAt)
	default:
		return errActionMismatch
	}
}

func setSuspendedAt(tx *gorm.DB, target Target, suspendedAt *time.Time) error {
	if target.Type != TargetTypeMember {
		return errActionMismatch
	}
	query := tx.Table("users").Where("id = ?", target.ID)
	if suspendedAt != nil {
		query = query.Where("role <> 'moderator'")
	}
	update := query.Update("suspended_at", suspendedAt)
	if update.Error != nil {
		return fmt.Errorf("update suspended_at of user %s: %w", target.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return errModeratorSuspension
	}
	return nil
}
