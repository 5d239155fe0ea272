package account_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/account"
	"swoop/internal/apperror"
)

func TestRequestCodeCreatesNoAccount(t *testing.T) {
	f := newFixture(t)

	f.requestCode(t)

	assert.Zero(t, f.countRows(t, "users"))
}

func TestRequestCodeDoesNotStoreTheCode(t *testing.T) {
	f := newFixture(t)

	code := f.requestCode(t)

	var storedHash string
	require.NoError(t, f.db.Raw("SELECT encode(code_hash, 'escape') FROM sign_in_codes").Scan(&storedHash).Error)
	assert.NotContains(t, storedHash, code)
}

func TestRequestCodeSendsEscapedLinkInTextAndHTML(t *testing.T) {
	f := newFixture(t)
	email := "nia+swoop@example.com"

	require.NoError(t, f.RequestCode(t.Context(), email, testIP))

	expectedLink := "https://swoop.example/sign-in#code=" + f.GetLatestCode(email) + "&email=nia%2Bswoop%40example.com"
	assert.Contains(t, f.GetLatestMessage(email).Text, expectedLink)
	assert.Contains(t, f.GetLatestMessage(email).HTML, strings.ReplaceAll(expectedLink, "&", "&amp;"))
}

func TestRequestCodeNormalizesAddress(t *testing.T) {
	f := newFixture(t)
	for input, expected := range map[string]string{
		"  Nia@Example.COM\n":   "nia@example.com",
		"tom@example.com\u00a0": "tom@example.com",
		"O'Neill@example.ie":    "o'neill@example.ie",
		"fan@München.example":   "fan@xn--mnchen-3ya.example",
	} {
		t.Run(expected, func(t *testing.T) {
			require.NoError(t, f.RequestCode(t.Context(), input, testIP))

			assert.Equal(t, expected, f.GetLatestMessage(expected).To)
		})
	}
}

func TestRequestCodeRejectsInvalidAddress(t *testing.T) {
	f := newFixture(t)
	for name, email := range map[string]string{
		"empty":          " ",
		"no domain":      "nia",
		"no local part":  "@example.com",
		"no dot":         "nia@example",
		"trailing dot":   "nia@example.com.",
		"inner space":    "nia smith@example.com",
		"display name":   "Nia <nia@example.com>",
		"two addresses":  "nia@example.com,tom@example.com",
		"header newline": "nia@example.com\r\nBcc: tom@example.com",
		"too long":       strings.Repeat("n", 250) + "@example.com",
	} {
		t.Run(name, func(t *testing.T) {
			err := f.RequestCode(t.Context(), email, testIP)

			assert.Contains(t, requireAppError(t, err).Fields, "email")
		})
	}
}

func TestRequestCodeLimitsOneAddressAcrossIPs(t *testing.T) {
	f := newFixture(t)
	for index := range account.DefaultLimits.CodesPerAddress {
		require.NoError(t, f.RequestCode(t.Context(), testEmail, fmt.Sprintf("198.51.100.%d", index)))
	}

	err := f.RequestCode(t.Context(), strings.ToUpper(testEmail), testIP)

	assert.Equal(t, apperror.RateLimited, requireAppError(t, err).Kind)
}

func TestRequestCodeLimitsOneAddressPerDay(t *testing.T) {
	f := newFixture(t)
	for range account.DefaultLimits.DailyCodesPerAddress {
		f.requestCode(t)
		f.clock.Advance(time.Hour)
	}

	err := f.RequestCode(t.Context(), testEmail, testIP)

	assert.Equal(t, apperror.RateLimited, requireAppError(t, err).Kind)
}

func TestVerifyCodeCreatesAccountWithoutDisplayName(t *testing.T) {
	user := newFixture(t).signInWithCode(t).User

	assert.Equal(t, testEmail, user.Email)
	assert.Nil(t, user.DisplayName)
}

func TestVerifyCodeReturnsExistingAccount(t *testing.T) {
	f := newFixture(t)
	moderator := f.CreateModerator(t)
	require.NoError(t, f.RequestCode(t.Context(), moderator.Email, testIP))
	credentials := account.CodeCredentials{Email: strings.ToUpper(moderator.Email), Code: f.GetLatestCode(moderator.Email)}

	session, err := f.VerifyCode(t.Context(), credentials, testIP)

	require.NoError(t, err)
	assert.Equal(t, moderator.UserID, session.User.ID)
	assert.Equal(t, &moderator.DisplayName, session.User.DisplayName)
	assert.Equal(t, account.RoleModerator, session.User.Role)
}

func TestVerifyCodeIgnoresSpacesInCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(t)

	_, err := f.verifyCode(t, " "+code[:3]+" "+code[3:])

	assert.NoError(t, err)
}

func TestVerifyCodeRejectsCodeAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(t)
	f.clock.Advance(10 * time.Minute)

	_, err := f.verifyCode(t, code)

	assert.Equal(t, "code_invalid", requireAppError(t, err).Code)
}

func TestVerifyCodeRejectsReplacedCode(t *testing.T) {
	f := newFixture(t)
	firstCode := f.requestCode(t)
	f.requestCode(t)

	_, err := f.verifyCode(t, firstCode)

	assert.Equal(t, "code_invalid", requireAppError(t, err).Code)
}

func TestVerifyCodeRejectsCodeOfAnotherAddress(t *testing.T) {
	f := newFixture(t)
	f.requestCode(t)
	require.NoError(t, f.RequestCode(t.Context(), "tom@example.com", testIP))

	_, err := f.verifyCode(t, f.GetLatestCode("tom@example.com"))

	assert.Equal(t, "code_invalid", requireAppError(t, err).Code)
}

func TestVerifyCodeSucceedsOnceUnderConcurrentRequests(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(t)

	assert.Equal(t, 1, f.verifyConcurrently(t, code, 50))
}

func TestVerifyCodeAcceptsFifthAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(t)
	f.verifyConcurrently(t, wrongCode, 4)

	_, err := f.verifyCode(t, code)

	assert.NoError(t, err)
}

func TestVerifyCodeRejectsSixthAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(t)
	f.verifyConcurrently(t, wrongCode, 5)

	_, err := f.verifyCode(t, code)

	assert.Equal(t, "code_invalid", requireAppError(t, err).Code)
}

func TestVerifyCodeComparesFiveOfManyConcurrentAttempts(t *testing.T) {
	f := newFixture(t)
	f.requestCode(t)

	f.verifyConcurrently(t, wrongCode, 50)

	var attemptCount int
	require.NoError(t, f.db.Raw("SELECT attempt_count FROM sign_in_codes").Scan(&attemptCount).Error)
	assert.Equal(t, 5, attemptCount)
}

func TestRequestCodeResetsAttempts(t *testing.T) {
	f := newFixture(t)
	f.requestCode(t)
	f.verifyConcurrently(t, wrongCode, 5)

	_, err := f.verifyCode(t, f.requestCode(t))

	assert.NoError(t, err)
}
