package headline_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/headline"
	"swoop/internal/headline/headlinetest"
)

func TestAnalyzeKeepsTransferNews(t *testing.T) {
	for title, language := range map[string]string{
		"Everton loan Marsh to Burnley":              "en",
		"Marsh agrees contract extension":            "en",
		"Fulham sack Quillfeather after seven games": "en",
		"Mainz trennt sich von Trainer Quellbach":    "de",
		"Brankovic renueva con el Nápoles":           "es",
		"Okonjo dans le viseur de Monaco":            "fr",
		"Torino, trattativa avanzata per Brankovic":  "it",
		"Ajax verhuurt Van der Hoolt aan Utrecht":    "nl",
		"Benfica negoceia empréstimo de Okonjo":      "pt",
	} {
		t.Run(title, func(t *testing.T) {
			assert.True(t, analyzeTitle(t, language, title).IsTransfer)
		})
	}
}

func TestAnalyzeDropsOtherNews(t *testing.T) {
	for title, language := range map[string]string{
		"Marsh seals Everton win over Fulham":              "en",
		"Everton move up to fourth":                        "en",
		"Marsh shines as Everton bid farewell to Europe":   "en",
		"New signing Marsh faces knee surgery":             "en",
		"Transfer betting: best bets for deadline day":     "en",
		"Rugby club sign Quillfeather on two-year deal":    "en",
		"Everton agree stadium sponsorship deal":           "en",
		"Consortium agrees deal to buy Everton":            "en",
		"Bank raises its loan rates":                       "en",
		"Mainz feiert Sieg gegen Augsburg":                 "de",
		"Brankovic firma un doblete en la victoria":        "es",
		"Okonjo signe un doublé, Lille prêt pour la suite": "fr",
		"Napoli, lesione per Brankovic":                    "it",
		"Van der Hoolt scoort bij zege van Ajax":           "nl",
		"Porto vence com golo de Okonjo":                   "pt",
		"":                                                 "en",
	} {
		t.Run(title, func(t *testing.T) {
			assert.False(t, analyzeTitle(t, language, title).IsTransfer)
		})
	}
}

func TestAnalyzeDropsOtherSportByURLSection(t *testing.T) {
	input := headline.Input{Title: "Leeds sign Quillfeather", URL: "https://example.com/sport/rugby-league/leeds-sign-new-prop"}

	assert.Zero(t, headlinetest.GetAnalyzer(t).Analyze(input))
}

func TestAnalyzeDropsOtherSportWhenURLHasNoSlug(t *testing.T) {
	input := headline.Input{Title: "Leeds sign Quillfeather", URL: "https://example.com/sport/rugby-league/articles/c4gx1"}

	assert.Zero(t, headlinetest.GetAnalyzer(t).Analyze(input))
}

func TestAnalyzeDropsOtherSportByDescriptionUnlessTitleNamesClub(t *testing.T) {
	for title, expected := range map[string]bool{"Okonjo signs three-year deal": false, "Okonjo signs for Chelsea": true} {
		t.Run(title, func(t *testing.T) {
			input := headline.Input{Title: title, Description: "He took up boxing at the age of nine."}

			assert.Equal(t, expected, headlinetest.GetAnalyzer(t).Analyze(input).IsTransfer)
		})
	}
}

func TestAnalyzeRecognizesDeparture(t *testing.T) {
	for title, language := range map[string]string{
		"Fulham sack Quillfeather":               "en",
		"Marsh leaves Everton by mutual consent": "en",
		"Mainz entlässt Trainer Quellbach":       "de",
		"El Getafe destituye a Quintanar":        "es",
		"Monaco limoge Quillard":                 "fr",
		"Il Torino esonera Quaglieri":            "it",
		"Utrecht ontslaat Kwakernaat":            "nl",
		"Benfica despede Quintela":               "pt",
	} {
		t.Run(title, func(t *testing.T) {
			assert.True(t, analyzeTitle(t, language, title).IsDeparture)
		})
	}
}

func TestAnalyzeKeepsVagueTitleFromTransferFeed(t *testing.T) {
	input := headline.Input{Title: "What comes next?", IsFromTransferFeed: true}

	assert.True(t, headlinetest.GetAnalyzer(t).Analyze(input).IsTransfer)
}

func TestAnalyzeRecognizesRoundup(t *testing.T) {
	for name, input := range map[string]headline.Input{
		"gossip column":                 {Title: "Chelsea want Brankovic - Monday's gossip"},
		"live blog":                     {Title: "DIRECT. Mercato: Okonjo proche de Monaco", Language: "fr"},
		"list":                          {Title: "Five transfers that Chelsea need"},
		"three players":                 {Title: "Transfer latest on Brankovic, Okonjo and Van der Hoolt"},
		"gossip in the description":     {Title: "Chelsea want Brankovic", Description: "All the rumours from this morning's papers."},
		"two stories under one heading": {Title: "Transfer latest: Chelsea want Brankovic, Lyon bid for Okonjo"},
		"list in the description": {
			Title:       "Chelsea want Brankovic",
			Description: "Chelsea want Teo Brankovic, Fulham bid for Jack Marsh, Lyon track Samuel Okonjo.",
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.True(t, headlinetest.GetAnalyzer(t).Analyze(input).IsRoundup)
		})
	}
}
