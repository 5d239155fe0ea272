package cluster

import "slices"

type tallyEntry[Key comparable] struct {
	key   Key
	votes int
}

// tally counts votes for a few keys and remembers the order in which they first appeared.
type tally[Key comparable] []tallyEntry[Key]

func (entries *tally[Key]) addVotes(key Key, votes int) {
	for index := range *entries {
		if (*entries)[index].key == key {
			(*entries)[index].votes += votes
			return
		}
	}
	*entries = append(*entries, tallyEntry[Key]{key, votes})
}

func (entries tally[Key]) getVotes(key Key) int {
	for _, entry := range entries {
		if entry.key == key {
			return entry.votes
		}
	}
	return 0
}

// findLeader returns the earliest key with the most votes, or the zero Key if none has a positive total.
func (entries tally[Key]) findLeader() (leader Key, maxVotes int) {
	for _, entry := range entries {
		if entry.votes > maxVotes {
			leader, maxVotes = entry.key, entry.votes
		}
	}
	return leader, maxVotes
}

// listKeys returns the keys with at least minVotes, most votes first.
func (entries tally[Key]) listKeys(minVotes int) []Key {
	var keys []Key
	byVotes := func(left, right tallyEntry[Key]) int { return right.votes - left.votes }
	for _, entry := range slices.SortedStableFunc(slices.Values(entries), byVotes) {
		if entry.votes >= minVotes {
			keys = append(keys, entry.key)
		}
	}
	return keys
}
