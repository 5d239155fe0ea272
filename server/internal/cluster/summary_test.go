package cluster_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"swoop/internal/cluster"
	"swoop/internal/headline"
)

const (
	rumourTitle      = "Arsenal linked with Brankovic"
	negotiatingTitle = "Arsenal in talks to sign Brankovic"
	agreedTitle      = "Arsenal agree fee for Brankovic"
	confirmedTitle   = "Arsenal sign Brankovic"
	cancelledTitle   = "Arsenal pull out of Brankovic deal"
)

func TestSummarizeDescribesDeal(t *testing.T) {
	articles := buildArticles(t, "Napoli reject Arsenal bid for Brankovic", agreedTitle)
	slices.Reverse(articles)

	assert.Equal(t, cluster.Summary{
		PersonKey:      "teo-brankovic",
		PersonName:     "Teo Branković",
		BuyerTopicID:   "arsenal",
		TopicIDs:       []string{"teo-brankovic", "arsenal", "napoli", "premier-league", "serie-a"},
		SourceIDs:      []string{"source-1", "source-2"},
		ArticleCount:   2,
		FirstSeen:      baseTime,
		LastUpdated:    baseTime.Add(time.Hour),
		Stage:          headline.StageAgreed,
		StageArticleID: 2,
	}, cluster.Summarize(articles))
}

func TestSummarizeUsesFullNameOfUnlistedPerson(t *testing.T) {
	articles := buildArticles(t, "Arsenal bid for Quillfeather", "Arsenal sign Ansel Quillfeather", "Quillfeather joins Arsenal")

	assert.Equal(t, "Ansel Quillfeather", cluster.Summarize(articles).PersonName)
}

func TestSummarizeKeepsBuyerDespiteStrayArticle(t *testing.T) {
	articles := buildArticles(t, rumourTitle, "Chelsea linked with Brankovic")

	assert.Equal(t, "arsenal", cluster.Summarize(articles).BuyerTopicID)
}

func TestSummarizeOmitsUnlistedBuyer(t *testing.T) {
	articles := buildArticles(t, "Arsenal winger Quillfeather joins Dunmorey Town")

	assert.Empty(t, cluster.Summarize(articles).BuyerTopicID)
}

func TestSummarizeIncludesClubNamedByQuarterOfArticles(t *testing.T) {
	articles := buildArticles(t, "Arsenal beat Chelsea to Brankovic", rumourTitle, rumourTitle, rumourTitle)

	assert.Contains(t, cluster.Summarize(articles).TopicIDs, "chelsea")
}

func TestSummarizeOmitsClubNamedInPassing(t *testing.T) {
	articles := buildArticles(t, "Arsenal beat Chelsea to Brankovic", rumourTitle, rumourTitle, rumourTitle, rumourTitle)

	assert.NotContains(t, cluster.Summarize(articles).TopicIDs, "chelsea")
}

func TestSummarizeDerivesStage(t *testing.T) {
	testCases := map[string]struct {
		titles            []string
		expectedStage     headline.Stage
		expectedArticleID int64
	}{
		"no report has a stage":        {[]string{"Inside the Brankovic transfer"}, "", 0},
		"first confirmation sets it":   {[]string{rumourTitle, agreedTitle, confirmedTitle, confirmedTitle}, headline.StageConfirmed, 3},
		"late rumours":                 {[]string{confirmedTitle, rumourTitle, rumourTitle}, headline.StageConfirmed, 1},
		"late reports of agreement":    {[]string{confirmedTitle, agreedTitle, agreedTitle}, headline.StageConfirmed, 1},
		"deal is called off":           {[]string{agreedTitle, cancelledTitle, rumourTitle}, headline.StageCancelled, 2},
		"talks resume":                 {[]string{cancelledTitle, negotiatingTitle}, headline.StageNegotiating, 2},
		"lone report is contradicted":  {[]string{confirmedTitle, negotiatingTitle, negotiatingTitle}, headline.StageNegotiating, 2},
		"corroborated report stands":   {[]string{agreedTitle, agreedTitle, negotiatingTitle, negotiatingTitle}, headline.StageAgreed, 1},
		"lone agreement, then rumours": {[]string{agreedTitle, rumourTitle, rumourTitle}, headline.StageRumour, 2},
		"sacking is no deal":           {[]string{"Fulham sack Quillfeather"}, "", 0},
		"exit before a move":           {[]string{negotiatingTitle, "Napoli confirm Brankovic exit as Arsenal wait"}, headline.StageNegotiating, 1},
		"appointment after a sacking":  {[]string{"Fulham appoint Hodgson after sacking Quillfeather"}, headline.StageConfirmed, 1},
		"collapse without the buyer":   {[]string{rumourTitle, "Agent recalls failed move for Brankovic"}, headline.StageRumour, 1},
		"another club signs him":       {[]string{rumourTitle, rumourTitle, "Chelsea sign Brankovic"}, headline.StageRumour, 1},
		"he signs a new contract":      {[]string{rumourTitle, "Brankovic signs new contract"}, headline.StageRumour, 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := cluster.Summarize(buildArticles(t, testCase.titles...))

			assert.Equal(t, testCase.expectedStage, actual.Stage)
			assert.Equal(t, testCase.expectedArticleID, actual.StageArticleID)
		})
	}
}
