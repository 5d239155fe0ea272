package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var addSourceArguments = []string{"sources", "add", "Alpha Sport", "https://alpha.example/rss.xml", "--name", "Alpha Sport", "--language", "en"}

func TestSourcesListShowsAddedSourceAsPending(t *testing.T) {
	output := executeOnNewDatabase(t, addSourceArguments, []string{"sources", "list"})

	assert.Regexp(t, `(?m)^alpha-sport +pending +- +- +https://alpha.example/rss.xml +-$`, output)
}

func TestSourcesListShowsDisabledSource(t *testing.T) {
	output := executeOnNewDatabase(t, addSourceArguments, []string{"sources", "disable", "alpha-sport"}, []string{"sources", "list"})

	assert.Regexp(t, `(?m)^alpha-sport +disabled `, output)
}

func TestSourcesEnableUndoesDisable(t *testing.T) {
	output := executeOnNewDatabase(t, addSourceArguments,
		[]string{"sources", "disable", "alpha-sport"}, []string{"sources", "enable", "Alpha Sport"}, []string{"sources", "list"})

	assert.Regexp(t, `(?m)^alpha-sport +pending `, output)
}
