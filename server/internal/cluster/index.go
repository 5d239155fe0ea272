package cluster

import (
	"cmp"
	"slices"
	"strings"

	"swoop/internal/headline"
)

// minTitleSimilarity is the Jaccard index at which two titles report the same story.
const minTitleSimilarity = 0.5

// Index finds the cluster that an article belongs to. Its content depends only on the calls to Add,
// so adding the stored articles restores it. It is not safe for concurrent use.
type Index struct {
	clustersByID map[int64]*state
	// byTitleWord has every title. A title about a person can only match the far fewer titles
	// of the clusters in byName, and those in byTeaserWord, whose clusters had no person.
	byTitleWord  postingLists
	byTeaserWord postingLists
	// byName has one posting for the surname of each cluster's person, and one for the given name.
	byName postingLists
	// byDeal has a posting for each of listReportKeys of the articles that are not follow-ups.
	byDeal        postingLists
	indexedTitles map[clusterTitle]bool
}

type clusterTitle struct {
	clusterID int64
	words     string
}

// Match is the result of Index.Match.
type Match struct {
	// ClusterID is set if IsFound. Otherwise the article starts a cluster.
	ClusterID int64
	IsFound   bool
	// Analysis replaces the article's: earlier articles may supply its Person, or set IsTransfer for a follow-up.
	// If IsTransfer is false, discard the article.
	Analysis headline.Analysis
}

// NewIndex returns an Index without clusters.
func NewIndex() *Index {
	return &Index{
		clustersByID:  map[int64]*state{},
		byTitleWord:   postingLists{},
		byTeaserWord:  postingLists{},
		byName:        postingLists{},
		byDeal:        postingLists{},
		indexedTitles: map[clusterTitle]bool{},
	}
}

// Add records article as a member of the cluster clusterID, which it creates if necessary.
func (index *Index) Add(clusterID int64, article Article) {
	cluster := index.clustersByID[clusterID]
	if cluster == nil {
		cluster = &state{id: clusterID}
		index.clustersByID[clusterID] = cluster
	}
	previousPerson := cluster.person
	cluster.addArticle(article)
	added := &posting{publishedAt: article.PublishedAt.Unix(), cluster: cluster, titleWords: article.Analysis.TitleWords}
	if cluster.person.Surname != previousPerson.Surname {
		index.byName.insertPosting(cluster.person.Surname, added)
	}
	if cluster.person.GivenName != previousPerson.GivenName {
		index.byName.insertPosting(cluster.person.GivenName, added)
	}
	if !article.Analysis.IsFollowUp {
		for _, key := range listReportKeys(article.Analysis) {
			index.byDeal.insertPosting(key, added)
		}
	}
	// Syndicated copies repeat a title, and one posting per cluster is enough.
	if title := (clusterTitle{clusterID, strings.Join(added.titleWords, " ")}); !index.indexedTitles[title] {
		index.indexedTitles[title] = true
		cluster.titles = append(cluster.titles, added)
		for _, word := range added.titleWords {
			index.byTitleWord.insertPosting(word, added)
			if cluster.person.IsZero() {
				index.byTeaserWord.insertPosting(word, added)
			}
		}
	}
}

// Match applies the title rule and then the same-deal rule. It doesn't change the index.
func (index *Index) Match(article Article) Match {
	article.Analysis.Person = index.identifyPerson(article)
	if !article.Analysis.IsTransfer && !index.followsReport(article) {
		return Match{}
	}
	article.Analysis.IsTransfer = true
	cluster := index.matchByTitle(article)
	if cluster == nil {
		cluster = index.matchByDeal(article)
	}
	if cluster == nil {
		return Match{Analysis: article.Analysis}
	}
	return Match{ClusterID: cluster.id, IsFound: true, Analysis: article.Analysis}
}

// matchByTitle returns the cluster with the most similar title among those that share a topic
// and are not about a different person, or nil. The oldest wins a tie.
func (index *Index) matchByTitle(article Article) *state {
	var best *state
	maxSimilarity := minTitleSimilarity
	for _, list := range index.findTitleCandidates(article) {
		for _, candidate := range list {
			cluster := candidate.cluster
			if cluster.hasDifferentPerson(article.Analysis) || !cluster.sharesTopic(article.Analysis) {
				continue
			}
			similarity := computeJaccardIndex(article.Analysis.TitleWords, candidate.titleWords)
			isBetter := similarity > maxSimilarity || similarity == maxSimilarity && (best == nil || compareAge(cluster, best) < 0)
			if isBetter && cluster.acceptsArticle(article) {
				best, maxSimilarity = cluster, similarity
			}
		}
	}
	return best
}

// findTitleCandidates returns lists that together hold every title that matchByTitle may accept.
func (index *Index) findTitleCandidates(article Article) [][]*posting {
	analysis := article.Analysis
	if analysis.Person.IsZero() {
		return index.byTitleWord.findRarestLists(analysis.TitleWords, article.PublishedAt)
	}
	lists := index.byTeaserWord.findRarestLists(analysis.TitleWords, article.PublishedAt)
	for _, cluster := range index.findOpenClusters(analysis.Person.Surname, article) {
		lists = append(lists, cluster.titles)
	}
	return lists
}

// matchByDeal returns the largest cluster about the same person that has the article's buyer, or else no different
// buyer, or nil. The oldest wins a tie.
func (index *Index) matchByDeal(article Article) *state {
	analysis := article.Analysis
	clusters := slices.DeleteFunc(index.findOpenClusters(analysis.Person.Surname, article), func(cluster *state) bool {
		return !cluster.hasSamePerson(analysis) || cluster.hasDifferentBuyer(analysis)
	})
	if len(clusters) == 0 {
		return nil
	}
	return clusters[max(slices.IndexFunc(clusters, func(cluster *state) bool { return cluster.sharesBuyer(analysis) }), 0)]
}

// findOpenClusters returns the clusters that accept article and whose person has the surname or given name, largest first.
func (index *Index) findOpenClusters(name string, article Article) []*state {
	var clusters []*state
	for _, candidate := range index.byName.findPostings(name, article.PublishedAt) {
		if candidate.cluster.acceptsArticle(article) {
			clusters = append(clusters, candidate.cluster)
		}
	}
	slices.SortFunc(clusters, func(left, right *state) int {
		return cmp.Or(right.articleCount-left.articleCount, compareAge(left, right))
	})
	return clusters
}

// compareAge orders clusters oldest first.
func compareAge(left, right *state) int {
	return cmp.Or(left.firstSeen.Compare(right.firstSeen), cmp.Compare(left.id, right.id))
}

// computeJaccardIndex requires sorted, non-empty lists of distinct words.
func computeJaccardIndex(left, right []string) float64 {
	totalCount, sharedCount := len(left)+len(right), 0
	for len(left) > 0 && len(right) > 0 {
		switch order := strings.Compare(left[0], right[0]); {
		case order < 0:
			left = left[1:]
		case order > 0:
			right = right[1:]
		default:
			left, right, sharedCount = left[1:], right[1:], sharedCount+1
		}
	}
	return float64(sharedCount) / float64(totalCount-sharedCount)
}
