package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/account"
	"swoop/internal/account/accounttest"
)

func TestUsersSetRoleAppointsModerator(t *testing.T) {
	accounts := accounttest.NewFixture(t, createCommandDatabase(t), time.Now)
	member := accounts.CreateMember(t)

	_, _, err := executeRootCommand(t, "users", "set-role", member.Email, "moderator")

	require.NoError(t, err)
	user, err := accounts.GetUser(t.Context(), member.UserID)
	require.NoError(t, err)
	assert.Equal(t, account.RoleModerator, user.Role)
}
