package accountsync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/account"
	"swoop/internal/account/accounttest"
	"swoop/internal/accountsync"
	"swoop/internal/clocktest"
	"swoop/internal/database/databasetest"
)

const (
	topicID          = "arsenal"
	sourceID         = "touchline"
	clusterID        = "7"
	removedClusterID = "3"
	postID           = "0b0e7c1e-5a52-4c0b-9d53-3f1f6d1c2a10"
)

// startTime is one hour before the fixture's clock.
var startTime = clocktest.New().Now().Add(-time.Hour)

type fixture struct {
	*accountsync.Service
	db        *gorm.DB
	clock     *clocktest.Clock
	accounts  *accounttest.Fixture
	principal account.Principal
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	db, clock := databasetest.New(t), clocktest.New()
	for statement, id := range map[string]string{
		`INSERT INTO topics (id, name, kind, search_phrases) VALUES (?, 'Arsenal', 'club', '{}')`:             topicID,
		`INSERT INTO sources (id, name, domain, language) VALUES (?, 'Touchline', 'touchline.example', 'en')`: sourceID,
		`INSERT INTO posts (id, type, title) VALUES (?, 'story', 'A fair price?')`:                            postID,
		`INSERT INTO clusters (id, topic_ids, source_ids, article_count, first_seen, last_updated, rank_score)
		 VALUES (?, '{}', '{}', 1, now(), now(), 0)`: clusterID,
	} {
		require.NoError(t, db.Exec(statement, id).Error)
	}
	f := fixture{Service: accountsync.NewService(db, clock.Now), db: db, clock: clock, accounts: accounttest.NewFixture(t, db, clock.Now)}
	return f.withNewMember(t)
}

func (f fixture) withNewMember(t *testing.T) fixture {
	f.principal = f.accounts.CreateMember(t).Principal
	return f
}

func (f fixture) sendOperations(t *testing.T, operations ...accountsync.Operation) accountsync.State {
	t.Helper()
	state, err := f.SyncAccount(t.Context(), f.principal, operations)
	require.NoError(t, err)
	return state
}

// buildOperation returns an operation made the given number of minutes after startTime.
func buildOperation(action, itemID string, minute int) accountsync.Operation {
	return accountsync.Operation{Action: action, ItemID: itemID, ChangedAt: startTime.Add(time.Duration(minute) * time.Minute)}
}

func countItems(state accountsync.State) int {
	return len(state.FollowedTopics) + len(state.BlockedTopics) + len(state.BlockedSources) + len(state.SavedItems)
}
