package cluster

import (
	"cmp"
	"slices"

	"swoop/internal/headline"
)

// SourceFee is the newest fee that a source reported.
type SourceFee struct {
	headline.Fee
	SourceID string `json:"sourceId"`
}

// RankArticles returns the IDs of each source's best article, then those of the others, both best
// first. articles must be in publication order.
func RankArticles(articles []Article, clusterStage headline.Stage) []int64 {
	// The sort is stable, so the earliest article wins a tie.
	ranked := slices.SortedStableFunc(slices.Values(articles), func(left, right Article) int {
		return cmp.Compare(scoreArticle(right, clusterStage), scoreArticle(left, clusterStage))
	})
	articleIDs := make([]int64, len(articles))
	for index, article := range slices.Concat(splitFirstPerSource(ranked)) {
		articleIDs[index] = article.ID
	}
	return articleIDs
}

// ListSourceFees returns one fee per source that reports one, newest first. articles must be in publication order.
func ListSourceFees(articles []Article) []SourceFee {
	feeArticles := slices.DeleteFunc(slices.Clone(articles), func(article Article) bool { return article.Analysis.Fee == nil })
	slices.Reverse(feeArticles)
	newestArticles, _ := splitFirstPerSource(feeArticles)
	fees := make([]SourceFee, len(newestArticles))
	for index, article := range newestArticles {
		fees[index] = SourceFee{Fee: *article.Analysis.Fee, SourceID: article.SourceID}
	}
	return fees
}

// scoreArticle ranks by specificity, and within one specificity prefers the cluster's stage.
func scoreArticle(article Article, clusterStage headline.Stage) int {
	score := 2 * article.Analysis.Specificity
	if article.Analysis.Stage == clusterStage {
		score++
	}
	return score
}

func splitFirstPerSource(articles []Article) (first, others []Article) {
	seenSourceIDs := map[string]bool{}
	for _, article := range articles {
		if seenSourceIDs[article.SourceID] {
			others = append(others, article)
		} else {
			first = append(first, article)
			seenSourceIDs[article.SourceID] = true
		}
	}
	return first, others
}
