package ingest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestDisabledSourceIsNotPolled(t *testing.T) {
	f := newFixture(t)
	f.setSourceEnabled("alpha", false)

	f.runPoll()

	assert.Zero(t, f.alpha.requestCount.Load())
}

func TestDisablingSourceRestoresClusterToItsStateWithoutThatSource(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaTalksTitle, time.Hour))
	f.runPoll()
	expected := f.getOnlyCluster()
	f.beta.serveItems(f.buildItem(varelaAgreedTitle, 0))
	f.runPoll()

	f.setSourceEnabled("beta", false)

	assert.Equal(t, expected, f.getOnlyCluster())
}

func TestDisablingOnlySourceEmptiesCluster(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaAgreedTitle, time.Hour))
	f.runPoll()

	f.setSourceEnabled("alpha", false)

	actual := f.getOnlyCluster()
	assert.Empty(t, actual.SourceIDs)
	assert.Zero(t, actual.ArticleCount)
	assert.Nil(t, actual.Stage)
}

func TestEnablingSourceRestoresItsClusters(t *testing.T) {
	f := newFixture(t)
	f.alpha.serveItems(f.buildItem(varelaAgreedTitle, time.Hour))
	f.runPoll()
	expected := f.getOnlyCluster()
	f.setSourceEnabled("alpha", false)

	f.setSourceEnabled("alpha", true)

	assert.Equal(t, expected, f.getOnlyCluster())
}

func TestSetSourceEnabledRejectsUnknownSource(t *testing.T) {
	f := newFixture(t)

	assert.EqualError(t, SetSourceEnabled(t.Context(), f.db, "delta", false), `source "delta" does not exist`)
}
