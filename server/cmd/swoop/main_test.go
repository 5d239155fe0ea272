package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBinaryLinksNoDevOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "swoop/internal/billing/appstore")
	assert.NotRegexp(t, `(?m)^(swoop/dev(/.*)?|swoop/.*/(\w+)test|testing)$`, string(output))
}

func TestCommandGroupsRejectUnknownSubcommand(t *testing.T) {
	for _, group := range []string{"sources", "topics", "users", "feedback"} {
		t.Run(group, func(t *testing.T) {
			_, _, err := executeRootCommand(t, group, "disabel")

			assert.ErrorContains(t, err, `unknown command "disabel"`)
		})
	}
}
