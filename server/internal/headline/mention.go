package headline

import (
	"slices"
	"strings"

	"swoop/internal/headline/phrase"
)

// placeholders are the token texts by which patterns refer to mentions.
var placeholders = map[entityKind]string{
	entityPlayer:      "{player}",
	entityManager:     "{manager}",
	entityCommentator: "{commentator}",
	entityClub:        "{club}",
	entityLeague:      "{league}",
	entityFee:         "{fee}",
}

// mention is one occurrence of a name or an amount of money in a field.
type mention struct {
	kind  entityKind
	field *field
	// index is the position of the mention's placeholder in field.tokens.
	index    int
	original string
	words    []string
	// hasGivenName is false for one word and for a compound surname: "De Wit", "Hart-Davies".
	hasGivenName bool
	// entities are what the words may refer to, most popular first. An unlisted person has none.
	entities []*entity
	// ambiguousClubs are the clubs that the words refer to only if the context agrees.
	ambiguousClubs []*entity
	// isUncertain marks words that may not be a name at all.
	isUncertain bool
	fee         Fee
}

func (mention *mention) hasLabel(label phrase.Label) bool {
	return mention.field.hasLabelAt(label, mention.index)
}

func (mention *mention) isPerson() bool {
	return mention.kind == entityPlayer || mention.kind == entityManager
}

func (mention *mention) isClub() bool {
	return mention.kind == entityClub
}

// tagMentions finds the field's mentions and replaces the tokens of each with one placeholder.
func (article *article) tagMentions(field *field) {
	tokens := field.tokens
	if article.vocabulary.language == german || article.vocabulary.language == english && field.kind == fieldSlug {
		tokens = article.splitGenitives(field, tokens)
	}
	// Tagging never adds tokens, so it can overwrite those that it has read.
	tagged := tokens[:0]
	for len(tokens) > 0 {
		found, tokenCount := article.readMention(field, tokens)
		tokenCount = max(tokenCount, 1)
		if found == nil {
			tagged = append(tagged, tokens[:tokenCount]...)
		} else {
			last := tokens[tokenCount-1]
			found.field, found.index, found.words = field, len(tagged), listWords(tokens[:tokenCount])
			found.original = field.text[tokens[0].Offset : last.Offset+len(last.Original)]
			found.hasGivenName = strings.Contains(found.original, " ") && !article.names.particles[tokens[0].Text]
			field.mentions = append(field.mentions, found)
			tagged = append(tagged, tokens[0])
		}
		tokens = tokens[tokenCount:]
	}
	field.tokens = tagged
	for _, found := range field.mentions {
		found.setKind(found.kind)
	}
}

func (mention *mention) setKind(kind entityKind) {
	mention.kind = kind
	if placeholder, hasPlaceholder := placeholders[kind]; hasPlaceholder {
		mention.field.tokens[mention.index].Text = placeholder
	}
}

// readMention returns the mention that starts tokens, if any, and the number of tokens read.
func (article *article) readMention(field *field, tokens []phrase.Token) (*mention, int) {
	if fee, tokenCount := article.vocabulary.readAmount(tokens); tokenCount > 0 {
		return &mention{kind: entityFee, fee: fee}, tokenCount
	}
	if found, tokenCount := article.readAlias(field, tokens); tokenCount > 0 {
		return found, tokenCount
	}
	// Without capitals or a dictionary, a surname can't be told from an ordinary word.
	if field.kind == fieldSlug && article.vocabulary.language != english {
		return nil, 0
	}
	return article.readName(field, tokens)
}

// readAlias returns a token count without a mention for a proper name of no interest.
func (article *article) readAlias(field *field, tokens []phrase.Token) (*mention, int) {
	node, tokenCount := article.names.findLongestAlias(tokens)
	if node == nil || !field.isCaseless && !slices.ContainsFunc(tokens[:tokenCount], phrase.Token.IsCapitalized) {
		return nil, 0
	}
	if len(node.entities) > 0 && node.entities[0].kind != entityOther {
		if !isListedClub(node.entities[0].topic.ID) && article.startsWithClubAffix(tokens[tokenCount:]) {
			tokenCount++
		}
		return &mention{kind: node.entities[0].kind, entities: node.entities}, tokenCount
	}
	// An ambiguous alias or a place can be a given name: "Milan Novak".
	if tokenCount == 1 && article.names.givenNames[tokens[0].Text] && article.classifyWord(field, tokens[1:]) == wordName &&
		!article.names.hasWord(tokens[1].Text) {
		return nil, 0
	}
	if len(node.ambiguousClubs) == 0 {
		if tokenCount == 1 && article.startsWithClubAffix(tokens[tokenCount:]) {
			return article.newUnlistedClubMention(tokens[:tokenCount]), tokenCount + 1
		}
		return nil, tokenCount
	}
	// An alias that is also among the other names ("Wednesday") is uncertain.
	return &mention{kind: entityOther, ambiguousClubs: node.ambiguousClubs, isUncertain: len(node.entities) > 0}, tokenCount
}

// splitGenitives rewrites a genitive without an apostrophe, as in German and in slugs, as a name and a possessive.
func (article *article) splitGenitives(field *field, tokens []phrase.Token) []phrase.Token {
	split := make([]phrase.Token, 0, len(tokens))
	for _, token := range tokens {
		stem, hasSuffix := strings.CutSuffix(token.Text, "s")
		if hasSuffix && (field.isCaseless || token.IsCapitalized()) && article.names.hasWord(stem) &&
			!article.names.hasWord(token.Text) && !article.vocabulary.commonWords[token.Text] && !article.vocabulary.isKeyword(token.Text) {
			token.Text, token.Original = stem, strings.TrimSuffix(token.Original, "s")
			split = append(split, token, phrase.Token{Text: phrase.Possessive, Offset: token.Offset + len(token.Original)})
		} else {
			split = append(split, token)
		}
	}
	return split
}
