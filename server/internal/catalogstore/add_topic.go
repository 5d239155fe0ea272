package catalogstore

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"swoop/internal/catalog"
	"swoop/internal/textfold"
)

// customPopularityRank sorts an operator's player after the catalogue's.
const customPopularityRank = 100000

// TopicInput is an operator's player, or further aliases of a stored topic.
type TopicInput struct {
	// Name is a stored topic's id, name or alias, or else the name of a new player.
	Name string
	// ID, when not empty, selects the topic instead of Name. It distinguishes namesakes.
	ID      string
	Aliases []string
	// ClubID, Position and Country describe a new player, and must be empty for a stored topic.
	ClubID   string
	Position string
	Country  string
}

// AddTopic adds input.Aliases to the topic that input names, which it creates as a player when
// there is none. Articles that are already stored keep their topics.
func AddTopic(ctx context.Context, db *gorm.DB, input TopicInput) (topicID string, isCreated bool, err error) {
	aliases, err := normalizeAliases(input.Aliases)
	if err != nil {
		return "", false, err
	}
	err = updateCatalog(ctx, db, func(tx *gorm.DB) error {
		rows, err := findNamedTopics(tx, input)
		if err != nil {
			return err
		}
		if isCreated = len(rows) == 0; isCreated {
			player, err := buildPlayer(tx, input)
			if err != nil {
				return err
			}
			rows = []topicRow{newTopicRow(player)}
		} else if len(aliases) == 0 || input.ClubID+input.Position+input.Country != "" {
			return fmt.Errorf("topic %q exists: give only aliases to extend it, or a new id to add a namesake", rows[0].ID)
		}
		topicID = rows[0].ID
		rows[0].addCustomAliases(aliases)
		return upsertTopics(tx, rows)
	})
	return topicID, isCreated, err
}

// findNamedTopics returns at most one row, and an error when input is ambiguous.
func findNamedTopics(tx *gorm.DB, input TopicInput) ([]topicRow, error) {
	query := tx.Where("kind <> 'general'").Order("id")
	if input.ID != "" {
		query = query.Where("id = ?", input.ID)
	} else {
		query = query.Where("id = ? OR ? = ANY(search_phrases)", BuildID(input.Name), textfold.FoldPhrase(input.Name))
	}
	var rows []topicRow
	if err := query.Find(&rows).Error; err != nil {
		return nil, err
	}
	if len(rows) > 1 {
		topicIDs := make([]string, len(rows))
		for index, row := range rows {
			topicIDs[index] = row.ID
		}
		return nil, fmt.Errorf("name %q matches several topics: give one of the ids %s", input.Name, strings.Join(topicIDs, ", "))
	}
	return rows, nil
}

func buildPlayer(tx *gorm.DB, input TopicInput) (catalog.Topic, error) {
	player := catalog.Topic{
		ID:             cmp.Or(input.ID, BuildID(input.Name)),
		Name:           collapseSpaces(input.Name),
		Kind:           catalog.TopicKindPlayer,
		PopularityRank: customPopularityRank,
		Position:       strings.ToUpper(collapseSpaces(input.Position)),
		Country:        collapseSpaces(input.Country),
		ClubID:         BuildID(input.ClubID),
	}
	var clubCount int64
	err := tx.Model(&topicRow{}).Where("id = ? AND kind = ?", player.ClubID, catalog.TopicKindClub).Count(&clubCount).Error
	if err != nil {
		return catalog.Topic{}, err
	}
	if input.ClubID != "" && clubCount == 0 {
		return catalog.Topic{}, fmt.Errorf("club %q is not a club's id, such as real-madrid", input.ClubID)
	}
	return player, validatePlayer(player)
}
