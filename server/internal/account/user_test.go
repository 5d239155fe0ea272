package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/account"
)

func TestSetDisplayNameStoresNormalizedName(t *testing.T) {
	f := newFixture(t)
	userID := f.CreateMember(t).UserID
	for input, expected := range map[string]string{
		"  North   Bank ":       "North Bank",
		"Lea\u0303o_1906":       "Leão_1906",
		"N’Golo":                "N’Golo",
		"Arsenal Scunthorpe":    "Arsenal Scunthorpe",
		"Шахтар":                "Шахтар",
		"손흥민":                   "손흥민",
		strings.Repeat("é", 30): strings.Repeat("é", 30),
	} {
		t.Run(expected, func(t *testing.T) {
			user, err := f.SetDisplayName(t.Context(), userID, input, false)

			require.NoError(t, err)
			assert.Equal(t, expected, *user.DisplayName)
		})
	}
}

func TestSetDisplayNameRejectsSuspendedMember(t *testing.T) {
	f := newFixture(t)
	userID := f.CreateMember(t).UserID
	require.NoError(t, f.db.Exec("UPDATE users SET suspended_at = now()").Error)

	_, err := f.SetDisplayName(t.Context(), userID, "North Bank", false)

	assert.ErrorContains(t, err, "suspended")
}

func TestSetDisplayNameNamesTheBrokenRule(t *testing.T) {
	f := newFixture(t)
	_, err := f.SetDisplayName(t.Context(), f.CreateMember(t).UserID, "Zé_Tom", false)
	require.NoError(t, err)
	userID := f.CreateMember(t).UserID
	for expectedMessage, displayNames := range map[string][]string{
		"Use 3 to 30 characters": {" ab ", strings.Repeat("a", 31)},
		"Use only letters":       {"nia@example.com", "<b>nia</b>", "nia\u202e", "\u3164\u3164\u3164"},
		"Include a letter":       {"___"},
		"from one alphabet":      {"d\u0435leted user"},
		"reserved":               {"deleted user", "Deleted_User 2", "DeIeted us3r", "ｄｅｌｅｔｅｄ ｕｓｅｒ", "Moderator", "Swoop Team"},
		"against the community":  {"fuck_spurs"},
		"That name is taken":     {"Zé_Tom", "ZE TOM", "zetom"},
	} {
		for _, displayName := range displayNames {
			t.Run(displayName, func(t *testing.T) {
				_, err := f.SetDisplayName(t.Context(), userID, displayName, false)

				assert.Contains(t, requireAppError(t, err).Fields["displayName"], expectedMessage)
			})
		}
	}
}

func TestSetDisplayNameAllowsChangingCaseOfOwnName(t *testing.T) {
	f := newFixture(t)
	member := f.CreateMember(t)

	_, err := f.SetDisplayName(t.Context(), member.UserID, strings.ToUpper(member.DisplayName), false)

	assert.NoError(t, err)
}

func TestFirstDisplayNameRequiresAcceptingRules(t *testing.T) {
	f := newFixture(t)

	_, err := f.SetDisplayName(t.Context(), f.signInWithCode(t).User.ID, "northbank_nia", false)

	assert.Contains(t, requireAppError(t, err).Fields, "acceptsRules")
}

func TestDeleteUserRemovesPendingCode(t *testing.T) {
	f := newFixture(t)
	userID := f.signInWithCode(t).User.ID
	f.requestCode(t)

	require.NoError(t, f.DeleteUser(t.Context(), userID))

	assert.Zero(t, f.countRows(t, "sign_in_codes"))
}

func TestDeleteUserKeepsOtherAccounts(t *testing.T) {
	f := newFixture(t)
	otherMember := f.CreateMember(t)

	require.NoError(t, f.DeleteUser(t.Context(), f.CreateMember(t).UserID))

	_, err := f.Authenticate(t.Context(), otherMember.Token)
	assert.NoError(t, err)
}

func TestSetRoleRejectsUnknownAddress(t *testing.T) {
	err := account.SetRole(newFixture(t).db, testEmail, account.RoleModerator)

	assert.ErrorContains(t, err, "no account has the address nia@example.com")
}

func TestSetRoleRejectsUnknownRole(t *testing.T) {
	err := account.SetRole(nil, testEmail, "admin")

	assert.EqualError(t, err, `role is "admin": expected user or moderator`)
}
