package cluster

import (
	"slices"

	"swoop/internal/headline"
)

// listReportKeys returns the keys by which later follow-ups and teasers find a report.
func listReportKeys(report headline.Analysis) []string {
	if report.Person.IsZero() {
		return nil
	}
	if !report.IsBuyerExplicit {
		return []string{report.Person.Surname}
	}
	return append(listClubPairKeys(report), report.Person.Surname)
}

func listClubPairKeys(analysis headline.Analysis) []string {
	var keys []string
	for _, buyerID := range analysis.BuyerIDs {
		for _, sellerID := range analysis.SellerIDs {
			keys = append(keys, buyerID+" from "+sellerID)
		}
	}
	return keys
}

// findReports returns the reports of the MaxIdleTime before article that have one of keys.
// Later reports don't count, so a discarded follow-up is discarded again at the next poll.
func (index *Index) findReports(keys []string, article Article) []*posting {
	for _, key := range keys {
		reports := index.byDeal.findPostingsBetween(key, article.PublishedAt.Add(-MaxIdleTime), article.PublishedAt)
		if len(reports) > 0 {
			return reports
		}
	}
	return nil
}

// followsReport reports whether a follow-up names the person and the buying club of a recent report.
// The person alone is enough with a transfer hint, or for an unlisted person, who is rarely in other news.
func (index *Index) followsReport(article Article) bool {
	analysis := article.Analysis
	isPersonEnough := analysis.HasTransferHint || analysis.Person.TopicID == "" && analysis.Person.GivenName != ""
	return slices.ContainsFunc(index.findReports([]string{analysis.Person.Surname}, article), func(report *posting) bool {
		cluster := report.cluster
		return cluster.hasSamePerson(analysis) && (isPersonEnough || cluster.isMove() && cluster.sharesBuyer(analysis))
	})
}

// identifyPerson returns the article's person, completed or supplied by an open cluster that shares a club with it.
// A teaser without a usable name is about the only person who was recently reported to move between its two clubs.
func (index *Index) identifyPerson(article Article) headline.Person {
	person, names := article.Analysis.Person, article.Analysis.PossibleSurnames
	if !person.IsZero() && person.GivenName == "" && person.TopicID == "" {
		names = []string{person.Surname}
	}
	for _, name := range names {
		for _, cluster := range index.findOpenClusters(name, article) {
			if cluster.sharesClub(article.Analysis) {
				return cluster.person
			}
		}
	}
	if !person.IsZero() || !article.Analysis.IsBuyerExplicit {
		return person
	}
	reports := index.findReports(listClubPairKeys(article.Analysis), article)
	isAnotherDeal := func(report *posting) bool { return report.cluster != reports[0].cluster }
	if len(reports) == 0 || slices.ContainsFunc(reports, isAnotherDeal) {
		return person
	}
	return reports[0].cluster.person
}
