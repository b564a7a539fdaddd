package integrity

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"aplomb/server/internal/documentpdf"
	"aplomb/server/internal/objectstore"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/record"
)

const maxConcurrentReads = 8

// storedFile is a photo, or the PDF of the document Number.
type storedFile struct {
	ID     uuid.UUID
	Sha256 string
	Number string
}

func (v *verifier) verifyFiles(ctx context.Context, store *objectstore.Store) error {
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentReads)
	query := v.tx.Raw("SELECT id, sha256, '' AS number FROM photos UNION ALL SELECT id, pdf_sha256, number FROM documents WHERE pdf_sha256 IS NOT NULL")
	queryError := forEachRow(query, func(file storedFile) error {
		v.report.FileCount++
		group.Go(func() error { return file.verify(groupContext, store) })
		return groupContext.Err()
	})
	if err := group.Wait(); err != nil {
		return err
	}
	return queryError
}

func (f storedFile) verify(ctx context.Context, store *objectstore.Store) error {
	subject, key := "photo "+f.ID.String(), photo.GetObjectKey(f.ID, f.Sha256)
	if f.Number != "" {
		subject, key = "PDF of document "+f.Number+" "+f.ID.String(), documentpdf.GetObjectKey(f.ID, f.Number)
	}
	_, err := record.ReadFile(ctx, store, key, f.Sha256)
	if errors.Is(err, record.ErrFileAltered) || errors.Is(err, objectstore.ErrNotFound) {
		return newViolation(subject, "%v", err)
	}
	return err
}
