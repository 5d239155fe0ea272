// Package smtpserver is a loopback SMTP server that keeps each address's latest message and relays nothing.
package smtpserver

import (
	"fmt"
	"io"
	"net"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-smtp"

	"swoop/internal/mail"
)

// Server is safe for concurrent use.
type Server struct {
	listener net.Listener
	output   io.Writer

	mutex    sync.Mutex
	messages map[string]Message
}

// Start listens on a free loopback port and prints each sign-in code to output.
func Start(output io.Writer) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	server := &Server{listener: listener, output: output, messages: map[string]Message{}}
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil })
	// Serve returns its error when Close closes the listener.
	go func() { _ = smtp.NewServer(backend).Serve(listener) }()
	return server, nil
}

// Close stops accepting connections.
func (s *Server) Close() error {
	return s.listener.Close()
}

// GetMailOptions returns the options of a mail.Sender that delivers to this server.
func (s *Server) GetMailOptions() mail.Options {
	return mail.Options{
		Host:    "127.0.0.1",
		Port:    s.listener.Addr().(*net.TCPAddr).AddrPort().Port(),
		TLSMode: mail.TLSNone,
		Timeout: 8 * time.Second,
		From:    "Swoop <hello@swoop.example>",
	}
}

// FindLatestMessage returns the last message that was sent to email.
func (s *Server) FindLatestMessage(email string) (Message, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	message, ok := s.messages[strings.ToLower(strings.TrimSpace(email))]
	return message, ok
}

func (s *Server) storeMessage(recipient string, message Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages[recipient] = message
	fmt.Fprintf(s.output, "Sign-in code for %s: %s (%s)\n", recipient, message.Code, message.Link)
}

type session struct {
	server    *Server
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipient = "" }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err != nil {
		return err
	}
	s.server.storeMessage(s.recipient, message)
	return nil
}
