package publishers

import (
	"fmt"
	"time"

	"swoop/internal/catalogstore"
)

const maxLiveArticleCount = 200

// liveStages are the stages of the consecutive articles about one live deal.
var liveStages = []string{"rumour", "negotiating", "negotiating", "agreed", "agreed", "confirmed", "confirmed"}

// listLiveArticles returns one article per LiveInterval since start-up. An article depends only on
// its interval's number since the Unix epoch, so a restart continues the sequence.
func (publishers *Publishers) listLiveArticles() []Article {
	interval, deals := publishers.options.LiveInterval, publishers.content.liveDeals
	if interval <= 0 || len(deals) == 0 {
		return nil
	}
	lastNumber := int(publishers.options.Now().UnixNano() / int64(interval))
	firstNumber := max(int(publishers.startedAt.UnixNano()/int64(interval)), lastNumber-maxLiveArticleCount) + 1

	var articles []Article
	for number := firstNumber; number <= lastNumber; number++ {
		dealIndex, reportIndex := number/len(liveStages), number%len(liveStages)
		deal := deals[dealIndex%len(deals)]
		deal.Stage = liveStages[reportIndex]
		article := publishers.buildReport(deal, dealIndex, reportIndex)
		article.PublishedAt = time.Unix(0, int64(number)*int64(interval))
		article.URL = publishers.buildArticleURL(article.SourceID, fmt.Sprintf("%s-%d", catalogstore.BuildID(article.Title), number))
		articles = append(articles, article)
	}
	return articles
}
