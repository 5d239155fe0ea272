package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/clocktest"
	"swoop/internal/feedback"
)

func TestFeedbackListPrintsNewestMessagesUpToLimit(t *testing.T) {
	service := feedback.NewService(createCommandDatabase(t), clocktest.New().Now)
	for _, text := range []string{"Older", "Newer\nwith two lines"} {
		require.NoError(t, service.CreateMessage(t.Context(), text, nil, "192.0.2.1"))
	}

	output, _, err := executeRootCommand(t, "feedback", "list", "--limit", "1")

	require.NoError(t, err)
	assert.JSONEq(t, `{"text": "Newer\nwith two lines", "created_at": "2027-01-15T12:00:00Z"}`, output)
}

func TestFeedbackListRejectsLimitBelowOne(t *testing.T) {
	createCommandDatabase(t)

	_, _, err := executeRootCommand(t, "feedback", "list", "--limit", "0")

	assert.ErrorContains(t, err, "--limit is 0")
}
