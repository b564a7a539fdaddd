package app

import (
	"context"
	"time"

	"aplomb/server/internal/api"
	"aplomb/server/internal/caseevent"
	"aplomb/server/internal/casefile"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/document"
	"aplomb/server/internal/documentpdf"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/settingscache"
	"aplomb/server/internal/share"
)

const (
	publicRequestsPerMinute  = 60
	overdueMailCheckInterval = 15 * time.Minute
)

func (a *App) newRecordsHandler(context.Context) (*api.RecordsHandler, error) {
	settings := &settingscache.Cache{}
	documents := &document.Service{DB: a.DB, Now: a.Now, Settings: settings}
	photos := &photo.Service{DB: a.DB, Store: a.Store, Now: a.Now}
	pdfs := &documentpdf.Service{DB: a.DB, Store: a.Store, Now: a.Now, Settings: settings, Photos: photos, PublicURL: a.Config.PublicURL}

	a.Feed.RegisterLoader(changefeed.Document, documents.LoadChanges)
	a.Feed.RegisterLoader(changefeed.SignatureRequest, document.LoadSignatureRequestChanges)
	a.Feed.RegisterLoader(changefeed.CaseEvent, caseevent.LoadChanges)
	a.Feed.RegisterLoader(changefeed.Photo, photo.LoadChanges)

	a.Jobs.Register(pdfs.NewJob())
	a.Jobs.Register(photos.NewThumbnailJob())
	a.Jobs.Schedule("queue overdue mail", overdueMailCheckInterval, documents.QueueOverdueMail)

	rateLimit, err := api.NewRateLimit(publicRequestsPerMinute)
	if err != nil {
		return nil, err
	}
	return &api.RecordsHandler{
		Documents:       documents,
		PDFs:            pdfs,
		Photos:          photos,
		CaseEvents:      &caseevent.Service{DB: a.DB, Now: a.Now},
		CaseFiles:       &casefile.Service{DB: a.DB, Now: a.Now, Documents: documents, Photos: photos, PDFs: pdfs},
		Shares:          &share.Service{DB: a.DB, Now: a.Now, PDFs: pdfs, PublicURL: a.Config.PublicURL, TokenKey: a.Config.DeriveKey("share")},
		PublicRateLimit: rateLimit,
	}, nil
}
