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
	err := runWithDatabase(ctx, parseFlags())
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithDatabase(ctx context.Context, flags flags) error {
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
	listener, err := net.Listen("tcp", flags.getListenAddress())
	if err != nil {
		return err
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
	endpoints := &devEndpoints{server: server, standIns: standIns}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return server.Serve(ctx, app.Endpoint{Listener: listener, Handler: endpoints.buildHandler()})
	})
	group.Go(func() error {
		if err := createSampleData(ctx, server, flags); err != nil {
			return err
		}
		endpoints.hasSampleData.Store(true)
		fmt.Println("Swoop API:", baseURL)
		// Tests run each job themselves, at the moment that they choose.
		if !flags.usesTemporaryDatabase {
			server.Scheduler.Run(ctx)
		}
		return nil
	})
	return group.Wait()
}
