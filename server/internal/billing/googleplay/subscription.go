package googleplay

import (
	"fmt"
	"slices"
	"time"

	"swoop/internal/billing"
)

// A cancelled subscription does not renew, but keeps its access until it expires.
var statesWithAccess = []string{
	"SUBSCRIPTION_STATE_ACTIVE",
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
	"SUBSCRIPTION_STATE_CANCELED",
}

// subscription is the part of Google's SubscriptionPurchaseV2 that Swoop reads.
type subscription struct {
	SubscriptionState    string    `json:"subscriptionState"`
	AcknowledgementState string    `json:"acknowledgementState"`
	LinkedPurchaseToken  string    `json:"linkedPurchaseToken"`
	TestPurchase         *struct{} `json:"testPurchase"`
	LineItems            []struct {
		ProductID  string    `json:"productId"`
		ExpiryTime time.Time `json:"expiryTime"`
	} `json:"lineItems"`
	ExternalAccountIdentifiers struct {
		ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
	} `json:"externalAccountIdentifiers"`
}

func (s subscription) buildPurchase(purchaseToken string, requestedAt time.Time) (billing.Purchase, error) {
	if s.SubscriptionState == "SUBSCRIPTION_STATE_PENDING" {
		return billing.Purchase{}, billing.ErrPurchasePending
	}
	purchase := billing.Purchase{
		Store:                billing.StoreGoogle,
		ID:                   purchaseToken,
		SubscriptionID:       purchaseToken,
		AccountID:            s.ExternalAccountIdentifiers.ObfuscatedExternalAccountID,
		IsRevoked:            !slices.Contains(statesWithAccess, s.SubscriptionState),
		ReportedAt:           requestedAt,
		ReplacedID:           s.LinkedPurchaseToken,
		NeedsAcknowledgement: s.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING",
	}
	// A deferred change of plan has a line item for each plan.
	for _, item := range s.LineItems {
		if billing.IsAdFreeProduct(item.ProductID) && !item.ExpiryTime.Before(purchase.ExpiresAt) {
			purchase.ProductID, purchase.ExpiresAt = item.ProductID, item.ExpiryTime
		}
	}
	if purchase.ProductID == "" {
		return billing.Purchase{}, fmt.Errorf("%w: no line item is an ad-free product", billing.ErrReceiptInvalid)
	}
	return purchase, nil
}
