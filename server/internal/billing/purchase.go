// Package billing turns verified store receipts into users.ad_free_until.
package billing

import (
	"context"
	"time"

	"swoop/internal/apperror"
)

// Store identifies an app store.
type Store string

// The supported stores.
const (
	StoreApple  Store = "app_store"
	StoreGoogle Store = "google_play"
)

// The refusals of VerifyPurchase.
var (
	ErrReceiptInvalid       = apperror.New(apperror.Invalid, "receipt_invalid", "The store didn't recognise this purchase.")
	ErrSubscriptionInactive = apperror.New(apperror.Invalid, "subscription_inactive", "This subscription has expired or was refunded.")
	ErrOtherAccount         = apperror.New(apperror.Conflict, "receipt_other_account", "This subscription belongs to another Swoop account.")
	ErrPurchasePending      = apperror.New(apperror.Conflict, "purchase_pending", "The store hasn't confirmed your payment yet.")
	ErrStoreUnavailable     = apperror.New(apperror.Unavailable, "store_unavailable", "We couldn't reach the store. Try again in a moment.")
)

// IsAdFreeProduct reports whether productID is one of the subscription's plans.
func IsAdFreeProduct(productID string) bool {
	return productID == "swoop_ad_free_monthly" || productID == "swoop_ad_free_yearly"
}

// Purchase is a store's verified statement about one transaction or purchase token.
type Purchase struct {
	Store Store
	ID    string
	// SubscriptionID is the same for a purchase and its renewals.
	SubscriptionID string
	ProductID      string
	// AccountID is the user id that the app gave the store. It can be empty.
	AccountID string
	ExpiresAt time.Time
	// GraceUntil extends access while the store retries a payment. Nil keeps the stored value.
	GraceUntil *time.Time
	IsRevoked  bool
	// ReportedAt orders statements: an older one never overwrites a newer one.
	ReportedAt time.Time
	// ReplacedID is the purchase that this one replaces after a change of plan.
	ReplacedID           string
	NeedsAcknowledgement bool
}

// AppStore verifies what Apple signed.
type AppStore interface {
	VerifyTransaction(signedTransaction string) (Purchase, error)
	// VerifyNotification returns nil for a notification that carries no transaction.
	VerifyNotification(signedPayload string) (*Purchase, error)
}

// GooglePlay calls Google's purchases API.
type GooglePlay interface {
	FetchPurchase(ctx context.Context, purchaseToken string) (Purchase, error)
	AcknowledgePurchase(ctx context.Context, purchase Purchase) error
}

// Stores holds the configured stores. A nil one answers ErrStoreUnavailable.
type Stores struct {
	Apple  AppStore
	Google GooglePlay
}
