package sampleaccounts_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/dev/sampleaccounts"
	"swoop/internal/account"
	"swoop/internal/account/accounttest"
	"swoop/internal/database/databasetest"
)

func TestModeratorSignsInAfterRepeatedCreation(t *testing.T) {
	db := databasetest.New(t)
	for range 2 {
		require.NoError(t, sampleaccounts.CreateAccounts(db, time.Now()))
	}

	session, err := accounttest.NewFixture(t, db, time.Now).
		SignInWithPassword(t.Context(), sampleaccounts.Moderator.Email, sampleaccounts.Password, "192.0.2.1")

	require.NoError(t, err)
	assert.Equal(t, account.RoleModerator, session.User.Role)
}
