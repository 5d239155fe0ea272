package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service verifies purchases and keeps users.ad_free_until current.
type Service struct {
	db     *gorm.DB
	now    func() time.Time
	stores Stores
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time, stores Stores) *Service {
	return &Service{db: db, now: now, stores: stores}
}

// VerifyPurchase verifies receipt, binds its subscription to userID and returns the user's adFreeUntil.
func (s *Service) VerifyPurchase(ctx context.Context, userID uuid.UUID, store Store, receipt string) (time.Time, error) {
	purchase, err := s.verifyReceipt(ctx, store, receipt)
	if err != nil {
		return time.Time{}, err
	}
	result, err := s.applyPurchase(ctx, purchase, &userID)
	switch {
	case err != nil:
		return time.Time{}, err
	case *result.ownerID != userID:
		return time.Time{}, ErrOtherAccount
	case !result.isActive:
		return time.Time{}, ErrSubscriptionInactive
	default:
		return result.adFreeUntil, nil
	}
}

// ApplyAppStoreNotification records a renewal, expiry or refund. Repeating one changes nothing.
func (s *Service) ApplyAppStoreNotification(ctx context.Context, signedPayload string) error {
	if s.stores.Apple == nil {
		return ErrStoreUnavailable
	}
	purchase, err := s.stores.Apple.VerifyNotification(signedPayload)
	if err != nil || purchase == nil {
		return err
	}
	_, err = s.applyPurchase(ctx, *purchase, nil)
	return err
}

func (s *Service) verifyReceipt(ctx context.Context, store Store, receipt string) (Purchase, error) {
	switch {
	case store == StoreApple && s.stores.Apple != nil:
		return s.stores.Apple.VerifyTransaction(receipt)
	case store == StoreGoogle && s.stores.Google != nil:
		return s.stores.Google.FetchPurchase(ctx, receipt)
	default:
		return Purchase{}, fmt.Errorf("store %s is not configured: %w", store, ErrStoreUnavailable)
	}
}

// applyPurchase stores purchase and then acknowledges it, so Google refunds one that was never granted.
func (s *Service) applyPurchase(ctx context.Context, purchase Purchase, claimantID *uuid.UUID) (entitlement, error) {
	var result entitlement
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = storePurchase(tx, purchase, claimantID, s.now())
		return err
	})
	if err != nil {
		return entitlement{}, fmt.Errorf("store %s purchase: %w", purchase.Store, err)
	}
	if result.isActive && purchase.NeedsAcknowledgement {
		return result, s.stores.Google.AcknowledgePurchase(ctx, purchase)
	}
	return result, nil
}
