package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/account"
	"swoop/internal/app/apptest"
)

const (
	signInEmail    = "nia@example.com"
	signInPassword = "correct horse"
)

func buildAuthRequest(action string, body any) apptest.Request {
	return apptest.Request{Method: http.MethodPost, Path: "/v1/auth/" + action, Body: body}
}

func buildCodeRequest(email string) apptest.Request {
	return buildAuthRequest("request-code", api.SignInCodeRequest{Email: email})
}

// receiveSignInCode requests a code and returns it as received over SMTP.
func receiveSignInCode(t *testing.T, server *apptest.Server) string {
	t.Helper()
	require.Equal(t, http.StatusNoContent, server.SendRequest(t, buildCodeRequest(signInEmail)).Status)
	message, ok := server.Mail.FindLatestMessage(signInEmail)
	require.True(t, ok)
	return message.Code
}

func createPasswordAccount(t *testing.T, server *apptest.Server, code string) api.Session {
	t.Helper()
	credentials := api.CodeCredentials{Email: signInEmail, Code: code, NewPassword: new(signInPassword)}
	return apptest.DecodeBody[api.Session](t, server.SendRequest(t, buildAuthRequest("verify-code", credentials)))
}

func TestMailedCodeStartsSessionOnAnotherReplica(t *testing.T) {
	server := apptest.NewServer(t)

	session := createPasswordAccount(t, server.NewReplica(t), receiveSignInCode(t, server))

	response := server.SendRequest(t, apptest.Request{Path: "/v1/me", Token: session.Token})
	assert.Equal(t, session.Profile, apptest.DecodeBody[api.Profile](t, response))
}

func TestPasswordSignInReturnsTheAccount(t *testing.T) {
	server := apptest.NewServer(t)
	expected := createPasswordAccount(t, server, receiveSignInCode(t, server)).Profile

	response := server.SendRequest(t, buildAuthRequest("sign-in", api.PasswordCredentials{Email: signInEmail, Password: signInPassword}))

	assert.Equal(t, expected, apptest.DecodeBody[api.Session](t, response).Profile)
}

func TestRequestCodeAnswersAlikeWithAndWithoutAccount(t *testing.T) {
	server := apptest.NewServer(t)

	for _, email := range []string{server.Accounts.CreateMember(t).Email, "nobody@example.com"} {
		assert.Equal(t, http.StatusNoContent, server.SendRequest(t, buildCodeRequest(email)).Status, email)
	}
}

func TestRequestCodeReportsUnavailableMailServer(t *testing.T) {
	server := apptest.NewServer(t)
	require.NoError(t, server.Mail.Close())

	response := server.SendRequest(t, buildCodeRequest(signInEmail))

	assert.Equal(t, "mail_unavailable", apptest.DecodeError(t, response, http.StatusServiceUnavailable).Code)
}

func TestSignInLinkPageDoesNotConsumeCode(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveSignInCode(t, server)

	response := server.SendRequest(t, apptest.Request{Path: account.SignInLinkPath})

	require.Contains(t, string(response.Body), "swoop://sign-in")
	assert.NotEmpty(t, createPasswordAccount(t, server, code).Token)
}

func TestLogsHoldNoCredential(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveSignInCode(t, server)
	token := createPasswordAccount(t, server, code).Token

	for _, request := range []apptest.Request{
		buildAuthRequest("verify-code", api.CodeCredentials{Email: signInEmail, Code: code}),
		buildAuthRequest("sign-in", api.PasswordCredentials{Email: signInEmail, Password: signInPassword}),
		buildAuthRequest("sign-in", map[string]any{"email": signInEmail, "password": []string{signInPassword}}),
		{Path: "/v1/me", Token: token},
	} {
		server.SendRequest(t, request)
		// Only a failure of the server logs an error's text.
		require.NoError(t, server.DB.Exec("ALTER TABLE users RENAME TO missing_users").Error)
		server.SendRequest(t, request)
		require.NoError(t, server.DB.Exec("ALTER TABLE missing_users RENAME TO users").Error)
	}

	logs := server.ReadLogs()
	require.Contains(t, logs, `"status":500`)
	assert.NotRegexp(t, `\b`+code+`\b`, logs)
	for _, secret := range []string{signInPassword, token, signInEmail} {
		assert.NotContains(t, logs, secret)
	}
}
