package headline

import (
	"slices"
	"strings"

	"swoop/internal/headline/phrase"
)

// maxDefaultClubRank is the lowest popularity at which a club owns an alias that it shares, as with "City".
const maxDefaultClubRank = 40

// resolveAmbiguousClubs turns an alias such as "United" into a club where the article supports one.
func (article *article) resolveAmbiguousClubs() {
	for _, current := range article.mentions {
		if len(current.ambiguousClubs) == 0 {
			continue
		}
		if article.isSurname(current) {
			current.entities, current.isUncertain = article.names.peopleByName[current.getLastWord()], false
			current.setKind(entityPlayer)
		} else if club := article.chooseAmbiguousClub(current); club != nil {
			current.entities = []*entity{club}
			current.setKind(club.kind)
		} else if !current.isUncertain {
			// Patterns still read "the Blues" as a club when it is unknown which one.
			current.field.tokens[current.index].Text = placeholders[entityClub]
		}
	}
}

// isSurname reports whether a one-word alias ends a full name in the article, or names a player of a named club.
func (article *article) isSurname(alias *mention) bool {
	word := alias.getLastWord()
	endsFullName := func(other *mention) bool {
		return other.isPerson() && other.hasGivenName && other.getLastWord() == word
	}
	isAtNamedClub := func(player *entity) bool { return article.namesClub(player.topic.ClubID) }
	return len(alias.words) == 1 &&
		(slices.ContainsFunc(article.mentions, endsFullName) || slices.ContainsFunc(article.names.peopleByName[word], isAtNamedClub))
}

// chooseAmbiguousClub prefers a club that the article also names in full, then the alias's only club,
// then the only or a famous club whose name contains the alias.
func (article *article) chooseAmbiguousClub(alias *mention) *entity {
	for _, club := range alias.ambiguousClubs {
		if article.namesClub(club.topic.ID) {
			return club
		}
	}
	if alias.isUncertain {
		return nil
	}
	// Without capitals, a nickname such as "Saints" can't be told from the ordinary word.
	if len(alias.ambiguousClubs) == 1 && !alias.field.isCaseless {
		return alias.ambiguousClubs[0]
	}
	owners := slices.DeleteFunc(slices.Clone(alias.ambiguousClubs), func(club *entity) bool {
		return club.topic.LeagueID == "" || !containsWords(strings.Split(club.topic.ID, "-"), alias.words)
	})
	if len(owners) == 1 || len(owners) > 1 && owners[0].topic.PopularityRank <= maxDefaultClubRank && alias.field.kind != fieldSlug {
		return owners[0]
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
		return current.isClub() && current.entities[0].topic.ID == clubID
	})
}

// listLabelledClubIDs returns the clubs that the title or description marks with label.
func (article *article) listLabelledClubIDs(label phrase.Label) []string {
	var clubIDs []string
	for _, current := range article.mentions {
		if current.isClub() && current.field.kind != fieldSlug && current.hasLabel(label) {
			clubIDs = append(clubIDs, current.entities[0].topic.ID)
		}
	}
	return clubIDs
}

func (article *article) namesOnlyUnlistedClubs() bool {
	hasUnlistedClub := false
	for _, current := range article.mentions {
		if current.isClub() && isListedClub(current.entities[0].topic.ID) {
			return false
		}
		hasUnlistedClub = hasUnlistedClub || current.isClub()
	}
	return hasUnlistedClub
}

func isListedClub(clubID string) bool {
	return !strings.HasPrefix(clubID, unlistedClubPrefix)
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
