package main

import (
	"cmp"
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"swoop/internal/catalogstore"
	"swoop/internal/ingest"
)

func newSourcesCommand() *cobra.Command {
	return newCommandGroup("sources", "Inspect and change the sources that the server polls",
		newListSourcesCommand(),
		newAddSourceCommand(),
		newSetSourceEnabledCommand("disable", "Stop polling a source and remove its articles from the API", false),
		newSetSourceEnabledCommand("enable", "Resume polling a source and restore its articles", true),
	)
}

func newListSourcesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "Print each feed's state, last success, newest item and error",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(command *cobra.Command, _ []string, db *gorm.DB) error {
			statuses, err := ingest.ListSourceFeedStatuses(command.Context(), db)
			if err != nil {
				return err
			}
			table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
			fmt.Fprintln(table, "SOURCE\tSTATE\tLAST SUCCESS\tNEWEST ITEM\tURL\tERROR")
			for _, status := range statuses {
				fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\t%s\n", status.SourceID, status.ComputeState(time.Now()),
					formatOptionalTime(status.LastSuccessAt), formatOptionalTime(status.NewestItemAt), status.URL, cmp.Or(status.LastError, "-"))
			}
			return table.Flush()
		}),
	}
}

func formatOptionalTime(instant time.Time) string {
	if instant.IsZero() {
		return "-"
	}
	return instant.UTC().Format(time.RFC3339)
}

func newAddSourceCommand() *cobra.Command {
	var input catalogstore.SourceFeedInput
	command := &cobra.Command{
		Use:     "add SOURCE_ID FEED_URL",
		Short:   "Add a source, or another feed of a stored source",
		Example: `  swoop sources add the-touchline https://the-touchline.example/rss.xml --name "The Touchline" --language en`,
		Args:    cobra.ExactArgs(2),
		RunE: runWithDatabase(func(command *cobra.Command, arguments []string, db *gorm.DB) error {
			input.SourceID, input.URL = catalogstore.BuildID(arguments[0]), arguments[1]
			if err := catalogstore.AddSourceFeed(command.Context(), db, input); err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Added the feed to source %s\n", input.SourceID)
			return nil
		}),
	}
	flags := command.Flags()
	flags.StringVar(&input.Name, "name", "", "name that readers see (required for a new source)")
	flags.StringVar(&input.Language, "language", "", "two-letter language code (required for a new source)")
	flags.StringVar(&input.Domain, "domain", "", "domain of a new source (default: the host of FEED_URL)")
	flags.StringVar(&input.TimeZone, "time-zone", "", "IANA zone of a new source whose dates have no correct offset")
	flags.BoolVar(&input.IsTransferOnly, "transfer-only", false, "the feed carries only transfer news")
	return command
}

func newSetSourceEnabledCommand(name, description string, isEnabled bool) *cobra.Command {
	return &cobra.Command{
		Use:   name + " SOURCE_ID",
		Short: description,
		Args:  cobra.ExactArgs(1),
		RunE: runWithDatabase(func(command *cobra.Command, arguments []string, db *gorm.DB) error {
			sourceID := catalogstore.BuildID(arguments[0])
			if err := ingest.SetSourceEnabled(command.Context(), db, sourceID, isEnabled); err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Source %s is %sd\n", sourceID, name)
			return nil
		}),
	}
}
