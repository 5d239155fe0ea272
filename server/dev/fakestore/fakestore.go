// Package fakestore stands in for both app stores. It accepts the receipts of the app's fake
// BillingService: fake:PRODUCT_ID:USER_ID:PURCHASE_ID.
package fakestore

import (
	"context"
	"strings"
	"time"

	"swoop/internal/billing"
)

type store struct {
	now func() time.Time
}

// NewStores returns stores whose subscriptions run for one period from now().
func NewStores(now func() time.Time) billing.Stores {
	return billing.Stores{Apple: store{now}, Google: store{now}}
}

func (s store) VerifyTransaction(receipt string) (billing.Purchase, error) {
	return s.parseReceipt(billing.StoreApple, receipt)
}

func (s store) VerifyNotification(receipt string) (*billing.Purchase, error) {
	purchase, err := s.parseReceipt(billing.StoreApple, receipt)
	return &purchase, err
}

func (s store) FetchPurchase(_ context.Context, receipt string) (billing.Purchase, error) {
	return s.parseReceipt(billing.StoreGoogle, receipt)
}

func (store) AcknowledgePurchase(context.Context, billing.Purchase) error {
	return nil
}

func (s store) parseReceipt(storeName billing.Store, receipt string) (billing.Purchase, error) {
	parts := strings.Split(receipt, ":")
	if len(parts) != 4 || parts[0] != "fake" || !billing.IsAdFreeProduct(parts[1]) {
		return billing.Purchase{}, billing.ErrReceiptInvalid
	}
	monthCount := 1
	if strings.HasSuffix(parts[1], "yearly") {
		monthCount = 12
	}
	return billing.Purchase{
		Store:          storeName,
		ID:             receipt,
		SubscriptionID: receipt,
		ProductID:      parts[1],
		AccountID:      parts[2],
		ExpiresAt:      s.now().AddDate(0, monthCount, 0),
		ReportedAt:     s.now(),
	}, nil
}
