// Package headlinetest provides an analyzer with the catalogue's clubs and a few invented players.
package headlinetest

import (
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"swoop/internal/catalog"
	"swoop/internal/headline"
)

var players = []catalog.Topic{
	{ID: "teo-brankovic", Name: "Teo Branković", ClubID: "napoli"},
	{ID: "samuel-okonjo", Name: "Samuel Okonjo", ClubID: "lille"},
	{ID: "victor-okonjo", Name: "Victor Okonjo", ClubID: "porto"},
	{ID: "jack-marsh", Name: "Jack Marsh", ClubID: "everton"},
	{ID: "pieter-van-der-hoolt", Name: "Pieter van der Hoolt", ClubID: "ajax"},
	{ID: "sebastiano-zaragoza", Name: "Sebastiano Zaragoza", ClubID: "torino"},
}

var buildAnalyzer = sync.OnceValues(func() (*headline.Analyzer, error) {
	embedded, err := catalog.Load()
	if err != nil {
		return nil, err
	}
	topics := slices.DeleteFunc(embedded.Topics, func(topic catalog.Topic) bool { return topic.Kind == catalog.TopicKindPlayer })
	for index, player := range players {
		player.Kind, player.PopularityRank = catalog.TopicKindPlayer, index+1
		topics = append(topics, player)
	}
	return headline.NewAnalyzer(topics)
})

// GetAnalyzer returns the analyzer that all tests of a package share.
func GetAnalyzer(t testing.TB) *headline.Analyzer {
	t.Helper()
	analyzer, err := buildAnalyzer()
	require.NoError(t, err)
	return analyzer
}
