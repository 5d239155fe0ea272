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
	// noFootballPoints apply when the article names no known club, league or person.
	noFootballPoints = -1
	// maxCountedMatches bounds how many matches of one label in one field add points.
	maxCountedMatches = 2
)

// evidencePoints are the points per match of a label in the title, the description and the slug.
var evidencePoints = map[phrase.Label][fieldCount]int{
	labelTransfer:     {5, 2, 3},
	labelManagerJob:   {4, 1, 1},
	labelRenewal:      {4, 1, 1},
	labelTransferHint: {2, 1, 0},
	labelOtherNews:    {-3, -1, 0},
}

// isTransferNews weighs the wording for transfers against the wording for other news.
func (article *article) isTransferNews(isFromTransferFeed bool) bool {
	if article.fields[fieldTitle].hasLabel(labelExcluded) || article.sections.hasLabel(labelExcluded) {
		return false
	}
	points := 0
	for label, pointsByField := range evidencePoints {
		for _, field := range article.fields {
			points += pointsByField[field.kind] * min(field.countMatches(label), maxCountedMatches)
		}
	}
	if isFromTransferFeed || article.sections.hasLabel(labelTransfer) {
		points += transferSectionPoints
	}
	if article.subject != nil && slices.ContainsFunc(article.mentions, func(current *mention) bool { return current.kind == entityClub }) {
		points += dealPartiesPoints
	}
	if !slices.ContainsFunc(article.mentions, func(current *mention) bool { return len(current.entities) > 0 }) {
		points += noFootballPoints
	}
	return points >= minTransferPoints
}

// isRoundup reports whether the article covers several stories.
func (article *article) isRoundup() bool {
	return article.fields[fieldTitle].hasLabel(labelRoundup)
}

func (article *article) isAboutManagerJob() bool {
	return article.fields[fieldTitle].hasLabel(labelManagerJob)
}

func (article *article) isAboutRenewal() bool {
	return article.fields[fieldTitle].hasLabel(labelRenewal)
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
