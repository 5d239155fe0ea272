// Package catalog embeds the sources, leagues, clubs and players that ship with the server.
package catalog

// TopicKind is the value of topics.kind.
type TopicKind string

// The kinds of topic that the catalogue contains.
const (
	TopicKindLeague TopicKind = "league"
	TopicKindClub   TopicKind = "club"
	TopicKindPlayer TopicKind = "player"
)

// Catalog is the content of the embedded data files.
type Catalog struct {
	Sources []Source
	// Topics lists leagues, then clubs, then players, so a topic follows the topics that it references.
	Topics []Topic
}

// Source is a publisher.
type Source struct {
	ID       string `json:"id"`
	Name     string `json:"name"`
	Domain   string `json:"domain"`
	Language string `json:"language"`
	// TimeZone is the IANA zone of a publisher whose dates carry an incorrect zone abbreviation.
	TimeZone string       `json:"time_zone"`
	Feeds    []SourceFeed `json:"feeds"`
}

// SourceFeed is one RSS or Atom document of a source.
type SourceFeed struct {
	URL            string `json:"url"`
	IsTransferOnly bool   `json:"transfer_only"`
}

// Topic is a league, club or player. Fields that don't apply to its Kind are zero.
type Topic struct {
	ID   string    `json:"id"`
	Name string    `json:"name"`
	Kind TopicKind `json:"-"`
	// Aliases match on their own. A player also matches on Name and surname.
	Aliases []string `json:"aliases"`
	// AmbiguousAliases, such as "United", match only with supporting context.
	AmbiguousAliases []string `json:"ambiguous_aliases"`
	// PopularityRank ascends from 1 within a Kind.
	PopularityRank int      `json:"popularity_rank"`
	ShortName      string   `json:"short_name"`
	Code           string   `json:"code"`
	Colors         []string `json:"colors"`
	LeagueID       string   `json:"league_id"`
	// Country is a league's country or a player's nationality.
	Country  string `json:"country"`
	Position string `json:"-"`
	// ClubID is a player's last known club. It is often stale: use it only to disambiguate names.
	ClubID string `json:"-"`
}
