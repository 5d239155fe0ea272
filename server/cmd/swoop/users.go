package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"swoop/internal/account"
)

func newUsersCommand() *cobra.Command {
	return newCommandGroup("users", "Manage accounts", newSetRoleCommand())
}

func newSetRoleCommand() *cobra.Command {
	return &cobra.Command{
		Use:     "set-role EMAIL user|moderator",
		Short:   "Appoint or remove a moderator, with immediate effect",
		Example: "  swoop users set-role sam@example.com moderator",
		Args:    cobra.ExactArgs(2),
		RunE: runWithDatabase(func(command *cobra.Command, arguments []string, db *gorm.DB) error {
			email, role := arguments[0], account.Role(arguments[1])
			if err := account.SetRole(db.WithContext(command.Context()), email, role); err != nil {
				return err
			}
			_, err := fmt.Fprintf(command.OutOrStdout(), "%s now has the role %s\n", email, role)
			return err
		}),
	}
}
