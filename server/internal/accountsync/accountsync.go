// Package accountsync keeps an account's follows, blocks, saved items and settings equal across
// its devices. Each item is a last-writer-wins register, so operations commute and can be repeated.
package accountsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/account"
)

// Service applies operations and reads the resulting state.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// SyncAccount applies all of operations or none, and returns the account's state.
func (s *Service) SyncAccount(ctx context.Context, principal account.Principal, operations []Operation) (State, error) {
	var state State
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockUser(tx, principal.UserID); err != nil {
			return err
		}
		// The clock is read under the lock, so ServerTime is not before any change in the state.
		now := s.now()
		if err := applyOperations(tx, principal.UserID, operations, now); err != nil {
			return err
		}
		state, err = loadState(tx, principal)
		state.ServerTime = now
		return err
	})
	if err != nil {
		return State{}, fmt.Errorf("sync user %s: %w", principal.UserID, err)
	}
	return state, nil
}

// lockUser serializes the user's syncs with each other and with the account's deletion.
func lockUser(tx *gorm.DB, userID uuid.UUID) error {
	result := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID)
	if result.Error == nil && result.RowsAffected == 0 {
		return account.ErrSessionInvalid
	}
	return result.Error
}
