// Package localdatabase creates and drops databases for the dev server, tests and benchmarks.
package localdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/database"
)

const defaultURL = "postgres://127.0.0.1:5432/swoop_dev"

// Server is the PostgreSQL server that DATABASE_URL names, or else the local one.
type Server struct {
	url url.URL
}

// FindServer reads DATABASE_URL.
func FindServer() (Server, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || serverURL.Scheme == "" {
		return Server{}, database.ErrMalformedURL
	}
	return Server{url: *serverURL}, nil
}

// DatabaseName returns the database that DATABASE_URL names.
func (s Server) DatabaseName() string {
	return cmp.Or(strings.TrimPrefix(s.url.Path, "/"), "swoop_dev")
}

// BuildURL returns the address of the database called name.
func (s Server) BuildURL(name string) string {
	s.url.Path = "/" + name
	return s.url.String()
}

// GenerateName returns a unique database name that starts with prefix.
func GenerateName(prefix string) string {
	return prefix + "_" + strings.ToLower(rand.Text())
}

// CreateDatabase creates the database called name unless it exists.
func (s Server) CreateDatabase(ctx context.Context, name string) error {
	return s.runMaintenance(ctx, func(db *gorm.DB) error {
		var count int64
		if err := db.Table("pg_database").Where("datname = ?", name).Count(&count).Error; err != nil || count > 0 {
			return err
		}
		if err := db.Exec("CREATE DATABASE ? TEMPLATE template0 ENCODING 'UTF8'", clause.Table{Name: name}).Error; err != nil {
			return fmt.Errorf("create database %s (the DATABASE_URL role needs CREATEDB): %w", name, err)
		}
		return nil
	})
}

// DropDatabase disconnects the clients of the database called name and drops it.
func (s Server) DropDatabase(ctx context.Context, name string) error {
	return s.runMaintenance(ctx, func(db *gorm.DB) error {
		return db.Exec("DROP DATABASE ? WITH (FORCE)", clause.Table{Name: name}).Error
	})
}

// runMaintenance runs statements on the postgres database, which always exists.
func (s Server) runMaintenance(ctx context.Context, statements func(db *gorm.DB) error) error {
	db, err := database.Open(ctx, s.BuildURL("postgres"), 1)
	if err != nil {
		return err
	}
	return errors.Join(statements(db.WithContext(ctx)), database.Close(db))
}
