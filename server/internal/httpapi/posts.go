package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/community"
	"swoop/internal/pagination"
)

func (s *server) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	listPosts := s.Community.ListNewestPosts
	if getOrZero(request.Params.Sort) == api.PostSortActive {
		listPosts = s.Community.ListActivePosts
	}
	page, err := listPosts(ctx, getViewer(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListPosts200JSONResponse(convertPostPage(page)), nil
}

func (s *server) ListOwnPosts(ctx context.Context, request api.ListOwnPostsRequestObject) (api.ListOwnPostsResponseObject, error) {
	page, err := s.Community.ListOwnPosts(ctx, getPrincipal(ctx).UserID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListOwnPosts200JSONResponse(convertPostPage(page)), nil
}

func (s *server) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := s.Community.GetPost(ctx, getViewer(ctx), request.PostID)
	if err != nil {
		return nil, err
	}
	return api.GetPost200JSONResponse(convertPost(post)), nil
}

func (s *server) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	created, err := s.Community.CreatePost(ctx, getPrincipal(ctx).UserID, community.PostInput{
		ID:       request.Body.ID,
		Type:     community.PostType(request.Body.Type),
		Title:    request.Body.Title,
		Body:     getOrZero(request.Body.Body),
		Link:     getOrZero(request.Body.Link),
		TopicIDs: getOrZero(request.Body.TopicIds),
		Options:  getOrZero(request.Body.Options),
	})
	if err != nil {
		return nil, err
	}
	return api.CreatePost201JSONResponse{Post: convertPost(created.Post), AwardedBadges: mapSlice(created.AwardedBadges, convertBadge)}, nil
}

func (s *server) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	return api.DeletePost204Response{}, s.Community.DeletePost(ctx, getPrincipal(ctx).UserID, request.PostID)
}

func (s *server) CreateVote(ctx context.Context, request api.CreateVoteRequestObject) (api.CreateVoteResponseObject, error) {
	poll, err := s.Community.CreateVote(ctx, getPrincipal(ctx).UserID, request.PostID, request.Body.OptionID)
	if err != nil {
		return nil, err
	}
	return api.CreateVote200JSONResponse(convertPost(poll)), nil
}

func convertPostPage(page community.PostPage) api.PostPage {
	return api.PostPage{Items: mapSlice(page.Items, convertPost), NextCursor: page.NextCursor}
}

func convertPost(post community.Post) api.Post {
	return api.Post{
		ID:            post.ID,
		Type:          api.PostType(post.Type),
		Author:        convertAuthor(post.AuthorID, post.AuthorName),
		Title:         post.Title,
		Body:          post.Body,
		Link:          post.Link,
		Topics:        mapSlice(post.Topics, convertTopic),
		Options:       mapSlice(post.Options, convertPollOption),
		VotedOptionID: post.VotedOptionID,
		CommentCount:  post.CommentCount,
		Status:        api.ContentStatus(post.Status),
		CreatedAt:     post.CreatedAt,
	}
}

func convertPollOption(option community.PollOption) api.PollOption {
	return api.PollOption{ID: option.ID, Text: option.Text, VoteCount: option.VoteCount}
}
