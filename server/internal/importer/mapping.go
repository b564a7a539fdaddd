package importer

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/table"
)

// permitDetailFields mean nothing without a permit number.
var permitDetailFields = []openapi.ImportField{
	openapi.ImportFieldStatus, openapi.ImportFieldIssuedOn, openapi.ImportFieldExpiresOn, openapi.ImportFieldAuthorisedSurfaceM2,
}

// joinableFields may take several columns.
var joinableFields = []openapi.ImportField{
	openapi.ImportFieldParcelRef, openapi.ImportFieldAddress, openapi.ImportFieldZone, openapi.ImportFieldOwnerName,
	openapi.ImportFieldOwnerPhone, openapi.ImportFieldDeveloperName, openapi.ImportFieldPermitNo,
}

// mappedFile is a table whose columns are bound to fields.
type mappedFile struct {
	*table.Table
	mapping       openapi.ImportMapping
	columnIndexes map[openapi.ImportField][]int
}

func readTable(data []byte, source openapi.ImportSource) (*table.Table, error) {
	return table.Read(data, table.Options{
		Encoding: source.Encoding, Sheet: source.Sheet, HeaderRow: source.HeaderRow, FirstDataRow: source.FirstDataRow,
		IsKnownHeader: isKnownHeader,
	})
}

func describeSource(file *table.Table, encoding string) *openapi.ImportSource {
	return &openapi.ImportSource{Encoding: encoding, Sheet: file.Sheet, HeaderRow: file.HeaderRow, FirstDataRow: file.FirstDataRow}
}

// mapFile uses the suggested columns when mapping has none.
func mapFile(data []byte, mapping openapi.ImportMapping) (*mappedFile, error) {
	source := *cmp.Or(mapping.Source, &openapi.ImportSource{})
	parsed, err := readTable(data, source)
	if err != nil {
		return nil, err
	}
	mapping.Source = describeSource(parsed, source.Encoding)
	if len(mapping.Columns) == 0 {
		mapping.Columns = suggestColumns(parsed)
	}
	file := &mappedFile{Table: parsed, mapping: mapping, columnIndexes: map[openapi.ImportField][]int{}}
	for _, key := range slices.Sorted(maps.Keys(mapping.Columns)) {
		field, names := openapi.ImportField(key), mapping.Columns[key]
		if !field.Valid() {
			return nil, newMappingError(field, "invalid", "%q is not a field", key)
		}
		if len(names) > 1 && !slices.Contains(joinableFields, field) {
			return nil, newMappingError(field, "invalid", "%s takes one column, not %d", field, len(names))
		}
		for _, name := range names {
			index := slices.IndexFunc(parsed.Columns, func(column table.Column) bool { return column.Name == name })
			if index < 0 {
				return nil, newMappingError(field, "invalid", "the file has no column %q for %s", name, field)
			}
			file.columnIndexes[field] = append(file.columnIndexes[field], index)
		}
	}
	return file, file.checkRequiredFields()
}

func (file *mappedFile) checkRequiredFields() error {
	hasPermitDetails := slices.ContainsFunc(permitDetailFields, file.has)
	for _, requirement := range []struct {
		field      openapi.ImportField
		isRequired bool
	}{
		{openapi.ImportFieldParcelRef, true},
		{openapi.ImportFieldLat, file.has(openapi.ImportFieldLon)},
		{openapi.ImportFieldLon, file.has(openapi.ImportFieldLat)},
		{openapi.ImportFieldPermitNo, hasPermitDetails},
	} {
		if requirement.isRequired && !file.has(requirement.field) {
			return newMappingError(requirement.field, "required", "no column is mapped to %s", requirement.field)
		}
	}
	return nil
}

func (file *mappedFile) has(field openapi.ImportField) bool {
	return len(file.columnIndexes[field]) > 0
}

// getPointField prefers separate latitude and longitude columns to a combined one.
func (file *mappedFile) getPointField() openapi.ImportField {
	if file.has(openapi.ImportFieldLat) {
		return openapi.ImportFieldLat
	}
	return openapi.ImportFieldCoordinates
}

func (file *mappedFile) getColumnName(field openapi.ImportField) string {
	return strings.Join(file.mapping.Columns[string(field)], " + ")
}

// getText joins the displayed cells of a field. It returns "" when they are blank.
func (file *mappedFile) getText(row table.Row, field openapi.ImportField) string {
	joined := ""
	for _, index := range file.columnIndexes[field] {
		switch text := row.Text(index); {
		case isBlank(text):
		case joined == "":
			joined = text
		default:
			joined += " " + text
		}
	}
	return joined
}

// getValue returns the unformatted cell of a field that has one column, or "" when it is blank.
func (file *mappedFile) getValue(row table.Row, field openapi.ImportField) string {
	indexes := file.columnIndexes[field]
	if len(indexes) == 0 || isBlank(row.Value(indexes[0])) {
		return ""
	}
	return row.Value(indexes[0])
}
