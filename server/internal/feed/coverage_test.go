package feed

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

// buildTimeline numbers articles from 1 and publishes them a minute apart.
func buildTimeline(articles ...Article) []Article {
	for index := range articles {
		articles[index].ID = int64(index + 1)
		articles[index].PublishedAt = time.Unix(int64(60*index), 0)
	}
	return articles
}

func listArticleIDs(articles []Article) (articleIDs []int64) {
	for _, article := range articles {
		articleIDs = append(articleIDs, article.ID)
	}
	return articleIDs
}

func TestBuildCoverageOrdersBestArticles(t *testing.T) {
	for name, testCase := range map[string]struct {
		first, second Article
		expectedIDs   []int64
	}{
		"specific title before a teaser at the cluster's stage": {Article{Stage: "agreed"}, Article{Specificity: 1}, []int64{2, 1}},
		"cluster's stage before an earlier stage":               {Article{Stage: "rumour"}, Article{Stage: "agreed"}, []int64{2, 1}},
		"earliest on a tie":                                     {Article{}, Article{}, []int64{1, 2}},
	} {
		t.Run(name, func(t *testing.T) {
			testCase.first.SourceID, testCase.second.SourceID = "a", "b"

			coverage := buildCoverage(Cluster{Stage: "agreed"}, buildTimeline(testCase.first, testCase.second))

			assert.Equal(t, testCase.expectedIDs, listArticleIDs(coverage.BestArticles))
		})
	}
}

func TestBuildCoverageKeepsOneBestArticlePerSource(t *testing.T) {
	coverage := buildCoverage(Cluster{}, buildTimeline(Article{SourceID: "a"}, Article{SourceID: "a", Specificity: 2}))

	assert.Equal(t, []int64{2}, listArticleIDs(coverage.BestArticles))
	assert.Equal(t, []int64{1}, listArticleIDs(coverage.OtherArticles))
}

func TestBuildCoverageCreditsEarliestSource(t *testing.T) {
	coverage := buildCoverage(Cluster{}, buildTimeline(Article{SourceID: "a"}, Article{SourceID: "b", Specificity: 2}))

	assert.Equal(t, "a", coverage.FirstSourceID)
}

func TestBuildCoverageKeepsNewestFeeOfEachSource(t *testing.T) {
	coverage := buildCoverage(Cluster{}, buildTimeline(
		Article{SourceID: "a", FeeAmount: 50}, Article{SourceID: "a", FeeAmount: 58}, Article{SourceID: "a"}))

	assert.Equal(t, []int64{2}, listArticleIDs(coverage.FeeArticles))
}

func TestBuildCoverageFindsStageArticle(t *testing.T) {
	coverage := buildCoverage(Cluster{StageArticleID: 1}, buildTimeline(Article{}, Article{Specificity: 2}))

	assert.Equal(t, int64(1), coverage.StageArticle.ID)
}
