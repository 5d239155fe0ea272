package main

import (
	"context"
	"fmt"
	"net"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"swoop/internal/app"
	"swoop/internal/config"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Migrate the database, serve the API and run the jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load(config.ReadEnvironment())
	if err != nil {
		return err
	}
	dependencies, err := app.BuildDependencies(settings)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer server.Close()
	return serveAndRunJobs(ctx, server, settings)
}

func serveAndRunJobs(ctx context.Context, server *app.App, settings config.Config) error {
	apiListener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return server.Serve(ctx,
			app.Endpoint{Listener: apiListener, Handler: server.Handler},
			app.Endpoint{Listener: metricsListener, Handler: server.MetricsHandler})
	})
	server.Scheduler.Run(ctx)
	return group.Wait()
}
