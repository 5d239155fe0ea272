package ingest

import (
	"context"
	"fmt"
	"sort"
	"time"

	"gorm.io/gorm"

	"swoop/internal/catalogstore"
	"swoop/internal/cluster"
	"swoop/internal/headline"
)

// storeArticles stores the new transfer news among candidates, which are in publication order, and
// updates their clusters, all in one transaction.
func storeArticles(ctx context.Context, db *gorm.DB, candidates []*candidate) error {
	return updateClusters(ctx, db, func(tx *gorm.DB) (bool, error) {
		newCandidates, err := removeStoredCandidates(tx, candidates)
		if err != nil || len(newCandidates) == 0 {
			return false, err
		}
		analyzer, err := loadAnalyzer(ctx, tx)
		if err != nil {
			return false, err
		}
		storedCount := 0
		for _, periodCandidates := range splitByPeriod(selectTransferCandidates(analyzer, newCandidates), cluster.MaxIdleTime) {
			rows, err := assignClusters(tx, periodCandidates)
			if err != nil {
				return false, err
			}
			if err := insertArticles(tx, rows); err != nil {
				return false, err
			}
			storedCount += len(rows)
		}
		return storedCount > 0, nil
	})
}

// loadAnalyzer reads the topics on every call, so that an operator's addition needs no restart.
func loadAnalyzer(ctx context.Context, tx *gorm.DB) (*headline.Analyzer, error) {
	topics, err := catalogstore.ListTopics(ctx, tx)
	if err != nil {
		return nil, err
	}
	return headline.NewAnalyzer(topics)
}

// splitByPeriod returns consecutive groups that each span at most maxDuration. It bounds the size
// of the cluster index when a source feed lists months of articles.
func splitByPeriod(candidates []*candidate, maxDuration time.Duration) [][]*candidate {
	var groups [][]*candidate
	for len(candidates) > 0 {
		end := candidates[0].PublishedAt.Add(maxDuration)
		count := sort.Search(len(candidates), func(index int) bool { return candidates[index].PublishedAt.After(end) })
		groups, candidates = append(groups, candidates[:count]), candidates[count:]
	}
	return groups
}

// assignClusters returns a row per candidate, except for a follow-up without an earlier report of its deal.
func assignClusters(tx *gorm.DB, candidates []*candidate) ([]articleRow, error) {
	clusterIndex, err := loadClusterIndex(tx, candidates[0].PublishedAt, candidates[len(candidates)-1].PublishedAt)
	if err != nil {
		return nil, fmt.Errorf("load open clusters: %w", err)
	}
	// One query reserves a cluster id per candidate. A candidate that joins a cluster discards its own.
	var reservedIDs []int64
	if err := tx.Raw("SELECT nextval('clusters_id_seq') FROM generate_series(1, ?)", len(candidates)).Scan(&reservedIDs).Error; err != nil {
		return nil, fmt.Errorf("reserve %d cluster ids: %w", len(candidates), err)
	}
	rows := make([]articleRow, 0, len(candidates))
	for index, candidate := range candidates {
		article := cluster.Article{SourceID: candidate.sourceFeed.SourceID, PublishedAt: candidate.PublishedAt, Analysis: candidate.analysis}
		match := clusterIndex.Match(article)
		if !match.Analysis.IsTransfer {
			continue
		}
		clusterID := reservedIDs[index]
		if match.IsFound {
			clusterID = match.ClusterID
		}
		article.Analysis = match.Analysis
		clusterIndex.Add(clusterID, article)
		rows = append(rows, newArticleRow(candidate, clusterID, match.Analysis))
	}
	return rows, nil
}

func insertArticles(tx *gorm.DB, rows []articleRow) error {
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert %d articles: %w", len(rows), err)
	}
	clusterIDs := make([]int64, len(rows))
	for index, row := range rows {
		clusterIDs[index] = row.ClusterID
	}
	return refreshClusters(tx, clusterIDs)
}
