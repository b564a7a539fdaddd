package main

import (
	"encoding/csv"
	"fmt"
	"os"
	"slices"
	"strconv"

	"gonum.org/v1/gonum/stat"
)

// evaluationCase is one row of a cases file, by column name.
type evaluationCase struct {
	lineNumber int
	cells      map[string]string
}

func readCases(path string) ([]evaluationCase, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	if len(rows) < 2 {
		return nil, fmt.Errorf("%s: expected a header and at least one case", path)
	}

	var cases []evaluationCase
	for rowIndex, row := range rows[1:] {
		cells := map[string]string{}
		for columnIndex, column := range rows[0] {
			cells[column] = row[columnIndex]
		}
		cases = append(cases, evaluationCase{rowIndex + 2, cells})
	}
	return cases, nil
}

func (c evaluationCase) parseNumbers(columns ...string) ([]float64, error) {
	numbers := make([]float64, len(columns))
	for index, column := range columns {
		var err error
		if numbers[index], err = strconv.ParseFloat(c.cells[column], 64); err != nil {
			return nil, fmt.Errorf("line %d: column %s must be a number, got %q", c.lineNumber, column, c.cells[column])
		}
	}
	return numbers, nil
}

func getQuantile(share float64, values []float64) float64 {
	return stat.Quantile(share, stat.Empirical, slices.Sorted(slices.Values(values)), nil)
}

func formatShare(count, total int) string {
	return fmt.Sprintf("%d of %d (%.1f%%)", count, total, 100*float64(count)/float64(total))
}

func formatTimes(milliseconds []float64) string {
	return fmt.Sprintf("median %.2f ms, p95 %.2f ms", getQuantile(0.5, milliseconds), getQuantile(0.95, milliseconds))
}
