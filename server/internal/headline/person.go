package headline

import (
	"slices"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

// maxFamousRank is the lowest popularity at which a surname alone identifies a player without his club.
const maxFamousRank = 1000

// candidate is one person with all of the article's mentions of them, in reading order.
type candidate struct {
	mentions []*mention
	// fullest is the mention with the most words.
	fullest *mention
	// entity is nil for a person who is unlisted or can't be told from namesakes.
	entity *entity
	// isAtNamedClub is true when the article names the club that the catalogue gives for the player.
	isAtNamedClub bool
}

// groupPeople joins each surname to the full name that contains it, and identifies the result.
func (article *article) groupPeople() []*candidate {
	var candidates []*candidate
	for _, current := range article.mentions {
		if !current.isPerson() && current.kind != entityCommentator {
			continue
		}
		index := slices.IndexFunc(candidates, func(person *candidate) bool { return person.matchesMention(current) })
		if index < 0 {
			candidates = append(candidates, &candidate{mentions: []*mention{current}, fullest: current})
			continue
		}
		person := candidates[index]
		person.mentions = append(person.mentions, current)
		// A slug puts unrelated names side by side, so only a listed full name there completes a surname.
		isReliable := current.isListedFullName() || current.field.kind != fieldSlug && !current.isUncertain
		if isReliable && len(current.words) > len(person.fullest.words) && !person.fullest.isListedFullName() {
			person.fullest = current
		}
	}
	for _, person := range candidates {
		article.identifyPerson(person)
	}
	return candidates
}

func (mention *mention) getLastWord() string {
	return mention.words[len(mention.words)-1]
}

func (mention *mention) isListedFullName() bool {
	return len(mention.words) > 1 && len(mention.entities) == 1
}

func (person *candidate) matchesMention(other *mention) bool {
	if person.fullest.isListedFullName() && other.isListedFullName() {
		return person.fullest.entities[0] == other.entities[0]
	}
	return containsWords(person.fullest.words, other.words) || containsWords(other.words, person.fullest.words)
}

// identifyPerson chooses among namesakes: the player of a named club (a club that is not buying first), else a manager
// or commentator who is not being signed, else the bearer of the full name, else the only bearer of the surname.
func (article *article) identifyPerson(person *candidate) {
	// The catalogue's players are men.
	if !person.fullest.hasGivenName && article.hasLabel(labelWomen) {
		return
	}
	namesakes := person.fullest.entities
	conditions := []func(*entity) bool{
		func(namesake *entity) bool {
			return article.namesClub(namesake.topic.ClubID) && !slices.Contains(article.listLabelledClubIDs(labelBuyer), namesake.topic.ClubID)
		},
		func(namesake *entity) bool { return article.namesClub(namesake.topic.ClubID) },
		func(namesake *entity) bool {
			return namesake.kind == entityManager && (article.isAboutManagerJob() || article.isAboutRenewal() && len(namesakes) == 1) ||
				namesake.kind != entityPlayer && !person.hasLabel(labelSubject)
		},
		func(namesake *entity) bool {
			// A compound surname is as distinctive as a full name, but a manager may share it with a player.
			isDistinctive := person.fullest.isListedFullName() && (person.fullest.hasGivenName || !article.isAboutManagerJob())
			return isDistinctive || slices.Equal(namesake.nameWords, person.fullest.words)
		},
		func(namesake *entity) bool { return len(namesakes) == 1 && article.isIdentifiedBySurname(namesake) },
	}
	for _, condition := range conditions {
		if index := slices.IndexFunc(namesakes, condition); index >= 0 {
			person.entity = namesakes[index]
			person.isAtNamedClub = article.namesClub(person.entity.topic.ClubID)
			return
		}
	}
}

// isIdentifiedBySurname reports whether a surname means player in an article that doesn't name his club.
// He must be famous, the surname must be no given name, and the article must not be about minor clubs or a manager's job.
func (article *article) isIdentifiedBySurname(player *entity) bool {
	isFamous := player.topic.PopularityRank <= maxFamousRank || player.topic.ClubID == ""
	return player.kind == entityPlayer && isFamous && !article.names.givenNames[player.getSurname()] &&
		!article.namesOnlyUnlistedClubs() && !article.isAboutManagerJob()
}

func (person *candidate) hasKind(kind entityKind) bool {
	return person.entity != nil && person.entity.kind == kind
}

func (person *candidate) buildPerson() Person {
	words := person.fullest.words
	// The title's short form shows which word is the surname: it comes first in Korean names.
	built := Person{Name: person.fullest.original, Surname: person.mentions[0].getLastWord()}
	if person.fullest.field.isCaseless {
		built.Name = cases.Title(language.Und).String(built.Name)
	}
	hasGivenName := person.fullest.hasGivenName
	if namesakes := person.fullest.entities; len(namesakes) == 1 {
		built.Surname = namesakes[0].getSurname()
	}
	if person.entity != nil {
		words = person.entity.nameWords
		built.Name, built.TopicID = person.entity.topic.Name, person.entity.topic.ID
		built.Surname = person.entity.getSurname()
		hasGivenName = hasGivenName || person.isAtNamedClub
	}
	if hasGivenName && words[0] != built.Surname {
		built.GivenName = words[0]
	}
	return built
}
