package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/database/databasetest"
)

// executeOnNewDatabase runs commands in order on a new, migrated database and returns the last one's output.
func executeOnNewDatabase(t *testing.T, commands ...[]string) (output string) {
	t.Helper()
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	for _, arguments := range append([][]string{{"migrate"}}, commands...) {
		var err error
		output, _, err = executeRootCommand(t, arguments...)
		require.NoError(t, err)
	}
	return output
}

var addSourceArguments = []string{"sources", "add", "Alpha Sport", "https://alpha.example/rss.xml", "--name", "Alpha Sport", "--language", "en"}

func TestSourcesListShowsAddedSourceAsPending(t *testing.T) {
	output := executeOnNewDatabase(t, addSourceArguments, []string{"sources", "list"})

	assert.Regexp(t, `(?m)^alpha-sport +pending +- +- +https://alpha.example/rss.xml +-$`, output)
}

func TestSourcesListShowsDisabledSource(t *testing.T) {
	output := executeOnNewDatabase(t, addSourceArguments, []string{"sources", "disable", "alpha-sport"}, []string{"sources", "list"})

	assert.Regexp(t, `(?m)^alpha-sport +disabled `, output)
}
