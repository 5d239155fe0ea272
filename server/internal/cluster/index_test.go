package cluster_test

import (
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/cluster"
	"swoop/internal/headline"
	"swoop/internal/headline/headlinetest"
)

// discarded is the cluster id that assignClusters gives to an article that is not transfer news.
const discarded = 0

// buildArticles returns one article per title, each from its own source and an hour after the previous one.
func buildArticles(t testing.TB, titles ...string) []cluster.Article {
	t.Helper()
	articles := make([]cluster.Article, len(titles))
	for index, title := range titles {
		articles[index] = cluster.Article{
			ID:          int64(index + 1),
			SourceID:    fmt.Sprintf("source-%d", index+1),
			PublishedAt: baseTime.Add(time.Duration(index) * time.Hour),
			Analysis:    headlinetest.GetAnalyzer(t).Analyze(headline.Input{Title: title}),
		}
	}
	return articles
}

// assignClusters returns each article's cluster id, which is the ID of the cluster's first article.
func assignClusters(articles []cluster.Article) []int64 {
	index, clusterIDs := cluster.NewIndex(), make([]int64, len(articles))
	for position, article := range articles {
		match := index.Match(article)
		if !match.Analysis.IsTransfer {
			continue
		}
		if !match.IsFound {
			match.ClusterID = article.ID
		}
		article.Analysis, clusterIDs[position] = match.Analysis, match.ClusterID
		index.Add(match.ClusterID, article)
	}
	return clusterIDs
}

func TestMatchMergesOneStory(t *testing.T) {
	for name, titles := range map[string][]string{
		"same person and buyer":        {"Arsenal open talks for Teo Branković", "Napoli star Brankovic set for Gunners medical"},
		"unlisted person":              {"Arsenal bid for Ansel Quillfeather", "Quillfeather completes £20m move to Arsenal"},
		"second article has no buyer":  {"Arsenal bid for Brankovic", "Brankovic asks to leave Napoli"},
		"first article has no buyer":   {"Brankovic asks to leave Napoli", "Arsenal bid for Brankovic"},
		"presumed buyer is the seller": {"Fulham make Quillfeather transfer decision", "Arsenal bid for Fulham's Quillfeather"},
		"one of two listed buyers":     {"Inter and Juventus track Brankovic", "Inter submit opening offer for Napoli's Brankovic"},
		"teaser with both clubs":       {"Arsenal in talks with Napoli over Brankovic", "Gunners make £40m bid for Napoli striker"},
		"explicit buyer is the seller": {"Fulham decide not to sign Quillfeather permanently", "Arsenal bid for Fulham's Quillfeather"},
		"third club without a stage":   {"Arsenal bid for Brankovic", "What Torino earn from the Brankovic transfer"},
		"given name alone":             {"Arsenal bid for Ansel Quillfeather", "Arsenal hold fresh talks to sign Ansel"},
		"similar titles":               {"Arsenal plan quiet transfer window", "Arsenal plan a very quiet January transfer window"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []int64{1, 1}, assignClusters(buildArticles(t, titles...)))
		})
	}
}

func TestMatchSeparatesDifferentStories(t *testing.T) {
	for name, titles := range map[string][]string{
		"two people, similar titles":      {"Arsenal agree deal to sign Lille's Okonjo", "Arsenal agree deal to sign Lille's Quillfeather"},
		"two buyers":                      {"Arsenal bid for Brankovic", "Chelsea open talks to sign Brankovic"},
		"listed namesakes":                {"Arsenal bid for Samuel Okonjo", "Arsenal bid for Victor Okonjo"},
		"unlisted namesakes":              {"Arsenal bid for Ansel Quillfeather", "Arsenal bid for Bertil Quillfeather"},
		"surname with other clubs":        {"Arsenal bid for Quillfeather", "Quillfeather asks to leave Celtic"},
		"round-up and deal":               {"Arsenal bid for Brankovic", "Arsenal bid for Brankovic - gossip"},
		"move and new contract":           {"Arsenal bid for Brankovic", "Brankovic signs new contract"},
		"move and contract at the seller": {"Arsenal bid for Napoli's Brankovic", "Brankovic signs new Napoli contract"},
		"only a derived league":           {"Arsenal plan quiet transfer window", "Chelsea plan quiet transfer window"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []int64{1, 2}, assignClusters(buildArticles(t, titles...)))
		})
	}
}

func TestMatchMergesAcrossLanguages(t *testing.T) {
	articles := buildArticles(t, "Bayern Munich bid for Ansel Quillfeather", "")
	articles[1].Analysis = headlinetest.GetAnalyzer(t).Analyze(headline.Input{Title: "Quillfeather wechselt zum FC Bayern", Language: "de"})

	assert.Equal(t, []int64{1, 1}, assignClusters(articles))
}

func TestMatchJoinsLargestClusterWhenNoBuyerIsNamed(t *testing.T) {
	articles := buildArticles(t,
		"Arsenal bid for Brankovic", "Chelsea open talks to sign Brankovic", "Brankovic set for Chelsea medical",
		"Brankovic hands in transfer request")

	assert.Equal(t, []int64{1, 2, 2, 2}, assignClusters(articles))
}

func TestMatchPrefersClusterOfNamedClubToLargerCluster(t *testing.T) {
	articles := buildArticles(t,
		"Arsenal bid for Brankovic", "Chelsea open talks to sign Brankovic", "Brankovic set for Chelsea medical",
		"What the Brankovic transfer means for Arsenal")

	assert.Equal(t, []int64{1, 2, 2, 1}, assignClusters(articles))
}

func TestMatchIdentifiesSlugWordFromOpenCluster(t *testing.T) {
	articles := buildArticles(t, "Arsenal bid for Ansel Quillfeather", "")
	articles[1].Analysis = headlinetest.GetAnalyzer(t).Analyze(headline.Input{
		Title: "Gunners closing in on next signing", URL: "https://example.com/arsenal-quillfeather-latest",
	})

	assert.Equal(t, []int64{1, 1}, assignClusters(articles))
}

func TestMatchAcceptsFollowUpOnlyAfterReportOfItsDeal(t *testing.T) {
	const followUp = "Why Arsenal admire Brankovic"
	articles := buildArticles(t, followUp, "Arsenal bid for Brankovic", followUp, "Brankovic opens a restaurant")

	assert.Equal(t, []int64{discarded, 2, 2, discarded}, assignClusters(articles))
}

func TestMatchAppliesTimeLimits(t *testing.T) {
	testCases := map[string]struct {
		hours    []int
		expected []int64
	}{
		"idle for 71 hours":         {[]int{0, 71}, []int64{1, 1}},
		"idle for 72 hours":         {[]int{0, 72}, []int64{1, 2}},
		"older article arrives":     {[]int{71, 0}, []int64{1, 1}},
		"far older article arrives": {[]int{72, 0}, []int64{1, 2}},
		"cluster left the feed":     {[]int{0, 60, 120, 167, 168}, []int64{1, 1, 1, 1, 5}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			var articles []cluster.Article
			for index, hour := range testCase.hours {
				article := buildArticles(t, "Arsenal bid for Brankovic")[0]
				article.ID, article.PublishedAt = int64(index+1), baseTime.Add(time.Duration(hour)*time.Hour)
				articles = append(articles, article)
			}

			assert.Equal(t, testCase.expected, assignClusters(articles))
		})
	}
}

func TestAddRestoresIndexFromJSON(t *testing.T) {
	articles := buildArticles(t, "Arsenal bid for Ansel Quillfeather", "Quillfeather completes £20m move to Arsenal")
	encoded, err := json.Marshal(articles[0])
	require.NoError(t, err)
	var stored cluster.Article
	require.NoError(t, json.Unmarshal(encoded, &stored))
	index := cluster.NewIndex()

	index.Add(41, stored)

	assert.Equal(t, int64(41), index.Match(articles[1]).ClusterID)
}

// BenchmarkMatchAndAdd clusters articles that all fall within one FeedWindow, five to a deal.
func BenchmarkMatchAndAdd(b *testing.B) {
	clubs := []string{"Arsenal", "Chelsea", "Juventus", "Benfica", "Ajax", "Celtic", "Lyon"}
	formats := []string{"%s linked with %s", "%s open talks to sign %s", "%s submit bid for %s", "%s agree fee for %s", "%s sign %s"}
	for _, articleCount := range []int{10_000, 100_000} {
		titles := make([]string, articleCount)
		for index := range titles {
			dealIndex := index / len(formats)
			titles[index] = fmt.Sprintf(formats[index%len(formats)], clubs[dealIndex%len(clubs)], fmt.Sprintf("Quill%d", dealIndex))
		}
		articles := buildArticles(b, titles...)
		for index := range articles {
			articles[index].PublishedAt = baseTime.Add(cluster.FeedWindow / time.Duration(articleCount) * time.Duration(index))
		}
		b.Run(fmt.Sprint(articleCount), func(b *testing.B) {
			for b.Loop() {
				assignClusters(articles)
			}
		})
	}
}
