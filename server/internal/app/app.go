// Package app wires the domain services, the jobs and the HTTP API into one server.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"

	"swoop/internal/catalog"
	"swoop/internal/catalogstore"
	"swoop/internal/config"
	"swoop/internal/database"
	"swoop/internal/feed"
	"swoop/internal/httpapi"
	"swoop/internal/realtime"
	"swoop/internal/scheduler"
)

// App is one replica of the server.
type App struct {
	DB             *gorm.DB
	Services       httpapi.Services
	Scheduler      *scheduler.Scheduler
	Hub            *realtime.Hub
	Handler        http.Handler
	MetricsHandler http.Handler

	logger       *slog.Logger
	stopListener context.CancelFunc
	listening    sync.WaitGroup
}

// New connects to the database, migrates it and builds the server. Close must follow.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	db, err := database.Open(ctx, settings.Database.URL, settings.Database.MaxConnections)
	if err != nil {
		return nil, err
	}
	app := &App{DB: db, Hub: realtime.NewHub(dependencies.Logger), logger: dependencies.Logger}
	if err := app.initialize(ctx, settings, dependencies); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return app, nil
}

// Close closes the WebSockets and the database connections.
func (a *App) Close() {
	a.Hub.Close()
	a.stopListener()
	a.listening.Wait()
	// A connection that PostgreSQL has already dropped reports an error here.
	if err := database.Close(a.DB); err != nil {
		a.logger.Warn("close database", "error", err)
	}
}

// PrepareDatabase applies the pending migrations and loads content. It is idempotent.
func PrepareDatabase(ctx context.Context, db *gorm.DB, content catalog.Catalog) error {
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	return catalogstore.Load(ctx, db, content)
}

func (a *App) initialize(ctx context.Context, settings config.Config, dependencies Dependencies) (err error) {
	if a.Services, err = buildServices(a.DB, settings, dependencies); err != nil {
		return err
	}
	if err := PrepareDatabase(ctx, a.DB, dependencies.Catalog); err != nil {
		return err
	}
	registry := newRegistry(a.DB, a.Hub, dependencies.Now)
	a.MetricsHandler = promhttp.HandlerFor(prometheus.Gatherers{prometheus.DefaultGatherer, registry},
		promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError})
	a.Scheduler = scheduler.New(a.DB, dependencies.Now, a.logger, registry, buildJobs(a.DB, a.Services, dependencies))

	cache, err := httpapi.NewResponseCache(dependencies.Now)
	if err != nil {
		return err
	}
	a.Handler, err = httpapi.NewHandler(a.Services, httpapi.Options{
		Logger: a.logger, Registerer: registry, Cache: cache, Realtime: a.Hub, TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}
	return a.startListener(ctx, settings.Database.URL, database.Subscription{
		Channel:        feed.ChangeChannel,
		OnNotification: func(context.Context, string) { cache.Invalidate() },
		OnReconnect:    cache.Invalidate,
	}, httpapi.NewCommunitySubscription(a.Hub, a.logger))
}

func (a *App) startListener(ctx context.Context, databaseURL string, subscriptions ...database.Subscription) error {
	listener, err := database.NewListener(ctx, databaseURL, a.logger, subscriptions...)
	if err != nil {
		return err
	}
	listenerContext, stopListener := context.WithCancel(context.WithoutCancel(ctx))
	a.stopListener = stopListener
	a.listening.Go(func() { listener.Run(listenerContext) })
	return nil
}
