// Package notification registers devices and keeps the outbox from which they fetch notifications.
package notification

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/apperror"
)

const (
	deliveryWindow = 6 * time.Hour
	// deviceRetention counts from the last registration, which the app repeats at each launch.
	deviceRetention = 180 * 24 * time.Hour
)

// ErrDeviceNotFound reports a token with no registration.
var ErrDeviceNotFound = apperror.New(apperror.NotFound, "not_found", "This device isn't registered for notifications.")

// Registration is a device's secret token, its blocks, and its session when it is signed in.
type Registration struct {
	Token            string
	SessionID        *uuid.UUID
	BlockedTopicIDs  []string
	BlockedSourceIDs []string
}

type device struct {
	ID               int64
	TokenHash        []byte
	SessionID        *uuid.UUID
	BlockedTopicIDs  pq.StringArray `gorm:"type:text[]"`
	BlockedSourceIDs pq.StringArray `gorm:"type:text[]"`
	IsRegistered     bool
	RegisteredAt     time.Time
}

// Service manages devices and the outbox.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// RegisterDevice creates the device or replaces its session and blocks.
func (s *Service) RegisterDevice(ctx context.Context, registration Registration) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "token_hash"}},
		UpdateAll: true,
	}).Create(&device{
		TokenHash: hashToken(registration.Token),
		SessionID: registration.SessionID,
		// A nil array would be stored as NULL.
		BlockedTopicIDs:  append(pq.StringArray{}, registration.BlockedTopicIDs...),
		BlockedSourceIDs: append(pq.StringArray{}, registration.BlockedSourceIDs...),
		IsRegistered:     true,
		RegisteredAt:     s.now(),
	}).Error
}

// UnregisterDevice forgets the device's session and blocks. Its row stays, so that registering
// again does not reset the daily limit.
func (s *Service) UnregisterDevice(ctx context.Context, token string) error {
	return s.db.WithContext(ctx).Model(&device{}).Where("token_hash = ?", hashToken(token)).Updates(map[string]any{
		"is_registered": false, "session_id": nil, "blocked_topic_ids": "{}", "blocked_source_ids": "{}",
	}).Error
}

// ListPendingClusterIDs returns the clusters of the device's unacknowledged, unexpired notifications.
func (s *Service) ListPendingClusterIDs(ctx context.Context, token string) ([]int64, error) {
	db := s.db.WithContext(ctx)
	var registered device
	err := selectDeviceID(db, token).Take(&registered).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, ErrDeviceNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("find device: %w", err)
	}
	var clusterIDs []int64
	err = db.Table("notifications").
		Where("device_id = ? AND NOT is_acknowledged AND created_at > ?", registered.ID, s.now().Add(-deliveryWindow)).
		Pluck("cluster_id", &clusterIDs).Error
	return clusterIDs, err
}

// AcknowledgeNotification stops the device's notification for clusterID from being listed.
func (s *Service) AcknowledgeNotification(ctx context.Context, token string, clusterID int64) error {
	return s.db.WithContext(ctx).Table("notifications").
		Where("device_id = (?) AND cluster_id = ?", selectDeviceID(s.db, token), clusterID).
		Update("is_acknowledged", true).Error
}

// DeleteExpiredRows removes the notifications outside the daily limit's window, and abandoned devices.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	return errors.Join(
		db.Exec("DELETE FROM notifications WHERE created_at <= ?", s.now().Add(-limitWindow)).Error,
		db.Where("registered_at < ?", s.now().Add(-deviceRetention)).Delete(&device{}).Error,
	)
}

func selectDeviceID(db *gorm.DB, token string) *gorm.DB {
	return db.Model(&device{}).Select("id").Where("token_hash = ? AND is_registered", hashToken(token))
}

func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
