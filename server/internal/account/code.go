package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/apperror"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	errCodeInvalid     = apperror.New(apperror.Invalid, "code_invalid", "That code is wrong or has expired")
	errMailUnavailable = apperror.New(apperror.Unavailable, "mail_unavailable", "We couldn't send the e-mail. Try again in a moment.")
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// CodeCredentials prove that the caller reads the mail of Email.
type CodeCredentials struct {
	Email string
	Code  string
	// NewPassword, unless nil, becomes the account's password and ends its other sessions.
	NewPassword *string
}

// RequestCode e-mails a code that replaces the address's previous one. It never reads the users
// table, so neither its result nor its duration reveals whether an account exists.
func (s *Service) RequestCode(ctx context.Context, email, clientIP string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.consumeCodeLimits(ctx, email, clientIP); err != nil {
		return err
	}
	code, err := s.createCode(ctx, email)
	if err != nil {
		return fmt.Errorf("create sign-in code: %w", err)
	}
	message, err := renderSignInMessage(s.options.PublicURL, email, code)
	if err != nil {
		return fmt.Errorf("render sign-in message: %w", err)
	}
	if err := s.mailer.Send(ctx, message); err != nil {
		return fmt.Errorf("%w: %w", errMailUnavailable, err)
	}
	return nil
}

// VerifyCode consumes the code and starts a session, creating the account if there is none.
func (s *Service) VerifyCode(ctx context.Context, credentials CodeCredentials, clientIP string) (Session, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return Session{}, err
	}
	if err := s.consumeIPAttempt(ctx, clientIP); err != nil {
		return Session{}, err
	}
	// The password is validated first, so that an invalid one costs none of the code's attempts.
	var passwordHash string
	if credentials.NewPassword != nil {
		if passwordHash, err = s.hashPassword(*credentials.NewPassword); err != nil {
			return Session{}, err
		}
	}
	codeHash := s.hashCode(email, strings.Join(strings.Fields(credentials.Code), ""))
	if err := s.recordCodeAttempt(ctx, email); err != nil {
		return Session{}, err
	}
	return s.startSession(ctx, func(tx *gorm.DB) (User, error) {
		if err := consumeCode(tx, email, codeHash); err != nil {
			return User{}, err
		}
		user, err := s.findOrCreateUser(tx, email)
		if err != nil || credentials.NewPassword == nil {
			return user, err
		}
		return user, replacePassword(tx, user.ID, passwordHash)
	})
}

func (s *Service) createCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	row := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: s.now().Add(codeLifetime)}
	return code, s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// hashCode is keyed because a plain hash of six digits is reversed by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.options.SigningKey)
	mac.Write([]byte("sign-in code\n" + email + "\n" + code))
	return mac.Sum(nil)
}

// recordCodeAttempt commits before the code is compared, so that concurrent attempts all count.
func (s *Service) recordCodeAttempt(ctx context.Context, email string) error {
	return checkCodeMatched(s.db.WithContext(ctx).Model(&signInCode{}).
		Where("email = ? AND expires_at > ? AND attempt_count < ?", email, s.now(), maxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1")))
}

func consumeCode(tx *gorm.DB, email string, codeHash []byte) error {
	return checkCodeMatched(tx.Delete(&signInCode{}, "email = ? AND code_hash = ?", email, codeHash))
}

func checkCodeMatched(result *gorm.DB) error {
	if result.Error != nil {
		return fmt.Errorf("verify sign-in code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errCodeInvalid
	}
	return nil
}

func (s *Service) findOrCreateUser(tx *gorm.DB, email string) (User, error) {
	user := User{ID: uuid.New(), Email: email, Role: RoleUser, CreatedAt: s.now()}
	// The update changes nothing; it locks an existing row and makes RETURNING yield it.
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})}
	if err := tx.Clauses(upsert, clause.Returning{}).Create(&user).Error; err != nil {
		return User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}
