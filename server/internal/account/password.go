package account

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's limit; its comparison ignores any further bytes.
	maxPasswordBytes = 72
)

var errCredentialsInvalid = apperror.New(apperror.Invalid, "credentials_invalid", "That e-mail or password is wrong")

// SignInWithPassword starts a session. An unknown address, an account with no password and a wrong
// password give the same error after the same amount of hashing.
func (s *Service) SignInWithPassword(ctx context.Context, email, password, clientIP string) (Session, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Session{}, err
	}
	if err := s.consumeIPAttempt(ctx, clientIP); err != nil {
		return Session{}, err
	}
	if err := s.consumePasswordAttempt(ctx, email); err != nil {
		return Session{}, err
	}
	var user User
	if err := s.db.WithContext(ctx).Find(&user, "email = ?", email).Error; err != nil {
		return Session{}, fmt.Errorf("find user by address: %w", err)
	}
	if !s.matchesPassword(user.PasswordHash, password) {
		return Session{}, errCredentialsInvalid
	}
	return s.startSession(ctx, func(tx *gorm.DB) (User, error) {
		// A reset that commits during the comparison must not leave a session of the old password.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Take(&user, "password_hash = ?", user.PasswordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return User{}, errCredentialsInvalid
		}
		return user, err
	})
}

func (s *Service) hashPassword(password string) (string, error) {
	password = norm.NFC.String(password)
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.NewFieldError("newPassword", fmt.Sprintf("Use at least %d characters", minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewFieldError("newPassword", "That password is too long")
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.BcryptCost)
	return string(passwordHash), err
}

func (s *Service) matchesPassword(passwordHash *string, password string) bool {
	password = norm.NFC.String(password)
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == nil {
		// Hashing takes as long as comparing, so the duration does not reveal a missing account.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.options.BcryptCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*passwordHash), []byte(password)) == nil
}

// replacePassword also ends every session of the user.
func replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string) error {
	if err := tx.Model(&User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password of user %s: %w", userID, err)
	}
	return tx.Delete(&sessionRow{}, "user_id = ?", userID).Error
}
