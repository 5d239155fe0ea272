package publishers

import (
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"swoop/internal/catalog"
	"swoop/internal/catalogstore"
)

//go:embed data
var dataFiles embed.FS

// reportInterval is the time between two sources' articles about one deal.
const reportInterval = 17 * time.Minute

var positionByRole = map[string]string{
	"goalkeeper": "GK", "defender": "DF", "full-back": "DF", "midfielder": "MF", "winger": "FW", "striker": "FW",
}

// deal is the move of an invented player between two real clubs, which it names by alias.
type deal struct {
	Player, Role, Country string
	Age                   int
	Seller, Buyer, Fee    string
	// SourceCount sources report the deal at Stage in the wordings of wordings.json, the last one MinutesAgo.
	Stage       string
	SourceCount int
	MinutesAgo  int
	HasImage    bool
}

// wording is a title and description with placeholders for a deal's fields.
type wording struct {
	Title, Description string
}

// featuredArticle is an individually written article.
type featuredArticle struct {
	Article
	MinutesAgo int
}

type content struct {
	deals            []deal
	liveDeals        []deal
	featuredArticles []featuredArticle
	wordingsByStage  map[string][]wording
}

func (publishers *Publishers) loadStories() error {
	content := &publishers.content
	err := errors.Join(
		readJSON("data/deals.json", &content.deals),
		readJSON("data/live_deals.json", &content.liveDeals),
		readJSON("data/featured_articles.json", &content.featuredArticles),
		readJSON("data/wordings.json", &content.wordingsByStage),
	)
	if err != nil {
		return err
	}
	for _, featured := range content.featuredArticles {
		publishers.addPastArticle(featured.Article, time.Duration(featured.MinutesAgo)*time.Minute)
	}
	for dealIndex, deal := range content.deals {
		for reportIndex := range deal.SourceCount {
			age := time.Duration(deal.MinutesAgo)*time.Minute + time.Duration(deal.SourceCount-1-reportIndex)*reportInterval
			publishers.addPastArticle(publishers.buildReport(deal, dealIndex, reportIndex), age)
		}
	}
	return publishers.addPlayers(slices.Concat(content.deals, content.liveDeals))
}

func readJSON[T any](path string, target *T) error {
	data, err := dataFiles.ReadFile(path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(data, target); err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	return nil
}

// addPastArticle derives the URL from the title, so that a restart serves the same URLs.
func (publishers *Publishers) addPastArticle(article Article, age time.Duration) {
	article.PublishedAt = publishers.startedAt.Add(-age)
	article.URL = publishers.buildArticleURL(article.SourceID, catalogstore.BuildID(article.Title))
	publishers.articles = append(publishers.articles, article)
}

// buildReport returns an article without URL and time. The two indexes vary its source and wording.
func (publishers *Publishers) buildReport(deal deal, dealIndex, reportIndex int) Article {
	wordings := publishers.content.wordingsByStage[deal.Stage]
	wording := wordings[(dealIndex+reportIndex)%len(wordings)]
	_, surname, _ := strings.Cut(deal.Player, " ")
	replacer := strings.NewReplacer(
		"{player}", deal.Player, "{surname}", surname, "{role}", deal.Role, "{age}", strconv.Itoa(deal.Age),
		"{seller}", deal.Seller, "{buyer}", deal.Buyer, "{fee}", deal.Fee,
	)
	article := Article{
		SourceID:    publishers.catalog.Sources[(3*dealIndex+reportIndex)%len(sourceNames)].ID,
		Title:       replacer.Replace(wording.Title),
		Description: replacer.Replace(wording.Description),
	}
	if buyer, ok := publishers.findClub(deal.Buyer); ok && deal.HasImage {
		article.ImageURL = publishers.options.BaseURL + "/" + article.SourceID + "/images/" + buyer.ID + ".jpg"
	}
	return article
}

func (publishers *Publishers) addPlayers(deals []deal) error {
	for index, deal := range deals {
		seller, ok := publishers.findClub(deal.Seller)
		if !ok {
			return fmt.Errorf("seller %q of %s is not a club's alias", deal.Seller, deal.Player)
		}
		publishers.catalog.Topics = append(publishers.catalog.Topics, catalog.Topic{
			ID:             catalogstore.BuildID(deal.Player),
			Name:           deal.Player,
			Kind:           catalog.TopicKindPlayer,
			PopularityRank: index + 1,
			Country:        deal.Country,
			Position:       positionByRole[deal.Role],
			ClubID:         seller.ID,
		})
	}
	return nil
}
