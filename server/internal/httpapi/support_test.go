package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
	"swoop/internal/feedback"
)

func sendFeedback(t *testing.T, server *apptest.Server, token, text string) apptest.Response {
	return server.SendRequest(t, apptest.Request{Method: http.MethodPost, Path: "/v1/feedback", Token: token, Body: api.FeedbackInput{Text: text}})
}

func TestCreateFeedbackStoresTrimmedTextWithSender(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.Accounts.CreateMember(t)

	sendFeedback(t, server, member.Token, " More <b>Eredivisie</b> ⚽\n")

	messages, err := server.Services.Feedback.ListMessages(t.Context(), 10)
	require.NoError(t, err)
	assert.Equal(t, []feedback.Message{{Text: "More <b>Eredivisie</b> ⚽", Email: member.Email, CreatedAt: server.Clock.Now()}}, messages)
}

func TestCreateFeedbackLimitsLengthInCodePoints(t *testing.T) {
	server := apptest.NewServer(t)
	for length, expectedStatus := range map[int]int{0: http.StatusBadRequest, 2000: http.StatusNoContent, 2001: http.StatusBadRequest} {
		assert.Equal(t, expectedStatus, sendFeedback(t, server, "", " "+strings.Repeat("⚽", length)).Status, "length %d", length)
	}
}

func TestCreateFeedbackRejectsEleventhMessageOfDay(t *testing.T) {
	server := apptest.NewServer(t)
	for range 10 {
		require.Equal(t, http.StatusNoContent, sendFeedback(t, server, "", "Hello").Status)
	}

	response := sendFeedback(t, server, "", "Hello")

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.Equal(t, "86400", response.Header.Get("Retry-After"))
}

func TestFeedbackLimitOfSharedIPSparesMember(t *testing.T) {
	server := apptest.NewServer(t)
	for range 10 {
		sendFeedback(t, server, "", "Hello")
	}

	response := sendFeedback(t, server, server.Accounts.CreateMember(t).Token, "Hello")

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestGetOperatorReturnsContactEmail(t *testing.T) {
	response := apptest.NewServer(t).SendRequest(t, apptest.Request{Path: "/v1/operator"})

	assert.JSONEq(t, `{"contactEmail": "team@swoop.example"}`, string(response.Body))
}
