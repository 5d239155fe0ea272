package catalog

import (
	"bytes"
	_ "embed"
	"encoding/csv"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
)

var (
	//go:embed data/sources.json
	sourcesJSON []byte
	//go:embed data/leagues.json
	leaguesJSON []byte
	//go:embed data/clubs.json
	clubsJSON []byte
	//go:embed data/players.csv
	playersCSV []byte
)

// Column indexes of data/players.csv.
const (
	playerIDColumn = iota
	playerNameColumn
	playerClubIDColumn
	playerPositionColumn
	playerNationalityColumn
	playerAliasesColumn
	playerColumnCount
)

// Load parses the embedded data files.
func Load() (Catalog, error) {
	var sources []Source
	if err := json.Unmarshal(sourcesJSON, &sources); err != nil {
		return Catalog{}, fmt.Errorf("parse sources.json: %w", err)
	}
	leagues, err := parseTopics(leaguesJSON, TopicKindLeague)
	if err != nil {
		return Catalog{}, fmt.Errorf("parse leagues.json: %w", err)
	}
	clubs, err := parseTopics(clubsJSON, TopicKindClub)
	if err != nil {
		return Catalog{}, fmt.Errorf("parse clubs.json: %w", err)
	}
	players, err := parsePlayers(playersCSV)
	if err != nil {
		return Catalog{}, fmt.Errorf("parse players.csv: %w", err)
	}
	return Catalog{Sources: sources, Topics: slices.Concat(leagues, clubs, players)}, nil
}

// parseTopics ranks a topic without a popularity_rank by its position in data.
func parseTopics(data []byte, kind TopicKind) ([]Topic, error) {
	var topics []Topic
	if err := json.Unmarshal(data, &topics); err != nil {
		return nil, err
	}
	for index := range topics {
		topics[index].Kind = kind
		if topics[index].PopularityRank == 0 {
			topics[index].PopularityRank = index + 1
		}
	}
	return topics, nil
}

func parsePlayers(data []byte) ([]Topic, error) {
	reader := csv.NewReader(bytes.NewReader(data))
	reader.FieldsPerRecord = playerColumnCount
	records, err := reader.ReadAll()
	if err != nil {
		return nil, err
	}
	players := make([]Topic, 0, len(records))
	for index, record := range records[1:] {
		player := Topic{
			ID:             record[playerIDColumn],
			Name:           record[playerNameColumn],
			Kind:           TopicKindPlayer,
			PopularityRank: index + 1,
			Country:        record[playerNationalityColumn],
			Position:       record[playerPositionColumn],
			ClubID:         record[playerClubIDColumn],
		}
		if aliases := record[playerAliasesColumn]; aliases != "" {
			player.Aliases = strings.Split(aliases, "|")
		}
		players = append(players, player)
	}
	return players, nil
}
