package ingest

import (
	"fmt"
	"testing"
	"time"

	"github.com/lib/pq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"swoop/internal/catalogstore"
	"swoop/internal/cluster"
	"swoop/internal/feed"
	"swoop/internal/headline"
)

func TestPollMergesThreeSourcesIntoOneRankedCluster(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, 10*time.Hour))
	f.beta.serveItems(f.buildItem(varelaAgreedTitle, 2*time.Hour))
	f.gamma.serveItems(f.buildItem(varelaConfirmedTitle, time.Hour))

	f.runPoll()

	actual := f.getOnlyCluster()
	assert.ElementsMatch(t, []string{"alpha", "beta", "gamma"}, actual.SourceIDs)
	assert.Equal(t, pq.StringArray{"tiago-varela", "arsenal", "premier-league"}, actual.TopicIDs)
	assert.InDelta(t, 2*2+1.5*3-0.15*10, cluster.ComputeImportance(actual.RankScore, f.clock.Now()), 1e-6)
}

func TestPollStoresStageAndFee(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaAgreedTitle, time.Hour))

	f.runPoll()

	actual := f.getOnlyCluster()
	assert.Equal(t, new(headline.StageAgreed), actual.Stage)
	assert.Equal(t, &f.listArticles()[0].ID, actual.StageArticleID)
	assert.Equal(t, []cluster.SourceFee{{SourceID: "alpha", Fee: headline.Fee{Amount: 58_000_000, Currency: "GBP"}}}, actual.Fees)
}

func TestPollOrdersSourcesByTimeAndArticlesByRank(t *testing.T) {
	f := newFixture(t)
	f.beta.serveItems(f.buildItem(varelaTalksTitle, 2*time.Hour))
	f.alpha.serveItems(f.buildItem(varelaAgreedTitle, time.Hour))

	f.runPoll()

	actual := f.getOnlyCluster()
	assert.Equal(t, pq.StringArray{"beta", "alpha"}, actual.SourceIDs)
	assert.Equal(t, pq.Int64Array{2, 1}, actual.ArticleIDs)
}

func TestPollIndexesTitleWordsAndClubAliasesForSearch(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem("Arsenal sign Tiago Varela", time.Hour))

	f.runPoll()

	assert.Equal(t, "'arsenal' 'gunners' 'sign' 'tiago' 'varela'", f.getOnlyCluster().SearchVector)
}

func TestPollJoinsStoredClusterWithin72Hours(t *testing.T) {
	for name, testCase := range map[string]struct {
		secondAge            time.Duration
		expectedClusterCount int
	}{
		"71 hours later":   {29 * time.Hour, 1},
		"73 hours later":   {27 * time.Hour, 2},
		"71 hours earlier": {171 * time.Hour, 1},
		"73 hours earlier": {173 * time.Hour, 2},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.alpha.serveItems(f.buildItem(varelaTalksTitle, 100*time.Hour))
			f.runPoll()
			f.beta.serveItems(f.buildItem(varelaAgreedTitle, testCase.secondAge))

			require.NoError(t, f.newReplica().Poll(t.Context()))

			assert.Len(t, f.listClusters(), testCase.expectedClusterCount)
		})
	}
}

func TestPollMergesArticlesAcrossPeriodBoundary(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(
		f.buildItem(ferranteTitle, cluster.MaxIdleTime+2*time.Hour),
		f.buildItem(varelaTalksTitle, 3*time.Hour),
		f.buildItem(varelaAgreedTitle, time.Hour),
	)

	f.runPoll()

	assert.Len(t, f.listClusters(), 2)
}

func TestPollKeepsCommunityCountsAndNotifiedFlag(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.runPoll()
	f.executeSQL("UPDATE clusters SET comment_count = 7, tag_count = 3, notified = true")
	f.beta.serveItems(f.buildItem(varelaAgreedTitle, 0))

	f.runPoll()

	var actual string
	require.NoError(t, f.db.Raw("SELECT (article_count, comment_count, tag_count, notified)::text FROM clusters").Scan(&actual).Error)
	assert.Equal(t, "(2,7,3,t)", actual)
}

func TestPollDropsOtherSportsAndMatchReports(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(
		formatItem("Surrey sign fast bowler on two-year contract", "https://news.example/cricket/surrey-sign-bowler", ""),
		f.buildItem("Arsenal 2-1 Chelsea: match report and player ratings", time.Hour),
	)

	f.runPoll()

	assert.Empty(t, f.listArticles())
}

func TestPollStoresFollowUpOnlyAfterReportOfItsDeal(t *testing.T) {
	f := newFixture(t)
	followUp := f.buildItem("Why Arsenal love Tiago Varela", 0)
	f.alpha.serveItems(followUp)
	f.runPoll()
	require.Empty(t, f.listArticles())
	f.alpha.serveItems(followUp, f.buildItem(varelaTalksTitle, time.Hour))

	f.runPoll()

	assert.Equal(t, 2, f.getOnlyCluster().ArticleCount)
}

func TestPollSkipsItemOlderThanHistoryWindow(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, feed.HistoryWindow+time.Hour))

	f.runPoll()

	assert.Empty(t, f.listArticles())
}

func TestPollStoresOneArticleForSpellingsOfOneURL(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(formatItem(varelaTalksTitle, "https://news.example/a?utm_source=alpha", ""))
	f.beta.serveItems(formatItem(varelaTalksTitle, "http://news.example/a#beta", ""))

	f.runPoll()

	assert.Len(t, f.listArticles(), 1)
}

func TestPollKeepsFirstFetchTimeOfUndatedItem(t *testing.T) {
	f := newFixture(t)
	firstFetchTime := f.clock.Now()
	f.alpha.serveItems(formatItem(varelaTalksTitle, "https://news.example/a", ""))
	f.runPoll()
	f.clock.Advance(time.Hour)
	f.alpha.serveItems(formatItem(varelaTalksTitle, "https://news.example/a", "today"))

	f.runPoll()

	assert.Equal(t, firstFetchTime, f.getOnlyCluster().LastUpdated)
}

func TestPollAppliesSourceTimeZone(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE sources SET time_zone = 'Europe/Rome'")
	f.alpha.serveItems(formatItem(varelaTalksTitle, "https://news.example/a", "2027-01-15 10:00:00"))

	f.runPoll()

	assert.Equal(t, "2027-01-15 09:00:00", f.listArticles()[0].PublishedAt.Format(time.DateTime))
}

func TestPollRecognizesPlayerAddedSinceLastPoll(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.runPoll()
	_, _, err := catalogstore.AddTopic(t.Context(), f.db, catalogstore.TopicInput{Name: "Matteo Ferrante"})
	require.NoError(t, err)
	f.alpha.serveItems(f.buildItem(ferranteTitle, 0))

	f.runPoll()

	assert.Contains(t, f.listClusters()[1].TopicIDs, "matteo-ferrante")
}

func TestPollingTheSameItemsAgainChangesNothing(t *testing.T) {
	f := newFixture(t)
	itemGenerator := rapid.Custom(func(t *rapid.T) string {
		title := rapid.SampledFrom([]string{varelaTalksTitle, varelaAgreedTitle, ferranteTitle, "Arsenal 2-1 Chelsea"}).Draw(t, "title")
		link := fmt.Sprintf("https://news.example/%d", rapid.IntRange(1, 12).Draw(t, "path"))
		age := time.Duration(rapid.IntRange(-5, 500).Draw(t, "ageHours")) * time.Hour
		return formatItem(title, link, f.clock.Now().Add(-age).Format(time.RFC3339))
	})
	rapid.Check(t, func(t *rapid.T) {
		f.executeSQL("DELETE FROM clusters; UPDATE source_feeds SET etag = '', last_modified = ''")
		f.alpha.serveItems(rapid.SliceOfN(itemGenerator, 1, 8).Draw(t, "alphaItems")...)
		f.beta.serveItems(rapid.SliceOfN(itemGenerator, 0, 8).Draw(t, "betaItems")...)
		f.runPoll()
		expectedArticles, expectedClusters := f.listArticles(), f.listClusters()
		f.executeSQL("UPDATE source_feeds SET etag = '', last_modified = ''")

		f.runPoll()

		assert.Equal(t, expectedArticles, f.listArticles())
		assert.Equal(t, expectedClusters, f.listClusters())
	})
}
