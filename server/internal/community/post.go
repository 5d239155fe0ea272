package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/pagination"
	"swoop/internal/topic"
)

// PostType distinguishes stories from polls.
type PostType string

// The values of posts.type.
const (
	PostTypeStory PostType = "story"
	PostTypePoll  PostType = "poll"
)

// Post is a member's story or poll, as one Viewer sees it.
type Post struct {
	Content
	Type          PostType
	Title         string
	Body          *string
	Link          *string
	TopicIDs      pq.StringArray `gorm:"type:text[]"`
	CommentCount  int
	ActivityCount int32

	Topics        []topic.Topic `gorm:"-"`
	Options       []PollOption  `gorm:"-"`
	VotedOptionID *uuid.UUID    `gorm:"-"`
}

// PostPage is one page of posts.
type PostPage = pagination.Page[Post]

type activityKey struct {
	ActivityCount int32
	CreatedAt     time.Time
	ID            uuid.UUID
}

// GetPost returns the post with postID, also when viewer has blocked its author.
func (s *Service) GetPost(ctx context.Context, viewer Viewer, postID uuid.UUID) (Post, error) {
	return getPost(s.db.WithContext(ctx), viewer, postID)
}

// ListNewestPosts lists posts, newest first.
func (s *Service) ListNewestPosts(ctx context.Context, viewer Viewer, request pagination.Request) (PostPage, error) {
	db := s.db.WithContext(ctx)
	return listNewestPosts(db, selectListedContent(db, viewer), viewer, request)
}

// ListOwnPosts lists the posts of userID, newest first.
func (s *Service) ListOwnPosts(ctx context.Context, userID uuid.UUID, request pagination.Request) (PostPage, error) {
	db, viewer := s.db.WithContext(ctx), Viewer{UserID: userID}
	return listNewestPosts(db, selectContent(db, viewer).Where("author_id = ?", userID), viewer, request)
}

// ListActivePosts lists posts by descending activity count, then newest first.
func (s *Service) ListActivePosts(ctx context.Context, viewer Viewer, request pagination.Request) (PostPage, error) {
	after, err := pagination.DecodeCursor[activityKey](request)
	if err != nil {
		return PostPage{}, err
	}
	db := s.db.WithContext(ctx)
	query := selectListedContent(db, viewer).Order("activity_count DESC, created_at DESC, id DESC").Limit(request.RowLimit())
	if after != nil {
		query = query.Where("(activity_count, created_at, id) < (?, ?, ?)", after.ActivityCount, after.CreatedAt, after.ID)
	}
	var posts []Post
	if err := query.Find(&posts).Error; err != nil {
		return PostPage{}, fmt.Errorf("list active posts: %w", err)
	}
	if err := loadPostDetails(db, viewer, posts); err != nil {
		return PostPage{}, err
	}
	return pagination.NewPage(request, posts, func(post Post) activityKey {
		return activityKey{ActivityCount: post.ActivityCount, CreatedAt: post.CreatedAt, ID: post.ID}
	})
}

// CheckPostAccess returns a not-found error unless viewer may see the post with postID.
func CheckPostAccess(db *gorm.DB, viewer Viewer, postID uuid.UUID) error {
	_, err := getPostRow(db, viewer, postID)
	return err
}

func listNewestPosts(db, query *gorm.DB, viewer Viewer, request pagination.Request) (PostPage, error) {
	page, err := listNewestFirst[Post](query, request)
	if err != nil {
		return PostPage{}, err
	}
	return page, loadPostDetails(db, viewer, page.Items)
}

func getPost(db *gorm.DB, viewer Viewer, postID uuid.UUID) (Post, error) {
	post, err := getPostRow(db, viewer, postID)
	if err != nil {
		return Post{}, err
	}
	posts := []Post{post}
	if err := loadPostDetails(db, viewer, posts); err != nil {
		return Post{}, err
	}
	return posts[0], nil
}

func getPostRow(db *gorm.DB, viewer Viewer, postID uuid.UUID) (Post, error) {
	return takeRow[Post](selectContent(db, viewer).Where("id = ?", postID), errPostNotFound)
}

// loadPostDetails sets Topics, Options and VotedOptionID of every post, in two queries.
func loadPostDetails(db *gorm.DB, viewer Viewer, posts []Post) error {
	var topicIDs []string
	for _, post := range posts {
		topicIDs = append(topicIDs, post.TopicIDs...)
	}
	topicsByID, err := topic.FindTopics(db, topicIDs)
	if err != nil {
		return err
	}
	pollsByID := map[uuid.UUID]*Post{}
	for index := range posts {
		post := &posts[index]
		for _, topicID := range post.TopicIDs {
			if postTopic, exists := topicsByID[topicID]; exists {
				post.Topics = append(post.Topics, postTopic)
			}
		}
		if post.Type == PostTypePoll {
			pollsByID[post.ID] = post
		}
	}
	return loadPollOptions(db, viewer, pollsByID)
}
