// Package database connects to PostgreSQL, migrates its schema and wraps LISTEN/NOTIFY.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout = 5 * time.Second
	maxIdleTime    = 5 * time.Minute
	// createBatchSize keeps an insert below PostgreSQL's limit of 65,535 parameters.
	createBatchSize = 1000
)

// Open returns a pool of at most maxConnections to the database at databaseURL.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	// A named prepared statement can switch to a generic plan, which ignores how common a topic or
	// search word is. This mode plans each execution for its parameter values, in one round trip.
	connectionConfig.DefaultQueryExecMode = pgx.QueryExecModeCacheDescribe
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(describeConnectError(connectionConfig, err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints parameter values. Callers log the returned errors instead.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		CreateBatchSize:        createBatchSize,
	})
}

// Close closes every connection of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// AcquireLock blocks until tx holds the advisory lock called name. The lock ends with tx.
func AcquireLock(tx *gorm.DB, name string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error; err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, ErrMalformedURL
	}
	connectionConfig.ConnectTimeout = connectTimeout
	return connectionConfig, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// JIT compilation takes longer than it saves, even for the jobs' statements.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}
