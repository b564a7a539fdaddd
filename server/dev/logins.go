package main

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"runtime"

	"aplomb/server/internal/openapi"
)

// testLogin is an element of dev/testLogins.json. One without a role has no officer profile.
type testLogin struct {
	Key      string
	Label    string
	Email    string
	FullName string
	BadgeNo  string
	Role     openapi.Role
}

func readTestLogins() ([]testLogin, error) {
	path := getProjectPath("dev", "testLogins.json")
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var logins []testLogin
	if err := json.Unmarshal(content, &logins); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return logins, nil
}

// getProjectPath resolves a path in the checkout that this binary was built from, whatever the working directory.
func getProjectPath(elements ...string) string {
	_, sourceFile, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourceFile), "..", "..", filepath.Join(elements...))
}
