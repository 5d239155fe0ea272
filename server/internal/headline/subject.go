package headline

import (
	"slices"

	"swoop/internal/headline/phrase"
)

// The points by which the subject is chosen among the people of an article.
const (
	subjectPatternPoints = 3
	listedPlayerPoints   = 2
	repeatedPoints       = 1
	laterClausePoints    = -2
	uncertainPoints      = -3
	speakerPoints        = -3
	bystanderPoints      = -8
	minSubjectPoints     = 4
)

// fieldPoints are the points for the field that first names a person.
var fieldPoints = [fieldCount]int{fieldTitle: 5, fieldDescription: 2, fieldSlug: 4}

// maxPossibleSurnameCount bounds Analysis.PossibleSurnames.
const maxPossibleSurnameCount = 4

// chooseSubject returns the person whose deal the article reports, or nil. The first named wins a tie.
func (article *article) chooseSubject() *candidate {
	var subject *candidate
	maxPoints := minSubjectPoints - 1
	for _, person := range article.people {
		if !article.canBeSubject(person) {
			continue
		}
		if points := article.scoreSubject(person); points > maxPoints {
			subject, maxPoints = person, points
		}
	}
	return subject
}

func (article *article) canBeSubject(person *candidate) bool {
	switch {
	case person.hasKind(entityCommentator):
		return false
	case person.hasKind(entityManager):
		return article.isAboutManagerJob() || article.isAboutRenewal() && person.hasLabel(labelSubject)
	case person.hasKind(entityPlayer) && article.isAboutManagerJob():
		return person.mentions[0].field.kind == fieldTitle
	case person.isUncertain():
		return person.isAtNamedClub || person.mentions[0].field.kind != fieldSlug && person.hasLabel(labelSubject)
	}
	return true
}

func (article *article) scoreSubject(person *candidate) int {
	first, last := person.mentions[0], person.mentions[len(person.mentions)-1]
	points := fieldPoints[first.field.kind]
	if person.hasLabel(labelSubject) {
		points += subjectPatternPoints
	}
	if len(person.fullest.entities) > 0 {
		points += listedPlayerPoints
	}
	if last.field != first.field {
		points += repeatedPoints
	}
	if first.field.kind != fieldSlug && !first.field.splitClauses()[0].contains(first.index) {
		points += laterClausePoints
	}
	if person.isUncertain() && !person.isAtNamedClub {
		points += uncertainPoints
	}
	if first.hasLabel(labelSpeaker) {
		points += speakerPoints
	}
	if first.hasLabel(labelBystander) {
		points += bystanderPoints
	}
	return points
}

// listPossibleSurnames returns the words that may be names but that nothing in the article confirms.
func (article *article) listPossibleSurnames() []string {
	var surnames []string
	for _, person := range article.people {
		surname := person.fullest.getLastWord()
		isOrdinaryWord := person.fullest.field.isCaseless && article.vocabulary.commonWords[surname]
		if person.isUncertain() && !isOrdinaryWord && !person.isStaff() && !person.hasLabel(labelBystander) {
			surnames = append(surnames, surname)
		}
	}
	return surnames[:min(len(surnames), maxPossibleSurnameCount)]
}

func (person *candidate) hasLabel(label phrase.Label) bool {
	return slices.ContainsFunc(person.mentions, func(current *mention) bool { return current.hasLabel(label) })
}

func (person *candidate) isStaff() bool {
	return person.hasKind(entityManager) || person.hasKind(entityCommentator)
}

func (person *candidate) isPartyToDeal() bool {
	return !person.hasLabel(labelSpeaker) && !person.hasLabel(labelBystander)
}

func (person *candidate) isUncertain() bool {
	return !slices.ContainsFunc(person.mentions, func(current *mention) bool { return !current.isUncertain })
}

// listSubjectClauses returns the clauses of field that are not solely about another person's deal.
func (article *article) listSubjectClauses(field *field) []span {
	return slices.DeleteFunc(field.splitClauses(), func(clause span) bool {
		if article.namesSubject(field, clause) {
			return false
		}
		return slices.ContainsFunc(article.people, func(person *candidate) bool {
			return person.isNamedIn(field, clause) && article.canBeSubject(person) &&
				(clause.start > 0 || person.isPartyToDeal())
		})
	})
}

// findMainClause returns the first clause of field that names the subject, or else the opening one.
func (article *article) findMainClause(field *field) span {
	clauses := field.splitClauses()
	return clauses[max(slices.IndexFunc(clauses, func(clause span) bool { return article.namesSubject(field, clause) }), 0)]
}

func (article *article) namesSubject(field *field, clause span) bool {
	return article.subject != nil && article.subject.isNamedIn(field, clause)
}

func (person *candidate) isNamedIn(field *field, clause span) bool {
	return slices.ContainsFunc(person.mentions, func(current *mention) bool {
		return current.field == field && clause.contains(current.index)
	})
}
