package main

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/database/databasetest"
	"aplomb/server/internal/importer"
)

// newImportRunner returns a function that runs import-properties on a file with the given content,
// always against the same database.
func newImportRunner(t *testing.T) func(content string, flags ...string) (string, error) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	return func(content string, flags ...string) (string, error) {
		path := filepath.Join(t.TempDir(), "register.csv")
		require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
		var output bytes.Buffer
		command := newImportPropertiesCommand()
		command.SetOut(&output)
		command.SetErr(io.Discard)
		command.SetArgs(append(flags, path))
		err := command.ExecuteContext(t.Context())
		return output.String(), err
	}
}

func TestImportPropertiesSavesOnlyWithoutDryRun(t *testing.T) {
	runImport := newImportRunner(t)
	const content = "parcel,address\nA-10,52 Mill Street\n"

	for _, step := range []struct {
		flags    []string
		expected string
	}{
		{[]string{"--dry-run"}, "Properties: 1 created"},
		{nil, "Properties: 1 created"},
		{nil, "Properties: 0 created, 0 updated, 1 unchanged"},
	} {
		actual, err := runImport(content, step.flags...)

		require.NoError(t, err)
		assert.Contains(t, actual, step.expected)
	}
}

func TestImportPropertiesNamesTheLineAndTheEncodingFlag(t *testing.T) {
	runImport := newImportRunner(t)
	const content = "parcel,address\nA-10,March\xE9\n"

	_, err := runImport(content)
	require.Error(t, err)
	assert.Regexp(t, `line 2 is not UTF-8(?s:.*)--encoding windows-1252 +A-10,Marché`, err.Error())

	actual, err := runImport(content, "--encoding", "windows-1252", "--dry-run")
	require.NoError(t, err)
	assert.Contains(t, actual, `"address":"Marché"`)
}

func TestImportPropertiesStopsAtAQuestionUntilTheMappingAnswersIt(t *testing.T) {
	runImport := newImportRunner(t)
	const content = "parcel;address;surface\nA-10;52 Mill Street;1.250\n"

	actual, err := runImport(content)
	require.ErrorIs(t, err, importer.ErrOpenQuestions)
	assert.Contains(t, actual, `"decimalSeparator": "comma" to read it as 1250`)

	_, err = runImport(content, "--mapping", `{"decimalSeparator": "comma"}`)
	assert.NoError(t, err)
}

func TestImportPropertiesListsTheColumnsWhenNoneIsAParcel(t *testing.T) {
	_, err := newImportRunner(t)("SMP,DIRECCION\n013-008,MILLER 3391\n")

	assert.ErrorContains(t, err, `"SMP", such as ["013-008"]`)
}

func TestImportPropertiesRefusesAnInvalidMapping(t *testing.T) {
	runImport := newImportRunner(t)

	for _, mapping := range []string{`{"colums": {}}`, `{"dateOrder": "dmy"}`, `{"statuses": {"2": "ok"}}`, "missing.json"} {
		_, err := runImport("parcel,address\nA-10,52 Mill Street\n", "--mapping", mapping)

		assert.ErrorContains(t, err, "--mapping", mapping)
	}
}

func TestImportPropertiesWritesRejectedRowsOnlyToANewFile(t *testing.T) {
	runImport := newImportRunner(t)
	const content = "parcel,address\nA-10,52 Mill Street\nA-11,\n"
	path := filepath.Join(t.TempDir(), "rejected.csv")

	_, err := runImport(content, "--rejected-rows", path)
	require.NoError(t, err)
	_, err = runImport(content, "--rejected-rows", path)
	require.ErrorContains(t, err, "already exists")

	actual, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Contains(t, string(actual), "3,address: the value is missing,A-11,")
}
