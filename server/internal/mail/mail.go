// Package mail sends e-mail over SMTP.
package mail

import (
	"context"
	"crypto/rand"
	"fmt"
	"io"
	netmail "net/mail"
	"slices"
	"strings"
	"time"

	"gopkg.in/gomail.v2"
)

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The TLS modes. TLSStartTLS fails when the server does not offer STARTTLS.
const (
	TLSStartTLS TLSMode = "starttls"
	TLSImplicit TLSMode = "implicit"
	TLSNone     TLSMode = "none"
)

// Options configures a Sender. The tags name the environment variable of each field.
type Options struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     uint16  `env:"SMTP_PORT" envDefault:"587"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	TLSMode  TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	// Timeout bounds one delivery, from dialing to the server's acceptance.
	Timeout time.Duration `env:"SMTP_TIMEOUT" envDefault:"8s"`
	From    string        `env:"MAIL_FROM,notEmpty"`
}

// Message is an e-mail with a plain-text and an HTML alternative.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender opens one SMTP connection per message. It is safe for concurrent use.
type Sender struct {
	options Options
	from    *netmail.Address
}

// NewSender validates options. It does not connect.
func NewSender(options Options) (*Sender, error) {
	from, err := netmail.ParseAddress(options.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM is %q: expected an address such as Swoop <hello@example.com>", options.From)
	}
	if !slices.Contains([]TLSMode{TLSStartTLS, TLSImplicit, TLSNone}, options.TLSMode) {
		return nil, fmt.Errorf("SMTP_TLS is %q: expected starttls, implicit or none", options.TLSMode)
	}
	if options.Timeout <= 0 {
		return nil, fmt.Errorf("SMTP_TIMEOUT is %s: expected a positive duration", options.Timeout)
	}
	return &Sender{options: options, from: from}, nil
}

// Send returns once the SMTP server has accepted message.
func (s *Sender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, s.options.Timeout)
	defer cancel()
	// gomail's own Dialer has no deadline after connecting and cannot require TLS.
	deliver := func(from string, _ []string, content io.WriterTo) error {
		return s.deliverMessage(ctx, from, message.To, content)
	}
	if err := gomail.Send(gomail.SendFunc(deliver), s.composeMessage(message)); err != nil {
		if ctx.Err() != nil {
			err = ctx.Err()
		}
		return fmt.Errorf("send mail through %s:%d: %w", s.options.Host, s.options.Port, err)
	}
	return nil
}

func (s *Sender) composeMessage(message Message) *gomail.Message {
	_, fromDomain, _ := strings.Cut(s.from.Address, "@")
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", s.from.Address, s.from.Name)
	composed.SetHeader("To", message.To)
	composed.SetHeader("Subject", message.Subject)
	composed.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", rand.Text(), fromDomain))
	composed.SetHeader("Auto-Submitted", "auto-generated")
	composed.SetBody("text/plain", message.Text)
	composed.AddAlternative("text/html", message.HTML)
	return composed
}
