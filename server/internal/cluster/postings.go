package cluster

import (
	"slices"
	"sort"
	"time"
)

// posting refers from a word to an article that contains it.
type posting struct {
	publishedAt int64
	cluster     *state
	titleWords  []string
}

// postingLists is an inverted index. Each list is ordered by time, so a lookup skips expired clusters.
type postingLists map[string][]*posting

func (lists postingLists) insertPosting(key string, inserted *posting) {
	list := lists[key]
	lists[key] = slices.Insert(list, countUntil(list, inserted.publishedAt), inserted)
}

// findPostings returns the postings of key within FeedWindow of instant, which include those of every open cluster.
func (lists postingLists) findPostings(key string, instant time.Time) []*posting {
	return lists.findPostingsBetween(key, instant.Add(-FeedWindow), instant.Add(FeedWindow))
}

// findPostingsBetween includes start and end.
func (lists postingLists) findPostingsBetween(key string, start, end time.Time) []*posting {
	list := lists[key]
	return list[countUntil(list, start.Unix()-1):countUntil(list, end.Unix())]
}

// findRarestLists returns the postings of the rarest of words. A similar title shares at least half of words,
// so it must appear in any selection of more than half of the lists.
func (lists postingLists) findRarestLists(words []string, instant time.Time) [][]*posting {
	found := make([][]*posting, len(words))
	for index, word := range words {
		found[index] = lists.findPostings(word, instant)
	}
	slices.SortFunc(found, func(left, right []*posting) int { return len(left) - len(right) })
	return found[:min(len(found), len(found)/2+1)]
}

// countUntil returns the number of postings published at or before unixSeconds.
func countUntil(list []*posting, unixSeconds int64) int {
	// Articles mostly arrive in time order, and each step of the search is a cache miss.
	if len(list) == 0 || list[len(list)-1].publishedAt <= unixSeconds {
		return len(list)
	}
	return sort.Search(len(list), func(index int) bool { return list[index].publishedAt > unixSeconds })
}
