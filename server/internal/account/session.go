package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/apperror"
)

const (
	// SessionLifetime is the time from sign-in until the token is rejected.
	SessionLifetime = 180 * 24 * time.Hour
	tokenIssuer     = "swoop"
)

// ErrSessionInvalid reports a token that is malformed, forged, expired or revoked.
var ErrSessionInvalid = apperror.New(apperror.Unauthenticated, "unauthenticated", "Your session has ended. Sign in again.")

// Session is the result of a sign-in.
type Session struct {
	Token    string
	IssuedAt time.Time
	User     User
}

// Principal is the caller of an authenticated request.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      Role
}

// IsModerator reports whether the caller has RoleModerator.
func (p Principal) IsModerator() bool {
	return p.Role == RoleModerator
}

type sessionRow struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// Authenticate returns the caller that token identifies, or ErrSessionInvalid. The token holds only
// a session id, so a sign-out, deletion or role change applies to the next request.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Principal{}, ErrSessionInvalid
	}
	var principal Principal
	err = s.db.WithContext(ctx).Table("sessions").
		Select("sessions.id AS session_id, user_id, role").
		Joins("JOIN users ON users.id = sessions.user_id").
		Take(&principal, "sessions.id = ? AND expires_at > ?", sessionID, s.now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, ErrSessionInvalid
	}
	if err != nil {
		return Principal{}, fmt.Errorf("load session: %w", err)
	}
	return principal, nil
}

// SignOut ends one session.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&sessionRow{}, "id = ?", sessionID).Error
}

// startSession creates a session for the user that resolveUser returns, in the same transaction.
func (s *Service) startSession(ctx context.Context, resolveUser func(tx *gorm.DB) (User, error)) (Session, error) {
	session := Session{IssuedAt: s.now()}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if session.User, err = resolveUser(tx); err != nil {
			return err
		}
		row := sessionRow{ID: uuid.New(), UserID: session.User.ID, ExpiresAt: session.IssuedAt.Add(SessionLifetime)}
		if session.Token, err = s.signToken(row); err != nil {
			return fmt.Errorf("sign session token: %w", err)
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return Session{}, err
	}
	return session, nil
}

func (s *Service) signToken(row sessionRow) (string, error) {
	claims := jwt.RegisteredClaims{ID: row.ID.String(), Issuer: tokenIssuer, ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.SigningKey)
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.options.SigningKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
