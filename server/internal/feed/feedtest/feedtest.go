// Package feedtest inserts clusters directly, for tests of the code that reads them.
package feedtest

import (
	"testing"
	"time"

	"github.com/lib/pq"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/cluster"
	"swoop/internal/textfold"
)

// Cluster describes a cluster with one article per source, all published at PublishedAt.
type Cluster struct {
	Title       string
	PublishedAt time.Time
	// SourceIDs is one source when empty.
	SourceIDs    []string
	TopicIDs     []string
	Stage        string
	PersonKey    string
	BuyerTopicID string
}

// CreateCluster inserts input with its missing sources and topics, and returns its id.
func CreateCluster(t testing.TB, db *gorm.DB, input Cluster) int64 {
	t.Helper()
	sourceIDs := pq.StringArray(input.SourceIDs)
	if len(sourceIDs) == 0 {
		sourceIDs = pq.StringArray{"the-touchline"}
	}
	values := map[string]any{
		"title":        input.Title,
		"words":        append(pq.StringArray{}, textfold.SplitWords(input.Title)...),
		"published_at": input.PublishedAt,
		"source_ids":   sourceIDs,
		"source_count": len(sourceIDs),
		"topic_ids":    append(pq.StringArray{}, input.TopicIDs...),
		"stage":        input.Stage,
		"person_key":   input.PersonKey,
		"buyer":        input.BuyerTopicID,
		"rank_score": cluster.ComputeRankScore(cluster.RankInput{
			ArticleCount: len(sourceIDs), SourceCount: len(sourceIDs), FirstSeen: input.PublishedAt,
		}),
	}
	var clusterID int64
	require.NoError(t, db.Raw(`
		WITH new_sources AS (
			INSERT INTO sources (id, name, domain, language)
			SELECT id, id, id || '.example', 'en' FROM unnest(CAST(@source_ids AS text[])) AS id ON CONFLICT DO NOTHING
		), new_topics AS (
			INSERT INTO topics (id, name, kind, search_phrases)
			SELECT id, id, 'club', ARRAY[id] FROM unnest(CAST(@topic_ids AS text[])) AS id ON CONFLICT DO NOTHING
		), new_cluster AS (
			INSERT INTO clusters (topic_ids, source_ids, article_count, first_seen, last_updated, rank_score,
				stage, person_key, buyer_topic_id, search_vector)
			VALUES (@topic_ids, @source_ids, @source_count, @published_at, @published_at, @rank_score,
				nullif(@stage, ''), nullif(@person_key, ''), nullif(@buyer, ''), array_to_tsvector(@words))
			RETURNING id, source_ids
		), new_articles AS (
			INSERT INTO articles (cluster_id, source_id, title, url, url_hash, published_at)
			SELECT id, source_id, @title, format('https://%s.example/%s', source_id, id), uuid_send(gen_random_uuid()), @published_at
			FROM new_cluster, unnest(source_ids) AS source_id
		)
		SELECT id FROM new_cluster`, values).Scan(&clusterID).Error)
	require.NoError(t, db.Exec(`
		UPDATE clusters SET article_ids = ARRAY(SELECT id FROM articles WHERE cluster_id = clusters.id ORDER BY id)
		WHERE id = ?`, clusterID).Error)
	return clusterID
}
