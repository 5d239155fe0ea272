package app

import (
	"context"

	"gorm.io/gorm"

	"swoop/internal/account"
	"swoop/internal/accountsync"
	"swoop/internal/billing"
	"swoop/internal/community"
	"swoop/internal/config"
	"swoop/internal/feed"
	"swoop/internal/feedback"
	"swoop/internal/httpapi"
	"swoop/internal/mail"
	"swoop/internal/moderation"
	"swoop/internal/notification"
	"swoop/internal/topic"
)

func buildServices(db *gorm.DB, settings config.Config, dependencies Dependencies) (httpapi.Services, error) {
	now := dependencies.Now
	mailer, err := mail.NewSender(settings.Mail)
	if err != nil {
		return httpapi.Services{}, err
	}
	accounts, err := account.NewService(db, now, mailer, account.Options{
		SigningKey: []byte(settings.SessionSigningKey),
		PublicURL:  settings.PublicURL,
		BcryptCost: dependencies.BcryptCost,
		Limits:     dependencies.SignInLimits,
	})
	if err != nil {
		return httpapi.Services{}, err
	}
	return httpapi.Services{
		Accounts:      accounts,
		Billing:       billing.NewService(db, now, dependencies.Stores),
		Community:     community.NewService(db, now),
		Feed:          feed.NewService(db, now),
		Feedback:      feedback.NewService(db, now),
		Moderation:    moderation.NewService(db, now),
		Notifications: notification.NewService(db, now),
		Sync:          accountsync.NewService(db, now),
		Topics:        topic.NewService(db),
		PingDatabase:  func(ctx context.Context) error { return db.WithContext(ctx).Exec("SELECT 1").Error },
		ContactEmail:  settings.ContactEmail,
	}, nil
}
