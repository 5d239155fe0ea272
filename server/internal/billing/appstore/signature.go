package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"swoop/internal/billing"
)

// Apple marks the certificates that sign App Store data with these extensions.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// signedFields is the part that every signed payload has. Apple's times are Unix milliseconds.
type signedFields struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (f signedFields) getSignedAt() time.Time {
	return time.UnixMilli(f.SignedDate)
}

type signedPayload interface {
	jwt.Claims
	getSignedAt() time.Time
}

// verifySignature decodes the JWS signedData into payload if its chain leads to one of roots.
func verifySignature(signedData string, payload signedPayload, roots *x509.CertPool) error {
	_, err := jwt.ParseWithClaims(signedData, payload, func(token *jwt.Token) (any, error) {
		leaf, err := verifyChain(token.Header["x5c"], roots, payload.getSignedAt())
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}, jwt.WithValidMethods([]string{"ES256"}))
	if err != nil {
		return fmt.Errorf("%w: %w", billing.ErrReceiptInvalid, err)
	}
	return nil
}

// verifyChain returns the leaf of the x5c header. The header's own root is never trusted.
func verifyChain(header any, roots *x509.CertPool, signedAt time.Time) (*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d entries: expected %d", len(entries), chainLength)
	}
	leaf, leafError := parseCertificate(entries[0], leafExtensionID)
	intermediate, intermediateError := parseCertificate(entries[1], intermediateExtensionID)
	if err := errors.Join(leafError, intermediateError); err != nil {
		return nil, err
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return leaf, errors.Join(err, leaf.CheckSignatureFrom(intermediate))
}

func parseCertificate(entry any, requiredExtensionID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, _ := entry.(string)
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(requiredExtensionID) }) {
		return nil, fmt.Errorf("certificate lacks extension %s", requiredExtensionID)
	}
	return certificate, nil
}
