// Package accounttest creates signed-in users for tests.
package accounttest

import (
	"context"
	"fmt"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"swoop/internal/account"
	"swoop/internal/mail"
)

// SigningKey signs the tokens of this package. A server under test must use it to accept them.
const SigningKey = "test-signing-key-with-at-least-32-bytes"

var (
	userCount   atomic.Int64
	codePattern = regexp.MustCompile(`\b\d{6}\b`)
)

// Member is a signed-in user with a display name.
type Member struct {
	account.Principal
	DisplayName string
	Email       string
	Token       string
}

// Fixture is an account.Service whose mail is recorded instead of sent.
type Fixture struct {
	*account.Service
	db     *gorm.DB
	mailer *recordingMailer
}

// NewFixture returns a Fixture with the production limits and the lowest bcrypt cost.
func NewFixture(t testing.TB, db *gorm.DB, now func() time.Time) *Fixture {
	t.Helper()
	mailer := &recordingMailer{messages: map[string]mail.Message{}}
	service, err := account.NewService(db, now, mailer, account.Options{
		SigningKey: []byte(SigningKey),
		PublicURL:  "https://swoop.example",
		BcryptCost: bcrypt.MinCost,
		Limits:     account.DefaultLimits,
	})
	require.NoError(t, err)
	return &Fixture{Service: service, db: db, mailer: mailer}
}

// CreateMember signs in a new user with a unique address and display name.
func (f *Fixture) CreateMember(t testing.TB) Member {
	t.Helper()
	displayName := fmt.Sprintf("member_%d", userCount.Add(1))
	email := displayName + "@example.com"
	// Each member has its own rate limit subject, so a test can create any number of them.
	clientIP := displayName
	require.NoError(t, f.RequestCode(t.Context(), email, clientIP))
	session, err := f.VerifyCode(t.Context(), account.CodeCredentials{Email: email, Code: f.GetLatestCode(email)}, clientIP)
	require.NoError(t, err)
	_, err = f.SetDisplayName(t.Context(), session.User.ID, displayName, true)
	require.NoError(t, err)
	principal, err := f.Authenticate(t.Context(), session.Token)
	require.NoError(t, err)
	return Member{Principal: principal, DisplayName: displayName, Email: email, Token: session.Token}
}

// CreateModerator signs in a new user with account.RoleModerator.
func (f *Fixture) CreateModerator(t testing.TB) Member {
	t.Helper()
	member := f.CreateMember(t)
	require.NoError(t, account.SetRole(f.db, member.Email, account.RoleModerator))
	member.Role = account.RoleModerator
	return member
}

// GetLatestMessage returns the last message to email, or the zero Message.
func (f *Fixture) GetLatestMessage(email string) mail.Message {
	f.mailer.mutex.Lock()
	defer f.mailer.mutex.Unlock()
	return f.mailer.messages[email]
}

// GetLatestCode returns the code in the last message to email.
func (f *Fixture) GetLatestCode(email string) string {
	return codePattern.FindString(f.GetLatestMessage(email).Text)
}

type recordingMailer struct {
	mutex    sync.Mutex
	messages map[string]mail.Message
}

func (m *recordingMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages[message.To] = message
	return nil
}
