package community

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/apperror"
)

// PollOption is one answer of a poll. A trigger on poll_votes maintains VoteCount.
type PollOption struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	Position  int
	Text      string
	VoteCount int
}

type pollVote struct {
	PostID    uuid.UUID
	UserID    uuid.UUID
	OptionID  uuid.UUID
	CreatedAt time.Time
}

// CreateVote casts the final vote of userID and returns the poll. Repeating the same vote succeeds.
func (s *Service) CreateVote(ctx context.Context, userID, postID, optionID uuid.UUID) (poll Post, err error) {
	viewer, target := Viewer{UserID: userID}, Target{PostID: &postID}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := LockActiveMember(tx, userID); err != nil {
			return err
		}
		if _, err := lockVisibleTarget(tx, userID, target); err != nil {
			return err
		}
		isInserted, err := insertIfAbsent(tx, &pollVote{PostID: postID, UserID: userID, OptionID: optionID, CreatedAt: s.now()})
		if errors.Is(err, gorm.ErrForeignKeyViolated) {
			return apperror.NewFieldError("optionId", "This isn't one of the poll's options.")
		}
		if err != nil {
			return err
		}
		if poll, err = getPost(tx, viewer, postID); err != nil {
			return err
		}
		if *poll.VotedOptionID != optionID {
			return errAlreadyVoted
		}
		if !isInserted {
			return nil
		}
		if err := incrementPostActivity(tx, postID); err != nil {
			return err
		}
		return publishEvent(tx, Event{Type: EventVoteUpdate, Target: target, Options: poll.Options})
	})
	return poll, err
}

func loadPollOptions(db *gorm.DB, viewer Viewer, pollsByID map[uuid.UUID]*Post) error {
	if len(pollsByID) == 0 {
		return nil
	}
	var rows []struct {
		PollOption
		IsVoted bool
	}
	err := db.Raw(`
		SELECT *, id IS NOT DISTINCT FROM (
			SELECT option_id FROM poll_votes WHERE poll_votes.post_id = poll_options.post_id AND user_id = ?
		) AS is_voted
		FROM poll_options WHERE post_id = ANY(?) ORDER BY position`,
		viewer.UserID, pq.Array(slices.Collect(maps.Keys(pollsByID)))).Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("list poll options: %w", err)
	}
	for _, row := range rows {
		poll := pollsByID[row.PostID]
		poll.Options = append(poll.Options, row.PollOption)
		if row.IsVoted {
			poll.VotedOptionID = &row.ID
		}
	}
	return nil
}
