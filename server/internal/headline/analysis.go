// Package headline reads an article's title, description and URL and reports whom and what it is about.
// It performs no I/O. docs/clustering.md describes the rules.
package headline

import "strings"

// Input is the part of an article that the analysis reads.
type Input struct {
	Title       string
	Description string
	URL         string
	// Language is a BCP 47 tag. A language outside Languages is read as English.
	Language string
	// IsFromTransferFeed is true when the publisher files the article under transfers.
	IsFromTransferFeed bool
}

// Analysis is everything that clustering needs to know about an article. It is stored as JSON.
type Analysis struct {
	IsTransfer bool `json:"isTransfer"`
	// IsFollowUp marks an article whose title names a person but whose wording alone doesn't make it transfer news.
	// Clustering sets IsTransfer if an earlier article reported that person's deal.
	IsFollowUp bool `json:"isFollowUp,omitempty"`
	// HasTransferHint is true for a follow-up whose title has a word such as "future" or "exit".
	HasTransferHint bool `json:"hasTransferHint,omitempty"`
	// IsRenewal marks a new contract. The person's own club is then the buyer.
	IsRenewal bool `json:"isRenewal,omitempty"`
	// IsDeparture marks a sacking, resignation or release. Its Stage describes that event, which is not a deal.
	IsDeparture bool `json:"isDeparture,omitempty"`
	// IsRoundup marks gossip columns, live blogs and lists. They have no Person, Stage or Fee.
	IsRoundup bool `json:"isRoundup,omitempty"`
	// Person is the player or manager whose deal the article reports, or zero.
	Person Person `json:"person,omitzero"`
	// PossibleSurnames are unrecognized words of an article without a Person. An open cluster may identify one.
	PossibleSurnames []string `json:"possibleSurnames,omitempty"`
	// Clubs are the catalogue's clubs that the article is about.
	Clubs []Club `json:"clubs,omitempty"`
	// LeagueIDs are the leagues that the title names.
	LeagueIDs []string `json:"leagueIds,omitempty"`
	// IsBuyerExplicit is true when wording such as "joins" or "bid for" identifies the buying club.
	IsBuyerExplicit bool `json:"isBuyerExplicit,omitempty"`
	// BuyerIDs holds the explicit buyers, or else every club that may be the buyer, likeliest first.
	// Like SellerIDs, it may name clubs outside the catalogue, which Clubs omits.
	BuyerIDs  []string `json:"buyerIds,omitempty"`
	SellerIDs []string `json:"sellerIds,omitempty"`
	// TitleWords are the title's distinct folded words without stopwords, sorted.
	TitleWords []string `json:"titleWords,omitempty"`
	// Specificity adds 2 when the title names the Person and 1 more when it also names a buying club.
	Specificity int   `json:"specificity,omitempty"`
	Stage       Stage `json:"stage,omitempty"`
	Fee         *Fee  `json:"fee,omitempty"`
}

// IsCandidate reports whether clustering may accept the article.
func (analysis Analysis) IsCandidate() bool {
	return analysis.IsTransfer || analysis.IsFollowUp
}

// Person is a player or manager, who need not be in the catalogue.
type Person struct {
	// Name is the fullest known spelling, for display.
	Name string `json:"name"`
	// Surname is the folded last word of the name.
	Surname string `json:"surname"`
	// GivenName is the folded first word of the name, or empty when the article doesn't establish it.
	GivenName string `json:"givenName,omitempty"`
	TopicID   string `json:"topicId,omitempty"`
}

// IsZero reports whether the value names nobody.
func (person Person) IsZero() bool {
	return person.Surname == ""
}

// Key identifies the person across clusters.
func (person Person) Key() string {
	if person.TopicID != "" {
		return person.TopicID
	}
	return strings.TrimPrefix(person.GivenName+"-"+person.Surname, "-")
}

// Club is a club's topic id with that of its league, if the catalogue has the league.
type Club struct {
	ID       string `json:"id"`
	LeagueID string `json:"leagueId,omitempty"`
}

// Stage is how far a deal has progressed. The empty Stage means unknown.
type Stage string

// The stages of a deal.
const (
	StageRumour      Stage = "rumour"
	StageNegotiating Stage = "negotiating"
	StageAgreed      Stage = "agreed"
	StageConfirmed   Stage = "confirmed"
	StageCancelled   Stage = "cancelled"
)

// Fee is a reported transfer fee.
type Fee struct {
	// Amount is in whole units of Currency.
	Amount int64 `json:"amount"`
	// Currency is an ISO 4217 code.
	Currency string `json:"currency"`
}
