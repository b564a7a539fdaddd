package photo

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"aplomb/server/internal/jobs"
	"aplomb/server/internal/jpegimage"
	"aplomb/server/internal/objectstore"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
)

// thumbnailState starts as pending.
type thumbnailState string

const (
	thumbnailStored      thumbnailState = "stored"
	thumbnailUndecodable thumbnailState = "undecodable"

	thumbnailLongEdge = 480
)

// decoderSlots bounds memory when a phone requests many pending thumbnails at once.
var decoderSlots = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))

// NewThumbnailJob returns the job that makes the thumbnails ahead of their first request.
func (s *Service) NewThumbnailJob() jobs.Job {
	// A batch per poll paces the work, so that a burst of uploads does not compete with its own thumbnails.
	const batchSize, pollInterval = 25, 5 * time.Second
	return jobs.Job{
		Type:         "photo:thumbnail",
		PollInterval: pollInterval,
		ListPending: func(ctx context.Context) (ids []string, err error) {
			err = s.DB.WithContext(ctx).Model(&photoRow{}).Where("thumbnail_state = 'pending'").Order("added_at").Limit(batchSize).Pluck("id", &ids).Error
			return ids, err
		},
		Handle: func(ctx context.Context, id string) error {
			_, err := s.ReadThumbnail(ctx, uuid.MustParse(id))
			return record.IgnoreNotFound(err)
		},
	}
}

// ReadThumbnail returns an upright thumbnail, making it first if the job has not. A photo whose pixels
// do not decode has none, which is a 404 problem.
func (s *Service) ReadThumbnail(ctx context.Context, id uuid.UUID) ([]byte, error) {
	row, err := findRow(s.DB.WithContext(ctx), id)
	if err != nil {
		return nil, err
	}
	key := fmt.Sprintf("thumbnails/%s/%s.jpg", id, row.Content.Sha256)
	switch row.ThumbnailState {
	case thumbnailStored:
		return s.Store.Get(ctx, key)
	case thumbnailUndecodable:
		return nil, problem.NotFound("thumbnail of photo", id)
	}

	if err := decoderSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer decoderSlots.Release(1)
	original, err := s.ReadFile(ctx, row.Content)
	if err != nil {
		return nil, err
	}
	thumbnail, err := jpegimage.Resize(original, thumbnailLongEdge)
	if err != nil {
		slog.WarnContext(ctx, "photo does not decode", "photoId", id, "error", err)
		if err := s.storeThumbnailState(ctx, id, thumbnailUndecodable); err != nil {
			return nil, err
		}
		return nil, problem.NotFound("thumbnail of photo", id)
	}
	if err := s.Store.Put(ctx, key, contentType, thumbnail); err != nil && !errors.Is(err, objectstore.ErrExists) {
		return nil, err
	}
	return thumbnail, s.storeThumbnailState(ctx, id, thumbnailStored)
}

func (s *Service) storeThumbnailState(ctx context.Context, id uuid.UUID, state thumbnailState) error {
	return s.DB.WithContext(ctx).Model(&photoRow{}).Where("id = ?", id).Update("thumbnail_state", state).Error
}
