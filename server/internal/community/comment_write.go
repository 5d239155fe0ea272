package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/badge"
	"swoop/internal/ratelimit"
)

var commentLimit = ratelimit.Rule{Name: "comments", Limit: 60, Window: day, Message: "You can write 60 comments a day."}

// CommentInput is a comment as its author typed it. The client generates ID.
type CommentInput struct {
	ID     uuid.UUID
	Target Target
	Text   string
}

// CreatedComment is the result of CreateComment.
type CreatedComment struct {
	Comment       Comment
	CommentCount  int
	AwardedBadges []badge.Badge
}

// CreateComment publishes input. Repeating input.ID returns the stored comment and changes nothing.
func (s *Service) CreateComment(ctx context.Context, authorID uuid.UUID, input CommentInput) (created CreatedComment, err error) {
	text, err := commentRule.parseText(input.Text)
	if err != nil {
		return CreatedComment{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockAuthor(tx, authorID); err != nil {
			return err
		}
		state, err := lockVisibleTarget(tx, authorID, input.Target)
		if err != nil {
			return err
		}
		content := Content{ID: input.ID, AuthorID: &authorID, CreatedAt: s.now()}
		created, err = insertComment(tx, Comment{Content: content, Target: input.Target, Text: text}, state)
		return err
	})
	return created, err
}

// DeleteComment deletes a comment of authorID.
func (s *Service) DeleteComment(ctx context.Context, authorID, commentID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		comment, state, err := lockComment(tx, Viewer{UserID: authorID}, commentID)
		if err != nil {
			return err
		}
		if !comment.hasAuthor(authorID) {
			return errNotAuthor
		}
		if err := tx.Where("id = ?", commentID).Delete(&Comment{}).Error; err != nil {
			return fmt.Errorf("delete comment %s: %w", commentID, err)
		}
		if comment.Status == StatusHidden {
			return nil
		}
		return removeFromTarget(tx, comment, state)
	})
}

// SetCommentHiddenAt hides a comment, or restores it when hiddenAt is nil. The caller checks the role.
func SetCommentHiddenAt(tx *gorm.DB, commentID uuid.UUID, hiddenAt *time.Time) error {
	comment, state, err := lockComment(tx, unrestrictedViewer, commentID)
	if err != nil {
		return err
	}
	if isChanged, err := updateHiddenAt[Comment](tx, commentID, hiddenAt); !isChanged {
		return err
	}
	if hiddenAt != nil {
		return removeFromTarget(tx, comment, state)
	}
	comment.Status = StatusVisible
	return addToTarget(tx, comment, state)
}

func insertComment(tx *gorm.DB, newComment Comment, state targetState) (CreatedComment, error) {
	authorID := *newComment.AuthorID
	isInserted, err := insertIfAbsent(tx, &newComment)
	if err != nil {
		return CreatedComment{}, err
	}
	comment, err := getComment(tx, unrestrictedViewer, newComment.ID)
	switch {
	case err != nil:
		return CreatedComment{}, err
	case !comment.hasAuthor(authorID) || comment.Target.FormatID() != newComment.Target.FormatID():
		return CreatedComment{}, errIDConflict
	case !isInserted:
		return CreatedComment{Comment: comment, CommentCount: state.CommentCount}, nil
	}
	if err := ratelimit.Consume(tx, commentLimit, authorID.String(), comment.CreatedAt); err != nil {
		return CreatedComment{}, err
	}
	if postID := comment.Target.PostID; postID != nil {
		if err := incrementPostActivity(tx, *postID); err != nil {
			return CreatedComment{}, err
		}
	}
	if err := addToTarget(tx, comment, state); err != nil {
		return CreatedComment{}, err
	}
	awardedBadges, err := badge.AwardEarned(tx, authorID, comment.CreatedAt)
	return CreatedComment{Comment: comment, CommentCount: state.CommentCount + 1, AwardedBadges: awardedBadges}, err
}

// lockComment locks the comment's target, then reads the comment again, as it may have changed meanwhile.
func lockComment(tx *gorm.DB, viewer Viewer, commentID uuid.UUID) (Comment, targetState, error) {
	comment, err := getComment(tx, viewer, commentID)
	if err != nil {
		return Comment{}, targetState{}, err
	}
	state, err := lockTarget(tx, unrestrictedViewer, comment.Target)
	if err != nil {
		return Comment{}, targetState{}, err
	}
	comment, err = getComment(tx, viewer, commentID)
	return comment, state, err
}

func addToTarget(tx *gorm.DB, comment Comment, state targetState) error {
	event := Event{Type: EventCommentNew, Target: comment.Target, Comment: &comment, CommentCount: new(state.CommentCount + 1)}
	return applyCommentEvent(tx, event, state)
}

func removeFromTarget(tx *gorm.DB, comment Comment, state targetState) error {
	event := Event{Type: EventCommentRemoved, Target: comment.Target, CommentID: &comment.ID, CommentCount: new(state.CommentCount - 1)}
	return applyCommentEvent(tx, event, state)
}

// applyCommentEvent stores the locked target's new count, and publishes event unless the target is hidden.
func applyCommentEvent(tx *gorm.DB, event Event, state targetState) error {
	targetRow := tx.Table("clusters").Where("id = ?", event.Target.ClusterID)
	if event.Target.PostID != nil {
		targetRow = tx.Table("posts").Where("id = ?", event.Target.PostID)
	}
	if err := targetRow.Update("comment_count", event.CommentCount).Error; err != nil {
		return fmt.Errorf("update comment count of %s: %w", event.Target.FormatRoom(), err)
	}
	if state.IsHidden {
		return nil
	}
	return publishEvent(tx, event)
}
