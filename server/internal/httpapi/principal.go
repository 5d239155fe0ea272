package httpapi

import (
	"context"
	"net/netip"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"swoop/internal/account"
	"swoop/internal/apperror"
)

// ipv6SubscriberBits is the length of the prefix that one IPv6 subscriber controls.
const ipv6SubscriberBits = 64

var errTokenMissing = apperror.New(apperror.Unauthenticated, "unauthenticated", "Sign in to continue.")

type principalKey struct{}

// authenticateRequests enforces each operation's security requirement in the OpenAPI file.
// Where a token is optional, an invalid one is still refused, so the app learns that its session ended.
func authenticateRequests(routes routeTable, accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		security := routes[getRouteKey(c)].Operation.Security
		header := c.GetHeader("Authorization")
		if security == nil || (header == "" && allowsAnonymous(*security)) {
			return
		}
		scheme, token, _ := strings.Cut(header, " ")
		if !strings.EqualFold(scheme, "Bearer") {
			writeError(c, errTokenMissing)
			return
		}
		principal, err := accounts.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), principalKey{}, principal))
	}
}

func allowsAnonymous(security openapi3.SecurityRequirements) bool {
	return slices.ContainsFunc(security, func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 })
}

// getPrincipal returns the caller of an operation that requires a token.
func getPrincipal(ctx context.Context) account.Principal {
	return ctx.Value(principalKey{}).(account.Principal)
}

// findPrincipal returns the caller of an operation whose token is optional.
func findPrincipal(ctx context.Context) (account.Principal, bool) {
	principal, ok := ctx.Value(principalKey{}).(account.Principal)
	return principal, ok
}

// getClientIP returns the subject of per-IP rate limits: an IPv4 address or an IPv6 prefix.
func getClientIP(ctx context.Context) string {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return clientIP
}
