package publishers

import (
	"encoding/json"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"swoop/internal/catalog"
	"swoop/internal/catalogstore"
)

type corpusRecord struct {
	Source      string    `json:"source"`
	Language    string    `json:"language"`
	Title       string    `json:"title"`
	Description string    `json:"description"`
	URL         string    `json:"url"`
	PublishedAt time.Time `json:"published_at"`
}

// loadCorpus serves the articles of a JSON-lines file under their own source names and URLs, with
// their times shifted so that the newest is published at start-up.
func (publishers *Publishers) loadCorpus(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return fmt.Errorf("replay corpus: %w", err)
	}
	defer file.Close()

	var newest time.Time
	for decoder := json.NewDecoder(file); decoder.More(); {
		recordNumber := len(publishers.articles) + 1
		var record corpusRecord
		if err := decoder.Decode(&record); err != nil {
			return fmt.Errorf("replay %s: record %d: %w", path, recordNumber, err)
		}
		sourceID := catalogstore.BuildID(record.Source)
		link, err := url.Parse(record.URL)
		if err != nil || sourceID == "" || record.PublishedAt.IsZero() {
			return fmt.Errorf("replay %s: record %d needs source, url and published_at", path, recordNumber)
		}
		if _, ok := publishers.findSource(sourceID); !ok {
			domain := strings.TrimPrefix(link.Hostname(), "www.")
			publishers.addSource(catalog.Source{ID: sourceID, Name: record.Source, Domain: domain, Language: record.Language}, false)
		}
		publishers.articles = append(publishers.articles, Article{
			SourceID: sourceID, Title: record.Title, Description: record.Description, URL: record.URL, PublishedAt: record.PublishedAt,
		})
		if record.PublishedAt.After(newest) {
			newest = record.PublishedAt
		}
	}
	for index, article := range publishers.articles {
		publishers.articles[index].PublishedAt = publishers.startedAt.Add(article.PublishedAt.Sub(newest))
	}
	return nil
}
