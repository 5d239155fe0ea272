package ingest

import (
	"maps"
	"slices"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"swoop/internal/textfold"
)

// These limits keep a search vector within PostgreSQL's: 2 KB per lexeme and 1 MB in total.
const (
	maxSearchWordBytes = 100
	maxSearchWordCount = 5000
)

// setSearchVectors indexes each row under its person, its clubs and its enabled sources' titles.
func setSearchVectors(tx *gorm.DB, rows []clusterRow, articlesByClusterID map[int64][]*storedArticle) error {
	searchTextByTopicID, err := loadTopicSearchTexts(tx, rows)
	if err != nil {
		return err
	}
	for index, row := range rows {
		var texts []string
		if row.PersonName != nil {
			texts = append(texts, *row.PersonName)
		}
		for _, topicID := range row.TopicIDs {
			texts = append(texts, searchTextByTopicID[topicID])
		}
		for _, article := range articlesByClusterID[row.ID] {
			if article.isEnabled {
				texts = append(texts, article.title)
			}
		}
		rows[index].SearchVector = buildSearchVector(texts)
	}
	return nil
}

func loadTopicSearchTexts(tx *gorm.DB, rows []clusterRow) (map[string]string, error) {
	var topicIDs pq.StringArray
	for _, row := range rows {
		topicIDs = append(topicIDs, row.TopicIDs...)
	}
	var topics []struct{ ID, SearchText string }
	err := tx.Raw(`
		SELECT id, array_to_string(search_phrases, ' ') AS search_text
		FROM topics WHERE id = ANY(?) AND kind IN ('player', 'club')`, topicIDs).Scan(&topics).Error
	searchTextByTopicID := make(map[string]string, len(topics))
	for _, topic := range topics {
		searchTextByTopicID[topic.ID] = topic.SearchText
	}
	return searchTextByTopicID, err
}

// buildSearchVector returns a tsvector literal. The words hold only letters and digits, so they need no quoting.
func buildSearchVector(texts []string) string {
	words := map[string]bool{}
	for _, word := range textfold.SplitWords(strings.Join(texts, " ")) {
		if len(word) <= maxSearchWordBytes && len(words) < maxSearchWordCount {
			words[word] = true
		}
	}
	return strings.Join(slices.Collect(maps.Keys(words)), " ")
}
