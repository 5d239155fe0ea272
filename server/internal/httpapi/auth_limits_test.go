package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/api"
	"swoop/internal/app"
	"swoop/internal/app/apptest"
	"swoop/internal/config"
)

func limitEachIPToOneSignInRequest(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.SignInLimits.CodesPerIP = 1
	dependencies.SignInLimits.AttemptsPerIP = 1
}

func TestSignInLimitPerIPIgnoresForgedForwardedFor(t *testing.T) {
	for _, request := range []apptest.Request{
		buildCodeRequest(signInEmail),
		buildAuthRequest("verify-code", api.CodeCredentials{Email: signInEmail, Code: "000000"}),
		buildAuthRequest("sign-in", api.PasswordCredentials{Email: signInEmail, Password: signInPassword}),
	} {
		t.Run(request.Path, func(t *testing.T) {
			server := apptest.NewServer(t, limitEachIPToOneSignInRequest)
			server.SendRequest(t, request)
			request.Header = http.Header{"X-Forwarded-For": {"198.51.100.7"}, "X-Real-Ip": {"198.51.100.7"}}

			assert.Equal(t, http.StatusTooManyRequests, server.SendRequest(t, request).Status)
		})
	}
}

func TestSignInLimitPerIPHoldsAcrossReplicas(t *testing.T) {
	server := apptest.NewServer(t, limitEachIPToOneSignInRequest)
	receiveSignInCode(t, server)

	response := server.NewReplica(t, limitEachIPToOneSignInRequest).SendRequest(t, buildCodeRequest("tom@example.com"))

	assert.Equal(t, "Too many codes requested. Try again in 15 minutes.", apptest.DecodeError(t, response, http.StatusTooManyRequests).Message)
}

func TestSignInLimitPerIPUsesAddressFromTrustedProxy(t *testing.T) {
	trustLoopback := func(settings *config.Config, _ *app.Dependencies) { settings.TrustedProxies = []string{"127.0.0.1"} }
	for name, testCase := range map[string]struct {
		firstHeader, secondHeader string
		expectedStatus            int
	}{
		"another client":          {"198.51.100.7", "198.51.100.8", http.StatusNoContent},
		"forged first entry":      {"198.51.100.7", "198.51.100.8, 198.51.100.7", http.StatusTooManyRequests},
		"same IPv6 /64 prefix":    {"2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"another IPv6 /64 prefix": {"2001:db8::1", "2001:db8:0:1::1", http.StatusNoContent},
	} {
		t.Run(name, func(t *testing.T) {
			server, request := apptest.NewServer(t, limitEachIPToOneSignInRequest, trustLoopback), buildCodeRequest(signInEmail)
			request.Header = http.Header{"X-Forwarded-For": {testCase.firstHeader}}
			server.SendRequest(t, request)

			request.Header = http.Header{"X-Forwarded-For": {testCase.secondHeader}}

			assert.Equal(t, testCase.expectedStatus, server.SendRequest(t, request).Status)
		})
	}
}
