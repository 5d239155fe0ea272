package httpapi

import (
	"context"

	"github.com/google/uuid"

	"swoop/api"
	"swoop/internal/badge"
	"swoop/internal/community"
)

func (s *server) GetMemberActivity(ctx context.Context, _ api.GetMemberActivityRequestObject) (api.GetMemberActivityResponseObject, error) {
	activity, err := s.Community.GetMemberActivity(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetMemberActivity200JSONResponse{
		PostCount:    activity.Counts[badge.RulePosts],
		CommentCount: activity.Counts[badge.RuleComments],
		TagCount:     activity.Counts[badge.RuleTags],
		Badges:       mapSlice(activity.Badges, convertBadge),
	}, nil
}

func (s *server) ListBlockedMembers(ctx context.Context, _ api.ListBlockedMembersRequestObject) (api.ListBlockedMembersResponseObject, error) {
	members, err := s.Community.ListBlockedMembers(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.ListBlockedMembers200JSONResponse{Items: mapSlice(members, convertMember)}, nil
}

func (s *server) BlockMember(ctx context.Context, request api.BlockMemberRequestObject) (api.BlockMemberResponseObject, error) {
	return api.BlockMember204Response{}, s.Community.BlockMember(ctx, getPrincipal(ctx).UserID, request.MemberID)
}

func (s *server) UnblockMember(ctx context.Context, request api.UnblockMemberRequestObject) (api.UnblockMemberResponseObject, error) {
	return api.UnblockMember204Response{}, s.Community.UnblockMember(ctx, getPrincipal(ctx).UserID, request.MemberID)
}

// getViewer returns the zero Viewer for a signed-out caller.
func getViewer(ctx context.Context) community.Viewer {
	principal, _ := findPrincipal(ctx)
	return community.Viewer{UserID: principal.UserID, IsModerator: principal.IsModerator()}
}

func convertMember(member community.Member) api.Member {
	return api.Member{ID: member.ID, DisplayName: member.DisplayName}
}

// convertAuthor returns nil for a deleted account.
func convertAuthor(authorID *uuid.UUID, authorName *string) *api.Member {
	if authorID == nil {
		return nil
	}
	return &api.Member{ID: *authorID, DisplayName: getOrZero(authorName)}
}

func convertBadge(row badge.Badge) api.Badge {
	return api.Badge{
		ID:          row.ID,
		Name:        row.Name,
		Description: row.Description,
		Rule:        api.BadgeRule(row.Rule),
		Threshold:   row.Threshold,
		Progress:    row.Progress,
		AwardedAt:   row.AwardedAt,
	}
}
