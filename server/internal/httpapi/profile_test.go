package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
)

func TestGetProfileDerivesAdFreeFromExpiry(t *testing.T) {
	server := apptest.NewServer(t)
	token := server.Accounts.CreateMember(t).Token
	for remaining, expected := range map[time.Duration]bool{time.Second: true, 0: false} {
		require.NoError(t, server.DB.Exec("UPDATE users SET ad_free_until = ?", server.Clock.Now().Add(remaining)).Error)

		response := server.SendRequest(t, apptest.Request{Path: "/v1/me", Token: token})

		assert.Equal(t, expected, apptest.DecodeBody[api.Profile](t, response).AdFree, "remaining: %s", remaining)
	}
}

func TestUpdateProfileReturnsNewDisplayName(t *testing.T) {
	server := apptest.NewServer(t)

	response := server.SendRequest(t, apptest.Request{
		Method: http.MethodPatch, Path: "/v1/me", Token: server.Accounts.CreateMember(t).Token,
		Body: api.ProfileInput{DisplayName: "xg_tom"},
	})

	assert.Equal(t, new("xg_tom"), apptest.DecodeBody[api.Profile](t, response).DisplayName)
}

func TestUpdateProfileRejectsRoleProperty(t *testing.T) {
	server := apptest.NewServer(t)

	response := server.SendRequest(t, apptest.Request{
		Method: http.MethodPatch, Path: "/v1/me", Token: server.Accounts.CreateMember(t).Token,
		Body: map[string]string{"displayName": "xg_tom", "role": "moderator"},
	})

	assert.Equal(t, http.StatusBadRequest, response.Status)
}
