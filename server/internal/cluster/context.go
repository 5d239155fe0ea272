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
	keys := []string{report.Person.Key()}
	// A renewal's club is no key, since any news of the person may name it.
	if report.IsBuyerExplicit && !report.IsRenewal {
		keys = slices.Concat(keys, listPersonClubKeys(report), listClubPairKeys(report))
	}
	return keys
}

func listPersonClubKeys(analysis headline.Analysis) []string {
	var keys []string
	for _, buyerID := range analysis.BuyerIDs {
		keys = append(keys, analysis.Person.Surname+" to "+buyerID)
	}
	return keys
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
	keys, person := listPersonClubKeys(article.Analysis), article.Analysis.Person
	if article.Analysis.HasTransferHint || person.TopicID == "" && person.GivenName != "" {
		keys = append(keys, person.Key())
	}
	return len(index.findReports(keys, article)) > 0
}

// identifyPerson finds the person of a teaser: that of an open cluster with one of its possible surnames and
// clubs, or else the only person who was recently reported to move between its two clubs.
func (index *Index) identifyPerson(article Article) headline.Person {
	for _, surname := range article.Analysis.PossibleSurnames {
		for _, candidate := range index.bySurname.findPostings(surname, article.PublishedAt) {
			if candidate.cluster.acceptsArticle(article) && candidate.cluster.sharesClub(article.Analysis) {
				return candidate.cluster.person
			}
		}
	}
	reports := index.findReports(listClubPairKeys(article.Analysis), article)
	isAnotherDeal := func(report *posting) bool { return report.cluster != reports[0].cluster }
	if len(reports) == 0 || !article.Analysis.IsBuyerExplicit || slices.ContainsFunc(reports, isAnotherDeal) {
		return headline.Person{}
	}
	return reports[0].cluster.person
}
