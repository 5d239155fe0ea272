package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/community"
	"swoop/internal/pagination"
)

func (s *server) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	target, err := community.ParseTarget(community.TargetType(request.Params.TargetType), request.Params.TargetID)
	if err != nil {
		return nil, err
	}
	page, err := s.Community.ListComments(ctx, getViewer(ctx), target, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListComments200JSONResponse{
		Items:        mapSlice(page.Items, convertComment),
		NextCursor:   page.NextCursor,
		CommentCount: page.CommentCount,
	}, nil
}

func (s *server) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	target, err := community.ParseTarget(community.TargetType(request.Body.TargetType), request.Body.TargetID)
	if err != nil {
		return nil, err
	}
	input := community.CommentInput{ID: request.Body.ID, Target: target, Text: request.Body.Text}
	created, err := s.Community.CreateComment(ctx, getPrincipal(ctx).UserID, input)
	if err != nil {
		return nil, err
	}
	return api.CreateComment201JSONResponse{
		Comment:       convertComment(created.Comment),
		CommentCount:  created.CommentCount,
		AwardedBadges: mapSlice(created.AwardedBadges, convertBadge),
	}, nil
}

func (s *server) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, s.Community.DeleteComment(ctx, getPrincipal(ctx).UserID, request.CommentID)
}

func convertComment(comment community.Comment) api.Comment {
	return api.Comment{
		ID:         comment.ID,
		TargetType: api.CommentTargetType(comment.Target.Type()),
		TargetID:   comment.Target.FormatID(),
		Author:     convertAuthor(comment.AuthorID, comment.AuthorName),
		Text:       comment.Text,
		Status:     api.ContentStatus(comment.Status),
		CreatedAt:  comment.CreatedAt,
	}
}
