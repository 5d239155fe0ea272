package database

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const reconnectDelay = 500 * time.Millisecond

// Notify sends payload, of at most 7,999 bytes, to every replica's Listener when tx commits.
func Notify(tx *gorm.DB, channel, payload string) error {
	if err := tx.Exec("SELECT pg_notify(?, ?)", channel, payload).Error; err != nil {
		return fmt.Errorf("notify channel %s: %w", channel, err)
	}
	return nil
}

// Subscription receives one channel's notifications, in order, on the Listener's goroutine.
type Subscription struct {
	Channel        string
	OnNotification func(ctx context.Context, payload string)
	// OnReconnect runs after a lost connection is restored. Notifications sent in between are lost.
	OnReconnect func()
}

// Listener holds the dedicated connection that LISTEN needs.
type Listener struct {
	connectionConfig *pgx.ConnConfig
	logger           *slog.Logger
	subscriptions    []Subscription
	connection       *pgx.Conn
}

// NewListener connects and subscribes. Run must follow, to dispatch and to close the connection.
func NewListener(ctx context.Context, databaseURL string, logger *slog.Logger, subscriptions ...Subscription) (*Listener, error) {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	listener := &Listener{connectionConfig: connectionConfig, logger: logger, subscriptions: subscriptions}
	if err := listener.connect(ctx); err != nil {
		return nil, err
	}
	return listener, nil
}

// Run dispatches notifications, and reconnects after a failure, until ctx ends.
func (l *Listener) Run(ctx context.Context) {
	for {
		err := l.dispatchNotifications(ctx)
		if ctx.Err() != nil {
			return
		}
		l.logger.Warn("LISTEN connection lost", "error", err)
		for l.connect(ctx) != nil {
			select {
			case <-ctx.Done():
				return
			case <-time.After(reconnectDelay):
			}
		}
		l.logger.Info("LISTEN connection restored")
		for _, subscription := range l.subscriptions {
			subscription.OnReconnect()
		}
	}
}

func (l *Listener) connect(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, l.connectionConfig)
	if err != nil {
		return fmt.Errorf("open LISTEN connection: %w", err)
	}
	for _, subscription := range l.subscriptions {
		if _, err := connection.Exec(ctx, "LISTEN "+pgx.Identifier{subscription.Channel}.Sanitize()); err != nil {
			connection.Close(ctx)
			return fmt.Errorf("listen on channel %s: %w", subscription.Channel, err)
		}
	}
	l.connection = connection
	return nil
}

func (l *Listener) dispatchNotifications(ctx context.Context) error {
	defer l.connection.Close(context.WithoutCancel(ctx))
	for {
		notification, err := l.connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		for _, subscription := range l.subscriptions {
			if subscription.Channel == notification.Channel {
				subscription.OnNotification(ctx, notification.Payload)
			}
		}
	}
}
