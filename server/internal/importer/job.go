package importer

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

const (
	jobType = "import:apply"
	// Progress is written on a second connection while the import holds locks. It must not wait
	// for a pool whose connections are waiting for those locks.
	progressWriteTimeout = 250 * time.Millisecond
)

// errNotRunning rolls back a run that another worker has completed.
var errNotRunning = errors.New("the import is no longer running")

func (service *Service) listRunningImports(ctx context.Context) ([]string, error) {
	var ids []string
	err := service.importer.DB.WithContext(ctx).Model(&Import{}).Where("state = ?", openapi.ImportStateRunning).Pluck("id", &ids).Error
	return ids, err
}

// runImport records a problem as the import's failure. It returns any other error, so that the
// job is retried.
func (service *Service) runImport(ctx context.Context, id string) error {
	tx := service.importer.DB.WithContext(ctx)
	var row Import
	if err := tx.Find(&row, "id = ? AND state = ?", id, openapi.ImportStateRunning).Error; err != nil || row.ID == uuid.Nil {
		return err
	}
	err := service.applyImport(ctx, row)
	if cause, ok := problem.As(convertEncodingError(err)); ok {
		err = finishImport(tx, row.ID, Import{State: openapi.ImportStateFailed, Problem: new(cause.ToAPI())})
	}
	if errors.Is(err, errNotRunning) {
		return nil
	}
	return err
}

func (service *Service) applyImport(ctx context.Context, row Import) error {
	data, err := service.readObject(ctx, row)
	if err != nil {
		return err
	}
	_, err = service.importer.Apply(ctx, Request{
		ID: row.ID, FileName: row.FileName, Data: data, Mapping: *row.Mapping, OfficerID: row.StartedBy, Device: row.Device,
		OnProgress: func(progress openapi.ImportProgress) { service.writeProgress(ctx, row.ID, progress) },
		BeforeCommit: func(tx *gorm.DB, report openapi.ImportReport) error {
			return finishImport(tx, row.ID, Import{State: openapi.ImportStateDone, Report: &report})
		},
	})
	return err
}

func (service *Service) writeProgress(ctx context.Context, id uuid.UUID, progress openapi.ImportProgress) {
	ctx, cancel := context.WithTimeout(ctx, progressWriteTimeout)
	defer cancel()
	err := service.importer.DB.WithContext(ctx).Where("id = ? AND state = ?", id, openapi.ImportStateRunning).Updates(Import{Progress: &progress}).Error
	if err != nil {
		slog.WarnContext(ctx, "import progress was not recorded", "id", id, "error", err)
	}
}

func finishImport(tx *gorm.DB, id uuid.UUID, outcome Import) error {
	result := tx.Select("state", "progress", "report", "problem").Where("id = ? AND state = ?", id, openapi.ImportStateRunning).Updates(outcome)
	if result.Error == nil && result.RowsAffected == 0 {
		return errNotRunning
	}
	return result.Error
}
