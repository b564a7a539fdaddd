package documentpdf

import (
	"context"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"aplomb/server/internal/document"
	"aplomb/server/internal/jpegimage"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/pdf"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
)

const maxConcurrentPhotoReads = 4

// Preview returns draft as a PDF marked as a draft. It stores nothing, and accepts references to
// records that have not synced yet.
func (s *Service) Preview(ctx context.Context, actor officer.Actor, draft openapi.DocumentDraft) ([]byte, error) {
	if err := document.RequireDraftPermission(actor, draft.Type); err != nil {
		return nil, err
	}
	if err := record.ValidateAttachments(draft.Photos, draft.SignatureURL); err != nil {
		return nil, err
	}
	organisation, err := s.Settings.FindRevision(s.DB.WithContext(ctx), draft.Snapshot.SettingsRevision)
	if record.IsNotFound(err) {
		return nil, problem.InvalidField("snapshot.settingsRevision", "not_found", "snapshot.settingsRevision is not a revision of the settings")
	} else if err != nil {
		return nil, err
	}

	input := pdf.DocumentInput{Document: document.ConvertDraft(draft), Settings: organisation.Settings, Draft: true}
	input.Document.Officer, input.Document.IssuedAt = actor.ToAuthor(), s.Now()
	if draft.DueOn == nil && draft.DeadlineDays != nil {
		input.Document.DueOn = new(document.ComputeDueOn(organisation, s.Now(), *draft.DeadlineDays))
	}
	return s.render(ctx, input, draft)
}

func (s *Service) renderIssued(ctx context.Context, row document.Row) ([]byte, error) {
	organisation, err := s.Settings.FindRevision(s.DB.WithContext(ctx), row.Content.AppliedSettingsRevision)
	if err != nil {
		return nil, err
	}
	return s.render(ctx, pdf.DocumentInput{
		Document:  row.ToAPI(organisation.GetDate(row.Content.IssuedAt)),
		Settings:  organisation.Settings,
		VerifyURL: s.PublicURL + "/verify/" + row.ID.String(),
	}, row.Content.DocumentDraft)
}

func (s *Service) render(ctx context.Context, input pdf.DocumentInput, draft openapi.DocumentDraft) (data []byte, err error) {
	relatedIDs := slices.Concat(document.ListSupersededIDs(draft), draft.SummonsIds)
	if input.RelatedNumbers, err = s.loadNumbers(ctx, relatedIDs, input.Draft); err != nil {
		return nil, err
	}
	if input.Photos, err = s.loadPhotos(ctx, record.GetValue(draft.Photos)); err != nil {
		return nil, err
	}
	return pdf.RenderDocument(input)
}

func (s *Service) loadNumbers(ctx context.Context, ids []uuid.UUID, isDraft bool) (map[uuid.UUID]string, error) {
	numbers := map[uuid.UUID]string{}
	if len(ids) == 0 {
		return numbers, nil
	}
	if !isDraft {
		// A document that a restore lost is named by its ID, so that the PDF still states the link.
		for _, id := range ids {
			numbers[id] = id.String()
		}
	}
	var rows []struct {
		ID     uuid.UUID
		Number string
	}
	err := s.DB.WithContext(ctx).Table(record.Documents.Name).Select("id", "number").Find(&rows, "id IN ?", ids).Error
	for _, row := range rows {
		numbers[row.ID] = row.Number
	}
	return numbers, err
}

func (s *Service) loadPhotos(ctx context.Context, references openapi.PhotoReferences) (map[uuid.UUID]pdf.Photo, error) {
	if len(references) == 0 {
		return nil, nil
	}
	db := s.DB.WithContext(ctx)
	ids := make([]uuid.UUID, len(references))
	for index, reference := range references {
		ids[index] = reference.ID
	}
	photoIndex, err := document.LoadPhotoIndex(db, ids)
	if err != nil {
		return nil, err
	}
	received, err := photo.ListByID(db, ids)
	if err != nil {
		return nil, err
	}

	figures := make([]pdf.Photo, len(references))
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentPhotoReads)
	for index, reference := range references {
		if !photoIndex.IsReceived(reference) {
			figures[index].Lost = photoIndex.IsLost(reference)
			continue
		}
		stored := received[slices.IndexFunc(received, func(stored openapi.Photo) bool { return stored.ID == reference.ID })]
		group.Go(func() (err error) {
			figures[index], err = s.readFigure(groupContext, stored)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	photos := map[uuid.UUID]pdf.Photo{}
	for index, id := range ids {
		photos[id] = figures[index]
	}
	return photos, nil
}

func (s *Service) readFigure(ctx context.Context, stored openapi.Photo) (pdf.Photo, error) {
	data, err := s.Photos.ReadFile(ctx, stored)
	if err != nil {
		return pdf.Photo{}, err
	}
	// A photo whose pixels do not decode is embedded as it is, or its document would never get a PDF.
	if upright, err := jpegimage.MakeUpright(data); err == nil {
		data = upright
	} else {
		slog.WarnContext(ctx, "photo does not decode", "photoId", stored.ID, "error", err)
	}
	return pdf.Photo{JPEG: data, TakenAt: stored.TakenAt, Lat: stored.Lat, Lon: stored.Lon, FromGallery: stored.Source == openapi.PhotoSourceGallery}, nil
}
