package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/config"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":        "postgres://127.0.0.1/swoop",
		"PUBLIC_URL":          "https://swoop.example",
		"SESSION_SIGNING_KEY": "test-signing-key-with-at-least-32-bytes",
		"CONTACT_EMAIL":       "team@swoop.example",
		"SMTP_HOST":           "127.0.0.1",
		"MAIL_FROM":           "sign-in@swoop.example",
	}
}

func TestLoadRefusesTestPurchasesByDefault(t *testing.T) {
	settings, err := config.Load(buildRequiredEnvironment())

	require.NoError(t, err)
	assert.False(t, settings.Stores.AcceptsTestPurchases)
}

func TestLoadNamesMissingVariable(t *testing.T) {
	for name := range buildRequiredEnvironment() {
		t.Run(name, func(t *testing.T) {
			environment := buildRequiredEnvironment()
			delete(environment, name)

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"CONTACT_EMAIL":               "team",
		"PUBLIC_URL":                  "swoop.example",
		"SMTP_PORT":                   "smtp",
		"SMTP_TIMEOUT":                "8",
		"LOG_LEVEL":                   "verbose",
		"ACCEPT_TEST_PURCHASES":       "yes",
		"DATABASE_MAX_CONNECTIONS":    "1",
		"APPLE_ROOT_CERTIFICATE_FILE": "missing.cer",
	} {
		t.Run(name, func(t *testing.T) {
			environment := buildRequiredEnvironment()
			environment[name] = value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadTrimsTrustedProxies(t *testing.T) {
	environment := buildRequiredEnvironment()
	environment["TRUSTED_PROXIES"] = "192.0.2.1, 198.51.100.0/24"

	settings, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.1", "198.51.100.0/24"}, settings.TrustedProxies)
}
