// Package account implements sign-in, sessions and profiles.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"swoop/internal/mail"
)

const (
	// DefaultBcryptCost is the production value of Options.BcryptCost.
	DefaultBcryptCost  = 12
	minSigningKeyBytes = 32
)

// Mailer delivers the sign-in message.
type Mailer interface {
	Send(ctx context.Context, message mail.Message) error
}

// Options configures a Service.
type Options struct {
	// SigningKey signs session tokens and keys the hashes of sign-in codes.
	SigningKey []byte
	// PublicURL is the server's address as phones reach it. Sign-in links start with it.
	PublicURL  string
	BcryptCost int
	Limits     Limits
}

// Service is safe for concurrent use and keeps all of its state in PostgreSQL.
type Service struct {
	db      *gorm.DB
	now     func() time.Time
	mailer  Mailer
	options Options
}

// NewService validates options and returns a Service.
func NewService(db *gorm.DB, now func() time.Time, mailer Mailer, options Options) (*Service, error) {
	if len(options.SigningKey) < minSigningKeyBytes {
		return nil, fmt.Errorf(
			"SESSION_SIGNING_KEY has %d bytes: expected at least %d, for example from `openssl rand -hex 32`",
			len(options.SigningKey), minSigningKeyBytes)
	}
	if options.BcryptCost < bcrypt.MinCost || options.BcryptCost > bcrypt.MaxCost {
		return nil, bcrypt.InvalidCostError(options.BcryptCost)
	}
	return &Service{db: db, now: now, mailer: mailer, options: options}, nil
}

// DeleteExpiredCredentials removes the sign-in codes and sessions that have expired.
func DeleteExpiredCredentials(db *gorm.DB, now time.Time) error {
	return errors.Join(
		db.Delete(&signInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&sessionRow{}, "expires_at <= ?", now).Error,
	)
}
