package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func writeFeedFile(t *testing.T) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "rss.xml")
	require.NoError(t, os.WriteFile(path, []byte(`<rss><channel>
		<item><title>Varela signs</title><link>/varela?utm_source=rss</link><pubDate>27 Aug 2020 10:00 EST</pubDate></item>
		<item><title>No link</title></item>
	</channel></rss>`), 0o600))
	return path
}

func TestParseFeedCommandAppliesFeedURLAndSourceTimeZone(t *testing.T) {
	output, _, err := executeRootCommand(t, "parse-feed", writeFeedFile(t), "--url", "https://news.example/rss.xml", "--source", "ESPN")

	require.NoError(t, err)
	assert.JSONEq(t, `{
		"title": "Varela signs", "description": "", "url": "https://news.example/varela",
		"image_url": null, "published_at": "2020-08-27T14:00:00Z"
	}`, output)
}

func TestParseFeedCommandWarnsAboutSkippedItem(t *testing.T) {
	_, errorOutput, err := executeRootCommand(t, "parse-feed", writeFeedFile(t), "--url", "https://news.example/rss.xml")

	require.NoError(t, err)
	assert.Equal(t, "Warning: item 2 skipped: link is empty\n", errorOutput)
}

func TestParseFeedCommandRejectsUnknownSource(t *testing.T) {
	_, _, err := executeRootCommand(t, "parse-feed", writeFeedFile(t), "--source", "unknown")

	assert.ErrorContains(t, err, `--source "unknown" is not a catalogue source id`)
}
