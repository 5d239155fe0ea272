package headline_test

import (
	"encoding/json"
	"slices"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/catalog"
	"swoop/internal/headline"
	"swoop/internal/headline/headlinetest"
)

func analyzeTitle(t testing.TB, language, title string) headline.Analysis {
	t.Helper()
	return headlinetest.GetAnalyzer(t).Analyze(headline.Input{Title: title, Language: language})
}

func TestAnalyzeReadsOneDealInEveryLanguage(t *testing.T) {
	titlesByLanguage := map[string]string{
		"en": "Arsenal sign Brankovic from Napoli for €42.5m",
		"de": "Für 42,5 Millionen Euro: Arsenal verpflichtet Neapels Brankovic",
		"es": "El Arsenal ficha a Brankovic, procedente del Nápoles, por 42,5 millones",
		"fr": "Mercato: Brankovic quitte Naples et signe à Arsenal pour 42,5 millions d'euros",
		"it": "Ufficiale: Brankovic ceduto dal Napoli all'Arsenal per 42,5 milioni",
		"nl": "Arsenal neemt Brankovic voor 42,5 miljoen euro over van Napoli",
		"pt": "Brankovic deixa o Nápoles e assina pelo Arsenal por 42,5 M€",
	}
	for _, language := range headline.Languages() {
		t.Run(language, func(t *testing.T) {
			actual := analyzeTitle(t, language, titlesByLanguage[language])

			assert.Equal(t, "teo-brankovic", actual.Person.TopicID)
			assert.Equal(t, []string{"arsenal"}, actual.BuyerIDs)
			assert.Equal(t, []string{"napoli"}, actual.SellerIDs)
			assert.Equal(t, headline.StageConfirmed, actual.Stage)
			assert.Equal(t, &headline.Fee{Amount: 42_500_000, Currency: "EUR"}, actual.Fee)
		})
	}
}

func TestAnalyzeIgnoresHowTitleIsTyped(t *testing.T) {
	expected := analyzeTitle(t, "en", "Arsenal agree £40m deal for Napoli's Teo Branković")
	for name, title := range map[string]string{
		"no accents":        "Arsenal agree £40m deal for Napoli's Teo Brankovic",
		"decomposed accent": "Arsenal agree £40m deal for Napoli's Teo Brankovic\u0301",
		"curly apostrophe":  "Arsenal agree £40m deal for Napoli’s Teo Branković",
		"extra spaces":      "  Arsenal\u00a0agree  £40m deal for Napoli's\tTeo Branković ",
		"title case":        "Arsenal Agree £40M Deal For Napoli's Teo Branković",
		"upper case":        "ARSENAL AGREE £40M DEAL FOR NAPOLI'S TEO BRANKOVIĆ",
		"lower case":        "arsenal agree £40m deal for napoli's teo branković",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, analyzeTitle(t, "en", title))
		})
	}
}

func TestAnalyzeAcceptsRegionalLanguageTag(t *testing.T) {
	const title = "Brankovic assina pelo Arsenal"

	assert.Equal(t, analyzeTitle(t, "pt", title), analyzeTitle(t, "PT-br", title))
}

func TestAnalyzeReadsUnknownLanguageAsEnglish(t *testing.T) {
	assert.Equal(t, headline.StageConfirmed, analyzeTitle(t, "", "Arsenal sign Brankovic").Stage)
}

func TestAnalyzeListsTitleWordsWithoutStopwords(t *testing.T) {
	actual := analyzeTitle(t, "en", "Arsenal in talks to sign Branković, and the talks are advanced")

	assert.Equal(t, []string{"advanced", "arsenal", "brankovic", "sign", "talks"}, actual.TitleWords)
}

func TestAnalyzeRatesSpecificity(t *testing.T) {
	for title, expected := range map[string]int{
		"Arsenal open talks to sign Brankovic":    3,
		"Brankovic hands in transfer request":     2,
		"Arsenal open talks to sign Serie A star": 0,
	} {
		t.Run(title, func(t *testing.T) {
			assert.Equal(t, expected, analyzeTitle(t, "en", title).Specificity)
		})
	}
}

func TestNewAnalyzerRecognizesAddedAlias(t *testing.T) {
	player := catalog.Topic{ID: "ivo-maranhao", Name: "Ivo Maranhão", Kind: catalog.TopicKindPlayer, Aliases: []string{"Ivinho"}}
	analyzer, err := headline.NewAnalyzer([]catalog.Topic{player})
	require.NoError(t, err)

	actual := analyzer.Analyze(headline.Input{Title: "Ivinho hands in transfer request"})

	assert.Equal(t, player.ID, actual.Person.TopicID)
}

func FuzzAnalyze(f *testing.F) {
	f.Add("Arsenal sign O'Hara-Quill from Napoli for £7.5m", "The striker joins Dunmore Town.", "https://example.com/a/teo-brankovics-move", "en")
	f.Add("Neapels Brankovic wechselt für 1.000,5 Mio. €", "St. Pauli", "%", "de")
	f.Add("\xff\x00’s - € ﷺ transfer", "de van", "", "fr")
	f.Fuzz(func(t *testing.T, title, description, url, language string) {
		analysis := headlinetest.GetAnalyzer(t).Analyze(headline.Input{
			Title: title, Description: description, URL: url, Language: language, IsFromTransferFeed: true,
		})

		encoded, err := json.Marshal(analysis)
		require.NoError(t, err)
		var decoded headline.Analysis
		require.NoError(t, json.Unmarshal(encoded, &decoded))
		require.Equal(t, analysis, decoded)
		require.True(t, slices.IsSorted(analysis.TitleWords))
		// PostgreSQL rejects invalid UTF-8 and NUL.
		require.True(t, utf8.ValidString(analysis.Person.Name))
		require.NotContains(t, analysis.Person.Name, "\x00")
	})
}

func BenchmarkAnalyze(b *testing.B) {
	analyzer := headlinetest.GetAnalyzer(b)
	input := headline.Input{
		Title:       "Arsenal agree £40m deal for Napoli's Branković as Chelsea turn to Okonjo",
		Description: "Arsenal have agreed a fee with Napoli for Teo Branković, who is expected in London for a medical on Friday.",
		URL:         "https://example.com/football/2026/arsenal-teo-brankovic-napoli-transfer-fee-agreed",
	}
	b.ReportAllocs()
	for b.Loop() {
		analyzer.Analyze(input)
	}
}
