// Package apperror defines the errors that are reported to API clients.
// Any other error is logged and reported without its text.
package apperror

import "time"

// Kind is the class of an Error. httpapi maps it to a status code.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	Unavailable
)

// Error is a failure whose Message and Fields the app can show to its user.
type Error struct {
	Kind       Kind
	Code       string
	Message    string
	Fields     map[string]string
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an Error with a snake_case code and a message in the user's words.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewFieldError returns an Invalid error about one request field.
func NewFieldError(field, message string) *Error {
	return &Error{Kind: Invalid, Code: "validation_failed", Message: message, Fields: map[string]string{field: message}}
}
