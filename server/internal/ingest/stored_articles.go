package ingest

import (
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/lib/pq"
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
	title        string
	isEnabled    bool
	analysisJSON []byte
}

// loadClusterIndex returns an index of the clusters that can accept an article published between start and end.
func loadClusterIndex(tx *gorm.DB, start, end time.Time) (*cluster.Index, error) {
	query := tx.Joins("JOIN clusters ON clusters.id = cluster_id").
		Where("last_updated >= ? AND first_seen <= ?", start.Add(-cluster.MaxIdleTime), end.Add(cluster.MaxIdleTime)).
		Order("articles.id")
	clusterIndex := cluster.NewIndex()
	err := visitArticles(query, func(article *storedArticle) { clusterIndex.Add(article.clusterID, article.Article) })
	return clusterIndex, err
}

// loadArticles returns each cluster's articles in publication order.
func loadArticles(tx *gorm.DB, clusterIDs pq.Int64Array) (map[int64][]*storedArticle, error) {
	query := tx.Where("cluster_id = ANY(?)", clusterIDs).Order("published_at, articles.id")
	articlesByClusterID := make(map[int64][]*storedArticle, len(clusterIDs))
	err := visitArticles(query, func(article *storedArticle) {
		articlesByClusterID[article.clusterID] = append(articlesByClusterID[article.clusterID], article)
	})
	return articlesByClusterID, err
}

// visitArticles calls visit with each article that query selects, in order.
func visitArticles(query *gorm.DB, visit func(article *storedArticle)) error {
	rows, err := query.Table("articles").Joins("JOIN sources ON sources.id = source_id").
		Select("articles.id, source_id, published_at, cluster_id, title, is_enabled, analysis").Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	// The next chunk is read and decoded while visit runs.
	chunks := make(chan []*storedArticle, 1)
	var reader errgroup.Group
	reader.Go(func() error { return readArticleChunks(rows, chunks) })
	for chunk := range chunks {
		for _, article := range chunk {
			visit(article)
		}
	}
	return errors.Join(reader.Wait(), rows.Err())
}

func readArticleChunks(rows *sql.Rows, chunks chan<- []*storedArticle) error {
	defer close(chunks)
	for {
		articles, err := scanArticleChunk(rows)
		if err != nil || len(articles) == 0 {
			return err
		}
		if err := decodeAnalyses(articles); err != nil {
			return err
		}
		chunks <- articles
	}
}

func scanArticleChunk(rows *sql.Rows) ([]*storedArticle, error) {
	var articles []*storedArticle
	for len(articles) < scanChunkSize && rows.Next() {
		article := &storedArticle{}
		err := rows.Scan(&article.ID, &article.SourceID, &article.PublishedAt,
			&article.clusterID, &article.title, &article.isEnabled, &article.analysisJSON)
		if err != nil {
			return nil, err
		}
		articles = append(articles, article)
	}
	return articles, nil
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
				article.analysisJSON = nil
			}
			return nil
		})
	}
	return group.Wait()
}
