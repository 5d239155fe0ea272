package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Role is a user's level of access.
type Role string

// The roles.
const (
	RoleUser      Role = "user"
	RoleModerator Role = "moderator"
)

// User is an account. Only its owner may receive Email.
type User struct {
	ID              uuid.UUID
	Email           string
	PasswordHash    *string
	DisplayName     *string
	RulesAcceptedAt *time.Time
	Role            Role
	SuspendedAt     *time.Time
	AdFreeUntil     *time.Time
	CreatedAt       time.Time
}

// IsAdFree reports whether the user's subscription is running.
func (s *Service) IsAdFree(user User) bool {
	return user.AdFreeUntil != nil && user.AdFreeUntil.After(s.now())
}

// GetUser returns ErrSessionInvalid when the account has been deleted.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrSessionInvalid
	}
	if err != nil {
		return User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return user, nil
}

// DeleteUser deletes the account and any pending code of its address. Foreign keys delete its
// sessions, preferences, votes and saved items, and leave its posts and comments without an author.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Exec(`
		WITH deleted_user AS (DELETE FROM users WHERE id = ? RETURNING email)
		DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_user)`, userID).Error
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}

// SetRole changes the role of the account at email.
func SetRole(db *gorm.DB, email string, role Role) error {
	if role != RoleUser && role != RoleModerator {
		return fmt.Errorf("role is %q: expected %s or %s", role, RoleUser, RoleModerator)
	}
	normalizedEmail, err := normalizeEmail(email)
	if err != nil {
		return fmt.Errorf("%q is not an e-mail address", email)
	}
	result := db.Model(&User{}).Where("email = ?", normalizedEmail).Update("role", role)
	if result.Error != nil {
		return fmt.Errorf("update role: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("no account has the address %s: its owner must sign in once first", normalizedEmail)
	}
	return nil
}
