// Package feedback stores the messages that users send to the team.
package feedback

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/ratelimit"
)

const maxTextLength = 2000

var rateLimit = ratelimit.Rule{
	Name:    "feedback",
	Limit:   10,
	Window:  24 * time.Hour,
	Message: "You've sent a lot of feedback today.",
}

// Message is one piece of feedback. Email is empty when the sender was signed out.
type Message struct {
	Text      string    `json:"text"`
	Email     string    `json:"email,omitempty"`
	CreatedAt time.Time `json:"created_at"`
}

type feedbackMessage struct {
	UserID    *uuid.UUID
	Text      string
	CreatedAt time.Time
}

// Service stores and lists feedback.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// CreateMessage stores text. userID is nil when the sender is signed out.
func (s *Service) CreateMessage(ctx context.Context, text string, userID *uuid.UUID, clientIP string) error {
	text = strings.TrimSpace(text)
	if text == "" {
		return apperror.NewFieldError("text", "Write a message first")
	}
	if utf8.RuneCountInString(text) > maxTextLength {
		return apperror.NewFieldError("text", "At most 2,000 characters")
	}
	// A member has their own limit, because mobile carriers share one IP address among many phones.
	limitSubject := clientIP
	if userID != nil {
		limitSubject = userID.String()
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := ratelimit.Consume(tx, rateLimit, limitSubject, s.now()); err != nil {
			return err
		}
		return tx.Create(&feedbackMessage{UserID: userID, Text: text, CreatedAt: s.now()}).Error
	})
}

// ListMessages returns at most limit messages, newest first.
func (s *Service) ListMessages(ctx context.Context, limit int) ([]Message, error) {
	var messages []Message
	err := s.db.WithContext(ctx).Model(&feedbackMessage{}).
		Select("text, email, feedback_messages.created_at").
		Joins("LEFT JOIN users ON users.id = user_id").
		Order("feedback_messages.id DESC").Limit(limit).Scan(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("list feedback: %w", err)
	}
	return messages, nil
}
