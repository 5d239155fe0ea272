// Package apptest runs the whole server on loopback, with its own database and a manual clock.
package apptest

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"swoop/dev/smtpserver"
	"swoop/internal/account"
	"swoop/internal/account/accounttest"
	"swoop/internal/app"
	"swoop/internal/clocktest"
	"swoop/internal/config"
	"swoop/internal/database/databasetest"
)

const maxConnections = 8

// Server is a running replica. Its jobs run only through RunJob.
type Server struct {
	*app.App
	URL         string
	DatabaseURL string
	Clock       *clocktest.Clock
	Mail        *smtpserver.Server
	Accounts    *accounttest.Fixture

	logs *logBuffer
}

// Option changes the settings or dependencies before the server starts.
type Option func(settings *config.Config, dependencies *app.Dependencies)

// NewServer starts a server on a new database. It stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	mail, err := smtpserver.Start(io.Discard)
	require.NoError(t, err)
	t.Cleanup(func() { mail.Close() })
	return startReplica(t, Server{DatabaseURL: databasetest.CreateDatabase(t), Clock: clocktest.New(), Mail: mail}, options)
}

// NewReplica starts another server with the same database, clock and SMTP server.
func (s *Server) NewReplica(t testing.TB, options ...Option) *Server {
	t.Helper()
	return startReplica(t, *s, options)
}

// RunJob runs the job called name and fails the test on an error.
func (s *Server) RunJob(t testing.TB, name string) {
	t.Helper()
	require.NoError(t, s.Scheduler.RunJob(t.Context(), name))
}

// ReadLogs returns everything that the server has logged, at every level.
func (s *Server) ReadLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.buffer.String()
}

func startReplica(t testing.TB, server Server, options []Option) *Server {
	t.Helper()
	server.logs = &logBuffer{}
	settings := config.Config{
		Database:          config.Database{URL: server.DatabaseURL, MaxConnections: maxConnections},
		Mail:              server.Mail.GetMailOptions(),
		PublicURL:         "https://swoop.example",
		SessionSigningKey: accounttest.SigningKey,
		ContactEmail:      "team@swoop.example",
	}
	dependencies := app.Dependencies{
		Now:              server.Clock.Now,
		Logger:           slog.New(slog.NewJSONHandler(server.logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
		SourceFeedClient: http.DefaultClient,
		BcryptCost:       bcrypt.MinCost,
		SignInLimits:     account.DefaultLimits,
	}
	for _, applyOption := range options {
		applyOption(&settings, &dependencies)
	}
	var err error
	server.App, err = app.New(t.Context(), settings, dependencies)
	require.NoError(t, err)
	httpServer := httptest.NewServer(server.Handler)
	t.Cleanup(func() {
		httpServer.Close()
		server.Close()
		if t.Failed() {
			t.Log(server.ReadLogs())
		}
	})
	server.URL = httpServer.URL
	server.Accounts = accounttest.NewFixture(t, server.DB, server.Clock.Now)
	return &server
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}
