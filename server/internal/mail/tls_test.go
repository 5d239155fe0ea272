package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/mail"
)

func TestSendDeliversOverTLSWithLogin(t *testing.T) {
	for _, tlsMode := range []mail.TLSMode{mail.TLSStartTLS, mail.TLSImplicit} {
		t.Run(string(tlsMode), func(t *testing.T) {
			options, deliveries := startTLSServer(t, tlsMode)

			require.NoError(t, sendMessage(t, options))

			expected := delivery{IsEncrypted: true, ClientName: "swoop.example", Username: testUsername, Recipient: testMessage.To}
			assert.Equal(t, expected, <-deliveries)
		})
	}
}

func TestSendReportsRefusedLogin(t *testing.T) {
	options, _ := startTLSServer(t, mail.TLSStartTLS)
	options.Password = "wrong-password"

	assert.ErrorContains(t, sendMessage(t, options), "AUTH: 535")
}

func TestSendRejectsCertificateOfAnotherHost(t *testing.T) {
	options, _ := startTLSServer(t, mail.TLSStartTLS)
	options.Host = "localhost"

	assert.ErrorContains(t, sendMessage(t, options), "failed to verify certificate")
}

func TestSendRedactsRecipientInError(t *testing.T) {
	options, _ := startTLSServer(t, mail.TLSStartTLS)
	options.Username, options.Password = "", ""

	assert.ErrorContains(t, sendMessage(t, options), "<RECIPIENT>: Relay access denied")
}
