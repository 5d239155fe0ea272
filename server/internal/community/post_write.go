package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/badge"
	"swoop/internal/ratelimit"
	"swoop/internal/topic"
)

var postLimit = ratelimit.Rule{Name: "posts", Limit: 10, Window: day, Message: "You can publish 10 posts a day."}

// CreatedPost is the result of CreatePost.
type CreatedPost struct {
	Post          Post
	AwardedBadges []badge.Badge
}

// CreatePost publishes input. Repeating input.ID returns the stored post and changes nothing.
func (s *Service) CreatePost(ctx context.Context, authorID uuid.UUID, input PostInput) (created CreatedPost, err error) {
	post, err := parsePostInput(input)
	if err != nil {
		return CreatedPost{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockAuthor(tx, authorID); err != nil {
			return err
		}
		post.AuthorID, post.CreatedAt = &authorID, s.now()
		if err := insertPost(tx, post); err != nil {
			return err
		}
		if created.Post, err = getPost(tx, unrestrictedViewer, post.ID); err != nil {
			return err
		}
		if !created.Post.hasAuthor(authorID) {
			return errIDConflict
		}
		created.AwardedBadges, err = badge.AwardEarned(tx, authorID, post.CreatedAt)
		return err
	})
	if err != nil {
		return CreatedPost{}, err
	}
	return created, nil
}

// DeletePost deletes a post of authorID, with its comments and votes.
func (s *Service) DeletePost(ctx context.Context, authorID, postID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := getPostRow(tx, Viewer{UserID: authorID}, postID)
		if err != nil {
			return err
		}
		if !post.hasAuthor(authorID) {
			return errNotAuthor
		}
		if err := tx.Where("id = ?", postID).Delete(&Post{}).Error; err != nil {
			return fmt.Errorf("delete post %s: %w", postID, err)
		}
		return publishPostRemoval(tx, postID)
	})
}

// SetPostHiddenAt hides a post, or restores it when hiddenAt is nil. The caller checks the role.
func SetPostHiddenAt(tx *gorm.DB, postID uuid.UUID, hiddenAt *time.Time) error {
	isChanged, err := updateHiddenAt[Post](tx, postID, hiddenAt)
	if !isChanged || hiddenAt == nil {
		return err
	}
	return publishPostRemoval(tx, postID)
}

// insertPost does nothing when a post with post.ID exists.
func insertPost(tx *gorm.DB, post Post) error {
	if isInserted, err := insertIfAbsent(tx, &post); !isInserted {
		return err
	}
	topicsByID, err := topic.FindTopics(tx, post.TopicIDs)
	if err != nil {
		return err
	}
	if len(topicsByID) < len(post.TopicIDs) {
		return apperror.NewFieldError("topicIds", "One of these topics doesn't exist")
	}
	if post.Type == PostTypePoll {
		if err := tx.Create(post.Options).Error; err != nil {
			return fmt.Errorf("insert options of post %s: %w", post.ID, err)
		}
	}
	return ratelimit.Consume(tx, postLimit, post.AuthorID.String(), post.CreatedAt)
}

func publishPostRemoval(tx *gorm.DB, postID uuid.UUID) error {
	return publishEvent(tx, Event{Type: EventPostRemoved, Target: Target{PostID: &postID}})
}
