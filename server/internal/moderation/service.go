// Package moderation implements members' reports, the moderators' queues and their actions.
package moderation

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/community"
)

var errNotModerator = apperror.New(apperror.Forbidden, "moderator_required", "Only moderators can do this.")

// TargetType is the kind of item that is reported or moderated.
type TargetType string

// The values of reports.target_type.
const (
	TargetTypePost    TargetType = "post"
	TargetTypeComment TargetType = "comment"
	TargetTypeMember  TargetType = "member"
)

// Target is a post, comment or member.
type Target struct {
	Type TargetType
	ID   uuid.UUID
}

// Service is safe for concurrent use.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// checkTargetAccess returns a not-found error unless viewer may see target.
func checkTargetAccess(db *gorm.DB, viewer community.Viewer, target Target) error {
	switch target.Type {
	case TargetTypePost:
		return community.CheckPostAccess(db, viewer, target.ID)
	case TargetTypeComment:
		return community.CheckCommentAccess(db, viewer, target.ID)
	default:
		_, err := community.GetMember(db, target.ID)
		return err
	}
}
