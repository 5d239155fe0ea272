package account

import (
	"context"
	"time"

	"gorm.io/gorm"

	"swoop/internal/ratelimit"
)

// Limits holds the rate limits of sign-in. Each counts over 15 minutes, apart from the daily one.
type Limits struct {
	CodesPerAddress      int
	DailyCodesPerAddress int
	CodesPerIP           int
	// PasswordAttemptsPerAddress never blocks sign-in with a code.
	PasswordAttemptsPerAddress int
	// AttemptsPerIP counts code and password attempts together.
	AttemptsPerIP int
}

// DefaultLimits allows more per IP address, because mobile carriers share each among many phones.
var DefaultLimits = Limits{
	CodesPerAddress:            5,
	DailyCodesPerAddress:       20,
	CodesPerIP:                 30,
	PasswordAttemptsPerAddress: 10,
	AttemptsPerIP:              100,
}

const limitWindow = 15 * time.Minute

// consumeCodeLimits counts a request in one transaction, so that a refused one uses up no limit.
func (s *Service) consumeCodeLimits(ctx context.Context, email, clientIP string) error {
	limits, now := s.options.Limits, s.now()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := ratelimit.Consume(tx, newCodeRule("codes_per_ip", limits.CodesPerIP, limitWindow), clientIP, now); err != nil {
			return err
		}
		if err := ratelimit.Consume(tx, newCodeRule("codes_per_address", limits.CodesPerAddress, limitWindow), email, now); err != nil {
			return err
		}
		return ratelimit.Consume(tx, newCodeRule("daily_codes_per_address", limits.DailyCodesPerAddress, 24*time.Hour), email, now)
	})
}

func (s *Service) consumeIPAttempt(ctx context.Context, clientIP string) error {
	rule := newAttemptRule("attempts_per_ip", s.options.Limits.AttemptsPerIP)
	return ratelimit.Consume(s.db.WithContext(ctx), rule, clientIP, s.now())
}

func (s *Service) consumePasswordAttempt(ctx context.Context, email string) error {
	rule := newAttemptRule("password_attempts_per_address", s.options.Limits.PasswordAttemptsPerAddress)
	return ratelimit.Consume(s.db.WithContext(ctx), rule, email, s.now())
}

func newCodeRule(name string, limit int, window time.Duration) ratelimit.Rule {
	return ratelimit.Rule{Name: name, Limit: limit, Window: window, Message: "Too many codes requested."}
}

func newAttemptRule(name string, limit int) ratelimit.Rule {
	return ratelimit.Rule{Name: name, Limit: limit, Window: limitWindow, Message: "Too many sign-in attempts."}
}
