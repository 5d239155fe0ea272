// Package httpapi implements api/openapi.yaml on Gin. Handlers convert between the generated
// types and the domain packages, and hold no rules of their own.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"

	"swoop/api"
	"swoop/internal/account"
)

// Options holds what the router needs besides the domain services.
type Options struct {
	Logger     *slog.Logger
	Registerer prometheus.Registerer
	Cache      *ResponseCache
	Realtime   http.Handler
	// TrustedProxies lists the CIDR ranges whose X-Forwarded-For header is trusted.
	TrustedProxies []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of every public route.
func NewHandler(services Services, options Options) (http.Handler, error) {
	specification, err := api.LoadSpecification()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI file: %w", err)
	}
	routes := buildRouteTable(specification)

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	engine.Use(observeRequests(options.Logger, options.Registerer), setDefaultHeaders)
	engine.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })
	engine.GET(account.SignInLinkPath, serveSignInLinkPage)

	registerOperations(&server{Services: services}, engine.Group("",
		options.Cache.serveResponses(routes),
		limitDuration,
		recoverPanics(),
		authenticateRequests(routes, services.Accounts),
		validateEncoding,
		validateSchema(routes),
	))

	// The WebSocket bypasses compression, the request timeout and the request metrics.
	mux := http.NewServeMux()
	mux.Handle("GET /v1/realtime", options.Realtime)
	mux.Handle("/", gzhttp.GzipHandler(engine))
	return mux, nil
}

func registerOperations(implementation api.StrictServerInterface, router gin.IRouter) {
	handler := api.NewStrictHandlerWithOptions(implementation, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { writeError(c, errMalformedRequest) },
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { writeError(c, errMalformedRequest) },
	})
}

// copyContext gives handlers a copy of the Gin context: Gin reuses the original after the
// response, when database/sql can still be watching it for cancellation.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
