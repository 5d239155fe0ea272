// Command swoop is the production server and its operator commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "swoop",
		Short:             "The Swoop server and its operator commands",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newParseFeedCommand(),
		newClusterCommand(),
		newSourcesCommand(),
		newTopicsCommand(),
		newUsersCommand(),
		newFeedbackCommand(),
	)
	return root
}

// newCommandGroup returns a parent of subcommands. Without Args and RunE, cobra answers a misspelt
// subcommand with the help text and exit status 0.
func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}
