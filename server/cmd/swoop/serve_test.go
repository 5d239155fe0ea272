package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/database/databasetest"
)

func setServeEnvironment(t *testing.T, signingKey string) {
	for name, value := range map[string]string{
		"DATABASE_URL":        databasetest.CreateDatabase(t),
		"PUBLIC_URL":          "https://swoop.example",
		"SESSION_SIGNING_KEY": signingKey,
		"CONTACT_EMAIL":       "team@swoop.example",
		"SMTP_HOST":           "127.0.0.1",
		"MAIL_FROM":           "sign-in@swoop.example",
		// The invalid address ends the command before its jobs start, so no test polls a publisher.
		"HTTP_ADDRESS": "address-without-port",
	} {
		t.Setenv(name, value)
	}
}

func TestServeRefusesMissingOrShortSigningKey(t *testing.T) {
	for name, signingKey := range map[string]string{"missing": "", "31 bytes": strings.Repeat("k", 31)} {
		t.Run(name, func(t *testing.T) {
			setServeEnvironment(t, signingKey)

			_, _, err := executeRootCommand(t, "serve")

			assert.ErrorContains(t, err, "SESSION_SIGNING_KEY")
		})
	}
}

func TestServeNamesInvalidHTTPAddress(t *testing.T) {
	setServeEnvironment(t, strings.Repeat("k", 32))

	_, _, err := executeRootCommand(t, "serve")

	assert.ErrorContains(t, err, "HTTP_ADDRESS")
}
