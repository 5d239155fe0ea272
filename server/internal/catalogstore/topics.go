package catalogstore

import (
	"context"
	"fmt"
	"slices"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/catalog"
	"swoop/internal/textfold"
)

// topicRow stores an empty string as NULL in the columns tagged default:null.
type topicRow struct {
	ID               string
	Name             string
	Kind             catalog.TopicKind
	Aliases          pq.StringArray `gorm:"type:text[]"`
	AmbiguousAliases pq.StringArray `gorm:"type:text[]"`
	CustomAliases    pq.StringArray `gorm:"type:text[]"`
	SearchPhrases    pq.StringArray `gorm:"type:text[]"`
	PopularityRank   int
	ShortName        string         `gorm:"default:null"`
	Code             string         `gorm:"default:null"`
	Colors           pq.StringArray `gorm:"type:text[]"`
	LeagueID         string         `gorm:"default:null"`
	Country          string         `gorm:"default:null"`
	Position         string         `gorm:"default:null"`
	ClubID           string         `gorm:"default:null"`
}

func (topicRow) TableName() string { return "topics" }

// ListTopics returns the stored leagues, clubs and players, in the order of catalog.Catalog.Topics.
func ListTopics(ctx context.Context, db *gorm.DB) ([]catalog.Topic, error) {
	var rows []topicRow
	err := db.WithContext(ctx).Omit("search_phrases", "custom_aliases").Where("kind <> 'general'").
		Order("array_position('{league,club,player}', kind), popularity_rank, id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list topics: %w", err)
	}
	topics := make([]catalog.Topic, len(rows))
	for index, row := range rows {
		topics[index] = catalog.Topic{
			ID: row.ID, Name: row.Name, Kind: row.Kind, Aliases: row.Aliases, AmbiguousAliases: row.AmbiguousAliases,
			PopularityRank: row.PopularityRank, ShortName: row.ShortName, Code: row.Code, Colors: row.Colors, LeagueID: row.LeagueID,
			Country: row.Country, Position: row.Position, ClubID: row.ClubID,
		}
	}
	return topics, nil
}

func loadTopics(tx *gorm.DB, topics []catalog.Topic) error {
	var customizedRows []topicRow
	if err := tx.Select("id", "custom_aliases").Where("custom_aliases <> '{}'").Find(&customizedRows).Error; err != nil {
		return err
	}
	customAliasesByID := make(map[string][]string, len(customizedRows))
	for _, row := range customizedRows {
		customAliasesByID[row.ID] = row.CustomAliases
	}
	rows := make([]topicRow, len(topics))
	for index, topic := range topics {
		rows[index] = newTopicRow(topic)
		rows[index].addCustomAliases(customAliasesByID[topic.ID])
	}
	return upsertTopics(tx, rows)
}

func upsertTopics(tx *gorm.DB, rows []topicRow) error {
	upsert := buildUpsert("id", "name", "kind", "aliases", "ambiguous_aliases", "custom_aliases", "search_phrases",
		"popularity_rank", "short_name", "code", "colors", "league_id", "country", "position", "club_id")
	return tx.Clauses(upsert).Create(&rows).Error
}

func newTopicRow(topic catalog.Topic) topicRow {
	row := topicRow{
		ID: topic.ID, Name: topic.Name, Kind: topic.Kind, PopularityRank: topic.PopularityRank,
		ShortName: topic.ShortName, Code: topic.Code, Colors: topic.Colors, LeagueID: topic.LeagueID,
		Country: topic.Country, Position: topic.Position, ClubID: topic.ClubID,
		// A nil array would be stored as NULL.
		Aliases:          append(pq.StringArray{}, topic.Aliases...),
		AmbiguousAliases: append(pq.StringArray{}, topic.AmbiguousAliases...),
		CustomAliases:    pq.StringArray{},
	}
	for _, name := range slices.Concat([]string{topic.Name}, topic.Aliases, topic.AmbiguousAliases) {
		row.SearchPhrases = appendUnique(row.SearchPhrases, textfold.FoldPhrase(name))
	}
	return row
}

func (row *topicRow) addCustomAliases(aliases []string) {
	for _, alias := range aliases {
		row.Aliases = appendUnique(row.Aliases, alias)
		row.CustomAliases = appendUnique(row.CustomAliases, alias)
		row.SearchPhrases = appendUnique(row.SearchPhrases, textfold.FoldPhrase(alias))
	}
}

func appendUnique(values []string, value string) []string {
	if slices.Contains(values, value) {
		return values
	}
	return append(values, value)
}
