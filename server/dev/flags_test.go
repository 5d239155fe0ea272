package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseFlagsResolvesReplayPathFromDirectoryOfNpm(t *testing.T) {
	t.Setenv("INIT_CWD", "/checkout")
	for path, expected := range map[string]string{"../corpus/news.jsonl": "/corpus/news.jsonl", "/data/news.jsonl": "/data/news.jsonl"} {
		parsed, err := parseFlags([]string{"--replay", path})

		require.NoError(t, err)
		assert.Equal(t, expected, parsed.replayPath)
	}
}

func TestParseFlagsRejectsReplayWithLive(t *testing.T) {
	_, err := parseFlags([]string{"--replay", "news.jsonl", "--live"})

	assert.ErrorContains(t, err, "mutually exclusive")
}

func TestParseFlagsRejectsPositionalArgument(t *testing.T) {
	_, err := parseFlags([]string{"news.jsonl"})

	assert.ErrorContains(t, err, `unexpected argument "news.jsonl"`)
}
