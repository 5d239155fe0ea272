package headline_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/headline"
	"swoop/internal/headline/headlinetest"
)

func TestAnalyzeDetectsStage(t *testing.T) {
	for title, expected := range map[string]headline.Stage{
		"Chelsea linked with Brankovic":                               headline.StageRumour,
		"Chelsea could sign Brankovic":                                headline.StageRumour,
		"Chelsea join race to sign Brankovic":                         headline.StageRumour,
		"Reporter confirms Chelsea interest in Brankovic":             headline.StageRumour,
		"Chelsea eye Brankovic as Okonjo joins Arsenal":               headline.StageRumour,
		"Chelsea in talks to sign Brankovic":                          headline.StageNegotiating,
		"Napoli reject Chelsea bid for Brankovic":                     headline.StageNegotiating,
		"Chelsea close to agreement for Brankovic":                    headline.StageNegotiating,
		"Chelsea agree fee for Brankovic":                             headline.StageAgreed,
		"Chelsea set to sign Brankovic":                               headline.StageAgreed,
		"Brankovic completes Chelsea medical ahead of move":           headline.StageAgreed,
		"Chelsea sign Brankovic":                                      headline.StageConfirmed,
		"Official: Brankovic to Chelsea":                              headline.StageConfirmed,
		"Chelsea complete £40m Brankovic signing":                     headline.StageConfirmed,
		"Brankovic joins Chelsea - is he worth it?":                   headline.StageConfirmed,
		"Brankovic move to Chelsea collapses":                         headline.StageCancelled,
		"Chelsea pull out of Brankovic deal":                          headline.StageCancelled,
		"Chelsea enquire about Brankovic transfer":                    headline.StageRumour,
		"Chelsea prepare opening bid for Brankovic":                   headline.StageRumour,
		"Brankovic move to Chelsea could collapse":                    headline.StageRumour,
		"Chelsea agree personal terms with Brankovic":                 headline.StageNegotiating,
		"Personal terms agreed for Brankovic":                         headline.StageNegotiating,
		"Report: Chelsea sign Brankovic":                              headline.StageAgreed,
		"Brankovic, 24, signs new Napoli deal":                        headline.StageConfirmed,
		"Napoli sell Brankovic to Chelsea":                            headline.StageConfirmed,
		"Quillfeather returns as Fulham boss":                         headline.StageConfirmed,
		"Chelsea move for Brankovic breaks down":                      headline.StageCancelled,
		"Brankovic transfer twist as Chelsea defender passes medical": "",
		"Chelsea deny agreement for Brankovic":                        "",
		"What the Brankovic transfer means for Napoli":                "",
	} {
		t.Run(title, func(t *testing.T) {
			assert.Equal(t, expected, analyzeTitle(t, "en", title).Stage)
		})
	}
}

func TestAnalyzeDoesNotConfirmHedgedReport(t *testing.T) {
	for title, language := range map[string]string{
		"Will Chelsea sign Brankovic?":                                "en",
		"How the team looks if Chelsea sign Brankovic":                "en",
		"Chelsea have not signed Brankovic":                           "en",
		"Chelsea make official bid for Brankovic":                     "en",
		"Official: Chelsea open talks for Brankovic":                  "en",
		"Confirmed: Chelsea reach agreement for Brankovic":            "en",
		"Chelsea confirm interest in Brankovic transfer":              "en",
		"Brankovic joins Napoli training amid transfer talk":          "en",
		"Chelsea complete defender signing despite Brankovic setback": "en",
		"Medien: Brankovic wechselt zu Chelsea":                       "de",
		"Nach dem Transfer: Brankovic übernimmt Verantwortung":        "de",
		"Brankovic wechselt wohl zu Chelsea":                          "de",
		"Brankovic wechselt nicht zu Chelsea":                         "de",
		"El Chelsea no ficha a Brankovic":                             "es",
		"Brankovic va signer à Chelsea":                               "fr",
		"Mercato, Brankovic al Chelsea: manca l'ufficiale":            "it",
		"Brankovic tekent mogelijk bij Chelsea":                       "nl",
		"Brankovic não assina pelo Chelsea":                           "pt",
	} {
		t.Run(title, func(t *testing.T) {
			assert.NotEqual(t, headline.StageConfirmed, analyzeTitle(t, language, title).Stage)
		})
	}
}

func TestAnalyzeReadsStageFromDescriptionWhenTitleHasNone(t *testing.T) {
	input := headline.Input{Title: "Inside the Brankovic transfer", Description: "Chelsea have signed Teo Branković from Napoli."}

	assert.Equal(t, headline.StageConfirmed, headlinetest.GetAnalyzer(t).Analyze(input).Stage)
}
