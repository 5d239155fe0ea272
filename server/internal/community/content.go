package community

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/pagination"
)

// Status tells whether a moderator has hidden a post or comment.
type Status string

// The values of posts.status and comments.status.
const (
	StatusVisible Status = "visible"
	StatusHidden  Status = "hidden"
)

// Content holds the columns that posts and comments share.
type Content struct {
	ID uuid.UUID
	// AuthorID and AuthorName are nil when the account is deleted.
	AuthorID   *uuid.UUID
	AuthorName *string `gorm:"->"`
	Status     Status  `gorm:"->"`
	CreatedAt  time.Time
}

type chronologicalKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

func (c Content) getChronologicalKey() chronologicalKey {
	return chronologicalKey{CreatedAt: c.CreatedAt, ID: c.ID}
}

func (c Content) hasAuthor(userID uuid.UUID) bool {
	return c.AuthorID != nil && *c.AuthorID == userID
}

// Viewer is the user who reads content. The zero Viewer is signed out.
type Viewer struct {
	UserID      uuid.UUID
	IsModerator bool
}

var unrestrictedViewer = Viewer{IsModerator: true}

// selectContent starts a query for the posts or comments that viewer may see.
func selectContent(db *gorm.DB, viewer Viewer) *gorm.DB {
	query := db.Select("*, (SELECT display_name FROM users WHERE users.id = author_id) AS author_name")
	if viewer.IsModerator {
		return query
	}
	return query.Where("status = 'visible' OR author_id = ?", viewer.UserID)
}

// selectListedContent is selectContent without the members whom viewer has blocked.
func selectListedContent(db *gorm.DB, viewer Viewer) *gorm.DB {
	return selectContent(db, viewer).
		Where("author_id IS NULL OR author_id NOT IN (SELECT member_id FROM member_blocks WHERE user_id = ?)", viewer.UserID)
}

func listNewestFirst[Row interface{ getChronologicalKey() chronologicalKey }](query *gorm.DB, request pagination.Request) (pagination.Page[Row], error) {
	after, err := pagination.DecodeCursor[chronologicalKey](request)
	if err != nil {
		return pagination.Page[Row]{}, err
	}
	if after != nil {
		query = query.Where("(created_at, id) < (?, ?)", after.CreatedAt, after.ID)
	}
	var rows []Row
	if err := query.Order("created_at DESC, id DESC").Limit(request.RowLimit()).Find(&rows).Error; err != nil {
		return pagination.Page[Row]{}, fmt.Errorf("list %T: %w", rows, err)
	}
	return pagination.NewPage(request, rows, Row.getChronologicalKey)
}

// insertIfAbsent inserts row unless it violates a unique constraint.
func insertIfAbsent[Row any](tx *gorm.DB, row *Row) (isInserted bool, err error) {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	if result.Error != nil {
		return false, fmt.Errorf("insert %T: %w", row, result.Error)
	}
	return result.RowsAffected == 1, nil
}

// updateHiddenAt hides the post or comment with id, or restores it when hiddenAt is nil.
func updateHiddenAt[Row Post | Comment](tx *gorm.DB, id uuid.UUID, hiddenAt *time.Time) (isChanged bool, err error) {
	result := tx.Model(new(Row)).Where("id = ? AND (hidden_at IS NULL) = ?", id, hiddenAt != nil).Update("hidden_at", hiddenAt)
	if result.Error != nil {
		return false, fmt.Errorf("update hidden_at of %s: %w", id, result.Error)
	}
	return result.RowsAffected == 1, nil
}
