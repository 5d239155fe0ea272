// Package publishers serves invented publishers' source feeds, article pages and images, so that
// development and tests run the real ingestion pipeline without contacting another host.
package publishers

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"swoop/internal/catalog"
	"swoop/internal/catalogstore"
)

var sourceNames = []string{
	"The Touchline", "Diario Balón", "Calcio Wire", "Mersey Post", "Le Mercato",
	"Fussball Heute", "Daily Whistle", "Transfer Ledger", "Northern Terrace", "Bancada Sul",
}

// Options configures Publishers.
type Options struct {
	// BaseURL is the absolute URL under which Handler is mounted, such as http://127.0.0.1:8080/publishers.
	BaseURL string
	Now     func() time.Time
	// LiveInterval is the time between new articles. Zero turns them off.
	LiveInterval time.Duration
	// ReplayPath, when not empty, names a JSON-lines corpus file that replaces the invented stories.
	ReplayPath string
}

// Article is one item of a stand-in source feed.
type Article struct {
	SourceID    string    `json:"sourceId"`
	Title       string    `json:"title"`
	Description string    `json:"description,omitempty"`
	PublishedAt time.Time `json:"publishedAt,omitzero"`
	ImageURL    string    `json:"imageUrl,omitempty"`
	URL         string    `json:"url,omitempty"`
}

// Publishers is safe for concurrent use.
type Publishers struct {
	options   Options
	startedAt time.Time
	catalog   catalog.Catalog
	content   content
	images    imageCache

	mutex    sync.RWMutex
	articles []Article
}

// New returns Publishers whose articles end at the current time.
func New(options Options) (*Publishers, error) {
	realCatalog, err := catalog.Load()
	if err != nil {
		return nil, err
	}
	options.BaseURL = strings.TrimRight(options.BaseURL, "/")
	publishers := &Publishers{options: options, startedAt: options.Now(), catalog: catalog.Catalog{Topics: realCatalog.Topics}}
	for _, name := range sourceNames {
		id := catalogstore.BuildID(name)
		publishers.addSource(catalog.Source{ID: id, Name: name, Domain: id + ".example", Language: "en"}, true)
	}
	if options.ReplayPath != "" {
		err = publishers.loadCorpus(options.ReplayPath)
	} else {
		err = publishers.loadStories()
	}
	return publishers, err
}

// Catalog returns the real topics with the invented players, and the stand-in sources only.
func (publishers *Publishers) Catalog() catalog.Catalog {
	return publishers.catalog
}

// Publish adds article to its source's feed, where the next poll finds it. PublishedAt defaults to
// the current time, and URL to a new page.
func (publishers *Publishers) Publish(article Article) (Article, error) {
	if _, ok := publishers.findSource(article.SourceID); !ok {
		return Article{}, fmt.Errorf("sourceId %q is not a stand-in source, such as %q", article.SourceID, publishers.catalog.Sources[0].ID)
	}
	if strings.TrimSpace(article.Title) == "" {
		return Article{}, errors.New("title is empty")
	}
	if article.PublishedAt.IsZero() {
		article.PublishedAt = publishers.options.Now()
	}
	article.URL = cmp.Or(article.URL, publishers.buildArticleURL(article.SourceID, uuid.NewString()))

	publishers.mutex.Lock()
	defer publishers.mutex.Unlock()
	publishers.articles = append(publishers.articles, article)
	return article, nil
}

// addSource gives source one feed. Every third source serves Atom, and the others RSS.
func (publishers *Publishers) addSource(source catalog.Source, isTransferOnly bool) {
	fileName := "rss.xml"
	if len(publishers.catalog.Sources)%3 == 2 {
		fileName = "atom.xml"
	}
	source.Feeds = []catalog.SourceFeed{{
		URL:            publishers.options.BaseURL + "/" + source.ID + "/feeds/" + fileName,
		IsTransferOnly: isTransferOnly,
	}}
	publishers.catalog.Sources = append(publishers.catalog.Sources, source)
}

func (publishers *Publishers) findSource(sourceID string) (catalog.Source, bool) {
	index := slices.IndexFunc(publishers.catalog.Sources, func(source catalog.Source) bool { return source.ID == sourceID })
	if index < 0 {
		return catalog.Source{}, false
	}
	return publishers.catalog.Sources[index], true
}

// findClub returns the club that has name as its id or as an alias.
func (publishers *Publishers) findClub(name string) (catalog.Topic, bool) {
	for _, topic := range publishers.catalog.Topics {
		if topic.Kind == catalog.TopicKindClub && (topic.ID == name || slices.Contains(topic.Aliases, name)) {
			return topic, true
		}
	}
	return catalog.Topic{}, false
}

// listArticles returns the articles of a source, newest first.
func (publishers *Publishers) listArticles(sourceID string) []Article {
	publishers.mutex.RLock()
	articles := slices.Concat(publishers.articles, publishers.listLiveArticles())
	publishers.mutex.RUnlock()

	articles = slices.DeleteFunc(articles, func(article Article) bool { return article.SourceID != sourceID })
	slices.SortStableFunc(articles, func(first, second Article) int { return first.PublishedAt.Compare(second.PublishedAt) })
	slices.Reverse(articles)
	return articles
}

func (publishers *Publishers) buildArticleURL(sourceID, slug string) string {
	return publishers.options.BaseURL + "/" + sourceID + "/articles/" + slug
}
