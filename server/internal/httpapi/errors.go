package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"swoop/api"
	"swoop/internal/apperror"
	"swoop/internal/database"
)

// statusClientClosedRequest keeps a request that its client abandoned out of the 5xx counts.
const statusClientClosedRequest = 499

var (
	errMalformedRequest   = apperror.New(apperror.Invalid, "malformed_request", "The request couldn't be read.")
	errRouteNotFound      = apperror.New(apperror.NotFound, "not_found", "There's nothing at this address.")
	errConcurrentDeletion = apperror.New(apperror.NotFound, "not_found", "That has just been deleted.")
	errUnavailable        = apperror.New(apperror.Unavailable, "unavailable", "Swoop is busy right now. Try again in a moment.")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// writeError is the only writer of error responses. The text of an error that is not an
// apperror.Error reaches the log, through observeRequests, and never the client.
func writeError(c *gin.Context, err error) {
	c.Errors = append(c.Errors, &gin.Error{Err: err})
	clientError, ok := errors.AsType[*apperror.Error](err)
	switch {
	case ok:
		writeClientError(c, clientError)
	case errors.Is(err, gorm.ErrForeignKeyViolated):
		writeClientError(c, errConcurrentDeletion)
	case errors.Is(c.Request.Context().Err(), context.Canceled):
		c.AbortWithStatus(statusClientClosedRequest)
	case c.Request.Context().Err() != nil || database.IsUnavailable(err):
		writeClientError(c, errUnavailable)
	default:
		c.AbortWithStatusJSON(http.StatusInternalServerError,
			api.Error{Code: "internal", Message: "Something went wrong on our side. Try again."})
	}
}

func writeClientError(c *gin.Context, err *apperror.Error) {
	body := api.Error{Code: err.Code, Message: err.Message}
	if len(err.Fields) > 0 {
		body.Fields = &err.Fields
	}
	if err.RetryAfter > 0 {
		body.RetryAfterSeconds = new(int(math.Ceil(err.RetryAfter.Seconds())))
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterSeconds))
	}
	c.AbortWithStatusJSON(statusByKind[err.Kind], body)
}
