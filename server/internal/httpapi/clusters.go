package httpapi

import (
	"context"
	"strconv"

	"swoop/api"
	"swoop/internal/feed"
	"swoop/internal/pagination"
)

// maxOtherArticles bounds the size of a getCluster response.
const maxOtherArticles = 100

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
	otherArticles := cluster.Coverage.OtherArticles[:min(len(cluster.Coverage.OtherArticles), maxOtherArticles)]
	response := convertCluster(cluster)
	response.Articles = append(response.Articles, mapSlice(otherArticles, convertArticle)...)
	return api.GetCluster200JSONResponse(response), nil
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
	coverage := cluster.Coverage
	converted := api.Cluster{
		ID:            strconv.FormatInt(cluster.ID, 10),
		PersonName:    cluster.PersonName,
		Topics:        mapSlice(cluster.Topics, convertTopic),
		Articles:      mapSlice(coverage.BestArticles, convertArticle),
		ArticleCount:  len(coverage.BestArticles) + len(coverage.OtherArticles),
		FirstSourceID: coverage.FirstSourceID,
		FirstSeen:     cluster.FirstSeen,
		LastUpdated:   cluster.LastUpdated,
		Importance:    cluster.Importance,
		IsProminent:   cluster.IsProminent,
		CommentCount:  cluster.CommentCount,
		Fees:          mapSlice(coverage.FeeArticles, convertFee),
	}
	if cluster.Stage != "" {
		converted.Stage = new(api.Stage(cluster.Stage))
	}
	if coverage.StageArticle != nil {
		converted.StageArticle = new(convertArticle(*coverage.StageArticle))
	}
	return converted
}

func convertArticle(article feed.Article) api.Article {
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

func convertFee(article feed.Article) api.ReportedFee {
	return api.ReportedFee{SourceID: article.SourceID, Amount: article.FeeAmount, Currency: article.FeeCurrency}
}

func convertSource(source feed.Source) api.Source {
	return api.Source{ID: source.ID, Name: source.Name, Domain: source.Domain, Language: source.Language}
}
