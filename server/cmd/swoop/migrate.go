package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"swoop/internal/app"
	"swoop/internal/catalog"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations and load the catalogue",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(command *cobra.Command, _ []string, db *gorm.DB) error {
			content, err := catalog.Load()
			if err != nil {
				return err
			}
			return app.PrepareDatabase(command.Context(), db, content)
		}),
	}
}
