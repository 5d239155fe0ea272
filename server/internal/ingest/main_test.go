package ingest

import (
	"testing"

	"swoop/internal/propertytest"
)

func TestMain(m *testing.M) {
	propertytest.RunWithFixedSeed(m)
}
