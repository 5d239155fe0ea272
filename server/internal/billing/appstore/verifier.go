// Package appstore verifies Apple's signed transactions and server notifications, offline.
package appstore

import (
	"crypto/x509"
	"fmt"
	"time"

	"swoop/internal/billing"
)

type transaction struct {
	signedFields
	TransactionID         string `json:"transactionId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	AppAccountToken       string `json:"appAccountToken"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
	IsUpgraded            bool   `json:"isUpgraded"`
}

type renewalInfo struct {
	signedFields
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

type notification struct {
	signedFields
	Data struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// Options configures a Verifier.
type Options struct {
	// RootCertificate is Apple Root CA - G3, in DER.
	RootCertificate []byte
	BundleID        string
	AcceptsSandbox  bool
}

// Verifier implements billing.AppStore.
type Verifier struct {
	options Options
	roots   *x509.CertPool
}

// NewVerifier returns a Verifier that trusts options.RootCertificate alone.
func NewVerifier(options Options) (*Verifier, error) {
	root, err := x509.ParseCertificate(options.RootCertificate)
	if err != nil {
		return nil, fmt.Errorf("parse root certificate as DER: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Verifier{options: options, roots: roots}, nil
}

// VerifyTransaction returns the purchase in signedTransaction, or billing.ErrReceiptInvalid.
func (v *Verifier) VerifyTransaction(signedTransaction string) (billing.Purchase, error) {
	var payload transaction
	if err := verifySignature(signedTransaction, &payload, v.roots); err != nil {
		return billing.Purchase{}, err
	}
	isEnvironmentAccepted := payload.Environment == "Production" || (payload.Environment == "Sandbox" && v.options.AcceptsSandbox)
	if !isEnvironmentAccepted || payload.BundleID != v.options.BundleID || !billing.IsAdFreeProduct(payload.ProductID) {
		return billing.Purchase{}, fmt.Errorf("%w: environment %q, bundleId %q, productId %q",
			billing.ErrReceiptInvalid, payload.Environment, payload.BundleID, payload.ProductID)
	}
	return billing.Purchase{
		Store:          billing.StoreApple,
		ID:             payload.TransactionID,
		SubscriptionID: payload.OriginalTransactionID,
		ProductID:      payload.ProductID,
		AccountID:      payload.AppAccountToken,
		ExpiresAt:      time.UnixMilli(payload.ExpiresDate),
		IsRevoked:      payload.RevocationDate != 0 || payload.IsUpgraded,
		ReportedAt:     payload.getSignedAt(),
	}, nil
}

// VerifyNotification returns the purchase that a notification encloses. The notification's type is
// not read: the enclosed transaction and renewal info state the expiry, refund and grace period.
func (v *Verifier) VerifyNotification(signedNotification string) (*billing.Purchase, error) {
	var payload notification
	if err := verifySignature(signedNotification, &payload, v.roots); err != nil {
		return nil, err
	}
	if payload.Data.SignedTransactionInfo == "" {
		return nil, nil
	}
	purchase, err := v.VerifyTransaction(payload.Data.SignedTransactionInfo)
	if err != nil {
		return nil, err
	}
	if payload.Data.SignedRenewalInfo != "" {
		var renewal renewalInfo
		if err := verifySignature(payload.Data.SignedRenewalInfo, &renewal, v.roots); err != nil {
			return nil, err
		}
		// An absent date gives the Unix epoch, which ends a stored grace period.
		purchase.GraceUntil = new(time.UnixMilli(renewal.GracePeriodExpiresDate))
	}
	return &purchase, nil
}
