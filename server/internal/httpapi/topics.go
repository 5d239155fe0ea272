package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/pagination"
	"swoop/internal/topic"
)

func (s *server) ListTopics(ctx context.Context, request api.ListTopicsRequestObject) (api.ListTopicsResponseObject, error) {
	filter := topic.Filter{Kind: string(getOrZero(request.Params.Kind)), SearchText: getOrZero(request.Params.Q)}
	page, err := s.Topics.ListTopics(ctx, filter, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListTopics200JSONResponse{Items: mapSlice(page.Items, convertTopic), NextCursor: page.NextCursor}, nil
}

func (s *server) GetTopic(ctx context.Context, request api.GetTopicRequestObject) (api.GetTopicResponseObject, error) {
	found, err := s.Topics.GetTopic(ctx, request.TopicID)
	if err != nil {
		return nil, err
	}
	return api.GetTopic200JSONResponse(convertTopic(found)), nil
}

func convertTopic(row topic.Topic) api.Topic {
	converted := api.Topic{
		ID:         row.ID,
		Name:       row.Name,
		Kind:       api.TopicKind(row.Kind),
		ShortName:  row.ShortName,
		Code:       row.Code,
		LeagueName: row.LeagueName,
		Country:    row.Country,
		Position:   row.Position,
	}
	if len(row.Colors) > 0 {
		converted.Colors = new([]string(row.Colors))
	}
	return converted
}
