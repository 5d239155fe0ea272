package main

import (
	"encoding/json"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/spf13/cobra"

	"swoop/internal/catalog"
	"swoop/internal/catalogstore"
	"swoop/internal/feedfetch"
	"swoop/internal/feedparse"
)

type parsedItemOutput struct {
	Title       string    `json:"title"`
	Description string    `json:"description"`
	URL         string    `json:"url"`
	ImageURL    *string   `json:"image_url"`
	PublishedAt time.Time `json:"published_at"`
}

func newParseFeedCommand() *cobra.Command {
	var feedURL, sourceID string
	command := &cobra.Command{
		Use:   "parse-feed FILE",
		Short: "Print the items of an RSS or Atom file as JSON lines, as a poll reads them",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			options, err := buildParseOptions(feedURL, sourceID)
			if err != nil {
				return err
			}
			document, err := parseFeedFile(arguments[0], options)
			if err != nil {
				return fmt.Errorf("parse %s: %w", arguments[0], err)
			}
			for _, warning := range document.Warnings {
				command.PrintErrln("Warning:", warning)
			}
			return writeParsedItems(command.OutOrStdout(), document.Items)
		},
	}
	command.Flags().StringVar(&feedURL, "url", "", "URL of the feed, the base of its relative links")
	command.Flags().StringVar(&sourceID, "source", "", "id of the catalogue source whose time zone and feed URL apply")
	return command
}

func buildParseOptions(feedURL, sourceID string) (feedparse.Options, error) {
	options := feedparse.Options{FetchedAt: time.Now()}
	if sourceID != "" {
		source, err := findCatalogSource(sourceID)
		if err != nil {
			return options, err
		}
		if options.TimeZone, err = feedparse.LoadTimeZone(source.TimeZone); err != nil {
			return options, err
		}
		if feedURL == "" {
			feedURL = source.Feeds[0].URL
		}
	}
	var err error
	if feedURL != "" {
		options.FeedURL, err = catalogstore.ParseFeedURL(feedURL)
	}
	return options, err
}

func findCatalogSource(sourceID string) (catalog.Source, error) {
	content, err := catalog.Load()
	if err != nil {
		return catalog.Source{}, err
	}
	for _, source := range content.Sources {
		if source.ID == catalogstore.BuildID(sourceID) {
			return source, nil
		}
	}
	return catalog.Source{}, fmt.Errorf("--source %q is not a catalogue source id, such as %q", sourceID, content.Sources[0].ID)
}

func parseFeedFile(path string, options feedparse.Options) (feedparse.Document, error) {
	file, err := os.Open(path)
	if err != nil {
		return feedparse.Document{}, err
	}
	defer file.Close()
	body, err := feedfetch.ReadBody(file)
	if err != nil {
		return feedparse.Document{}, err
	}
	return feedparse.Parse(body, options)
}

func writeParsedItems(writer io.Writer, items []feedparse.Item) error {
	encoder := json.NewEncoder(writer)
	encoder.SetEscapeHTML(false)
	for _, item := range items {
		output := parsedItemOutput{Title: item.Title, Description: item.Description, URL: item.URL, PublishedAt: item.PublishedAt}
		if item.ImageURL != "" {
			output.ImageURL = &item.ImageURL
		}
		if err := encoder.Encode(output); err != nil {
			return err
		}
	}
	return nil
}
