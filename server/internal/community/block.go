package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/apperror"
)

const maxBlockedMembers = 1000

var (
	errSelfBlock     = apperror.NewFieldError("memberId", "You can't block yourself.")
	errTooManyBlocks = apperror.New(apperror.Conflict, "too_many_blocks", "You can block 1,000 members. Unblock someone first.")
)

type memberBlock struct {
	UserID    uuid.UUID
	MemberID  uuid.UUID
	CreatedAt time.Time
}

// BlockMember removes the posts and comments of memberID from the lists of userID.
func (s *Service) BlockMember(ctx context.Context, userID, memberID uuid.UUID) error {
	if userID == memberID {
		return errSelfBlock
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockMember(tx, userID); err != nil {
			return err
		}
		if _, err := GetMember(tx, memberID); err != nil {
			return err
		}
		if isInserted, err := insertIfAbsent(tx, &memberBlock{UserID: userID, MemberID: memberID, CreatedAt: s.now()}); !isInserted {
			return err
		}
		var blockCount int64
		if err := tx.Model(&memberBlock{}).Where("user_id = ?", userID).Count(&blockCount).Error; err != nil {
			return fmt.Errorf("count member blocks of user %s: %w", userID, err)
		}
		if blockCount > maxBlockedMembers {
			return errTooManyBlocks
		}
		return nil
	})
}

// UnblockMember undoes BlockMember. It succeeds when there is no block.
func (s *Service) UnblockMember(ctx context.Context, userID, memberID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Where("user_id = ? AND member_id = ?", userID, memberID).Delete(&memberBlock{}).Error; err != nil {
		return fmt.Errorf("delete member block of user %s: %w", userID, err)
	}
	return nil
}

// ListBlockedMembers lists the members whom userID has blocked, latest first.
func (s *Service) ListBlockedMembers(ctx context.Context, userID uuid.UUID) ([]Member, error) {
	var members []Member
	err := s.db.WithContext(ctx).Raw(`
		SELECT users.id, users.display_name FROM member_blocks JOIN users ON users.id = member_id
		WHERE user_id = ? ORDER BY member_blocks.created_at DESC, member_id`, userID).Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list member blocks of user %s: %w", userID, err)
	}
	return members, nil
}
