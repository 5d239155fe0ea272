package headline

import (
	"slices"
	"strings"
)

// maxDefaultClubRank is the lowest popularity at which a club owns an alias that it shares, as with "City".
const maxDefaultClubRank = 40

// resolveAmbiguousClubs turns an alias such as "United" into a club where the article supports one.
func (article *article) resolveAmbiguousClubs() {
	for _, current := range article.mentions {
		if club := article.chooseAmbiguousClub(current); club != nil {
			current.entities = []*entity{club}
			current.setKind(club.kind)
		}
	}
}

// chooseAmbiguousClub prefers a club that the article also names in full, then the alias's only club,
// then a famous club whose name contains the alias.
func (article *article) chooseAmbiguousClub(alias *mention) *entity {
	for _, club := range alias.ambiguousClubs {
		if article.namesClub(club.topic.ID) {
			return club
		}
	}
	if len(alias.ambiguousClubs) == 0 || alias.isUncertain {
		return nil
	}
	club := alias.ambiguousClubs[0]
	isPartOfName := containsWords(strings.Split(club.topic.ID, "-"), alias.words)
	isOnlyClub := len(alias.ambiguousClubs) == 1 && (isPartOfName || !alias.field.isCaseless)
	if isOnlyClub || isPartOfName && club.topic.PopularityRank <= maxDefaultClubRank && alias.field.kind != fieldSlug {
		return club
	}
	return nil
}

// retagUnlistedClubs turns unknown names that the wording treats as clubs ("joins Dunmore") into clubs,
// and reports whether it changed any.
func (article *article) retagUnlistedClubs() (isChanged bool) {
	for _, current := range article.mentions {
		isKnownPerson := len(current.entities) > 0 || current.isPerson() && article.names.givenNames[current.words[0]]
		if !current.isPerson() || isKnownPerson || current.field.kind == fieldSlug || !current.hasLabel(labelClubName) {
			continue
		}
		club := article.names.newUnlistedClub(current.words)
		for _, other := range article.mentions {
			if other.isPerson() && slices.Equal(other.words, current.words) {
				other.entities = []*entity{club}
				other.setKind(entityClub)
			}
		}
		isChanged = true
	}
	return isChanged
}

func (article *article) namesClub(clubID string) bool {
	return slices.ContainsFunc(article.mentions, func(current *mention) bool {
		return current.kind == entityClub && current.entities[0].topic.ID == clubID
	})
}

func (article *article) listTitleLeagueIDs() []string {
	var leagueIDs []string
	for _, current := range article.fields[fieldTitle].mentions {
		if current.kind == entityLeague && !slices.Contains(leagueIDs, current.entities[0].topic.ID) {
			leagueIDs = append(leagueIDs, current.entities[0].topic.ID)
		}
	}
	return leagueIDs
}
