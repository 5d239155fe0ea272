package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/community"
	"swoop/internal/pagination"
)

// Queue is one of the lists that moderators work through.
type Queue string

// The queues that ListItems takes.
const (
	QueueReported Queue = "reported"
	QueueRecent   Queue = "recent"
	QueueHidden   Queue = "hidden"
)

// entrySQLByQueue selects each queue's target_type, target_id and queued_at.
var entrySQLByQueue = map[Queue]string{
	QueueReported: `SELECT target_type, target_id, max(created_at) AS queued_at FROM reports GROUP BY target_type, target_id`,
	QueueRecent: `
		SELECT * FROM (
			SELECT text 'post' AS target_type, id AS target_id, created_at AS queued_at, hidden_at FROM posts
			UNION ALL SELECT 'comment', id, created_at, hidden_at FROM comments
		) AS content WHERE hidden_at IS NULL`,
	QueueHidden: `
		SELECT * FROM (
			SELECT text 'post' AS target_type, id AS target_id, hidden_at AS queued_at FROM posts
			UNION ALL SELECT 'comment', id, hidden_at FROM comments
			UNION ALL SELECT 'member', id, suspended_at FROM users
		) AS content WHERE queued_at IS NOT NULL`,
}

// itemSQL joins one page of entries, its parameter, to their details.
const itemSQL = `
	SELECT entries.target_type, entries.target_id, entries.queued_at,
	       authors.id AS author_id, authors.display_name AS author_name, authors.suspended_at IS NOT NULL AS is_author_suspended,
	       posts.title,
	       coalesce(comments.text, nullif(concat_ws(E'\n', posts.body, posts.link, (
	           SELECT string_agg(text, E'\n' ORDER BY position) FROM poll_options WHERE post_id = posts.id
	       )), '')) AS text,
	       coalesce(posts.status, comments.status, 'visible') AS status,
	       coalesce(posts.created_at, comments.created_at, entries.queued_at) AS created_at,
	       comments.cluster_id, comments.post_id,
	       coalesce(
	           (SELECT title FROM posts WHERE id = comments.post_id),
	           (SELECT title FROM articles WHERE cluster_id = comments.cluster_id ORDER BY specificity DESC, published_at LIMIT 1),
	           ''
	       ) AS comment_target_title,
	       open_reports.report_count, open_reports.top_report_reason
	FROM (?) AS entries
	LEFT JOIN posts ON entries.target_type = 'post' AND posts.id = entries.target_id
	LEFT JOIN comments ON entries.target_type = 'comment' AND comments.id = entries.target_id
	LEFT JOIN users AS authors ON authors.id = CASE entries.target_type
	    WHEN 'member' THEN entries.target_id ELSE coalesce(posts.author_id, comments.author_id) END
	CROSS JOIN LATERAL (
	    SELECT count(*) AS report_count, mode() WITHIN GROUP (ORDER BY reason) AS top_report_reason
	    FROM reports WHERE target_type = entries.target_type AND target_id = entries.target_id
	) AS open_reports
	ORDER BY entries.queued_at DESC, entries.target_id DESC`

// Item is a post, comment or member in a queue. The author of a member's item is that member.
type Item struct {
	TargetType        TargetType
	TargetID          uuid.UUID
	QueuedAt          time.Time
	AuthorID          *uuid.UUID
	AuthorName        *string
	IsAuthorSuspended bool
	Title             *string
	Text              *string
	Status            community.Status
	CreatedAt         time.Time
	ReportCount       int
	TopReportReason   *Reason
	// CommentTarget and CommentTargetTitle are set only for a comment.
	CommentTarget      community.Target `gorm:"embedded"`
	CommentTargetTitle string
}

// ItemPage is one page of a queue.
type ItemPage struct {
	pagination.Page[Item]
	// ReportedCount is the length of QueueReported.
	ReportedCount int
}

type itemKey struct {
	QueuedAt time.Time
	TargetID uuid.UUID
}

// ListItems lists queue, latest first.
func (s *Service) ListItems(ctx context.Context, moderator community.Viewer, queue Queue, request pagination.Request) (ItemPage, error) {
	if !moderator.IsModerator {
		return ItemPage{}, errNotModerator
	}
	after, err := pagination.DecodeCursor[itemKey](request)
	if err != nil {
		return ItemPage{}, err
	}
	db := s.db.WithContext(ctx)
	entries := selectEntries(db, queue).Order("queued_at DESC, target_id DESC").Limit(request.RowLimit())
	if after != nil {
		entries = entries.Where("(queued_at, target_id) < (?, ?)", after.QueuedAt, after.TargetID)
	}
	var items []Item
	if err := db.Raw(itemSQL, entries).Scan(&items).Error; err != nil {
		return ItemPage{}, fmt.Errorf("list moderation queue %s: %w", queue, err)
	}
	var reportedCount int64
	if err := selectEntries(db, QueueReported).Count(&reportedCount).Error; err != nil {
		return ItemPage{}, fmt.Errorf("count reported items: %w", err)
	}
	page, err := pagination.NewPage(request, items, func(item Item) itemKey {
		return itemKey{QueuedAt: item.QueuedAt, TargetID: item.TargetID}
	})
	return ItemPage{Page: page, ReportedCount: int(reportedCount)}, err
}

func selectEntries(db *gorm.DB, queue Queue) *gorm.DB {
	return db.Table("(?) AS queue_entries", gorm.Expr(entrySQLByQueue[queue]))
}
