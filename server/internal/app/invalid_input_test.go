package app_test

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/feed/feedtest"
)

// newRequestSender sends requests as a moderator, whom no operation refuses for the role.
func newRequestSender(t *testing.T) func(*testing.T, apptest.Request) apptest.Response {
	server := apptest.NewServer(t)
	feedtest.CreateCluster(t, server.DB, feedtest.Cluster{PublishedAt: server.Clock.Now()})
	token := server.Accounts.CreateModerator(t).Token
	return func(t *testing.T, request apptest.Request) apptest.Response {
		request.Token = token
		return server.SendRequest(t, request)
	}
}

func TestEveryOperationRejectsMalformedBody(t *testing.T) {
	sendRequest := newRequestSender(t)
	for _, operation := range listOperations(t) {
		if operation.bodySchema == nil {
			continue
		}
		for name, testCase := range map[string]struct {
			body           string
			expectedStatus int
		}{
			"empty":         {``, http.StatusBadRequest},
			"truncated":     {`{"text": `, http.StatusBadRequest},
			"null":          {`null`, http.StatusBadRequest},
			"array":         {`[]`, http.StatusBadRequest},
			"deeply nested": {strings.Repeat("[", 100_000) + strings.Repeat("]", 100_000), http.StatusBadRequest},
			"oversized":     {`"` + strings.Repeat("a", 1<<20) + `"`, http.StatusRequestEntityTooLarge},
		} {
			t.Run(operation.id+"/"+name, func(t *testing.T) {
				request := operation.buildRequest(nil)
				request.Body = []byte(testCase.body)

				assert.NotEmpty(t, apptest.DecodeError(t, sendRequest(t, request), testCase.expectedStatus).Message)
			})
		}
	}
}

func TestEveryOperationRejectsInvalidProperty(t *testing.T) {
	sendRequest := newRequestSender(t)
	for _, operation := range listOperations(t) {
		if operation.bodySchema == nil {
			continue
		}
		for property := range operation.bodySchema.Properties {
			for name, encodedValue := range map[string]string{
				"number": `1.5`, "object": `{}`, "null": `null`, "NUL": `"abcde\u0000"`, "invalid UTF-8": "\"abcde\xff\"",
			} {
				t.Run(operation.id+"/"+property+"/"+name, func(t *testing.T) {
					request := operation.buildRequest(nil)
					request.Body.(map[string]any)[property] = "PLACEHOLDER"
					body, err := json.Marshal(request.Body)
					require.NoError(t, err)
					request.Body = bytes.Replace(body, []byte(`"PLACEHOLDER"`), []byte(encodedValue), 1)

					assert.NotEmpty(t, apptest.DecodeError(t, sendRequest(t, request), http.StatusBadRequest).Message)
				})
			}
		}
	}
}

func TestEveryOperationRejectsInvalidParameter(t *testing.T) {
	sendRequest := newRequestSender(t)
	for _, operation := range listOperations(t) {
		for _, parameter := range operation.parameters {
			values := map[string]string{"NUL": "a\x00", "invalid UTF-8": "a\xff", "too long": strings.Repeat("9", 1000)}
			if parameter.Value.Name != "q" {
				values["SQL fragment"] = "1' OR '1'='1"
			}
			if parameter.Value.Name == "cursor" {
				values["wrong key type"] = base64.RawURLEncoding.EncodeToString([]byte(`[true]`))
			}
			for name, value := range values {
				t.Run(operation.id+"/"+parameter.Value.Name+"/"+name, func(t *testing.T) {
					request := operation.buildRequest(map[string]string{parameter.Value.Name: value})

					assert.NotEmpty(t, apptest.DecodeError(t, sendRequest(t, request), http.StatusBadRequest).Message)
				})
			}
		}
	}
}

func TestNoOperationFailsOnUnknownIDs(t *testing.T) {
	server := apptest.NewServer(t)
	for _, operation := range listOperations(t) {
		t.Run(operation.id, func(t *testing.T) {
			request := operation.buildRequest(nil)
			request.Token = server.Accounts.CreateModerator(t).Token

			assert.NotEqual(t, http.StatusInternalServerError, server.SendRequest(t, request).Status)
		})
	}
}

func TestValidationErrorNamesFieldWithoutItsValue(t *testing.T) {
	body := api.PasswordCredentials{Email: "nia@example.com", Password: strings.Repeat("secret", 200)}

	response := apptest.NewServer(t).SendRequest(t, apptest.Request{Method: http.MethodPost, Path: "/v1/auth/sign-in", Body: body})

	assert.Equal(t, &map[string]string{"password": "The password is too long"}, apptest.DecodeError(t, response, http.StatusBadRequest).Fields)
}

func TestTypedEscapeSequenceIsAcceptedAsText(t *testing.T) {
	request := apptest.Request{Method: http.MethodPost, Path: "/v1/feedback", Body: api.FeedbackInput{Text: `What does \u0000 mean?`}}

	assert.Equal(t, http.StatusNoContent, apptest.NewServer(t).SendRequest(t, request).Status)
}
