package main

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"swoop/internal/feedback"
)

func newFeedbackCommand() *cobra.Command {
	var limit int
	listCommand := &cobra.Command{
		Use:   "list",
		Short: "Print users' feedback as JSON lines, newest first",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(command *cobra.Command, _ []string, db *gorm.DB) error {
			if limit < 1 {
				return fmt.Errorf("--limit is %d: expected at least 1", limit)
			}
			messages, err := feedback.NewService(db, time.Now).ListMessages(command.Context(), limit)
			if err != nil {
				return err
			}
			encoder := json.NewEncoder(command.OutOrStdout())
			encoder.SetEscapeHTML(false)
			for _, message := range messages {
				if err := encoder.Encode(message); err != nil {
					return err
				}
			}
			return nil
		}),
	}
	listCommand.Flags().IntVar(&limit, "limit", 100, "maximum number of messages")

	return newCommandGroup("feedback", "Read users' feedback", listCommand)
}
