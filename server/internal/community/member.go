package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/badge"
)

// Member is the public part of an account.
type Member struct {
	ID          uuid.UUID
	DisplayName string
}

type memberState struct {
	HasDisplayName bool
	IsSuspended    bool
}

// GetMemberActivity returns the contribution counts and badges of userID.
func (s *Service) GetMemberActivity(ctx context.Context, userID uuid.UUID) (badge.Activity, error) {
	return badge.GetActivity(s.db.WithContext(ctx), userID)
}

// GetMember returns the member with memberID. An account without a display name is not public.
func GetMember(db *gorm.DB, memberID uuid.UUID) (Member, error) {
	query := db.Table("users").Select("id, display_name").Where("id = ? AND display_name IS NOT NULL", memberID)
	return takeRow[Member](query, ErrMemberNotFound)
}

// LockActiveMember serializes the writes of userID until tx ends, and refuses a suspended member.
func LockActiveMember(tx *gorm.DB, userID uuid.UUID) error {
	state, err := lockMember(tx, userID)
	if state.IsSuspended {
		return errSuspended
	}
	return err
}

// lockAuthor is LockActiveMember for writes that publish text, which also need a display name.
func lockAuthor(tx *gorm.DB, userID uuid.UUID) error {
	state, err := lockMember(tx, userID)
	switch {
	case err != nil:
		return err
	case state.IsSuspended:
		return errSuspended
	case !state.HasDisplayName:
		return errDisplayNameRequired
	}
	return nil
}

func lockMember(tx *gorm.DB, userID uuid.UUID) (memberState, error) {
	query := tx.Table("users").
		Select("display_name IS NOT NULL AS has_display_name, suspended_at IS NOT NULL AS is_suspended").
		Where("id = ?", userID).
		Clauses(rowLock)
	return takeRow[memberState](query, errAccountDeleted)
}
