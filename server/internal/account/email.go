package account

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/net/idna"

	"swoop/internal/apperror"
)

// maxEmailBytes is the limit of RFC 5321.
const maxEmailBytes = 254

var errEmailInvalid = apperror.NewFieldError("email", "Enter a valid e-mail address")

// normalizeEmail returns the address trimmed and in lower case, with its domain in ASCII form.
func normalizeEmail(input string) (string, error) {
	localPart, domain, _ := strings.Cut(strings.TrimSpace(input), "@")
	domain, err := idna.Lookup.ToASCII(domain)
	if err != nil || !strings.Contains(domain, ".") || strings.ContainsFunc(localPart, isNonASCII) {
		return "", errEmailInvalid
	}
	email := strings.ToLower(localPart) + "@" + domain
	// ParseAddress also accepts names, comments and quoting, which the comparison rejects.
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", errEmailInvalid
	}
	return email, nil
}

func isNonASCII(character rune) bool {
	return character > unicode.MaxASCII
}
