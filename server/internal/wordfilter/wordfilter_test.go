package wordfilter_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/catalog"
	"swoop/internal/wordfilter"
)

func TestContainsProfanityAcceptsEveryCatalogName(t *testing.T) {
	loadedCatalog, err := catalog.Load()
	require.NoError(t, err)
	require.NotEmpty(t, loadedCatalog.Topics)

	for _, topic := range loadedCatalog.Topics {
		for _, name := range slices.Concat([]string{topic.Name, topic.Code}, topic.Aliases, topic.AmbiguousAliases) {
			assert.False(t, wordfilter.ContainsProfanity(name), name)
		}
	}
}

func TestContainsProfanityAcceptsFootballTalk(t *testing.T) {
	for _, text := range []string{
		"", "What an assist!", "Just pass it", "World class", "They will win the title", "Scunthorpe United", "Arsenal",
		"His through balls are superb", "A knee-jerk signing", "Nwankwo Kanu", "Nicky Butt", "Dick Advocaat", "Gaël Kakuta",
		"He's hit the post", "455 appearances", "Scored after 45s", "A 4-5-1 or a 3-5-2", "Sussex by the sea", "Rivals snigger",
		"He nips in at the back post", "Offside to the naked eye", "The analysis is spot on", "northbank_nia", "صفقة رائعة 🔥",
	} {
		assert.False(t, wordfilter.ContainsProfanity(text), text)
	}
}

func TestContainsProfanityDetectsProfanityAsTyped(t *testing.T) {
	for _, text := range []string{
		"shit", "This is SHIT!", "first line\nshit", "sh1t signing", "shít", "shit🔥", "what a bunch of twats",
		"unfuckingbelievable", "the_wanker_99", "(bullshit)",
	} {
		assert.True(t, wordfilter.ContainsProfanity(text), text)
	}
}
