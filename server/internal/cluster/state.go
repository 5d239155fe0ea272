package cluster

import (
	"slices"
	"strings"
	"time"

	"swoop/internal/headline"
)

// MaxIdleTime is how long a cluster accepts articles after its newest one.
const MaxIdleTime = 72 * time.Hour

// The votes of one article for a cluster's buying club.
const (
	explicitBuyerVotes = 4
	possibleBuyerVotes = 1
	sellerVotes        = -1
)

// givenNamePrefixLength is how many letters of two given names must agree, so that "Alex" matches "Alexander".
const givenNamePrefixLength = 3

// Article is an analyzed article.
type Article struct {
	// ID is only copied to Summary.StageArticleID.
	ID          int64
	SourceID    string
	PublishedAt time.Time
	Analysis    headline.Analysis
}

// state is what a cluster's articles agree on. Index and Summarize both derive it with addArticle.
type state struct {
	id           int64
	articleCount int
	firstSeen    time.Time
	lastUpdated  time.Time
	isRoundup    bool
	renewalCount int
	person       headline.Person
	// fullNames counts the articles that give more than the person's surname.
	fullNames        tally[headline.Person]
	hasExplicitBuyer bool
	buyers           tally[string]
	clubs            tally[headline.Club]
	leagues          tally[string]
	// titles are the distinct titles. Only Index fills them.
	titles []*posting
}

func (cluster *state) addArticle(article Article) {
	analysis := article.Analysis
	if cluster.articleCount == 0 || article.PublishedAt.Before(cluster.firstSeen) {
		cluster.firstSeen = article.PublishedAt
	}
	if cluster.articleCount == 0 || article.PublishedAt.After(cluster.lastUpdated) {
		cluster.lastUpdated = article.PublishedAt
	}
	cluster.articleCount++
	cluster.isRoundup = analysis.IsRoundup
	if analysis.IsRenewal {
		cluster.renewalCount++
	}
	cluster.addPerson(analysis.Person)
	buyerVotes := possibleBuyerVotes
	if analysis.IsBuyerExplicit {
		buyerVotes, cluster.hasExplicitBuyer = explicitBuyerVotes, true
	}
	for _, clubID := range analysis.BuyerIDs {
		cluster.buyers.addVotes(clubID, buyerVotes)
	}
	for _, clubID := range analysis.SellerIDs {
		cluster.buyers.addVotes(clubID, sellerVotes)
	}
	for _, club := range analysis.Clubs {
		cluster.clubs.addVotes(club, 1)
	}
	for _, leagueID := range analysis.LeagueIDs {
		cluster.leagues.addVotes(leagueID, 1)
	}
}

func (cluster *state) addPerson(person headline.Person) {
	if person.GivenName != "" {
		cluster.fullNames.addVotes(person, 1)
		cluster.person, _ = cluster.fullNames.findLeader()
	} else if cluster.person.IsZero() || len(cluster.fullNames) == 0 && cluster.person.TopicID == "" && person.TopicID != "" {
		cluster.person = person
	}
}

// acceptsArticle reports whether the cluster is open at the article's time and is of the article's kind.
func (cluster *state) acceptsArticle(article Article) bool {
	publishedAt := article.PublishedAt
	return cluster.isRoundup == article.Analysis.IsRoundup &&
		publishedAt.Sub(cluster.lastUpdated) < MaxIdleTime && cluster.firstSeen.Sub(publishedAt) < MaxIdleTime &&
		publishedAt.Sub(cluster.firstSeen) < FeedWindow && cluster.lastUpdated.Sub(publishedAt) < FeedWindow
}

func (cluster *state) hasDifferentPerson(analysis headline.Analysis) bool {
	return !cluster.person.IsZero() && !analysis.Person.IsZero() && !cluster.hasSamePerson(analysis)
}

// hasSamePerson compares topics, else full names. A bare surname also needs a club in common, if both sides name any.
func (cluster *state) hasSamePerson(analysis headline.Analysis) bool {
	left, right := cluster.person, analysis.Person
	switch {
	case left.Surname != right.Surname:
		return false
	case left.TopicID != "" && right.TopicID != "":
		// Players with one full name can't be told apart without their clubs.
		return left.TopicID == right.TopicID || left.Name == right.Name && cluster.sharesClub(analysis)
	case left.GivenName != "" && right.GivenName != "":
		length := min(len(left.GivenName), len(right.GivenName), givenNamePrefixLength)
		return strings.HasPrefix(left.GivenName, right.GivenName[:length])
	}
	return len(cluster.buyers) == 0 || len(analysis.BuyerIDs)+len(analysis.SellerIDs) == 0 || cluster.sharesClub(analysis)
}

func (cluster *state) sharesClub(analysis headline.Analysis) bool {
	return slices.ContainsFunc(analysis.Clubs, func(club headline.Club) bool { return cluster.clubs.getVotes(club) > 0 }) ||
		cluster.sharesBuyer(analysis)
}

// sharesTopic ignores the leagues that are only derived from clubs.
func (cluster *state) sharesTopic(analysis headline.Analysis) bool {
	return cluster.sharesClub(analysis) ||
		!analysis.Person.IsZero() && cluster.hasSamePerson(analysis) ||
		slices.ContainsFunc(analysis.LeagueIDs, func(leagueID string) bool { return cluster.leagues.getVotes(leagueID) > 0 })
}

func (cluster *state) hasBuyer() bool {
	_, maxVotes := cluster.buyers.findLeader()
	return maxVotes > 0
}

// isMove reports whether the buyer is known not to be the person's own club, which any news of the person may name.
func (cluster *state) isMove() bool {
	return cluster.renewalCount == 0 && (cluster.hasExplicitBuyer || len(cluster.buyers) > 1)
}

// isBuyer reports whether clubID has the most votes as the buyer, alone or in a tie.
func (cluster *state) isBuyer(clubID string) bool {
	_, maxVotes := cluster.buyers.findLeader()
	return maxVotes > 0 && cluster.buyers.getVotes(clubID) == maxVotes
}

// sharesBuyer reports whether one of the article's buyers is the cluster's.
func (cluster *state) sharesBuyer(analysis headline.Analysis) bool {
	return slices.ContainsFunc(analysis.BuyerIDs, cluster.isBuyer)
}

// namesOtherBuyer reports whether the article names a buyer that the cluster doesn't know to be the seller.
func (cluster *state) namesOtherBuyer(analysis headline.Analysis) bool {
	return !cluster.sharesBuyer(analysis) &&
		slices.ContainsFunc(analysis.BuyerIDs, func(clubID string) bool { return cluster.buyers.getVotes(clubID) >= 0 })
}

// findClub returns the zero Club if no article has clubID among its Clubs.
func (cluster *state) findClub(clubID string) headline.Club {
	for _, entry := range cluster.clubs {
		if entry.key.ID == clubID {
			return entry.key
		}
	}
	return headline.Club{}
}

func (cluster *state) hasDifferentBuyer(analysis headline.Analysis) bool {
	switch {
	case cluster.sharesBuyer(analysis):
		return false
	case analysis.IsRenewal:
		// A new contract is with the person's own club, even if the article doesn't name it.
		return cluster.hasExplicitBuyer && cluster.renewalCount == 0
	case cluster.renewalCount == 0 && slices.ContainsFunc(analysis.SellerIDs, cluster.isBuyer):
		// One side has mistaken the person's own club for the buyer.
		return false
	case !analysis.IsBuyerExplicit && analysis.Stage == "" && len(analysis.BuyerIDs)+len(analysis.SellerIDs) == 1:
		// The only club of an article that reports no step of a deal is no evidence of a second buyer.
		return false
	}
	return cluster.hasBuyer() && cluster.namesOtherBuyer(analysis)
}
