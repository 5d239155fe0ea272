package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/community"
	"swoop/internal/ratelimit"
)

var reportLimit = ratelimit.Rule{Name: "reports", Limit: 50, Window: 24 * time.Hour, Message: "You can send 50 reports a day."}

// Reason is a value of the API's ReportReason.
type Reason string

type report struct {
	TargetType TargetType
	TargetID   uuid.UUID
	ReporterID uuid.UUID
	Reason     Reason
	CreatedAt  time.Time
}

// CreateReport opens a report on target, unless reporterID already has an open one.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, target Target, reason Reason) error {
	newReport := report{TargetType: target.Type, TargetID: target.ID, ReporterID: reporterID, Reason: reason, CreatedAt: s.now()}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := community.LockActiveMember(tx, reporterID); err != nil {
			return err
		}
		if err := checkTargetAccess(tx, community.Viewer{UserID: reporterID}, target); err != nil {
			return err
		}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&newReport)
		if insertion.Error != nil {
			return fmt.Errorf("insert report on %s %s: %w", target.Type, target.ID, insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return nil
		}
		return ratelimit.Consume(tx, reportLimit, reporterID.String(), newReport.CreatedAt)
	})
}

func closeReports(tx *gorm.DB, target Target) error {
	if err := tx.Where("target_type = ? AND target_id = ?", target.Type, target.ID).Delete(&report{}).Error; err != nil {
		return fmt.Errorf("delete reports on %s %s: %w", target.Type, target.ID, err)
	}
	return nil
}
