package httpapi

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const requestTimeout = 20 * time.Second

// observeRequests gives each request an id, a log line and a duration sample.
// It records the route pattern, never the path, query or body, which can hold users' text.
func observeRequests(logger *slog.Logger, registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "swoop_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := rand.Text()
		c.Header("X-Request-Id", requestID)
		c.Next()

		route, status, duration := "unmatched", c.Writer.Status(), time.Since(startedAt)
		if c.FullPath() != "" {
			route = getRouteKey(c)
		}
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("request_id", requestID), slog.String("route", route),
			slog.Int("status", status), slog.Duration("duration", duration),
		}
		if status >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("errors", c.Errors.Errors()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func getRouteKey(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func recoverPanics() gin.HandlerFunc {
	// A nil writer turns off Gin's own report, which prints the request's headers.
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, panicValue any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack()))
	})
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}
