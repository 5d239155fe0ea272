package main

import (
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"swoop/internal/config"
	"swoop/internal/database"
)

const undefinedTableSQLState = "42P01"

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
		return errors.Join(describeSchemaError(run(command, arguments, db)), database.Close(db))
	}
}

// describeSchemaError adds the fix to the error of a database that has not been migrated.
func describeSchemaError(err error) error {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == undefinedTableSQLState {
		return fmt.Errorf("%w: check DATABASE_URL, or run `swoop migrate` first", err)
	}
	return err
}
