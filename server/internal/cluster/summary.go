package cluster

import (
	"cmp"
	"slices"
	"time"

	"swoop/internal/headline"
)

// topicShareDivisor makes a club or league a topic when a quarter of the articles name it.
const topicShareDivisor = 4

// Summary is what a cluster's articles say together. Absent values are zero.
type Summary struct {
	// PersonKey and BuyerTopicID identify one deal across clusters.
	PersonKey    string
	PersonName   string
	BuyerTopicID string
	// TopicIDs lists the person, the buying club, the other clubs, then the leagues. It is never nil.
	TopicIDs []string
	// SourceIDs lists the distinct sources in the order of their first articles.
	SourceIDs    []string
	ArticleCount int
	FirstSeen    time.Time
	LastUpdated  time.Time
	Stage        headline.Stage
	// StageArticleID is the ID of the article that moved the cluster to Stage.
	StageArticleID int64
}

// Summarize derives a cluster's summary from its articles, given in any order.
func Summarize(articles []Article) Summary {
	articles = slices.SortedStableFunc(slices.Values(articles), func(left, right Article) int {
		return cmp.Or(left.PublishedAt.Compare(right.PublishedAt), cmp.Compare(left.ID, right.ID))
	})
	var cluster state
	sourceIDs := []string{}
	for _, article := range articles {
		cluster.addArticle(article)
		sourceIDs = appendDistinct(sourceIDs, article.SourceID)
	}
	stage, stageArticleID := deriveStage(slices.DeleteFunc(articles, cluster.reportsOtherDeal))
	return Summary{
		PersonKey:      cluster.person.Key(),
		PersonName:     cluster.person.Name,
		BuyerTopicID:   cluster.findBuyer().ID,
		TopicIDs:       cluster.listTopicIDs(),
		SourceIDs:      sourceIDs,
		ArticleCount:   cluster.articleCount,
		FirstSeen:      cluster.firstSeen,
		LastUpdated:    cluster.lastUpdated,
		Stage:          stage,
		StageArticleID: stageArticleID,
	}
}

// findBuyer returns the zero Club if the buyer is unknown or outside the catalogue.
func (cluster *state) findBuyer() headline.Club {
	buyerID, _ := cluster.buyers.findLeader()
	return cluster.findClub(buyerID)
}

func (cluster *state) listTopicIDs() []string {
	minVotes := (cluster.articleCount + topicShareDivisor - 1) / topicShareDivisor
	clubs := append([]headline.Club{cluster.findBuyer()}, cluster.clubs.listKeys(minVotes)...)
	topicIDs := appendDistinct([]string{}, cluster.person.TopicID)
	for _, club := range clubs {
		topicIDs = appendDistinct(topicIDs, club.ID)
	}
	for _, club := range clubs {
		topicIDs = appendDistinct(topicIDs, club.LeagueID)
	}
	for _, leagueID := range cluster.leagues.listKeys(minVotes) {
		topicIDs = appendDistinct(topicIDs, leagueID)
	}
	return topicIDs
}

// appendDistinct appends id unless it is empty or already present.
func appendDistinct(ids []string, id string) []string {
	if id == "" || slices.Contains(ids, id) {
		return ids
	}
	return append(ids, id)
}
