// Command dev runs the server with stand-in publishers, SMTP server and stores, and sample data.
package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"swoop/dev/localdatabase"
	"swoop/internal/app"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runWithDatabase(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithDatabase(ctx context.Context, arguments []string) error {
	flags, err := parseFlags(arguments)
	if err != nil {
		return err
	}
	baseURL, err := flags.findBaseURL()
	if err != nil {
		return err
	}
	postgres, err := localdatabase.FindServer()
	if err != nil {
		return err
	}
	databaseName := flags.buildDatabaseName(postgres.DatabaseName(), baseURL)
	if err := postgres.CreateDatabase(ctx, databaseName); err != nil {
		return err
	}
	err = runServer(ctx, flags, baseURL, postgres.BuildURL(databaseName))
	if flags.usesTemporaryDatabase {
		return errors.Join(err, postgres.DropDatabase(context.WithoutCancel(ctx), databaseName))
	}
	return err
}

func runServer(ctx context.Context, flags flags, baseURL, databaseURL string) error {
	if err := checkDevDatabase(ctx, databaseURL); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", flags.getListenAddress())
	if err != nil {
		return fmt.Errorf("--port (API_PORT under npm): %w", err)
	}
	standIns, err := startStandIns(flags, baseURL)
	if err != nil {
		return err
	}
	defer standIns.mail.Close()
	server, err := standIns.buildApp(ctx, flags, baseURL, databaseURL)
	if err != nil {
		return err
	}
	defer server.Close()
	endpoints := &devEndpoints{server: server, standIns: standIns, sampleDataDone: make(chan struct{})}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return server.Serve(ctx, app.Endpoint{Listener: listener, Handler: endpoints.buildHandler()})
	})
	group.Go(func() error {
		err := createSampleData(ctx, server, flags)
		close(endpoints.sampleDataDone)
		if err != nil {
			return err
		}
		fmt.Println("Swoop API:", baseURL)
		// Tests run each job themselves, at the moment that they choose.
		if !flags.usesTemporaryDatabase {
			server.Scheduler.Run(ctx)
		}
		return nil
	})
	return group.Wait()
}
