package httpapi

import (
	"bytes"
	"cmp"
	"errors"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"swoop/internal/apperror"
)

const maxBodyBytes = 1 << 20

var (
	errBodyTooLarge = apperror.New(apperror.TooLarge, "body_too_large", "That's too much to send at once (the limit is 1 MB).")
	errInvalidText  = apperror.New(apperror.Invalid, "invalid_text", "The text contains a character that can't be stored.")
)

// nulEscapePattern matches the JSON escape \u0000, unless its backslash is itself escaped.
var nulEscapePattern = regexp.MustCompile(`[^\\](\\\\)*\\u0000`)

// routeTable maps getRouteKey to the operation in the OpenAPI file.
type routeTable map[string]*routers.Route

func buildRouteTable(specification *openapi3.T) routeTable {
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	routes := routeTable{}
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+ginPathReplacer.Replace(path)] = &routers.Route{
				Spec: specification, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes
}

// validateEncoding refuses an oversized body, and text that PostgreSQL cannot store.
func validateEncoding(c *gin.Context) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	query, queryError := url.QueryUnescape(c.Request.URL.RawQuery)
	switch {
	case isTooLarge:
		writeError(c, errBodyTooLarge)
	case err != nil || queryError != nil:
		writeError(c, errMalformedRequest)
	case !utf8.ValidString(query) || strings.ContainsRune(query, 0) || !utf8.Valid(body) || nulEscapePattern.Match(body):
		writeError(c, errInvalidText)
	default:
		c.Request.Body = io.NopCloser(bytes.NewReader(body))
	}
}

// validateSchema refuses a request that does not match its operation in the OpenAPI file.
func validateSchema(routes routeTable) gin.HandlerFunc {
	options := &openapi3filter.Options{
		// authenticateRequests has already enforced the security requirements.
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		KeepValidatedValue: true,
	}
	return func(c *gin.Context) {
		pathParameters := map[string]string{}
		for _, parameter := range c.Params {
			pathParameters[parameter.Key] = parameter.Value
		}
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request: c.Request, PathParams: pathParameters, Route: routes[getRouteKey(c)], Options: options,
		})
		if err != nil {
			writeError(c, describeValidationError(err))
		}
	}
}

var problemByKeyword = map[string]string{
	"required":  "is missing",
	"minLength": "is too short",
	"maxLength": "is too long",
	"minItems":  "has too few entries",
	"maxItems":  "has too many entries",
	"minimum":   "is too small",
	"maximum":   "is too large",
	"type":      "has the wrong type",
}

// describeValidationError names the field and the problem.
// The validator's own text quotes the submitted value, which can be a password.
func describeValidationError(err error) error {
	var field, problem string
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field = strings.Join(schemaError.JSONPointer(), ".")
		problem = problemByKeyword[schemaError.SchemaField]
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if field == "" {
		return errMalformedRequest
	}
	return apperror.NewFieldError(field, "The "+field+" "+cmp.Or(problem, "isn't valid"))
}
