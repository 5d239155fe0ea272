package cluster

import (
	"slices"

	"swoop/internal/headline"
)

// minContradictingSourceCount is how many other sources must contradict a single source's report to discredit it.
const minContradictingSourceCount = 2

// stageRanks orders the stages: a report replaces a stage of a lower rank.
var stageRanks = map[headline.Stage]int{
	headline.StageRumour:      1,
	headline.StageNegotiating: 2,
	headline.StageAgreed:      3,
	headline.StageCancelled:   4,
	headline.StageConfirmed:   5,
}

// contradictingStages lists the later reports that cast doubt on a stage.
// Publishers repeat rumours and agreements late, so those never contradict a confirmation.
var contradictingStages = map[headline.Stage][]headline.Stage{
	headline.StageAgreed:    {headline.StageRumour, headline.StageNegotiating},
	headline.StageCancelled: {headline.StageNegotiating},
	headline.StageConfirmed: {headline.StageNegotiating, headline.StageCancelled},
}

// reportsOtherDeal reports whether the article's stage may belong to a deal other than the cluster's.
// A departure is no deal. An agreement, collapse or confirmation must name the cluster's buyer,
// unless both are about a new contract.
func (cluster *state) reportsOtherDeal(article Article) bool {
	analysis := article.Analysis
	switch {
	case analysis.IsDeparture:
		return true
	case !cluster.hasBuyer() || cluster.sharesBuyer(analysis):
		return false
	case analysis.IsRenewal:
		return 2*cluster.renewalCount <= cluster.articleCount
	}
	return analysis.IsBuyerExplicit || stageRanks[analysis.Stage] >= stageRanks[headline.StageAgreed]
}

// deriveStage replays the credible reports among articles, which are ordered oldest first.
func deriveStage(articles []Article) (stage headline.Stage, articleID int64) {
	for index, article := range articles {
		reported := article.Analysis.Stage
		isRevived := stage == headline.StageCancelled && (reported == headline.StageNegotiating || reported == headline.StageAgreed)
		if (stageRanks[reported] > stageRanks[stage] || isRevived) && isCredible(articles, index) {
			stage, articleID = reported, article.ID
		}
	}
	return stage, articleID
}

// isCredible reports whether a second source gives the stage of articles[index], or fewer than two other sources
// have since contradicted it.
func isCredible(articles []Article, index int) bool {
	report := articles[index]
	isCorroborated := slices.ContainsFunc(articles, func(other Article) bool {
		return other.SourceID != report.SourceID && other.Analysis.Stage == report.Analysis.Stage
	})
	if isCorroborated {
		return true
	}
	var contradictingSourceIDs []string
	for _, later := range articles[index+1:] {
		if later.SourceID != report.SourceID && slices.Contains(contradictingStages[report.Analysis.Stage], later.Analysis.Stage) {
			contradictingSourceIDs = appendDistinct(contradictingSourceIDs, later.SourceID)
		}
	}
	return len(contradictingSourceIDs) < minContradictingSourceCount
}
