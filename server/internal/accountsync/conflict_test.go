package accountsync_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"swoop/internal/accountsync"
)

type itemKind struct{ addAction, removeAction, itemID string }

var itemKinds = []itemKind{
	{"followTopic", "clearTopic", topicID},
	{"blockTopic", "clearTopic", topicID},
	{"blockSource", "unblockSource", sourceID},
	{"saveCluster", "unsaveCluster", clusterID},
	{"savePost", "unsavePost", postID},
}

func (k itemKind) buildAddition(minute int) accountsync.Operation {
	return buildOperation(k.addAction, k.itemID, minute)
}

func (k itemKind) buildRemoval(minute int) accountsync.Operation {
	return buildOperation(k.removeAction, k.itemID, minute)
}

func runForEachKind(t *testing.T, test func(t *testing.T, f fixture, kind itemKind)) {
	f := newFixture(t)
	for _, kind := range slices.Concat(itemKinds, []itemKind{{"mergeFollowTopic", "clearTopic", topicID}}) {
		t.Run(kind.addAction, func(t *testing.T) { test(t, f.withNewMember(t), kind) })
	}
}

func TestRetriedAdditionDoesNotUndoDeletion(t *testing.T) {
	runForEachKind(t, func(t *testing.T, f fixture, kind itemKind) {
		f.sendOperations(t, kind.buildAddition(1))
		f.sendOperations(t, kind.buildRemoval(2))

		assert.Zero(t, countItems(f.sendOperations(t, kind.buildAddition(1))))
	})
}

func TestLateAdditionDoesNotUndoDeletion(t *testing.T) {
	runForEachKind(t, func(t *testing.T, f fixture, kind itemKind) {
		f.sendOperations(t, kind.buildRemoval(2))

		assert.Zero(t, countItems(f.sendOperations(t, kind.buildAddition(1))))
	})
}

func TestDeletionWinsOverSimultaneousAddition(t *testing.T) {
	runForEachKind(t, func(t *testing.T, f fixture, kind itemKind) {
		f.sendOperations(t, kind.buildRemoval(1))

		assert.Zero(t, countItems(f.sendOperations(t, kind.buildAddition(1))))
	})
}

func TestAdditionAfterDeletionRestoresItem(t *testing.T) {
	runForEachKind(t, func(t *testing.T, f fixture, kind itemKind) {
		f.sendOperations(t, kind.buildRemoval(1))

		assert.Equal(t, 1, countItems(f.sendOperations(t, kind.buildAddition(2))))
	})
}

func TestFutureDatedAdditionCanBeDeleted(t *testing.T) {
	f := newFixture(t)
	f.sendOperations(t, buildOperation("followTopic", topicID, 100_000))
	f.clock.Advance(time.Minute)

	state := f.sendOperations(t, buildOperation("clearTopic", topicID, 61))

	assert.Empty(t, state.FollowedTopics)
}

func TestMergedFollowKeepsAccountBlock(t *testing.T) {
	f := newFixture(t)
	f.sendOperations(t, buildOperation("blockTopic", topicID, 1))

	state := f.sendOperations(t, buildOperation("mergeFollowTopic", topicID, 2))

	assert.Len(t, state.BlockedTopics, 1)
	assert.Empty(t, state.FollowedTopics)
}

func TestLaterFollowReplacesBlock(t *testing.T) {
	f := newFixture(t)
	f.sendOperations(t, buildOperation("blockTopic", topicID, 1))

	state := f.sendOperations(t, buildOperation("followTopic", topicID, 2))

	assert.Len(t, state.FollowedTopics, 1)
	assert.Empty(t, state.BlockedTopics)
}

func TestStateIsIndependentOfOrderRepetitionAndBatching(t *testing.T) {
	f := newFixture(t)
	kinds := slices.Concat(itemKinds, []itemKind{{"enableCollapsedMode", "disableCollapsedMode", ""}, {"enablePush", "disablePush", ""}})
	rapid.Check(t, func(rapidT *rapid.T) {
		var operations []accountsync.Operation
		for minute, kind := range rapid.SliceOfN(rapid.SampledFrom(kinds), 1, 8).Draw(rapidT, "kinds") {
			choices := []accountsync.Operation{kind.buildAddition(minute), kind.buildRemoval(minute)}
			operations = append(operations, rapid.SampledFrom(choices).Draw(rapidT, "operation"))
		}
		expected := f.withNewMember(t).sendOperations(t, operations...)

		otherAccount := f.withNewMember(t)
		deliveries := rapid.Permutation(slices.Repeat(operations, 2)).Draw(rapidT, "deliveries")
		var actual accountsync.State
		for batch := range slices.Chunk(deliveries, rapid.IntRange(1, 6).Draw(rapidT, "batchSize")) {
			actual = otherAccount.sendOperations(t, batch...)
		}

		assert.Equal(rapidT, expected, actual)
	})
}
