package importer

import (
	"cmp"
	"encoding/binary"
	"math"

	"github.com/google/uuid"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/table"
)

const sampleCount = 5

// plannedProperty is what the accepted rows say about one parcel.
type plannedProperty struct {
	id uuid.UUID
	// stored is nil for a parcel that the register lacks.
	stored   *property.Property
	fields   openapi.PropertyFields
	firstRow int
}

// plannedPermit is a permit with its stored values filled in where the file has none.
type plannedPermit struct {
	id, propertyID uuid.UUID
	stored         *property.Permit
	fields         openapi.PermitFields
	firstRow       int
}

// plan compares a file with the register. It writes nothing.
type plan struct {
	*findings
	stored        storedRecords
	statusValues  []openapi.ImportStatusValue
	properties    []*plannedProperty
	permits       []*plannedPermit
	samples       []openapi.ImportSample
	geocodedCount int
	lastID        uuid.UUID

	propertiesByParcel map[string]*plannedProperty
	permitsByKey       map[permitKey]*plannedPermit
}

func planFile(data []byte, mapping openapi.ImportMapping, loadStored func([]record) (storedRecords, error)) (*plan, error) {
	file, err := mapFile(data, mapping)
	if err != nil {
		return nil, err
	}
	statusValues, err := listStatusValues(file)
	if err != nil {
		return nil, err
	}
	findings := newFindings(file)
	records, stored, err := separateSites(findings, parseRecords(findings, statusValues), loadStored)
	if err != nil {
		return nil, err
	}

	plan := &plan{
		statusValues:       statusValues,
		findings:           findings,
		stored:             stored,
		lastID:             uuid.Must(uuid.NewV7()),
		samples:            []openapi.ImportSample{},
		propertiesByParcel: make(map[string]*plannedProperty, len(records)),
		permitsByKey:       map[permitKey]*plannedPermit{},
	}
	// A property's address can be on any of its rows, so the rows that have one go first.
	for _, hasAddress := range []bool{true, false} {
		for _, record := range records {
			if (record.property.Address != "") == hasAddress {
				plan.addRecord(record)
			}
		}
	}
	return plan, nil
}

// addRecord adds all of a record or, when it rejects the row, none of it.
func (plan *plan) addRecord(record record) {
	rowNumber := plan.file.Rows[record.rowIndex].Number
	planned, isPlanned := plan.propertiesByParcel[record.property.ParcelRef]
	if !isPlanned {
		planned = &plannedProperty{stored: plan.stored.properties[record.property.ParcelRef], fields: record.property, firstRow: rowNumber}
		switch {
		case planned.stored != nil:
			planned.id = planned.stored.ID
		case record.property.Address != "":
			planned.id = plan.takeID()
		case plan.file.has(openapi.ImportFieldAddress):
			plan.reject(record.rowIndex, openapi.ImportFieldAddress, openapi.ImportProblemCodeValueMissing)
			return
		default:
			plan.reject(record.rowIndex, openapi.ImportFieldParcelRef, openapi.ImportProblemCodeParcelUnknown)
			return
		}
	}

	permit := plan.addPermit(record, planned.id)
	if plan.isRejected(record.rowIndex) {
		return
	}
	if isPlanned {
		plan.mergeProperty(planned, record)
	} else {
		plan.propertiesByParcel[record.property.ParcelRef] = planned
		plan.properties = append(plan.properties, planned)
	}
	if len(plan.samples) < sampleCount {
		if record.property.Address == "" && planned.stored != nil {
			record.property.Address = planned.stored.Address
		}
		plan.samples = append(plan.samples, openapi.ImportSample{Row: rowNumber, Property: record.property, Permit: permit})
	}
}

// mergeProperty keeps a parcel's first values, fills its blanks from a later row, and reports the
// first value on which that row differs.
func (plan *plan) mergeProperty(planned *plannedProperty, record record) {
	var conflict openapi.ImportField
	note := func(field openapi.ImportField, isConflict bool) {
		if isConflict {
			conflict = cmp.Or(conflict, field)
		}
	}
	first, later := &planned.fields, record.property
	note(openapi.ImportFieldAddress, later.Address != "" && later.Address != first.Address)
	note(openapi.ImportFieldOwnerName, fillBlank(&first.OwnerName, later.OwnerName))
	note(openapi.ImportFieldOwnerPhone, fillBlank(&first.OwnerPhone, later.OwnerPhone))
	note(openapi.ImportFieldDeveloperName, fillBlank(&first.DeveloperName, later.DeveloperName))
	note(openapi.ImportFieldZone, fillBlank(&first.Zone, later.Zone))
	note(openapi.ImportFieldSurfaceM2, fillBlank(&first.SurfaceM2, later.SurfaceM2))
	note(openapi.ImportFieldProgressPct, fillBlank(&first.ProgressPct, later.ProgressPct))
	note(plan.file.getPointField(), fillBlank(&first.Lat, later.Lat))
	note(plan.file.getPointField(), fillBlank(&first.Lon, later.Lon))
	if conflict != "" {
		problem := plan.newProblem(record.rowIndex, conflict, openapi.ImportProblemCodeValueConflict)
		problem.EarlierRow = planned.firstRow
		plan.add(problem)
	}
}

func fillBlank[Value comparable](target **Value, value *Value) (isConflict bool) {
	*target = cmp.Or(*target, value)
	return value != nil && *value != **target
}

// isNewNumber is false for a value that the file lacks, since a blank cell erases nothing. It
// ignores the digits past the fifteenth, which a spreadsheet drops.
func isNewNumber[Number int | float64](number, stored *Number) bool {
	const relativeTolerance = 1e-13
	return number != nil && (stored == nil || math.Abs(float64(*number-*stored)) > relativeTolerance*math.Abs(float64(*stored)))
}

// isNewText ignores the white space that reading a cell changes.
func isNewText(text, stored *string) bool {
	return text != nil && *text != "" && (stored == nil || *text != table.CleanText(*stored))
}

func (planned *plannedProperty) isUpdated() bool {
	fields, stored := planned.fields, planned.stored
	return stored != nil && (isNewText(&fields.Address, &stored.Address) || isNewText(fields.Zone, stored.Zone) ||
		isNewText(fields.OwnerName, stored.OwnerName) || isNewText(fields.OwnerPhone, stored.OwnerPhone) ||
		isNewText(fields.DeveloperName, stored.DeveloperName) ||
		isNewNumber(fields.Lat, stored.Lat) || isNewNumber(fields.Lon, stored.Lon) ||
		isNewNumber(fields.SurfaceM2, stored.SurfaceM2) || isNewNumber(fields.ProgressPct, stored.ProgressPct))
}

func (planned *plannedProperty) isPinned() bool {
	return planned.fields.Lat != nil || planned.stored != nil && planned.stored.Lat != nil
}

// takeID counts up from one version 7 UUID. Consecutive IDs keep a bulk insert at the end of each index, and take
// 8 bytes less than random ones in a compressed download.
func (plan *plan) takeID() uuid.UUID {
	counter := plan.lastID[12:]
	binary.BigEndian.PutUint32(counter, binary.BigEndian.Uint32(counter)+1)
	return plan.lastID
}

func (plan *plan) buildReport() openapi.ImportReport {
	report := openapi.ImportReport{
		Questions:        plan.questions,
		StatusValues:     plan.statusValues,
		AcceptedRowCount: len(plan.file.Rows) - len(plan.rejections),
		RejectedRowCount: len(plan.rejections),
		GeocodedCount:    plan.geocodedCount,
		Samples:          plan.samples,
		ProblemGroups:    plan.groupProblems(),
	}
	for _, planned := range plan.properties {
		countChange(&report.Properties, planned.stored == nil, planned.isUpdated())
		if !planned.isPinned() {
			report.UnpinnedCount++
		}
	}
	for _, planned := range plan.permits {
		countChange(&report.Permits, planned.stored == nil, planned.isUpdated())
	}
	return report
}

func countChange(counts *openapi.ImportCounts, isCreated, isUpdated bool) {
	switch {
	case isCreated:
		counts.Created++
	case isUpdated:
		counts.Updated++
	default:
		counts.Unchanged++
	}
}
