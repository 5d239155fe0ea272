package feed

import (
	"cmp"
	"slices"
)

// Coverage arranges a cluster's articles for display.
type Coverage struct {
	// BestArticles holds one article per source, best first.
	BestArticles []Article
	// OtherArticles holds the remaining articles, best first.
	OtherArticles []Article
	// FeeArticles holds each source's newest article that reports a fee.
	FeeArticles   []Article
	StageArticle  *Article
	FirstSourceID string
}

// buildCoverage arranges articles, which must not be empty.
func buildCoverage(cluster Cluster, articles []Article) Coverage {
	slices.SortFunc(articles, func(a, b Article) int {
		return cmp.Or(a.PublishedAt.Compare(b.PublishedAt), cmp.Compare(a.ID, b.ID))
	})
	coverage := Coverage{FirstSourceID: articles[0].SourceID}

	var feeArticles []Article
	for _, article := range slices.Backward(articles) {
		if article.FeeAmount > 0 {
			feeArticles = append(feeArticles, article)
		}
		if article.ID == cluster.StageArticleID {
			coverage.StageArticle = new(article)
		}
	}
	coverage.FeeArticles, _ = splitFirstPerSource(feeArticles)

	// The sort is stable, so the earliest article wins a tie.
	slices.SortStableFunc(articles, func(a, b Article) int {
		return cmp.Compare(scoreArticle(b, cluster.Stage), scoreArticle(a, cluster.Stage))
	})
	coverage.BestArticles, coverage.OtherArticles = splitFirstPerSource(articles)
	return coverage
}

// scoreArticle ranks by specificity, and within one specificity prefers the cluster's stage.
func scoreArticle(article Article, clusterStage string) int {
	score := 2 * article.Specificity
	if article.Stage == clusterStage {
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
