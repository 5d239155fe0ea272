package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/community"
)

func (s *server) ListTags(ctx context.Context, request api.ListTagsRequestObject) (api.ListTagsResponseObject, error) {
	clusterID, err := parseClusterID(request.ClusterID)
	if err != nil {
		return nil, err
	}
	tags, err := s.Community.ListTags(ctx, getViewer(ctx), clusterID)
	if err != nil {
		return nil, err
	}
	return api.ListTags200JSONResponse{Items: mapSlice(tags, convertTag)}, nil
}

func (s *server) CreateTag(ctx context.Context, request api.CreateTagRequestObject) (api.CreateTagResponseObject, error) {
	clusterID, err := parseClusterID(request.ClusterID)
	if err != nil {
		return nil, err
	}
	input := community.TagInput{TopicID: getOrZero(request.Body.TopicID), Text: getOrZero(request.Body.Text)}
	created, err := s.Community.CreateTag(ctx, getPrincipal(ctx).UserID, clusterID, input)
	if err != nil {
		return nil, err
	}
	return api.CreateTag201JSONResponse{Items: mapSlice(created.Tags, convertTag), AwardedBadges: mapSlice(created.AwardedBadges, convertBadge)}, nil
}

func convertTag(tag community.TagSummary) api.Tag {
	return api.Tag{Topic: convertTopic(tag.Topic), MemberCount: tag.MemberCount, IsOwn: tag.IsOwn}
}
