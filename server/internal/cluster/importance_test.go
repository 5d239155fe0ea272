package cluster_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"swoop/internal/cluster"
)

var baseTime = time.Date(2026, time.July, 1, 12, 0, 0, 0, time.UTC)

func TestComputeImportanceFollowsFormula(t *testing.T) {
	input := cluster.RankInput{ArticleCount: 7, SourceCount: 4, TagCount: 3, CommentCount: 7, FirstSeen: baseTime}

	actual := cluster.ComputeImportance(cluster.ComputeRankScore(input), baseTime.Add(10*time.Hour))

	assert.InDelta(t, 2*3+1.5*4+0.1*10-0.15*10, actual, 1e-6)
}

func TestComputeMinProminentRankScoreHasThresholdImportance(t *testing.T) {
	rankScore := cluster.ComputeMinProminentRankScore(baseTime)

	assert.InDelta(t, 8, cluster.ComputeImportance(rankScore, baseTime), 1e-6)
}

func TestIsProminentRequiresImportanceAndSources(t *testing.T) {
	testCases := map[string]struct {
		importance  float64
		sourceCount int
		expected    bool
	}{
		"both thresholds":    {8, 4, true},
		"importance too low": {7.99, 9, false},
		"too few sources":    {20, 3, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, cluster.IsProminent(testCase.importance, testCase.sourceCount))
		})
	}
}
