package app_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/app/apptest"
)

// operation is one operation of the OpenAPI file.
type operation struct {
	id, method, path string
	parameters       openapi3.Parameters
	bodySchema       *openapi3.Schema
}

func listOperations(t *testing.T) (operations []operation) {
	specification, err := api.LoadSpecification()
	require.NoError(t, err)
	for path, pathItem := range specification.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			next := operation{id: definition.OperationID, method: method, path: path, parameters: slices.Concat(pathItem.Parameters, definition.Parameters)}
			if definition.RequestBody != nil {
				next.bodySchema = definition.RequestBody.Value.Content.Get("application/json").Schema.Value
			}
			operations = append(operations, next)
		}
	}
	return operations
}

// buildSample returns a value that schema accepts.
func buildSample(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		object := map[string]any{}
		for _, name := range schema.Required {
			object[name] = buildSample(schema.Properties[name].Value)
		}
		return object
	case schema.Type.Is("array"):
		return []any{}
	case schema.Format != "uuid" && schema.VisitJSON("1") == nil:
		return "1"
	default:
		return "7b1e0c52-3f0a-4f6e-9a57-0d6c2f1b8e44"
	}
}

// buildRequest returns a request that matches the operation's schema, apart from parameterOverrides.
func (o operation) buildRequest(parameterOverrides map[string]string) apptest.Request {
	request := apptest.Request{Method: o.method, Path: o.path, Header: http.Header{}}
	query := url.Values{}
	for _, reference := range o.parameters {
		parameter := reference.Value
		value, isOverridden := parameterOverrides[parameter.Name]
		if !isOverridden && !parameter.Required {
			continue
		}
		if !isOverridden {
			value = fmt.Sprint(buildSample(parameter.Schema.Value))
		}
		switch parameter.In {
		case openapi3.ParameterInPath:
			request.Path = strings.Replace(request.Path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		case openapi3.ParameterInQuery:
			query.Set(parameter.Name, value)
		case openapi3.ParameterInHeader:
			request.Header.Set(parameter.Name, url.QueryEscape(value))
		}
	}
	request.Path += "?" + query.Encode()
	if o.bodySchema != nil {
		request.Body = buildSample(o.bodySchema)
	}
	return request
}
