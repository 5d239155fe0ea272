package headline

import (
	"cmp"
	"slices"

	"swoop/internal/headline/phrase"
)

// The points by which a club is judged the buyer (positive) or the seller (negative).
const (
	buyerPatternPoints   = 3
	sellerPatternPoints  = -4
	currentClubPoints    = -2
	renewingClubPoints   = 2
	renewalPatternPoints = 3
)

// party is one club with all of the article's mentions of it, in reading order.
type party struct {
	club     Club
	mentions []*mention
	points   int
}

// hasLabel examines the first mention that the wording marks as a buyer or seller, or else the first mention.
// A slug has no grammar, so its wording counts only for a club that nothing else names.
func (club *party) hasLabel(label phrase.Label) bool {
	index := slices.IndexFunc(club.mentions, func(current *mention) bool {
		return current.field.kind != fieldSlug && (current.hasLabel(labelBuyer) || current.hasLabel(labelSeller))
	})
	return club.mentions[max(index, 0)].hasLabel(label)
}

func (club *party) getFirstFieldKind() fieldKind {
	return club.mentions[0].field.kind
}

// isListedAfter reports whether only a comma or a word such as "and" separates the club from previous.
func (club *party) isListedAfter(previous *party, vocabulary *vocabulary) bool {
	current, preceding := club.mentions[0], previous.mentions[0]
	if current.field != preceding.field || current.index != preceding.index+2 {
		return false
	}
	separator := current.field.tokens[current.index-1]
	return !separator.IsWord() || vocabulary.stopwords[separator.Text]
}

// groupParties returns the clubs that are named in connection with the subject, in reading order.
func (article *article) groupParties() []*party {
	var parties []*party
	for _, current := range article.mentions {
		if current.kind != entityClub || !article.concernsSubject(current) {
			continue
		}
		topic := &current.entities[0].topic
		index := slices.IndexFunc(parties, func(club *party) bool { return club.club.ID == topic.ID })
		if index < 0 {
			index, parties = len(parties), append(parties, &party{club: Club{ID: topic.ID, LeagueID: topic.LeagueID}})
		}
		parties[index].mentions = append(parties[index].mentions, current)
	}
	for _, club := range parties {
		club.points = article.scoreParty(club)
	}
	return parties
}

// concernsSubject excludes the clauses about other people, and all of a description but one clause:
// the first that names the subject, or else the opening one.
func (article *article) concernsSubject(club *mention) bool {
	clauses := article.listSubjectClauses(club.field)
	if club.field.kind == fieldDescription && len(clauses) > 0 {
		index := slices.IndexFunc(clauses, func(clause span) bool { return article.namesSubject(club.field, clause) })
		return clauses[max(index, 0)].contains(club.index)
	}
	return club.field.kind == fieldSlug || slices.ContainsFunc(clauses, func(clause span) bool { return clause.contains(club.index) })
}

func (article *article) scoreParty(club *party) int {
	subject, points := article.subject, 0
	isCurrentClub := subject != nil && subject.entity != nil && subject.entity.topic.ClubID == club.club.ID
	if article.isAboutRenewal() {
		if slices.ContainsFunc(club.mentions, (*mention).isInRenewalWording) {
			return renewalPatternPoints
		}
		if isCurrentClub || club.hasLabel(labelSeller) {
			return renewingClubPoints
		}
		return 0
	}
	if first := club.mentions[0]; article.isAboutDeparture() && article.findMainClause(first.field).contains(first.index) {
		return sellerPatternPoints
	}
	if club.hasLabel(labelBuyer) {
		points += buyerPatternPoints
	}
	if club.hasLabel(labelSeller) {
		points += sellerPatternPoints
	}
	if isCurrentClub {
		points += currentClubPoints
	}
	return points
}

// isInRenewalWording reports whether the club is inside such wording: "new X contract", "renews with X".
func (mention *mention) isInRenewalWording() bool {
	return slices.ContainsFunc(mention.field.matches, func(match phrase.Match) bool {
		return match.Label == labelRenewal && match.Start <= mention.index && mention.index < match.End
	})
}

// chooseBuyerIDs returns the first club that the wording marks as the buyer, with any that are listed beside it.
// Without one it returns every club that may be the buyer from the first field that has any.
func (article *article) chooseBuyerIDs(parties []*party) (buyerIDs []string, isExplicit bool) {
	candidates := slices.DeleteFunc(slices.Clone(parties), func(club *party) bool {
		return club.points < 0 || club.mentions[0].hasLabel(labelThirdClub)
	})
	slices.SortStableFunc(candidates, func(left, right *party) int {
		return cmp.Or(cmp.Compare(left.getFirstFieldKind(), right.getFirstFieldKind()), right.points-left.points)
	})
	if len(candidates) > 0 && article.isAboutRenewal() {
		return []string{candidates[0].club.ID}, true
	}
	var previous *party
	for _, club := range candidates {
		if club.points >= buyerPatternPoints && (previous == nil || club.isListedAfter(previous, article.vocabulary)) {
			buyerIDs, previous = append(buyerIDs, club.club.ID), club
		}
	}
	if len(buyerIDs) > 0 {
		return buyerIDs, true
	}
	return listClubIDs(candidates, func(club *party) bool { return club.getFirstFieldKind() == candidates[0].getFirstFieldKind() }), false
}

func listSellerIDs(parties []*party) []string {
	return listClubIDs(parties, func(club *party) bool {
		return club.points < 0 && !club.mentions[0].hasLabel(labelThirdClub)
	})
}

func listClubIDs(parties []*party, isIncluded func(*party) bool) []string {
	var clubIDs []string
	for _, club := range parties {
		if isIncluded(club) {
			clubIDs = append(clubIDs, club.club.ID)
		}
	}
	return clubIDs
}

// listTopicClubs returns the buyers, the sellers and the other clubs of the first field that names any.
func listTopicClubs(parties []*party, dealClubIDs []string) []Club {
	var clubs []Club
	for _, club := range parties {
		isRelevant := club.getFirstFieldKind() == parties[0].getFirstFieldKind() || slices.Contains(dealClubIDs, club.club.ID)
		if isRelevant && isListedClub(club.club.ID) {
			clubs = append(clubs, club.club)
		}
	}
	return clubs
}
