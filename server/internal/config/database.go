package config

import "fmt"

// MinDatabaseConnections leaves room for requests while every job holds its lock and a transaction.
const MinDatabaseConnections = 12

// Database holds the settings that every command with a database needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// LoadDatabase reads the database settings alone from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := parseEnvironment[Database](environment)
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
