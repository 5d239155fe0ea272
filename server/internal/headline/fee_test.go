package headline_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/headline"
)

func TestAnalyzeFindsFee(t *testing.T) {
	for title, expected := range map[string]headline.Fee{
		"Chelsea sign Brankovic for £7.5m":                    {Amount: 7_500_000, Currency: "GBP"},
		"Chelsea sign Brankovic for $60 million":              {Amount: 60_000_000, Currency: "USD"},
		"Chelsea sign Brankovic for 45m euros":                {Amount: 45_000_000, Currency: "EUR"},
		"Chelsea sign Brankovic for £400k":                    {Amount: 400_000, Currency: "GBP"},
		"Chelsea sign Brankovic for €750,000":                 {Amount: 750_000, Currency: "EUR"},
		"Chelsea bid €30-35m for Brankovic":                   {Amount: 30_000_000, Currency: "EUR"},
		"Chelsea sign £200,000-a-week Brankovic in £50m deal": {Amount: 50_000_000, Currency: "GBP"},
		"Chelsea sign Brankovic for €35m plus €5m in add-ons": {Amount: 35_000_000, Currency: "EUR"},
	} {
		t.Run(title, func(t *testing.T) {
			assert.Equal(t, &expected, analyzeTitle(t, "en", title).Fee)
		})
	}
}

func TestAnalyzeIgnoresAmountThatIsNoFee(t *testing.T) {
	for title, language := range map[string]string{
		"Chelsea offer Brankovic £300k per week to seal transfer":     "en",
		"Brankovic signing takes Chelsea spending to £200m":           "en",
		"Napoli make £15m profit on Brankovic sale":                   "en",
		"Brankovic signs new £40m Napoli contract":                    "en",
		"Chelsea sign Brankovic in £90m double deal":                  "en",
		"Chelsea sign Brankovic as Okonjo joins Arsenal for £60m":     "en",
		"Calciomercato: Brankovic chiede 6 milioni a stagione":        "it",
		"Mercato: un salaire de 12 millions d'euros attend Brankovic": "fr",
	} {
		t.Run(title, func(t *testing.T) {
			actual := analyzeTitle(t, language, title)

			assert.True(t, actual.IsTransfer)
			assert.Nil(t, actual.Fee)
		})
	}
}
