package main

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"runtime"
	"slices"
	"strconv"
	"sync"

	"github.com/spf13/cobra"

	"swoop/internal/catalog"
	"swoop/internal/cluster"
	"swoop/internal/headline"
)

// predictionRecord is one output line of `swoop cluster`.
type predictionRecord struct {
	ID         string          `json:"id"`
	IsTransfer bool            `json:"is_transfer"`
	ClusterID  *string         `json:"cluster_id"`
	TopicIDs   []string        `json:"topic_ids"`
	Stage      *headline.Stage `json:"stage"`
}

func newClusterCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "cluster FILE",
		Short: "Filter and cluster the articles of a JSON Lines file, without a database",
		Long: `Each line of FILE has id, title, published_at (RFC 3339) and optionally source, language, description and url.
Articles are clustered in time order and printed in file order, as id, is_transfer, cluster_id, topic_ids and stage.
topic_ids and stage describe the article itself, not its cluster.`,
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return clusterFile(arguments[0], command.OutOrStdout())
		},
	}
}

func clusterFile(path string, output io.Writer) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	records, err := readArticleRecords(file)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	embedded, err := catalog.Load()
	if err != nil {
		return err
	}
	analyzer, err := headline.NewAnalyzer(embedded.Topics)
	if err != nil {
		return err
	}
	buffered := bufio.NewWriter(output)
	encoder := json.NewEncoder(buffered)
	for _, prediction := range clusterRecords(analyzer, records) {
		if err := encoder.Encode(prediction); err != nil {
			return err
		}
	}
	return buffered.Flush()
}

// analyzeRecords returns one analysis per record, computed on every CPU.
func analyzeRecords(analyzer *headline.Analyzer, records []articleRecord) []headline.Analysis {
	analyses := make([]headline.Analysis, len(records))
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for workerIndex := range workerCount {
		workers.Go(func() {
			for position := workerIndex; position < len(records); position += workerCount {
				record := records[position]
				analyses[position] = analyzer.Analyze(headline.Input{
					Title: record.Title, Description: record.Description, URL: record.URL, Language: record.Language,
				})
			}
		})
	}
	workers.Wait()
	return analyses
}

// clusterRecords returns one prediction per record, in the order of records.
func clusterRecords(analyzer *headline.Analyzer, records []articleRecord) []predictionRecord {
	predictions := make([]predictionRecord, len(records))
	var articles []*cluster.Article
	for position, analysis := range analyzeRecords(analyzer, records) {
		record := records[position]
		predictions[position] = predictionRecord{ID: record.ID, TopicIDs: []string{}}
		if analysis.IsCandidate() {
			articles = append(articles, &cluster.Article{
				ID: int64(position), SourceID: record.Source, PublishedAt: record.publicationTime, Analysis: analysis,
			})
		}
	}
	slices.SortStableFunc(articles, func(left, right *cluster.Article) int { return left.PublishedAt.Compare(right.PublishedAt) })

	index := cluster.NewIndex()
	var clusterCount int64
	for _, article := range articles {
		match := index.Match(*article)
		if !match.Analysis.IsTransfer {
			continue
		}
		if !match.IsFound {
			clusterCount++
			match.ClusterID = clusterCount
		}
		article.Analysis = match.Analysis
		index.Add(match.ClusterID, *article)

		prediction := &predictions[article.ID]
		prediction.IsTransfer = true
		prediction.ClusterID = new(strconv.FormatInt(match.ClusterID, 10))
		prediction.TopicIDs = cluster.Summarize([]cluster.Article{*article}).TopicIDs
		if article.Analysis.Stage != "" {
			prediction.Stage = &article.Analysis.Stage
		}
	}
	return predictions
}
