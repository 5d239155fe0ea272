package headline

import (
	"fmt"
	"slices"
	"strings"

	"swoop/internal/catalog"
)

// Analyzer analyzes articles against a fixed list of topics. It is safe for concurrent use.
type Analyzer struct {
	names        *gazetteer
	vocabularies map[string]*vocabulary
}

// article is the working state of one analysis.
type article struct {
	names      *gazetteer
	vocabulary *vocabulary
	fields     [fieldCount]*field
	// sections holds the URL's path segments other than the slug, such as "cricket".
	sections *field
	// mentions are those of all fields, in reading order.
	mentions []*mention
	people   []*candidate
	// subject is the one of people whose deal the article reports, or nil.
	subject *candidate
}

// NewAnalyzer returns an Analyzer that recognizes topics.
func NewAnalyzer(topics []catalog.Topic) (*Analyzer, error) {
	vocabularies, err := loadVocabularies()
	if err != nil {
		return nil, err
	}
	names, err := newGazetteer(topics)
	if err != nil {
		return nil, fmt.Errorf("load names: %w", err)
	}
	return &Analyzer{names: names, vocabularies: vocabularies}, nil
}

// Analyze reads one article. For an article that is no candidate for clustering it returns the zero Analysis.
func (analyzer *Analyzer) Analyze(input Input) Analysis {
	article := analyzer.tokenizeArticle(input)
	titleWords := article.listTitleWords()
	article.findMentions()
	article.people = article.groupPeople()
	article.subject = article.chooseSubject()
	analysis := article.classifyNews(input.IsFromTransferFeed)
	if !analysis.IsCandidate() {
		return Analysis{}
	}
	analysis.TitleWords, analysis.LeagueIDs = titleWords, article.listTitleLeagueIDs()
	parties := article.groupParties()
	if !analysis.IsRoundup {
		article.describeDeal(&analysis, parties)
	}
	analysis.Clubs = listTopicClubs(parties, slices.Concat(analysis.BuyerIDs, analysis.SellerIDs))
	return analysis
}

func (analyzer *Analyzer) tokenizeArticle(input Input) *article {
	language, _, _ := strings.Cut(strings.ReplaceAll(input.Language, "_", "-"), "-")
	vocabulary, isSupported := analyzer.vocabularies[strings.ToLower(strings.TrimSpace(language))]
	if !isSupported {
		vocabulary = analyzer.vocabularies[english]
	}
	slug, sections := splitURLPath(input.URL)
	return &article{
		names:      analyzer.names,
		vocabulary: vocabulary,
		sections:   newField(fieldSlug, sections, vocabulary),
		fields: [fieldCount]*field{
			newField(fieldTitle, input.Title, vocabulary),
			newField(fieldDescription, input.Description, vocabulary),
			newField(fieldSlug, slug, vocabulary),
		},
	}
}

// findMentions tags the names and amounts of every field, then matches the vocabulary's patterns around them.
func (article *article) findMentions() {
	for _, field := range article.fields {
		article.tagMentions(field)
		article.mentions = append(article.mentions, field.mentions...)
	}
	article.resolveAmbiguousClubs()
	article.matchPatterns()
	if article.retagUnlistedClubs() {
		article.matchPatterns()
	}
}

func (article *article) matchPatterns() {
	for _, field := range append(article.fields[:], article.sections) {
		field.matches = article.vocabulary.patterns.FindMatches(field.tokens)
	}
}

func (article *article) describeDeal(analysis *Analysis, parties []*party) {
	analysis.IsRenewal, analysis.IsDeparture = article.isAboutRenewal(), article.isAboutDeparture()
	analysis.BuyerIDs, analysis.IsBuyerExplicit = article.chooseBuyerIDs(parties)
	analysis.SellerIDs = listSellerIDs(parties)
	analysis.Stage = article.detectStage()
	// An amount beside a new contract or a manager's job is pay or compensation.
	if !article.isAboutRenewal() && !article.isAboutManagerJob() && (article.subject != nil || analysis.Stage != "") {
		analysis.Fee = article.findFee()
	}
	if article.subject == nil {
		analysis.PossibleSurnames = article.listPossibleSurnames()
		return
	}
	analysis.Person = article.subject.buildPerson()
	analysis.Specificity = article.computeSpecificity(parties, analysis.BuyerIDs)
}

func (article *article) computeSpecificity(parties []*party, buyerIDs []string) int {
	if !article.hasSubjectInTitle() {
		return 0
	}
	for _, club := range parties {
		if club.getFirstFieldKind() == fieldTitle && slices.Contains(buyerIDs, club.club.ID) {
			return 3
		}
	}
	return 2
}

// listTitleWords must run before findMentions replaces names with placeholders.
func (article *article) listTitleWords() []string {
	var words []string
	for _, token := range article.fields[fieldTitle].tokens {
		isContent := token.IsWord() || isNumber(token.Text)
		if isContent && !article.vocabulary.stopwords[token.Text] && !article.vocabulary.millionWords[token.Text] {
			words = append(words, token.Text)
		}
	}
	slices.Sort(words)
	return slices.Compact(words)
}
