package accountsync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/account"
	"swoop/internal/accountsync"
	"swoop/internal/apperror"
)

func TestStateHoldsOnlyTheCallersItems(t *testing.T) {
	runForEachKind(t, func(t *testing.T, f fixture, kind itemKind) {
		f.sendOperations(t, kind.buildAddition(1))

		assert.Zero(t, countItems(f.withNewMember(t).sendOperations(t)))
	})
}

func TestSettingsAreStored(t *testing.T) {
	state := newFixture(t).sendOperations(t, buildOperation("enableCollapsedMode", "", 1), buildOperation("disablePush", "", 1))

	assert.Equal(t, accountsync.Settings{CollapsedMode: true, PushThreshold: "off"}, state.Settings)
}

func TestSavedItemsAreOrderedBySavedAt(t *testing.T) {
	restoredPost := buildOperation("savePost", postID, 2)
	restoredPost.SavedAt = &startTime

	state := newFixture(t).sendOperations(t, buildOperation("saveCluster", clusterID, 1), restoredPost)

	assert.Equal(t, []accountsync.SavedItem{
		{ItemType: "cluster", ItemID: clusterID, SavedAt: startTime.Add(time.Minute), IsAvailable: true},
		{ItemType: "post", ItemID: postID, SavedAt: startTime, IsAvailable: true},
	}, state.SavedItems)
}

func TestClusterRemovedByRetentionStaysSaved(t *testing.T) {
	state := newFixture(t).sendOperations(t, buildOperation("saveCluster", removedClusterID, 0))

	expected := accountsync.SavedItem{ItemType: "cluster", ItemID: removedClusterID, SavedAt: startTime, IsAvailable: false}
	assert.Equal(t, []accountsync.SavedItem{expected}, state.SavedItems)
}

func TestHiddenPostIsListedOnlyForAuthorAndModerators(t *testing.T) {
	f := newFixture(t)
	author := f.accounts.CreateMember(t).Principal
	require.NoError(t, f.db.Exec("UPDATE posts SET hidden_at = now(), author_id = ?", author.UserID).Error)
	for name, testCase := range map[string]struct {
		principal     account.Principal
		expectedCount int
	}{
		"author":       {author, 1},
		"moderator":    {f.accounts.CreateModerator(t).Principal, 1},
		"other member": {f.principal, 0},
	} {
		t.Run(name, func(t *testing.T) {
			f.principal = testCase.principal

			state := f.sendOperations(t, buildOperation("savePost", postID, 1))

			assert.Len(t, state.SavedItems, testCase.expectedCount)
		})
	}
}

func TestUnknownItemsAreIgnored(t *testing.T) {
	state := newFixture(t).sendOperations(t,
		buildOperation("followTopic", "unknown", 1),
		buildOperation("blockSource", "unknown", 1),
		buildOperation("saveCluster", "999", 1),
		buildOperation("savePost", uuid.NewString(), 1),
	)

	assert.Zero(t, countItems(state))
}

func TestTimeOutsidePostgreSQLRangeIsAccepted(t *testing.T) {
	operation := accountsync.Operation{Action: "saveCluster", ItemID: clusterID, ChangedAt: time.Time{}.AddDate(-1, 0, 0)}

	assert.Len(t, newFixture(t).sendOperations(t, operation).SavedItems, 1)
}

func TestMalformedItemIDRejectsWholeRequest(t *testing.T) {
	runForEachKind(t, func(t *testing.T, f fixture, kind itemKind) {
		operations := []accountsync.Operation{kind.buildAddition(1), buildOperation(kind.addAction, "1' OR '1'='1", 2)}

		_, err := f.SyncAccount(t.Context(), f.principal, operations)

		var appError *apperror.Error
		require.ErrorAs(t, err, &appError)
		assert.Contains(t, appError.Fields, "operations.1.itemId")
		assert.Zero(t, countItems(f.sendOperations(t)))
	})
}

func TestSyncOfDeletedAccountIsUnauthenticated(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.accounts.DeleteUser(t.Context(), f.principal.UserID))

	_, err := f.SyncAccount(t.Context(), f.principal, nil)

	assert.ErrorIs(t, err, account.ErrSessionInvalid)
}

func TestDeletingAccountRemovesSyncedRows(t *testing.T) {
	f := newFixture(t)
	for _, kind := range itemKinds {
		f.sendOperations(t, kind.buildAddition(1))
	}

	require.NoError(t, f.accounts.DeleteUser(t.Context(), f.principal.UserID))

	for _, table := range []string{"users", "sessions", "topic_preferences", "source_blocks", "saved_clusters", "saved_posts"} {
		var rowCount int64
		require.NoError(t, f.db.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}
