package headline

import (
	"cmp"
	"slices"
	"strings"

	"swoop/internal/catalog"
	"swoop/internal/headline/phrase"
)

// unlistedClubPrefix starts the id of a club that has no topic.
const unlistedClubPrefix = "unlisted:"

// givenNameVariantLength is how many initial letters a variant shares with a listed given name.
const givenNameVariantLength = 4

type entityKind int

const (
	entityPlayer entityKind = iota
	entityManager
	entityCommentator
	entityClub
	entityLeague
	// entityOther is a proper name of no interest, such as a country or a competition.
	entityOther
	entityFee
)

// entity is something with a known name.
type entity struct {
	kind  entityKind
	topic catalog.Topic
	// nameWords are the folded words of a person's name.
	nameWords []string
}

func (person *entity) getSurname() string {
	return person.nameWords[len(person.nameWords)-1]
}

// aliasNode is a node of a trie of aliases, keyed by word. Entities are ordered by popularity.
type aliasNode struct {
	children       map[string]*aliasNode
	entities       []*entity
	ambiguousClubs []*entity
}

// gazetteer indexes the topics and the names in data/names.txt.
type gazetteer struct {
	aliases aliasNode
	// peopleByName maps full names, aliases and surnames to people, most popular first.
	peopleByName map[string][]*entity
	givenNames   map[string]bool
	particles    map[string]bool
	clubAffixes  map[string]bool
}

func newGazetteer(topics []catalog.Topic) (*gazetteer, error) {
	sections, err := readSections("names")
	if err != nil {
		return nil, err
	}
	names := &gazetteer{
		peopleByName: map[string][]*entity{},
		givenNames:   buildWordSet(sections["given_names"]),
		particles:    buildWordSet(sections["particles"]),
		clubAffixes:  buildWordSet(sections["club_affixes"]),
	}
	byPopularity := func(left, right catalog.Topic) int {
		return cmp.Or(cmp.Compare(left.PopularityRank, right.PopularityRank), cmp.Compare(left.ID, right.ID))
	}
	for _, topic := range slices.SortedFunc(slices.Values(topics), byPopularity) {
		names.addTopic(topic)
	}
	for _, name := range splitNames(sections["managers"]) {
		names.addPerson(&entity{kind: entityManager, topic: catalog.Topic{Name: name}})
	}
	for _, name := range splitNames(sections["commentators"]) {
		names.addPerson(&entity{kind: entityCommentator, topic: catalog.Topic{Name: name}})
	}
	for _, name := range splitNames(sections["unlisted_clubs"]) {
		words := splitAlias(name)
		names.addAlias(words, names.newUnlistedClub(words))
	}
	for _, name := range splitNames(sections["other_names"]) {
		names.addAlias(splitAlias(name), &entity{kind: entityOther})
	}
	return names, nil
}

func (names *gazetteer) addTopic(topic catalog.Topic) {
	added := &entity{kind: entityPlayer, topic: topic}
	switch topic.Kind {
	case catalog.TopicKindPlayer:
		names.addPerson(added)
		return
	case catalog.TopicKindClub:
		added.kind = entityClub
	case catalog.TopicKindLeague:
		added.kind = entityLeague
	default:
		return
	}
	for _, alias := range topic.Aliases {
		names.addAlias(splitAlias(alias), added)
	}
	for _, alias := range topic.AmbiguousAliases {
		node := names.aliases.insertPath(splitAlias(alias))
		node.ambiguousClubs = append(node.ambiguousClubs, added)
	}
}

func (names *gazetteer) addPerson(person *entity) {
	person.nameWords = splitAlias(person.topic.Name)
	if len(person.nameWords) == 0 {
		return
	}
	for _, alias := range append([]string{person.topic.Name}, person.topic.Aliases...) {
		words := splitAlias(alias)
		// A one-word name stays out of the trie: it may be the given name of somebody else.
		if len(words) > 1 {
			names.addAlias(words, person)
			names.givenNames[words[0]] = !names.particles[words[0]]
		}
		for start := range words {
			key := strings.Join(words[start:], " ")
			if !slices.Contains(names.peopleByName[key], person) {
				names.peopleByName[key] = append(names.peopleByName[key], person)
			}
		}
	}
}

func (names *gazetteer) addAlias(words []string, added *entity) {
	node := names.aliases.insertPath(words)
	node.entities = append(node.entities, added)
}

// newUnlistedClub omits affixes from the id, so "Dunmore" and "Dunmore Town" are one club.
func (names *gazetteer) newUnlistedClub(words []string) *entity {
	words = slices.DeleteFunc(slices.Clone(words), func(word string) bool { return names.clubAffixes[word] })
	return &entity{kind: entityClub, topic: catalog.Topic{ID: unlistedClubPrefix + strings.Join(words, "-")}}
}

// findLongestAlias returns the node and token count of the longest alias that starts tokens, or nil.
func (names *gazetteer) findLongestAlias(tokens []phrase.Token) (longest *aliasNode, tokenCount int) {
	node := &names.aliases
	for index, token := range tokens {
		if index > 0 && token.Text == "." {
			continue
		}
		if node = node.children[token.Text]; node == nil {
			break
		}
		if len(node.entities)+len(node.ambiguousClubs) > 0 {
			longest, tokenCount = node, index+1
		}
	}
	return longest, tokenCount
}

// findPeople returns the bearers of a name. It accepts a shortened or misspelt given name: "Seba" for "Sebastiano".
func (names *gazetteer) findPeople(words []string) []*entity {
	if people := names.peopleByName[strings.Join(words, " ")]; people != nil || len(words) != 2 {
		return people
	}
	prefix := words[0][:min(len(words[0]), givenNameVariantLength)]
	return slices.DeleteFunc(slices.Clone(names.peopleByName[words[1]]), func(person *entity) bool {
		return len(prefix) < givenNameVariantLength || !strings.HasPrefix(person.nameWords[0], prefix)
	})
}

// hasWord reports whether word is a known surname or starts an alias.
func (names *gazetteer) hasWord(word string) bool {
	return names.aliases.children[word] != nil || names.peopleByName[word] != nil
}

func (node *aliasNode) insertPath(words []string) *aliasNode {
	for _, word := range words {
		if node.children == nil {
			node.children = map[string]*aliasNode{}
		}
		if node.children[word] == nil {
			node.children[word] = &aliasNode{}
		}
		node = node.children[word]
	}
	return node
}

func splitAlias(alias string) []string {
	return listWords(phrase.Tokenize(alias))
}

func listWords(tokens []phrase.Token) []string {
	words := make([]string, 0, len(tokens))
	for _, token := range tokens {
		if !token.IsPunctuation {
			words = append(words, token.Text)
		}
	}
	return words
}

func splitNames(lines []string) []string {
	return strings.Split(strings.Join(lines, ", "), ", ")
}
