package httpapi

import (
	"context"
	"strconv"

	"swoop/api"
	"swoop/internal/cluster"
	"swoop/internal/feed"
	"swoop/internal/pagination"
)

func (s *server) GetFeed(ctx context.Context, request api.GetFeedRequestObject) (api.GetFeedResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.Feed.ListRankedClusters(ctx, getOrZero(request.Params.TopicIds), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.GetFeed200JSONResponse{Items: mapSlice(page.Items, convertCluster), NextCursor: page.NextCursor}, nil
}

func (s *server) ListClusters(ctx context.Context, request api.ListClustersRequestObject) (api.ListClustersResponseObject, error) {
	filter := feed.Filter{
		TopicID:    getOrZero(request.Params.TopicID),
		Stage:      string(getOrZero(request.Params.Stage)),
		SearchText: getOrZero(request.Params.Q),
	}
	page, err := s.Feed.ListNewestClusters(ctx, filter, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListClusters200JSONResponse{Items: mapSlice(page.Items, convertCluster), NextCursor: page.NextCursor}, nil
}

func (s *server) GetCluster(ctx context.Context, request api.GetClusterRequestObject) (api.GetClusterResponseObject, error) {
	clusterID, err := parseClusterID(request.ClusterID)
	if err != nil {
		return nil, err
	}
	cluster, err := s.Feed.GetCluster(ctx, clusterID)
	if err != nil {
		return nil, err
	}
	return api.GetCluster200JSONResponse(convertCluster(cluster)), nil
}

func (s *server) ListSources(ctx context.Context, _ api.ListSourcesRequestObject) (api.ListSourcesResponseObject, error) {
	sources, err := s.Feed.ListSources(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListSources200JSONResponse{Items: mapSlice(sources, convertSource)}, nil
}

func parseClusterID(clusterID api.ClusterID) (int64, error) {
	parsed, err := strconv.ParseInt(clusterID, 10, 64)
	if err != nil {
		return 0, feed.ErrClusterNotFound
	}
	return parsed, nil
}

func convertCluster(cluster feed.Cluster) api.Cluster {
	converted := api.Cluster{
		ID:            strconv.FormatInt(cluster.ID, 10),
		PersonName:    cluster.PersonName,
		Topics:        mapSlice(cluster.Topics, convertTopic),
		Articles:      mapSlice(cluster.Articles, convertArticle),
		ArticleCount:  len(cluster.ArticleIDs),
		FirstSourceID: cluster.SourceIDs[0],
		FirstSeen:     cluster.FirstSeen,
		LastUpdated:   cluster.LastUpdated,
		Importance:    cluster.Importance,
		IsProminent:   cluster.IsProminent,
		CommentCount:  cluster.CommentCount,
		Fees:          mapSlice(cluster.Fees, convertFee),
	}
	if cluster.Stage != "" {
		converted.Stage = new(api.Stage(cluster.Stage))
	}
	if cluster.StageArticle != nil {
		converted.StageArticle = new(convertArticle(cluster.StageArticle))
	}
	return converted
}

func convertArticle(article *feed.Article) api.Article {
	return api.Article{
		ID:          strconv.FormatInt(article.ID, 10),
		Source:      convertSource(article.Source),
		Title:       article.Title,
		Description: article.Description,
		URL:         article.URL,
		ImageURL:    article.ImageURL,
		PublishedAt: article.PublishedAt,
	}
}

func convertFee(fee cluster.SourceFee) api.ReportedFee {
	return api.ReportedFee{SourceID: fee.SourceID, Amount: fee.Amount, Currency: fee.Currency}
}

func convertSource(source feed.Source) api.Source {
	return api.Source{ID: source.ID, Name: source.Name, Domain: source.Domain, Language: source.Language}
}
