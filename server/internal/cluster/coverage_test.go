package cluster_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/cluster"
	"swoop/internal/headline"
)

func TestRankArticlesOrdersBestArticles(t *testing.T) {
	for name, testCase := range map[string]struct {
		first, second headline.Analysis
		expectedIDs   []int64
	}{
		"specific title before a teaser at the cluster's stage": {headline.Analysis{Stage: "agreed"}, headline.Analysis{Specificity: 1}, []int64{2, 1}},
		"cluster's stage before an earlier stage":               {headline.Analysis{Stage: "rumour"}, headline.Analysis{Stage: "agreed"}, []int64{2, 1}},
		"earliest on a tie":                                     {expectedIDs: []int64{1, 2}},
	} {
		t.Run(name, func(t *testing.T) {
			articles := []cluster.Article{{ID: 1, SourceID: "a", Analysis: testCase.first}, {ID: 2, SourceID: "b", Analysis: testCase.second}}

			assert.Equal(t, testCase.expectedIDs, cluster.RankArticles(articles, headline.StageAgreed))
		})
	}
}

func TestRankArticlesListsEverySourceBeforeRepeatingOne(t *testing.T) {
	articles := []cluster.Article{
		{ID: 1, SourceID: "a", Analysis: headline.Analysis{Specificity: 2}},
		{ID: 2, SourceID: "a", Analysis: headline.Analysis{Specificity: 3}},
		{ID: 3, SourceID: "b"},
	}

	assert.Equal(t, []int64{2, 3, 1}, cluster.RankArticles(articles, ""))
}

func TestListSourceFeesKeepsNewestFeeOfEachSource(t *testing.T) {
	articles := []cluster.Article{
		{SourceID: "a", Analysis: headline.Analysis{Fee: &headline.Fee{Amount: 50}}},
		{SourceID: "a", Analysis: headline.Analysis{Fee: &headline.Fee{Amount: 58}}},
		{SourceID: "a"},
	}

	assert.Equal(t, []cluster.SourceFee{{SourceID: "a", Fee: headline.Fee{Amount: 58}}}, cluster.ListSourceFees(articles))
}
