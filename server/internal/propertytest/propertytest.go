// Package propertytest makes rapid's property tests reproducible.
package propertytest

import (
	"flag"
	"log"
	"testing"

	_ "pgregory.net/rapid" // Registers the rapid.seed flag.
)

// RunWithFixedSeed is the body of TestMain. The argument -rapid.seed=0 selects a random seed instead.
func RunWithFixedSeed(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}
