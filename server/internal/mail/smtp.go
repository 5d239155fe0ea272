package mail

import (
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"net"
	"net/smtp"
	"strconv"
)

func (s *Sender) deliverMessage(ctx context.Context, from, to string, content io.WriterTo) error {
	address := net.JoinHostPort(s.options.Host, strconv.Itoa(int(s.options.Port)))
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return err
	}
	defer connection.Close()
	// net/smtp takes no context, so closing the connection is what interrupts it.
	stop := context.AfterFunc(ctx, func() { connection.Close() })
	defer stop()

	client, err := s.startClient(connection)
	if err != nil {
		return err
	}
	if err := client.Mail(from); err != nil {
		return fmt.Errorf("MAIL: %w", err)
	}
	if err := client.Rcpt(to); err != nil {
		return fmt.Errorf("RCPT: %w", err)
	}
	if err := writeData(client, content); err != nil {
		return fmt.Errorf("DATA: %w", err)
	}
	// The server has accepted the message, so a failed QUIT is not a failed delivery.
	_ = client.Quit()
	return nil
}

// startClient reads the greeting, then encrypts and authenticates as the options require.
func (s *Sender) startClient(connection net.Conn) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.options.Host}
	if s.options.TLSMode == TLSImplicit {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.options.Host)
	if err != nil {
		return nil, fmt.Errorf("read greeting: %w", err)
	}
	// Some relays refuse "localhost", the name that net/smtp sends by default.
	if err := client.Hello(s.fromDomain); err != nil {
		return nil, fmt.Errorf("EHLO: %w", err)
	}
	if s.options.TLSMode == TLSStartTLS {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if s.options.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.options.Username, s.options.Password, s.options.Host)); err != nil {
			return nil, fmt.Errorf("AUTH: %w", err)
		}
	}
	return client, nil
}

func writeData(client *smtp.Client, content io.WriterTo) error {
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := content.WriteTo(writer); err != nil {
		return err
	}
	return writer.Close()
}
