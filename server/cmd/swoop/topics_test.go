package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTopicsAddExtendsPlayerThatItCreated(t *testing.T) {
	output := executeOnNewDatabase(t,
		[]string{"topics", "add", "Emil Sørby", "--position", "FW"},
		[]string{"topics", "add", "emil sorby", "--alias", "Soerby"},
	)

	assert.Equal(t, "Added the aliases to topic emil-sorby\n", output)
}
