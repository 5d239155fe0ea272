package headline

import (
	"slices"
	"strings"

	"swoop/internal/headline/phrase"
)

// The points by which a club is judged the buyer (positive) or the seller (negative).
const (
	buyerPatternPoints  = 3
	buyerHintPoints     = 1
	sellerPatternPoints = -4
	currentClubPoints   = -2
	renewingClubPoints  = 2
)

// party is one club with all of the article's mentions of it, in reading order.
type party struct {
	club     Club
	mentions []*mention
	points   int
}

func (club *party) hasLabel(label phrase.Label) bool {
	return slices.ContainsFunc(club.mentions, func(current *mention) bool {
		// A slug has no grammar, so its wording counts only for a club that nothing else names.
		return (current.field.kind != fieldSlug || current == club.mentions[0]) && current.hasLabel(label)
	})
}

func (club *party) getFirstFieldKind() fieldKind {
	return club.mentions[0].field.kind
}

// groupParties returns the article's clubs in reading order.
func (article *article) groupParties() []*party {
	var parties []*party
	for _, current := range article.mentions {
		if current.kind != entityClub {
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

func (article *article) scoreParty(club *party) int {
	subject, points := article.subject, 0
	isCurrentClub := subject != nil && subject.entity != nil && subject.entity.topic.ClubID == club.club.ID
	if club.hasLabel(labelBuyer) {
		points += buyerPatternPoints
	} else if club.hasLabel(labelBuyerHint) {
		points += buyerHintPoints
	}
	if article.isAboutRenewal() && (isCurrentClub || club.hasLabel(labelSeller)) {
		return points + renewingClubPoints
	}
	if club.hasLabel(labelSeller) {
		points += sellerPatternPoints
	}
	if isCurrentClub {
		points += currentClubPoints
	}
	return points
}

// chooseBuyerIDs returns the first club that the wording marks as the buyer, preferring the title's clubs.
// Without one it returns every club that may be the buyer from the first field that has any.
func chooseBuyerIDs(parties []*party) []string {
	candidates := slices.DeleteFunc(slices.Clone(parties), func(club *party) bool {
		return club.points < 0 || club.mentions[0].hasLabel(labelThirdClub)
	})
	if len(candidates) == 0 {
		return nil
	}
	byPoints := func(left, right *party) int { return left.points - right.points }
	best, firstFieldKind := slices.MaxFunc(candidates, byPoints), candidates[0].getFirstFieldKind()
	candidates = slices.DeleteFunc(candidates, func(club *party) bool { return club.getFirstFieldKind() != firstFieldKind })
	if bestOfField := slices.MaxFunc(candidates, byPoints); bestOfField.points > 0 {
		return []string{bestOfField.club.ID}
	}
	if best.points >= buyerPatternPoints {
		return []string{best.club.ID}
	}
	return listClubIDs(candidates, func(*party) bool { return true })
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
		if isRelevant && !strings.HasPrefix(club.club.ID, unlistedClubPrefix) {
			clubs = append(clubs, club.club)
		}
	}
	return clubs
}
