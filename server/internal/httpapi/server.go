package httpapi

import (
	"context"

	"swoop/internal/account"
	"swoop/internal/accountsync"
	"swoop/internal/billing"
	"swoop/internal/community"
	"swoop/internal/feed"
	"swoop/internal/feedback"
	"swoop/internal/moderation"
	"swoop/internal/notification"
	"swoop/internal/topic"
)

// Services holds the domain services that the handlers call.
type Services struct {
	Accounts      *account.Service
	Billing       *billing.Service
	Community     *community.Service
	Feed          *feed.Service
	Feedback      *feedback.Service
	Moderation    *moderation.Service
	Notifications *notification.Service
	Sync          *accountsync.Service
	Topics        *topic.Service

	PingDatabase func(ctx context.Context) error
	ContactEmail string
}

// server implements api.StrictServerInterface, with one file of methods per resource.
type server struct {
	Services
}
