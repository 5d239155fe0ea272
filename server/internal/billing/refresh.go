package billing

import (
	"context"
	"errors"
	"fmt"
	"time"
)

const (
	// Google sends no notifications, so each token is read daily, and on every run around its expiry.
	refreshInterval = 24 * time.Hour
	renewalMargin   = 2 * time.Hour
	// tokenLifetime is how long after its expiry Google answers for a token.
	tokenLifetime = 60 * 24 * time.Hour
)

type storedPurchase struct {
	ID        string
	ExpiresAt time.Time
}

// RefreshGooglePurchases records renewals and refunds. A failed request leaves its purchase unchanged.
func (s *Service) RefreshGooglePurchases(ctx context.Context) error {
	now := s.now()
	var duePurchases []storedPurchase
	err := s.db.WithContext(ctx).Table("purchases").Select("id, expires_at").
		Where("store = ? AND user_id IS NOT NULL AND expires_at > ?", StoreGoogle, now.Add(-tokenLifetime)).
		Where("reported_at <= ? OR expires_at BETWEEN ? AND ?", now.Add(-refreshInterval), now.Add(-renewalMargin), now.Add(renewalMargin)).
		Order("expires_at").Find(&duePurchases).Error
	if err != nil {
		return fmt.Errorf("list Google Play purchases: %w", err)
	}
	var failures []error
	for _, stored := range duePurchases {
		if err := s.refreshGooglePurchase(ctx, stored); err != nil {
			failures = append(failures, err)
		}
	}
	if len(failures) > 0 {
		return fmt.Errorf("refresh failed for %d of %d Google Play purchases, first with: %w", len(failures), len(duePurchases), failures[0])
	}
	return nil
}

func (s *Service) refreshGooglePurchase(ctx context.Context, stored storedPurchase) error {
	purchase, err := s.verifyReceipt(ctx, StoreGoogle, stored.ID)
	if errors.Is(err, ErrSubscriptionInactive) {
		// Google no longer returns the purchase, which ends it.
		purchase = Purchase{
			Store: StoreGoogle, ID: stored.ID, SubscriptionID: stored.ID, ExpiresAt: stored.ExpiresAt, IsRevoked: true, ReportedAt: s.now(),
		}
	} else if err != nil {
		return err
	}
	_, err = s.applyPurchase(ctx, purchase, nil)
	return err
}
