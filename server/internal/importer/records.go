package importer

import (
	"cmp"
	"slices"
	"time"
	"unicode/utf8"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"aplomb/server/internal/openapi"
)

// These repeat the limits of the API's PropertyFields and PermitFields; a test compares them.
const (
	maxTextLength  = 300
	maxSurfaceM2   = 100_000_000
	maxProgressPct = 100
)

// More status values than this mean that the wrong column is mapped.
const maxStatusValueCount = 50

// record is what one row says. An empty string or a nil pointer is a value that the row lacks.
type record struct {
	rowIndex int
	property openapi.PropertyFields
	permit   *openapi.PermitFields
}

// parseRecords returns the rows that are not rejected on their own content.
func parseRecords(findings *findings, statusValues []openapi.ImportStatusValue) []record {
	points := parsePoints(findings)
	surfaces := parseNumbers(findings, openapi.ImportFieldSurfaceM2, maxSurfaceM2)
	progress := parseProgress(findings)
	permits := permitColumns{
		statuses:           map[string]*openapi.ImportStatus{},
		issueDates:         parseDates(findings, openapi.ImportFieldIssuedOn),
		expiryDates:        parseDates(findings, openapi.ImportFieldExpiresOn),
		authorisedSurfaces: parseNumbers(findings, openapi.ImportFieldAuthorisedSurfaceM2, maxSurfaceM2),
	}
	for _, statusValue := range statusValues {
		permits.statuses[statusValue.Value] = statusValue.Status
	}

	records := make([]record, 0, len(findings.file.Rows))
	for index, row := range findings.file.Rows {
		if row.HasExtraCells {
			findings.reject(index, "", openapi.ImportProblemCodeTooManyCells)
			continue
		}
		property := openapi.PropertyFields{
			ParcelRef:     parseIdentifier(findings, index, openapi.ImportFieldParcelRef),
			Address:       parseRequiredText(findings, index, openapi.ImportFieldAddress),
			Zone:          parseOptionalText(findings, index, openapi.ImportFieldZone),
			OwnerName:     parseOptionalText(findings, index, openapi.ImportFieldOwnerName),
			OwnerPhone:    parseOptionalText(findings, index, openapi.ImportFieldOwnerPhone),
			DeveloperName: parseOptionalText(findings, index, openapi.ImportFieldDeveloperName),
			SurfaceM2:     surfaces[index],
			ProgressPct:   progress[index],
		}
		if point := points[index]; point != nil {
			property.Lat, property.Lon = new(point.Lat()), new(point.Lon())
		}
		if property.ParcelRef == "" {
			findings.reject(index, openapi.ImportFieldParcelRef, openapi.ImportProblemCodeValueMissing)
		}
		permit := permits.parsePermit(findings, index)
		if !findings.isRejected(index) {
			records = append(records, record{index, property, permit})
		}
	}
	return records
}

func parseRequiredText(findings *findings, rowIndex int, field openapi.ImportField) string {
	text := findings.file.getText(findings.file.Rows[rowIndex], field)
	if utf8.RuneCountInString(text) > maxTextLength {
		findings.reject(rowIndex, field, openapi.ImportProblemCodeValueTooLong)
	}
	return text
}

func parseIdentifier(findings *findings, rowIndex int, field openapi.ImportField) string {
	text := parseRequiredText(findings, rowIndex, field)
	if roundedIdentifierPattern.MatchString(text) {
		findings.reject(rowIndex, field, openapi.ImportProblemCodeIdentifierRounded)
	}
	return text
}

func parseOptionalText(findings *findings, rowIndex int, field openapi.ImportField) *string {
	text := findings.file.getText(findings.file.Rows[rowIndex], field)
	if text == "" {
		return nil
	}
	if utf8.RuneCountInString(text) > maxTextLength {
		findings.warn(rowIndex, field, openapi.ImportProblemCodeValueTooLong)
		return nil
	}
	return &text
}

// listStatusValues gives each value of the status column its mapped or suggested meaning, the most
// frequent first.
func listStatusValues(file *mappedFile) ([]openapi.ImportStatusValue, error) {
	values := []openapi.ImportStatusValue{}
	for _, row := range file.Rows {
		text := truncateText(file.getText(row, openapi.ImportFieldStatus), maxTextLength)
		if text == "" || row.HasExtraCells {
			continue
		}
		index := slices.IndexFunc(values, func(value openapi.ImportStatusValue) bool { return value.Value == text })
		if index >= 0 {
			values[index].RowCount++
			continue
		}
		if len(values) == maxStatusValueCount {
			return nil, newMappingError(openapi.ImportFieldStatus, "invalid",
				"column %q has more than %d different values", file.getColumnName(openapi.ImportFieldStatus), maxStatusValueCount)
		}
		value := openapi.ImportStatusValue{Value: text, RowCount: 1}
		if status := cmp.Or(file.mapping.Statuses[text], suggestStatus(text)); status != "" {
			value.Status = &status
		}
		values = append(values, value)
	}
	slices.SortStableFunc(values, func(a, b openapi.ImportStatusValue) int { return b.RowCount - a.RowCount })
	return values, nil
}

type permitColumns struct {
	statuses                map[string]*openapi.ImportStatus
	issueDates, expiryDates []*time.Time
	authorisedSurfaces      []*float64
}

// parsePermit rejects the whole row when its permit cannot be read: a property imported without
// its permit would show officers the verdict None.
func (columns permitColumns) parsePermit(findings *findings, rowIndex int) *openapi.PermitFields {
	row := findings.file.Rows[rowIndex]
	statusText := truncateText(findings.file.getText(row, openapi.ImportFieldStatus), maxTextLength)
	status := columns.statuses[statusText]
	if status != nil && *status == openapi.ImportStatusNone {
		return &openapi.PermitFields{PermitNo: findings.file.getText(row, openapi.ImportFieldPermitNo), Status: openapi.PermitStatus(*status)}
	}
	permit := &openapi.PermitFields{
		PermitNo:            parseIdentifier(findings, rowIndex, openapi.ImportFieldPermitNo),
		AuthorisedSurfaceM2: columns.authorisedSurfaces[rowIndex],
	}
	if permit.PermitNo == "" {
		if status != nil || columns.issueDates[rowIndex] != nil || columns.expiryDates[rowIndex] != nil {
			findings.reject(rowIndex, openapi.ImportFieldPermitNo, openapi.ImportProblemCodeValueMissing)
		}
		return nil
	}
	if status != nil {
		permit.Status = openapi.PermitStatus(*status)
	} else if statusText != "" {
		findings.ask(rowIndex, openapi.ImportFieldStatus, openapi.ImportQuestionCodeStatuses)
		permit.Status = provisionalStatus
	}

	takeDate := func(field openapi.ImportField, date *time.Time) *openapitypes.Date {
		if date != nil {
			return &openapitypes.Date{Time: *date}
		}
		if findings.file.getValue(row, field) != "" {
			problem := findings.newProblem(rowIndex, field, openapi.ImportProblemCodeDateUnreadable)
			problem.RejectsRow = permit.Status != openapi.PermitStatusPending
			findings.add(problem)
		}
		return nil
	}
	permit.IssuedOn = takeDate(openapi.ImportFieldIssuedOn, columns.issueDates[rowIndex])
	permit.ExpiresOn = takeDate(openapi.ImportFieldExpiresOn, columns.expiryDates[rowIndex])
	return permit
}

// provisionalStatus stands in while a status question is open, so that the questions that depend
// on it are asked at the same time. A plan that has questions is never applied.
const provisionalStatus = openapi.PermitStatusGranted
