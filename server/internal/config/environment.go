// Package config reads and validates the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"maps"
	"os"
	"reflect"

	"github.com/caarlos0/env/v11"
)

// ReadEnvironment returns the process's environment variables by name.
func ReadEnvironment() map[string]string {
	return env.ToMap(os.Environ())
}

func parseEnvironment[Settings any](environment map[string]string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: environment})
	// env.ParseError names the Go field, which an operator cannot look up.
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		variable := mapFieldsToVariables(reflect.TypeFor[Settings]())[parseError.Name]
		return settings, fmt.Errorf("%s is not a valid %s: %w", variable, parseError.Type.Name(), parseError.Err)
	}
	return settings, err
}

// mapFieldsToVariables returns the variable of each field of settingsType and of its nested structs.
func mapFieldsToVariables(settingsType reflect.Type) map[string]string {
	variableByField := map[string]string{}
	for field := range settingsType.Fields() {
		variableByField[field.Name] = field.Tag.Get("env")
		if field.Type.Kind() == reflect.Struct {
			maps.Copy(variableByField, mapFieldsToVariables(field.Type))
		}
	}
	return variableByField
}
