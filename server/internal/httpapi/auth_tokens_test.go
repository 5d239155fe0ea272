package httpapi_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/account"
	"swoop/internal/app/apptest"
)

type securedOperation struct {
	method, path    string
	allowsAnonymous bool
}

func listSecuredOperations(t *testing.T) []securedOperation {
	t.Helper()
	specification, err := api.LoadSpecification()
	require.NoError(t, err)
	isEmpty := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	var operations []securedOperation
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil {
				operations = append(operations, securedOperation{method, path, slices.ContainsFunc(*operation.Security, isEmpty)})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

// callSecuredOperation returns the status of a request with no body and placeholder path parameters.
func callSecuredOperation(t *testing.T, server *apptest.Server, operation securedOperation, token string) int {
	t.Helper()
	path := regexp.MustCompile(`\{\w+\}`).ReplaceAllString(operation.path, "1")
	return server.SendRequest(t, apptest.Request{Method: operation.method, Path: path, Token: token}).Status
}

// forgeToken signs the claims of validToken with another method or key.
func forgeToken(t *testing.T, validToken string, method jwt.SigningMethod, key any) string {
	t.Helper()
	parsed, _, err := jwt.NewParser().ParseUnverified(validToken, jwt.MapClaims{})
	require.NoError(t, err)
	forgedToken, err := jwt.NewWithClaims(method, parsed.Claims).SignedString(key)
	require.NoError(t, err)
	return forgedToken
}

func TestSecuredOperationsRejectMissingToken(t *testing.T) {
	server := apptest.NewServer(t)
	for _, operation := range listSecuredOperations(t) {
		t.Run(operation.method+" "+operation.path, func(t *testing.T) {
			isRejected := callSecuredOperation(t, server, operation, "") == http.StatusUnauthorized

			assert.Equal(t, !operation.allowsAnonymous, isRejected)
		})
	}
}

func TestSecuredOperationsRejectInvalidTokens(t *testing.T) {
	server := apptest.NewServer(t)
	expired := server.Accounts.CreateModerator(t)
	server.Clock.Advance(account.SessionLifetime)
	valid, revoked, deleted := server.Accounts.CreateModerator(t), server.Accounts.CreateModerator(t), server.Accounts.CreateModerator(t)
	server.SendRequest(t, apptest.Request{Method: http.MethodPost, Path: "/v1/auth/sign-out", Token: revoked.Token})
	server.SendRequest(t, apptest.Request{Method: http.MethodDelete, Path: "/v1/me", Token: deleted.Token})
	tokens := map[string]string{
		"malformed":       "not.a.token",
		"forged":          forgeToken(t, valid.Token, jwt.SigningMethodHS256, []byte("another-key-with-at-least-32-bytes")),
		"unsigned":        forgeToken(t, valid.Token, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		"expired":         expired.Token,
		"revoked":         revoked.Token,
		"deleted account": deleted.Token,
	}

	for _, operation := range listSecuredOperations(t) {
		for name, token := range tokens {
			t.Run(name+" "+operation.method+" "+operation.path, func(t *testing.T) {
				assert.Equal(t, http.StatusUnauthorized, callSecuredOperation(t, server, operation, token))
			})
		}
	}
}

func TestSecuredOperationsAcceptValidToken(t *testing.T) {
	server := apptest.NewServer(t)
	for _, operation := range listSecuredOperations(t) {
		t.Run(operation.method+" "+operation.path, func(t *testing.T) {
			status := callSecuredOperation(t, server, operation, server.Accounts.CreateModerator(t).Token)

			assert.NotEqual(t, http.StatusUnauthorized, status)
		})
	}
}
