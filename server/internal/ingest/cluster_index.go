package ingest

import (
	"database/sql"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"swoop/internal/cluster"
)

const (
	// scanChunkSize bounds the number of encoded analyses in memory.
	scanChunkSize = 4096
	// decodeChunkSize is the number of analyses per goroutine.
	decodeChunkSize = 256
)

type storedArticle struct {
	cluster.Article
	clusterID    int64
	analysisJSON []byte
}

// loadClusterIndex returns an index of the clusters that can accept an article published between start and end.
func loadClusterIndex(tx *gorm.DB, start, end time.Time) (*cluster.Index, error) {
	rows, err := tx.Raw(`
		SELECT cluster_id, articles.id, source_id, published_at, analysis
		FROM articles JOIN clusters ON clusters.id = cluster_id
		WHERE last_updated >= ? AND first_seen <= ?
		ORDER BY articles.id`, start.Add(-cluster.MaxIdleTime), end.Add(cluster.MaxIdleTime)).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	clusterIndex := cluster.NewIndex()
	for {
		articles, err := scanArticleChunk(rows)
		if err != nil || len(articles) == 0 {
			return clusterIndex, err
		}
		if err := decodeAnalyses(articles); err != nil {
			return nil, err
		}
		for _, article := range articles {
			clusterIndex.Add(article.clusterID, article.Article)
		}
	}
}

func scanArticleChunk(rows *sql.Rows) ([]*storedArticle, error) {
	var articles []*storedArticle
	for len(articles) < scanChunkSize && rows.Next() {
		article := &storedArticle{}
		if err := rows.Scan(&article.clusterID, &article.ID, &article.SourceID, &article.PublishedAt, &article.analysisJSON); err != nil {
			return nil, err
		}
		articles = append(articles, article)
	}
	return articles, rows.Err()
}

// decodeAnalyses runs concurrently because JSON decoding is the largest cost of a poll.
func decodeAnalyses(articles []*storedArticle) error {
	var group errgroup.Group
	for chunk := range slices.Chunk(articles, decodeChunkSize) {
		group.Go(func() error {
			for _, article := range chunk {
				if err := json.Unmarshal(article.analysisJSON, &article.Analysis); err != nil {
					return fmt.Errorf("decode analysis of article %d: %w", article.ID, err)
				}
			}
			return nil
		})
	}
	return group.Wait()
}
