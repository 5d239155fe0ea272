package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"swoop/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(command *cobra.Command, _ []string, db *gorm.DB) error {
			return database.Migrate(command.Context(), db)
		}),
	}
}
