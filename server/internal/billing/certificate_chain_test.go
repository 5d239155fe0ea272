package billing_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"swoop/internal/clocktest"
)

var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedExtensionID    = asn1.ObjectIdentifier{1, 2, 3}
)

type certificate struct {
	*x509.Certificate
	key *ecdsa.PrivateKey
}

type certificateChain struct {
	leaf, intermediate, root certificate
}

func generateChain(t *testing.T) certificateChain {
	root := generateCertificate(t, "root", unrelatedExtensionID, nil)
	intermediate := generateCertificate(t, "intermediate", intermediateExtensionID, &root)
	return certificateChain{generateCertificate(t, "leaf", leafExtensionID, &intermediate), intermediate, root}
}

// generateCertificate returns a certificate that is valid for a year. A nil issuer makes it self-signed.
func generateCertificate(t *testing.T, name string, extensionID asn1.ObjectIdentifier, issuer *certificate) certificate {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             clocktest.New().Now(),
		NotAfter:              clocktest.New().Now().AddDate(1, 0, 0),
		IsCA:                  name != "leaf",
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: extensionID, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &certificate{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	parsed, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return certificate{parsed, key}
}

func (c certificateChain) signPayload(t *testing.T, payload fields) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(payload))
	token.Header["x5c"] = [][]byte{c.leaf.Raw, c.intermediate.Raw, c.root.Raw}
	signed, err := token.SignedString(c.leaf.key)
	require.NoError(t, err)
	return signed
}
