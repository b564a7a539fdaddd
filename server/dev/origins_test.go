package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDevRedirectsAreTheAppAndLoopbackAddresses(t *testing.T) {
	expectedByURI := map[string]bool{
		"aplomb://sign-in":              true,
		"http://127.0.0.1:8082/sign-in": true,
		"http://localhost:3000/":        true,
		"http://localhost.example/":     false,
		"http://127.0.0.1@example.org/": false,
		"":                              false,
	}

	for redirectURI, expected := range expectedByURI {
		assert.Equal(t, expected, isRedirectURIAllowed(redirectURI), redirectURI)
	}
}
