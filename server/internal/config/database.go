// Package config reads and validates the server's settings from environment variables.
package config

import (
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"
)

// MinDatabaseConnections leaves room for requests while every job holds its lock and a transaction.
const MinDatabaseConnections = 12

// Database holds the settings that every command with a database needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// ReadEnvironment returns the process's environment variables by name.
func ReadEnvironment() map[string]string {
	return env.ToMap(os.Environ())
}

// LoadDatabase reads the database settings alone from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, err
	}
	return settings, settings.validate()
}

func (d Database) validate() error {
	if d.MaxConnections < MinDatabaseConnections {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d: expected at least %d", d.MaxConnections, MinDatabaseConnections)
	}
	return nil
}
