// Package openapi holds the types and the server interface generated from openapi.yaml, and validates JSON against
// that file's schemas.
package openapi

import (
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// MustGetSpec returns the embedded specification, parsed once. It panics if the generated code is corrupt.
var MustGetSpec = sync.OnceValue(func() *openapi3.T {
	spec, err := GetSpec()
	if err != nil {
		panic(err)
	}
	return spec
})

// Decode converts value, the result of unmarshaling JSON into an `any`, to T and drops unknown properties. It returns
// an error if value violates the schema that has T's name or the cross-field rules in that schema's description.
func Decode[T any](value any) (T, error) {
	var result T
	schema := MustGetSpec().Components.Schemas[reflect.TypeFor[T]().Name()].Value
	if err := schema.VisitJSON(value); err != nil {
		return result, summarizeSchemaError(err)
	}
	if containsNUL(value) {
		return result, errors.New("text must not contain U+0000")
	}
	if err := runtime.BindJSONValue(value, &result); err != nil {
		return result, err
	}
	if validator, ok := any(result).(ruleValidator); ok {
		return result, validator.validateRules()
	}
	return result, nil
}

// summarizeSchemaError keeps the path and the reason, and drops the dump of the schema and the value.
func summarizeSchemaError(err error) error {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return fmt.Errorf("/%s: %s", strings.Join(schemaError.JSONPointer(), "/"), schemaError.Reason)
	}
	return err
}

// containsNUL reports whether a string in value contains U+0000, which PostgreSQL cannot store.
func containsNUL(value any) bool {
	switch value := value.(type) {
	case string:
		return strings.ContainsRune(value, 0)
	case []any:
		return slices.ContainsFunc(value, containsNUL)
	case map[string]any:
		for _, property := range value {
			if containsNUL(property) {
				return true
			}
		}
	}
	return false
}
