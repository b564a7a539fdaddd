package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"

	"aplomb/server/internal/importer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/table"
)

const printedProblemsPerGroup = 10

func printImportReport(output io.Writer, result importer.Result, isDryRun bool) {
	report := result.Report
	printMapping(output, result)
	for _, status := range report.StatusValues {
		if status.Status != nil {
			fmt.Fprintf(output, "Status %q is read as %s (%d rows)\n", status.Value, *status.Status, status.RowCount)
		}
	}
	if isDryRun {
		for _, sample := range report.Samples {
			fmt.Fprintf(output, "Sample: %s\n", formatJSON(sample))
		}
	}
	for _, group := range report.ProblemGroups {
		effect := "imported without this value"
		if group.Problems[0].RejectsRow {
			effect = "rejected"
		} else if group.Problems[0].Code == openapi.ImportProblemCodeParcelRepeated {
			effect = "imported with a longer reference"
		}
		fmt.Fprintf(output, "\n%s (%d rows %s)\n", importer.DescribeProblem(group.Problems[0], openapi.LanguageEn), group.Count, effect)
		for _, rowProblem := range group.Problems[:min(group.Count, printedProblemsPerGroup)] {
			fmt.Fprintf(output, "  row %d: %q\n", rowProblem.Row, rowProblem.Value)
		}
		if group.Count > printedProblemsPerGroup {
			fmt.Fprintf(output, "  and %d more\n", group.Count-printedProblemsPerGroup)
		}
	}

	fmt.Fprintf(output, "\nRows: %d accepted, %d rejected\n", report.AcceptedRowCount, report.RejectedRowCount)
	printCounts(output, "Properties", report.Properties)
	printCounts(output, "Permits", report.Permits)
	if isDryRun {
		fmt.Fprintf(output, "Without coordinates: %d to geocode or pin\nDry run: nothing was saved.\n", report.UnpinnedCount)
	} else {
		fmt.Fprintf(output, "Without coordinates: %d geocoded, %d listed to be pinned\n", report.GeocodedCount, report.UnpinnedCount)
	}
}

func printMapping(output io.Writer, result importer.Result) {
	fmt.Fprintf(output, "Mapping: %s\n", formatJSON(result.Mapping))
}

func printCounts(output io.Writer, label string, counts openapi.ImportCounts) {
	fmt.Fprintf(output, "%s: %d created, %d updated, %d unchanged\n", label, counts.Created, counts.Updated, counts.Unchanged)
}

func printQuestions(output io.Writer, result importer.Result) {
	printMapping(output, result)
	fmt.Fprintln(output, "Nothing was saved. Add these answers to --mapping:")
	for _, question := range result.Report.Questions {
		location := fmt.Sprintf("row %d, column %q: %q", question.Row, question.Column, question.Value)
		switch question.Code {
		case openapi.ImportQuestionCodeValidityMonths:
			fmt.Fprintf(output, "- %d permits have no expiry date. Give the period for which they are valid, such as \"validityMonths\": 36\n", question.RowCount)
		case openapi.ImportQuestionCodeStatuses:
			if question.Value == "" {
				location = "no status"
			}
			fmt.Fprintf(output, "- %s (%d rows). Give \"statuses\": {%q: STATUS}, where STATUS is \"granted\", \"suspended\", \"revoked\", \"pending\" or \"none\"\n",
				location, question.RowCount, question.Value)
		default:
			fmt.Fprintf(output, "- %s is ambiguous (%d rows). Give one of:\n", location, question.RowCount)
			for _, reading := range question.Readings {
				fmt.Fprintf(output, "    %q: %q to read it as %s\n", question.Code, reading.Answer, reading.Value)
			}
		}
	}
}

// explainImportError adds what the user needs in order to correct the command line.
func explainImportError(err error, data []byte, mapping openapi.ImportMapping) error {
	var advice strings.Builder
	if encodingError, ok := errors.AsType[*table.EncodingError](err); ok {
		advice.WriteString("Give the --encoding in which it reads correctly:")
		for _, preview := range encodingError.Previews {
			fmt.Fprintf(&advice, "\n  --encoding %-13s %s", preview.Encoding, preview.Text)
		}
		return fmt.Errorf("%w. %s", err, &advice)
	}
	if cause, ok := problem.As(err); ok && len(cause.Fields) > 0 && strings.HasPrefix(cause.Fields[0].Field, "columns.") {
		inspected, inspectionErr := importer.Inspect(data, *mapping.Source)
		if inspectionErr != nil {
			return errors.Join(err, inspectionErr)
		}
		fmt.Fprintf(&advice, "List the columns of each field in --mapping, starting from the suggestion:\n  %s\nThe file's columns:", formatJSON(inspected.Mapping))
		for _, column := range inspected.Columns {
			fmt.Fprintf(&advice, "\n  %q, such as %q", column.Name, column.Samples)
		}
		return fmt.Errorf("%w\n%s", err, &advice)
	}
	return err
}

func formatJSON(value any) []byte {
	encoded, _ := json.Marshal(value) // The API's types always encode.
	return encoded
}
