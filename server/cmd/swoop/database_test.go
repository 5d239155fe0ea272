package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/database/databasetest"
)

func TestCommandsSuggestMigrateOnEmptyDatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	for _, commandLine := range []string{"sources list", "topics add Varela", "users set-role nia@example.com user", "feedback list"} {
		t.Run(commandLine, func(t *testing.T) {
			_, _, err := executeRootCommand(t, strings.Fields(commandLine)...)

			assert.ErrorContains(t, err, "run `swoop migrate` first")
		})
	}
}
