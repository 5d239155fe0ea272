package config

import (
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"net/url"
	"strings"

	"swoop/internal/mail"
)

// Config holds every setting of `swoop serve`. docs/deployment.md describes them.
type Config struct {
	Database          Database
	Mail              mail.Options
	Stores            Stores
	HTTPAddress       string     `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress    string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	PublicURL         string     `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies    []string   `env:"TRUSTED_PROXIES"`
	SessionSigningKey string     `env:"SESSION_SIGNING_KEY,notEmpty"`
	ContactEmail      string     `env:"CONTACT_EMAIL,notEmpty"`
	LogLevel          slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Stores holds the app stores' settings. A variable that ends in _FILE names a file to read.
type Stores struct {
	AppID                   string `env:"APP_ID" envDefault:"com.swoop.app"`
	AppleRootCertificate    string `env:"APPLE_ROOT_CERTIFICATE_FILE,file"`
	GoogleServiceAccountKey string `env:"GOOGLE_SERVICE_ACCOUNT_FILE,file"`
	AcceptsTestPurchases    bool   `env:"ACCEPT_TEST_PURCHASES"`
}

// Load reads and validates the settings in environment.
func Load(environment map[string]string) (Config, error) {
	settings, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	for index, proxy := range settings.TrustedProxies {
		settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return settings, errors.Join(settings.Database.validate(), validatePublicURL(settings.PublicURL), validateContactEmail(settings.ContactEmail))
}

func validatePublicURL(value string) error {
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Hostname() == "" || strings.ContainsAny(value, "?# ") {
		return fmt.Errorf("PUBLIC_URL is %q: expected an http(s) URL without a query, such as https://api.example.com", value)
	}
	return nil
}

func validateContactEmail(value string) error {
	if address, err := netmail.ParseAddress(value); err != nil || address.Address != value {
		return fmt.Errorf("CONTACT_EMAIL is %q: expected an address such as team@example.com", value)
	}
	return nil
}
