package main

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const validArticleLine = `{"id":"a","title":"Arsenal sign Ansel Quillfeather","published_at":"2026-07-01T12:00:00Z"}`

func runClusterCommand(t *testing.T, lines ...string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "articles.jsonl")
	require.NoError(t, os.WriteFile(path, []byte(strings.Join(lines, "\n")), 0o600))
	var output bytes.Buffer
	command := newClusterCommand()
	command.SilenceUsage, command.SilenceErrors = true, true
	command.SetOut(&output)
	command.SetArgs([]string{path})
	err := command.Execute()
	return output.String(), err
}

func TestClusterCommandPrintsPredictionsInFileOrder(t *testing.T) {
	actual, err := runClusterCommand(t,
		validArticleLine,
		`{"id":"b","title":"Arsenal win the derby","published_at":"2026-07-01T10:00:00Z"}`,
		`{"id":"c","language":"fr","title":"Quillfeather dans le viseur d'Arsenal","published_at":"2026-07-01T11:00:00+02:00"}`,
	)

	require.NoError(t, err)
	assert.Equal(t, `{"id":"a","is_transfer":true,"cluster_id":"1","topic_ids":["arsenal","premier-league"],"stage":"confirmed"}
{"id":"b","is_transfer":false,"cluster_id":null,"topic_ids":[],"stage":null}
{"id":"c","is_transfer":true,"cluster_id":"1","topic_ids":["arsenal","premier-league"],"stage":"rumour"}
`, actual)
}

func TestClusterCommandAcceptsByteOrderMarkAndBlankLines(t *testing.T) {
	actual, err := runClusterCommand(t, "\uFEFF"+validArticleLine+"\r", "", " ")

	require.NoError(t, err)
	assert.Equal(t, 1, strings.Count(actual, "\n"))
}

func TestClusterCommandNamesLineAndCauseOfBadInput(t *testing.T) {
	for expected, line := range map[string]string{
		"line 2: invalid JSON":             `{"id":`,
		"line 2: id is missing":            `{"title":"Title","published_at":"2026-07-01T12:00:00Z"}`,
		"line 2: title is missing":         `{"id":"b","published_at":"2026-07-01T12:00:00Z"}`,
		`line 2: published_at "yesterday"`: `{"id":"b","title":"Title","published_at":"yesterday"}`,
		`line 2: id "a" repeats line 1`:    validArticleLine,
		"line 2: exceeds 1048576 bytes":    strings.Repeat("x", maxArticleLineBytes+1),
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := runClusterCommand(t, validArticleLine, line)

			assert.ErrorContains(t, err, expected)
		})
	}
}
