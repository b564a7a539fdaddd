package importer

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobs"
	"aplomb/server/internal/objectstore"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/table"
)

// Import is a row of the imports table. Its file is in the object store, so that any replica can
// serve each step.
type Import struct {
	ID         uuid.UUID
	FileName   string
	FileSha256 string
	UploadedBy uuid.UUID
	UploadedAt time.Time
	State      openapi.ImportState
	StartedBy  *uuid.UUID
	StartedAt  *time.Time
	Device     *openapi.Device         `gorm:"serializer:json"`
	Mapping    *openapi.ImportMapping  `gorm:"serializer:json"`
	Progress   *openapi.ImportProgress `gorm:"serializer:json"`
	Report     *openapi.ImportReport   `gorm:"serializer:json"`
	Problem    *openapi.Problem        `gorm:"serializer:json"`
}

func (row Import) toAPI() openapi.Import {
	return openapi.Import{
		ID: row.ID, FileName: row.FileName, State: row.State, StartedAt: row.StartedAt,
		Mapping: row.Mapping, Progress: row.Progress, Report: row.Report, Problem: row.Problem,
	}
}

func (row Import) getObjectKey() string {
	return "imports/" + row.FileSha256
}

// Service runs the imports of supervisors.
type Service struct {
	importer Importer
	store    *objectstore.Store
	queue    *jobs.Queue
}

// NewService registers the job that applies imports on queue.
func NewService(importer Importer, store *objectstore.Store, queue *jobs.Queue) *Service {
	service := &Service{importer, store, queue}
	queue.Register(jobs.Job{Type: jobType, Handle: service.runImport, ListPending: service.listRunningImports})
	return service
}

// Upload stores a file. readFile runs only once the actor's role has been checked.
func (service *Service) Upload(ctx context.Context, actor officer.Actor, readFile func() (Upload, error)) (openapi.Import, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Import{}, err
	}
	upload, err := readFile()
	if err != nil {
		return openapi.Import{}, err
	}
	row := Import{
		ID:         upload.ID,
		FileName:   truncateText(table.CleanText(strings.ToValidUTF8(upload.FileName, "?")), maxTextLength),
		FileSha256: audit.HashBytes(upload.Data),
		UploadedBy: actor.ID,
		UploadedAt: service.importer.Now(),
		State:      openapi.ImportStateUploaded,
	}
	err = service.store.Put(ctx, row.getObjectKey(), "application/octet-stream", upload.Data)
	if err != nil && !errors.Is(err, objectstore.ErrExists) {
		return openapi.Import{}, err
	}
	tx := service.importer.DB.WithContext(ctx)
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
		return openapi.Import{}, err
	}
	stored, err := findImport(tx, row.ID)
	if err == nil && (stored.FileSha256 != row.FileSha256 || stored.UploadedBy != actor.ID) {
		err = problem.ErrIDConflict
	}
	return stored.toAPI(), err
}

// Upload is a file as a supervisor sends it.
type Upload struct {
	ID       uuid.UUID
	FileName string
	Data     []byte
}

// Get returns an import's state.
func (service *Service) Get(ctx context.Context, actor officer.Actor, id uuid.UUID) (openapi.Import, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Import{}, err
	}
	row, err := findImport(service.importer.DB.WithContext(ctx), id)
	return row.toAPI(), err
}

// ListRecent lets a supervisor who left the progress screen find the outcome.
func (service *Service) ListRecent(ctx context.Context, actor officer.Actor) (openapi.ImportList, error) {
	const recentImportCount = 5
	list := openapi.ImportList{Items: []openapi.Import{}}
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return list, err
	}
	var rows []Import
	err := service.importer.DB.WithContext(ctx).Omit("report").Where("started_at IS NOT NULL").Order("started_at DESC").Limit(recentImportCount).Find(&rows).Error
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI())
	}
	return list, err
}

// Inspect returns the file's columns, or the encodings to choose from.
func (service *Service) Inspect(ctx context.Context, actor officer.Actor, id uuid.UUID, source openapi.ImportSource) (openapi.ImportInspection, error) {
	var inspection openapi.ImportInspection
	data, err := service.loadFile(ctx, actor, id)
	if err != nil {
		return inspection, err
	}
	inspected, err := Inspect(data, source)
	if encodingError, ok := errors.AsType[*table.EncodingError](err); ok {
		for _, preview := range encodingError.Previews {
			inspection.EncodingChoices = append(inspection.EncodingChoices, openapi.EncodingChoice(preview))
		}
		return inspection, nil
	}
	inspection.Table = &inspected
	return inspection, err
}

// DryRun reports what mapping would change.
func (service *Service) DryRun(ctx context.Context, actor officer.Actor, id uuid.UUID, mapping openapi.ImportMapping) (Result, error) {
	data, err := service.loadFile(ctx, actor, id)
	if err != nil {
		return Result{}, err
	}
	result, err := service.importer.DryRun(ctx, data, mapping)
	return result, convertEncodingError(err)
}

// Start hands the import to the job queue. A replay with the same mapping starts nothing.
func (service *Service) Start(ctx context.Context, actor officer.Actor, id uuid.UUID, mapping openapi.ImportMapping) (openapi.Import, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Import{}, err
	}
	tx := service.importer.DB.WithContext(ctx)
	err := tx.Select("state", "started_by", "started_at", "device", "mapping", "progress", "problem").
		Where("id = ? AND state IN ?", id, []openapi.ImportState{openapi.ImportStateUploaded, openapi.ImportStateFailed}).
		Updates(Import{
			State: openapi.ImportStateRunning, StartedBy: &actor.ID, StartedAt: new(service.importer.Now()), Device: &actor.Device,
			Mapping: &mapping, Progress: &openapi.ImportProgress{Phase: openapi.ImportPhaseReading},
		}).Error
	if err != nil {
		return openapi.Import{}, err
	}
	var isSameMapping bool
	row, err := findImport(tx, id)
	if err == nil {
		err = tx.Raw("SELECT mapping = ?::jsonb FROM imports WHERE id = ?", audit.JSON(mapping), id).Scan(&isSameMapping).Error
	}
	if err != nil {
		return openapi.Import{}, err
	}
	if !isSameMapping {
		return openapi.Import{}, errAlreadyStarted
	}
	service.queue.Enqueue(jobType, id.String())
	return row.toAPI(), nil
}

func (service *Service) loadFile(ctx context.Context, actor officer.Actor, id uuid.UUID) ([]byte, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return nil, err
	}
	row, err := findImport(service.importer.DB.WithContext(ctx), id)
	if err != nil {
		return nil, err
	}
	return service.readObject(ctx, row)
}

func (service *Service) readObject(ctx context.Context, row Import) ([]byte, error) {
	data, err := service.store.Get(ctx, row.getObjectKey())
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, errFileMissing
	}
	return data, err
}

func findImport(tx *gorm.DB, id uuid.UUID) (Import, error) {
	return database.FindByID[Import](tx, "import", id)
}
