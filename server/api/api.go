// Package api holds the OpenAPI contract and the Go code that is generated from it.
package api

import (
	_ "embed"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specification []byte

// LoadSpecification parses openapi.yaml.
func LoadSpecification() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specification)
}
