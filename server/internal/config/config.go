package config

import (
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"

	"github.com/caarlos0/env/v11"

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
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return settings, errors.Join(settings.Database.validate(), validateEmail("CONTACT_EMAIL", settings.ContactEmail))
}

func validateEmail(name, value string) error {
	if address, err := netmail.ParseAddress(value); err != nil || address.Address != value {
		return fmt.Errorf("%s is %q: expected an address such as team@example.com", name, value)
	}
	return nil
}
