package textfold_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/textfold"
)

func TestFoldRemovesCaseAndDiacritics(t *testing.T) {
	for input, expected := range map[string]string{
		"Mbappé":       "mbappe",
		"Mbappe\u0301": "mbappe",
		"ØDEGAARD":     "odegaard",
		"Groß":         "gross",
		"İlkay Yıldız": "ilkay yildiz",
		"Łukasz Đurić": "lukasz duric",
	} {
		t.Run(input, func(t *testing.T) {
			assert.Equal(t, expected, textfold.Fold(input))
		})
	}
}

func TestFoldPhraseCollapsesPunctuationAndWhitespace(t *testing.T) {
	assert.Equal(t, "paris saint germain", textfold.FoldPhrase("  Paris\u00a0Saint-Germain! "))
}
