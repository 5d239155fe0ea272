package community

import (
	"crypto/sha256"
	"database/sql"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/textfold"
	"swoop/internal/topic"
)

// A phrase matches a topic's name or alias, or the surname of the cluster's player. An ambiguous
// phrase, such as "united", resolves to a topic of the cluster, or else to the most popular match.
const matchTopicSQL = `
	WITH cluster_topics AS (SELECT unnest(topic_ids) AS id FROM clusters WHERE id = @cluster)
	SELECT id FROM (
		SELECT id, popularity_rank FROM topics WHERE kind <> 'general' AND search_phrases && ARRAY[CAST(@phrase AS text)]
		UNION ALL
		SELECT id, popularity_rank FROM topics JOIN cluster_topics USING (id), unnest(search_phrases) AS search_phrase
		WHERE kind = 'player' AND search_phrase LIKE '% ' || @phrase
	) AS matches
	ORDER BY id IN (SELECT id FROM cluster_topics) DESC, popularity_rank, id
	LIMIT 1`

// TagInput names a tag's topic by exactly one of its id and free text.
type TagInput struct {
	TopicID string
	Text    string
}

// resolveTagTopic returns the id of the topic that input names, and creates a general topic for unmatched text.
func resolveTagTopic(tx *gorm.DB, clusterID int64, input TagInput) (string, error) {
	if input.TopicID == "" {
		return resolveTagText(tx, clusterID, input.Text)
	}
	if input.Text != "" {
		return "", apperror.NewFieldError("text", "Choose a topic or type a tag, not both")
	}
	topicsByID, err := topic.FindTopics(tx, []string{input.TopicID})
	if err == nil && len(topicsByID) == 0 {
		return "", apperror.NewFieldError("topicId", "This topic doesn't exist")
	}
	return input.TopicID, err
}

func resolveTagText(tx *gorm.DB, clusterID int64, text string) (string, error) {
	name, err := tagRule.parseText(strings.Join(strings.Fields(text), " "))
	if err != nil {
		return "", err
	}
	phrase := textfold.FoldPhrase(name)
	if phrase == "" {
		return "", apperror.NewFieldError("text", "Use at least one letter or number")
	}
	var topicID string
	if err := tx.Raw(matchTopicSQL, sql.Named("cluster", clusterID), sql.Named("phrase", phrase)).Scan(&topicID).Error; err != nil {
		return "", fmt.Errorf("match tag text to a topic: %w", err)
	}
	if topicID != "" {
		return topicID, nil
	}
	return createGeneralTopic(tx, name, phrase)
}

// createGeneralTopic derives the id from a hash, because a phrase in any script needs an ASCII id.
func createGeneralTopic(tx *gorm.DB, name, phrase string) (string, error) {
	phraseHash := sha256.Sum256([]byte(phrase))
	topicID := fmt.Sprintf("tag-%x", phraseHash[:12])
	err := tx.Exec(`
		INSERT INTO topics (id, name, kind, search_phrases) VALUES (?, ?, 'general', ARRAY[?])
		ON CONFLICT DO NOTHING`, topicID, name, phrase).Error
	if err != nil {
		return "", fmt.Errorf("insert general topic %s: %w", topicID, err)
	}
	return topicID, nil
}
