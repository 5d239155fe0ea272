package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/moderation"
	"swoop/internal/pagination"
)

func (s *server) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	target := moderation.Target{Type: moderation.TargetType(request.Body.TargetType), ID: request.Body.TargetID}
	return api.CreateReport204Response{}, s.Moderation.CreateReport(ctx, getPrincipal(ctx).UserID, target, moderation.Reason(request.Body.Reason))
}

func (s *server) ListModerationItems(ctx context.Context, request api.ListModerationItemsRequestObject) (api.ListModerationItemsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.Moderation.ListItems(ctx, getViewer(ctx), moderation.Queue(request.Params.Queue), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListModerationItems200JSONResponse{
		Items:         mapSlice(page.Items, convertModerationItem),
		NextCursor:    page.NextCursor,
		ReportedCount: page.ReportedCount,
	}, nil
}

func (s *server) CreateModerationAction(ctx context.Context, request api.CreateModerationActionRequestObject) (api.CreateModerationActionResponseObject, error) {
	target := moderation.Target{Type: moderation.TargetType(request.Body.TargetType), ID: request.Body.TargetID}
	return api.CreateModerationAction204Response{}, s.Moderation.ApplyAction(ctx, getViewer(ctx), moderation.Action(request.Body.Action), target)
}

func (s *server) RemoveTag(ctx context.Context, request api.RemoveTagRequestObject) (api.RemoveTagResponseObject, error) {
	clusterID, err := parseClusterID(request.ClusterID)
	if err != nil {
		return nil, err
	}
	return api.RemoveTag204Response{}, s.Moderation.RemoveTag(ctx, getViewer(ctx), clusterID, request.TopicID)
}

func convertModerationItem(item moderation.Item) api.ModerationItem {
	converted := api.ModerationItem{
		TargetType:        api.ReportTargetType(item.TargetType),
		TargetID:          item.TargetID,
		Author:            convertAuthor(item.AuthorID, item.AuthorName),
		IsAuthorSuspended: item.IsAuthorSuspended,
		Title:             item.Title,
		Text:              item.Text,
		Status:            api.ContentStatus(item.Status),
		CreatedAt:         item.CreatedAt,
		ReportCount:       item.ReportCount,
		TopReportReason:   (*api.ReportReason)(item.TopReportReason),
	}
	if item.TargetType == moderation.TargetTypeComment {
		converted.Context = &api.ModerationContext{
			TargetType: api.CommentTargetType(item.CommentTarget.Type()),
			TargetID:   item.CommentTarget.FormatID(),
			Title:      item.CommentTargetTitle,
		}
	}
	return converted
}
