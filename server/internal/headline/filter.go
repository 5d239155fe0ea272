package headline

import (
	"slices"

	"swoop/internal/headline/phrase"
)

const (
	// minTransferPoints is the evidence at which an article is transfer news.
	minTransferPoints = 4
	// transferSectionPoints apply when the feed or a section of the URL is about transfers.
	transferSectionPoints = 4
	// dealPartiesPoints apply when the article has a subject and names a club.
	dealPartiesPoints = 1
	// noFootballPoints apply when any other article names no known club, league or person.
	noFootballPoints = -4
	// maxCountedMatches bounds how many matches of one label in one field add points.
	maxCountedMatches = 2
	// minRoundupPlayerCount is how many players in one sentence make the article a round-up.
	minRoundupPlayerCount = 3
)

// evidencePoints are the points per match of a label in the title, the description and the slug.
var evidencePoints = map[phrase.Label][fieldCount]int{
	labelTransfer:     {5, 2, 3},
	labelManagerJob:   {4, 1, 1},
	labelRenewal:      {4, 1, 1},
	labelTransferHint: {2, 1, 1},
	labelOtherNews:    {-3, -1, 0},
}

// classifyNews returns an Analysis with only the flags that say what kind of news the article is.
func (article *article) classifyNews(isFromTransferFeed bool) Analysis {
	title := article.fields[fieldTitle]
	switch {
	case title.hasLabel(labelExcluded) || article.sections.hasLabel(labelExcluded) || article.isAboutOtherSport():
		return Analysis{}
	case article.scoreTransferEvidence(isFromTransferFeed) >= minTransferPoints:
		return Analysis{IsTransfer: true, IsRoundup: article.isRoundup()}
	case article.hasSubjectInTitle() && !title.hasLabel(labelOtherNews) && !article.isRoundup():
		return Analysis{IsFollowUp: true, HasTransferHint: title.hasLabel(labelTransferHint)}
	}
	return Analysis{}
}

// isAboutOtherSport trusts the description and the slug only if the title names no football club.
func (article *article) isAboutOtherSport() bool {
	title := article.fields[fieldTitle]
	return title.hasLabel(labelOtherSport) || article.sections.hasLabel(labelOtherSport) ||
		article.hasLabel(labelOtherSport) && !slices.ContainsFunc(title.mentions, (*mention).isClub)
}

// hasLabel reports whether any field, or a section of the URL, has a match of label.
func (article *article) hasLabel(label phrase.Label) bool {
	return article.sections.hasLabel(label) || slices.ContainsFunc(article.fields[:], func(field *field) bool { return field.hasLabel(label) })
}

// scoreTransferEvidence weighs the wording for transfers against the wording for other news.
func (article *article) scoreTransferEvidence(isFromTransferFeed bool) int {
	points := 0
	for label, pointsByField := range evidencePoints {
		for _, field := range article.fields {
			points += pointsByField[field.kind] * min(field.countMatches(label), maxCountedMatches)
		}
	}
	hasKnownName := slices.ContainsFunc(article.mentions, func(current *mention) bool { return len(current.entities) > 0 })
	if isFromTransferFeed || article.sections.hasLabel(labelTransfer) {
		points += transferSectionPoints
	} else if !hasKnownName {
		points += noFootballPoints
	}
	if article.subject != nil && slices.ContainsFunc(article.mentions, (*mention).isClub) {
		points += dealPartiesPoints
	}
	return points
}

// isRoundup reports whether the article covers several stories.
func (article *article) isRoundup() bool {
	title := article.fields[fieldTitle]
	return title.hasLabel(labelRoundup) || title.hasLabel(labelGossip) || article.fields[fieldDescription].hasLabel(labelGossip) ||
		article.countPlayers(title, span{0, len(title.tokens)}) >= minRoundupPlayerCount ||
		article.hasListDescription()
}

// hasListDescription recognizes a gossip column: its description is one sentence that lists several players.
func (article *article) hasListDescription() bool {
	description := article.fields[fieldDescription]
	sentence := description.findSentence(0)
	return sentence.end == len(description.tokens)-1 && description.tokens[sentence.end].Text == "." &&
		len(description.splitClauses()) > 2 && article.countPlayers(description, sentence) >= minRoundupPlayerCount
}

func (article *article) countPlayers(field *field, tokens span) int {
	playerCount := 0
	for _, person := range article.people {
		isPlayer := (len(person.fullest.entities) > 0 || person.fullest.hasGivenName && person.hasLabel(labelSubject)) && !person.isStaff()
		if isPlayer && !person.isUncertain() && person.isPartyToDeal() && person.isNamedIn(field, tokens) {
			playerCount++
		}
	}
	return playerCount
}

func (article *article) hasSubjectInTitle() bool {
	return article.subject != nil && article.subject.mentions[0].field.kind == fieldTitle
}

func (article *article) isAboutManagerJob() bool {
	return article.fields[fieldTitle].hasLabel(labelManagerJob)
}

func (article *article) isAboutRenewal() bool {
	return article.fields[fieldTitle].hasLabel(labelRenewal)
}

// isAboutDeparture reads only the subject's clause: "X appointed after Y's sacking" is an appointment.
func (article *article) isAboutDeparture() bool {
	title := article.fields[fieldTitle]
	clause := article.findMainClause(title)
	return slices.ContainsFunc(title.matches, func(match phrase.Match) bool {
		return match.Label == labelDeparture && clause.contains(match.Start)
	})
}

// countMatches counts the matches of label that don't overlap.
func (field *field) countMatches(label phrase.Label) int {
	count, end := 0, 0
	for _, match := range field.matches {
		if match.Label == label && match.Start >= end {
			count, end = count+1, match.End
		}
	}
	return count
}
