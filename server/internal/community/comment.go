package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/pagination"
)

// Comment is a member's comment on a cluster or post.
type Comment struct {
	Content
	Target Target `gorm:"embedded"`
	Text   string
}

// CommentPage is one page of a target's comments.
type CommentPage struct {
	pagination.Page[Comment]
	// CommentCount counts the target's visible comments.
	CommentCount int
}

// ListComments lists the comments of target, newest first.
func (s *Service) ListComments(ctx context.Context, viewer Viewer, target Target, request pagination.Request) (CommentPage, error) {
	db := s.db.WithContext(ctx)
	state, err := getTargetState(db, viewer, target)
	if err != nil {
		return CommentPage{}, err
	}
	page, err := listNewestFirst[Comment](selectListedContent(db, viewer).Where(&Comment{Target: target}), request)
	return CommentPage{Page: page, CommentCount: state.CommentCount}, err
}

// CheckCommentAccess returns a not-found error unless viewer may see the comment and its target.
func CheckCommentAccess(db *gorm.DB, viewer Viewer, commentID uuid.UUID) error {
	comment, err := getComment(db, viewer, commentID)
	if err != nil {
		return err
	}
	_, err = getTargetState(db, viewer, comment.Target)
	return err
}

func getComment(db *gorm.DB, viewer Viewer, commentID uuid.UUID) (Comment, error) {
	return takeRow[Comment](selectContent(db, viewer).Where("id = ?", commentID), errCommentNotFound)
}
