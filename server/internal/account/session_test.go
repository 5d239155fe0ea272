package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/account"
)

func TestNewServiceRejectsShortSigningKey(t *testing.T) {
	_, err := account.NewService(nil, time.Now, nil, account.Options{SigningKey: []byte(strings.Repeat("k", 31))})

	assert.ErrorContains(t, err, "SESSION_SIGNING_KEY has 31 bytes")
}

func TestAuthenticateAppliesRoleChangeToExistingToken(t *testing.T) {
	f := newFixture(t)
	member := f.CreateMember(t)
	require.NoError(t, account.SetRole(f.db, strings.ToUpper(member.Email), account.RoleModerator))

	principal, err := f.Authenticate(t.Context(), member.Token)

	require.NoError(t, err)
	assert.True(t, principal.IsModerator())
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	f := newFixture(t)
	phoneSession, tabletSession := f.signInWithCode(t), f.signInWithCode(t)
	principal, err := f.Authenticate(t.Context(), phoneSession.Token)
	require.NoError(t, err)

	require.NoError(t, f.SignOut(t.Context(), principal.SessionID))

	_, err = f.Authenticate(t.Context(), tabletSession.Token)
	assert.NoError(t, err)
}

func TestDeleteExpiredCredentialsKeepsOnlyValidRows(t *testing.T) {
	f := newFixture(t)
	f.signInWithCode(t)
	f.requestCode(t)
	f.clock.Advance(account.SessionLifetime)
	member := f.CreateMember(t)
	require.NoError(t, f.RequestCode(t.Context(), member.Email, testIP))

	require.NoError(t, account.DeleteExpiredCredentials(f.db, f.clock.Now()))

	assert.Equal(t, 1, f.countRows(t, "sessions"))
	assert.Equal(t, 1, f.countRows(t, "sign_in_codes"))
}
