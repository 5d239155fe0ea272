package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"swoop/internal/catalogstore"
)

func newTopicsCommand() *cobra.Command {
	return newCommandGroup("topics", "Extend the topics that headlines are matched against", newAddTopicCommand())
}

func newAddTopicCommand() *cobra.Command {
	var input catalogstore.TopicInput
	command := &cobra.Command{
		Use:   "add NAME",
		Short: "Add a player, or aliases of a stored player, club or league",
		Example: `  swoop topics add "Tiago Varela" --club sporting-cp --position FW --country Portugal
  swoop topics add Arsenal --alias "The Arsenal"`,
		Args: cobra.ExactArgs(1),
		RunE: runWithDatabase(func(command *cobra.Command, arguments []string, db *gorm.DB) error {
			input.Name = arguments[0]
			topicID, isCreated, err := catalogstore.AddTopic(command.Context(), db, input)
			if err != nil {
				return err
			}
			if isCreated {
				fmt.Fprintf(command.OutOrStdout(), "Added player %s\n", topicID)
			} else {
				fmt.Fprintf(command.OutOrStdout(), "Added the aliases to topic %s\n", topicID)
			}
			return nil
		}),
	}
	flags := command.Flags()
	flags.StringArrayVar(&input.Aliases, "alias", nil, "another name, capitalised as in headlines (repeatable)")
	flags.StringVar(&input.ID, "id", "", "topic id, to distinguish namesakes (default: derived from NAME)")
	flags.StringVar(&input.ClubID, "club", "", "id of a new player's club, which disambiguates the surname")
	flags.StringVar(&input.Position, "position", "", "a new player's position: GK, DF, MF or FW")
	flags.StringVar(&input.Country, "country", "", "a new player's nationality")
	return command
}
