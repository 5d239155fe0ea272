// Package mail sends e-mail over SMTP.
package mail

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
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

// implicitTLSPort is the port on which a server expects the TLS handshake before its greeting (RFC 8314).
const implicitTLSPort = 465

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
	options    Options
	from       *netmail.Address
	fromDomain string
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
	if options.Port == implicitTLSPort && options.TLSMode != TLSImplicit {
		return nil, fmt.Errorf("SMTP_TLS is %q: expected implicit, because SMTP_PORT is %d", options.TLSMode, options.Port)
	}
	if (options.Username == "") != (options.Password == "") {
		return nil, errors.New("only one of SMTP_USERNAME and SMTP_PASSWORD is set: expected both or neither")
	}
	_, fromDomain, _ := strings.Cut(from.Address, "@")
	return &Sender{options: options, from: from, fromDomain: fromDomain}, nil
}

// Send returns once the SMTP server has accepted message.
func (s *Sender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, s.options.Timeout)
	defer cancel()
	// gomail's own Dialer has no deadline after connecting and cannot require TLS.
	deliver := func(from string, _ []string, content io.WriterTo) error {
		return s.deliverMessage(ctx, from, message.To, content)
	}
	err := gomail.Send(gomail.SendFunc(deliver), s.composeMessage(message))
	if err == nil {
		return nil
	}
	// A server's reply can quote the recipient, and the caller logs the error.
	redactedError := errors.New(strings.ReplaceAll(err.Error(), message.To, "RECIPIENT"))
	return fmt.Errorf("send mail through %s:%d: %w", s.options.Host, s.options.Port, cmp.Or(ctx.Err(), redactedError))
}

func (s *Sender) composeMessage(message Message) *gomail.Message {
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", s.from.Address, s.from.Name)
	composed.SetHeader("To", message.To)
	composed.SetHeader("Subject", message.Subject)
	composed.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", rand.Text(), s.fromDomain))
	composed.SetHeader("Auto-Submitted", "auto-generated")
	composed.SetBody("text/plain", message.Text)
	composed.AddAlternative("text/html", message.HTML)
	return composed
}
