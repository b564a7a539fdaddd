package main

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"aplomb/server/internal/database"
	"aplomb/server/internal/geocode"
	"aplomb/server/internal/importer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/table"
)

type importPropertiesOptions struct {
	isDryRun         bool
	mapping          string
	encoding         string
	rejectedRowsPath string
}

func init() {
	rootCommand.AddCommand(newImportPropertiesCommand())
}

func newImportPropertiesCommand() *cobra.Command {
	var options importPropertiesOptions
	command := &cobra.Command{
		Use:   "import-properties FILE",
		Short: "Import properties and permits from a CSV or XLSX file",
		Long: `Import properties and permits from a CSV or XLSX file into the database at DATABASE_URL.

Rows are matched by parcel reference and permit number, so a second run changes nothing.
The accepted rows are saved in one transaction; the others are reported with their cause.
Columns are mapped from their English or French headers unless --mapping lists them.`,
		Example: `  aplomb import-properties --dry-run register.xlsx
  aplomb import-properties --mapping '{"dateOrder": "dayFirst", "validityMonths": 36}' permits.csv
  aplomb import-properties --mapping mapping.json --encoding windows-1252 register.csv`,
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runImportProperties(command, arguments[0], options)
		},
	}
	flags := command.Flags()
	flags.BoolVar(&options.isDryRun, "dry-run", false, "report what would change, and save nothing")
	flags.StringVar(&options.mapping, "mapping", "", "a JSON object, or a file that holds one, with columns and answers to questions")
	flags.StringVar(&options.encoding, "encoding", "", "the IANA encoding of a CSV file that is not UTF-8, such as windows-1252")
	flags.StringVar(&options.rejectedRowsPath, "rejected-rows", "", "write the rejected rows to this new CSV file")
	return command
}

func runImportProperties(command *cobra.Command, path string, options importPropertiesOptions) error {
	ctx, output := command.Context(), command.OutOrStdout()
	mapping, err := readMapping(options)
	if err != nil {
		return err
	}
	data, err := readRegisterFile(path)
	if err != nil {
		return err
	}
	if _, err := os.Stat(options.rejectedRowsPath); err == nil {
		return fmt.Errorf("--rejected-rows %s already exists", options.rejectedRowsPath)
	}
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)

	registerImporter := importer.Importer{DB: db, Locate: geocode.NewService(db).Locate, Now: func() time.Time { return time.Now().UTC() }}
	var result importer.Result
	if options.isDryRun {
		result, err = registerImporter.DryRun(ctx, data, mapping)
	} else {
		bar := progressbar.NewOptions(100, progressbar.OptionSetWriter(command.ErrOrStderr()), progressbar.OptionClearOnFinish())
		result, err = registerImporter.Apply(ctx, importer.Request{
			ID: uuid.New(), FileName: filepath.Base(path), Data: data, Mapping: mapping,
			OnProgress: func(progress openapi.ImportProgress) {
				bar.Describe(string(progress.Phase))
				_ = bar.Set(progress.Percent) // A failure to draw must not stop the import.
			},
		})
		_ = bar.Clear()
	}
	if len(result.Report.Questions) > 0 {
		printQuestions(output, result)
		return importer.ErrOpenQuestions
	}
	if err != nil {
		return explainImportError(err, data, mapping)
	}

	printImportReport(output, result, options.isDryRun)
	if options.rejectedRowsPath != "" {
		var rejectedRows bytes.Buffer
		if err := result.WriteRejectedRows(&rejectedRows, openapi.LanguageEn); err != nil {
			return err
		}
		if err := os.WriteFile(options.rejectedRowsPath, rejectedRows.Bytes(), 0o600); err != nil {
			return err
		}
	}
	if result.Report.AcceptedRowCount == 0 {
		return errors.New("every row was rejected")
	}
	return nil
}

// readRegisterFile reads at most one byte past the limit, for table.Read to refuse.
func readRegisterFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(io.LimitReader(file, table.MaxFileBytes+1))
}

func readMapping(options importPropertiesOptions) (openapi.ImportMapping, error) {
	mapping := openapi.ImportMapping{}
	if options.mapping != "" {
		content := []byte(options.mapping)
		if !strings.HasPrefix(strings.TrimSpace(options.mapping), "{") {
			var err error
			if content, err = os.ReadFile(options.mapping); err != nil {
				return mapping, fmt.Errorf("--mapping: %w", err)
			}
		}
		if err := decodeMapping(content, &mapping); err != nil {
			return mapping, fmt.Errorf("--mapping: %w", err)
		}
	}
	if mapping.Source == nil {
		mapping.Source = &openapi.ImportSource{}
	}
	if options.encoding != "" {
		mapping.Source.Encoding = options.encoding
	}
	return mapping, nil
}

// decodeMapping applies the API's schema, and also refuses a misspelt member.
func decodeMapping(content []byte, mapping *openapi.ImportMapping) error {
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(mapping); err != nil {
		return err
	}
	var value map[string]any
	if err := json.Unmarshal(content, &value); err != nil {
		return err
	}
	spec, err := openapi.GetSpec()
	if err != nil {
		return err
	}
	return spec.Components.Schemas["ImportMapping"].Value.VisitJSON(value)
}
