package headline

import (
	"slices"

	"swoop/internal/headline/phrase"
)

// maxNameTokenCount bounds a run of capitalized words that is read as one name.
const maxNameTokenCount = 5

// wordClass is how likely a word is to be part of a name, in ascending order.
type wordClass int

const (
	wordOrdinary wordClass = iota
	wordPossibleName
	wordName
)

// classifyWord judges tokens[0] by its capital where capitals are informative, and otherwise by the word lists.
func (article *article) classifyWord(field *field, tokens []phrase.Token) wordClass {
	if len(tokens) == 0 || !tokens[0].IsWord() {
		return wordOrdinary
	}
	token, names, vocabulary := tokens[0], article.names, article.vocabulary
	if !field.isCaseless && !token.IsCapitalized() || len(token.Text) < 2 || vocabulary.stopwords[token.Text] {
		return wordOrdinary
	}
	isKnownName := names.givenNames[token.Text] || names.peopleByName[token.Text] != nil
	hasNameCapital := field.capitalizesOnlyNames && !token.IsSentenceStart && !token.IsUpperCase()
	switch {
	case isKnownName && hasNameCapital:
		return wordName
	case vocabulary.isKeyword(token.Text):
		return wordOrdinary
	case vocabulary.commonWords[token.Text] && (isKnownName || hasNameCapital):
		return wordPossibleName
	case vocabulary.commonWords[token.Text]:
		return wordOrdinary
	case isKnownName || hasNameCapital:
		return wordName
	case token.IsUpperCase() && !field.isCaseless:
		return wordOrdinary
	case vocabulary.language == english && field.kind != fieldSlug:
		return wordName
	}
	return wordPossibleName
}

// readName reads a run of words that is no complete alias: a surname, or an unlisted person or club.
func (article *article) readName(field *field, tokens []phrase.Token) (*mention, int) {
	tokenCount, class := article.measureName(field, tokens)
	if tokenCount == 0 {
		return nil, 0
	}
	words := listWords(tokens[:tokenCount])
	people := article.names.findPeople(words)
	if len(people) == 0 && field.kind == fieldSlug && article.names.peopleByName[words[tokenCount-1]] != nil {
		// A slug puts unrelated surnames side by side.
		tokenCount, words, people = 1, words[:1], article.names.findPeople(words[:1])
	}
	if field.kind == fieldSlug && tokenCount == 1 && article.names.givenNames[words[0]] {
		class = wordPossibleName
	}
	if len(people) == 0 && class == wordName && article.startsWithClubAffix(tokens[tokenCount:]) {
		return article.newUnlistedClubMention(tokens[:tokenCount]), tokenCount + 1
	}
	hasGivenName := tokenCount > 1 && article.names.givenNames[words[0]]
	found := &mention{kind: entityPlayer, entities: people, isUncertain: class != wordName && !hasGivenName}
	if len(people) > 0 && !found.isUncertain {
		found.kind = people[0].kind
	}
	return found, tokenCount
}

// measureName returns the length of the name that starts tokens and the highest class among its words.
func (article *article) measureName(field *field, tokens []phrase.Token) (tokenCount int, class wordClass) {
	for index := 0; index < min(len(tokens), maxNameTokenCount); index++ {
		token := tokens[index]
		if index > 0 && token.IsSentenceStart {
			break
		}
		if article.isParticle(field, tokens, index) {
			continue
		}
		currentClass := article.classifyWord(field, tokens[index:])
		if index > 0 {
			currentClass = article.classifyContinuation(field, tokens, index)
		}
		if currentClass == wordOrdinary {
			break
		}
		tokenCount, class = index+1, max(class, currentClass)
		isJoinedToNext := index+1 < len(tokens) && tokens[index+1].IsJoined
		isSurname := article.names.peopleByName[token.Text] != nil && !field.capitalizesOnlyNames
		if (currentClass != wordName || isSurname) && !article.names.givenNames[token.Text] && !isJoinedToNext {
			break
		}
	}
	return tokenCount, class
}

// classifyContinuation judges tokens[index] as a further word of the name in tokens[:index].
func (article *article) classifyContinuation(field *field, tokens []phrase.Token, index int) wordClass {
	token, previous := tokens[index], tokens[index-1]
	followsGivenName := index == 1 && article.names.givenNames[previous.Text] && !field.isCaseless
	if node, tokenCount := article.names.findLongestAlias(tokens[index:]); node != nil {
		// A club or country can be a surname, but not after a word that is itself a surname.
		if followsGivenName && tokenCount == 1 && token.IsCapitalized() && article.names.peopleByName[previous.Text] == nil {
			return wordName
		}
		return wordOrdinary
	}
	class := article.classifyWord(field, tokens[index:])
	isCommonWord := article.vocabulary.commonWords[token.Text]
	switch {
	case followsGivenName && isCommonWord && token.IsCapitalized() && !token.IsUpperCase() &&
		(field.capitalizesOnlyNames || !article.vocabulary.isKeyword(token.Text)):
		return max(class, wordPossibleName)
	case field.isCaseless && isCommonWord && article.vocabulary.commonWords[previous.Text]:
		return wordOrdinary
	}
	return class
}

// isParticle reports whether tokens[index] is a word such as "van" that links the parts of a name.
func (article *article) isParticle(field *field, tokens []phrase.Token, index int) bool {
	token := tokens[index]
	if !article.names.particles[token.Text] {
		return false
	}
	// Where the particle is also a preposition or article, it needs a capital or a preceding given name.
	if article.vocabulary.stopwords[token.Text] {
		isElision := len(token.Text) == 1 && token.IsSentenceStart
		return token.IsCapitalized() && !isElision || index > 0 && article.names.givenNames[tokens[index-1].Text]
	}
	return true
}

func (article *article) startsWithClubAffix(tokens []phrase.Token) bool {
	if len(tokens) == 0 || !tokens[0].IsCapitalized() || tokens[0].IsSentenceStart {
		return false
	}
	_, aliasLength := article.names.findLongestAlias(tokens)
	return article.names.clubAffixes[tokens[0].Text] && aliasLength <= 1
}

func (article *article) newUnlistedClubMention(tokens []phrase.Token) *mention {
	return &mention{kind: entityClub, entities: []*entity{article.names.newUnlistedClub(listWords(tokens))}}
}

// containsWords reports whether name contains every one of words.
func containsWords(name, words []string) bool {
	return !slices.ContainsFunc(words, func(word string) bool { return !slices.Contains(name, word) })
}
