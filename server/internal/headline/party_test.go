package headline_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/headline"
)

func TestAnalyzeFindsBuyer(t *testing.T) {
	for title, expected := range map[string][]string{
		"Chelsea sign Quillfeather from Fulham":                   {"chelsea"},
		"Fulham's Quillfeather joins Chelsea":                     {"chelsea"},
		"Fulham reject Chelsea bid for Quillfeather":              {"chelsea"},
		"Fulham agree to sell Quillfeather to Chelsea":            {"chelsea"},
		"Chelsea in talks with Fulham over Quillfeather":          {"chelsea"},
		"Ex-Arsenal winger Quillfeather set for Chelsea medical":  {"chelsea"},
		"Chelsea beat Arsenal to Quillfeather signing":            {"chelsea"},
		"Napoli and Chelsea discuss Brankovic transfer":           {"chelsea"},
		"Chelsea sign Quillfeather as Arsenal bid for Brankovic":  {"chelsea"},
		"Inter and Juventus track Quillfeather":                   {"inter", "juventus"},
		"Brankovic signs new Napoli contract amid Chelsea links":  {"napoli"},
		"Chelsea target Quillfeather signs new Fulham contract":   {"fulham"},
		"Quillfeather sacked as Fulham manager":                   nil,
		"United bid for Quillfeather":                             {"manchester-united"},
		"Leeds latest: United bid for Quillfeather":               {"leeds-united"},
		"Inter Miami bid for Quillfeather":                        {"inter-miami"},
		"Chelsea winger Quillfeather joins Dunmorey Town on loan": {"unlisted:dunmorey"},
		"Exeter City sign Quillfeather":                           {"unlisted:exeter"},
		"Quillfeather wants to leave Chelsea":                     nil,
	} {
		t.Run(title, func(t *testing.T) {
			assert.Equal(t, expected, analyzeTitle(t, "en", title).BuyerIDs)
		})
	}
}

func TestAnalyzeListsOnlyNamedCatalogueClubs(t *testing.T) {
	actual := analyzeTitle(t, "en", "Chelsea sign Brankovic from Dunmorey Town on Wednesday")

	assert.Equal(t, []headline.Club{{ID: "chelsea", LeagueID: "premier-league"}}, actual.Clubs)
}

func TestAnalyzeListsLeagueOfTitle(t *testing.T) {
	actual := analyzeTitle(t, "en", "Transfer window: Premier League spending passes £400m")

	assert.Equal(t, []string{"premier-league"}, actual.LeagueIDs)
}
