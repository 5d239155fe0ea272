package database

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// ErrMalformedURL reports a database address that cannot be parsed.
var ErrMalformedURL = errors.New("DATABASE_URL is malformed: expected postgres://USER:PASSWORD@HOST:5432/DATABASE")

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
var unavailableClasses = []string{"08", "40", "53", "57"}

// IsUnavailable reports whether err is a lost or refused connection or a deadlock, so that a retry can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		for _, class := range unavailableClasses {
			if strings.HasPrefix(serverError.Code, class) {
				return true
			}
		}
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

// describeConnectError replaces pgx's line per connection attempt with one line that names the fix.
func describeConnectError(connectionConfig *pgx.ConnConfig, err error) error {
	cause := strings.Join(strings.Fields(err.Error()), " ")
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		cause = serverError.Message
	} else if networkError, ok := errors.AsType[*net.OpError](err); ok {
		cause = networkError.Err.Error()
	}
	return fmt.Errorf(
		"cannot connect to PostgreSQL at %s:%d (%s): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE",
		connectionConfig.Host, connectionConfig.Port, cause)
}
