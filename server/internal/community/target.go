package community

import (
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/apperror"
)

// TargetType is the kind of item that takes comments.
type TargetType string

// The types of Target.
const (
	TargetTypeCluster TargetType = "cluster"
	TargetTypePost    TargetType = "post"
)

// Target is the cluster or post that a comment belongs to. Exactly one field is set.
type Target struct {
	ClusterID *int64
	PostID    *uuid.UUID
}

// ParseTarget converts a target's type and id from their API form.
func ParseTarget(targetType TargetType, id string) (Target, error) {
	if postID, err := uuid.Parse(id); err == nil && targetType == TargetTypePost {
		return Target{PostID: &postID}, nil
	}
	if clusterID, err := strconv.ParseInt(id, 10, 64); err == nil && targetType == TargetTypeCluster {
		return Target{ClusterID: &clusterID}, nil
	}
	return Target{}, apperror.NewFieldError("targetId", "This isn't the id of a story or post.")
}

// Type returns the kind of item that t refers to.
func (t Target) Type() TargetType {
	if t.PostID != nil {
		return TargetTypePost
	}
	return TargetTypeCluster
}

// FormatID returns the id in its API form.
func (t Target) FormatID() string {
	if t.PostID != nil {
		return t.PostID.String()
	}
	return strconv.FormatInt(*t.ClusterID, 10)
}

// FormatRoom returns the name of t's WebSocket room.
func (t Target) FormatRoom() string {
	return string(t.Type()) + ":" + t.FormatID()
}

type targetState struct {
	CommentCount int
	IsHidden     bool
}

// getTargetState returns a not-found error when viewer may not see target.
func getTargetState(db *gorm.DB, viewer Viewer, target Target) (targetState, error) {
	if target.PostID != nil {
		post, err := getPostRow(db, viewer, *target.PostID)
		return targetState{CommentCount: post.CommentCount, IsHidden: post.Status == StatusHidden}, err
	}
	return takeRow[targetState](db.Table("clusters").Select("comment_count").Where("id = ?", target.ClusterID), errClusterNotFound)
}

// lockTarget is getTargetState with a lock that orders the target's comments, votes and tags.
func lockTarget(tx *gorm.DB, viewer Viewer, target Target) (targetState, error) {
	return getTargetState(tx.Clauses(rowLock), viewer, target)
}

// lockVisibleTarget is lockTarget for a contribution of userID, which a hidden post does not accept.
func lockVisibleTarget(tx *gorm.DB, userID uuid.UUID, target Target) (targetState, error) {
	state, err := lockTarget(tx, Viewer{UserID: userID}, target)
	if state.IsHidden {
		return state, errPostHidden
	}
	return state, err
}
