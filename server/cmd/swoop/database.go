package main

import (
	"errors"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"swoop/internal/config"
	"swoop/internal/database"
)

// runWithDatabase returns a cobra RunE that passes run a pool on DATABASE_URL.
func runWithDatabase(run func(command *cobra.Command, arguments []string, db *gorm.DB) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := config.LoadDatabase(config.ReadEnvironment())
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), settings.URL, settings.MaxConnections)
		if err != nil {
			return err
		}
		return errors.Join(run(command, arguments, db), database.Close(db))
	}
}
