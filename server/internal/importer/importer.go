// Package importer brings a register of properties and permits in from a CSV or XLSX file. The
// command calls Importer directly, and the API calls it through Service.
package importer

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/openapi"
)

const (
	locateBatchSize = 1000
	// An import plans again when a record that it changes was edited meanwhile.
	maxAttemptCount = 3
	// Phones download at once, so a larger import does not wait for autovacuum's statistics.
	analyzeThreshold = 10_000
	// The share of the whole import that is complete when each phase starts.
	locatingStartPercent = 15
	savingStartPercent   = 40
)

// LocateFunc returns one position per address, which is nil unless the match is certain.
type LocateFunc func(ctx context.Context, addresses []string) ([]*openapi.Position, error)

// Importer compares files with the register and applies them.
type Importer struct {
	DB     *gorm.DB
	Locate LocateFunc
	Now    func() time.Time
}

// Request is one run of Apply.
type Request struct {
	ID       uuid.UUID
	FileName string
	Data     []byte
	Mapping  openapi.ImportMapping
	// OfficerID and Device are nil for the command.
	OfficerID  *uuid.UUID
	Device     *openapi.Device
	OnProgress func(openapi.ImportProgress)
	// BeforeCommit, if set, runs in the import's transaction.
	BeforeCommit func(tx *gorm.DB, report openapi.ImportReport) error
}

// Result is the outcome of a dry run or of an import.
type Result struct {
	Report openapi.ImportReport
	// Mapping is the one that was used, with what was detected and suggested.
	Mapping openapi.ImportMapping
	plan    *plan
}

func newResult(plan *plan) Result {
	return Result{plan.buildReport(), plan.file.mapping, plan}
}

// Inspect describes a file's columns and suggests a mapping.
func Inspect(data []byte, source openapi.ImportSource) (openapi.ImportTable, error) {
	file, err := readTable(data, source)
	if err != nil {
		return openapi.ImportTable{}, err
	}
	return openapi.ImportTable{
		RowCount:    len(file.Rows),
		LeadingRows: describeLeadingRows(file),
		Sheets:      file.Sheets,
		Columns:     describeColumns(file),
		Mapping:     openapi.ImportMapping{Source: describeSource(file, source.Encoding), Columns: suggestColumns(file)},
	}, nil
}

// DryRun reports what Apply would change, without geocoding.
func (importer Importer) DryRun(ctx context.Context, data []byte, mapping openapi.ImportMapping) (Result, error) {
	plan, err := importer.planImport(ctx, data, mapping)
	if err != nil {
		return Result{}, err
	}
	return newResult(plan), nil
}

// Apply writes the accepted rows in one transaction. With ErrOpenQuestions, the result lists the questions.
func (importer Importer) Apply(ctx context.Context, request Request) (result Result, err error) {
	for range maxAttemptCount {
		if result, err = importer.applyOnce(ctx, request); !errors.Is(err, errRegisterChanged) {
			break
		}
	}
	return result, err
}

func (importer Importer) applyOnce(ctx context.Context, request Request) (Result, error) {
	reportPhase := func(phase openapi.ImportPhase, startPercent, endPercent float64) func(float64) {
		return func(fraction float64) {
			request.OnProgress(openapi.ImportProgress{Phase: phase, Percent: int(startPercent + fraction*(endPercent-startPercent))})
		}
	}
	reportPhase(openapi.ImportPhaseReading, 0, locatingStartPercent)(0)
	plan, err := importer.planImport(ctx, request.Data, request.Mapping)
	if err != nil {
		return Result{}, err
	}
	if len(plan.questions) > 0 {
		return newResult(plan), ErrOpenQuestions
	}
	if err := importer.locateProperties(ctx, plan, reportPhase(openapi.ImportPhaseLocating, locatingStartPercent, savingStartPercent)); err != nil {
		return Result{}, err
	}

	result := newResult(plan)
	changes := plan.listChanges()
	db := importer.DB.WithContext(ctx)
	err = db.Transaction(func(tx *gorm.DB) error {
		if len(changes.propertyIDs) > 0 {
			if err := audit.LockChains(tx, audit.OrganisationChainID); err != nil {
				return err
			}
			entry := newAuditEntry(request, result.Report, importer.Now())
			if err := changes.save(tx, entry, reportPhase(openapi.ImportPhaseSaving, savingStartPercent, 95)); err != nil {
				return err
			}
		}
		if request.BeforeCommit == nil {
			return nil
		}
		return request.BeforeCommit(tx, result.Report)
	})
	if err == nil && len(changes.propertyIDs) >= analyzeThreshold {
		// The import has succeeded whether or not this does.
		if err := db.Exec("ANALYZE properties, permits, changes").Error; err != nil {
			slog.WarnContext(ctx, "ANALYZE after the import failed", "error", err)
		}
	}
	return result, err
}

func (importer Importer) planImport(ctx context.Context, data []byte, mapping openapi.ImportMapping) (*plan, error) {
	return planFile(data, mapping, func(records []record) (storedRecords, error) {
		return loadStoredRecords(importer.DB.WithContext(ctx), records)
	})
}

// locateProperties geocodes the properties that neither the file nor the register gives a position.
func (importer Importer) locateProperties(ctx context.Context, plan *plan, onProgress func(fraction float64)) error {
	unpinned := slices.DeleteFunc(slices.Clone(plan.properties), func(planned *plannedProperty) bool {
		return planned.isPinned() || planned.fields.Address == ""
	})
	doneCount := 0
	for batch := range slices.Chunk(unpinned, locateBatchSize) {
		onProgress(float64(doneCount) / float64(len(unpinned)))
		addresses := make([]string, len(batch))
		for index, planned := range batch {
			addresses[index] = planned.fields.Address
		}
		positions, err := importer.Locate(ctx, addresses)
		if err != nil {
			return err
		}
		for index, position := range positions {
			if position != nil {
				batch[index].fields.Lat, batch[index].fields.Lon = &position.Lat, &position.Lon
				plan.geocodedCount++
			}
		}
		doneCount += len(batch)
	}
	return nil
}

func newAuditEntry(request Request, report openapi.ImportReport, now time.Time) audit.Entry {
	return audit.Entry{
		ChainID:    audit.OrganisationChainID,
		EntityType: "import",
		EntityID:   request.ID.String(),
		Action:     "imported",
		OfficerID:  request.OfficerID,
		Device:     request.Device,
		At:         now,
		Details: map[string]any{
			"fileName":         request.FileName,
			"fileSha256":       audit.HashBytes(request.Data),
			"properties":       report.Properties,
			"permits":          report.Permits,
			"rejectedRowCount": report.RejectedRowCount,
		},
	}
}
